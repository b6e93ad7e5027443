// Scans a unit's tags: decodes their spans, and keeps each value consistent with its scale factor.
import { areBytesEqual } from '../binary/valueCodec';
import type { DriverTag, ReadResult } from '../driver';
import type { ReadRange } from './GapVerifier';
import type { ModbusParams } from './ModbusLink';
import { decodeValue } from './registerValues';
import {
  compareSpans,
  createScanLayout,
  isZero,
  SCAN_ORDER,
  type FactorGroup,
  type LocatedTag,
  type ScanLayout,
} from './scanLayout';
import { SpanReader, type Reading } from './SpanReader';

function toResult({ tag, bitIndex }: LocatedTag, { bytes, reason }: Reading): ReadResult {
  return bytes
    ? { quality: 'Good', value: decodeValue(bytes, tag, bitIndex) }
    : { quality: 'Bad', reason };
}

export class Scanner {
  private readonly reader: SpanReader;
  private cache: { tags: readonly DriverTag[]; layout: ScanLayout } | null = null;

  constructor(
    private readonly params: ModbusParams,
    readRange: ReadRange,
  ) {
    this.reader = new SpanReader(params, readRange);
  }

  async scan(tags: readonly DriverTag[]): Promise<Map<string, ReadResult>> {
    if (this.cache?.tags !== tags) {
      this.cache = { tags, layout: createScanLayout(tags, this.params.maxRegisterCount) };
    }
    const { spans, locatedTags, factorGroups, invalidReasons } = this.cache.layout;
    this.reader.beginScan();
    for (const table of SCAN_ORDER) await this.reader.readSpans(spans[table]);

    const results = new Map<string, ReadResult>();
    for (const [tagId, reason] of invalidReasons) results.set(tagId, { quality: 'Bad', reason });
    for (const located of locatedTags) {
      results.set(located.tag.id, toResult(located, this.reader.getReading(located.span)));
    }
    for (const group of factorGroups) {
      for (const [located, reading] of await this.reconcileFactorGroup(group)) {
        results.set(located.tag.id, toResult(located, reading));
      }
    }
    return results;
  }

  /**
   * A value and a scale factor from different requests can be off by a power of ten. Returns
   * readings of the group that belong together, which takes more requests only in that case.
   */
  private async reconcileFactorGroup(group: FactorGroup): Promise<[LocatedTag, Reading][]> {
    const { factor, dependents } = group;
    const factorBefore = this.reader.getReading(factor.span);
    const isAtRisk = ({ span }: LocatedTag): boolean => {
      const { bytes, sequence } = this.reader.getReading(span);
      return bytes !== undefined && !isZero(bytes) && sequence !== factorBefore.sequence;
    };
    const members = [factor, ...dependents];
    const spans = [...new Set(members.map(({ span }) => span))].sort(compareSpans);
    if (
      !factorBefore.bytes ||
      !dependents.some(isAtRisk) ||
      (await this.reader.readTogether(spans))
    ) {
      return members.map((member) => [member, this.reader.getReading(member.span)]);
    }

    // Otherwise use values that were read between two equal readings of the factor.
    const readingsBefore = dependents.map(({ span }) => this.reader.getReading(span));
    for (const table of SCAN_ORDER) {
      await this.reader.readSpans(spans.filter((span) => span.table === table));
    }
    const factorAfter = this.reader.getReading(factor.span);
    const isSteady = factorAfter.bytes && areBytesEqual(factorBefore.bytes, factorAfter.bytes);
    const isBetween = ({ sequence }: Reading): boolean =>
      sequence >= factorBefore.sequence && sequence <= factorAfter.sequence;
    const dependentReadings = dependents.map((dependent, index): [LocatedTag, Reading] => {
      const reading = [this.reader.getReading(dependent.span), readingsBefore[index]!].find(
        isBetween,
      );
      const changed: Reading = { sequence: 0, reason: { key: 'modbus.factorChanged' } };
      return [dependent, isSteady && reading ? reading : changed];
    });
    return [[factor, factorAfter], ...dependentReadings];
  }
}
