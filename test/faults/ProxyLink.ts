// One client connection through the fault proxy: a real socket to each side, with its bytes counted.
// Each operation resolves only when its effect has arrived, so no outcome depends on real time.
import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { nodeTransport } from '../../dev/nodeTransport';
import type { TcpListener, TcpSocket } from '../../src/drivers/transport';
import { flushPromises } from '../FakeClock';
import { LOOPBACK_HOST, subscribeToFrames, type NetworkProtocol } from '../servers/loopbackServer';

/** Only ends a test that would otherwise hang. */
const REAL_TIMEOUT_MS = 30_000;

async function waitUntil(condition: () => unknown): Promise<void> {
  const deadlineMs = performance.now() + REAL_TIMEOUT_MS;
  while (!condition()) {
    if (performance.now() > deadlineMs) throw new Error(`condition not met: ${condition}`);
    await flushPromises();
  }
}

export interface LinkEndpoints {
  protocol: NetworkProtocol;
  proxyPort: number;
  devicePort: number;
  /** The sockets that the proxy has accepted and that no link has taken yet. */
  acceptedSockets: Socket[];
}

export class ProxyLink implements TcpSocket {
  /** The driver has closed the socket, or has been told that it is closed. */
  isClientClosed = false;
  private clientSocket?: TcpSocket;
  private proxySocket?: Socket;
  private deviceSocket?: Socket;
  private inboundByteCount = 0;
  private outboundByteCount = 0;
  private readonly requests: Uint8Array[] = [];
  private readonly replies: Uint8Array[] = [];

  constructor(
    private readonly endpoints: LinkEndpoints,
    private readonly listener: TcpListener,
  ) {}

  write(bytes: Uint8Array): void {
    if (this.isClientClosed) return;
    this.outboundByteCount += bytes.length;
    this.clientSocket!.write(bytes);
  }

  close(): void {
    this.isClientClosed = true;
    this.clientSocket?.close();
  }

  /** Opens both sockets, and then reports the connect to the driver. */
  async connect(): Promise<void> {
    if (this.isClientClosed) return;
    const { protocol, proxyPort, devicePort, acceptedSockets } = this.endpoints;
    let isConnected = false;
    this.clientSocket = nodeTransport.open({ host: LOOPBACK_HOST, port: proxyPort }, 0, {
      onConnect: () => (isConnected = true),
      onData: (bytes) => {
        this.inboundByteCount -= bytes.length;
        this.listener.onData(bytes);
      },
      onClose: (error) => this.reportClose(error),
    });
    const deviceSocket = connect({ host: LOOPBACK_HOST, port: devicePort, noDelay: true });
    this.deviceSocket = deviceSocket.on('error', () => deviceSocket.destroy());
    subscribeToFrames(deviceSocket, protocol, (reply) => this.replies.push(reply));
    await once(deviceSocket, 'connect');
    await waitUntil(() => isConnected && acceptedSockets.length > 0);
    this.proxySocket = acceptedSockets.shift()!;
    subscribeToFrames(this.proxySocket, protocol, (request) => {
      this.outboundByteCount -= request.length;
      this.requests.push(request);
    });
    this.listener.onConnect();
    await flushPromises();
  }

  /** The next request that the driver has sent, also if it has closed the socket since. */
  async takeRequest(): Promise<Uint8Array | undefined> {
    await waitUntil(() => this.outboundByteCount === 0);
    return this.requests.shift();
  }

  /** Returns undefined if the device answers by closing its socket. */
  async sendToDevice(request: Uint8Array): Promise<Uint8Array | undefined> {
    const socket = this.deviceSocket!;
    if (socket.writable) socket.write(request);
    await waitUntil(() => this.replies.length > 0 || socket.destroyed);
    return this.replies.shift();
  }

  /** Resolves when the driver has processed bytes, which thus never share a read with later ones. */
  async sendToClient(bytes: Uint8Array): Promise<void> {
    if (this.isClientClosed || bytes.length === 0) return;
    this.inboundByteCount += bytes.length;
    this.proxySocket!.write(bytes);
    await waitUntil(() => this.inboundByteCount === 0 || this.isClientClosed);
    await flushPromises();
  }

  /** Sends a TCP reset to the driver, or refuses its connect. */
  async reset(): Promise<void> {
    if (this.isClientClosed) return;
    if (this.proxySocket) this.proxySocket.resetAndDestroy();
    else this.reportClose(new Error('connection refused'));
    await waitUntil(() => this.isClientClosed);
    await flushPromises();
  }

  /** Call once the driver has closed. Resolves when the proxy has seen that on the wire. */
  async dispose(): Promise<void> {
    this.deviceSocket?.destroy();
    await waitUntil(() => this.proxySocket?.destroyed ?? true);
  }

  private reportClose(error?: Error): void {
    this.isClientClosed = true;
    this.listener.onClose(error);
  }
}
