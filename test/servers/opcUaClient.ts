// The OPC UA client as the app builds it, on a transport that records and can alter the traffic.
import { createPublicKey, randomUUID } from 'node:crypto';
import { nodeCrypto } from '../../dev/nodeCrypto';
import { nodeTransport } from '../../dev/nodeTransport';
import type { ConnectionOf } from '../../src/domain/connection';
import type { OpcUaParams } from '../../src/domain/params/opcUaParams';
import { FrameBuffer } from '../../src/drivers/binary/FrameBuffer';
import type { ConnectionError } from '../../src/drivers/ConnectionError';
import type { Driver } from '../../src/drivers/driver';
import { createOpcUaDriverFactory } from '../../src/drivers/opcua/createOpcUaDriverFactory';
import { createSelfSignedCertificate } from '../../src/drivers/opcua/security/createSelfSignedCertificate';
import type { TcpEndpoint, TcpListener, TcpTransport } from '../../src/drivers/transport';
import type { SecretStore } from '../../src/services/devicePorts';
import { SecurityService } from '../../src/services/security/SecurityService';
import type { TrustPrompt } from '../../src/services/security/TrustPrompts';
import { createDeviceState } from '../../src/storage/createDeviceState';
import { buildConnection } from '../documentBuilders';
import { FakeClock } from '../FakeClock';
import { openTestDatabase } from '../openTestDatabase';

export function createMemorySecrets(values = new Map<string, string>()): SecretStore {
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
  };
}

/** With privateKeyPem, the certificate is for that key: generating a large one takes seconds. */
export function createTestIdentity(commonName: string, privateKeyPem?: string) {
  const options = { commonName, applicationUri: 'urn:a:b', wallMs: Date.now() };
  if (!privateKeyPem) return createSelfSignedCertificate(nodeCrypto, options);
  const publicKeyPem = String(
    createPublicKey(privateKeyPem).export({ type: 'spki', format: 'pem' }),
  );
  const generateRsaKeyPair = async () => ({ publicKeyPem, privateKeyPem });
  return createSelfSignedCertificate({ ...nodeCrypto, generateRsaKeyPair }, options);
}

class RecordingTransport implements TcpTransport {
  readonly endpoints: TcpEndpoint[] = [];
  sentFrames: Buffer[] = [];
  receivedFrames: Buffer[] = [];
  openSocketCount = 0;
  /** Sends every socket to this loopback port, as if another device had taken the address. */
  redirectPort?: number;
  /** Returns the frames to deliver in place of a received one. */
  alterFrame = (frame: Buffer): Buffer[] => [frame];

  open(endpoint: TcpEndpoint, timeoutMs: number, listener: TcpListener) {
    this.endpoints.push(endpoint);
    this.openSocketCount += 1;
    const frames = new FrameBuffer({
      headerLength: 8,
      getFrameLength: (header) => Buffer.from(header).readUInt32LE(4),
    });
    const target = { host: '127.0.0.1', port: this.redirectPort ?? endpoint.port };
    const socket = nodeTransport.open(target, timeoutMs, {
      ...listener,
      onData: (bytes) => {
        frames.append(bytes);
        for (let frame = frames.takeFrame(); frame; frame = frames.takeFrame()) {
          this.receivedFrames.push(Buffer.from(frame));
          for (const part of this.alterFrame(Buffer.from(frame)))
            listener.onData(new Uint8Array(part));
        }
      },
    });
    return {
      write: (bytes: Uint8Array) => {
        this.sentFrames.push(Buffer.from(bytes));
        socket.write(bytes);
      },
      close: () => {
        this.openSocketCount -= 1;
        socket.close();
      },
    };
  }

  /** Such as "MSGF". */
  listSentTypes(): string[] {
    return this.sentFrames.map((frame) => frame.toString('latin1', 0, 4));
  }

  /** The requests of one service, on a channel that is not encrypted. */
  listRequests(typeId: number): Buffer[] {
    return this.sentFrames.filter(
      (frame) => frame.toString('latin1', 0, 3) === 'MSG' && frame.readUInt16LE(26) === typeId,
    );
  }
}

export interface TestClientOptions {
  secretValues?: Map<string, string>;
  crypto?: typeof nodeCrypto;
}

export async function createTestClient(options: TestClientOptions = {}) {
  const { crypto = nodeCrypto, secretValues = new Map() } = options;
  const clock = new FakeClock();
  // The server checks the dates of the certificates that this clock stamps.
  clock.wallOffsetMs = Date.now();
  const transport = new RecordingTransport();
  const database = await openTestDatabase();
  const security = new SecurityService({
    clock,
    createId: randomUUID,
    crypto,
    deviceState: createDeviceState(database),
    secrets: createMemorySecrets(secretValues),
    transport,
  });
  const createDriver = createOpcUaDriverFactory({ clock, security, transport });
  const drivers: Driver[] = [];

  const client = {
    clock,
    security,
    transport,
    prompts: [] as TrustPrompt[],
    failures: [] as ConnectionError[],
    answerPrompt: (prompt: TrustPrompt): unknown => prompt.trust(),
    createDriver(connection: ConnectionOf<'OpcUa'>): Driver {
      const driver = createDriver(connection, {
        onFailure: (error) => client.failures.push(error),
      });
      drivers.push(driver);
      return driver;
    },
    async connect(connection: ConnectionOf<'OpcUa'>): Promise<Driver> {
      const driver = client.createDriver(connection);
      await driver.connect();
      return driver;
    },
    close: () => Promise.all(drivers.map((driver) => driver.close())),
  };
  security.trustPrompts.current.subscribe(() => {
    const prompt = security.trustPrompts.current.get();
    if (!prompt) return;
    client.prompts.push(prompt);
    client.answerPrompt(prompt);
  });
  return client;
}

export function buildOpcUaConnection(port: number, params: Partial<OpcUaParams> = {}) {
  return buildConnection({ protocol: 'OpcUa', port, params }) as ConnectionOf<'OpcUa'>;
}
