// The server's WebSocket, reopened with backoff until it is unsubscribed.
import { calculateRetryDelayMs } from '../../domain/calculateRetryDelayMs';
import type { CancelTimer, Clock } from '../../domain/clock';
import { parseJson } from '../../domain/parseJson';
import type { Schemas } from './ApiError';

/** The server sends a heartbeat after 25 s of silence. */
const SILENCE_TIMEOUT_MS = 60_000;

export interface EventSubscription {
  clock: Clock;
  serverUrl: string;
  token: string;
  createSocket(url: string): WebSocket;
  /** Something may have changed: an event arrived, or the socket opened or was lost. */
  onChange(): void;
}

export function subscribeToEvents(subscription: EventSubscription): () => void {
  const { clock, serverUrl, token, createSocket, onChange } = subscription;
  let socket: WebSocket;
  let cancelTimer: CancelTimer | undefined;
  let failureCount = 0;

  function setTimer(delayMs: number, callback: () => void): void {
    cancelTimer?.();
    cancelTimer = clock.setTimer(delayMs, callback);
  }

  function closeSocket(): void {
    cancelTimer?.();
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    failureCount += 1;
    setTimer(calculateRetryDelayMs(failureCount), openSocket);
    // A request finds out why: an outage or a revoked token. With no WebSocket, this is the poll.
    onChange();
  }

  function openSocket(): void {
    socket = createSocket(`${serverUrl.replace(/^http/, 'ws')}/api/v1/events`);
    setTimer(SILENCE_TIMEOUT_MS, scheduleReconnect);
    socket.onopen = () => {
      const message: Schemas['AuthenticateMessage'] = { type: 'authenticate', token };
      socket.send(JSON.stringify(message));
    };
    socket.onmessage = ({ data }) => {
      const message = parseJson(String(data)) as Schemas['ServerMessage'] | null | undefined;
      setTimer(SILENCE_TIMEOUT_MS, scheduleReconnect);
      if (message?.type === 'ready') failureCount = 0;
      if (message?.type !== 'heartbeat') onChange();
    };
    socket.onclose = scheduleReconnect;
  }

  openSocket();
  return closeSocket;
}
