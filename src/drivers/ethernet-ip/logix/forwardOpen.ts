// The Connection Manager requests that open and close an explicit messaging connection.
import type { ByteWriter } from '../../binary/ByteWriter';
import { concatBytes } from '../../binary/ByteWriter';
import {
  createRandomId,
  encodeObjectPath,
  ObjectClass,
  Service,
  startConnectionManagerRequest,
  VENDOR_ID,
} from '../cipMessage';

export const LARGE_CONNECTION_SIZE = 4002;
export const STANDARD_CONNECTION_SIZE = 504;

/** The size field of a standard Forward Open has nine bits. */
const MAX_STANDARD_SIZE = 511;
const TIMEOUT_TICKS = 0x0e;
/** Together they give an idle timeout of 2 s x 4 x 2^3 = 64 s. */
const PACKET_INTERVAL_MICROSECONDS = 2_000_000;
const TIMEOUT_MULTIPLIER = 3;
/** Point to point, variable size. */
const CONNECTION_FLAGS = 0x4200;
/** Server, application trigger, class 3. */
const TRANSPORT_TYPE = 0xa3;

export interface ConnectionRequest {
  /** Bounds the sequence number and CIP message together, in each direction. */
  size: number;
  path: Uint8Array;
  connectionSerial: number;
  originatorSerial: number;
}

/** Each attempt has new serial numbers, so that it cannot collide with a connection left open. */
export function createConnectionRequest(route: Uint8Array, size: number): ConnectionRequest {
  return {
    size,
    path: concatBytes([route, encodeObjectPath(ObjectClass.messageRouter, 1)]),
    connectionSerial: createRandomId(16),
    originatorSerial: createRandomId(32),
  };
}

function writeSerials(writer: ByteWriter, request: ConnectionRequest): ByteWriter {
  return writer
    .writeUint16(request.connectionSerial)
    .writeUint16(VENDOR_ID)
    .writeUint32(request.originatorSerial);
}

export function encodeForwardOpen(request: ConnectionRequest): Uint8Array {
  const isLarge = request.size > MAX_STANDARD_SIZE;
  const writer = startConnectionManagerRequest(
    isLarge ? Service.largeForwardOpen : Service.forwardOpen,
  );
  writer.writeUint8(TIMEOUT_TICKS).writeUint32(0).writeUint32(createRandomId(32));
  writeSerials(writer, request).writeUint32(TIMEOUT_MULTIPLIER);
  const writeDirection = (): void => {
    writer.writeUint32(PACKET_INTERVAL_MICROSECONDS);
    if (isLarge) writer.writeUint16(request.size).writeUint16(CONNECTION_FLAGS);
    else writer.writeUint16(CONNECTION_FLAGS + request.size);
  };
  writeDirection();
  writeDirection();
  writer.writeUint8(TRANSPORT_TYPE).writeUint8(request.path.length / 2);
  return writer.writeBytes(request.path).toBytes();
}

export function encodeForwardClose(request: ConnectionRequest): Uint8Array {
  const writer = startConnectionManagerRequest(Service.forwardClose).writeUint8(TIMEOUT_TICKS);
  return writeSerials(writer, request)
    .writeUint16(request.path.length / 2)
    .writeBytes(request.path)
    .toBytes();
}
