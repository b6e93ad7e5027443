// The Logix tag services and the Multiple Service Packet that batches them.
import { ByteReader } from '../../binary/ByteReader';
import { createProtocolError } from '../../ConnectionError';
import {
  decodeReply,
  encodeObjectPath,
  ObjectClass,
  Service,
  startRequest,
  type CipReply,
} from '../cipMessage';
import { STRUCTURE_CODE, type ControllerType } from './controllerTypes';
import { encodeTagPath, type PathSegment } from './logixAddress';

/** The bytes of a Multiple Service Packet before its offsets. */
export const BATCH_REQUEST_OVERHEAD = 8;
export const BATCH_REPLY_OVERHEAD = 6;
export const BATCH_OFFSET_BYTE_COUNT = 2;
export const REPLY_HEADER_BYTE_COUNT = 4;

type TagPath = readonly PathSegment[];

export interface TagData {
  type: ControllerType;
  bytes: Uint8Array;
}

export function encodeReadTag(path: TagPath, elementCount = 1): Uint8Array {
  return startRequest(Service.readTag, encodeTagPath(path)).writeUint16(elementCount).toBytes();
}

export function encodeReadFragment(path: TagPath, byteOffset: number): Uint8Array {
  const writer = startRequest(Service.readFragmented, encodeTagPath(path));
  return writer.writeUint16(1).writeUint32(byteOffset).toBytes();
}

export function encodeWriteTag(
  path: TagPath,
  { type, bytes }: TagData,
  elementCount = 1,
): Uint8Array {
  const writer = startRequest(Service.writeTag, encodeTagPath(path)).writeUint16(type.code);
  if (type.code === STRUCTURE_CODE) writer.writeUint16(type.handle);
  return writer.writeUint16(elementCount).writeBytes(bytes).toBytes();
}

/** The controller applies both masks in one step, so the other bits cannot be overwritten. */
export function encodeWriteBit(
  path: TagPath,
  byteCount: number,
  bitIndex: number,
  value: boolean,
): Uint8Array {
  const orMask = new Uint8Array(byteCount);
  const andMask = new Uint8Array(byteCount).fill(0xff);
  const bitMask = 1 << (bitIndex & 7);
  if (value) orMask[bitIndex >> 3] = bitMask;
  else andMask[bitIndex >> 3] = ~bitMask;
  const writer = startRequest(Service.readModifyWrite, encodeTagPath(path)).writeUint16(byteCount);
  return writer.writeBytes(orMask).writeBytes(andMask).toBytes();
}

export function decodeTagData(data: Uint8Array): TagData {
  const reader = new ByteReader(data, 'little');
  const code = reader.readUint16();
  const handle = code === STRUCTURE_CODE ? reader.readUint16() : 0;
  return { type: { code, handle }, bytes: reader.readBytes() };
}

export function encodeBatch(requests: readonly Uint8Array[]): Uint8Array {
  const path = encodeObjectPath(ObjectClass.messageRouter, 1);
  const writer = startRequest(Service.multipleService, path).writeUint16(requests.length);
  let offset = 2 + requests.length * BATCH_OFFSET_BYTE_COUNT;
  for (const request of requests) {
    writer.writeUint16(offset);
    offset += request.length;
  }
  for (const request of requests) writer.writeBytes(request);
  return writer.toBytes();
}

/** Takes the data of a Multiple Service reply to requestCount Read Tag requests. */
export function decodeBatchReplies(data: Uint8Array, requestCount: number): CipReply[] {
  const reader = new ByteReader(data, 'little');
  const replyCount = reader.readUint16();
  if (replyCount !== requestCount) {
    throw createProtocolError(`replyCount must be ${requestCount}, received ${replyCount}`);
  }
  const offsets = Array.from({ length: replyCount }, () => reader.readUint16());
  if (offsets[0] !== reader.offset) {
    throw createProtocolError(`first offset must be ${reader.offset}, received ${offsets[0]}`);
  }
  return offsets.map((offset, index) => {
    const byteCount = (offsets[index + 1] ?? data.length) - offset;
    return decodeReply(reader.readBytes(byteCount), Service.readTag);
  });
}
