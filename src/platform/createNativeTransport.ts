// TCP on a phone, over react-native-tcp-socket.
import NativeTcp from 'react-native-tcp-socket';
import type { TcpEndpoint, TcpListener, TcpSocket, TcpTransport } from '../drivers/transport';

function openSocket(
  { host, port }: TcpEndpoint,
  connectTimeoutMs: number,
  isWifiOnly: boolean,
  listener: TcpListener,
): TcpSocket {
  // The native module throws on a write to a socket that it has forgotten, so this flag guards it.
  let isClosed = false;
  let isConnected = false;
  let pendingWriteCount = 0;

  const options = {
    host,
    port,
    // iOS truncates to whole seconds. The caller's own timer fires first and names the fault.
    connectTimeout: (Math.ceil(connectTimeoutMs / 1000) + 1) * 1000,
    ...(isWifiOnly && { interface: 'wifi' as const }),
  };
  const socket = NativeTcp.createConnection(options, () => {
    if (isClosed) {
      socket.destroy();
      return;
    }
    isConnected = true;
    socket.setNoDelay(true);
    listener.onConnect();
  });

  function handleClose(error?: Error): void {
    if (isClosed) return;
    isClosed = true;
    socket.destroy();
    listener.onClose(error);
  }

  socket.on('data', (data) => {
    if (!isClosed && typeof data !== 'string') listener.onData(new Uint8Array(data));
  });
  socket.on('error', handleClose);
  socket.on('end', () => handleClose());
  socket.on('close', () => handleClose());

  return {
    write(bytes) {
      if (isClosed || !isConnected) return;
      pendingWriteCount += 1;
      socket.write(bytes, undefined, () => {
        pendingWriteCount -= 1;
        if (isClosed && pendingWriteCount === 0) socket.destroy();
      });
    },
    close() {
      isClosed = true;
      // On Android a close overtakes queued writes, so the last write's callback does it. A pending
      // connect blocks the thread that would close it; it is destroyed when it completes.
      if (isConnected && pendingWriteCount === 0) socket.destroy();
    },
  };
}

export function createNativeTransport(getIsWifiOnly: () => boolean): TcpTransport {
  return {
    open: (endpoint, connectTimeoutMs, listener) =>
      openSocket(endpoint, connectTimeoutMs, getIsWifiOnly(), listener),
  };
}
