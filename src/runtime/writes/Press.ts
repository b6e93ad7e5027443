// One press of a momentary button, from storing its release until the device confirms that release.
import type { CancelTimer, Clock } from '../../domain/clock';
import type { Message } from '../../domain/message';
import type { WriteOutcome } from '../../drivers/driver';
import { CLOSE_GRACE_MS, type ConnectionSupervisor, type Lease } from '../ConnectionSupervisor';
import { createRefusal, WRITE_EXPIRY_MS } from '../WriteQueue';
import type { ReleaseRecord, ReleaseStore } from './ReleaseStore';
import type { WriteTarget } from './WriteGate';

/** Long enough for a PLC scan to see a short tap. */
const MIN_HOLD_MS = 250;
const RELEASE_RETRY_MS = 500;

type Phase = 'waiting' | 'pressing' | 'holding' | 'releasing' | 'finished';

/** Returns why this finger may no longer hold the target, or null. */
export type FingerGuard = () => Message | null;

export interface PressOptions {
  clock: Clock;
  target: WriteTarget;
  pressValue: boolean | number;
  record: ReleaseRecord;
  /** Null for a target in memory, which must never leave a release behind. */
  releaseStore: Pick<ReleaseStore, 'add' | 'remove' | 'markOrphaned'> | null;
  /** Earlier presses of the same target. Their releases go first. */
  predecessors: readonly Press[];
  guard: FingerGuard;
  /** The first failed release and the confirmed one. */
  onReleaseOutcome(outcome: WriteOutcome): void;
  onOverdue(): void;
  /** Called while the press still holds its lease. */
  onFinish(result: { pressOutcome: WriteOutcome | null; isReleased: boolean }): void;
}

export class Press {
  readonly outcome: Promise<WriteOutcome>;
  readonly finished: Promise<void>;
  isOverdue = false;
  private phase: Phase = 'waiting';
  private readonly fingers = new Set<FingerGuard>();
  private readonly supervisor: ConnectionSupervisor;
  private readonly lease: Lease;
  private readonly cleanups: (() => void)[];
  private cancelPhaseTimer: CancelTimer | null = null;
  private pressOutcome: WriteOutcome | null = null;
  private isCancelled = false;
  private isHoldOver = false;
  private isReleaseOutstanding = false;
  private hasReleaseFailed = false;
  private hasRunEnded = false;
  private resolveFinished!: () => void;

  constructor(readonly options: PressOptions) {
    this.supervisor = options.target.feed.supervisor;
    // With a lease of its own, the release reaches this device whatever happens to the project.
    this.lease = this.supervisor.openLease();
    this.cleanups = [
      this.supervisor.status.subscribe(() => this.applyStatus()),
      this.supervisor.firstResponses.subscribe(() => this.applyStatus()),
      this.supervisor.deferClose(),
    ];
    this.finished = new Promise((resolve) => (this.resolveFinished = resolve));
    this.outcome = this.sendPress().then((outcome) => this.applyPressOutcome(outcome));
  }

  /** Taps that come before the press is sent share it, so fast tapping queues no movement. */
  get canJoin(): boolean {
    return !this.isCancelled && (this.fingers.size > 0 || this.phase === 'waiting');
  }

  /** Returns the function that lifts the finger. */
  addFinger(guard: FingerGuard): () => void {
    this.fingers.add(guard);
    return () => {
      this.fingers.delete(guard);
      this.releaseIfDue();
    };
  }

  /** Lifts each finger that has lost its permission. The last one releases with no hold. */
  checkGuards(): void {
    if (this.fingers.size === 0) {
      if (this.phase !== 'releasing' && this.options.guard()) this.cancel({ skipsHold: true });
      return;
    }
    for (const guard of [...this.fingers]) if (guard()) this.fingers.delete(guard);
    if (this.fingers.size === 0) this.cancel({ skipsHold: true });
  }

  /** Lifts every finger. A press that has not been sent never will be. */
  cancel({ skipsHold }: { skipsHold: boolean }): void {
    this.isCancelled = true;
    this.isHoldOver ||= skipsHold;
    this.fingers.clear();
    this.releaseIfDue();
  }

  /** From now on the release uses the present socket only. If that fails, the user decides. */
  endRun(): void {
    this.hasRunEnded = true;
    this.cleanups.push(this.options.clock.setTimer(CLOSE_GRACE_MS, () => this.abandon()));
    if (this.phase === 'releasing') this.sendRelease();
    else this.cancel({ skipsHold: false });
  }

  private async sendPress(): Promise<WriteOutcome> {
    const { clock, target, pressValue, record, releaseStore, guard } = this.options;
    const requestedAtMs = clock.getMonotonicMs();
    if (!(await this.waitForPredecessors())) return createRefusal({ key: 'runtime.write.expired' });
    try {
      await releaseStore?.add(record);
    } catch {
      return createRefusal({ key: 'runtime.write.releaseNotStored' });
    }
    if (this.phase === 'waiting') this.phase = 'pressing';
    return this.supervisor.write({
      targetKey: target.targetKey,
      tag: target.driverTag,
      value: pressValue,
      requestedAtMs,
      getBlockReason: () =>
        guard() ?? (this.isCancelled ? { key: 'runtime.write.cancelled' } : null),
    });
  }

  private waitForPredecessors(): Promise<boolean> {
    const { clock, predecessors } = this.options;
    return new Promise((resolve) => {
      const cancelTimer = clock.setTimer(WRITE_EXPIRY_MS, () => resolve(false));
      void Promise.all(predecessors.map(({ finished }) => finished)).then(() => {
        cancelTimer();
        resolve(true);
      });
    });
  }

  private applyPressOutcome(outcome: WriteOutcome): WriteOutcome {
    this.pressOutcome = outcome;
    if (outcome.result === 'Refused') {
      void this.options.releaseStore?.remove(this.options.record.id);
      this.finish(false);
    } else if (this.phase === 'finished') {
      // The run ended first. If a preview has kept the socket open, the release can still use it.
      this.sendRelease();
    } else {
      this.phase = 'holding';
      this.setPhaseTimer(MIN_HOLD_MS, () => {
        this.isHoldOver = true;
        this.releaseIfDue();
      });
      this.releaseIfDue();
    }
    return outcome;
  }

  /** Going to the background arrives here too, so this path must not depend on a timer. */
  private applyStatus(): void {
    if (this.phase === 'releasing') this.sendRelease();
    else if (!this.supervisor.isConnected) this.cancel({ skipsHold: true });
  }

  private releaseIfDue(): void {
    if (this.phase !== 'holding' || this.fingers.size > 0 || !this.isHoldOver) return;
    this.phase = 'releasing';
    this.sendRelease();
  }

  private sendRelease(): void {
    if (this.isReleaseOutstanding) return;
    if (!this.supervisor.canRelease) {
      if (this.hasRunEnded) this.abandon();
      else this.markOverdue();
      return;
    }
    const { target, record } = this.options;
    this.isReleaseOutstanding = true;
    this.setPhaseTimer(RELEASE_RETRY_MS, () => this.markOverdue());
    void this.supervisor
      .write({
        targetKey: target.targetKey,
        tag: target.driverTag,
        value: record.releaseValue,
        isRelease: true,
      })
      .then((outcome) => this.applyReleaseOutcome(outcome));
  }

  private applyReleaseOutcome(outcome: WriteOutcome): void {
    const { record, releaseStore, onReleaseOutcome } = this.options;
    this.isReleaseOutstanding = false;
    if (outcome.result === 'Confirmed') {
      void releaseStore?.remove(record.id);
      onReleaseOutcome(outcome);
      this.finish(true);
      return;
    }
    if (!this.hasReleaseFailed) onReleaseOutcome(outcome);
    this.hasReleaseFailed = true;
    if (this.hasRunEnded) {
      this.abandon();
      return;
    }
    this.setPhaseTimer(RELEASE_RETRY_MS, () => this.sendRelease());
    this.markOverdue();
  }

  private markOverdue(): void {
    if (this.isOverdue) return;
    this.isOverdue = true;
    this.options.onOverdue();
  }

  private abandon(): void {
    if (this.phase === 'finished') return;
    if (this.phase !== 'waiting') this.options.releaseStore?.markOrphaned(this.options.record);
    this.finish(false);
  }

  private finish(isReleased: boolean): void {
    if (this.phase === 'finished') return;
    this.phase = 'finished';
    this.isCancelled = true;
    this.fingers.clear();
    this.cancelPhaseTimer?.();
    this.options.onFinish({ pressOutcome: this.pressOutcome, isReleased });
    this.cleanups.forEach((cleanup) => cleanup());
    this.lease.close();
    this.resolveFinished();
  }

  private setPhaseTimer(delayMs: number, callback: () => void): void {
    this.cancelPhaseTimer?.();
    if (this.phase === 'finished') return;
    this.cancelPhaseTimer = this.options.clock.setTimer(delayMs, callback);
  }
}
