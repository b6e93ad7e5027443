// A loopback proxy that injects one fault. It moves traffic only inside settle(), one frame at a
// time, so a seed gives the same run on any machine under any load.
import type { Socket } from 'node:net';
import type { Clock } from '../../src/domain/clock';
import type { TcpTransport } from '../../src/drivers/transport';
import { flushPromises } from '../FakeClock';
import {
  FRAME_FORMATS,
  startLoopbackServer,
  type LoopbackServer,
  type NetworkProtocol,
} from '../servers/loopbackServer';
import { addGarbage, splitReply, type Fault } from './fault';
import { ProxyLink, type LinkEndpoints } from './ProxyLink';

/** Yields whenever it can do nothing more until the clock or the driver moves. */
type Relay<Result = void> = AsyncGenerator<void, Result>;

export interface FaultProxyOptions {
  protocol: NetworkProtocol;
  devicePort: number;
  clock: Clock;
  fault: Fault | null;
  /** Called when the device has accepted a connect or carried out a request. */
  onExchange(isClientWaiting: boolean): void;
}

export class FaultProxy implements TcpTransport {
  /** The fault has been injected, and whatever it delayed has been delivered. */
  isFaultOver = false;
  private exchangeCount = 0;
  private readonly relays = new Set<Relay>();

  private constructor(
    private readonly options: FaultProxyOptions,
    private readonly endpoints: LinkEndpoints,
    readonly server: LoopbackServer,
  ) {}

  static async start(options: FaultProxyOptions): Promise<FaultProxy> {
    const acceptedSockets: Socket[] = [];
    const server = await startLoopbackServer((socket) => acceptedSockets.push(socket));
    const { protocol, devicePort } = options;
    const endpoints = { protocol, devicePort, proxyPort: server.port, acceptedSockets };
    return new FaultProxy(options, endpoints, server);
  }

  get openSocketCount(): number {
    return this.relays.size;
  }

  open: TcpTransport['open'] = (_endpoint, _connectTimeoutMs, listener) => {
    const link = new ProxyLink(this.endpoints, listener);
    this.relays.add(this.relayLink(link));
    return link;
  };

  /** Resolves when no byte is in flight. Only then may the test advance the clock. */
  async settle(): Promise<void> {
    await flushPromises();
    for (const relay of this.relays) {
      if ((await relay.next()).done) this.relays.delete(relay);
    }
  }

  private async *relayLink(link: ProxyLink): Relay {
    let isForwarding = yield* this.relayExchange(link, async () => {
      await link.connect();
      return new Uint8Array(0);
    });
    while (isForwarding) {
      const request = await link.takeRequest();
      if (request) isForwarding = yield* this.relayExchange(link, () => link.sendToDevice(request));
      else if (link.isClientClosed) break;
      else yield;
    }
    while (!link.isClientClosed) yield;
    await link.dispose();
  }

  /** Returns whether the link still carries traffic. */
  private async *relayExchange(
    link: ProxyLink,
    execute: () => Promise<Uint8Array | undefined>,
  ): Relay<boolean> {
    const { fault, onExchange } = this.options;
    const isFaulty = fault?.exchangeIndex === this.exchangeCount;
    this.exchangeCount += 1;
    if (isFaulty && fault.isOnRequest && !(yield* this.interrupt(link, fault))) return false;
    const reply = await execute();
    onExchange(!link.isClientClosed);
    if (!reply) {
      await link.reset();
      return false;
    }
    if (isFaulty && !fault.isOnRequest) return yield* this.disturbReply(link, fault, reply);
    await link.sendToClient(reply);
    return true;
  }

  private async *disturbReply(link: ProxyLink, fault: Fault, reply: Uint8Array): Relay<boolean> {
    const { kind, random } = fault;
    if (kind === 'garbage') {
      const { headerLength } = FRAME_FORMATS[this.options.protocol];
      await link.sendToClient(addGarbage(reply, headerLength, random));
    } else if (kind === 'split') {
      for (const part of splitReply(reply, random)) {
        await link.sendToClient(part);
        if (random(2) === 0) yield;
      }
    } else {
      const offset = random(2) * random(reply.length);
      await link.sendToClient(reply.subarray(0, offset));
      if (!(yield* this.interrupt(link, fault))) return false;
      await link.sendToClient(reply.subarray(offset));
    }
    this.isFaultOver = true;
    return true;
  }

  /** Resets, silences or delays the link. Returns whether its traffic continues. */
  private async *interrupt(link: ProxyLink, { kind, delayMs }: Fault): Relay<boolean> {
    const { clock } = this.options;
    const resumeAtMs = clock.getMonotonicMs() + delayMs;
    if (kind === 'reset') await link.reset();
    while (kind === 'late' && clock.getMonotonicMs() < resumeAtMs) yield;
    this.isFaultOver = true;
    return kind === 'late';
  }
}
