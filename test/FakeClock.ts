// A clock that moves only when a test advances it.
import type { CancelTimer, Clock } from '../src/domain/clock';

/** Lets every pending promise callback run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export class FakeClock implements Clock {
  wallOffsetMs = Date.UTC(2026, 0, 15, 12);
  private monotonicMs = 0;
  private readonly timers = new Set<{ dueMs: number; callback: () => void }>();

  get timerCount(): number {
    return this.timers.size;
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  getWallMs(): number {
    return this.wallOffsetMs + this.monotonicMs;
  }

  setTimer(delayMs: number, callback: () => void): CancelTimer {
    const timer = { dueMs: this.monotonicMs + Math.max(0, delayMs), callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Fires the timers due within durationMs in order, flushing promises around each. */
  async advance(durationMs: number): Promise<void> {
    const endMs = this.monotonicMs + durationMs;
    for (;;) {
      await flushPromises();
      const [timer] = [...this.timers].sort((left, right) => left.dueMs - right.dueMs);
      if (!timer || timer.dueMs > endMs) break;
      this.timers.delete(timer);
      this.monotonicMs = timer.dueMs;
      timer.callback();
    }
    this.monotonicMs = endMs;
  }
}
