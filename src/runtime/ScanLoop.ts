// Polls one connected driver. Scans never overlap, and a slow one is never made up for.
import type { CancelTimer, Clock } from '../domain/clock';
import type { Driver, DriverTag, ReadBatch } from '../drivers/driver';

/** Keeps scrolling and repeated writes from scanning a device back to back. */
const MIN_SCAN_INTERVAL_MS = 50;

export interface Scan extends ReadBatch {
  /** Rises with every scan that starts. */
  sequence: number;
  startedAtMs: number;
  durationMs: number;
}

export interface ScanSource {
  getTags(): readonly DriverTag[];
  getPollMs(): number;
  takeSequence(): number;
  onScan(scan: Scan): void;
  onFailure(error: unknown): void;
}

export class ScanLoop {
  private cancelTimer: CancelTimer | null = null;
  private startedAtMs = 0;
  private isScanRequested = false;
  private isStopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly driver: Driver,
    private readonly source: ScanSource,
  ) {}

  start(): void {
    if (!this.isStopped) void this.scan();
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  /** Brings the next scan forward, to read a new tag or to read back a write. */
  requestScan(): void {
    this.isScanRequested = true;
    if (this.cancelTimer) this.scheduleScan();
  }

  private scheduleScan(): void {
    const intervalMs = this.isScanRequested ? MIN_SCAN_INTERVAL_MS : this.source.getPollMs();
    const delayMs = Math.max(0, this.startedAtMs + intervalMs - this.clock.getMonotonicMs());
    this.cancelTimer?.();
    this.cancelTimer = this.clock.setTimer(delayMs, () => void this.scan());
  }

  private async scan(): Promise<void> {
    this.cancelTimer = null;
    this.isScanRequested = false;
    this.startedAtMs = this.clock.getMonotonicMs();
    const sequence = this.source.takeSequence();
    let batch: ReadBatch;
    try {
      batch = await this.driver.readBatch(this.source.getTags());
    } catch (error) {
      if (!this.isStopped) this.source.onFailure(error);
      return;
    }
    if (this.isStopped) return;
    const durationMs = this.clock.getMonotonicMs() - this.startedAtMs;
    this.scheduleScan();
    this.source.onScan({ ...batch, sequence, startedAtMs: this.startedAtMs, durationMs });
  }
}
