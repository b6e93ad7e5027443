// Reads the built-in types of the OPC UA binary encoding.
import { fromByteArray } from 'base64-js';
import { ByteReader } from '../../binary/ByteReader';
import { createProtocolError } from '../../ConnectionError';
import { formatGuid } from './guid';
import type { NodeId } from './nodeId';

const MAX_NESTING_DEPTH = 16;

const utf8Decoder = new TextDecoder();

export function assertNestingDepth(depth: number): void {
  if (depth > MAX_NESTING_DEPTH) {
    throw createProtocolError(`nesting depth exceeds ${MAX_NESTING_DEPTH}`);
  }
}

export class UaReader extends ByteReader {
  constructor(bytes: Uint8Array) {
    super(bytes, 'little');
  }

  /** Null reads as 0. Every element takes a byte or more, so a longer length is malformed. */
  readLength(): number {
    const length = this.readInt32();
    if (length < -1 || length > this.remainingCount) {
      throw createProtocolError(`length must be in -1..${this.remainingCount}, received ${length}`);
    }
    return Math.max(0, length);
  }

  readByteString(): Uint8Array {
    return this.readBytes(this.readLength());
  }

  readString(): string {
    return utf8Decoder.decode(this.readByteString());
  }

  readArray<Element>(readElement: () => Element): Element[] {
    const elements: Element[] = [];
    for (let count = this.readLength(); count > 0; count -= 1) elements.push(readElement());
    return elements;
  }

  readNodeId(): NodeId {
    return this.readExpandedNodeId().nodeId;
  }

  /** A serverIndex other than 0 means that the node is on another server. */
  readExpandedNodeId(): { nodeId: NodeId; serverIndex: number } {
    const mask = this.readUint8();
    const nodeId = this.readNodeIdBody(mask & 0x3f);
    if (mask & 0x80) nodeId.namespaceUri = this.readString();
    return { nodeId, serverIndex: mask & 0x40 ? this.readUint32() : 0 };
  }

  /** Returns the name without its namespace. */
  readQualifiedName(): string {
    this.skip(2);
    return this.readString();
  }

  /** Returns the text without its locale. */
  readLocalizedText(): string {
    const mask = this.readUint8();
    if (mask & 0x01) this.readByteString();
    return mask & 0x02 ? this.readString() : '';
  }

  skipExtensionObject(): void {
    this.readNodeId();
    if (this.readUint8() !== 0) this.readByteString();
  }

  skipDiagnosticInfo(depth = 0): void {
    assertNestingDepth(depth);
    const mask = this.readUint8();
    for (const flag of [0x01, 0x02, 0x04, 0x08]) if (mask & flag) this.skip(4);
    if (mask & 0x10) this.readByteString();
    if (mask & 0x20) this.skip(4);
    if (mask & 0x40) this.skipDiagnosticInfo(depth + 1);
  }

  private readNodeIdBody(encoding: number): NodeId {
    if (encoding === 0) return { namespaceIndex: 0, kind: 'i', identifier: this.readUint8() };
    const namespaceIndex = encoding === 1 ? this.readUint8() : this.readUint16();
    switch (encoding) {
      case 1:
        return { namespaceIndex, kind: 'i', identifier: this.readUint16() };
      case 2:
        return { namespaceIndex, kind: 'i', identifier: this.readUint32() };
      case 3:
        return { namespaceIndex, kind: 's', identifier: this.readString() };
      case 4:
        return { namespaceIndex, kind: 'g', identifier: formatGuid(this.readBytes(16)) };
      case 5:
        return { namespaceIndex, kind: 'b', identifier: fromByteArray(this.readByteString()) };
      default:
        throw createProtocolError(`NodeId encoding must be in 0..5, received ${encoding}`);
    }
  }
}
