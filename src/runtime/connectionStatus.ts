// The state of a connection, as the banner and the Connections screen show it.
import type { Protocol } from '../domain/connection';
import type { Message } from '../domain/message';

export type ConnectionState = 'Disconnected' | 'Connecting' | 'Connected' | 'Error';

export interface ConnectionStatus {
  state: ConnectionState;
  /** Error: the fault. Connecting: the fault that is being retried. Disconnected: "No network". */
  reason: Message | null;
  /** Error: the clock's monotonic time of the next attempt, or null if only the user may retry. */
  retryAtMs: number | null;
}

export const DISCONNECTED: ConnectionStatus = {
  state: 'Disconnected',
  reason: null,
  retryAtMs: null,
};

export interface SessionConnection extends ConnectionStatus {
  connectionId: string;
  name: string;
  protocol: Protocol;
  /** The Simulate switch is on, so the device is not contacted. Not the Simulated protocol. */
  isSimulating: boolean;
}

export interface ScanStatistics {
  durationMs: number;
  requestCount: number;
}

/** The outcome of the last Test or run of a connection on this device. */
export interface ConnectionReport {
  source: 'test' | 'run';
  state: Exclude<ConnectionState, 'Connecting'>;
  /** The fault. After a Test that connected: why the first tag is not Good, if it is not. */
  reason: Message | null;
  /** Wall time in milliseconds. */
  timeMs: number;
  scan: ScanStatistics | null;
}
