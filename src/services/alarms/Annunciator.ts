// Repeats a signal while any alarm is Unacknowledged and has not been silenced.
import type { CancelTimer, Clock } from '../../domain/clock';
import { createObservable, type Observable } from '../../domain/observable';
import type { AlarmEntry } from '../../runtime/alarms/alarmMonitor';

export const SIGNAL_INTERVAL_MS = 4000;

export class Annunciator {
  private readonly isRepeating = createObservable(false);
  private silencedIds = new Set<string>();
  private cancelTimer: CancelTimer | undefined;

  readonly isSounding: Observable<boolean> = this.isRepeating;

  constructor(
    private readonly entries: Observable<readonly AlarmEntry[]>,
    private readonly clock: Clock,
    private readonly emitSignal: () => void,
  ) {}

  /** Follows the entries until the returned function is called. */
  start(): () => void {
    const unsubscribe = this.entries.subscribe(() => this.update());
    this.update();
    return () => {
      unsubscribe();
      this.setSounding(false);
    };
  }

  /** Acknowledges nothing. The next alarm sounds again, and so does one that returns. */
  silence(): void {
    this.silencedIds = new Set(this.listUnacknowledgedIds());
    this.setSounding(false);
  }

  private listUnacknowledgedIds(): string[] {
    return this.entries.get().flatMap(({ id, state }) => (state === 'Unacknowledged' ? [id] : []));
  }

  private update(): void {
    const ids = this.listUnacknowledgedIds();
    this.silencedIds = new Set(ids.filter((id) => this.silencedIds.has(id)));
    this.setSounding(ids.length > this.silencedIds.size);
  }

  private setSounding(isSounding: boolean): void {
    if (isSounding === this.isRepeating.get()) return;
    this.cancelTimer?.();
    this.isRepeating.set(isSounding);
    if (isSounding) this.repeatSignal();
  }

  private repeatSignal(): void {
    this.cancelTimer = this.clock.setTimer(SIGNAL_INTERVAL_MS, () => this.repeatSignal());
    this.emitSignal();
  }
}
