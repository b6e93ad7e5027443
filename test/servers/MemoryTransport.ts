// A transport with no network: the test, or a simulated device, plays the other end of each socket.
import type { TcpListener, TcpTransport } from '../../src/drivers/transport';

export class MemorySocket {
  isOpen = true;

  constructor(private readonly listener: TcpListener) {}

  /** Delivers bytes to the client, after the current call stack like a real socket. */
  reply(bytes: Uint8Array): void {
    queueMicrotask(() => {
      if (this.isOpen) this.listener.onData(bytes);
    });
  }

  disconnect(error?: Error): void {
    queueMicrotask(() => {
      if (!this.isOpen) return;
      this.isOpen = false;
      this.listener.onClose(error);
    });
  }
}

export class MemoryTransport implements TcpTransport {
  readonly sockets: MemorySocket[] = [];
  readonly sentFrames: Uint8Array[] = [];
  /** Whether a connect succeeds by itself. */
  isAccepting = true;

  constructor(public onFrame: (frame: Uint8Array, socket: MemorySocket) => void = () => {}) {}

  get openSocketCount(): number {
    return this.sockets.filter((socket) => socket.isOpen).length;
  }

  open: TcpTransport['open'] = (_endpoint, _connectTimeoutMs, listener) => {
    const socket = new MemorySocket(listener);
    this.sockets.push(socket);
    queueMicrotask(() => {
      if (socket.isOpen && this.isAccepting) listener.onConnect();
    });
    return {
      write: (frame) => {
        if (!socket.isOpen) return;
        this.sentFrames.push(frame);
        this.onFrame(frame, socket);
      },
      close: () => {
        socket.isOpen = false;
      },
    };
  };
}
