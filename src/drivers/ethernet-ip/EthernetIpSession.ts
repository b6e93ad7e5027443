// One EtherNet/IP session on one socket, with a single outstanding request.
import { ReasonError } from '../../domain/message';
import {
  ConnectionError,
  createClosedError,
  createProtocolError,
  toConnectionError,
} from '../ConnectionError';
import { DEFAULT_TIMEOUT_MS, type NetworkDependencies } from '../driver';
import { FramedSocket } from '../FramedSocket';
import { RequestQueue, type PriorityOptions } from '../RequestQueue';
import type { TcpEndpoint } from '../transport';
import { formatCode } from './cipStatus';
import {
  Command,
  decodeConnectedPayload,
  decodeFrame,
  decodeProductName,
  decodeUnconnectedPayload,
  encapsulationFormat,
  encodeConnectedPayload,
  encodeFrame,
  encodeUnconnectedPayload,
} from './encapsulation';

export interface SessionListener {
  onFailure(error: ConnectionError): void;
  /** Called once before the socket closes. Returns a last unconnected message to send, if any. */
  onClosing?(): Uint8Array | null;
  /** Whether an unconnected reply belongs to an earlier request, whatever its sender context. */
  isStaleReply?(message: Uint8Array, transactionId: number): boolean;
}

const PROTOCOL_VERSION = Uint8Array.of(1, 0, 0, 0);
const NO_PAYLOAD = new Uint8Array(0);

/** A response matches only a request with the same command. */
function getResponseId(command: number, transactionId: number): number {
  return command * 2 ** 32 + transactionId;
}

export class EthernetIpSession {
  private readonly socket: FramedSocket;
  private readonly queue: RequestQueue<Uint8Array>;
  private sessionHandle: number | null = null;
  private context = 0;
  private sequence = 0;
  private isClosed = false;

  constructor(
    dependencies: NetworkDependencies,
    private readonly listener: SessionListener,
  ) {
    const onFailure = (error: ConnectionError): void => this.fail(error);
    const onFrame = (frame: Uint8Array): void => this.receive(frame);
    this.socket = new FramedSocket(dependencies, encapsulationFormat, { onFrame, onFailure });
    this.queue = new RequestQueue(dependencies.clock, onFailure);
  }

  async open({ host, port }: TcpEndpoint): Promise<void> {
    await this.socket.open({ host, port }, DEFAULT_TIMEOUT_MS);
    await this.request(Command.registerSession, () => PROTOCOL_VERSION);
  }

  async readProductName(): Promise<string> {
    return decodeProductName(await this.request(Command.listIdentity, () => NO_PAYLOAD));
  }

  /** encodeMessage receives a 16-bit number that differs for every request. */
  sendUnconnected(
    encodeMessage: (transactionId: number) => Uint8Array,
    options?: PriorityOptions,
  ): Promise<Uint8Array> {
    const encodePayload = (id: number): Uint8Array => encodeUnconnectedPayload(encodeMessage(id));
    return this.request(Command.sendRrData, encodePayload, options);
  }

  sendConnected(
    connectionId: number,
    message: Uint8Array,
    options?: PriorityOptions,
  ): Promise<Uint8Array> {
    const send = (): number => {
      this.sequence = (this.sequence + 1) & 0xffff;
      const payload = encodeConnectedPayload(connectionId, this.sequence, message);
      this.sendFrame(Command.sendUnitData, payload);
      return getResponseId(Command.sendUnitData, this.sequence);
    };
    return this.queue.enqueue({ ...options, send });
  }

  /** Ends the session if operation fails with anything but a refusal of that one operation. */
  async run<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      return await operation();
    } catch (cause) {
      if (cause instanceof ReasonError && !(cause instanceof ConnectionError)) throw cause;
      const error = toConnectionError(cause);
      this.fail(error);
      throw error;
    }
  }

  /** Awaits no reply to its last frames, so that closing never depends on the device. */
  close(error = createClosedError('closed by the client')): void {
    if (this.isClosed) return;
    this.isClosed = true;
    const lastMessage = this.listener.onClosing?.();
    if (this.sessionHandle !== null) {
      if (lastMessage) this.sendFrame(Command.sendRrData, encodeUnconnectedPayload(lastMessage));
      this.sendFrame(Command.unregisterSession, NO_PAYLOAD);
    }
    this.socket.close(error);
    this.queue.rejectAll(error);
  }

  fail(error: ConnectionError): void {
    if (this.isClosed) return;
    this.close(error);
    this.listener.onFailure(error);
  }

  private request(
    command: number,
    encodePayload: (transactionId: number) => Uint8Array,
    options?: PriorityOptions,
  ): Promise<Uint8Array> {
    const send = (): number => {
      // RegisterSession has context 0, so CIP transactions count from 1.
      const context = this.context;
      this.context = (context % 0xffff) + 1;
      this.sendFrame(command, encodePayload(context), context);
      return getResponseId(command, context);
    };
    return this.queue.enqueue({ ...options, send });
  }

  private sendFrame(command: number, payload: Uint8Array, context = 0): void {
    const sessionHandle = this.sessionHandle ?? 0;
    this.socket.send(encodeFrame({ command, sessionHandle, context, payload }));
  }

  private receive(bytes: Uint8Array): void {
    const { command, sessionHandle, status, context, payload } = decodeFrame(bytes);
    if (status !== 0) {
      throw new ConnectionError('session', `encapsulation status ${status}`, {
        key: 'ethernetIp.sessionRefused',
        params: { code: formatCode(status) },
      });
    }
    if (command === Command.registerSession) this.sessionHandle ??= sessionHandle;
    if (command !== Command.listIdentity && sessionHandle !== this.sessionHandle) {
      throw createProtocolError(
        `sessionHandle must be ${this.sessionHandle}, received ${sessionHandle}`,
      );
    }
    if (command === Command.sendUnitData) {
      const { sequence, message } = decodeConnectedPayload(payload);
      this.queue.resolve(getResponseId(command, sequence), message);
    } else if (command === Command.sendRrData) {
      const message = decodeUnconnectedPayload(payload);
      if (this.listener.isStaleReply?.(message, context)) return;
      this.queue.resolve(getResponseId(command, context), message);
    } else {
      this.queue.resolve(getResponseId(command, context), payload);
    }
  }
}
