// The Logix driver against cpppo, and its requests as tshark decodes them.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createClient, createTags, getValues } from '../servers/ethernetIpClient';
import { connectLogix } from '../servers/ethernetIpFixture';
import { STRING } from '../servers/logixMemory';
import { createRecordingTransport, decodeRequests } from './tshark';

const PYTHON_PATH = join(__dirname, '.venv/bin/python');

/** cpppo's STRING is not the Logix structure, so only its short string is compared. */
const VALUES = [
  ['BOOL', 'Bool', true],
  ['SINT', 'Int8', -128],
  ['USINT', 'UInt8', 255],
  ['INT', 'Int16', -32_768],
  ['UINT', 'UInt16', 65_535],
  ['DINT', 'Int32', -2_000_000_000],
  ['UDINT', 'UInt32', 4_000_000_000],
  ['LINT', 'Int64', -(2 ** 52)],
  ['ULINT', 'UInt64', 2 ** 52],
  ['REAL', 'Float32', -1.5],
  ['LREAL', 'Float64', 0.1],
  ['SSTRING', 'String', 'Pump 1'],
];

describe('against cpppo', () => {
  let serverProcess;
  let port;
  let client;

  /** Runs cpppo's own client, so that a symmetric codec error cannot pass. */
  function runCpppoClient(...operations) {
    const args = ['-m', 'cpppo.server.enip.client', '--print', '-a', `127.0.0.1:${port}`];
    return execFileSync(PYTHON_PATH, [...args, ...operations], { encoding: 'utf8' });
  }

  beforeAll(async () => {
    const tags = [
      ...VALUES.map(([type]) => `My_${type}=${type}`),
      'Levels=REAL[300]',
      'Flags=BOOL[64]',
      'Status=DINT',
    ];
    const args = ['-u', '-m', 'cpppo.server.enip', '--no-config', '--no-udp', '--address-output'];
    serverProcess = spawn(PYTHON_PATH, [...args, '-a', '127.0.0.1:0', ...tags], {
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    port = await new Promise((resolve, reject) => {
      serverProcess.once('error', reject);
      serverProcess.once('exit', (code) => reject(new Error(`cpppo exited with code ${code}`)));
      serverProcess.stdout.on('data', (output) => {
        const match = /127\.0\.0\.1\D+(\d+)/.exec(String(output));
        if (match) resolve(Number(match[1]));
      });
    });
  });

  afterAll(async () => {
    if (serverProcess.kill('SIGKILL')) await once(serverProcess, 'exit');
  });

  beforeEach(async () => {
    client = createClient('Logix', port);
    await client.driver.connect();
  });

  afterEach(() => client.driver.close());

  test.each(VALUES)('a %s is written and read as %s', async (type, dataType, value) => {
    const address = `My_${type}`;
    expect(await client.writeValue(address, dataType, value)).toBe('Confirmed');
    expect(await client.readValues({ [address]: dataType })).toEqual({ [address]: value });
    expect(runCpppoClient(address).toLowerCase()).toContain(String(value).toLowerCase());
  });

  test('every type is read in one batch', async () => {
    for (const [type, dataType, value] of VALUES)
      await client.writeValue(`My_${type}`, dataType, value);
    const tags = createTags(
      Object.fromEntries(VALUES.map(([type, dataType]) => [`My_${type}`, dataType])),
    );
    const batch = await client.driver.readBatch(tags);
    expect(Object.values(getValues(batch))).toEqual(VALUES.map(([, , value]) => value));
    expect(batch.requestCount).toBe(1);
  });

  test('an array beyond the 488 bytes that cpppo returns is read in smaller ranges', async () => {
    const levels = Array.from({ length: 300 }, (_, index) => index + 0.5);
    runCpppoClient(
      ...[0, 100, 200].map(
        (start) => `Levels[${start}-${start + 99}]=(REAL)${levels.slice(start, start + 100)}`,
      ),
    );
    const tags = createTags(
      Object.fromEntries(levels.map((_, index) => [`Levels[${index}]`, 'Float32'])),
    );
    await client.driver.readBatch(tags);
    const batch = await client.driver.readBatch(tags);
    expect(tags.map(({ id }) => batch.results.get(id).value)).toEqual(levels);
    expect(batch.requestCount).toBe(1);
  });

  test('a BOOL array that is not packed keeps its index', async () => {
    expect(await client.writeValue('Flags[37]', 'Bool', true)).toBe('Confirmed');
    const values = await client.readValues({ 'Flags[1]': 'Bool', 'Flags[37]': 'Bool' });
    expect(values).toEqual({ 'Flags[1]': false, 'Flags[37]': true });
  });

  test('bits of an integer are read', async () => {
    runCpppoClient('Status=(DINT)8');
    const values = await client.readValues({ 'Status.2': 'Bool', 'Status.3': 'Bool' });
    expect(values).toEqual({ 'Status.2': false, 'Status.3': true });
  });

  test('a missing tag and an index past the end are the only Bad tags', async () => {
    const values = await client.readValues({
      Missing: 'Int32',
      'Levels[299]': 'Float32',
      'Levels[300]': 'Float32',
    });
    expect(values).toEqual({
      Missing: { bad: 'ethernetIp.tagNotFound' },
      'Levels[299]': expect.any(Number),
      'Levels[300]': { bad: 'ethernetIp.indexPastEnd' },
    });
  });

  test('a scan of no tags succeeds', async () => {
    expect((await client.driver.readBatch([])).requestCount).toBe(1);
  });
});

test('tshark decodes every request of a session', async () => {
  const { transport, segments } = createRecordingTransport();
  const type = { name: 'Unit', handle: 0x101, members: { Name: { type: STRING } } };
  const tags = { Speed: { type: 'DINT' }, 'Program:Main.Units': { type, dimensions: [301] } };
  const { driver, readValues, writeValue } = await connectLogix(
    { tags, hasLargeForwardOpen: false, route: Uint8Array.of(1, 2) },
    { transport, params: { slot: 2 } },
  );
  await readValues({ Speed: 'Int32', 'Program:Main.Units[300].Name': 'String' });
  await writeValue('Speed', 'Int32', 500);
  await writeValue('Speed.3', 'Bool', true);
  await driver.readBatch([]);
  await driver.browse('Program:Main');
  await driver.close();

  const fields = [
    'enip.command',
    'cip.sc',
    'cip.class',
    'cip.symbol',
    'cip.member',
    'cip.linkaddress.byte',
    'cip.cm.fwo.consize',
  ];
  const rows = decodeRequests(segments, { port: 44_818, fields });
  // tshark adds the class (0x02) and slot (2) of the Forward Open to each connected request.
  expect(rows.map((row) => Object.values(row).filter(Boolean).join(' '))).toEqual([
    '0x0065',
    '0x0063',
    '0x006f 0x5b 0x06,0x02 2 4002,4002',
    '0x006f 0x54 0x06,0x02 2 504,504',
    '0x0070 0x0a,0x4c,0x4c 0x02,0x02 Speed,Program:Main,Units,Name 0x012c 2',
    '0x0070 0x4d 0x02 Speed 2',
    '0x0070 0x4e 0x02 Speed 2',
    '0x0070 0x0e 0x02,0x01 2',
    '0x0070 0x55 0x02,0x6b Program:Main 2',
    '0x0070 0x03 0x02,0x6c 2',
    '0x0070 0x4c 0x02,0x6c 2',
    '0x006f 0x4e 0x06,0x02,0x02 2,2',
    '0x0066',
  ]);
});
