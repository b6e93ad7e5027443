import { once } from 'node:events';
import {
  DataType,
  MessageSecurityMode,
  SecurityPolicy,
  StatusCodes,
  Variant,
  VariantArrayType,
} from 'node-opcua';
import {
  addFolder,
  addVariable,
  DEMO_NAMESPACE_URI,
  startDemoOpcUaServer,
} from '../../dev/demo/opcUaServer';
import { buildTag } from '../documentBuilders';
import { formatHex } from '../hex';
import { buildOpcUaConnection, createTestClient } from '../servers/opcUaClient';

const READ = 631;
const WRITE = 673;
const BROWSE_NEXT = 533;
const TYPE_CASES = [
  ['Bool', 'Boolean', true],
  ['Int8', 'SByte', -128],
  ['UInt8', 'Byte', 255],
  ['Int16', 'Int16', -32_768],
  ['UInt16', 'UInt16', 65_535],
  ['Int32', 'Int32', -(2 ** 31)],
  ['UInt32', 'UInt32', 2 ** 32 - 1],
  ['Int64', 'Int64', -(2 ** 40)],
  ['UInt64', 'UInt64', 2 ** 52],
  ['Float32', 'Float', 1.5],
  ['Float64', 'Double', -0.1],
  ['String', 'String', 'Füllstand 水'],
];

let server;
let client;

function setScalar(name, dataType, value, statusCode) {
  server.namespace
    .findNode(`ns=2;s=Types.${name}`)
    .setValueFromSource({ dataType, value, arrayType: VariantArrayType.Scalar }, statusCode);
}

beforeAll(async () => {
  server = await startDemoOpcUaServer({
    host: '127.0.0.1',
    port: 0,
    isStill: true,
    serverOptions: {
      hostname: 'plc1.invalid',
      securityModes: [MessageSecurityMode.None, MessageSecurityMode.SignAndEncrypt],
      securityPolicies: [SecurityPolicy.None, SecurityPolicy.Basic256Sha256],
    },
  });
  const { namespace } = server;
  const types = addFolder(namespace, 'Types');
  const addNode = (name, fields) =>
    namespace.addVariable({
      organizedBy: types,
      browseName: name,
      nodeId: `s=Types.${name}`,
      ...fields,
    });
  for (const [, name] of TYPE_CASES) addNode(name, { dataType: name });
  addNode('Duration', { dataType: 'Duration', value: { dataType: DataType.Double, value: 5 } });
  addNode('Array', { dataType: 'Boolean', valueRank: 1 }).setValueFromSource({
    dataType: DataType.Boolean,
    arrayType: VariantArrayType.Array,
    value: [true, false],
  });
  const many = addFolder(namespace, 'Many');
  for (let index = 0; index < 2000; index += 1)
    addVariable(many, `V${index}`, DataType.Int32, index);
});
afterAll(() => server.close());
beforeEach(async () => {
  client = await createTestClient();
  setReadLimit(1000);
});
afterEach(() => client.close());

function setReadLimit(maxNodesPerRead) {
  server.server.engine.serverCapabilities.operationLimits.maxNodesPerRead = maxNodesPerRead;
}

function connect(params) {
  return client.connect(buildOpcUaConnection(server.port, params));
}

function buildNodeTag(name, dataType, fields) {
  return buildTag({ address: `ns=2;s=${name}`, dataType, ...fields });
}

function buildManyTags(length) {
  return Array.from({ length }, (_, index) => buildNodeTag(`Many.V${index}`, 'Int32'));
}

async function readTag(driver, tag) {
  return (await driver.readBatch([tag])).results.get(tag.id);
}

test('sockets go to the configured host, not to the advertised one', async () => {
  await connect({ securityMode: 'SignAndEncrypt' });
  expect(Buffer.concat(client.transport.receivedFrames).includes('plc1.invalid')).toBe(true);
  expect(client.transport.endpoints).toEqual(
    Array(2).fill({ host: '127.0.0.1', port: server.port }),
  );
});

test('close() ends the session on the server', async () => {
  const createdSession = once(server.server, 'create_session');
  const driver = await connect();
  const [session] = await createdSession;
  const closedSession = once(session, 'session_closed');
  await driver.close();
  expect((await closedSession)[2]).toBe('CloseSession');
});

test('an expired session fails the connection', async () => {
  const createdSession = once(server.server, 'create_session');
  const driver = await connect();
  server.server.engine.closeSession((await createdSession)[0].authenticationToken, true, 'Timeout');
  await expect(driver.readBatch([])).rejects.toMatchObject({ kind: 'session' });
  expect(client.failures).toMatchObject([{ reason: { key: 'opcUa.status.sessionExpired' } }]);
});

describe('reads', () => {
  test('500 tags take one request, and each gets its own value', async () => {
    const tags = buildManyTags(500);
    const driver = await connect();
    await driver.readBatch([]);
    const { results, requestCount } = await driver.readBatch(tags);
    expect(requestCount).toBe(1);
    expect(tags.map(({ id }) => results.get(id).value)).toEqual(tags.map((_, index) => index));
  });

  test.each([100, 0])('a limit of %i splits 250 tags into 100, 100 and 50', async (limit) => {
    setReadLimit(limit);
    const driver = await connect();
    await driver.readBatch([]);
    client.transport.sentFrames = [];
    await driver.readBatch(buildManyTags(250));
    const countNodes = (frame) => frame.toString('latin1').split('Many.').length - 1;
    expect(client.transport.listRequests(READ).map(countNodes)).toEqual([100, 100, 50]);
  });

  test('a request that the server finds too large is halved, and stays so', async () => {
    const driver = await connect();
    await driver.readBatch([]);
    const tags = buildManyTags(200);
    setReadLimit(100);
    expect((await driver.readBatch(tags)).results.get(tags[199].id).value).toBe(199);
    expect((await driver.readBatch(tags)).requestCount).toBe(2);
  });

  test('no tags still get a response', async () => {
    expect(await (await connect()).readBatch([])).toEqual({ results: new Map(), requestCount: 1 });
  });

  test.each([
    ['Nothing', 'Int16', 'opcUa.status.unknownNode'],
    ['Tank', 'Int16', 'opcUa.status.notVariable'],
    ['Pump.Name', 'Int16', 'opcUa.value.wrongType'],
    ['Pump.Speed', 'Bool', 'opcUa.value.wrongType'],
    ['Pump.Speed', 'UInt8', 'opcUa.value.wrongType'],
    ['Types.Array', 'Bool', 'opcUa.value.wrongType'],
  ])('%s as %s is Bad, and its neighbor stays Good', async (name, dataType, key) => {
    const tags = [buildNodeTag(name, dataType), buildNodeTag('Many.V7', 'Int32')];
    const { results } = await (await connect()).readBatch(tags);
    expect(results.get(tags[0].id)).toMatchObject({ quality: 'Bad', reason: { key } });
    expect(results.get(tags[1].id)).toEqual({ quality: 'Good', value: 7 });
  });

  test('an uncertain status keeps its value', async () => {
    setScalar('Double', DataType.Double, 3, StatusCodes.UncertainLastUsableValue);
    expect(await readTag(await connect(), buildNodeTag('Types.Double', 'Float64'))).toMatchObject({
      quality: 'Uncertain',
      value: 3,
    });
  });

  test('NaN is Bad', async () => {
    setScalar('Double', DataType.Double, NaN);
    const result = await readTag(await connect(), buildNodeTag('Types.Double', 'Float64'));
    expect(result).toEqual({ quality: 'Bad', reason: { key: 'opcUa.value.notFinite' } });
  });
});

describe('writes', () => {
  test.each(TYPE_CASES)('%s is written and read back', async (dataType, name, value) => {
    const driver = await connect();
    const tag = buildNodeTag(`Types.${name}`, dataType);
    expect(await driver.write(tag, value)).toEqual({ result: 'Confirmed' });
    expect(await readTag(driver, tag)).toEqual({ quality: 'Good', value });
  });

  test('the node’s type is sent, with no status or timestamp', async () => {
    await (await connect()).write(buildNodeTag('Tank.LevelSetpoint', 'Float64'), 50);
    expect(formatHex(client.transport.listRequests(WRITE)[0].subarray(-6))).toBe(
      '01 0A 00 00 48 42',
    );
  });

  test.each([
    ['Pump.Speed', 'Int32', 40_000],
    ['Pump.Speed', 'Float32', 1.5],
    ['Pump.Speed', 'Bool', true],
    ['Types.Array', 'Bool', true],
    ['Nothing', 'Int16', 1],
  ])('%s as %s refuses %s without a request', async (name, dataType, value) => {
    const outcome = await (await connect()).write(buildNodeTag(name, dataType), value);
    expect(outcome.result).toBe('Refused');
    expect(client.transport.listRequests(WRITE)).toEqual([]);
  });

  test('a read-only node is Refused with the server’s reason', async () => {
    expect(await (await connect()).write(buildNodeTag('Tank.Level', 'Float32'), 1)).toMatchObject({
      result: 'Refused',
      reason: { key: 'opcUa.status.readOnly' },
    });
  });

  test.each(['BadInternalError', 'BadUnexpectedError', 'BadDeviceFailure'])(
    '%s is Unconfirmed, since the server may have failed after the write',
    async (name) => {
      const get = () => new Variant({ dataType: DataType.Boolean, value: false });
      server.namespace.addVariable({
        browseName: name,
        nodeId: `s=${name}`,
        dataType: 'Boolean',
        minimumSamplingInterval: 100,
        value: { get, set: () => StatusCodes[name] },
      });
      const outcome = await (await connect()).write(buildNodeTag(name, 'Bool'), true);
      expect(outcome.result).toBe('Unconfirmed');
    },
  );

  test('after a refusal, the next write uses the type that the node has now', async () => {
    const folder = addFolder(server.namespace, 'Edited');
    const variable = addVariable(folder, 'Jog', DataType.Int16, 0);
    const [driver, tag] = [await connect(), buildNodeTag('Edited.Jog', 'Int16')];
    await driver.write(tag, 1);
    server.namespace.deleteNode(variable);
    addVariable(folder, 'Jog', DataType.Int32, 1);
    const outcomes = [await driver.write(tag, 0), await driver.write(tag, 0)];
    expect(outcomes.map(({ result }) => result)).toEqual(['Refused', 'Confirmed']);
  });

  test('a write with no response is Unconfirmed and sent once', async () => {
    const { clock } = client;
    const driver = await connect();
    const tag = buildNodeTag('Many.V1999', 'Int32');
    await readTag(driver, tag);
    client.transport.alterFrame = () => [];
    const outcome = driver.write(tag, 1);
    await clock.advance(5000);
    expect((await outcome).result).toBe('Unconfirmed');
    expect(client.transport.listRequests(WRITE)).toHaveLength(1);
    expect(clock.timerCount).toBe(0);
  });

  test.each(['None', 'SignAndEncrypt'])(
    'a long string is chunked both ways in mode %s',
    async (securityMode) => {
      client.transport.alterFrame = (frame) => {
        if (frame.toString('latin1', 0, 3) === 'ACK') frame.writeUInt32LE(8192, 12);
        return [frame];
      };
      const driver = await connect({ securityMode });
      const tag = buildNodeTag('Types.String', 'String');
      const text = securityMode.padEnd(150_000, 'abcdefg');
      expect(await driver.write(tag, text)).toEqual({ result: 'Confirmed' });
      expect((await readTag(driver, tag)).value).toBe(text);
      expect(Math.max(...client.transport.sentFrames.map(({ length }) => length))).toBe(8192);
      expect(client.transport.receivedFrames.some((frame) => frame.includes('MSGC'))).toBe(true);
    },
  );
});

describe('namespaces', () => {
  test('an absent URI is Bad and refuses writes, although its old index exists', async () => {
    const driver = await connect();
    const tag = buildNodeTag('Pump.Speed', 'Int16', { namespaceUri: 'urn:gone' });
    const reason = { key: 'opcUa.value.namespaceMissing' };
    expect(await readTag(driver, tag)).toMatchObject({ quality: 'Bad', reason });
    expect(await driver.write(tag, 1)).toMatchObject({ result: 'Refused', reason });
    expect(client.transport.listRequests(WRITE)).toEqual([]);
  });

  test('the first scan is sent before the namespaces are known, and not repeated', async () => {
    const driver = await connect();
    const tag = buildNodeTag('Many.V7', 'Int32', { namespaceUri: DEMO_NAMESPACE_URI });
    const result = readTag(driver, tag);
    expect(client.transport.listRequests(READ)).toHaveLength(2);
    expect([(await result).value, client.transport.listRequests(READ).length]).toEqual([7, 2]);
  });

  test('a URI that moves to another index between sessions is followed', async () => {
    const otherUri = DEMO_NAMESPACE_URI.replace(/.$/, '2');
    const other = server.namespace.addressSpace.registerNamespace(otherUri);
    other
      .addVariable({ browseName: 'V7', nodeId: 's=Many.V7', dataType: 'Int32' })
      .setValueFromSource({ dataType: DataType.Int32, value: 777 });
    const tag = buildNodeTag('Many.V7', 'Int32', { namespaceUri: DEMO_NAMESPACE_URI });
    expect((await readTag(await connect(), tag)).value).toBe(7);

    client.transport.alterFrame = (frame) => {
      const offsets = [frame.indexOf(DEMO_NAMESPACE_URI), frame.indexOf(otherUri)];
      if (offsets[0] >= 0)
        [otherUri, DEMO_NAMESPACE_URI].forEach((uri, index) => frame.write(uri, offsets[index]));
      return [frame];
    };
    expect((await readTag(await connect(), tag)).value).toBe(777);
  });
});

describe('browsing', () => {
  test('variables carry the server’s type, access and namespace', async () => {
    const driver = await connect();
    const tank = (await driver.browse(null)).find(({ name }) => name === 'Tank');
    const children = await driver.browse(tank.id);
    expect(children[0].tag).toEqual({
      name: 'Level',
      address: 'ns=2;s=Tank.Level',
      dataType: 'Float32',
      description: 'Fill level in %',
      namespaceUri: DEMO_NAMESPACE_URI,
      isReadOnlyOnDevice: true,
    });
    expect(children.find(({ name }) => name === 'LevelSetpoint').tag.isReadOnlyOnDevice).toBe(
      false,
    );
  });

  test('a derived type resolves to its built-in type, and an array is no tag', async () => {
    const children = await (await connect()).browse('ns=2;s=Types');
    expect(children.find(({ name }) => name === 'Duration').tag.dataType).toBe('Float64');
    expect(children.find(({ name }) => name === 'Array')).toEqual({
      id: expect.any(String),
      name: 'Array',
      hasChildren: true,
      typeName: 'Boolean[]',
    });
  });

  test('2,000 children arrive completely, through a continuation point', async () => {
    const children = await (await connect()).browse('ns=2;s=Many');
    expect(new Set(children.map(({ tag }) => tag.address)).size).toBe(2000);
    expect(client.transport.listRequests(BROWSE_NEXT).length).toBeGreaterThan(0);
  });

  test('a canceled browse releases its continuation point', async () => {
    const controller = new AbortController();
    const browsing = (await connect()).browse('ns=2;s=Many', controller.signal);
    controller.abort();
    await expect(browsing).rejects.toMatchObject({ reason: { key: 'opcUa.browse.canceled' } });
    const requests = client.transport.listRequests(BROWSE_NEXT);
    // The request ends with a null additional header, the release flag and a count of 1.
    expect(requests.map(formatHex)).toEqual([expect.stringContaining('00 00 00 01 01 00 00 00')]);
  });

  test('an unknown parent is refused, and the session goes on', async () => {
    const driver = await connect();
    await expect(driver.browse('ns=2;s=Nothing')).rejects.toMatchObject({
      reason: { key: 'opcUa.status.unknownNode' },
    });
    expect(client.failures).toEqual([]);
  });
});

test('an absurd chunk length closes the channel at its header', async () => {
  const driver = await connect();
  client.transport.alterFrame = () => [Buffer.from('MSGF\xff\xff\xff\x7f', 'latin1')];
  await expect(driver.readBatch([])).rejects.toThrow('chunk length must be in');
  expect(client.transport.openSocketCount).toBe(0);
});
