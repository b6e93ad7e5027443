import { alarmSchema } from '../../src/domain/alarm';
import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildTag,
  buildWidget,
} from '../documentBuilders';
import type { AppPage } from '../preview/AppPage';
import {
  buildModbusProject,
  expect,
  runProject,
  SETPOINT_REGISTER,
  test,
} from '../preview/modbusPanel';
import { closeSheet, expectAlarmCounts, findBell, findWidget } from '../preview/operatorActions';

const startButton = buildWidget({
  type: 'button',
  y: 200,
  props: { text: 'Pump', buttonMode: 'toggle' },
  bindings: { value: 'pump', enable: 'ready' },
});

function buildS7Project(port: number) {
  const tags = [
    buildTag({ id: 'heat', name: 'Heat', address: 'DB1.DBD0', dataType: 'Float32', unit: '°C' }),
    buildTag({ id: 'ready', name: 'Ready', address: 'DB1.DBX4.0', dataType: 'Bool' }),
    buildTag({
      id: 'pump',
      name: 'Pump',
      address: 'DB1.DBX4.1',
      dataType: 'Bool',
      access: 'ReadWrite',
    }),
  ];
  const display = buildWidget({ type: 'numericDisplay', bindings: { value: 'heat' } });
  const alarm = { id: 'hot', tagId: 'heat', condition: 'above', limit: 80, message: 'Too hot' };
  return buildDocument({
    panels: [buildPanel({ widgets: [display, startButton] })],
    connections: [buildConnection({ protocol: 'S7', port, tags, pollMs: 100 })],
    alarms: [alarmSchema.parse(alarm)],
  });
}

/** Simulates the S7 project on a port that no server listens on any more. */
async function simulateS7Project(app: AppPage, server: { port: number; close(): Promise<void> }) {
  await server.close();
  await app.open({ projects: [buildS7Project(server.port)] });
  await app.openProject('Test rig');
  await app.tap('Connections', 'tab');
  await app.tap('Simulate', 'switch');
  await expect(app.findText('Simulating')).toBeVisible();
}

async function openSimulatedTag(app: AppPage, name: string) {
  await app.tap('Simulation: Main PLC. Set values');
  await app.tap(new RegExp(`^${name}, DB1`));
}

async function applyAndClose(app: AppPage) {
  await app.tap('Apply');
  await expect(app.find('button', 'Apply')).toBeHidden();
  await closeSheet(app);
}

test('an S7 panel runs with no server, raises an alarm and opens no socket', async ({
  app,
  canvas,
  page,
  preview,
  server,
}) => {
  const requestCount = preview.bridge.getRequestCount();
  await simulateS7Project(app, server);
  await app.tap('Tags', 'tab');
  await expect(app.findText('These values are simulated')).toBeVisible();
  await app.tap('Panels', 'tab');
  await app.tap('Run');
  await expect(findWidget(app, 'Heat: 0.0 °C')).toBeVisible();

  await canvas.tap(startButton);
  await expect(app.findText('Disabled while Ready is off.')).toBeVisible();
  await openSimulatedTag(app, 'Ready');
  await app.tap('On', 'radio');
  await applyAndClose(app);
  await expect(findWidget(app, 'Pump: Off')).toBeVisible();
  await canvas.tap(startButton);
  await expect(findWidget(app, 'Pump: On')).toBeVisible();

  await openSimulatedTag(app, 'Heat');
  await app.fill('Value', '81.3');
  await applyAndClose(app);
  await expectAlarmCounts(app, 1, 1);
  await findBell(app).tap();
  await expect(app.find('button', /^Too hot, Medium · 81.3 °C[^]*Simulated$/)).toBeVisible();
  await app.tap('History', 'radio');
  // The write and the alarm.
  await expect(page.getByRole('dialog').getByText('Simulated', { exact: true })).toHaveCount(2);
  expect(preview.bridge.getRequestCount()).toBe(requestCount);
});

test('a ramp sweeps a tag through its alarm limit', async ({ app, server }) => {
  await simulateS7Project(app, server);
  await app.tap('Run');
  await openSimulatedTag(app, 'Heat');
  await app.tap('Ramp', 'radio');
  await app.fill('Period', '0');
  await app.tap('Apply');
  await expect(app.findText('Enter a value from 1 to 86400.')).toBeVisible();
  await app.fill('Period', '3');
  await applyAndClose(app);
  await expectAlarmCounts(app, 1, 1);
});

test('a tag that is set to Bad shows no value', async ({ app, server }) => {
  await simulateS7Project(app, server);
  await app.tap('Run');
  await expect(findWidget(app, 'Heat: 0.0 °C')).toBeVisible();
  await openSimulatedTag(app, 'Heat');
  await app.tap('Bad', 'radio');
  await applyAndClose(app);
  await expect(findWidget(app, /^Heat: no value/)).toBeVisible();
});

test('the switch survives a relaunch, which opens no socket', async ({
  app,
  page,
  preview,
  server,
}) => {
  const requestCount = preview.bridge.getRequestCount();
  await simulateS7Project(app, server);
  await app.tap('Run');
  await expect(findWidget(app, 'Heat: 0.0 °C')).toBeVisible();
  await page.reload();
  await app.openProject('Test rig');
  await app.tap('Run');
  await expect(app.find('button', 'Simulation: Main PLC. Set values')).toBeVisible();
  // The banner pushes no part of the panel off the screen.
  await expect(page.getByTestId('panel-frame')).toBeInViewport({ ratio: 0.99 });
  await expect(findWidget(app, 'Heat: 0.0 °C')).toBeVisible();
  expect(preview.bridge.getRequestCount()).toBe(requestCount);
});

test('switching off in Runtime asks, then reads the device', async ({
  app,
  page,
  preview,
  server,
}) => {
  server.holdingRegisters[SETPOINT_REGISTER] = 425;
  const display = buildWidget({ type: 'numericDisplay', bindings: { value: 'setpoint' } });
  await runProject(app, buildModbusProject(server.port, [display]));
  await app.tap('Menu');
  await app.tap(/^Simulation,/);
  await app.tap('Simulate', 'switch');
  await expect(findWidget(app, 'Setpoint: 0.0')).toBeVisible();
  const requestCount = preview.bridge.getRequestCount();
  await app.tap('Simulate', 'switch');
  await app.tap('Connect');
  await expect(findWidget(app, 'Setpoint: 42.5')).toBeVisible();
  await expect(page.getByLabel(/^Simulation: Main PLC/)).toBeHidden();
  expect(preview.bridge.getRequestCount()).toBeGreaterThan(requestCount);
});

test('a factor and a value that change together never show ten times off', async ({
  app,
  server,
}) => {
  const tags = [
    buildTag({ id: 'power', name: 'Power', address: 'hr:200', scaleFactorTagId: 'factor' }),
    buildTag({ id: 'factor', address: 'hr:201' }),
  ];
  // Step n is 100 + n, with a factor of 0 or -1 in turn.
  const setStep = (step: number) =>
    server.holdingRegisters.set(step % 2 ? [(100 + step) * 10, 0xffff] : [100 + step, 0], 200);
  const widgets = [buildWidget({ type: 'numericDisplay', bindings: { value: 'power' } })];
  const connections = [buildConnection({ port: server.port, tags, pollMs: 100 })];
  setStep(0);
  await runProject(app, buildDocument({ panels: [buildPanel({ widgets })], connections }));
  await expect(findWidget(app, 'Power: 100.0')).toBeVisible();
  const labels = await findWidget(app, /^Power:/).evaluateHandle((element) => {
    const history: (string | null)[] = [];
    const record = (changes: MutationRecord[]) =>
      history.push(...changes.map(({ oldValue }) => oldValue));
    const options = { attributeFilter: ['aria-label'], attributeOldValue: true };
    new MutationObserver(record).observe(element, options);
    return history;
  });

  const steps = Array.from({ length: 20 }, (_, step) => step);
  for (const step of steps) {
    setStep(step + 1);
    await expect(findWidget(app, `Power: ${101 + step}.0`)).toBeVisible();
  }
  expect(await labels.jsonValue()).toEqual(steps.map((step) => `Power: ${100 + step}.0`));
});
