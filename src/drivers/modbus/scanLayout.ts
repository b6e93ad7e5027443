// The tags of a scan, arranged by table and address. No I/O.
import type { Message } from '../../domain/message';
import { getBit } from '../binary/valueCodec';
import type { DriverTag } from '../driver';
import type { AddressRange } from '../mergeRanges';
import { isBitTable, locateValue, type ModbusTable } from './address';

/** Registers come first: what they reveal about the device decides how bits are read. */
export const SCAN_ORDER: readonly ModbusTable[] = ['hr', 'ir', 'coil', 'di'];

const BIT_OFF = Uint8Array.of(0);
const BIT_ON = Uint8Array.of(1);

/** The addresses of one value. Tags with the same extent share a span. */
export interface Span extends AddressRange {
  table: ModbusTable;
  /** Identifies the extent across changes of the tag list. */
  key: string;
  /** The position in the table's sorted spans. */
  index: number;
  /** The last span that should share a request with this one, as a value and its scale factor. */
  linkedIndex: number;
}

export interface LocatedTag {
  tag: DriverTag;
  span: Span;
  bitIndex?: number;
}

export interface FactorGroup {
  factor: LocatedTag;
  dependents: LocatedTag[];
}

export interface ScanLayout {
  spans: Record<ModbusTable, Span[]>;
  locatedTags: LocatedTag[];
  factorGroups: FactorGroup[];
  /** Why a tag cannot be read, by tag id. */
  invalidReasons: Map<string, Message>;
}

export function compareSpans(left: Span, right: Span): number {
  return left.start - right.start || left.count - right.count;
}

/** The smallest range that holds spans, which are sorted. */
export function getBounds(spans: readonly Span[]): AddressRange {
  const start = spans[0]!.start;
  const end = spans.reduce((maximum, span) => Math.max(maximum, span.start + span.count), start);
  return { start, count: end - start };
}

/** A response's data, with the address that it starts at. */
export interface BlockData {
  start: number;
  bytes: Uint8Array;
}

/** Returns the span's registers, or one byte, 0 or 1, for a bit. */
export function extractSpan({ start, bytes }: BlockData, span: Span): Uint8Array {
  const offset = span.start - start;
  if (isBitTable(span.table)) return getBit(bytes, offset) ? BIT_ON : BIT_OFF;
  return bytes.subarray(offset * 2, (offset + span.count) * 2);
}

export function isZero(bytes: Uint8Array): boolean {
  return bytes.every((byte) => byte === 0);
}

function groupByFactor(locatedTags: LocatedTag[], maxRegisterCount: number): FactorGroup[] {
  const tagsById = new Map(locatedTags.map((located) => [located.tag.id, located]));
  const groups = new Map<LocatedTag, FactorGroup>();
  for (const dependent of locatedTags) {
    const factor = tagsById.get(dependent.tag.scaleFactorTagId ?? '');
    if (!factor) continue;
    const group = groups.get(factor) ?? { factor, dependents: [] };
    groups.set(factor, group);
    group.dependents.push(dependent);
    const pair = [dependent.span, factor.span].sort(compareSpans) as [Span, Span];
    const [lower, upper] = pair;
    if (lower.table === upper.table && getBounds(pair).count <= maxRegisterCount) {
      lower.linkedIndex = Math.max(lower.linkedIndex, upper.index);
    }
  }
  return [...groups.values()];
}

export function createScanLayout(tags: readonly DriverTag[], maxRegisterCount: number): ScanLayout {
  const spans: ScanLayout['spans'] = { hr: [], ir: [], coil: [], di: [] };
  const spansByKey = new Map<string, Span>();
  const locatedTags: LocatedTag[] = [];
  const invalidReasons = new Map<string, Message>();
  for (const tag of tags) {
    const location = locateValue(tag.address, tag);
    if ('key' in location || location.count > maxRegisterCount) {
      invalidReasons.set(tag.id, 'key' in location ? location : { key: 'modbus.valueTooLong' });
      continue;
    }
    const { table, start, count, bitIndex } = location;
    const key = `${table}:${start}+${count}`;
    let span = spansByKey.get(key);
    if (!span) {
      span = { table, start, count, key, index: 0, linkedIndex: 0 };
      spansByKey.set(key, span);
      spans[table].push(span);
    }
    locatedTags.push({ tag, span, bitIndex });
  }
  for (const table of SCAN_ORDER) {
    spans[table].sort(compareSpans).forEach((span, index) => (span.index = index));
  }
  const factorGroups = groupByFactor(locatedTags, maxRegisterCount);
  return { spans, locatedTags, factorGroups, invalidReasons };
}
