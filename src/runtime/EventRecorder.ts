// Hands the events of a run to the log in batches. It uses no timer, so the background loses none.
import type { LogEvent } from './eventLog';

/** While the log cannot be written, only this many events wait for it; the oldest are dropped. */
const MAX_BACKLOG_COUNT = 10_000;

export class EventRecorder {
  private backlog: LogEvent[] = [];
  private isFlushing = false;

  constructor(
    private readonly appendEvents: (events: readonly LogEvent[]) => Promise<void>,
    private readonly onStored: (isSuccess: boolean) => void,
  ) {}

  record(events: readonly LogEvent[]): void {
    this.backlog = this.backlog.concat(events);
    if (this.isFlushing) return;
    this.isFlushing = true;
    void Promise.resolve().then(() => this.flush());
  }

  /** A batch that fails is tried again with the next event. */
  private async flush(): Promise<void> {
    let isSuccess = true;
    while (isSuccess && this.backlog.length > 0) {
      const events = this.backlog.splice(0);
      try {
        await this.appendEvents(events);
      } catch {
        this.backlog = events.concat(this.backlog).slice(-MAX_BACKLOG_COUNT);
        isSuccess = false;
      }
    }
    this.isFlushing = false;
    this.onStored(isSuccess);
  }
}
