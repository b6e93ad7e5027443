// A failure of the whole connection, as opposed to a device's refusal of one address.
import { ReasonError, type Message } from '../domain/message';

export type ConnectionErrorKind =
  | 'transport'
  | 'timeout'
  | 'protocol'
  /** The device answered and declined the session, or a gateway has no such unit. */
  | 'session'
  /** A refused login or certificate, which is not retried automatically. */
  | 'security';

export class ConnectionError extends ReasonError {
  constructor(
    readonly kind: ConnectionErrorKind,
    message: string,
    reason: Message,
    options?: ErrorOptions,
  ) {
    super(message, reason, options);
  }
}

export function createProtocolError(message: string, options?: ErrorOptions): ConnectionError {
  return new ConnectionError('protocol', message, { key: 'faults.protocol' }, options);
}

export function createTimeoutError(timeoutMs: number): ConnectionError {
  return new ConnectionError('timeout', `no response within timeoutMs ${timeoutMs}`, {
    key: 'faults.timeout',
    params: { seconds: timeoutMs / 1000 },
  });
}

export function createClosedError(message = 'socket closed'): ConnectionError {
  return new ConnectionError('transport', message, { key: 'faults.closed' });
}

/** Anything else that a decoder throws means that the response could not be understood. */
export function toConnectionError(error: unknown): ConnectionError {
  if (error instanceof ConnectionError) return error;
  return createProtocolError(`response decoding failed: ${String(error)}`, { cause: error });
}
