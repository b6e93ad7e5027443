import { buildTag } from '../../../test/documentBuilders';
import { FakeClock } from '../../../test/FakeClock';
import { createSimulatedDriverFactory } from './createSimulatedDriverFactory';
import { simulatedDefinition } from './simulatedDefinition';
import { SIMULATED_STARTER_TAGS } from './starterTags';

let clock;
let createDriver;
let driver;

beforeEach(async () => {
  clock = new FakeClock();
  createDriver = createSimulatedDriverFactory({ clock });
  driver = createDriver();
  await driver.connect();
  await driver.readBatch([createTag('Signals.Sine')]);
});

function createTag(identifier, dataType) {
  const address = `ns=2;s=${identifier}`;
  return buildTag({
    address,
    dataType: dataType ?? simulatedDefinition.resolveAddress(address).dataTypes[0],
  });
}

async function readNode(identifier, dataType) {
  const tag = createTag(identifier, dataType);
  return (await driver.readBatch([tag])).results.get(tag.id);
}

const readValue = async (identifier) => (await readNode(identifier)).value;
const writeNode = (identifier, value, options) =>
  driver.write(createTag(identifier), value, options);

test('the signals follow the clock', async () => {
  await clock.advance(7500);
  expect([await readValue('Signals.Sine'), await readValue('Signals.Ramp')]).toEqual([100, 37.5]);
});

test.each([
  ['Memory.Setpoint', 500],
  ['Memory.Switch', true],
  ['Memory.Text', 'Recipe 7'],
])('%s keeps a written value across a reconnect', async (identifier, value) => {
  expect(await writeNode(identifier, value)).toEqual({ result: 'Confirmed' });
  await driver.close();
  driver = createDriver();
  await driver.connect();
  expect(await readValue(identifier)).toBe(value);
});

test.each([
  ['Signals.Missing', 'Float32', 'simulated.unknownNode'],
  ['Signals.Sine', 'Bool', 'simulated.wrongType'],
])('%s as %s is Bad', async (identifier, dataType, key) => {
  expect(await readNode(identifier, dataType)).toMatchObject({ quality: 'Bad', reason: { key } });
});

test('a value that the type of the tag cannot hold is Bad', async () => {
  await writeNode('Memory.Setpoint', 500);
  expect((await readNode('Memory.Setpoint', 'Int8')).quality).toBe('Bad');
});

test('a computed node refuses a write', async () => {
  expect(await writeNode('Signals.Sine', 1)).toMatchObject({
    result: 'Refused',
    reason: { key: 'simulated.readOnly' },
  });
});

test('a block reason refuses the write and keeps the value', async () => {
  const reason = { key: 'faults.notConnected' };
  expect(await writeNode('Memory.Setpoint', 1, { getBlockReason: () => reason })).toEqual({
    result: 'Refused',
    reason,
  });
  expect(await readValue('Memory.Setpoint')).toBe(50);
});

test('a closed driver refuses a write', async () => {
  await driver.close();
  expect((await writeNode('Memory.Setpoint', 1)).result).toBe('Refused');
});

test('every browsed node and starter tag reads Good', async () => {
  const groups = await driver.browse(null);
  const nodes = (await Promise.all(groups.map(({ id }) => driver.browse(id)))).flat();
  const tags = [...nodes.map((node) => node.tag), ...SIMULATED_STARTER_TAGS].map(buildTag);
  await clock.advance(30_000);
  const { results } = await driver.readBatch(tags);
  expect(new Set([...results.values()].map(({ quality }) => quality))).toEqual(new Set(['Good']));
});

test.each([
  ['Booster.Pressure_Setpoint', 7.5, 'Booster.Pressure', (value) => value > 6],
  ['Booster.Run', false, 'Booster.Flow', (value) => value < 0.05],
  ['Booster.P101_Tripped', true, 'Booster.P102_Running', (value) => value],
  ['Booster.Cooling', false, 'Booster.Bearing_Temp', (value) => value > 75],
  ['Booster.Inlet_Open', false, 'Booster.Level', (value) => value < 25],
  ['House.Car_Charging', true, 'House.Battery', (value) => value < 60],
  ['House.Window_Open', true, 'House.Room', (value) => value < 18],
  ['Mixer.Pump_Fault', true, 'Mixer.Pump_Running', (value) => !value],
])('writing %s = %s changes %s within 20 s', async (input, value, output, isChanged) => {
  expect(isChanged(await readValue(output))).toBe(false);
  await writeNode(input, value);
  await clock.advance(20_000);
  expect(isChanged(await readValue(output))).toBe(true);
});
