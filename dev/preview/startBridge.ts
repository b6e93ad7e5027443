// Gives the browser preview TCP. It listens on loopback, serves only the preview's origins, and
// connects only to loopback and to the hosts that it is given.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import { nodeTransport } from '../nodeTransport';

const LOOPBACK_HOST = /^(localhost|::1|127(\.(25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)){3})$/;
const POLICY_VIOLATION = 1008;
const INTERNAL_ERROR = 1011;
const MAX_CLOSE_REASON_LENGTH = 100;

export interface BridgeOptions {
  port: number;
  allowedOrigins: readonly string[];
  allowedHosts?: readonly string[];
}

export interface Bridge {
  url: string;
  /** How many sockets the preview has asked for so far. */
  getRequestCount(): number;
  close(): Promise<void>;
}

function relay(webSocket: WebSocket, host: string, port: number): void {
  const socket = nodeTransport.open({ host, port }, 0, {
    onConnect: () => webSocket.send('connected'),
    onData: (bytes) => webSocket.send(bytes),
    onClose: (error) =>
      webSocket.close(INTERNAL_ERROR, error?.message.slice(0, MAX_CLOSE_REASON_LENGTH)),
  });
  webSocket.on('message', (data: Buffer) => socket.write(data));
  webSocket.on('close', () => socket.close());
}

export async function startBridge(options: BridgeOptions): Promise<Bridge> {
  const { allowedOrigins, allowedHosts = [] } = options;
  let requestCount = 0;
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port: options.port,
    verifyClient: ({ origin }: { origin: string }) => allowedOrigins.includes(origin),
  });
  server.on('connection', (webSocket, request) => {
    requestCount += 1;
    webSocket.on('error', () => webSocket.terminate());
    const query = new URL(request.url ?? '', 'ws://bridge').searchParams;
    const host = query.get('host') ?? '';
    const port = Number(query.get('port'));
    const isAllowed = LOOPBACK_HOST.test(host) || allowedHosts.includes(host);
    if (isAllowed && Number.isInteger(port) && port >= 1 && port <= 65_535) {
      relay(webSocket, host, port);
    } else {
      console.warn(
        `The bridge did not connect to ${host}:${port}. List it in TAGDECK_BRIDGE_HOSTS.`,
      );
      webSocket.close(POLICY_VIOLATION, 'host is not in TAGDECK_BRIDGE_HOSTS');
    }
  });
  await once(server, 'listening');
  return {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    getRequestCount: () => requestCount,
    close() {
      for (const client of server.clients) client.terminate();
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}
