// Sequential reads from a frame. Reading past its end is a protocol error, never a wrong value.
import { NUMERIC_TYPES, type NumericDataType } from '../../domain/dataType';
import { createProtocolError } from '../ConnectionError';
import { getNumber, type Endianness } from './valueCodec';

export class ByteReader {
  offset = 0;
  private readonly view: DataView;
  private readonly isLittleEndian: boolean;

  constructor(
    readonly bytes: Uint8Array,
    endianness: Endianness,
  ) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    this.isLittleEndian = endianness === 'little';
  }

  get remainingCount(): number {
    return this.bytes.length - this.offset;
  }

  /** Moves past byteCount bytes and returns the offset of the first. */
  skip(byteCount: number): number {
    if (!(byteCount >= 0 && byteCount <= this.remainingCount)) {
      throw createProtocolError(
        `byteCount must be in 0..${this.remainingCount} at offset ${this.offset}, received ${byteCount}`,
      );
    }
    this.offset += byteCount;
    return this.offset - byteCount;
  }

  /** Returns a view of the frame, not a copy. */
  readBytes(byteCount = this.remainingCount): Uint8Array {
    const start = this.skip(byteCount);
    return this.bytes.subarray(start, start + byteCount);
  }

  readUint8(): number {
    return this.view.getUint8(this.skip(1));
  }

  readUint16(): number {
    return this.view.getUint16(this.skip(2), this.isLittleEndian);
  }

  readUint32(): number {
    return this.view.getUint32(this.skip(4), this.isLittleEndian);
  }

  readInt32(): number {
    return this.view.getInt32(this.skip(4), this.isLittleEndian);
  }

  /** Reads any numeric type. A 64-bit integer is a bigint only if a number cannot hold it. */
  readNumber(dataType: NumericDataType): number | bigint {
    const offset = this.skip(NUMERIC_TYPES[dataType].byteCount);
    return getNumber(this.view, offset, dataType, this.isLittleEndian);
  }
}
