// Many delays on one timer, so that those which end together are handled as one batch.
import type { CancelTimer, Clock } from '../../domain/clock';

export class Deadlines {
  private readonly deadlines = new Map<string, { dueAtMs: number; onDue(): void }>();
  private cancelTimer: CancelTimer | null = null;
  private hasChanged = false;

  constructor(
    private readonly clock: Clock,
    /** Runs the callbacks of the deadlines that are due, and then calls updateTimer(). */
    private readonly runBatch: (task: () => void) => void,
  ) {}

  /** Leaves a deadline that key already has as it is. dueAtMs is monotonic time. */
  start(key: string, dueAtMs: number, onDue: () => void): void {
    if (this.deadlines.has(key)) return;
    this.deadlines.set(key, { dueAtMs, onDue });
    this.hasChanged = true;
  }

  cancel(key: string): void {
    if (this.deadlines.delete(key)) this.hasChanged = true;
  }

  cancelAll(): void {
    this.deadlines.clear();
    this.hasChanged = true;
    this.updateTimer();
  }

  updateTimer(): void {
    if (!this.hasChanged) return;
    this.hasChanged = false;
    this.cancelTimer?.();
    this.cancelTimer = null;
    if (this.deadlines.size === 0) return;
    let dueAtMs = Infinity;
    for (const deadline of this.deadlines.values()) dueAtMs = Math.min(dueAtMs, deadline.dueAtMs);
    this.cancelTimer = this.clock.setTimer(Math.max(0, dueAtMs - this.clock.getMonotonicMs()), () =>
      this.runBatch(() => this.runDueCallbacks()),
    );
  }

  private runDueCallbacks(): void {
    const nowMs = this.clock.getMonotonicMs();
    this.hasChanged = true;
    for (const [key, { dueAtMs, onDue }] of [...this.deadlines]) {
      if (dueAtMs <= nowMs && this.deadlines.delete(key)) onDue();
    }
  }
}
