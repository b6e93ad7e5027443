// Modbus TCP frames and PDUs. No I/O.
import type { Message, MessageKey } from '../../domain/message';
import { ByteReader } from '../binary/ByteReader';
import { ByteWriter } from '../binary/ByteWriter';
import type { FrameFormat } from '../binary/FrameBuffer';
import { areBytesEqual } from '../binary/valueCodec';
import { createProtocolError } from '../ConnectionError';
import type { AddressRange } from '../mergeRanges';
import { isBitTable, type ModbusTable } from './address';

const READ_FUNCTIONS: Record<ModbusTable, number> = { coil: 1, di: 2, hr: 3, ir: 4 };
const WRITE_COIL = 5;
const WRITE_REGISTER = 6;
const WRITE_COILS = 15;
const WRITE_REGISTERS = 16;
const MASK_WRITE_REGISTER = 22;
const EXCEPTION_FLAG = 0x80;

export interface ModbusException {
  reason: Message;
  /** What the code says about the request. */
  kind: 'function' | 'range' | 'gateway' | 'other';
  /** After a write: the device may have acted. */
  isResultUnknown: boolean;
}

const EXCEPTIONS: Record<number, [MessageKey, ModbusException['kind']]> = {
  0x01: ['modbus.exception.illegalFunction', 'function'],
  0x02: ['modbus.exception.illegalAddress', 'range'],
  0x03: ['modbus.exception.illegalValue', 'range'],
  0x04: ['modbus.exception.deviceFailure', 'other'],
  0x05: ['modbus.exception.acknowledge', 'other'],
  0x06: ['modbus.exception.busy', 'other'],
  0x08: ['modbus.exception.memoryFault', 'other'],
  0x0a: ['modbus.exception.gatewayPath', 'gateway'],
  0x0b: ['modbus.exception.gatewayTarget', 'gateway'],
};
const UNKNOWN_RESULT_CODES = [0x04, 0x05, 0x0b];

/** A well-formed response with more or less data than requested. It counts as a refused range. */
export const WRONG_LENGTH: ModbusException = {
  reason: { key: 'modbus.wrongLength' },
  kind: 'range',
  isResultUnknown: false,
};

/** The data of a read, no bytes for a write, or the device's refusal. */
export type ModbusResponse = Uint8Array | ModbusException;

export function isException(response: ModbusResponse): response is ModbusException {
  return 'reason' in response;
}

export interface ModbusFrame {
  transactionId: number;
  unitId: number;
  pdu: Uint8Array;
}

export const modbusFrameFormat: FrameFormat = {
  headerLength: 6,
  getFrameLength(header) {
    const reader = new ByteReader(header.subarray(2), 'big');
    const protocolId = reader.readUint16();
    const length = reader.readUint16();
    if (protocolId !== 0) throw createProtocolError(`protocolId must be 0, received ${protocolId}`);
    if (length < 2 || length > 254) {
      throw createProtocolError(`length must be in 2..254, received ${length}`);
    }
    return header.length + length;
  },
};

export function encodeFrame({ transactionId, unitId, pdu }: ModbusFrame): Uint8Array {
  return new ByteWriter('big')
    .writeUint16(transactionId)
    .writeUint16(0)
    .writeUint16(1 + pdu.length)
    .writeUint8(unitId)
    .writeBytes(pdu)
    .toBytes();
}

export function decodeFrame(frame: Uint8Array): ModbusFrame {
  const reader = new ByteReader(frame, 'big');
  const transactionId = reader.readUint16();
  reader.skip(4);
  return { transactionId, unitId: reader.readUint8(), pdu: reader.readBytes() };
}

function startPdu(functionCode: number, address: number): ByteWriter {
  return new ByteWriter('big').writeUint8(functionCode).writeUint16(address);
}

export function encodeRead(table: ModbusTable, { start, count }: AddressRange): Uint8Array {
  return startPdu(READ_FUNCTIONS[table], start).writeUint16(count).toBytes();
}

export function encodeWriteCoil(address: number, isOn: boolean): Uint8Array {
  return startPdu(WRITE_COIL, address)
    .writeUint16(isOn ? 0xff00 : 0)
    .toBytes();
}

/** One coil, with the function for several. */
export function encodeWriteCoils(address: number, isOn: boolean): Uint8Array {
  return startPdu(WRITE_COILS, address).writeUint16(1).writeUint8(1).writeUint8(+isOn).toBytes();
}

export function encodeWriteRegister(address: number, data: Uint8Array): Uint8Array {
  return startPdu(WRITE_REGISTER, address).writeBytes(data).toBytes();
}

export function encodeWriteRegisters(address: number, data: Uint8Array): Uint8Array {
  return startPdu(WRITE_REGISTERS, address)
    .writeUint16(data.length / 2)
    .writeUint8(data.length)
    .writeBytes(data)
    .toBytes();
}

export function encodeWriteBit(address: number, bitIndex: number, isOn: boolean): Uint8Array {
  const mask = 1 << bitIndex;
  return startPdu(MASK_WRITE_REGISTER, address)
    .writeUint16(0xffff ^ mask)
    .writeUint16(isOn ? mask : 0)
    .toBytes();
}

function createException(code: number): ModbusException {
  const [key, kind] = EXCEPTIONS[code] ?? ['modbus.exception.unknown', 'other'];
  const reason = code in EXCEPTIONS ? { key } : { key, params: { code } };
  return { reason, kind, isResultUnknown: UNKNOWN_RESULT_CODES.includes(code) };
}

function decodeReadData(request: Uint8Array, table: ModbusTable, body: ByteReader): ModbusResponse {
  const byteCount = body.readUint8();
  if (byteCount !== body.remainingCount) {
    throw createProtocolError(`byteCount ${byteCount} differs from length ${body.remainingCount}`);
  }
  const count = new ByteReader(request.subarray(3), 'big').readUint16();
  const expectedByteCount = isBitTable(table) ? Math.ceil(count / 8) : count * 2;
  return byteCount === expectedByteCount ? body.readBytes() : WRONG_LENGTH;
}

/** Throws a protocol error unless the PDU response answers the PDU request. */
export function decodeResponse(request: Uint8Array, response: Uint8Array): ModbusResponse {
  const requestCode = request[0]!;
  const reader = new ByteReader(response, 'big');
  const functionCode = reader.readUint8();
  if (functionCode === requestCode + EXCEPTION_FLAG) return createException(reader.readUint8());
  if (functionCode !== requestCode) {
    throw createProtocolError(`functionCode must be ${requestCode}, received ${functionCode}`);
  }
  const tables = Object.keys(READ_FUNCTIONS) as ModbusTable[];
  const table = tables.find((candidate) => READ_FUNCTIONS[candidate] === functionCode);
  if (table) return decodeReadData(request, table, reader);
  const expectedEcho = functionCode === MASK_WRITE_REGISTER ? request : request.subarray(0, 5);
  if (!areBytesEqual(response, expectedEcho)) {
    throw createProtocolError(`echo of functionCode ${functionCode} differs from the request`);
  }
  return new Uint8Array(0);
}
