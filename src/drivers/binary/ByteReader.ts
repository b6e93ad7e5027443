// Sequential reads from a frame. Reading past its end is a protocol error, never a wrong value.
import { NUMERIC_TYPES, type NumericDataType } from '../../domain/dataType';
import { createProtocolError } from '../ConnectionError';
import { createDataView, getInt32, getNumber, getUint16, type Endianness } from './valueCodec';

export class ByteReader {
  offset = 0;
  /** Created on first use: a scan can make a reader per tag, and most need only integers. */
  private view: DataView | null = null;
  private readonly isLittleEndian: boolean;

  constructor(
    readonly bytes: Uint8Array,
    endianness: Endianness,
  ) {
    this.isLittleEndian = endianness === 'little';
  }

  get remainingCount(): number {
    return this.bytes.length - this.offset;
  }

  /** Moves past byteCount bytes and returns the offset of the first. */
  skip(byteCount: number): number {
    const { offset } = this;
    if (!(byteCount >= 0 && offset + byteCount <= this.bytes.length)) {
      throw createProtocolError(
        `byteCount must be in 0..${this.remainingCount} at offset ${offset}, received ${byteCount}`,
      );
    }
    this.offset = offset + byteCount;
    return offset;
  }

  /** Returns a view of the frame, not a copy. */
  readBytes(byteCount = this.remainingCount): Uint8Array {
    const start = this.skip(byteCount);
    return this.bytes.subarray(start, start + byteCount);
  }

  readUint8(): number {
    return this.bytes[this.skip(1)]!;
  }

  readUint16(): number {
    return getUint16(this.bytes, this.skip(2), this.isLittleEndian);
  }

  readUint32(): number {
    return this.readInt32() >>> 0;
  }

  readInt32(): number {
    return getInt32(this.bytes, this.skip(4), this.isLittleEndian);
  }

  /** Reads any numeric type. A 64-bit integer is a bigint only if a number cannot hold it. */
  readNumber(dataType: NumericDataType): number | bigint {
    const offset = this.skip(NUMERIC_TYPES[dataType].byteCount);
    this.view ??= createDataView(this.bytes);
    return getNumber(this.view, offset, dataType, this.isLittleEndian);
  }
}
