// Turns the status changes of a run's connections into events and stored reports.
import type { Clock } from '../domain/clock';
import { isSameMessage } from '../domain/message';
import type { ConnectionFeed } from './ConnectionFeed';
import type { ConnectionReports } from './ConnectionReports';
import type { ConnectionReport } from './connectionStatus';
import type { ConnectionEvent } from './runtimeSession';

type Outcome = Pick<ConnectionReport, 'state' | 'reason'>;

export class RunReporter {
  private readonly outcomes = new Map<ConnectionFeed, Outcome>();

  constructor(
    private readonly clock: Clock,
    private readonly reports: ConnectionReports,
    private readonly projectId: string,
    private readonly emit: (event: ConnectionEvent) => void,
  ) {}

  /** Call after each scan and status change. Retries and the background are not outcomes. */
  update(feed: ConnectionFeed): void {
    const { state, reason } = feed.supervisor.status.get();
    if (state === 'Connecting' || (state === 'Connected' ? !feed.lastScan : !reason)) return;
    const previous = this.outcomes.get(feed);
    if (previous?.state === state && isSameMessage(previous.reason, reason)) return;
    this.outcomes.set(feed, { state, reason });
    this.saveReport(feed, { state, reason });

    const wasLost = previous !== undefined && previous.state !== 'Connected';
    const isLost = state !== 'Connected';
    if (isLost === wasLost) return;
    this.emit({
      kind: isLost ? 'connectionLost' : 'connectionRestored',
      timeMs: this.clock.getWallMs(),
      isSimulated: feed.isSimulating,
      connectionId: feed.connection.id,
      connectionName: feed.connection.name,
      reason,
    });
  }

  /** Stores the steady scan time, which the first scan of a run does not show. */
  finish(feed: ConnectionFeed): void {
    const outcome = this.outcomes.get(feed);
    this.outcomes.delete(feed);
    if (outcome) this.saveReport(feed, outcome);
  }

  private saveReport(feed: ConnectionFeed, outcome: Outcome): void {
    if (feed.isSimulating) return;
    this.reports.saveReport(this.projectId, feed.connection, {
      ...outcome,
      source: 'run',
      timeMs: this.clock.getWallMs(),
      scan: outcome.state === 'Connected' ? feed.lastScan : null,
    });
  }
}
