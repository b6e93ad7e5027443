import { buildRunDocument, startTestSession } from '../../test/createTestRuntime';
import { buildPanel, buildWidget } from '../../test/documentBuilders';
import { upsertPanel } from '../domain/documentEdits';

const startRun = (tags, connection?) => startTestSession(buildRunDocument(tags, connection));

function startTrendRun() {
  const widgets = [buildWidget({ bindings: { series1: 'level' } })];
  const document = buildRunDocument({ speed: {}, level: {} });
  return startTestSession(upsertPanel(document, buildPanel({ id: 'trend', widgets })));
}

test('a value is scaled for display', async () => {
  const { session, device, clock } = await startRun({ speed: { scaleMul: 0.1 } });
  device.values.set('speed', 503);
  await clock.advance(500);
  expect(session.getValue('speed')).toEqual({ quality: 'Good', value: 50.3 });
});

test('an unchanged value keeps its object and notifies nobody', async () => {
  const { session, device, clock } = await startRun({ good: {}, bad: {} });
  device.values.set('bad', NaN);
  await clock.advance(500);
  const value = session.getValue('bad');
  const listener = jest.fn();
  session.subscribe('good', listener);
  session.subscribe('bad', listener);
  await clock.advance(2000);
  expect(listener).not.toHaveBeenCalled();
  expect(session.getValue('bad')).toBe(value);
});

test('a listener sees the whole scan, once', async () => {
  const { session, device, clock } = await startRun({ a: {}, b: {} });
  const seen = [];
  const listener = () => seen.push([session.getValue('a').value, session.getValue('b').value]);
  session.subscribe('a', listener);
  session.subscribe('b', listener);
  device.values.set('a', 1).set('b', 2);
  await clock.advance(500);
  expect(seen).toEqual([[1, 2]]);
});

test('a refused address makes only its own tag Bad', async () => {
  const { session, device, clock, getStatus } = await startRun({ a: {}, b: {} });
  device.results.set('a', { quality: 'Bad', reason: { key: 'faults.refused' } });
  await clock.advance(500);
  expect(session.getValue('a').reason).toEqual({ key: 'faults.refused' });
  expect(session.getValue('b').quality).toBe('Good');
  expect(getStatus().state).toBe('Connected');
});

test('after a lost connection a tag is Bad until it is read again', async () => {
  const { session, device, clock } = await startRun({ speed: {} });
  device.dropConnections();
  device.isPaused = true;
  await clock.advance(1000);
  expect(session.getValue('speed').quality).toBe('Bad');
  device.resume();
  await clock.advance(0);
  expect(session.getValue('speed').quality).toBe('Good');
});

test.each([
  [500, 2000],
  [1000, 3000],
])('with pollMs %d a value is Uncertain after %d ms', async (pollMs, ageMs) => {
  const { session, device, clock } = await startRun({ speed: {} }, { pollMs });
  device.isPaused = true;
  clock.wallOffsetMs += 3_600_000;
  await clock.advance(ageMs - 1);
  expect(session.getValue('speed').quality).toBe('Good');
  await clock.advance(1);
  expect(session.getValue('speed')).toMatchObject({ quality: 'Uncertain', value: 0 });
});

test('a slow scan extends the age at which a value is Uncertain', async () => {
  const { session, device, clock } = await startRun({ speed: {} });
  device.isPaused = true;
  await clock.advance(500 + 1500);
  device.respond();
  await clock.advance(2999);
  expect(session.getValue('speed').quality).toBe('Good');
});

test('scans never overlap, and missed ones are not made up for', async () => {
  const { device, clock } = await startRun({ speed: {} });
  device.isPaused = true;
  await clock.advance(4000);
  expect(device.scans).toHaveLength(2);
  device.resume();
  await clock.advance(499);
  expect(device.scans).toHaveLength(3);
});

test('only the open panel and the trends of any panel are polled', async () => {
  const { session, device, clock } = await startTrendRun();
  session.openPanel('empty');
  await clock.advance(500);
  expect(device.scans.at(-1)).toEqual(['level']);
  expect(device.drivers).toHaveLength(1);
});

test.each([{ address: 'other' }, { dataType: 'Int32' }, { byteOrder: 'CDAB' }, { scaleMul: 2 }])(
  'the edit %j makes a tag Bad and discards its outstanding read',
  async (edit) => {
    const { session, device, clock } = await startRun({ speed: {} });
    device.isPaused = true;
    await clock.advance(500);
    session.setDocument(buildRunDocument({ speed: edit }));
    device.respond();
    await clock.advance(0);
    expect(session.getValue('speed').quality).toBe('Bad');
    device.resume();
    await clock.advance(50);
    expect(session.getValue('speed').quality).toBe('Good');
  },
);

test('renaming a tag keeps its value', async () => {
  const { session } = await startRun({ speed: {} });
  session.setDocument(buildRunDocument({ speed: { name: 'Pump speed' } }));
  expect(session.getValue('speed').quality).toBe('Good');
});

test('a changed endpoint makes its tags Bad and closes the old socket', async () => {
  const { session, device, otherDevice } = await startRun({ speed: {} });
  session.setDocument(buildRunDocument({ speed: {} }, { port: 503 }));
  expect(session.getValue('speed').quality).toBe('Bad');
  expect([device.openSocketCount, otherDevice.openSocketCount]).toEqual([0, 1]);
});

test('a factor that no widget shows is polled with its dependant', async () => {
  const document = buildRunDocument({ power: { scaleFactorTagId: 'factor' }, factor: {} });
  document.panels[0].widgets.pop();
  const { session, device, clock } = await startTestSession(document);
  device.values.set('power', 2305).set('factor', -1);
  await clock.advance(500);
  expect(session.getValue('power').value).toBe(230.5);
});

test.each([
  ['itself', { power: { scaleFactorTagId: 'power' } }],
  ['of another connection', { power: { scaleFactorTagId: 'elsewhere' } }],
  ['itself scaled', { power: { scaleFactorTagId: 'f' }, f: { scaleFactorTagId: 'power' } }],
])('a tag whose factor is %s is Bad', async (_name, tags) => {
  const { session } = await startRun(tags);
  expect(session.getValue('power').quality).toBe('Bad');
});

test('a tag that is missing from its source file is Bad and is not read', async () => {
  const { session, device } = await startRun({ old: { isMissingFromSource: true }, speed: {} });
  expect(session.getValue('old').reason.key).toBe('runtime.value.missingFromSource');
  expect(device.scans).toEqual([['speed']]);
});

test('a trend has one gap for an outage', async () => {
  const { session, device, clock } = await startTrendRun();
  device.dropConnections();
  device.values.set('level', 7);
  await clock.advance(1000);
  expect(session.trends.getSamples('level').map(({ v }) => v)).toEqual([0, null, 7]);
});

test('a trend keeps the last 1,000 samples in order', async () => {
  const { session, clock } = await startTrendRun();
  await clock.advance(1004 * 500);
  const samples = session.trends.getSamples('level');
  expect(samples).toHaveLength(1000);
  expect([samples[0].t, samples[999].t]).toEqual([
    clock.getWallMs() - 999 * 500,
    clock.getWallMs(),
  ]);
});

test('the sample hook gets each scan, and a gap when the run stops', async () => {
  const { session, clock } = await startTrendRun();
  const samples = [];
  session.subscribeToSamples((batch) => samples.push(...batch));
  await clock.advance(500);
  await session.stop();
  expect(samples).toMatchObject([
    { tagId: 'level', v: 0 },
    { tagId: 'level', v: null },
  ]);
});
