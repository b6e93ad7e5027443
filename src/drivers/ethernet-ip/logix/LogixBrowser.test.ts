import { parseHex } from '../../../../test/hex';
import { connectLogix } from '../../../../test/servers/ethernetIpFixture';
import { defineStringType, STRING } from '../../../../test/servers/logixMemory';

const motorType = {
  name: 'MotorData',
  handle: 0x101,
  members: {
    ZZZZZZZZZZMotorData0: { type: 'SINT' },
    Running: { type: 'BOOL' },
    Speed: { type: 'REAL' },
    Faults: { type: 'BOOL', dimensions: [32] },
    Label: { type: defineStringType('Text20', 0x102, 20) },
  },
};

const tags = {
  Speed: { type: 'DINT' },
  name: { type: STRING, access: 'Read' },
  Motors: { type: motorType, dimensions: [2] },
  Log: { type: 'INT', dimensions: [25_000] },
  Matrix: { type: 'REAL', dimensions: [2, 2] },
  'Local:1:I': { type: motorType, access: 'Read' },
  'Program:Main.Step': { type: 'INT' },
  'Program:Main.Routine:Start': { type: 'DINT' },
  'Map:Local': { type: 'DINT' },
  __DEFVAL_0001: { type: 'DINT' },
  Internal: { type: 'DINT', isSystem: true },
  Secret: { type: 'DINT', access: 'None' },
};

async function browse(parentId) {
  const { driver } = await connectLogix({ tags });
  return driver.browse(parentId);
}

const getNames = (nodes) => nodes.map(({ name }) => name);

test('the root lists programs, then tags by name, and hides system tags', async () => {
  expect((await browse(null)).map(({ name, typeName }) => [name, typeName])).toEqual([
    ['Program:Main', undefined],
    ['Local:1:I', 'MotorData'],
    ['Log', 'INT[25000]'],
    ['Matrix', 'REAL[2,2]'],
    ['Motors', 'MotorData[2]'],
    ['name', 'STRING'],
    ['Speed', 'DINT'],
  ]);
});

test('a program lists its tags with their scope in the address', async () => {
  const address = 'Program:Main.Step';
  expect(await browse('Program:Main')).toEqual([
    {
      id: address,
      name: 'Step',
      typeName: 'INT',
      hasChildren: false,
      tag: { name: address, address, dataType: 'Int16' },
    },
  ]);
});

test('a structure lists its visible members, and a string type is one value', async () => {
  expect(
    (await browse('Motors[1]')).map(({ id, typeName, tag }) => [id, typeName, tag?.dataType]),
  ).toEqual([
    ['Motors[1].Running', 'BOOL', 'Bool'],
    ['Motors[1].Speed', 'REAL', 'Float32'],
    ['Motors[1].Faults', 'BOOL[32]', undefined],
    ['Motors[1].Label', 'Text20', 'String'],
  ]);
});

test.each([
  ['a predefined type hides', 0xf83, ['PRE']],
  ['a user-defined type shows', 0x183, ['Control', 'PRE']],
])('%s a member named Control', async (_name, handle, expected) => {
  const type = {
    name: 'Delay',
    handle,
    members: { Control: { type: 'DINT' }, PRE: { type: 'DINT' } },
  };
  const { driver } = await connectLogix({ tags: { Delay: { type } } });
  expect(getNames(await driver.browse('Delay'))).toEqual(expected);
});

test('members of a read-only tag are read-only', async () => {
  expect((await browse('Local:1:I'))[0].tag.isReadOnlyOnDevice).toBe(true);
});

test('an array with two dimensions lists every element', async () => {
  expect(getNames(await browse('Matrix'))).toEqual([
    'Matrix[0,0]',
    'Matrix[0,1]',
    'Matrix[1,0]',
    'Matrix[1,1]',
  ]);
});

test('a large array is listed in nested ranges', async () => {
  const { driver } = await connectLogix({ tags });
  const ranges = await driver.browse('Log');
  expect(getNames(ranges)).toEqual([
    'Log[0] … [9999]',
    'Log[10000] … [19999]',
    'Log[20000] … [24999]',
  ]);
  const elements = await driver.browse((await driver.browse(ranges[2].id)).at(-1).id);
  expect([elements.length, elements.at(-1).tag.address]).toEqual([100, 'Log[24999]']);
});

test('every value below a structure array can be read as listed', async () => {
  const { driver, readValues } = await connectLogix({ tags });
  const dataTypes = {};
  for (const nodes = await driver.browse('Motors'); nodes.length > 0;) {
    const { id, tag } = nodes.pop();
    if (tag) dataTypes[tag.address] = tag.dataType;
    else nodes.push(...(await driver.browse(id)));
  }
  const values = Object.values(await readValues(dataTypes));
  expect(values.filter((value) => typeof value !== 'object')).toHaveLength(2 * 35);
});

test('a list and a template that span several replies are complete', async () => {
  const members = Object.fromEntries(
    Array.from({ length: 200 }, (_, index) => [`Value_${index}`, { type: 'DINT' }]),
  );
  const wide = { type: { name: 'Wide', handle: 0x103, members } };
  const { driver } = await connectLogix({ tags: { ...members, wide }, hasLargeForwardOpen: false });
  expect(await driver.browse(null)).toHaveLength(201);
  expect(getNames(await driver.browse('wide'))).toEqual(Object.keys(members));
});

test('firmware without the External Access attribute is listed', async () => {
  const { server, driver } = await connectLogix({ tags: { Speed: { type: 'DINT' } } });
  server.interceptReply = (reply, request) =>
    request.at(-2) === 10 ? parseHex('D5 00 14 00') : reply;
  expect(getNames(await driver.browse(null))).toEqual(['Speed']);
});

test('a refused template does not hide the other tags', async () => {
  const { server, driver } = await connectLogix({ tags });
  server.interceptReply = (reply, request) =>
    request[0] === 0x03 ? parseHex('83 00 0F 00') : reply;
  expect(await driver.browse(null)).toHaveLength(7);
});

test.each([
  ['D5 00 08 00', 'logix.browseUnsupported'],
  ['D5 00 06 00', 'faults.protocol'],
  ['D5 00 00 00 01 00 00 00 FF', 'faults.protocol'],
])('the reply %s rejects with %s and keeps the connection', async (listReply, key) => {
  const { server, driver, readValues } = await connectLogix({ tags });
  server.interceptReply = (reply, request) => (request[0] === 0x55 ? parseHex(listReply) : reply);
  await expect(driver.browse(null)).rejects.toMatchObject({ reason: { key } });
  expect(await readValues({ Speed: 'Int32' })).toEqual({ Speed: 0 });
});

test('an aborted listing sends no further request', async () => {
  const { server, driver } = await connectLogix({ tags });
  const controller = new AbortController();
  const nodes = driver.browse(null, controller.signal);
  controller.abort();
  await expect(nodes).rejects.toMatchObject({ reason: { key: 'logix.browseCancelled' } });
  expect(server.requests).toHaveLength(1);
});
