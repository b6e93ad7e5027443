import { FakeClock, flushPromises } from '../../../../test/FakeClock';
import { parseHex } from '../../../../test/hex';
import { createClient } from '../../../../test/servers/ethernetIpClient';
import { connectLogix, startLogix, waitUntil } from '../../../../test/servers/ethernetIpFixture';

const tags = { Speed: { type: 'DINT', value: 500 } };

test('a Large Forward Open asks for 4002 bytes through the slot', async () => {
  const { driver, takeRequests } = await startLogix(
    { tags, route: parseHex('01 02') },
    { params: { slot: 2 } },
  );
  await driver.connect();
  expect(takeRequests()).toEqual([
    expect.stringMatching(
      /^5B 02 20 06 24 01 0A 0E 00 00 00 00( ..){6} 37 13( ..){4} 03 00 00 00( 80 84 1E 00 A2 0F 00 42){2} A3 03 01 02 20 02 24 01$/,
    ),
  ]);
});

test('a CIP path replaces the slot, and pads an IP address to an even size', async () => {
  const route = parseHex('01 02 12 09 31 32 37 2E 30 2E 30 2E 32 00 01 00');
  const params = { slot: 5, cipPath: '1,2,2,127.0.0.2,1,0' };
  const { readValues } = await connectLogix({ tags, route }, { params });
  expect(await readValues({ Speed: 'Int32' })).toEqual({ Speed: 500 });
});

test('a refused Large Forward Open falls back to 504 bytes', async () => {
  const { driver, takeRequests, readValues } = await startLogix({
    tags,
    hasLargeForwardOpen: false,
  });
  await driver.connect();
  expect(takeRequests()[1]).toMatch(/^54 .* F8 43 80 84 1E 00 F8 43 A3/);
  expect(await readValues({ Speed: 'Int32' })).toEqual({ Speed: 500 });
});

test.each([2000, 400])(
  'the size %d that the controller offers is used',
  async (maxConnectionSize) => {
    const { server } = await connectLogix({ tags, maxConnectionSize });
    expect([...server.connections.values()]).toMatchObject([{ size: maxConnectionSize }]);
  },
);

test('a wrong slot is reported as such', async () => {
  const { driver } = await startLogix({ tags }, { params: { slot: 3 } });
  await expect(driver.connect()).rejects.toMatchObject({
    kind: 'session',
    reason: { key: 'ethernetIp.noController' },
  });
});

test.each(['1747-L551', '1763-L16BWA', '1766-L32BWA'])(
  'a %s suggests PCCC',
  async (productName) => {
    const { driver } = await startLogix({ tags, productName });
    await expect(driver.connect()).rejects.toMatchObject({
      reason: { key: 'logix.usePccc', params: { productName } },
    });
  },
);

test('a Micro800 gets no route and one tag per request', async () => {
  const { driver, readValues, takeRequests } = await startLogix({
    productName: '2080-LC50-24QWB',
    tags: {
      ...tags,
      Run: { type: 'BOOL', value: true },
      Name: { type: 'SHORT_STRING', value: 'Hi' },
    },
  });
  await driver.connect();
  expect(takeRequests()[0]).toMatch(/A3 02 20 02 24 01$/);
  const values = await readValues({ Speed: 'Int32', Run: 'Bool', Name: 'String' });
  expect(values).toEqual({ Speed: 500, Run: true, Name: 'Hi' });
  expect(takeRequests().map((request) => request.slice(0, 2))).toEqual(['4C', '4C', '4C']);
});

test('a write succeeds after 120 s without polling', async () => {
  const clock = new FakeClock();
  const { server, writeValue } = await connectLogix({ tags, clock }, { clock });
  const requestTimesMs = [0];
  server.interceptReply = (reply) => {
    requestTimesMs.push(clock.getMonotonicMs());
    return reply;
  };
  for (let second = 0; second < 120; second += 1) {
    await clock.advance(1000);
    // The second timer is the timeout of an outstanding request.
    await waitUntil(() => clock.timerCount === 1);
  }
  expect(await writeValue('Speed', 'Int32', 1)).toBe('Confirmed');
  const gapsMs = requestTimesMs.slice(1).map((timeMs, index) => timeMs - requestTimesMs[index]);
  expect(Math.max(...gapsMs)).toBeLessThanOrEqual(20_000);
});

test('50 open and close cycles leave no connection and no timer', async () => {
  const { server, clock } = await startLogix({ tags });
  const serials = new Set();
  for (let cycle = 0; cycle < 50; cycle += 1) {
    const { driver } = createClient('Logix', server.port, { clock });
    await driver.connect();
    serials.add([...server.connections.values()].at(-1).serials);
    await driver.close();
  }
  await waitUntil(() => server.socketCount === 0);
  expect([server.connections.size, clock.timerCount, serials.size]).toEqual([0, 0, 50]);
});

test('closing during the Forward Open releases the connection', async () => {
  const { server, driver } = await startLogix({ tags });
  server.interceptReply = () => [];
  const connectResult = driver.connect().catch((error) => error.kind);
  await waitUntil(() => server.connections.size === 1);
  await driver.close();
  expect(await connectResult).toBe('transport');
  await waitUntil(() => server.socketCount === 0);
  expect(server.connections.size).toBe(0);
});

test('a connection that the controller has closed fails once', async () => {
  const { server, readValues, failures } = await connectLogix({ tags });
  server.interceptReply = () => parseHex('CC 00 01 01 07 01');
  await expect(readValues({ Speed: 'Int32' })).rejects.toMatchObject({ kind: 'session' });
  await server.close();
  await flushPromises();
  expect(failures).toMatchObject([{ reason: { key: 'ethernetIp.connectionClosed' } }]);
});

test('a scan of no tags gets one response from the controller', async () => {
  const { driver, takeRequests } = await connectLogix({ tags });
  expect((await driver.readBatch([])).requestCount).toBe(1);
  expect(takeRequests()).toEqual(['0E 03 20 01 24 01 30 01']);
});
