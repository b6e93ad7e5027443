// PCCC commands and replies inside the CIP Execute PCCC service.
import type { Message, MessageKey } from '../../../domain/message';
import { ByteReader } from '../../binary/ByteReader';
import { ByteWriter } from '../../binary/ByteWriter';
import { createProtocolError } from '../../ConnectionError';
import {
  decodeReply,
  encodeObjectPath,
  ObjectClass,
  Service,
  startRequest,
  VENDOR_ID,
} from '../cipMessage';
import { createSessionError, formatCode, Status } from '../cipStatus';
import { FILE_TYPES } from './fileTypes';
import type { PcccAddress } from './pcccAddress';

export const PcccFunction = { read: 0xa2, write: 0xaa, maskedWrite: 0xab } as const;

const PCCC_OBJECT_PATH = encodeObjectPath(ObjectClass.pccc, 1);
const REQUESTOR_ID_LENGTH = 7;
const REQUEST_COMMAND = 0x0f;
const REPLY_COMMAND = 0x4f;
const EXTENDED_STATUS = 0xf0;
const FIELD_ESCAPE = 0xff;

const STATUS_KEYS: Record<string, MessageKey> = {
  '10': 'pccc.status.addressRefused',
  '20': 'pccc.status.processorFault',
  '30': 'pccc.status.processorMissing',
  '40': 'pccc.status.processorFault',
  '50': 'pccc.status.addressProtected',
  '60': 'pccc.status.protection',
  '70': 'pccc.status.programMode',
  '90': 'pccc.status.busy',
  B0: 'pccc.status.downloading',
  'F0/04': 'pccc.status.addressMissing',
  'F0/06': 'pccc.status.addressMissing',
  'F0/07': 'pccc.status.pastEnd',
  'F0/09': 'pccc.status.pastEnd',
  'F0/0A': 'pccc.status.pastEnd',
  'F0/0B': 'pccc.status.accessDenied',
  'F0/0E': 'pccc.status.cannotExecute',
  'F0/11': 'pccc.status.wrongFileType',
  'F0/17': 'pccc.status.wrongFileType',
};

const ADDRESS_ERROR_KEYS: readonly MessageKey[] = [
  'pccc.status.addressRefused',
  'pccc.status.addressMissing',
  'pccc.status.pastEnd',
];

export interface PcccReply {
  transactionId: number;
  status: number;
  /** Why the processor refused the command, or null. */
  refusal: Message | null;
  data: Uint8Array;
}

/** Returns a writer, from the function code to the address, to which a write appends its data. */
export function startCommand(
  functionCode: number,
  byteCount: number,
  address: Pick<PcccAddress, 'fileLetter' | 'fileNumber' | 'element' | 'subElement'>,
): ByteWriter {
  const writer = new ByteWriter('little').writeUint8(functionCode).writeUint8(byteCount);
  const writeField = (value: number): ByteWriter =>
    value < FIELD_ESCAPE
      ? writer.writeUint8(value)
      : writer.writeUint8(FIELD_ESCAPE).writeUint16(value);
  writeField(address.fileNumber).writeUint8(FILE_TYPES[address.fileLetter].typeCode);
  writeField(address.element);
  return writeField(address.subElement);
}

export function encodeExecutePccc(
  command: Uint8Array,
  serialNumber: number,
  transactionId: number,
): Uint8Array {
  return startRequest(Service.executePccc, PCCC_OBJECT_PATH)
    .writeUint8(REQUESTOR_ID_LENGTH)
    .writeUint16(VENDOR_ID)
    .writeUint32(serialNumber)
    .writeUint8(REQUEST_COMMAND)
    .writeUint8(0)
    .writeUint16(transactionId)
    .writeBytes(command)
    .toBytes();
}

function describeRefusal(status: number, reader: ByteReader): Message {
  const extension = status === EXTENDED_STATUS ? `/${formatCode(reader.readUint8())}` : '';
  const code = formatCode(status) + extension;
  const key = STATUS_KEYS[code];
  return key ? { key } : { key: 'pccc.status.unknown', params: { code } };
}

/** Throws a ConnectionError if the command never reached a PCCC processor. */
export function decodePcccReply(message: Uint8Array): PcccReply {
  const reply = decodeReply(message, Service.executePccc);
  if (reply.status === Status.pathUnknown || reply.status === Status.serviceUnsupported) {
    throw createSessionError(reply, { key: 'pccc.useLogix' });
  }
  if (reply.status !== Status.success) throw createSessionError(reply);

  const reader = new ByteReader(reply.data, 'little');
  reader.skip(reader.readUint8() - 1);
  const command = reader.readUint8();
  if (command !== REPLY_COMMAND) {
    throw createProtocolError(`reply command must be ${REPLY_COMMAND}, received ${command}`);
  }
  const status = reader.readUint8();
  const transactionId = reader.readUint16();
  const refusal = status === 0 ? null : describeRefusal(status, reader);
  return { transactionId, status, refusal, data: reader.readBytes() };
}

/** Whether a smaller range could succeed where this one was refused. */
export function isAddressError(refusal: Message): boolean {
  return ADDRESS_ERROR_KEYS.includes(refusal.key);
}

/** The low four bits are a bridge's link errors, such as a lost acknowledgement or a timeout. */
export function isDeliveryUnknown({ status }: PcccReply): boolean {
  return (status & 0x0f) !== 0;
}
