// CIP requests and replies, and the paths that address an object or a controller.
import type { CipHop } from '../../domain/params/cipPath';
import { ByteReader } from '../binary/ByteReader';
import { ByteWriter } from '../binary/ByteWriter';
import { createProtocolError } from '../ConnectionError';

export const Service = {
  getAttributeList: 0x03,
  multipleService: 0x0a,
  getAttributeSingle: 0x0e,
  executePccc: 0x4b,
  readTag: 0x4c,
  readTemplate: 0x4c,
  writeTag: 0x4d,
  readModifyWrite: 0x4e,
  forwardClose: 0x4e,
  readFragmented: 0x52,
  unconnectedSend: 0x52,
  forwardOpen: 0x54,
  getInstanceAttributeList: 0x55,
  largeForwardOpen: 0x5b,
} as const;

export const ObjectClass = {
  identity: 0x01,
  messageRouter: 0x02,
  connectionManager: 0x06,
  pccc: 0x67,
  symbol: 0x6b,
  template: 0x6c,
} as const;

/** Identifies this client to a device, together with a random serial number. */
export const VENDOR_ID = 0x1337;
/** The tick of an unconnected request's timeout: 2^10 ms. */
const PRIORITY_AND_TICK = 0x0a;

const REPLY_FLAG = 0x80;
const UNCONNECTED_SEND_TIMEOUT_TICKS = 5;
const EXTENDED_LINK_FLAG = 0x10;

export interface CipReply {
  service: number;
  status: number;
  extendedStatus: number[];
  data: Uint8Array;
}

/** For serial numbers and connection ids, which must differ between clients but are not secret. */
export function createRandomId(bitCount: 16 | 32): number {
  return 1 + Math.floor(Math.random() * (2 ** bitCount - 1));
}

export function encodeObjectPath(classId: number, instanceId: number): Uint8Array {
  const writer = new ByteWriter('little').writeUint8(0x20).writeUint8(classId);
  if (instanceId <= 0xff) writer.writeUint8(0x24).writeUint8(instanceId);
  else if (instanceId <= 0xffff) writer.writeUint16(0x25).writeUint16(instanceId);
  else writer.writeUint16(0x26).writeUint32(instanceId);
  return writer.toBytes();
}

export function encodeRoute(hops: readonly CipHop[]): Uint8Array {
  const writer = new ByteWriter('little');
  for (const { port, link } of hops) {
    if (typeof link === 'number') {
      writer.writeUint8(port).writeUint8(link);
    } else {
      writer.writeUint8(port | EXTENDED_LINK_FLAG).writeUint8(link.length);
      writer.writeBytes(Array.from(link, (character) => character.charCodeAt(0)));
      writer.writeZeros(link.length % 2);
    }
  }
  return writer.toBytes();
}

/** Returns a writer to which the caller appends the request data. */
export function startRequest(service: number, path: Uint8Array): ByteWriter {
  return new ByteWriter('little')
    .writeUint8(service)
    .writeUint8(path.length / 2)
    .writeBytes(path);
}

export function startConnectionManagerRequest(service: number): ByteWriter {
  const path = encodeObjectPath(ObjectClass.connectionManager, 1);
  return startRequest(service, path).writeUint8(PRIORITY_AND_TICK);
}

export function encodeUnconnectedSend(message: Uint8Array, route: Uint8Array): Uint8Array {
  return startConnectionManagerRequest(Service.unconnectedSend)
    .writeUint8(UNCONNECTED_SEND_TIMEOUT_TICKS)
    .writeUint16(message.length)
    .writeBytes(message)
    .writeZeros(message.length % 2)
    .writeUint16(route.length / 2)
    .writeBytes(route)
    .toBytes();
}

/** A refusal may carry another service: a bridge that cannot deliver answers with its own. */
export function decodeReply(message: Uint8Array, requestService: number): CipReply {
  const reader = new ByteReader(message, 'little');
  const service = reader.readUint8() ^ REPLY_FLAG;
  reader.skip(1);
  const status = reader.readUint8();
  const extendedStatus: number[] = [];
  for (let count = reader.readUint8(); count > 0; count -= 1) {
    extendedStatus.push(reader.readUint16());
  }
  const isBridgeRefusal = service === Service.unconnectedSend && status !== 0;
  if (service !== requestService && !isBridgeRefusal) {
    throw createProtocolError(`reply service must be ${requestService}, received ${service}`);
  }
  return { service, status, extendedStatus, data: reader.readBytes() };
}
