// Logix tag names: parsing, formatting and their symbolic CIP path.
import type { DataType } from '../../../domain/dataType';
import type { Message } from '../../../domain/message';
import { ByteWriter } from '../../binary/ByteWriter';

export interface PathSegment {
  name: string;
  /** One per array dimension. */
  indexes: readonly number[];
}

export interface LogixAddress {
  /** A program scope (`Program:Main`) is the first segment. */
  segments: readonly PathSegment[];
  bitIndex: number | null;
}

export type LogixAddressResult =
  { isValid: true; address: LogixAddress } | { isValid: false; reason: Message };

export const PROGRAM_PREFIX = 'Program:';
export const MAX_ARRAY_INDEX = 0xffff_ffff;
/** Leaves room for a STRING write in a 504-byte connection. */
const MAX_PATH_BYTE_COUNT = 380;
const MAX_NAME_LENGTH = 255;
const SEGMENT_PATTERN = /^([a-z_]\w*(?::\w+){0,2})(?:\[(\s*\d+\s*(?:,\s*\d+\s*){0,2})\])?$/i;

export function isProgramName(name: string): boolean {
  return name.toLowerCase().startsWith(PROGRAM_PREFIX.toLowerCase());
}

function parseSegment(text: string, segmentIndex: number): PathSegment | null {
  const [, name, indexList] = SEGMENT_PATTERN.exec(text) ?? [];
  // Only a program scope and a module tag such as Local:1:I have colons.
  if (!name || (segmentIndex > 0 && name.includes(':'))) return null;
  const indexes = indexList?.split(',').map(Number) ?? [];
  return indexes.every((index) => index <= MAX_ARRAY_INDEX) ? { name, indexes } : null;
}

/** With a dataType, also checks that it fits the address. */
export function parseLogixAddress(text: string, dataType?: DataType): LogixAddressResult {
  const parts = text.trim().split('.');
  const bitIndex = /^\d+$/.test(parts[parts.length - 1]!) ? Number(parts.pop()) : null;
  const segments = parts.map(parseSegment).filter((segment) => segment !== null);
  const [root] = segments;
  if (
    !root ||
    segments.length !== parts.length ||
    (isProgramName(root.name) && (segments.length === 1 || root.indexes.length > 0))
  ) {
    return { isValid: false, reason: { key: 'logix.invalidAddress' } };
  }
  if (
    segments.some(({ name }) => name.length > MAX_NAME_LENGTH) ||
    encodeTagPath(segments).length > MAX_PATH_BYTE_COUNT
  ) {
    return { isValid: false, reason: { key: 'logix.addressTooLong' } };
  }
  if (bitIndex !== null) {
    if (bitIndex > 63) return { isValid: false, reason: { key: 'logix.bitTooHigh' } };
    if (dataType && dataType !== 'Bool') {
      return { isValid: false, reason: { key: 'logix.bitNeedsBool' } };
    }
  }
  return { isValid: true, address: { segments, bitIndex } };
}

export function formatSegments(segments: readonly PathSegment[]): string {
  return segments
    .map(({ name, indexes }) => (indexes.length > 0 ? `${name}[${indexes.join(',')}]` : name))
    .join('.');
}

export function formatLogixAddress({ segments, bitIndex }: LogixAddress): string {
  return formatSegments(segments) + (bitIndex === null ? '' : `.${bitIndex}`);
}

/** The index of an address that ends in an element of a one-dimensional array, or null. */
export function getElementIndex(segments: readonly PathSegment[]): number | null {
  const { indexes } = segments[segments.length - 1]!;
  return indexes.length === 1 ? indexes[0]! : null;
}

/** Returns segments unchanged unless they end in an element of a one-dimensional array. */
export function replaceElementIndex(
  segments: readonly PathSegment[],
  index: number,
): readonly PathSegment[] {
  if (getElementIndex(segments) === null) return segments;
  return [
    ...segments.slice(0, -1),
    { name: segments[segments.length - 1]!.name, indexes: [index] },
  ];
}

export function getMemberPath(
  path: readonly PathSegment[],
  name: string,
  ...indexes: number[]
): PathSegment[] {
  return [...path, { name, indexes }];
}

/** Paths are always symbolic, because a download changes instance ids. */
export function encodeTagPath(segments: readonly PathSegment[]): Uint8Array {
  const writer = new ByteWriter('little');
  for (const { name, indexes } of segments) {
    writer.writeUint8(0x91).writeUint8(name.length);
    for (const character of name) writer.writeUint8(character.charCodeAt(0));
    writer.writeZeros(name.length % 2);
    for (const index of indexes) {
      if (index <= 0xff) writer.writeUint8(0x28).writeUint8(index);
      else if (index <= 0xffff) writer.writeUint16(0x29).writeUint16(index);
      else writer.writeUint16(0x2a).writeUint32(index);
    }
  }
  return writer.toBytes();
}
