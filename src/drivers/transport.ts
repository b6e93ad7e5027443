// The TCP interface below the drivers. Each entry point supplies an implementation.
import { ConnectionError } from './ConnectionError';

export interface TcpEndpoint {
  host: string;
  port: number;
}

export interface TcpListener {
  onConnect(): void;
  onData(bytes: Uint8Array): void;
  /** Called once, when the connect fails or the peer closes. Never called after close(). */
  onClose(error?: Error): void;
}

export interface TcpSocket {
  /** Does nothing on a closed socket. */
  write(bytes: Uint8Array): void;
  /** Sends what was written, then closes. Also aborts a pending connect. */
  close(): void;
}

export interface TcpTransport {
  /** Calls the listener only after it has returned. */
  open(endpoint: TcpEndpoint, connectTimeoutMs: number, listener: TcpListener): TcpSocket;
}

/** Android, iOS and Node word these faults differently, and only Node gives a code. */
export function createConnectError(cause?: Error): ConnectionError {
  const message = cause?.message ?? 'socket closed during connect';
  const key = /refused/i.test(message)
    ? 'faults.refused'
    : /ENOTFOUND|EAI_AGAIN|resolve host|nodename/i.test(message)
      ? 'faults.hostNotFound'
      : 'faults.unreachable';
  return new ConnectionError('transport', message, { key }, { cause });
}
