// The runtime over the real Modbus driver and a socket, against the modbus-serial server.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { createNodeRuntime } from '../../dev/createNodeRuntime';
import { startDemoModbusServer } from '../../dev/demo/modbusServer';
import { buildRunDocument } from '../createTestRuntime';
import { FakeClock, flushPromises } from '../FakeClock';

const host = '127.0.0.1';
let server, clock, session;

/** Socket events need real time, so this polls the event loop while the clock stands still. */
async function waitUntil(isDone) {
  while (!isDone()) await flushPromises();
}

async function runNextScan(delayMs = 500) {
  let scan;
  const unsubscribe = session.subscribeToScans((event) => (scan = event));
  await clock.advance(delayMs);
  await waitUntil(() => scan);
  unsubscribe();
  return scan;
}

async function startRun(tags, port = server.port) {
  const document = buildRunDocument(tags, { host, port });
  session = createNodeRuntime({}, clock).startSession(document);
  return runNextScan(0);
}

beforeEach(async () => {
  clock = new FakeClock();
  server = await startDemoModbusServer({ host, port: 0, isStill: true });
});

afterEach(async () => {
  await session.stop();
  await server.close();
});

/** Forwards to the server, and calls onRequest before each request reaches it. */
async function startProxy(onRequest) {
  const proxy = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host, port: server.port, noDelay: true });
    client.on('data', onRequest).pipe(upstream).pipe(client);
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
  });
  await once(proxy.listen(0, host), 'listening');
  return proxy;
}

const buildScaledTags = (factorAddress) => ({
  volts: { address: 'hr:100', dataType: 'UInt16', scaleFactorTagId: 'factor' },
  factor: { address: `hr:${factorAddress}` },
});

test.each([101, 1500])(
  'a value never shows ten times off while it changes together with its factor at hr:%d',
  async (factorAddress) => {
    let requestCount = 0;
    const proxy = await startProxy(() => {
      const isFine = Math.floor((requestCount += 1) / 7) % 2 === 1;
      server.holdingRegisters[100] = isFine ? 23_000 : 2300;
      server.holdingRegisters[factorAddress] = isFine ? -2 : -1;
    });
    await startRun(buildScaledTags(factorAddress), proxy.address().port);
    const shownValues = new Set();
    session.subscribe('volts', () => shownValues.add(session.getValue('volts').value));
    for (let index = 0; index < 50; index += 1) await runNextScan();
    proxy.close();
    expect([...shownValues].filter((value) => value !== null)).toEqual([230]);
  },
);

test('a factor beside its value adds no request', async () => {
  expect((await startRun(buildScaledTags(101))).requestCount).toBe(1);
});

test('a killed server makes the values Bad, and a restarted one restores them', async () => {
  await startRun({ level: { address: '40001' } });
  await server.close();
  await waitUntil(() => session.connections.get()[0].state === 'Error');
  expect(session.getValue('level').quality).toBe('Bad');
  server = await startDemoModbusServer({ host, port: server.port, isStill: true });
  await runNextScan(1000);
  expect(session.getValue('level')).toEqual({ quality: 'Good', value: 500 });
});

test('a coil that is held when the connection drops is released after the reconnect', async () => {
  await startRun({ jog: { address: 'coil:9', dataType: 'Bool' } });
  await session.pressMomentary({ tagId: 'jog' }).outcome;
  expect(server.coils[9]).toBe(true);
  await server.close();
  await waitUntil(() => session.unconfirmedReleases.get().length === 1);
  server = await startDemoModbusServer({ host, port: server.port, isStill: true });
  server.coils[9] = true;
  await runNextScan(1000);
  await waitUntil(() => session.unconfirmedReleases.get().length === 0);
  expect(server.coils[9]).toBe(false);
});

test('stopping the run releases a held coil before the socket closes', async () => {
  await startRun({ jog: { address: 'coil:9', dataType: 'Bool' } });
  await session.pressMomentary({ tagId: 'jog' }).outcome;
  await Promise.all([session.stop(), clock.advance(250)]);
  expect([server.coils[9], clock.timerCount]).toEqual([false, 0]);
});
