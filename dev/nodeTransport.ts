// The TCP transport under Node, for the probe command, tests and benchmarks.
import { connect } from 'node:net';
import type { TcpTransport } from '../src/drivers/transport';

export const nodeTransport: TcpTransport = {
  open({ host, port }, _connectTimeoutMs, listener) {
    const socket = connect({ host, port, noDelay: true });
    let isClosed = false;
    let lastError: Error | undefined;
    socket.on('connect', () => listener.onConnect());
    socket.on('data', (data) => {
      if (!isClosed) listener.onData(new Uint8Array(data));
    });
    socket.on('error', (error) => {
      // A host with several addresses fails with an AggregateError whose own message is empty.
      lastError = 'errors' in error ? (error as AggregateError).errors[0] : error;
    });
    socket.on('close', () => {
      if (!isClosed) listener.onClose(lastError);
      isClosed = true;
    });
    return {
      write(bytes) {
        if (!isClosed) socket.write(bytes);
      },
      close() {
        isClosed = true;
        if (socket.connecting) socket.destroy();
        else socket.destroySoon();
      },
    };
  },
};
