// The full-screen chart above a running panel, on the demo Modbus server.
import { readFile } from 'node:fs/promises';
import type { Locator } from '@playwright/test';
import type { DemoModbusServer } from '../../dev/demo/modbusServer';
import { alarmSchema } from '../../src/domain/alarm';
import { buildWidget } from '../documentBuilders';
import type { AppPage } from '../preview/AppPage';
import { CanvasPage } from '../preview/CanvasPage';
import { buildModbusProject, expect, SETPOINT_REGISTER, test } from '../preview/modbusPanel';
import { lockRuntime } from '../preview/operatorActions';

const TREND = buildWidget({
  type: 'trend',
  w: 358,
  h: 160,
  props: { windowSeconds: 60 },
  bindings: { series1: 'setpoint' },
});

const findPlot = (app: AppPage): Locator => app.find('img', /^Chart, /);
const findLegendRow = (app: AppPage): Locator => app.find('checkbox', /^Setpoint,/);

async function runPanel(app: AppPage): Promise<void> {
  await app.openProject('Test rig');
  await app.tap('Run');
  await expect(app.findText(/^Connected \(/)).toBeVisible();
}

async function openChart(app: AppPage): Promise<void> {
  await new CanvasPage(app.page).tap(TREND);
  await expect(findPlot(app)).toBeVisible();
}

async function startChart(
  app: AppPage,
  server: DemoModbusServer,
  account: 'Free' | 'Pro',
): Promise<void> {
  server.holdingRegisters[SETPOINT_REGISTER] = 100;
  await app.open({ projects: [buildModbusProject(server.port, [TREND])], store: { account } });
  await runPanel(app);
  await openChart(app);
  await expect(findLegendRow(app)).toHaveAccessibleName(/^Setpoint, 10, Min 10/);
}

/** Shows 75.5 for a moment, and leaves the device at 20. */
async function producePeak(app: AppPage, server: DemoModbusServer): Promise<void> {
  server.holdingRegisters[SETPOINT_REGISTER] = 755;
  await expect(findLegendRow(app)).toHaveAccessibleName(/^Setpoint, 75.5,/);
  server.holdingRegisters[SETPOINT_REGISTER] = 200;
}

async function restartApp(app: AppPage, { isRecorded = true } = {}): Promise<void> {
  // Leaving the run stores its last batch.
  for (const label of ['Back', 'Back', 'Back']) await app.tap(label);
  await app.tap(/Settings/, 'tab');
  await expect(app.findText(isRecorded ? /MB in use$/ : /^Recording needs Pro/)).toBeVisible();
  await app.page.reload();
}

async function getPlotPoint(app: AppPage, fraction: number) {
  const box = (await findPlot(app).boundingBox())!;
  return { x: box.x + box.width * fraction, y: box.y + box.height / 2 };
}

test('Pro shows an earlier run after a restart, with a gap between the runs', async ({
  app,
  server,
}) => {
  await startChart(app, server, 'Pro');
  await producePeak(app, server);
  await restartApp(app);
  await runPanel(app);
  await openChart(app);
  await app.tap('10 min', 'tab');
  await expect(findLegendRow(app)).toHaveAccessibleName('Setpoint, 20, Min 10 · Max 75.5');
  await expect(app.page.getByTestId('trend-line')).toHaveAttribute('d', /^M.+M/);
});

test('a peak from two days ago shows in the range of a week', async ({ app, page, server }) => {
  await startChart(app, server, 'Pro');
  await producePeak(app, server);
  await restartApp(app);
  await page.clock.setSystemTime(Date.now() + 2 * 86_400_000);
  await runPanel(app);
  await openChart(app);
  await expect(findLegendRow(app)).toHaveAccessibleName(/Max 20$/);
  await app.tap('7 days', 'tab');
  await expect(findLegendRow(app)).toHaveAccessibleName(/Max 75.5$/);
});

test('after a lapse, history still opens and exports', async ({ app, page, server }) => {
  await startChart(app, server, 'Pro');
  await producePeak(app, server);
  await app.updateStore({ account: 'Expired' });
  await restartApp(app);
  await runPanel(app);
  await openChart(app);
  await app.tap('10 min', 'tab');
  await expect(app.findText(/^Your history still opens and exports/)).toBeVisible();

  await app.tap('Export CSV');
  await expect(app.findText(/One file holds up to 100,000/)).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Export')]);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFLocal time,UTC,Setpoint\r\n/);
  expect(csv).toMatch(/Z,75\.5\r\n/);
});

test('Free shows the samples of this run only, and offers Pro', async ({ app, server }) => {
  await startChart(app, server, 'Free');
  await producePeak(app, server);
  await restartApp(app, { isRecorded: false });
  await runPanel(app);
  await openChart(app);
  await expect(findLegendRow(app)).toHaveAccessibleName('Setpoint, 20, Min 20 · Max 20');

  await app.tap('Keep the history with Pro');
  await app.tap(/^Get Pro for/);
  await expect(findPlot(app)).toBeVisible();
  await expect(app.findText(/^Free shows the last/)).toBeHidden();
});

test('a drag leaves the present, and "Go live" returns to it', async ({ app, canvas, server }) => {
  await startChart(app, server, 'Pro');
  await canvas.press(await getPlotPoint(app, 0.15));
  await canvas.move(await getPlotPoint(app, 0.95));
  await expect(app.findText('No samples in this range')).toBeVisible();
  // Chromium takes a lift in motion for a fling, and drops the tap that follows it.
  await app.page.waitForTimeout(200);
  await canvas.lift();
  await app.tap('Go live');
  await expect(findLegendRow(app)).toHaveAccessibleName(/Min 10/);
});

test('a pinch changes the span, and the Svg stays within the screen', async ({
  app,
  canvas,
  page,
  server,
}) => {
  await startChart(app, server, 'Pro');
  await expect(app.find('tab', '1 min')).toHaveAttribute('aria-selected', 'true');
  await canvas.pinch(await getPlotPoint(app, 0.5), 40, 280);
  await expect(app.find('tab', '1 min')).toHaveAttribute('aria-selected', 'false');
  const widths = await findPlot(app)
    .locator('svg')
    .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().width));
  expect(Math.max(...widths)).toBeLessThanOrEqual(page.viewportSize()!.width);
});

test('the cursor reads the line, and nothing before the recording began', async ({
  app,
  page,
  server,
}) => {
  await startChart(app, server, 'Pro');
  await app.tap('1 h', 'tab');
  const start = await getPlotPoint(app, 0.2);
  await page.touchscreen.tap(start.x, start.y);
  await expect(findLegendRow(app)).toHaveAccessibleName(/^Setpoint, No value/);
  const end = await getPlotPoint(app, 0.98);
  await page.touchscreen.tap(end.x, end.y);
  await expect(findLegendRow(app)).toHaveAccessibleName(/^Setpoint, 10, \d\d:\d\d:\d\d$/);
});

test('Settings shows the space in use, and deletes the history', async ({ app, server }) => {
  await startChart(app, server, 'Pro');
  await restartApp(app);
  await app.tap(/Settings/, 'tab');
  await expect(app.findText('About 1 MB in use')).toBeVisible();
  await app.tap('Delete all history');
  await app.tap('Delete');
  await expect(app.findText('Trend history deleted.')).toBeVisible();
  await expect(app.findText(/in use$/)).toBeHidden();
});

test('under the operator lock, the chart leads only back to the panel', async ({ app, server }) => {
  await app.open({ projects: [buildModbusProject(server.port, [TREND])] });
  await runPanel(app);
  await lockRuntime(app);
  await openChart(app);
  await expect(app.findText(/^Free shows the last/)).toBeVisible();
  await expect(app.find('button', 'Keep the history with Pro')).toBeHidden();
  await expect(app.find('button', 'Export CSV')).toBeHidden();
  await app.tap('Back');
  await expect(app.findText(/^Connected \(/)).toBeVisible();
});

test('the chart says when an alarm needs acknowledgement', async ({ app, server }) => {
  const alarm = alarmSchema.parse({
    id: 'high',
    tagId: 'setpoint',
    condition: 'above',
    limit: 80,
    message: 'Too high',
  });
  await app.open({ projects: [{ ...buildModbusProject(server.port, [TREND]), alarms: [alarm] }] });
  await runPanel(app);
  await openChart(app);
  server.holdingRegisters[SETPOINT_REGISTER] = 900;
  await expect(app.findText('1 alarm needs acknowledgement.')).toBeVisible();
});
