// The connection state machine of one endpoint: connecting, polling, backoff, background, offline.
import { calculateRetryDelayMs } from '../domain/calculateRetryDelayMs';
import type { CancelTimer, Clock } from '../domain/clock';
import { isSameMessage, ReasonError, type Message } from '../domain/message';
import { createObservable, type Observable } from '../domain/observable';
import { toConnectionError } from '../drivers/ConnectionError';
import type {
  BrowseNode,
  Driver,
  DriverListener,
  DriverTag,
  WriteOutcome,
} from '../drivers/driver';
import { DISCONNECTED, type ConnectionStatus } from './connectionStatus';
import { createEmitter } from './createEmitter';
import { NO_DEMAND, LeaseDemands } from './LeaseDemands';
import { ScanLoop, type Scan } from './ScanLoop';
import { createRefusal, WriteQueue, type DeviceWrite } from './WriteQueue';

export const CLOSE_GRACE_MS = 1000;

export interface SupervisorDependencies {
  clock: Clock;
  createDriver(listener: DriverListener): Driver;
  /** Null if the driver needs no network. */
  isOnline: Observable<boolean> | null;
  isActive: Observable<boolean>;
  /** The last lease and the socket have closed. The supervisor is not used again. */
  onIdle(): void;
}

/** One user's share of a supervisor. */
export interface Lease {
  readonly supervisor: ConnectionSupervisor;
  setTags(tags: readonly DriverTag[], pollMs: number): void;
  close(): void;
}

/** What belongs to one connect attempt. */
interface Attempt {
  driver: Driver;
  scanLoop: ScanLoop;
  writeQueue: WriteQueue;
  hasResponded: boolean;
  /** Set while the socket stays open only for outstanding writes. */
  cancelCloseTimer: CancelTimer | null;
}

export class ConnectionSupervisor {
  readonly status = createObservable(DISCONNECTED);
  readonly scans = createEmitter<Scan>();
  /** Emitted before the status becomes Connected, so that a release precedes any other write. */
  readonly firstResponses = createEmitter();
  /** The sequence of the scan that started last. A higher one reads the device as it is now. */
  scanSequence = 0;
  private readonly demands = new LeaseDemands<Lease>();
  private readonly subscriptions: (() => void)[];
  private attempt: Attempt | null = null;
  private cancelRetryTimer: CancelTimer | null = null;
  private failureCount = 0;
  private securityFault: Message | null = null;
  private closeDeferralCount = 0;

  constructor(private readonly dependencies: SupervisorDependencies) {
    const { isActive, isOnline } = dependencies;
    this.subscriptions = (isOnline ? [isActive, isOnline] : [isActive]).map((observable) =>
      observable.subscribe(() => this.reconcile()),
    );
  }

  get isConnected(): boolean {
    return this.status.get().state === 'Connected';
  }

  get hasLeases(): boolean {
    return this.demands.size > 0;
  }

  /** Also true while the socket is about to close. */
  get canRelease(): boolean {
    return this.attempt?.hasResponded ?? false;
  }

  openLease(): Lease {
    const lease: Lease = {
      supervisor: this,
      setTags: (tags, pollMs) => {
        if (this.demands.has(lease)) this.demands.set(lease, { tags, pollMs });
      },
      close: () => {
        if (this.demands.delete(lease)) this.reconcile();
      },
    };
    this.demands.set(lease, NO_DEMAND);
    this.reconcile();
    return lease;
  }

  /** The user asks for a connect now, also after a refused login or certificate. */
  retry(): void {
    this.securityFault = null;
    this.stopRetryTimer();
    this.reconcile();
  }

  requestScan(): void {
    this.attempt?.scanLoop.requestScan();
  }

  async write(write: DeviceWrite): Promise<WriteOutcome> {
    if (!this.attempt) return createRefusal({ key: 'faults.notConnected' });
    const outcome = await this.attempt.writeQueue.enqueue(write);
    if (outcome.result !== 'Refused') this.requestScan();
    return outcome;
  }

  /** Until the returned function is called, an orderly close waits, for CLOSE_GRACE_MS at most. */
  deferClose(): () => void {
    let isDeferring = true;
    this.closeDeferralCount += 1;
    return () => {
      if (!isDeferring) return;
      isDeferring = false;
      this.closeDeferralCount -= 1;
      if (this.closeDeferralCount === 0 && this.attempt?.cancelCloseTimer) this.finishClosing();
    };
  }

  async browse(parentId: string | null, signal?: AbortSignal): Promise<BrowseNode[]> {
    const driver = this.attempt?.driver;
    if (driver?.browse) return driver.browse(parentId, signal);
    throw new ReasonError('no open driver that implements browse()', {
      key: driver ? 'runtime.notBrowsable' : 'runtime.value.notConnected',
    });
  }

  /** Status listeners call back into the supervisor, so publishing is the last step of each path. */
  private reconcile(): void {
    const { isActive, isOnline, onIdle } = this.dependencies;
    const isOffline = isOnline?.get() === false;
    if (this.demands.size > 0 && isActive.get() && !isOffline) {
      if (this.attempt || this.cancelRetryTimer) return;
      if (this.securityFault) this.setStatus('Error', this.securityFault);
      else void this.connect();
      return;
    }

    this.stopRetryTimer();
    this.failureCount = 0;
    if (this.canRelease && this.closeDeferralCount > 0 && !isOffline) this.beginClosing();
    else this.closeDriver();
    if (this.demands.size === 0 && !this.attempt && this.subscriptions.length > 0) {
      this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      onIdle();
    }
    this.setStatus('Disconnected', isOffline ? { key: 'runtime.noNetwork' } : null);
  }

  private async connect(): Promise<void> {
    let attempt: Attempt;
    try {
      attempt = this.attempt = this.createAttempt();
    } catch (error) {
      this.fail(null, error);
      return;
    }
    const { state, reason } = this.status.get();
    this.setStatus('Connecting', state === 'Error' ? reason : null);
    if (this.attempt !== attempt) return;
    try {
      // No timeout here: the driver has its own, and may be waiting for the user's trust.
      await attempt.driver.connect();
    } catch (error) {
      this.fail(attempt, error);
      return;
    }
    attempt.scanLoop.start();
  }

  private createAttempt(): Attempt {
    const { clock, createDriver } = this.dependencies;
    const onFailure = (error: unknown): void => this.fail(attempt, error);
    const driver = createDriver({ onFailure });
    const attempt: Attempt = {
      driver,
      hasResponded: false,
      cancelCloseTimer: null,
      writeQueue: new WriteQueue(
        clock,
        driver,
        ({ isRelease }) =>
          this.attempt === attempt && (isRelease ? this.canRelease : this.isConnected),
      ),
      scanLoop: new ScanLoop(clock, driver, {
        getTags: () => this.demands.tags,
        getPollMs: () => this.demands.getPollMs(),
        takeSequence: () => (this.scanSequence += 1),
        onFailure,
        onScan: (scan) => {
          if (!attempt.hasResponded) {
            attempt.hasResponded = true;
            this.failureCount = 0;
            this.firstResponses.emit();
            if (this.attempt === attempt) this.setStatus('Connected', null);
          }
          if (this.isConnected) this.scans.emit(scan);
        },
      }),
    };
    return attempt;
  }

  private fail(attempt: Attempt | null, cause: unknown): void {
    if (this.attempt !== attempt) return;
    if (attempt?.cancelCloseTimer) {
      this.finishClosing();
      return;
    }
    this.closeDriver();
    const { kind, reason } = toConnectionError(cause);
    if (kind === 'security') {
      this.securityFault = reason;
      this.setStatus('Error', reason);
      return;
    }
    const { clock } = this.dependencies;
    this.failureCount += 1;
    const delayMs = calculateRetryDelayMs(this.failureCount);
    this.cancelRetryTimer = clock.setTimer(delayMs, () => {
      this.cancelRetryTimer = null;
      this.reconcile();
    });
    this.setStatus('Error', reason, clock.getMonotonicMs() + delayMs);
  }

  private beginClosing(): void {
    const { attempt, dependencies } = this;
    if (!attempt || attempt.cancelCloseTimer) return;
    attempt.scanLoop.stop();
    attempt.cancelCloseTimer = dependencies.clock.setTimer(CLOSE_GRACE_MS, () =>
      this.finishClosing(),
    );
  }

  private finishClosing(): void {
    this.closeDriver();
    this.reconcile();
  }

  private closeDriver(): void {
    const { attempt } = this;
    if (!attempt) return;
    this.attempt = null;
    attempt.scanLoop.stop();
    attempt.cancelCloseTimer?.();
    // A failed goodbye to the device changes nothing: the driver is discarded either way.
    void Promise.allSettled([attempt.driver.close()]);
  }

  private stopRetryTimer(): void {
    this.cancelRetryTimer?.();
    this.cancelRetryTimer = null;
  }

  private setStatus(
    state: ConnectionStatus['state'],
    reason: Message | null,
    retryAtMs: number | null = null,
  ): void {
    const current = this.status.get();
    const isSame = current.state === state && current.retryAtMs === retryAtMs;
    if (isSame && isSameMessage(current.reason, reason)) return;
    this.status.set({ state, reason, retryAtMs });
  }
}
