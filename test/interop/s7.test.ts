// The S7 driver against snap7's server, and its requests as tshark decodes them.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { S7Server } from 'node-snap7';
import { createS7DriverFactory } from '../../src/drivers/s7/createS7DriverFactory';
import { FakeClock } from '../FakeClock';
import { createDriverTag, createRandom, scanValues } from '../servers/driverTags';
import { createS7Connection } from '../servers/s7Fixture';
import { createRecordingTransport, decodeRequests } from './tshark';

const HOST = '127.0.0.1';
// One for the whole file: all instances share static handles, and collecting one aborts the others.
const server = new S7Server();
let driver, segments, areas;

/** snap7 cannot report a port that the system chose for it. */
async function findFreePort() {
  const listener = createServer().listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

async function connect(pduSize) {
  const port = await findFreePort();
  server.SetParam(server.LocalPort, port);
  server.SetParam(server.PDURequest, pduSize);
  areas = {
    DB1: [server.srvAreaDB, 1],
    DB2: [server.srvAreaDB, 2],
    M: [server.srvAreaMK],
    I: [server.srvAreaPE],
    Q: [server.srvAreaPA],
  };
  for (const area of Object.values(areas)) server.RegisterArea(...area, Buffer.alloc(1000));
  expect(server.StartTo(HOST)).toBe(true);
  const recording = createRecordingTransport();
  segments = recording.segments;
  const factory = createS7DriverFactory({ clock: new FakeClock(), transport: recording.transport });
  driver = factory(createS7Connection({ rack: 0, slot: 2 }, port), { onFailure: jest.fn() });
  await driver.connect();
}

const getMemory = (areaName) => server.GetArea(...areas[areaName]);

function changeMemory(areaName, change) {
  const memory = getMemory(areaName);
  change(memory);
  server.SetArea(...areas[areaName], memory);
}

async function disconnect() {
  await driver.close();
  server.Stop();
  for (const area of Object.values(areas)) server.UnregisterArea(...area);
}

describe.each([240, 960])('at PDU %i', (pduSize) => {
  beforeAll(() => connect(pduSize));
  afterAll(disconnect);

  describe.each([
    ['DB1', 'DB1.DB'],
    ['M', 'M'],
    ['I', 'I'],
    ['Q', 'Q'],
  ])('in area %s', (areaName, prefix) => {
    test.each([
      ['Int8', 'B', -100, 'readInt8'],
      ['UInt8', 'B', 200, 'readUInt8'],
      ['Int16', 'W', -30_000, 'readInt16BE'],
      ['UInt16', 'W', 60_000, 'readUInt16BE'],
      ['Int32', 'D', -2_000_000_000, 'readInt32BE'],
      ['UInt32', 'D', 4_000_000_000, 'readUInt32BE'],
      ['Int64', 'B', -(2 ** 52), 'readBigInt64BE'],
      ['UInt64', 'B', 2 ** 53 - 1, 'readBigUInt64BE'],
      ['Float32', 'D', -1.5, 'readFloatBE'],
      ['Float64', 'B', Math.PI, 'readDoubleBE'],
    ])('%s is written and read back', async (dataType, width, value, readMethod) => {
      const tag = createDriverTag(`${prefix}${width}11`, dataType);
      await expect(driver.write(tag, value)).resolves.toEqual({ result: 'Confirmed' });
      expect(Number(getMemory(areaName)[readMethod](11))).toBe(value);
      expect((await scanValues(driver, [tag])).values).toEqual([value]);
    });

    test('a bit is written without its neighbors', async () => {
      changeMemory(areaName, (memory) => (memory[2] = 0xf0));
      const tags = [3, 7].map((bitIndex) => createDriverTag(`${prefix}X2.${bitIndex}`, 'Bool'));
      await driver.write(tags[0], true);
      await driver.write(tags[1], false);
      expect(getMemory(areaName)[2]).toBe(0x78);
      expect((await scanValues(driver, tags)).values).toEqual([true, false]);
    });

    test('a string is written inside its capacity', async () => {
      changeMemory(areaName, (memory) => memory.set([4, 0, 0, 0, 0, 0, 0xaa], 30));
      const tag = createDriverTag(`${prefix}B30`, 'String');
      await driver.write(tag, 'Tür1');
      expect(getMemory(areaName).toString('hex', 30, 37)).toBe('040454fc7231aa');
      expect((await scanValues(driver, [tag])).values).toEqual(['Tür1']);
    });
  });

  test('a string of 254 characters is read', async () => {
    const text = '0123456789'.repeat(26).slice(0, 254);
    changeMemory('DB1', (memory) => memory.set([254, 254, ...Buffer.from(text)], 100));
    expect((await scanValues(driver, [createDriverTag('DB1.DBB100', 'String')])).values).toEqual([
      text,
    ]);
  });

  test('a missing block and an offset past the end make only their tags Bad', async () => {
    const tags = ['DB9.DBW0', 'DB1.DBW998', 'DB1.DBW1000'].map((text) => createDriverTag(text));
    expect((await scanValues(driver, tags)).values).toEqual([
      's7.error.noDataBlock',
      0,
      's7.error.outOfRange',
    ]);
  });

  test('500 scattered tags of odd and even sizes match the memory', async () => {
    const random = createRandom(1);
    const memories = ['DB2', 'M'].map((areaName) => {
      changeMemory(areaName, (memory) => memory.set(memory.map(() => random(256))));
      return getMemory(areaName);
    });
    const cases = Array.from({ length: 500 }, (_, index) => {
      const [areaIndex, start, isByte] = [random(2), random(997), random(2) === 0];
      const address = `${['DB2.DB', 'M'][areaIndex]}${isByte ? 'B' : 'D'}${start}`;
      return {
        tag: createDriverTag(address, isByte ? 'UInt8' : 'UInt32', { id: String(index) }),
        expected: memories[areaIndex].readUIntBE(start, isByte ? 1 : 4),
      };
    });
    const { values } = await scanValues(
      driver,
      cases.map(({ tag }) => tag),
    );
    expect(values).toEqual(cases.map(({ expected }) => expected));
  });

  test('tshark finds none of those requests malformed', () => {
    const rows = decodeRequests(segments, { port: 102, fields: ['cotp.type'] });
    expect(rows).toHaveLength(segments.filter(({ isRequest }) => isRequest).length);
  });
});

test('tshark decodes the handshake, a read and writes with the expected fields', async () => {
  await connect(240);
  await driver.readBatch([createDriverTag('DB1.DBW4'), createDriverTag('AB7', 'UInt8')]);
  await driver.write(createDriverTag('DB1.DBX2.3', 'Bool'), true);
  await driver.write(createDriverTag('MW10'), 500);
  await disconnect();
  const itemFields = ['transp_size', 'length', 'db', 'area', 'address.byte', 'address.bit'];
  const fields = [
    ...['cotp.dst-tsap-bytes', 's7comm.param.func', 's7comm.param.pdu_length'],
    ...itemFields.map((name) => `s7comm.param.item.${name}`),
    's7comm.resp.data',
  ];
  const rows = decodeRequests(segments, { port: 102, fields });
  expect(rows.map((row) => Object.values(row).filter(Boolean).join(' '))).toEqual([
    '0102',
    '0xf0 960',
    '0x04 2,2 2,1 1,0 0x84,0x82 4,7 0,0',
    '0x05 1 1 1 0x84 2 3 01',
    '0x05 2 2 0 0x83 10 0 01f4',
  ]);
});
