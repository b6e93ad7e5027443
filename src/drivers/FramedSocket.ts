// A socket that delivers whole frames and fails once, with a ConnectionError.
import type { CancelTimer } from '../domain/clock';
import { FrameBuffer, type FrameFormat } from './binary/FrameBuffer';
import {
  createClosedError,
  createTimeoutError,
  toConnectionError,
  type ConnectionError,
} from './ConnectionError';
import type { NetworkDependencies } from './driver';
import { createConnectError, type TcpEndpoint, type TcpSocket } from './transport';

export interface FrameListener {
  /** An exception thrown here fails the socket. */
  onFrame(frame: Uint8Array): void;
  /** Called at most once, after open() has resolved, and never after close(). */
  onFailure(error: ConnectionError): void;
}

export class FramedSocket {
  private readonly frameBuffer: FrameBuffer;
  private socket: TcpSocket | null = null;
  private pendingOpen: { reject: (error: Error) => void; cancelTimer: CancelTimer } | null = null;
  private isClosed = false;

  constructor(
    private readonly dependencies: NetworkDependencies,
    format: FrameFormat,
    private readonly listener: FrameListener,
  ) {
    this.frameBuffer = new FrameBuffer(format);
  }

  open(endpoint: TcpEndpoint, timeoutMs: number): Promise<void> {
    if (this.isClosed) return Promise.reject(createClosedError('open() after close()'));
    const { clock, transport } = this.dependencies;
    return new Promise((resolve, reject) => {
      const cancelTimer = clock.setTimer(timeoutMs, () => this.fail(createTimeoutError(timeoutMs)));
      this.pendingOpen = { reject, cancelTimer };
      this.socket = transport.open(endpoint, timeoutMs, {
        onConnect: () => {
          cancelTimer();
          this.pendingOpen = null;
          resolve();
        },
        onData: (bytes) => this.receive(bytes),
        onClose: (error) =>
          this.fail(
            this.pendingOpen ? createConnectError(error) : createClosedError(error?.message),
          ),
      });
    });
  }

  send(frame: Uint8Array): void {
    this.socket?.write(frame);
  }

  close(error = createClosedError('closed by the client')): void {
    this.isClosed = true;
    this.socket?.close();
    this.socket = null;
    this.pendingOpen?.cancelTimer();
    this.pendingOpen?.reject(error);
    this.pendingOpen = null;
  }

  private receive(bytes: Uint8Array): void {
    this.frameBuffer.append(bytes);
    try {
      while (!this.isClosed) {
        const frame = this.frameBuffer.takeFrame();
        if (!frame) return;
        this.listener.onFrame(frame);
      }
    } catch (error) {
      this.fail(toConnectionError(error));
    }
  }

  private fail(error: ConnectionError): void {
    if (this.isClosed) return;
    const wasOpen = this.pendingOpen === null;
    this.close(error);
    if (wasOpen) this.listener.onFailure(error);
  }
}
