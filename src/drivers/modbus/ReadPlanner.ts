// Chooses which spans share a request, from what the device has shown since connecting. No I/O.
import type { AddressRange } from '../mergeRanges';
import { isBitTable, MAX_ADDRESS, type ModbusTable } from './address';
import type { ModbusParams } from './ModbusLink';
import type { Span } from './scanLayout';

const BITS_PER_REGISTER = 16;

export class ReadPlanner {
  /** The device has skipped an unmapped register and moved the following ones up. */
  hasShifted = false;
  /** Per table, 1 at each address that a block read is known to deliver in its position. */
  private readonly verifiedFlags: Partial<Record<ModbusTable, Uint8Array>> = {};
  /** Spans that the device refuses together with their predecessor. */
  private readonly blockStartKeys = new Set<string>();
  /** Spans that the device refuses even alone. */
  private readonly isolatedKeys = new Set<string>();

  constructor(private readonly params: ModbusParams) {}

  markVerified(table: ModbusTable, { start, count }: AddressRange): void {
    (this.verifiedFlags[table] ??= new Uint8Array(MAX_ADDRESS + 2)).fill(1, start, start + count);
  }

  splitBefore(span: Span): void {
    this.blockStartKeys.add(span.key);
  }

  isolate(span: Span): void {
    this.blockStartKeys.add(span.key);
    this.isolatedKeys.add(span.key);
  }

  /** The most spans from firstIndex on that one request could read, if its gaps were verified. */
  takeBlock(spans: readonly Span[], firstIndex: number): Span[] {
    const first = spans[firstIndex]!;
    if (this.isolatedKeys.has(first.key)) return [first];
    const { maxRegisterCount, isGapMergingEnabled } = this.params;
    const isBits = isBitTable(first.table);
    const endLimit = first.start + maxRegisterCount * (isBits ? BITS_PER_REGISTER : 1);
    const canSpanGap = isGapMergingEnabled && !(isBits && this.hasShifted);
    let end = first.start + first.count;
    let { linkedIndex } = first;
    /** The last boundary that separates no value from its scale factor. */
    let unlinkedIndex: number | null = null;
    let index = firstIndex + 1;
    for (; index < spans.length; index += 1) {
      const span = spans[index]!;
      if (span.index > linkedIndex) unlinkedIndex = index;
      if (this.blockStartKeys.has(span.key)) break;
      if (span.start > end && !canSpanGap) break;
      const spanEnd = span.start + span.count;
      if (spanEnd > endLimit) return spans.slice(firstIndex, unlinkedIndex ?? index);
      if (spanEnd > end) end = spanEnd;
      if (span.linkedIndex > linkedIndex) linkedIndex = span.linkedIndex;
    }
    return spans.slice(firstIndex, index);
  }

  /** How many spans of a block come before its first unverified gap. */
  countTrustedSpans(block: readonly Span[]): number {
    const { table, start } = block[0]!;
    const flags = this.verifiedFlags[table];
    let end = start;
    for (let index = 0; index < block.length; index += 1) {
      const span = block[index]!;
      if (span.start > end && (flags?.indexOf(0, end) ?? end) < span.start) return index;
      if (span.start + span.count > end) end = span.start + span.count;
    }
    return block.length;
  }
}
