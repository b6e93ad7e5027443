// TCP for the preview: one WebSocket to the bridge per socket.
import type { TcpTransport } from '../../src/drivers/transport';

export function createBridgeTransport(bridgeUrl: string): TcpTransport {
  return {
    open({ host, port }, _connectTimeoutMs, listener) {
      const query = new URLSearchParams({ host, port: String(port) });
      const webSocket = new WebSocket(`${bridgeUrl}/?${query.toString()}`);
      webSocket.binaryType = 'arraybuffer';
      // The bridge's only text message says that the device accepted the connection.
      webSocket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
        if (typeof data === 'string') listener.onConnect();
        else listener.onData(new Uint8Array(data));
      };
      webSocket.onclose = ({ reason }) => listener.onClose(reason ? new Error(reason) : undefined);
      return {
        write(bytes) {
          if (webSocket.readyState === WebSocket.OPEN) webSocket.send(bytes);
        },
        close() {
          webSocket.onmessage = null;
          webSocket.onclose = null;
          webSocket.close();
        },
      };
    },
  };
}
