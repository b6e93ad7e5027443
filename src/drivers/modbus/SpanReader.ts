// Reads spans in few requests, and records only values from trusted positions of a response.
import type { Message } from '../../domain/message';
import { areBytesEqual } from '../binary/valueCodec';
import { isBitTable } from './address';
import type { ModbusException } from './codec';
import { GapVerifier, type ReadRange } from './GapVerifier';
import type { ModbusParams } from './ModbusLink';
import { ReadPlanner } from './ReadPlanner';
import { extractSpan, type BlockData, type Span } from './scanLayout';

/** Readings with one sequence number come from one response. */
export type Reading =
  | { sequence: number; bytes: Uint8Array; reason?: undefined }
  | { sequence: number; bytes?: undefined; reason: Message };

function isRangeRefusal(response: BlockData | ModbusException | null): boolean {
  return response !== null && 'reason' in response && response.kind === 'range';
}

export class SpanReader {
  private readonly planner: ReadPlanner;
  private readonly verifier: GapVerifier;
  /** The latest reading of each span, by key. */
  private readonly readings = new Map<string, Reading>();
  private sequence = 0;

  constructor(params: ModbusParams, readRange: ReadRange) {
    this.planner = new ReadPlanner(params);
    const getKnownValue = (span: Span): Uint8Array | undefined =>
      this.readings.get(span.key)?.bytes;
    this.verifier = new GapVerifier(this.planner, readRange, getKnownValue);
  }

  beginScan(): void {
    this.verifier.scanIndex += 1;
  }

  getReading(span: Span): Reading {
    return this.readings.get(span.key)!;
  }

  private record(spans: readonly Span[], response: BlockData | ModbusException): void {
    const sequence = (this.sequence += 1);
    for (const span of spans) {
      this.readings.set(
        span.key,
        'reason' in response
          ? { sequence, reason: response.reason }
          : { sequence, bytes: extractSpan(response, span) },
      );
    }
  }

  /** Reads sorted spans of one table. Returns whether the device accepted every range. */
  async readSpans(spans: readonly Span[]): Promise<boolean> {
    let isAccepted = true;
    for (let index = 0; index < spans.length;) {
      const block = this.planner.takeBlock(spans, index);
      const outcome = await this.readBlockStart(block);
      index += outcome.spanCount;
      isAccepted &&= outcome.isAccepted;
    }
    return isAccepted;
  }

  /** Reads as much of a block as can be trusted. The rest may then join the following block. */
  private async readBlockStart(
    block: readonly Span[],
  ): Promise<{ spanCount: number; isAccepted: boolean }> {
    const { planner, verifier } = this;
    const trustedCount = planner.countTrustedSpans(block);
    const isBits = isBitTable(block[0]!.table);
    if (isBits && trustedCount < block.length) {
      return { spanCount: block.length, isAccepted: await this.readAndVerifyBits(block) };
    }
    const shouldVerify =
      trustedCount < block.length &&
      verifier.hasPossibleWitness(block, trustedCount) &&
      verifier.beginAttempt(block);
    if (!shouldVerify) {
      const isAccepted = await this.readTrusted(block.slice(0, trustedCount));
      return { spanCount: trustedCount, isAccepted };
    }

    const probe = await verifier.verifyRegisters(block, trustedCount);
    if (isRangeRefusal(probe)) {
      verifier.forgetAttempt(block);
      await this.bisect(block, (half) => this.readSpans(half));
      return { spanCount: block.length, isAccepted: false };
    }
    const verifiedCount = planner.countTrustedSpans(block);
    if (verifiedCount > trustedCount) {
      this.record(block.slice(0, verifiedCount), probe);
      return { spanCount: verifiedCount, isAccepted: true };
    }
    const isAccepted = await this.readTrustedRuns(block);
    for (const span of block) {
      const { bytes } = this.getReading(span);
      if (bytes && 'bytes' in probe) verifier.detectShift(span, bytes, probe);
    }
    return { spanCount: block.length, isAccepted };
  }

  private async readAndVerifyBits(block: readonly Span[]): Promise<boolean> {
    const data = await this.verifier.readAgreedBits(block);
    if (data) {
      this.record(block, data);
      return true;
    }
    const isAccepted = await this.readTrustedRuns(block);
    return isAccepted && (!this.verifier.beginAttempt(block) || (await this.verifyBits(block)));
  }

  private async verifyBits(block: readonly Span[]): Promise<boolean> {
    if (this.planner.countTrustedSpans(block) === block.length) return true;
    if (!isRangeRefusal(await this.verifier.verifyBits(block))) return true;
    this.verifier.forgetAttempt(block);
    await this.bisect(block, (half) => this.verifyBits(half));
    return false;
  }

  /** Reads a block in one request per part between unverified gaps. */
  private async readTrustedRuns(block: readonly Span[]): Promise<boolean> {
    let isAccepted = true;
    for (let rest = block; rest.length > 0;) {
      const trustedCount = this.planner.countTrustedSpans(rest);
      const response = await this.verifier.readBlock(rest.slice(0, trustedCount));
      // Each further request to an absent unit would cost the gateway's own timeout.
      const isUnitAbsent = rest === block && 'reason' in response && response.kind === 'gateway';
      const run = isUnitAbsent ? rest : rest.slice(0, trustedCount);
      isAccepted = (await this.acceptResponse(run, response)) && isAccepted;
      rest = rest.slice(run.length);
    }
    return isAccepted;
  }

  private async readTrusted(run: readonly Span[]): Promise<boolean> {
    return this.acceptResponse(run, await this.verifier.readBlock(run));
  }

  private async acceptResponse(
    run: readonly Span[],
    response: BlockData | ModbusException,
  ): Promise<boolean> {
    const isRefused = isRangeRefusal(response);
    if (isRefused && run.length > 1) await this.bisect(run, (half) => this.readSpans(half));
    else this.record(run, response);
    if (isRefused && run.length === 1) this.planner.isolate(run[0]!);
    return !isRefused;
  }

  /** Remembers the split only if neither half is at fault, so that blocks stay as long as can be. */
  private async bisect(
    block: readonly Span[],
    readHalf: (half: readonly Span[]) => Promise<boolean>,
  ): Promise<void> {
    const middleIndex = block.length >> 1;
    const isLowerAccepted = await readHalf(block.slice(0, middleIndex));
    const isUpperAccepted = await readHalf(block.slice(middleIndex));
    if (isLowerAccepted && isUpperAccepted) this.planner.splitBefore(block[middleIndex]!);
  }

  /** Reads spans in one request. Past an unverified gap, each must equal its own earlier read. */
  async readTogether(spans: readonly Span[]): Promise<boolean> {
    const { planner } = this;
    const canShareRequest =
      !planner.hasShifted &&
      spans.every(({ table }) => table === spans[0]!.table) &&
      planner.takeBlock(spans, 0).length === spans.length;
    if (!canShareRequest) return false;
    const data = await this.verifier.readBlock(spans);
    if ('reason' in data) return false;
    const isConfirmed = spans.slice(planner.countTrustedSpans(spans)).every((span) => {
      const { bytes } = this.getReading(span);
      return bytes && areBytesEqual(bytes, extractSpan(data, span));
    });
    if (isConfirmed) this.record(spans, data);
    return isConfirmed;
  }
}
