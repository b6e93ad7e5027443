import { readFile } from 'node:fs/promises';
import { buildWidget } from '../documentBuilders';
import { buildAlarmProject } from '../preview/alarmProject';
import {
  expect,
  FAN_COIL,
  MOTOR_COIL,
  runProject,
  SETPOINT_REGISTER,
  test,
} from '../preview/modbusPanel';
import {
  closeSheet,
  expectAlarmCounts,
  findBell,
  findWidget,
  lockRuntime,
} from '../preview/operatorActions';

function buildStartButton(props = {}, bindings = {}) {
  return buildWidget({
    type: 'button',
    y: 200,
    props: { text: 'Start', ...props },
    bindings: { value: 'motor', ...bindings },
  });
}

test('a confirmed write is in the log and its export', async ({ app, canvas, page, server }) => {
  const button = buildStartButton({ requiresConfirmation: true });
  await runProject(app, buildAlarmProject(server.port, [button]));
  await canvas.tap(button);
  await expect(app.find('button', 'Write')).toBeEnabled();
  expect(server.coils[MOTOR_COIL]).toBe(false);
  await app.tap('Write');
  await expect.poll(() => server.coils[MOTOR_COIL]).toBe(true);
  server.holdingRegisters[SETPOINT_REGISTER] = 900;
  await expectAlarmCounts(app, 1, 1);

  await app.tap('Back');
  await app.tap('Alarms', 'tab');
  await app.tap('Event log');
  await expect(app.findText('Raised · 90')).toBeVisible();
  await app.tap('Writes', 'tab');
  await expect(app.findText('Raised · 90')).toBeHidden();
  await expect(app.findText('Write · Off → On · Confirmed')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export as CSV')]);
  const lines = (await readFile(await download.path(), 'utf8')).trim().split('\r\n');
  expect(lines.slice(1)).toEqual([
    expect.stringContaining(',write,Write,Motor,Motor,,false,true,,Confirmed,,false'),
  ]);
});

test('leaving the foreground cancels an open confirmation', async ({ app, canvas, server }) => {
  const button = buildStartButton({ requiresConfirmation: true });
  await runProject(app, buildAlarmProject(server.port, [button]));
  await canvas.tap(button);
  await expect(app.find('button', 'Write')).toBeEnabled();
  await app.setActive(false);
  await expect(app.findText('Nothing was written')).toBeVisible();
  await app.setActive(true);
  await expect(app.find('button', 'Write')).toBeHidden();
  await findBell(app).tap();
  await app.tap('History', 'radio');
  await expect(app.findText('In the background since')).toBeVisible();
  expect(server.coils[MOTOR_COIL]).toBe(false);
});

test('an interlock says why it refuses, then permits', async ({ app, canvas, server }) => {
  const button = buildStartButton({}, { enable: 'fan' });
  await runProject(app, buildAlarmProject(server.port, [button]));
  await canvas.tap(button);
  await expect(app.findText('Disabled while Fan is off.')).toBeVisible();
  expect(server.coils[MOTOR_COIL]).toBe(false);
  server.coils[FAN_COIL] = true;
  await expect(findWidget(app, 'Start')).toBeVisible();
  await canvas.tap(button);
  await expect.poll(() => server.coils[MOTOR_COIL]).toBe(true);
});

test('a view-only Runtime writes nothing, also after a relaunch', async ({
  app,
  canvas,
  page,
  server,
}) => {
  const button = buildStartButton();
  await runProject(app, buildAlarmProject(server.port, [button]));
  await app.tap('Menu');
  await app.tap('View only', 'switch');
  await closeSheet(app);
  await lockRuntime(app);
  await page.reload();
  await expect(app.findText(/^Connected \(/)).toBeVisible();
  await expect(findWidget(app, 'Start: disabled')).toBeVisible();
  await canvas.tap(button);
  // The notice, and the toast of the refusal.
  await expect(page.getByText('View only: the controls write nothing.')).toHaveCount(2);
  expect(server.coils[MOTOR_COIL]).toBe(false);
});
