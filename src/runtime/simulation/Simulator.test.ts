import {
  buildRunDocument,
  buildTags,
  createTestRuntime,
  startTestSession,
} from '../../../test/createTestRuntime';
import { buildConnection, buildWidget } from '../../../test/documentBuilders';
import { indexTags } from '../../domain/documentQueries';

function buildSimulationDocument() {
  const document = buildRunDocument({ level: { scaleMul: 0.1 }, jog: { dataType: 'Bool' } });
  document.panels[0].widgets.push(buildWidget({ bindings: { series1: 'level' } }));
  return document;
}

async function startSimulation(document = buildSimulationDocument()) {
  const testRuntime = createTestRuntime();
  const { simulation } = testRuntime.runtime;
  await simulation.setSimulating('project', 'plc', true);
  const run = await startTestSession(document, testRuntime);
  const getEntry = (tagId) => indexTags(document.connections).get(tagId);
  const setSignal = (tagId, signal) => simulation.setSignal('project', getEntry(tagId), signal);
  return { ...run, simulation, getEntry, setSignal };
}

test('after a restart a simulated connection runs offline and opens no socket', async () => {
  const { deviceState } = await startSimulation();
  const restarted = createTestRuntime(deviceState);
  const { device, clock, isOnline, getStatus } = await startTestSession(
    buildSimulationDocument(),
    restarted,
  );
  isOnline.set(false);
  await clock.advance(1000);
  expect(getStatus()).toMatchObject({ state: 'Connected', isSimulating: true });
  expect(device.drivers).toEqual([]);
});

test('a control writes to memory, and its event is marked', async () => {
  const { session, clock, events } = await startSimulation();
  await session.writeTag({ tagId: 'level', value: 12.5 });
  await clock.advance(50);
  expect(session.getValue('level').value).toBe(12.5);
  expect(events).toMatchObject([{ kind: 'write', isSimulated: true }]);
});

test.each([
  ['ramp', [20, 30, 40, 10]],
  ['sine', [30, 50, 30, 10]],
])('a %s moves between its limits in displayed units', async (kind, expectedValues) => {
  const { session, clock, setSignal } = await startSimulation();
  setSignal('level', { kind, min: 10, max: 50, periodSeconds: 2 });
  await clock.advance(2000);
  expect(
    session.trends
      .getSamples('level')
      .slice(1)
      .map(({ v }) => v),
  ).toEqual(expectedValues);
});

test.each([
  { kind: 'value', value: 1e9 },
  { kind: 'value', value: 'text' },
  { kind: 'sine', min: 0, max: 1, periodSeconds: 0 },
])('the signal %j is refused and changes nothing', async (signal) => {
  const { simulation, getEntry, setSignal } = await startSimulation();
  expect(setSignal('level', signal)).not.toBeNull();
  expect(simulation.getTagState('project', getEntry('level')).signal).toBeNull();
});

test.each(['Bad', 'Uncertain'])('a tag can be made %s', async (quality) => {
  const { session, clock, simulation, getEntry } = await startSimulation();
  simulation.setQuality('project', getEntry('level'), quality);
  await clock.advance(500);
  expect(session.getValue('level').quality).toBe(quality);
});

test('simulated values never reach the history hook or the trend of the device', async () => {
  const { session, clock, simulation, setSignal } = await startSimulation();
  const samples = [];
  session.subscribeToSamples((batch) => samples.push(...batch));
  setSignal('level', { kind: 'value', value: 99 });
  await clock.advance(1000);
  await simulation.setSimulating('project', 'plc', false);
  await clock.advance(0);
  expect(samples).toMatchObject([{ v: 0 }]);
  expect(session.trends.getSamples('level')).toMatchObject([{ v: 0 }]);
});

test('a trend drops its simulated samples though the device gives no value', async () => {
  const { session, clock, isOnline, simulation, setSignal } = await startSimulation();
  setSignal('level', { kind: 'value', value: 99 });
  await clock.advance(1000);
  isOnline.set(false);
  const onSamples = jest.fn(() => session.trends.getSamples('level'));
  session.trends.subscribe('level', onSamples);
  await simulation.setSimulating('project', 'plc', false);
  await clock.advance(1000);
  expect(onSamples).toHaveLastReturnedWith([]);
});

test('switching it off makes the tags Bad until they are read', async () => {
  const { session, simulation } = await startSimulation();
  void simulation.setSimulating('project', 'plc', false);
  expect(session.getValue('level').quality).toBe('Bad');
});

test('a simulated press leaves no release for the real device', async () => {
  const { session, device, clock, deviceState, simulation } = await startSimulation();
  await session.pressMomentary({ tagId: 'jog' }).outcome;
  const restarted = createTestRuntime(deviceState);
  await simulation.setSimulating('project', 'plc', false);
  await clock.advance(2000);
  expect([device.writes, restarted.runtime.orphanedReleases.get()]).toEqual([[], []]);
});

test('a real release that is overdue still reaches its device during a simulation', async () => {
  const { runtime, session, device, clock } = await startTestSession(buildSimulationDocument());
  await session.pressMomentary({ tagId: 'jog' }).outcome;
  device.dropConnections();
  await runtime.simulation.setSimulating('project', 'plc', true);
  await clock.advance(1000);
  expect([device.values.get('jog'), device.openSocketCount]).toEqual([false, 0]);
});

test('a simulated tag neither enables nor steers a write to a real device', async () => {
  const document = buildSimulationDocument();
  document.connections.push(buildConnection({ tags: buildTags({ motor: { dataType: 'Bool' } }) }));
  document.panels[0].widgets.push(buildWidget({ bindings: { value: 'motor' } }));
  const { session, device, clock, setSignal } = await startSimulation(document);
  setSignal('jog', { kind: 'value', value: true });
  await clock.advance(500);
  const outcomes = [
    await session.writeTag({ tagId: 'motor', value: true, enableTagId: 'jog' }),
    await session.writeTag({ tagId: 'motor', value: false, stateTagId: 'jog' }),
  ];
  expect(outcomes.map(({ reason }) => reason.key)).toEqual(
    Array(2).fill('runtime.write.dependsOnSimulation'),
  );
  expect(device.writes).toEqual([]);
});
