import { parseHex } from '../../../../test/hex';
import { connectLogix, waitUntil } from '../../../../test/servers/ethernetIpFixture';
import { defineStringType, STRING } from '../../../../test/servers/logixMemory';

const SPEED = '91 05 53 70 65 65 64 00';
const READ_SPEED = `4C 04 ${SPEED} 01 00`;
const TEXT_20 = defineStringType('Text20', 0x123, 20);

function connectSpeed(type, fields = {}) {
  return connectLogix({ tags: { Speed: { type, ...fields } } });
}

test.each([
  ['DINT', 'Speed', 'Int16', 500, `4D 04 ${SPEED} C4 00 01 00 F4 01 00 00`],
  ['REAL', 'Speed', 'Float32', 1.5, `4D 04 ${SPEED} CA 00 01 00 00 00 C0 3F`],
  ['BOOL', 'Speed', 'Bool', true, `4D 04 ${SPEED} C1 00 01 00 FF`],
  ['DINT', 'Speed.3', 'Bool', true, `4E 04 ${SPEED} 04 00 08 00 00 00 FF FF FF FF`],
  ['DINT', 'Speed.3', 'Bool', false, `4E 04 ${SPEED} 04 00 00 00 00 00 F7 FF FF FF`],
  [
    'LINT',
    'Speed.35',
    'Bool',
    true,
    `4E 04 ${SPEED} 08 00 00 00 00 00 08 00 00 00${' FF'.repeat(8)}`,
  ],
  ['SHORT_STRING', 'Speed', 'String', 'Hi', `4D 04 ${SPEED} DA 00 01 00 02 48 69`],
  [
    STRING,
    'Speed',
    'String',
    'Hi',
    `4D 04 ${SPEED} A0 02 CE 0F 01 00 02 00 00 00 48 69${' 00'.repeat(82)}`,
  ],
])(
  'write %#: the type is read, then the value is sent in it',
  async (type, address, dataType, value, expected) => {
    const { writeValue, takeRequests } = await connectSpeed(type);
    expect(await writeValue(address, dataType, value)).toBe('Confirmed');
    expect(takeRequests()).toEqual([READ_SPEED, expected]);
  },
);

test.each([
  ['SINT', 'Speed', 'Int16', 500, 'logix.valueOutOfRange'],
  ['REAL', 'Speed', 'Int32', 1, 'logix.wrongDataType'],
  ['DINT', 'Speed', 'Bool', true, 'logix.wrongDataType'],
  ['INT', 'Speed.16', 'Bool', true, 'logix.bitPastEnd'],
  [STRING, 'Speed', 'String', 'x'.repeat(83), 'ethernetIp.textTooLong'],
  [TEXT_20, 'Speed', 'String', 'x'.repeat(21), 'ethernetIp.textTooLong'],
  [TEXT_20, 'Speed', 'Int32', 1, 'logix.structure'],
  ['DINT', 'Missing', 'Int32', 1, 'ethernetIp.tagNotFound'],
])('refusal %#: only reads are sent', async (type, address, dataType, value, key) => {
  const { writeValue, takeRequests } = await connectSpeed(type);
  expect(await writeValue(address, dataType, value)).toBe(`Refused: ${key}`);
  expect(takeRequests().filter((request) => !request.startsWith('4C'))).toEqual([]);
});

test('an element of a BOOL array is written with masks on its word', async () => {
  const { writeValue, takeRequests } = await connectSpeed('BOOL', { dimensions: [64] });
  expect(await writeValue('Speed[37]', 'Bool', true)).toBe('Confirmed');
  expect(takeRequests()).toEqual([
    `4C 05 ${SPEED} 28 00 01 00`,
    `4E 05 ${SPEED} 28 01 04 00 20 00 00 00 FF FF FF FF`,
  ]);
});

test('a type that a scan has read is not read again', async () => {
  const { readValues, writeValue, takeRequests } = await connectSpeed('DINT');
  await readValues({ Speed: 'Int32' });
  takeRequests();
  await writeValue('speed', 'Int32', 1);
  expect(takeRequests()).toHaveLength(1);
});

test('a type mismatch clears the cached type and is not retried', async () => {
  const { server, writeValue } = await connectSpeed('DINT');
  await writeValue('Speed', 'Int16', 1);
  server.memory.defineTag('Speed', { type: 'INT' });
  expect(await writeValue('Speed', 'Int16', 2)).toBe('Refused: ethernetIp.typeMismatch');
  expect(server.memory.getValue('Speed')).toBe(0);
  expect(await writeValue('Speed', 'Int16', 3)).toBe('Confirmed');
});

test.each([
  ['CD 00 0F 00', 'ethernetIp.accessDenied'],
  ['CD 00 10 01 01 21', 'ethernetIp.writeBlocked'],
  ['CD 00 FF 01 05 21', 'ethernetIp.indexPastEnd'],
  ['CD 00 77 00', 'ethernetIp.unknownStatus'],
])('the reply %s refuses a write with %s', async (refusal, key) => {
  const { server, writeValue } = await connectSpeed('DINT');
  server.interceptReply = (reply, request) => (request[0] === 0x4d ? parseHex(refusal) : reply);
  expect(await writeValue('Speed', 'Int32', 1)).toBe(`Refused: ${key}`);
});

test('a read after a write shows what the logic left there', async () => {
  const { server, readValues, writeValue } = await connectSpeed('DINT');
  expect(await writeValue('Speed', 'Int32', 1)).toBe('Confirmed');
  server.memory.setValue('Speed', 0);
  expect(await readValues({ Speed: 'Int32' })).toEqual({ Speed: 0 });
});

test.each([
  ['the type read', 0x4c, 'Refused: faults.notConnected', 0],
  ['the write', 0x4d, 'Unconfirmed: faults.notConfirmed', 1],
])('a timeout of %s has no retransmission', async (_name, service, expected, writeCount) => {
  const { server, clock, writeValue } = await connectSpeed('DINT');
  server.interceptReply = (reply, request) => (request[0] === service ? [] : reply);
  const outcome = writeValue('Speed', 'Int32', 1);
  await waitUntil(() => server.requests.some((request) => request[0] === service));
  await clock.advance(5000);
  expect(await outcome).toBe(expected);
  await waitUntil(() => server.socketCount === 0);
  expect(server.writeLog).toHaveLength(writeCount);
});

test('a write whose connection a bridge has lost is Unconfirmed, and ends the session', async () => {
  const { server, failures, writeValue } = await connectSpeed('DINT');
  server.interceptReply = (reply, request) =>
    request[0] === 0x4d ? parseHex('CD 00 07 00') : reply;
  expect(await writeValue('Speed', 'Int32', 1)).toBe('Unconfirmed: faults.notConfirmed');
  expect(failures).toHaveLength(1);
});

test('a write that is blocked after its type read is not sent', async () => {
  const { writeValue, takeRequests } = await connectSpeed('DINT');
  const getBlockReason = () => ({ key: 'faults.closed' });
  expect(await writeValue('Speed', 'Int32', 1, { getBlockReason })).toBe('Refused: faults.closed');
  expect(takeRequests()).toEqual([READ_SPEED]);
});

test('a write and its type read go ahead of the rest of a scan, with no timer', async () => {
  const names = Array.from({ length: 100 }, (_, index) => `Value_${index}`);
  const tags = Object.fromEntries([...names, 'Speed'].map((name) => [name, { type: 'DINT' }]));
  const fixture = await connectLogix({ tags, hasLargeForwardOpen: false });
  let outcome;
  fixture.server.interceptReply = (reply) => {
    outcome ??= fixture.writeValue('Speed', 'Int32', 1, { isUrgent: true });
    return reply;
  };
  await fixture.readValues(Object.fromEntries(names.map((name) => [name, 'Int32'])));
  expect(await outcome).toBe('Confirmed');
  const services = fixture.takeRequests().map((request) => request.slice(0, 2));
  expect(services).toEqual(['0A', '4C', '4D', '0A', '0A', '0A']);
});

describe('a custom string type', () => {
  const getWrites = ({ writeLog }) =>
    writeLog.map(({ path, data }) => [path, data.toString('hex')]);

  test('is written as DATA, then LEN', async () => {
    const { server, writeValue } = await connectSpeed(TEXT_20);
    expect(await writeValue('Speed', 'String', 'Hi')).toBe('Confirmed');
    expect(getWrites(server)).toEqual([
      ['Speed.DATA.0', 'c20002004869'],
      ['Speed.LEN', 'c400010002000000'],
    ]);
  });

  test('is emptied through LEN alone', async () => {
    const { server, writeValue } = await connectSpeed(TEXT_20);
    await writeValue('Speed', 'String', '');
    expect(getWrites(server)).toEqual([['Speed.LEN', 'c400010000000000']]);
  });

  test('keeps its LEN when DATA is refused', async () => {
    const { server, writeValue } = await connectSpeed(defineStringType('Text18', 0x124, 18));
    expect(await writeValue('Speed', 'String', 'x'.repeat(19))).toBe(
      'Refused: ethernetIp.indexPastEnd',
    );
    expect(server.writeLog).toEqual([]);
  });

  test('is Unconfirmed when LEN is refused after DATA has changed', async () => {
    const { server, writeValue } = await connectSpeed(TEXT_20);
    server.interceptReply = (reply) =>
      server.writeLog.length === 2 ? parseHex('CD 00 0F 00') : reply;
    expect(await writeValue('Speed', 'String', 'Hi')).toBe('Unconfirmed: faults.notConfirmed');
  });
});
