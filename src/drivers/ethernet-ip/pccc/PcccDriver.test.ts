import fc from 'fast-check';
import { formatHex, parseHex } from '../../../../test/hex';
import { createClient, createTags, getValues } from '../../../../test/servers/ethernetIpClient';
import { connectPccc, waitUntil, WORKLOAD } from '../../../../test/servers/ethernetIpFixture';

const REPLY_STATUS_OFFSET = 12;

function createRange(file, count, dataType) {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`${file}:${index}`, dataType]),
  );
}

/** Answers every command with the given STS and the bytes that follow the transaction number. */
function refuseWith(server, status, ...data) {
  server.interceptReply = (reply) => {
    const header = Buffer.from(reply.subarray(0, REPLY_STATUS_OFFSET + 3));
    header[REPLY_STATUS_OFFSET] = status;
    return Buffer.of(...header, ...data);
  };
}

describe('reading', () => {
  test('the default connection sends Execute PCCC with no route', async () => {
    const { server, readValues } = await connectPccc({ files: { N7: 1 } });
    server.files.N7.writeInt16LE(500);
    expect(await readValues({ 'N7:0': 'Int16' })).toEqual({ 'N7:0': 500 });
    expect(formatHex(server.requests[0])).toMatch(
      /^4B 02 20 67 24 01 07 37 13( ..){4} 0F 00 01 00 A2 02 07 89 00 00$/,
    );
  });

  test('a configured route wraps the command in Unconnected Send', async () => {
    const params = { cipPath: '1,3' };
    const { server, readValues } = await connectPccc({ files: { N7: 1 } }, { params });
    expect(await readValues({ 'N7:0': 'Int16' })).toEqual({ 'N7:0': 0 });
    expect(formatHex(server.requests[0])).toMatch(
      /^52 02 20 06 24 01 0A 05 17 00 4B .* A2 02 07 89 00 00 00 01 00 01 03$/,
    );
  });

  test.each([
    ['N7:254', 'Int16', 'A2 02 07 89 FE 00'],
    ['N7:255', 'Int16', 'A2 02 07 89 FF FF 00 00'],
    ['N255:0', 'Int16', 'A2 02 FF FF 00 89 00 00'],
    ['B3/17', 'Bool', 'A2 02 03 85 01 00'],
    ['T4:2.ACC', 'Int16', 'A2 06 04 86 02 00'],
    ['I:2.1/3', 'Bool', 'A2 02 01 8C 02 01'],
    ['I:0/17', 'Bool', 'A2 02 01 8C 00 01'],
    ['O:0/0', 'Bool', 'A2 02 00 8B 00 00'],
  ])('%s as %s is read with %s', async (address, dataType, expected) => {
    const { readValues, takeRequests } = await connectPccc({ files: {} });
    await readValues({ [address]: dataType });
    expect(takeRequests()).toEqual([expected]);
  });

  test.each([
    ['B3', '00 00 02 00', 'Bool', { 'B3/17': true, 'B3:1/1': true, 'B3/1': false }],
    ['L9', '00 00 10 00', 'Bool', { 'L9:0/20': true, 'L9:0/4': false }],
    ['L9', 'FE FF FF FF', 'Int32', { 'L9:0': -2 }],
    ['F8', '00 00 C0 3F', 'Float32', { 'F8:0': 1.5 }],
    ['T4', '00 A0 64 00 2A 00', 'Bool', { 'T4:0.EN': true, 'T4:0.TT': false, 'T4:0/DN': true }],
    ['T4', '00 A0 64 00 2A 00', 'Int16', { 'T4:0.PRE': 100, 'T4:0.ACC': 42 }],
    ['I1:2', '00 00 08 00', 'Bool', { 'I:2.1/3': true, 'I:2.0/3': false }],
    ['ST9', '05 00 45 48 4C 4C 00 4F', 'String', { 'ST9:0': 'HELLO' }],
    ['ST9', '53 00', 'String', { 'ST9:0': { bad: 'pccc.stringLengthInvalid' } }],
  ])('file %s with %s decodes as %s', async (file, content, dataType, expected) => {
    const { server, readValues } = await connectPccc({ files: { [file]: 2 } });
    server.files[file].set(parseHex(content));
    const tags = Object.fromEntries(Object.keys(expected).map((address) => [address, dataType]));
    expect(await readValues(tags)).toEqual(expected);
  });

  test.each([
    ['N7', 150, 'Int16', [200, 100]],
    ['ST9', 3, 'String', [168, 84]],
  ])('%s with %d elements is split at element boundaries', async (file, count, dataType, sizes) => {
    const { readValues, takeRequests } = await connectPccc({ files: { [file]: count } });
    await readValues(createRange(file, count, dataType));
    expect(takeRequests().map((request) => parseHex(request)[1])).toEqual(sizes);
  });

  test('a reply with too little data makes its tags Bad', async () => {
    const { server, readValues } = await connectPccc({ files: { N7: 2 } });
    server.interceptReply = (reply) => reply.subarray(0, -2);
    const bad = { bad: 'pccc.wrongReplySize' };
    expect(await readValues(createRange('N7', 2, 'Int16'))).toEqual({ 'N7:0': bad, 'N7:1': bad });
  });

  test('each I/O slot has its own request, and a refused one has no fallback', async () => {
    const { readValues, takeRequests } = await connectPccc({ files: { 'I1:1': 1 } });
    expect(await readValues({ 'I:1.0': 'Int16', 'I:2.0': 'Int16' })).toEqual({
      'I:1.0': 0,
      'I:2.0': { bad: 'pccc.copyIo' },
    });
    expect(takeRequests()).toEqual(['A2 02 01 8C 01 00', 'A2 02 01 8C 02 00']);
  });

  test('a tag past the end of the file is the only Bad one, and the split is cached', async () => {
    const { driver, takeRequests } = await connectPccc({ files: { N7: 10 } });
    const tags = createTags({ 'N7:8': 'Int16', 'N7:9': 'Int16', 'N7:10': 'Int16' });
    const expected = { 'N7:8': 0, 'N7:9': 0, 'N7:10': { bad: 'pccc.status.addressRefused' } };
    expect(getValues(await driver.readBatch(tags))).toEqual(expected);
    takeRequests();
    expect(getValues(await driver.readBatch(tags))).toEqual(expected);
    expect(takeRequests().map((request) => parseHex(request)[1])).toEqual([2, 2, 2]);
  });

  test('a processor with an 82-byte limit is read in smaller ranges', async () => {
    const { readValues } = await connectPccc({ files: { N7: 100 }, maxDataByteCount: 82 });
    const values = await readValues(createRange('N7', 100, 'Int16'));
    expect(Object.values(values)).toEqual(Array(100).fill(0));
  });

  test('an address that is not valid is Bad while the processor is still asked', async () => {
    const { readValues, takeRequests } = await connectPccc({ files: {} });
    expect(await readValues({ Speed: 'Int16' })).toEqual({ Speed: { bad: 'pccc.invalidAddress' } });
    expect(takeRequests()).toEqual(['A2 02 02 84 00 00']);
  });

  test('a tag and its scale factor are read in one request', async () => {
    const { driver, takeRequests } = await connectPccc({ files: { N7: 200 } });
    const tags = createTags({ 'N7:0': 'Int16', 'N7:99': 'Int16', 'N7:100': 'Int16' });
    tags[1].scaleFactorTagId = 'N7:100';
    await driver.readBatch(tags);
    expect(takeRequests()).toEqual(['A2 02 07 89 00 00', 'A2 04 07 89 63 00']);
  });
});

describe('statuses', () => {
  test.each([
    [[0xf0, 0x06], 'pccc.status.addressMissing'],
    [[0xf0, 0x0b], 'pccc.status.accessDenied'],
    [[0x70], 'pccc.status.programMode'],
    [[0xf0, 0x55], 'pccc.status.unknown'],
  ])('status %j makes the tag Bad with %s', async (status, bad) => {
    const { server, readValues } = await connectPccc({ files: { N7: 1 } });
    refuseWith(server, ...status);
    expect(await readValues({ 'N7:0': 'Int16' })).toEqual({ 'N7:0': { bad } });
  });

  test('a reply with an earlier transaction number is discarded', async () => {
    const { server, readValues } = await connectPccc({ files: { N7: 1 } });
    let firstReply;
    server.interceptReply = (reply) => (firstReply = reply);
    await readValues({ 'N7:0': 'Int16' });
    server.files.N7.writeInt16LE(7);
    server.interceptReply = (reply) => [firstReply, reply];
    expect(await readValues({ 'N7:0': 'Int16' })).toEqual({ 'N7:0': 7 });
  });

  test.each([
    ['CB 00 08 00', 'pccc.useLogix'],
    ['D2 00 01 01 04 02', 'ethernetIp.noController'],
    ['CB 00 00 00 07 37 13 00 00 00 00 4F 30 01 00', 'pccc.status.processorMissing'],
    ['CB 00 00 00 07 37 13 00 00 00 00 0F 00 01 00 F4 01', 'faults.protocol'],
  ])('the reply %s fails the connection with %s', async (reply, key) => {
    const { server, readValues } = await connectPccc({ files: { N7: 1 } });
    server.interceptReply = () => parseHex(reply);
    await expect(readValues({ 'N7:0': 'Int16' })).rejects.toMatchObject({ reason: { key } });
  });
});

describe('writing', () => {
  const files = { N7: 301, B3: 2, T4: 3, F8: 1, L9: 1, ST10: 1, 'O0:0': 1 };

  test.each([
    ['N7:300/0', 'Bool', true, 'AB 02 07 89 FF 2C 01 00 01 00 01 00'],
    ['N7:255', 'Int16', -2, 'AA 02 07 89 FF FF 00 00 FE FF'],
    ['B3:1/1', 'Bool', true, 'AB 02 03 85 01 00 02 00 02 00'],
    ['B3:1/1', 'Bool', false, 'AB 02 03 85 01 00 02 00 00 00'],
    ['T4:2.PRE', 'Int16', 100, 'AA 02 04 86 02 01 64 00'],
    ['F8:0', 'Float32', 1.5, 'AA 04 08 8A 00 00 00 00 C0 3F'],
    ['L9:0', 'Int32', 70_000, 'AA 04 09 91 00 00 70 11 01 00'],
    ['ST10:0', 'String', 'HELLO', `AA 54 0A 8D 00 00 05 00 45 48 4C 4C 00 4F${' 00'.repeat(76)}`],
  ])('%s as %s = %j sends one command', async (address, dataType, value, expected) => {
    const { writeValue, takeRequests } = await connectPccc({ files });
    expect(await writeValue(address, dataType, value)).toBe('Confirmed');
    expect(takeRequests()).toEqual([expected]);
  });

  test('a bit write keeps the other 15 bits', async () => {
    const { server, writeValue } = await connectPccc({ files });
    server.files.B3.writeUInt16LE(0x00f0, 2);
    await writeValue('B3:1/1', 'Bool', true);
    expect(server.files.B3.readUInt16LE(2)).toBe(0x00f2);
    await writeValue('B3:1/1', 'Bool', false);
    expect(server.files.B3.readUInt16LE(2)).toBe(0x00f0);
  });

  test.each([
    ['L9:0/20', 'Bool', true, 'pccc.longBitReadOnly'],
    ['O:0/0', 'Bool', true, 'pccc.ioReadOnly'],
    ['T4:2.PRE', 'Int16', -1, 'pccc.negativeValue'],
    ['N7:0', 'Int16', 40_000, 'faults.valueDoesNotFit'],
    ['N7:0', 'Float32', 1, 'pccc.wrongDataType'],
    ['ST10:0', 'String', 'x'.repeat(83), 'ethernetIp.textTooLong'],
    ['ST10:0', 'String', '€', 'ethernetIp.textNotLatin1'],
  ])('%s as %s = %j is refused with no request', async (address, dataType, value, key) => {
    const { writeValue, takeRequests } = await connectPccc({ files });
    expect(await writeValue(address, dataType, value)).toBe(`Refused: ${key}`);
    expect(takeRequests()).toEqual([]);
  });

  test.each([
    [0x60, 'Refused: pccc.status.protection'],
    [0x05, 'Unconfirmed: faults.notConfirmed'],
  ])('status %d ends a write as %s', async (status, expected) => {
    const { server, writeValue } = await connectPccc({ files });
    refuseWith(server, status);
    expect(await writeValue('N7:0', 'Int16', 5)).toBe(expected);
  });

  test('a write while disconnected is refused and not sent after a reconnect', async () => {
    const { server, driver, writeValue } = await connectPccc({ files });
    await driver.close();
    expect(await writeValue('N7:0', 'Int16', 5)).toBe('Refused: faults.notConnected');
    const client = createClient('Pccc', server.port);
    await client.driver.connect();
    expect(await client.readValues({ 'N7:0': 'Int16' })).toEqual({ 'N7:0': 0 });
    await client.driver.close();
    expect(server.writeLog).toEqual([]);
  });

  test('a timeout leaves the sent write Unconfirmed and refuses the queued one', async () => {
    const { server, clock, writeValue } = await connectPccc({ files });
    server.interceptReply = () => [];
    const outcomes = Promise.all([writeValue('N7:0', 'Int16', 5), writeValue('N7:1', 'Int16', 6)]);
    await waitUntil(() => server.writeLog.length > 0);
    await clock.advance(5000);
    expect(await outcomes).toEqual([
      'Unconfirmed: faults.notConfirmed',
      'Refused: faults.notConnected',
    ]);
    await waitUntil(() => server.socketCount === 0);
    expect(server.writeLog).toHaveLength(1);
  });

  test('a write goes ahead of the rest of a scan', async () => {
    const { readValues, writeValue, takeRequests } = await connectPccc({ files });
    await Promise.all([
      readValues(createRange('N7', 300, 'Int16')),
      writeValue('F8:0', 'Float32', 1),
    ]);
    expect(takeRequests().map((request) => request.slice(0, 2))).toEqual(['A2', 'AA', 'A2', 'A2']);
  });
});

describe('a scan of 500 tags', () => {
  const letters = { Bool: 'B', Int16: 'N', Int32: 'L', Float32: 'F' };
  const filesByType = {
    Bool: [10, 11],
    Int16: [12, 13, 14, 15],
    Int32: [16, 17],
    Float32: [18, 19, 20, 21],
  };
  const files = Object.fromEntries(
    Object.entries(filesByType).flatMap(([dataType, numbers]) =>
      numbers.map((number) => [`${letters[dataType]}${number}`, 255]),
    ),
  );

  async function countRequests(getAddresses) {
    const { driver } = await connectPccc({ files });
    const entries = WORKLOAD.flatMap(([dataType, count]) =>
      getAddresses(dataType, count).map((address) => [`${letters[dataType]}${address}`, dataType]),
    );
    const batch = await driver.readBatch(createTags(Object.fromEntries(entries)));
    expect([...batch.results.values()].filter(({ quality }) => quality === 'Good')).toHaveLength(
      500,
    );
    return batch.requestCount;
  }

  test('takes at most 8 requests when dense', async () => {
    const requestCount = await countRequests((dataType, count) =>
      Array.from(
        { length: count },
        (_, index) => `${filesByType[dataType][0]}${dataType === 'Bool' ? '/' : ':'}${index}`,
      ),
    );
    expect(requestCount).toBeLessThanOrEqual(8);
  });

  test('takes at most 48 requests when scattered over 12 files', async () => {
    const requestCount = await countRequests((dataType, count) => {
      const elements = filesByType[dataType].flatMap((number) =>
        Array.from(
          { length: 255 },
          (_, index) => `${number}:${index}${dataType === 'Bool' ? '/3' : ''}`,
        ),
      );
      return fc.sample(fc.shuffledSubarray(elements, { minLength: count, maxLength: count }), 1)[0];
    });
    expect(requestCount).toBeLessThanOrEqual(48);
  });
});
