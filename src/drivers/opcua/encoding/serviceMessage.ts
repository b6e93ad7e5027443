// The type id and the header that every request and response starts with.
import { createProtocolError } from '../../ConnectionError';
import { createNumericNodeId, formatNodeId, type NodeId } from './nodeId';
import { getStatusQuality, StatusError } from './statusCode';
import { UaReader } from './UaReader';
import { UaWriter } from './UaWriter';

const SERVICE_FAULT_TYPE_ID = 397;
const RESPONSE_TYPE_ID_OFFSET = 3;

/** One service call, without its headers. It can be sent any number of times. */
export interface ServiceRequest<Result> {
  typeId: number;
  body: Uint8Array;
  readResult(reader: UaReader): Result;
}

export interface RequestHeader {
  authenticationToken?: NodeId;
  wallMs: number;
  requestHandle: number;
  timeoutMs: number;
}

export function encodeRequest(request: ServiceRequest<unknown>, header: RequestHeader): Uint8Array {
  return new UaWriter()
    .writeNodeId(createNumericNodeId(request.typeId))
    .writeNodeId(header.authenticationToken ?? createNumericNodeId(0))
    .writeDateTime(header.wallMs)
    .writeUint32(header.requestHandle)
    .writeUint32(0) // No diagnostics.
    .writeNull() // Audit entry id.
    .writeUint32(header.timeoutMs)
    .writeZeros(3) // Additional header.
    .writeBytes(request.body)
    .toBytes();
}

/** Throws a StatusError if the server refused the request as a whole. */
export function decodeResponse<Result>(request: ServiceRequest<Result>, bytes: Uint8Array): Result {
  const reader = new UaReader(bytes);
  const typeNodeId = formatNodeId(reader.readNodeId());
  const expectedNodeId = `i=${request.typeId + RESPONSE_TYPE_ID_OFFSET}`;
  reader.skip(12); // Timestamp and request handle.
  const statusCode = reader.readUint32();
  const isAnswer = typeNodeId === expectedNodeId || typeNodeId === `i=${SERVICE_FAULT_TYPE_ID}`;
  if (isAnswer && getStatusQuality(statusCode) === 'Bad') {
    throw new StatusError(statusCode, `request of typeId ${request.typeId} failed`);
  }
  if (typeNodeId !== expectedNodeId) {
    throw createProtocolError(`response type must be ${expectedNodeId}, received ${typeNodeId}`);
  }
  reader.skipDiagnosticInfo();
  reader.readArray(() => reader.readByteString());
  reader.skipExtensionObject();
  return request.readResult(reader);
}
