// The event log of a project: what a run records, and how the log screen reads it.
import type { AlarmEvent } from './alarms/alarmMonitor';
import type { SessionEvent } from './runtimeSession';

export const NOT_WATCHED_CAUSES = ['background', 'stopped', 'interrupted'] as const;

/** A period in which the alarms were not evaluated. Logged when it ends, at timeMs. */
export interface NotWatchedEvent {
  kind: 'notWatched';
  timeMs: number;
  /** For 'interrupted' (the app was killed), the period began at an unknown time after this. */
  sinceMs: number;
  cause: (typeof NOT_WATCHED_CAUSES)[number];
  isSimulated: false;
}

export type LogEvent = SessionEvent | AlarmEvent | NotWatchedEvent;

export interface LogRow {
  /** Rises in the order in which events happened, whatever the phone's clock did. */
  sequence: number;
  event: LogEvent;
}

export interface LogFilter {
  /** Default: all. */
  kinds?: readonly LogEvent['kind'][];
  /** Part of an alarm message, a tag name or a connection name, in any case. */
  text?: string;
  /** Wall time, inclusive. */
  fromMs?: number;
  toMs?: number;
}

export interface LogQuery extends LogFilter {
  /** The nextCursor of the page before. Default: the newest event. */
  cursor?: number;
  /** In 1..1000. Default: 100. */
  pageSize?: number;
}

export interface LogPage {
  /** Newest first. */
  rows: LogRow[];
  /** Null on the last page. */
  nextCursor: number | null;
}

export interface EventLog {
  /** One transaction. Past the cap, the oldest events of the project are deleted. */
  appendEvents(projectId: string, events: readonly LogEvent[]): Promise<void>;
  listEvents(projectId: string, query?: LogQuery): Promise<LogPage>;
  deleteProjectEvents(projectId: string): Promise<void>;
  /** Called after the events of a project have changed. */
  subscribe(listener: (projectId: string) => void): () => void;
}
