// The CIP connection to a Logix controller: opening with fallback, keep-alive and closing.
import type { CancelTimer } from '../../../domain/clock';
import type { ConnectionOf } from '../../../domain/connection';
import { ReasonError } from '../../../domain/message';
import { parseCipPath, type CipHop } from '../../../domain/params/cipPath';
import { ByteReader } from '../../binary/ByteReader';
import {
  ConnectionError,
  createClosedError,
  createProtocolError,
  toConnectionError,
} from '../../ConnectionError';
import type { DriverListener, NetworkDependencies } from '../../driver';
import type { PriorityOptions } from '../../RequestQueue';
import {
  decodeReply,
  encodeObjectPath,
  encodeRoute,
  ObjectClass,
  Service,
  type CipReply,
} from '../cipMessage';
import { createSessionError, Status } from '../cipStatus';
import { EthernetIpSession } from '../EthernetIpSession';
import {
  createConnectionRequest,
  encodeForwardClose,
  encodeForwardOpen,
  LARGE_CONNECTION_SIZE,
  STANDARD_CONNECTION_SIZE,
  type ConnectionRequest,
} from './forwardOpen';

const BACKPLANE_PORT = 1;
const SEQUENCE_BYTE_COUNT = 2;
const INVALID_SIZE_STATUS = 0x0109;
/** A smaller connection cannot carry one STRING with its name. */
const MIN_CONNECTION_SIZE = 128;
/** An idle interval sends a request, so at most two intervals pass without one. */
const KEEP_ALIVE_INTERVAL_MS = 10_000;
const MICRO800_PRODUCT = /^2080/;
const PCCC_PRODUCT = /^(1747|176[1-46])/;

/** Attribute 1 of the Identity object. */
const READ_VENDOR_REQUEST = Uint8Array.of(
  Service.getAttributeSingle,
  3,
  ...encodeObjectPath(ObjectClass.identity, 1),
  0x30,
  0x01,
);

function getFallbackSize({ status, extendedStatus }: CipReply, refusedSize: number): number | null {
  const [code, offeredSize = 0] = extendedStatus;
  const hasOffer = status === Status.connectionFailure && code === INVALID_SIZE_STATUS;
  if (hasOffer && offeredSize >= MIN_CONNECTION_SIZE && offeredSize < refusedSize) {
    return offeredSize;
  }
  return refusedSize > STANDARD_CONNECTION_SIZE ? STANDARD_CONNECTION_SIZE : null;
}

export class LogixConnection {
  readonly session: EthernetIpSession;
  isMicro800 = false;
  private request: ConnectionRequest | null = null;
  private connectionId: number | null = null;
  private cancelKeepAlive: CancelTimer | null = null;
  private isIdle = true;
  private isClosed = false;

  constructor(
    private readonly dependencies: NetworkDependencies,
    private readonly settings: ConnectionOf<'Logix'>,
    listener: DriverListener,
  ) {
    this.session = new EthernetIpSession(dependencies, {
      onFailure: (error) => listener.onFailure(error),
      onClosing: () => {
        this.isClosed = true;
        this.cancelKeepAlive?.();
        return this.request && encodeForwardClose(this.request);
      },
    });
  }

  /** The largest CIP message, in each direction. */
  get maxMessageLength(): number {
    return (this.request?.size ?? STANDARD_CONNECTION_SIZE) - SEQUENCE_BYTE_COUNT;
  }

  async open(): Promise<void> {
    await this.session.open(this.settings);
    const productName = await this.session.readProductName();
    if (PCCC_PRODUCT.test(productName)) {
      throw new ConnectionError('session', `product ${productName} has no symbolic tags`, {
        key: 'logix.usePccc',
        params: { productName },
      });
    }
    this.isMicro800 = MICRO800_PRODUCT.test(productName);
    await this.sendForwardOpen(encodeRoute(this.getHops()), LARGE_CONNECTION_SIZE, 3);
    this.scheduleKeepAlive();
  }

  /** Rejects with a ConnectionError if the controller has dropped the connection. */
  async send(message: Uint8Array, options?: PriorityOptions): Promise<CipReply> {
    if (this.connectionId === null) throw createClosedError('send() before Forward Open');
    if (message.length > this.maxMessageLength) {
      throw new ReasonError(`message length ${message.length} exceeds ${this.maxMessageLength}`, {
        key: 'logix.addressTooLong',
      });
    }
    this.isIdle = false;
    const replyBytes = await this.session.sendConnected(this.connectionId, message, options);
    const reply = decodeReply(replyBytes, message[0]!);
    if (reply.status === Status.connectionFailure || reply.status === Status.connectionLost) {
      throw createSessionError(reply);
    }
    return reply;
  }

  /** Any answer, also a refusal, shows that the controller is there. */
  async ping(): Promise<void> {
    await this.send(READ_VENDOR_REQUEST);
  }

  private getHops(): CipHop[] {
    if (this.isMicro800) return [];
    // The connection schema has validated cipPath.
    const hops = parseCipPath(this.settings.params.cipPath)!;
    return hops.length > 0 ? hops : [{ port: BACKPLANE_PORT, link: this.settings.params.slot }];
  }

  private async sendForwardOpen(route: Uint8Array, size: number, attemptCount: number) {
    // Stored before the reply, so that a close() in between also releases the connection.
    const request = createConnectionRequest(route, size);
    this.request = request;
    const message = encodeForwardOpen(request);
    const reply = decodeReply(await this.session.sendUnconnected(() => message), message[0]!);
    if (reply.status === Status.success) {
      const reader = new ByteReader(reply.data, 'little');
      this.connectionId = reader.readUint32();
      reader.skip(4);
      const serial = reader.readUint16();
      if (serial === request.connectionSerial) return;
      throw createProtocolError(`serial must be ${request.connectionSerial}, received ${serial}`);
    }
    this.request = null;
    const fallbackSize = attemptCount > 1 ? getFallbackSize(reply, size) : null;
    if (fallbackSize !== null) {
      await this.sendForwardOpen(route, fallbackSize, attemptCount - 1);
    } else {
      // No tag is involved yet, so a path error concerns the route.
      const isPathError =
        reply.status === Status.pathInvalid || reply.status === Status.pathUnknown;
      throw createSessionError(reply, isPathError ? { key: 'ethernetIp.noController' } : undefined);
    }
  }

  private scheduleKeepAlive(): void {
    if (this.isClosed) return;
    this.isIdle = true;
    this.cancelKeepAlive = this.dependencies.clock.setTimer(KEEP_ALIVE_INTERVAL_MS, () => {
      if (this.isIdle) this.ping().catch((error) => this.session.fail(toConnectionError(error)));
      this.scheduleKeepAlive();
    });
  }
}
