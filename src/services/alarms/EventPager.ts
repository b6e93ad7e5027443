// The loaded pages of an event log. New events show only while the list is at its top, so that
// rows never move under someone who is reading older ones.
import { createObservable, type Observable } from '../../domain/observable';
import type { EventLog, LogFilter, LogRow } from '../../runtime/eventLog';

export const EVENT_PAGE_SIZE = 200;

export interface EventPages {
  status: 'loading' | 'loaded' | 'failed';
  rows: readonly LogRow[];
}

export class EventPager {
  private readonly currentPages = createObservable<EventPages>({ status: 'loading', rows: [] });
  private nextCursor: number | null = null;
  private isStale = true;
  private isAtTop = true;
  private isNextPageRequested = false;
  private isQuerying = false;

  readonly pages: Observable<EventPages> = this.currentPages;

  constructor(
    private readonly eventLog: Pick<EventLog, 'listEvents' | 'subscribe'>,
    private readonly projectId: string,
    private readonly filter: LogFilter,
  ) {}

  /** Follows the log until the returned function is called. */
  start(): () => void {
    this.reload();
    return this.eventLog.subscribe((projectId) => {
      if (projectId !== this.projectId) return;
      this.isStale = true;
      void this.runQueries();
    });
  }

  reload(): void {
    this.isStale = true;
    this.setAtTop(true);
  }

  setAtTop(isAtTop: boolean): void {
    this.isAtTop = isAtTop;
    void this.runQueries();
  }

  loadNextPage(): void {
    this.isNextPageRequested = true;
    void this.runQueries();
  }

  /** One query at a time: the changes that arrive during a query cause one more, not one each. */
  private async runQueries(): Promise<void> {
    if (this.isQuerying) return;
    this.isQuerying = true;
    try {
      while ((this.isStale && this.isAtTop) || this.isNextPageRequested) {
        if (this.isStale && this.isAtTop) {
          this.isStale = false;
          await this.loadPage([]);
        } else {
          if (this.nextCursor !== null) await this.loadPage(this.pages.get().rows, this.nextCursor);
          this.isNextPageRequested = false;
        }
      }
    } catch {
      this.isNextPageRequested = false;
      this.currentPages.set({ status: 'failed', rows: [] });
    }
    this.isQuerying = false;
  }

  private async loadPage(earlierRows: readonly LogRow[], cursor?: number): Promise<void> {
    const query = { ...this.filter, cursor, pageSize: EVENT_PAGE_SIZE };
    const { rows, nextCursor } = await this.eventLog.listEvents(this.projectId, query);
    this.nextCursor = nextCursor;
    this.currentPages.set({ status: 'loaded', rows: earlierRows.concat(rows) });
  }
}
