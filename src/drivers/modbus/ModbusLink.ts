// The one socket to a host and port, shared by all unit ids behind it. Unlike a RequestQueue, its
// requests outlive a socket: a silent unit forces a reconnect, which must not fail the others.
import type { CancelTimer } from '../../domain/clock';
import type { ConnectionOf } from '../../domain/connection';
import { ReasonError } from '../../domain/message';
import {
  ConnectionError,
  createClosedError,
  createProtocolError,
  createTimeoutError,
  toConnectionError,
} from '../ConnectionError';
import { DEFAULT_TIMEOUT_MS, type NetworkDependencies, type WriteOptions } from '../driver';
import { FramedSocket } from '../FramedSocket';
import { insertByPriority } from '../RequestQueue';
import type { TcpEndpoint } from '../transport';
import {
  decodeFrame,
  decodeResponse,
  encodeFrame,
  modbusFrameFormat,
  type ModbusResponse,
} from './codec';

export type ModbusParams = ConnectionOf<'ModbusTcp'>['params'];

/** Half of the time after which the runtime drops an unsent write. */
const MAX_WRITE_WAIT_MS = 1000;

export interface LinkClient {
  params: ModbusParams;
  /** The client has been detached. */
  onFailure(error: ConnectionError): void;
}

interface Request {
  client: LinkClient;
  /** Null sends nothing, and resolves once a request could be sent. */
  pdu: Uint8Array | null;
  options: { write?: WriteOptions };
  resolve(response: ModbusResponse): void;
  reject(error: Error): void;
}

interface OutstandingRequest extends Request {
  pdu: Uint8Array;
  transactionId: number;
  sentAtMs: number;
  cancelTimer: CancelTimer;
}

/** 0 and 255 mean "this device", which may answer under its own id, and the other way round. */
function isSpecificUnitId(unitId: number): boolean {
  return unitId !== 0 && unitId !== 255;
}

export class ModbusLink {
  private readonly clients = new Set<LinkClient>();
  /** Units whose last request timed out. */
  private readonly silentUnitIds = new Set<number>();
  private waitingRequests: Request[] = [];
  private outstandingRequest: OutstandingRequest | null = null;
  private socket: FramedSocket | null = null;
  private openedAtMs: number | null = null;
  private respondedAtMs: number | null = null;
  private sentCount = 0;
  private cancelDelayTimer: CancelTimer | null = null;

  constructor(
    private readonly dependencies: NetworkDependencies,
    private readonly endpoint: TcpEndpoint,
    /** The last client has left, and the socket is closed. */
    private readonly onUnused: () => void,
  ) {}

  /** Resolves when the socket is open and the connect delay has passed. */
  async attach(client: LinkClient): Promise<void> {
    this.clients.add(client);
    await this.request(client, null);
  }

  detach(client: LinkClient, error = createClosedError('closed by the client')): void {
    if (!this.clients.delete(client)) return;
    // An outstanding request keeps its turn: the device is still working on it.
    for (const request of [this.outstandingRequest, ...this.waitingRequests]) {
      if (request?.client === client) request.reject(error);
    }
    this.waitingRequests = this.waitingRequests.filter((request) => request.client !== client);
    if (this.clients.size > 0) return;
    this.closeSocket();
    this.onUnused();
  }

  request(
    client: LinkClient,
    pdu: Uint8Array | null,
    write?: WriteOptions,
  ): Promise<ModbusResponse> {
    if (!this.clients.has(client)) return Promise.reject(createClosedError('client is detached'));
    return new Promise((resolve, reject) => {
      insertByPriority(this.waitingRequests, { client, pdu, options: { write }, resolve, reject });
      this.sendNextRequest();
    });
  }

  /**
   * A write must not wait out the timeout of another unit's read. The retry of a silent unit fails
   * at once. Any other read gets MAX_WRITE_WAIT_MS, and is then repeated after the write.
   */
  private preemptRead(): void {
    const read = this.outstandingRequest;
    const [next] = this.waitingRequests;
    if (!read || read.options.write || !next?.options.write) return;
    const { unitId, responseTimeoutMs } = read.client.params;
    if (unitId === next.client.params.unitId) return;
    const waitMs = read.sentAtMs + MAX_WRITE_WAIT_MS - this.dependencies.clock.getMonotonicMs();
    if (this.silentUnitIds.has(unitId)) {
      this.failUnit(unitId, createTimeoutError(responseTimeoutMs));
    } else if (waitMs > 0) {
      this.sendAfter(waitMs);
    } else {
      this.closeSocket();
      if (this.clients.has(read.client)) insertByPriority(this.waitingRequests, read);
    }
  }

  private sendAfter(delayMs: number): void {
    this.cancelDelayTimer = this.dependencies.clock.setTimer(delayMs, () => this.sendNextRequest());
  }

  private sendNextRequest(): void {
    this.cancelDelayTimer?.();
    this.preemptRead();
    if (this.clients.size > 0 && !this.socket) this.openSocket();
    while (this.openedAtMs !== null && !this.outstandingRequest) {
      const [request] = this.waitingRequests;
      if (!request) return;
      const delayMs = request.options.write?.isUrgent ? 0 : this.getDelayMs(this.openedAtMs);
      if (delayMs > 0) return this.sendAfter(delayMs);
      this.waitingRequests.shift();
      const blockReason = request.options.write?.getBlockReason?.();
      if (blockReason) request.reject(new ReasonError('write blocked before sending', blockReason));
      else if (request.pdu) this.send(request, request.pdu);
      else request.resolve(new Uint8Array(0));
    }
  }

  /** The delays protect the device at the socket, so the longest of any client applies. */
  private getDelayMs(openedAtMs: number): number {
    const readyTimesMs = [...this.clients].flatMap(({ params }) => [
      openedAtMs + params.connectDelayMs,
      (this.respondedAtMs ?? -Infinity) + params.requestDelayMs,
    ]);
    return Math.max(...readyTimesMs) - this.dependencies.clock.getMonotonicMs();
  }

  private send(request: Request, pdu: Uint8Array): void {
    const { unitId, responseTimeoutMs } = request.client.params;
    this.sentCount += 1;
    // Two equal bytes still match on a device that swaps them.
    const transactionId = (this.sentCount & 0xff) * 0x0101;
    const cancelTimer = this.dependencies.clock.setTimer(responseTimeoutMs, () => {
      const error = createTimeoutError(responseTimeoutMs);
      const advice = { key: 'modbus.firstRequestTimeout' } as const;
      const isFirstRequest = this.respondedAtMs === null;
      this.failUnit(
        unitId,
        isFirstRequest ? new ConnectionError('timeout', error.message, advice) : error,
      );
      this.sendNextRequest();
    });
    const sentAtMs = this.dependencies.clock.getMonotonicMs();
    this.outstandingRequest = { ...request, pdu, transactionId, sentAtMs, cancelTimer };
    this.socket?.send(encodeFrame({ transactionId, unitId, pdu }));
    request.options.write?.onSent?.();
  }

  private receive(frame: Uint8Array): void {
    const { transactionId, unitId, pdu } = decodeFrame(frame);
    const request = this.outstandingRequest;
    if (request?.transactionId !== transactionId) return;
    const expectedUnitId = request.client.params.unitId;
    if (unitId !== expectedUnitId && [unitId, expectedUnitId].every(isSpecificUnitId)) {
      throw createProtocolError(`unitId must be ${expectedUnitId}, received ${unitId}`);
    }
    request.resolve(decodeResponse(request.pdu, pdu));
    request.cancelTimer();
    this.outstandingRequest = null;
    this.respondedAtMs = this.dependencies.clock.getMonotonicMs();
    this.silentUnitIds.delete(expectedUnitId);
    this.sendNextRequest();
  }

  private openSocket(): void {
    const onFailure = (error: unknown): void => {
      if (this.socket === socket) this.failClients([...this.clients], toConnectionError(error));
    };
    const socket = new FramedSocket(this.dependencies, modbusFrameFormat, {
      onFrame: (frame) => this.receive(frame),
      onFailure,
    });
    this.socket = socket;
    socket.open(this.endpoint, DEFAULT_TIMEOUT_MS).then(() => {
      if (this.socket !== socket) return;
      this.openedAtMs = this.dependencies.clock.getMonotonicMs();
      this.sendNextRequest();
    }, onFailure);
  }

  private closeSocket(): void {
    this.cancelDelayTimer?.();
    this.outstandingRequest?.cancelTimer();
    this.outstandingRequest = null;
    this.socket?.close();
    this.socket = null;
    this.openedAtMs = null;
    this.respondedAtMs = null;
  }

  /** Closes the socket, so that a late response cannot arrive. The other units keep their queue. */
  private failUnit(unitId: number, error: ConnectionError): void {
    this.silentUnitIds.add(unitId);
    this.failClients(
      [...this.clients].filter(({ params }) => params.unitId === unitId),
      error,
    );
  }

  private failClients(clients: readonly LinkClient[], error: ConnectionError): void {
    this.outstandingRequest?.reject(error);
    this.closeSocket();
    for (const client of clients) this.detach(client, error);
    for (const client of clients) client.onFailure(error);
  }
}
