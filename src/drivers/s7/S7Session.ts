// One S7 connection: the handshake, and jobs matched to their responses.
import type { ConnectionOf } from '../../domain/connection';
import type { Message } from '../../domain/message';
import { concatBytes } from '../binary/ByteWriter';
import {
  ConnectionError,
  createClosedError,
  createProtocolError,
  toConnectionError,
} from '../ConnectionError';
import { DEFAULT_TIMEOUT_MS, type DriverListener, type NetworkDependencies } from '../driver';
import { FramedSocket } from '../FramedSocket';
import { RequestQueue, type RequestOptions } from '../RequestQueue';
import {
  decodeResponse,
  decodeSetup,
  encodeJob,
  encodeSetup,
  MAX_PDU_SIZE,
  type S7Job,
  type S7Response,
} from './codec';
import {
  decodeConnectionConfirm,
  decodeDataFrame,
  encodeConnectionRequest,
  encodeDataFrames,
  MAX_TPDU_SIZE,
  tpktFrameFormat,
} from './isoTransport';
import { resolveTsaps } from './tsap';

/** The connection request has no PDU reference, so it takes an id outside their range. */
const CONNECTION_REQUEST_ID = -1;

export class S7Session {
  /** Negotiated by open(). */
  pduSize = MAX_PDU_SIZE;
  private tpduSize = MAX_TPDU_SIZE;
  private phase: 'connecting' | 'awaitingConfirm' | 'settingUp' | 'open' | 'closed' = 'connecting';
  private nextReference = 0;
  private partialPdu: Uint8Array = new Uint8Array(0);
  private readonly socket: FramedSocket;
  private readonly queue: RequestQueue<S7Response | null>;

  constructor(
    dependencies: NetworkDependencies,
    private readonly connection: ConnectionOf<'S7'>,
    private readonly listener: DriverListener,
  ) {
    this.queue = new RequestQueue(dependencies.clock, (error) => this.fail(error));
    this.socket = new FramedSocket(dependencies, tpktFrameFormat, {
      onFrame: (frame) => this.receive(frame),
      onFailure: (error) => {
        // A CPU refuses a wrong rack, slot or TSAP by closing the socket.
        const isRefusal = this.phase !== 'open' && error.kind === 'transport';
        this.fail(isRefusal ? this.createRefusal(error.message) : error);
      },
    });
  }

  async open(): Promise<void> {
    await this.socket.open(this.connection, DEFAULT_TIMEOUT_MS);
    await this.queue.enqueue({
      send: () => {
        this.phase = 'awaitingConfirm';
        this.socket.send(encodeConnectionRequest(resolveTsaps(this.connection.params)));
        return CONNECTION_REQUEST_ID;
      },
    });
    await this.request(encodeSetup(), (response) => {
      if (response.errorCode !== 0) throw this.createRefusal(`errorCode ${response.errorCode}`);
      const { pduSize, jobCount } = decodeSetup(response);
      this.pduSize = pduSize;
      this.queue.maxOutstandingCount = jobCount;
    });
    if (this.phase === 'closed') throw createClosedError('socket closed after setup');
    this.phase = 'open';
  }

  get isOpen(): boolean {
    return this.phase === 'open';
  }

  /** An exception from decode fails the session. */
  async request<Result>(
    job: S7Job,
    decode: (response: S7Response) => Result,
    options?: Omit<RequestOptions, 'send'>,
  ): Promise<Result> {
    const response = await this.queue.enqueue({ ...options, send: () => this.send(job) });
    try {
      return decode(response!);
    } catch (cause) {
      const error = toConnectionError(cause);
      this.fail(error);
      throw error;
    }
  }

  close(error = createClosedError('closed by the client')): void {
    this.phase = 'closed';
    this.queue.rejectAll(error);
    this.socket.close(error);
  }

  private send(job: S7Job): number {
    const reference = this.nextReference;
    this.nextReference = (reference + 1) & 0xffff;
    this.socket.send(encodeDataFrames(encodeJob(reference, job), this.tpduSize));
    return reference;
  }

  private receive(frame: Uint8Array): void {
    if (this.phase === 'awaitingConfirm') {
      const tpduSize = decodeConnectionConfirm(frame);
      if (tpduSize === null) throw this.createRefusal('no connection confirm');
      this.tpduSize = tpduSize;
      this.phase = 'settingUp';
      this.queue.resolve(CONNECTION_REQUEST_ID, null);
      return;
    }
    const { fragment, isLast } = decodeDataFrame(frame);
    const pdu = concatBytes([this.partialPdu, fragment]);
    if (pdu.length > MAX_PDU_SIZE) {
      throw createProtocolError(`PDU length must be in 0..${MAX_PDU_SIZE}, received ${pdu.length}`);
    }
    this.partialPdu = isLast ? new Uint8Array(0) : pdu;
    if (!isLast || pdu.length === 0) return;
    const response = decodeResponse(pdu);
    this.queue.resolve(response.reference, response);
  }

  private createRefusal(detail: string): ConnectionError {
    const hasTsaps = this.connection.params.remoteTsap !== undefined;
    const reason: Message = { key: hasTsaps ? 's7.checkTsaps' : 's7.checkRackAndSlot' };
    return new ConnectionError('session', `connection refused by the CPU: ${detail}`, reason);
  }

  private fail(error: ConnectionError): void {
    const wasOpen = this.isOpen;
    this.close(error);
    if (wasOpen) this.listener.onFailure(error);
  }
}
