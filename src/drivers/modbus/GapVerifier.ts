// Proves that a read across unused addresses delivers each value in its position. Some devices
// skip an unmapped address and shift the rest of the response, without an error.
import { areBytesEqual, getBit } from '../binary/valueCodec';
import type { AddressRange } from '../mergeRanges';
import type { ModbusTable } from './address';
import { isException, WRONG_LENGTH, type ModbusException, type ModbusResponse } from './codec';
import type { ReadPlanner } from './ReadPlanner';
import { extractSpan, getBounds, isZero, type BlockData, type Span } from './scanLayout';

export type ReadRange = (table: ModbusTable, range: AddressRange) => Promise<ModbusResponse>;

const MAX_RETRY_INTERVAL_SCANS = 256;
/** After this many agreements, a bit block whose last spans stay off is no longer rechecked. */
const MAX_AGREEMENT_COUNT = 8;

/** Bits that are off would agree even after a shift, so their agreement lasts until a change. */
interface BitAgreement {
  count: number;
  /** The block's bits past its verified part, with the unused ones. */
  tailBits: string | null;
}

interface Attempt {
  /** The block's values before the attempt. The same values would give the same result. */
  signature: string;
  retryIntervalScans: number;
  nextScanIndex: number;
}

function getBlockKey(block: readonly Span[]): string {
  return block.map(({ key }) => key).join();
}

/** After a shift, a span's true value lies somewhere before its expected offset. */
function occursBefore(value: Uint8Array, { start, bytes }: BlockData, span: Span): boolean {
  for (let offset = 0; offset < (span.start - start) * 2; offset += 2) {
    if (value.every((byte, index) => byte === bytes[offset + index])) return true;
  }
  return false;
}

function provesPosition(value: Uint8Array, data: BlockData, span: Span): boolean {
  return (
    !isZero(value) &&
    areBytesEqual(value, extractSpan(data, span)) &&
    !occursBefore(value, data, span)
  );
}

export class GapVerifier {
  scanIndex = 0;
  private readonly attempts = new Map<string, Attempt>();
  private readonly bitAgreements = new Map<string, BitAgreement>();

  constructor(
    private readonly planner: ReadPlanner,
    private readonly readRange: ReadRange,
    /** A span's latest value from a trusted read. */
    private readonly getKnownValue: (span: Span) => Uint8Array | undefined,
  ) {}

  /** Whether a register block's known values could prove more of it. Zeros and repeats cannot. */
  hasPossibleWitness(block: readonly Span[], trustedCount: number): boolean {
    const earlierValues = new Set<string>();
    return block.some((span, index) => {
      const value = this.getKnownValue(span);
      if (!value) return index >= trustedCount;
      if (isZero(value)) return false;
      const text = value.join();
      if (index >= trustedCount && !earlierValues.has(text)) return true;
      earlierValues.add(text);
      return false;
    });
  }

  /** Returns false while a retry is pointless or too early. Retries back off exponentially. */
  beginAttempt(block: readonly Span[]): boolean {
    const { key } = block[0]!;
    const previous = this.attempts.get(key);
    if (previous && this.scanIndex < previous.nextScanIndex) return false;
    const signature = block.map((span) => this.getKnownValue(span)?.join()).join(';');
    if (signature === previous?.signature) return false;
    const retryIntervalScans = previous
      ? Math.min(previous.retryIntervalScans * 2, MAX_RETRY_INTERVAL_SCANS)
      : 1;
    const nextScanIndex = this.scanIndex + retryIntervalScans;
    this.attempts.set(key, { signature, retryIntervalScans, nextScanIndex });
    return true;
  }

  /** Lets the next attempt from the same first span start at once. */
  forgetAttempt(block: readonly Span[]): void {
    this.attempts.delete(block[0]!.key);
  }

  /**
   * Reads the block, then one witness span alone, then the block again, which rules out a value
   * that changed meanwhile. Verifies the block up to the witness, and returns the latest data.
   */
  async verifyRegisters(
    block: readonly Span[],
    trustedCount: number,
  ): Promise<BlockData | ModbusException> {
    const before = await this.readBlock(block);
    if (before === WRONG_LENGTH) this.planner.hasShifted = true;
    if ('reason' in before) return before;
    const witness = this.chooseWitness(block.slice(trustedCount), before);
    if (!witness) return before;
    const value = await this.readRange(witness.table, witness);
    if (isException(value) || !provesPosition(value, before, witness)) return before;
    const after = await this.readBlock(block);
    if ('reason' in after || !provesPosition(value, after, witness)) return before;
    const count = witness.start + witness.count - after.start;
    this.planner.markVerified(witness.table, { start: after.start, count });
    return after;
  }

  /** Compares a span's trusted value with an unverified block read that covered it. */
  detectShift(span: Span, value: Uint8Array, data: BlockData): void {
    if (isZero(value) || areBytesEqual(value, extractSpan(data, span))) return;
    if (occursBefore(value, data, span)) this.planner.hasShifted = true;
  }

  /** A bit is too small to be a witness, so the block must agree with all of its spans' values. */
  async verifyBits(block: readonly Span[]): Promise<ModbusException | null> {
    if (!block.every(this.getKnownValue)) return null;
    const data = await this.readBlock(block);
    if ('reason' in data) return data;
    for (const span of block) {
      if (this.matchesKnownValue(span, data)) continue;
      // The bit may have changed since it was read; two adjacent requests leave it little time.
      const [own, again] = [await this.readBlock([span]), await this.readBlock(block)];
      if ('reason' in own || 'reason' in again) return null;
      if (!areBytesEqual(extractSpan(own, span), extractSpan(again, span))) return null;
    }
    this.recordAgreement(block, data);
    return null;
  }

  /** Reads a bit block that has agreed before. Null if it must agree again. */
  async readAgreedBits(block: readonly Span[]): Promise<BlockData | null> {
    const agreement = this.bitAgreements.get(getBlockKey(block));
    if (!agreement?.tailBits) return null;
    const data = await this.readBlock(block);
    if ('bytes' in data && this.getTailBits(block, data) === agreement.tailBits) return data;
    agreement.tailBits = null;
    return null;
  }

  async readBlock(block: readonly Span[]): Promise<BlockData | ModbusException> {
    const bounds = getBounds(block);
    const response = await this.readRange(block[0]!.table, bounds);
    return isException(response) ? response : { start: bounds.start, bytes: response };
  }

  private recordAgreement(block: readonly Span[], data: BlockData): void {
    const key = getBlockKey(block);
    const count = (this.bitAgreements.get(key)?.count ?? 0) + 1;
    const matchingSpans = block.filter((span) => this.matchesKnownValue(span, data));
    const onSpans = matchingSpans.filter((span) => !isZero(extractSpan(data, span)));
    const verifiedSpans = count < MAX_AGREEMENT_COUNT ? [block[0]!, ...onSpans] : block;
    this.planner.markVerified(block[0]!.table, getBounds(verifiedSpans));
    const tailSpans = block.slice(this.planner.countTrustedSpans(block));
    const isTailCurrent = tailSpans.every((span) => matchingSpans.includes(span));
    const tailBits = isTailCurrent ? this.getTailBits(block, data) : null;
    this.bitAgreements.set(key, { count, tailBits });
    this.forgetAttempt(block);
  }

  private getTailBits(block: readonly Span[], { bytes }: BlockData): string {
    const start = getBounds(block.slice(0, this.planner.countTrustedSpans(block))).count;
    const length = getBounds(block).count - start;
    return Array.from({ length }, (_, index) => Number(getBit(bytes, start + index))).join('');
  }

  private matchesKnownValue(span: Span, data: BlockData): boolean {
    const value = this.getKnownValue(span);
    return value !== undefined && areBytesEqual(value, extractSpan(data, span));
  }

  /** The last usable span proves the most; one that has held its value is likelier to succeed. */
  private chooseWitness(spans: readonly Span[], data: BlockData): Span | undefined {
    const candidates = spans
      .filter((span) => provesPosition(extractSpan(data, span), data, span))
      .reverse();
    return candidates.find((span) => this.matchesKnownValue(span, data)) ?? candidates[0];
  }
}
