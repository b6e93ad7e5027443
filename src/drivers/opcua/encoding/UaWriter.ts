// Writes the built-in types of the OPC UA binary encoding.
import { toByteArray } from 'base64-js';
import { ByteWriter } from '../../binary/ByteWriter';
import { encodeGuid } from './guid';
import { createNumericNodeId, type NodeId } from './nodeId';

const MS_FROM_1601_TO_1970 = 11_644_473_600_000;

const utf8Encoder = new TextEncoder();

export class UaWriter extends ByteWriter {
  constructor() {
    super('little');
  }

  /** A null String, ByteString or array. */
  writeNull(): this {
    return this.writeUint32(0xffff_ffff);
  }

  writeByteString(bytes: Uint8Array | null): this {
    return bytes ? this.writeUint32(bytes.length).writeBytes(bytes) : this.writeNull();
  }

  writeString(text: string | null): this {
    return this.writeByteString(text === null ? null : utf8Encoder.encode(text));
  }

  writeArray<Element>(
    elements: readonly Element[],
    writeElement: (element: Element) => void,
  ): this {
    this.writeUint32(elements.length);
    for (const element of elements) writeElement(element);
    return this;
  }

  writeDateTime(wallMs: number): this {
    const ticks = BigInt(Math.floor(wallMs) + MS_FROM_1601_TO_1970) * 10_000n;
    return this.writeUint32(Number(ticks & 0xffff_ffffn)).writeUint32(Number(ticks >> 32n));
  }

  writeNodeId({ namespaceIndex, kind, identifier }: NodeId): this {
    if (kind === 'i') {
      if (namespaceIndex === 0 && identifier <= 0xff) return this.writeBytes([0, identifier]);
      return namespaceIndex <= 0xff && identifier <= 0xffff
        ? this.writeBytes([1, namespaceIndex]).writeUint16(identifier)
        : this.writeUint8(2).writeUint16(namespaceIndex).writeUint32(identifier);
    }
    this.writeUint8({ s: 3, g: 4, b: 5 }[kind]).writeUint16(namespaceIndex);
    if (kind === 's') return this.writeString(identifier);
    return kind === 'g'
      ? this.writeBytes(encodeGuid(identifier))
      : this.writeByteString(toByteArray(identifier));
  }

  writeLocalizedText(text: string): this {
    return this.writeUint8(0x02).writeString(text);
  }

  writeExtensionObject(typeId: number, body: Uint8Array): this {
    return this.writeNodeId(createNumericNodeId(typeId)).writeUint8(1).writeByteString(body);
  }
}
