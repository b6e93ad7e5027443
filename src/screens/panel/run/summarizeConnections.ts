// The one line in which the banner sums up every connection: the worst state comes first.
import type { Tone } from '../../../components/tone';
import type { Message } from '../../../domain/message';
import type { ConnectionState, SessionConnection } from '../../../runtime/connectionStatus';

const STATES_BY_SEVERITY: readonly ConnectionState[] = ['Error', 'Disconnected', 'Connecting'];

export interface ConnectionSummary {
  tone: Tone;
  message: Message;
  /** Connections that are not Connected, besides the one that message names. */
  otherProblemCount: number;
}

export function getConnectionTone({ state, reason }: SessionConnection): Tone {
  if (state === 'Connected') return 'success';
  if (state === 'Connecting') return 'warning';
  return reason ? 'danger' : 'neutral';
}

export function calculateRetrySeconds(retryAtMs: number, nowMs: number): number {
  return Math.max(1, Math.ceil((retryAtMs - nowMs) / 1000));
}

function shortenName(name: string, maxLength: number): string {
  const characters = [...name];
  if (characters.length <= maxLength) return name;
  return `${characters.slice(0, maxLength - 1).join('')}…`;
}

function describeProblem(connection: SessionConnection, nowMs: number): Message {
  const { name, state, reason, retryAtMs } = connection;
  if (state === 'Connecting') return { key: 'run.banner.connecting', params: { name } };
  if (state === 'Disconnected') {
    return reason
      ? { key: 'run.banner.noNetwork' }
      : { key: 'run.banner.disconnected', params: { name } };
  }
  if (retryAtMs === null) return { key: 'run.banner.failed', params: { name } };
  const seconds = calculateRetrySeconds(retryAtMs, nowMs);
  return { key: 'run.banner.retry', params: { name, seconds } };
}

function describeConnected(first: SessionConnection, all: readonly SessionConnection[]): Message {
  if (all.every(({ protocol, isSimulating }) => protocol === 'Simulated' || isSimulating)) {
    return { key: 'run.banner.connectedSimulated' };
  }
  return all.length === 1
    ? { key: 'run.banner.connected', params: { name: first.name } }
    : { key: 'run.banner.connectedDevices', params: { count: all.length } };
}

/** A name longer than maxNameLength would push the state out of the banner. */
export function summarizeConnections(
  sessionConnections: readonly SessionConnection[],
  nowMs: number,
  maxNameLength: number,
): ConnectionSummary {
  const connections = sessionConnections.map((connection) => ({
    ...connection,
    name: shortenName(connection.name, maxNameLength),
  }));
  const [worst, ...otherProblems] = STATES_BY_SEVERITY.flatMap((state) =>
    connections.filter((connection) => connection.state === state),
  );
  if (worst) {
    const message = describeProblem(worst, nowMs);
    const otherProblemCount = message.key === 'run.banner.noNetwork' ? 0 : otherProblems.length;
    return { tone: getConnectionTone(worst), message, otherProblemCount };
  }
  const [first] = connections;
  return first
    ? { tone: 'success', message: describeConnected(first, connections), otherProblemCount: 0 }
    : { tone: 'neutral', message: { key: 'run.banner.noConnections' }, otherProblemCount: 0 };
}
