// A closed socket can still deliver its data, so the target of an Unconfirmed write is watched.
import type { Clock } from '../../domain/clock';
import type { RawValue } from '../../drivers/driver';
import { narrowToDataType } from '../interpretReadResult';
import type { WriteTarget } from './WriteGate';

const LATE_WRITE_WATCH_MS = 60_000;

export interface WatchRequest {
  target: WriteTarget;
  rawValue: RawValue;
  /** The last value known to be in the device, or null. */
  previousRawValue: RawValue | null;
  onArrival(): void;
}

interface Watch extends WatchRequest {
  /** False while the value is there for another reason, so that finding it proves nothing. */
  isArmed: boolean;
  staleSequence: number;
  close(): void;
}

function isWatchedValue({ target, rawValue }: WatchRequest, value: RawValue | null): boolean {
  const narrowValue = (candidate: RawValue | null): RawValue | null =>
    typeof candidate === 'number' ? narrowToDataType(candidate, target.tag.dataType) : candidate;
  return narrowValue(value) === narrowValue(rawValue);
}

export class LateWriteWatcher {
  private readonly watches = new Set<Watch>();
  private readonly ownWriteCounts = new Map<string, number>();
  private isStopped = false;

  constructor(private readonly clock: Clock) {}

  /** Ignores the target until the returned function is called with the last value written. */
  beginOwnWrite(targetKey: string): (writtenValue: RawValue | null) => void {
    this.ownWriteCounts.set(targetKey, (this.ownWriteCounts.get(targetKey) ?? 0) + 1);
    return (writtenValue) => {
      const count = this.ownWriteCounts.get(targetKey)! - 1;
      if (count > 0) this.ownWriteCounts.set(targetKey, count);
      else this.ownWriteCounts.delete(targetKey);
      for (const watch of this.watches) {
        if (watch.target.targetKey !== targetKey || writtenValue === null) continue;
        watch.isArmed = !isWatchedValue(watch, writtenValue);
        watch.staleSequence = watch.target.feed.supervisor.scanSequence;
      }
    };
  }

  /** Does nothing once the run has let go of the device, which must not be connected again. */
  watch(request: WatchRequest): void {
    const { driverTag, targetKey, feed } = request.target;
    const { supervisor } = feed;
    if (this.isStopped || !supervisor.hasLeases) return;
    const lease = supervisor.openLease();
    lease.setTags([driverTag], feed.connection.pollMs);
    let remainingMs = LATE_WRITE_WATCH_MS;
    let lastScanAtMs: number | null = null;

    const subscriptions = [
      supervisor.status.subscribe(() => {
        lastScanAtMs = null;
      }),
      supervisor.scans.subscribe(({ results, sequence }) => {
        const nowMs = this.clock.getMonotonicMs();
        remainingMs -= nowMs - (lastScanAtMs ?? nowMs);
        lastScanAtMs = nowMs;
        const result = results.get(driverTag.id);
        const isConclusive = sequence > watch.staleSequence && !this.ownWriteCounts.has(targetKey);
        if (isConclusive && result?.quality === 'Good') this.applyValue(watch, result.value);
        if (remainingMs <= 0) watch.close();
      }),
    ];
    const watch: Watch = {
      ...request,
      isArmed: !isWatchedValue(request, request.previousRawValue),
      staleSequence: supervisor.scanSequence,
      close: () => {
        this.watches.delete(watch);
        subscriptions.forEach((unsubscribe) => unsubscribe());
        lease.close();
      },
    };
    this.watches.add(watch);
  }

  stop(): void {
    this.isStopped = true;
    for (const watch of [...this.watches]) watch.close();
  }

  private applyValue(watch: Watch, value: RawValue): void {
    if (!isWatchedValue(watch, value)) {
      watch.isArmed = true;
    } else if (watch.isArmed && this.watches.has(watch)) {
      watch.onArrival();
      watch.close();
    }
  }
}
