// Jest fixtures: a test server with a connected driver, both closed after each test.
import type { DataType } from '../../src/domain/dataType';
import { flushPromises } from '../FakeClock';
import { formatHex } from '../hex';
import { createClient, type ClientOptions } from './ethernetIpClient';
import type { EthernetIpServer } from './ethernetIpServer';
import { startLogixServer, type LogixServerOptions } from './logixServer';
import { startPcccServer, type PcccServerOptions } from './pcccServer';

/** The 500 tags of the speed targets. */
export const WORKLOAD: [DataType, number][] = [
  ['Bool', 150],
  ['Int16', 125],
  ['Int32', 75],
  ['Float32', 150],
];

/** The bytes of an Execute PCCC request before its function code. */
const PCCC_HEADER_LENGTH = 17;

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

export async function waitUntil(condition: () => boolean): Promise<void> {
  while (!condition()) await flushPromises();
}

function createFixture<Server extends EthernetIpServer>(
  protocol: 'Logix' | 'Pccc',
  server: Server,
  options?: ClientOptions,
) {
  const client = createClient(protocol, server.port, options);
  cleanups.push(server.close, () => client.driver.close());
  const start = protocol === 'Pccc' ? PCCC_HEADER_LENGTH : 0;
  /** Removes and returns the requests so far, as hex. PCCC ones start at the function code. */
  const takeRequests = () =>
    server.requests.splice(0).map((bytes) => formatHex(bytes.subarray(start)));
  return { ...client, server, takeRequests };
}

/** The driver is not yet connected. */
export async function startLogix(options: LogixServerOptions, clientOptions?: ClientOptions) {
  return createFixture('Logix', await startLogixServer(options), clientOptions);
}

export async function connectLogix(options: LogixServerOptions, clientOptions?: ClientOptions) {
  const fixture = await startLogix(options, clientOptions);
  await fixture.driver.connect();
  fixture.takeRequests();
  return fixture;
}

export async function connectPccc(options: PcccServerOptions, clientOptions?: ClientOptions) {
  const fixture = createFixture('Pccc', await startPcccServer(options), clientOptions);
  await fixture.driver.connect();
  return fixture;
}
