// Hands a data source to the widgets of one panel, a batch per frame. Drawing 300 widgets in one
// render would leave touches and sockets unanswered for a second.
import type { CancelTimer, Clock } from '../domain/clock';
import { createObservable, type Observable } from '../domain/observable';
import type { WidgetDataSource } from '../widgets/WidgetDataSource';

export const BATCH_SIZE = 40;
export const BATCH_INTERVAL_MS = 16;

export class SourceDispatcher implements Observable<WidgetDataSource | null> {
  /** The last source that has reached every widget. */
  readonly drawnSource = createObservable<WidgetDataSource | null>(null);
  private source: WidgetDataSource | null = null;
  private readonly listeners = new Set<() => void>();
  private cancelBatch: CancelTimer | null = null;

  constructor(private readonly clock: Clock) {}

  /** A widget that renders before its batch, for whatever reason, gets the new source early. */
  get(): WidgetDataSource | null {
    return this.source;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** The first batch waits too, so that the frame that changes the mode holds no widget. */
  dispatch(source: WidgetDataSource): void {
    this.cancel();
    this.cancelBatch = this.clock.setTimer(BATCH_INTERVAL_MS, () => {
      this.source = source;
      this.notifyBatch([...this.listeners]);
    });
  }

  cancel(): void {
    this.cancelBatch?.();
  }

  private notifyBatch(pendingListeners: (() => void)[]): void {
    for (const listener of pendingListeners.splice(0, BATCH_SIZE)) listener();
    if (pendingListeners.length === 0) return this.drawnSource.set(this.source);
    this.cancelBatch = this.clock.setTimer(BATCH_INTERVAL_MS, () =>
      this.notifyBatch(pendingListeners),
    );
  }
}
