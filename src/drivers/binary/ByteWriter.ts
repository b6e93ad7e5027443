// Builds a frame. Every write returns the writer, so that a layout reads as one chain.
import type { NumericDataType } from '../../domain/dataType';
import { encodeNumber, type Endianness } from './valueCodec';

export class ByteWriter {
  length = 0;
  private bytes = new Uint8Array(64);
  private view = new DataView(this.bytes.buffer);

  constructor(private readonly endianness: Endianness) {}

  writeUint8(value: number): this {
    const offset = this.reserve(1);
    this.view.setUint8(offset, value);
    return this;
  }

  writeUint16(value: number): this {
    const offset = this.reserve(2);
    this.view.setUint16(offset, value, this.endianness === 'little');
    return this;
  }

  writeUint32(value: number): this {
    const offset = this.reserve(4);
    this.view.setUint32(offset, value, this.endianness === 'little');
    return this;
  }

  /** Writes any numeric type, and throws if value does not fit it. */
  writeNumber(value: number, dataType: NumericDataType): this {
    return this.writeBytes(encodeNumber(value, dataType, this.endianness));
  }

  writeBytes(bytes: ArrayLike<number>): this {
    const offset = this.reserve(bytes.length);
    this.bytes.set(bytes, offset);
    return this;
  }

  writeZeros(byteCount: number): this {
    this.reserve(byteCount);
    return this;
  }

  toBytes(): Uint8Array {
    return this.bytes.slice(0, this.length);
  }

  private reserve(byteCount: number): number {
    const offset = this.length;
    this.length += byteCount;
    if (this.length > this.bytes.length) {
      const grownBytes = new Uint8Array(this.length * 2);
      grownBytes.set(this.bytes);
      this.bytes = grownBytes;
      this.view = new DataView(grownBytes.buffer);
    }
    return offset;
  }
}

export function concatBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
