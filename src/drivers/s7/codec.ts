// S7 PDUs: setup communication, read and write. No I/O.
import { ByteReader } from '../binary/ByteReader';
import { ByteWriter } from '../binary/ByteWriter';
import { createProtocolError } from '../ConnectionError';
import type { S7Area } from './address';

export const MAX_PDU_SIZE = 960;
const MAX_JOB_COUNT = 3;
/** Holds a write of the widest number. */
const MIN_PDU_SIZE = 36;

export const READ_REQUEST_OVERHEAD = 12;
export const READ_RESPONSE_OVERHEAD = 14;
export const REQUEST_ITEM_LENGTH = 12;
export const DATA_ITEM_OVERHEAD = 4;
export const WRITE_REQUEST_OVERHEAD = 28;
export const ITEM_SUCCESS = 0xff;

const PROTOCOL_ID = 0x32;
const MESSAGE_TYPE = { job: 1, ack: 2, ackWithData: 3 };
const FUNCTION = { read: 0x04, write: 0x05, setup: 0xf0 };
const ITEM_PREFIX = [0x12, 0x0a, 0x10];
const ITEM_TYPE = { bit: 0x01, byte: 0x02 };
const TRANSPORT_SIZE = { bit: 0x03, byte: 0x04 };
/** By transport size: what the length of a data item counts. */
const BITS_PER_LENGTH_UNIT: Record<number, number> = { 3: 1, 4: 1, 5: 1, 7: 8, 9: 8 };
const AREA_CODES: Record<S7Area, number> = { I: 0x81, Q: 0x82, M: 0x83, DB: 0x84 };

export interface ByteRange {
  area: S7Area;
  dbNumber: number;
  start: number;
  count: number;
}

export interface S7Job {
  parameters: Uint8Array;
  data?: Uint8Array;
}

export interface S7Response {
  reference: number;
  /** Error class and code. Unless it is 0, parameters and data mean nothing. */
  errorCode: number;
  parameters: Uint8Array;
  data: Uint8Array;
}

export interface SessionLimits {
  pduSize: number;
  jobCount: number;
}

/** An item's bytes, or the return code with which the PLC refused it. */
export type ItemResult = Uint8Array | number;

export function encodeJob(reference: number, { parameters, data }: S7Job): Uint8Array {
  return new ByteWriter('big')
    .writeBytes([PROTOCOL_ID, MESSAGE_TYPE.job, 0, 0])
    .writeUint16(reference)
    .writeUint16(parameters.length)
    .writeUint16(data?.length ?? 0)
    .writeBytes(parameters)
    .writeBytes(data ?? [])
    .toBytes();
}

function assertField(name: string, actual: number, expected: number): void {
  if (actual !== expected) {
    throw createProtocolError(`${name} must be ${expected}, received ${actual}`);
  }
}

export function decodeResponse(pdu: Uint8Array): S7Response {
  const reader = new ByteReader(pdu, 'big');
  assertField('protocolId', reader.readUint8(), PROTOCOL_ID);
  const messageType = reader.readUint8();
  if (messageType !== MESSAGE_TYPE.ack) {
    assertField('messageType', messageType, MESSAGE_TYPE.ackWithData);
  }
  reader.skip(2);
  const reference = reader.readUint16();
  const parameterLength = reader.readUint16();
  const dataLength = reader.readUint16();
  const errorCode = reader.readUint16();
  if (errorCode !== 0) {
    return { reference, errorCode, parameters: new Uint8Array(0), data: new Uint8Array(0) };
  }
  const parameters = reader.readBytes(parameterLength);
  assertField('dataLength', dataLength, reader.remainingCount);
  return { reference, errorCode, parameters, data: reader.readBytes() };
}

export function encodeSetup(): S7Job {
  const parameters = new ByteWriter('big')
    .writeBytes([FUNCTION.setup, 0])
    .writeUint16(MAX_JOB_COUNT)
    .writeUint16(MAX_JOB_COUNT)
    .writeUint16(MAX_PDU_SIZE)
    .toBytes();
  return { parameters };
}

export function decodeSetup({ parameters }: S7Response): SessionLimits {
  const reader = new ByteReader(parameters, 'big');
  assertField('function', reader.readUint8(), FUNCTION.setup);
  reader.skip(1);
  const jobCount = Math.max(1, Math.min(reader.readUint16(), reader.readUint16(), MAX_JOB_COUNT));
  const pduSize = Math.min(reader.readUint16(), MAX_PDU_SIZE);
  if (pduSize < MIN_PDU_SIZE) {
    throw createProtocolError(`pduSize must be at least ${MIN_PDU_SIZE}, received ${pduSize}`);
  }
  return { pduSize, jobCount };
}

function writeItem(writer: ByteWriter, range: ByteRange, bitIndex?: number): ByteWriter {
  return writer
    .writeBytes(ITEM_PREFIX)
    .writeUint8(bitIndex === undefined ? ITEM_TYPE.byte : ITEM_TYPE.bit)
    .writeUint16(range.count)
    .writeUint16(range.dbNumber)
    .writeUint32(AREA_CODES[range.area] * 2 ** 24 + range.start * 8 + (bitIndex ?? 0));
}

export function encodeRead(ranges: readonly ByteRange[]): S7Job {
  const writer = new ByteWriter('big').writeBytes([FUNCTION.read, ranges.length]);
  for (const range of ranges) writeItem(writer, range);
  return { parameters: writer.toBytes() };
}

function assertParameters(parameters: Uint8Array, functionCode: number, itemCount: number): void {
  const reader = new ByteReader(parameters, 'big');
  assertField('function', reader.readUint8(), functionCode);
  assertField('itemCount', reader.readUint8(), itemCount);
}

/** byteCounts holds the requested size of each item. */
export function decodeRead(response: S7Response, byteCounts: readonly number[]): ItemResult[] {
  assertParameters(response.parameters, FUNCTION.read, byteCounts.length);
  const reader = new ByteReader(response.data, 'big');
  const results = byteCounts.map((byteCount) => {
    const returnCode = reader.readUint8();
    const transportSize = reader.readUint8();
    const length = reader.readUint16();
    if (returnCode !== ITEM_SUCCESS) return returnCode;
    const bitCount = length * (BITS_PER_LENGTH_UNIT[transportSize] ?? 0);
    assertField('item byteCount', Math.ceil(bitCount / 8), byteCount);
    const bytes = reader.readBytes(byteCount);
    // An odd item is padded, unless it is the last.
    if (byteCount % 2 === 1 && reader.remainingCount > 0) reader.skip(1);
    return bytes;
  });
  assertField('trailing byteCount', reader.remainingCount, 0);
  return results;
}

/** With a bitIndex, bytes is one byte, 0 or 1, and the PLC changes that bit alone. */
export function encodeWrite(
  target: Omit<ByteRange, 'count'>,
  bytes: Uint8Array,
  bitIndex?: number,
): S7Job {
  const isBit = bitIndex !== undefined;
  const writer = new ByteWriter('big').writeBytes([FUNCTION.write, 1]);
  const parameters = writeItem(writer, { ...target, count: bytes.length }, bitIndex).toBytes();
  const data = new ByteWriter('big')
    .writeBytes([0, isBit ? TRANSPORT_SIZE.bit : TRANSPORT_SIZE.byte])
    .writeUint16(isBit ? 1 : bytes.length * 8)
    .writeBytes(bytes)
    .toBytes();
  return { parameters, data };
}

/** Returns the item's return code. */
export function decodeWrite({ parameters, data }: S7Response): number {
  assertParameters(parameters, FUNCTION.write, 1);
  return new ByteReader(data, 'big').readUint8();
}
