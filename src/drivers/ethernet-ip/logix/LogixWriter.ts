// Writes one value in the controller's own type, which it reads first if it is not yet known.
import { fitsDataType, type NumericDataType } from '../../../domain/dataType';
import { ReasonError } from '../../../domain/message';
import { ByteWriter } from '../../binary/ByteWriter';
import { encodeNumber } from '../../binary/valueCodec';
import type { DriverTag, RawValue, WriteOptions, WriteOutcome } from '../../driver';
import { encodeText } from '../../encodeText';
import { assertValueFits } from '../../performWrite';
import { describeStatus, Status } from '../cipStatus';
import {
  DINT_CODE,
  getByteCount,
  getTypeMismatch,
  getValueType,
  LEN_BYTE_COUNT,
  SHORT_STRING_CODE,
  SINT_CODE,
  STRING_BYTE_COUNT,
  STRING_CAPACITY,
  STRING_HANDLE,
  STRUCTURE_CODE,
} from './controllerTypes';
import {
  getMemberPath,
  parseLogixAddress,
  replaceElementIndex,
  type LogixAddress,
  type PathSegment,
} from './logixAddress';
import type { LogixConnection } from './LogixConnection';
import { readValue, type SendRequest } from './readValue';
import type { StringTypeChecker } from './StringTypeChecker';
import { encodeWriteBit, encodeWriteTag } from './tagServices';
import {
  getTypeKey,
  isBoolElement,
  resolveWireAddress,
  type TagType,
  type TagTypeCache,
} from './TagTypeCache';

const MAX_SHORT_STRING_LENGTH = 255;

function encodeValue(type: TagType, value: RawValue): Uint8Array {
  if (typeof value === 'boolean') return Uint8Array.of(value ? 0xff : 0);
  if (typeof value === 'string') {
    if (type.code === SHORT_STRING_CODE) {
      return Uint8Array.of(
        value.length,
        ...encodeText(value, MAX_SHORT_STRING_LENGTH, 'ethernetIp'),
      );
    }
    const writer = new ByteWriter('little').writeUint32(value.length);
    writer.writeBytes(encodeText(value, STRING_CAPACITY, 'ethernetIp'));
    return writer.writeZeros(STRING_BYTE_COUNT - writer.length).toBytes();
  }
  const { name, dataType } = getValueType(type) as { name: string; dataType: NumericDataType };
  if (!fitsDataType(Number(value), dataType)) {
    throw new ReasonError(`value ${value} does not fit controller type ${name}`, {
      key: 'logix.valueOutOfRange',
      params: { typeName: name },
    });
  }
  return encodeNumber(Number(value), dataType, 'little');
}

function encodeWrite({ segments, bitIndex }: LogixAddress, type: TagType, value: RawValue) {
  if (bitIndex === null) return encodeWriteTag(segments, { type, bytes: encodeValue(type, value) });
  const byteCount = getByteCount(getValueType(type)!.dataType);
  return encodeWriteBit(segments, byteCount, bitIndex, value === true);
}

export class LogixWriter {
  constructor(
    private readonly connection: LogixConnection,
    private readonly types: TagTypeCache,
    private readonly stringChecker: StringTypeChecker,
  ) {}

  /** Throws a ReasonError for a write that must not be sent. */
  async write(tag: DriverTag, value: RawValue, write: WriteOptions): Promise<WriteOutcome> {
    const parsed = parseLogixAddress(tag.address, tag.dataType);
    if (!parsed.isValid) return { result: 'Refused', reason: parsed.reason };
    assertValueFits(value, tag.dataType);

    const typeKey = getTypeKey(parsed.address);
    const type = this.types.get(typeKey) ?? (await this.readType(parsed.address, tag, typeKey));
    const address = resolveWireAddress(parsed.address, tag.dataType, type);
    const mismatch = getTypeMismatch(type, tag.dataType, address.bitIndex);
    if (mismatch) {
      // An online edit may have changed the type of a tag that no scan reads.
      this.types.delete(typeKey);
      return { result: 'Refused', reason: mismatch };
    }
    if (type.code === STRUCTURE_CODE && type.handle !== STRING_HANDLE) {
      return this.writeCustomString(address.segments, type, String(value), write);
    }
    const outcome = await this.sendWrite(encodeWrite(address, type, value), write);
    if (outcome.result === 'Refused' && outcome.reason.key === 'ethernetIp.typeMismatch') {
      this.types.delete(typeKey);
    }
    return outcome;
  }

  private readonly sendPriorityRead: SendRequest = (message) =>
    this.connection.send(message, { isPriority: true });

  private async readType(address: LogixAddress, tag: DriverTag, typeKey: string) {
    const needsFirstElement = isBoolElement(address, tag.dataType) && !this.connection.isMicro800;
    const path = needsFirstElement ? replaceElementIndex(address.segments, 0) : address.segments;
    const { type, bytes } = await readValue(path, this.sendPriorityRead);
    this.types.set(typeKey, type, bytes.length);
    return { ...type, byteCount: bytes.length };
  }

  private async sendWrite(message: Uint8Array, write: WriteOptions): Promise<WriteOutcome> {
    const reply = await this.connection.send(message, { write });
    return reply.status === Status.success
      ? { result: 'Confirmed' }
      : { result: 'Refused', reason: describeStatus(reply) };
  }

  /** Writes DATA, then LEN. The two are not atomic. */
  private async writeCustomString(
    path: readonly PathSegment[],
    type: TagType,
    text: string,
    write: WriteOptions,
  ): Promise<WriteOutcome> {
    if (!(await this.stringChecker.isStringType(path, type, this.sendPriorityRead))) {
      return { result: 'Refused', reason: { key: 'logix.structure' } };
    }
    const encodeData = (bytes: Uint8Array): Uint8Array =>
      encodeWriteTag(
        getMemberPath(path, 'DATA', 0),
        { type: { code: SINT_CODE, handle: 0 }, bytes },
        bytes.length,
      );
    const lengthMessage = encodeWriteTag(getMemberPath(path, 'LEN'), {
      type: { code: DINT_CODE, handle: 0 },
      bytes: encodeNumber(text.length, 'Int32', 'little'),
    });
    if (text === '') return this.sendWrite(lengthMessage, write);

    const maxLength = Math.min(
      type.byteCount - LEN_BYTE_COUNT,
      this.connection.maxMessageLength - encodeData(new Uint8Array(0)).length,
    );
    const dataOutcome = await this.sendWrite(
      encodeData(encodeText(text, maxLength, 'ethernetIp')),
      write,
    );
    if (dataOutcome.result !== 'Confirmed') return dataOutcome;
    // DATA has changed: LEN must follow whatever the guards now say, and its refusal is not clean.
    const lengthOutcome = await this.sendWrite(lengthMessage, { isUrgent: write.isUrgent });
    return lengthOutcome.result === 'Confirmed'
      ? lengthOutcome
      : { result: 'Unconfirmed', reason: { key: 'faults.notConfirmed' } };
  }
}
