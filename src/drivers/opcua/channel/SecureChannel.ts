// A secure channel on one socket: requests, their responses, and token renewal.
import type { CancelTimer } from '../../../domain/clock';
import { ConnectionError, createClosedError, toConnectionError } from '../../ConnectionError';
import { DEFAULT_TIMEOUT_MS, type NetworkDependencies } from '../../driver';
import { RequestQueue, type PriorityOptions } from '../../RequestQueue';
import type { NodeId } from '../encoding/nodeId';
import { decodeResponse, encodeRequest, type ServiceRequest } from '../encoding/serviceMessage';
import { BAD_REQUEST_TOO_LARGE, getStatusClass, StatusError } from '../encoding/statusCode';
import {
  UaConnection,
  type MessageType,
  type SendLimits,
  type ServerAddress,
} from '../transport/UaConnection';
import { ChannelCodec, type ChannelSecurity } from './ChannelCodec';

/** 500 tags at the default limit of 100 nodes a read, and a write that need not wait for them. */
const MAX_OUTSTANDING_COUNT = 6;
const RENEWAL_FRACTION = 0.75;
const MIN_RENEWAL_DELAY_MS = 500;
/** Room for the type id and the request header with its authentication token. */
const MAX_REQUEST_HEADER_LENGTH = 256;

const CLOSE_CHANNEL_REQUEST = { typeId: 452, body: new Uint8Array(0), readResult: () => null };
const CLOSE_SESSION_REQUEST = { typeId: 473, body: Uint8Array.of(1), readResult: () => null };

export class SecureChannel {
  /** Set once a session exists. The channel then ends that session before it closes. */
  authenticationToken?: NodeId;
  /** Called at most once, and never after close(). */
  onFailure?: (error: ConnectionError) => void;

  private readonly codec: ChannelCodec;
  private readonly connection: UaConnection;
  private readonly queue: RequestQueue<unknown>;
  private readonly sentRequests = new Map<number, ServiceRequest<unknown>>();
  private limits: SendLimits = { maxChunkLength: 0, maxMessageLength: 0, maxChunkCount: 0 };
  private lastRequestId = 0;
  private cancelRenewal?: CancelTimer;
  private isClosed = false;

  constructor(
    private readonly dependencies: NetworkDependencies,
    readonly security: ChannelSecurity | null,
  ) {
    const onFailure = (error: ConnectionError): void => this.fail(error);
    const onChunk = this.receiveChunk.bind(this);
    this.codec = new ChannelCodec(security);
    this.connection = new UaConnection(dependencies, { onChunk, onFailure });
    this.queue = new RequestQueue(dependencies.clock, onFailure);
    this.queue.maxOutstandingCount = MAX_OUTSTANDING_COUNT;
  }

  /** Opens the socket and exchanges Hello and Acknowledge. */
  async connect(address: ServerAddress): Promise<void> {
    this.limits = await this.connection.open(address);
  }

  /** Obtains a token, and renews it from then on. */
  async open(): Promise<void> {
    const request = this.codec.createOpenRequest();
    const lifetimeMs = await this.enqueue('OPN', request, { isPriority: true });
    if (this.isClosed) return;
    const delayMs = Math.max(MIN_RENEWAL_DELAY_MS, lifetimeMs * RENEWAL_FRACTION);
    this.cancelRenewal = this.dependencies.clock.setTimer(delayMs, () => {
      this.open().catch((error: unknown) => this.fail(toChannelError(error)));
    });
  }

  /** Rejects with a StatusError if only this request failed, else with a ConnectionError. */
  async send<Result>(
    request: ServiceRequest<Result>,
    options: PriorityOptions = {},
  ): Promise<Result> {
    const { maxChunkLength, maxChunkCount, maxMessageLength } = this.limits;
    const chunkedLength = maxChunkCount * this.codec.getMaxBodyLength(maxChunkLength);
    const maxLength = Math.min(maxMessageLength, chunkedLength) - MAX_REQUEST_HEADER_LENGTH;
    if (request.body.length > maxLength) {
      const detail = `request of ${request.body.length} bytes exceeds ${maxLength}`;
      throw new StatusError(BAD_REQUEST_TOO_LARGE, detail);
    }
    return this.enqueue('MSG', request, options);
  }

  /** Waits for no response: timers do not run while a phone has the app in the background. */
  close(error = createClosedError('closed by the client')): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.cancelRenewal?.();
    this.queue.rejectAll(error);
    // A PLC has few sessions, and keeps an abandoned one until it times out.
    if (this.authenticationToken) this.transmit('MSG', CLOSE_SESSION_REQUEST);
    if (this.codec.isOpen) this.transmit('CLO', CLOSE_CHANNEL_REQUEST);
    this.connection.close(error);
  }

  private async enqueue<Result>(
    messageType: MessageType,
    request: ServiceRequest<Result>,
    options: PriorityOptions,
  ): Promise<Result> {
    const send = (): number => this.transmit(messageType, request);
    const result = await this.queue.enqueue({ ...options, send });
    if (!(result instanceof StatusError)) return result as Result;
    if (getStatusClass(result.statusCode) !== 'session') throw result;
    const error = result.toConnectionError();
    this.fail(error);
    throw error;
  }

  private transmit(messageType: MessageType, request: ServiceRequest<unknown>): number {
    const requestId = (this.lastRequestId % 0xffff_ffff) + 1;
    this.lastRequestId = requestId;
    this.sentRequests.set(requestId, request);
    const message = encodeRequest(request, {
      authenticationToken: messageType === 'MSG' ? this.authenticationToken : undefined,
      wallMs: this.dependencies.clock.getWallMs(),
      requestHandle: requestId,
      timeoutMs: DEFAULT_TIMEOUT_MS,
    });
    const { maxChunkLength } = this.limits;
    for (const chunk of this.codec.encodeMessage(messageType, requestId, message, maxChunkLength)) {
      this.connection.send(chunk);
    }
    return requestId;
  }

  /** Decodes at once, because the very next chunk may use a token that this one delivers. */
  private receiveChunk(messageType: string, chunkType: string, frame: Uint8Array): void {
    const message = this.codec.decodeChunk(messageType, chunkType, frame);
    const request = message && this.sentRequests.get(message.requestId);
    if (!message || !request) return;
    const { requestId, body } = message;
    this.sentRequests.delete(requestId);
    try {
      if (body instanceof StatusError) throw body;
      this.queue.resolve(requestId, decodeResponse(request, body));
    } catch (error) {
      if (!(error instanceof StatusError)) throw error;
      this.queue.resolve(requestId, error);
    }
  }

  private fail(error: ConnectionError): void {
    if (this.isClosed) return;
    // Once the server has accepted the certificates, its security errors mean a damaged chunk or
    // an expired token, which a reconnect cures or diagnoses.
    const failure =
      error.kind === 'security' && this.onFailure
        ? new ConnectionError('session', error.message, { key: 'opcUa.status.sessionExpired' })
        : error;
    this.close(failure);
    this.onFailure?.(failure);
  }
}

export function toChannelError(error: unknown): ConnectionError {
  return error instanceof StatusError ? error.toConnectionError() : toConnectionError(error);
}
