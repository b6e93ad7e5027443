import { buildConnection, buildDocument, buildPanel, buildTag } from '../documentBuilders';
import { buildAlarmProject, display, openSparePanel } from '../preview/alarmProject';
import { expect, runProject, SETPOINT_REGISTER, test } from '../preview/modbusPanel';
import {
  closeSheet,
  enterPin,
  expectAlarmCounts,
  findBell,
  findWidget,
  lockRuntime,
  PIN,
} from '../preview/operatorActions';
import { openProject, test as opcUaTest } from '../servers/opcUaFixtures';

opcUaTest('trusting a certificate under the lock needs the PIN', async ({ app, opcUaServer }) => {
  const tags = [buildTag({ id: 'setpoint', name: 'Speed', address: 'ns=2;s=Pump.Speed' })];
  const params = { securityMode: 'SignAndEncrypt' } as const;
  const connections = [
    buildConnection({ protocol: 'OpcUa', port: opcUaServer.port, params, tags }),
  ];
  await openProject(
    app,
    buildDocument({ connections, panels: [buildPanel({ widgets: [display] })] }),
  );
  await app.tap('Run');
  await app.tap('Cancel');
  await lockRuntime(app);
  await app.page.reload();
  await app.tap('Trust');
  await expect(app.findText('Trusting a certificate needs the PIN')).toBeVisible();
  await closeSheet(app);
  await expect(findWidget(app, 'Speed: no value')).toBeVisible();
  await app.tap('Trust');
  await enterPin(app, PIN, 'Continue');
  await expect(findWidget(app, 'Speed: 1450.0')).toBeVisible();
});

test.describe('a locked Runtime', () => {
  test.beforeEach(async ({ app, server }) => {
    await runProject(app, buildAlarmProject(server.port));
    await lockRuntime(app);
  });

  test('Runtime cannot be left without the PIN', async ({ app }) => {
    await app.tap('Back');
    await enterPin(app, '1111', 'Unlock');
    await expect(app.findText('Wrong PIN.')).toBeVisible();
    await closeSheet(app);
    await expect(findBell(app)).toBeVisible();
    await app.tap('Back');
    await enterPin(app, PIN, 'Unlock');
    await expect(app.find('tab', 'Connections')).toBeVisible();
  });

  test('the Designer needs the PIN, which then locks again', async ({ app }) => {
    await app.tap('Design');
    await closeSheet(app);
    await app.tap('Design');
    await enterPin(app, PIN, 'Unlock');
    await app.tap('Run');
    await app.tap('Menu');
    await app.tap(/^Lock Runtime/);
    await enterPin(app, PIN, 'Lock');
    await app.tap('Design');
    await expect(app.find('dialog', 'Enter the PIN')).toBeVisible();
  });

  test('view-only and simulation need the PIN, and the lock stays on', async ({ app }) => {
    await app.tap('Menu');
    await app.tap('View only', 'switch');
    await expect(app.find('dialog', 'Enter the PIN')).toBeVisible();
    await closeSheet(app);
    await expect(app.find('switch', 'View only')).not.toBeChecked();
    await app.tap('View only', 'switch');
    await enterPin(app, PIN, 'Continue');
    await expect(app.find('switch', 'View only')).toBeChecked();
    await app.tap(/^Simulation,/);
    await expect(app.find('dialog', 'Enter the PIN')).toBeVisible();
  });

  test('the event log opens, and its export needs the PIN', async ({ app }) => {
    await findBell(app).tap();
    await app.tap('History', 'radio');
    await app.tap('Filter and export');
    await expect(app.find('heading', 'Event log')).toBeVisible();
    await app.tap('Export as CSV');
    await expect(app.find('dialog', 'Enter the PIN')).toBeVisible();
    await closeSheet(app);
    await app.tap('Back');
    await expect(findBell(app)).toBeVisible();
  });

  test('a relaunch opens the start panel, locked, with its alarm', async ({
    app,
    page,
    server,
  }) => {
    await openSparePanel(app);
    server.holdingRegisters[SETPOINT_REGISTER] = 900;
    await expectAlarmCounts(app, 1, 1);
    server.holdingRegisters[SETPOINT_REGISTER] = 100;
    await findBell(app).tap();
    await app.tap('History', 'radio');
    await expect(app.findText('Cleared · 10')).toBeVisible();
    await page.reload();
    await expect(findWidget(app, /^Setpoint: 10/)).toBeVisible();
    await expectAlarmCounts(app, 1, 1);
    await app.tap('Back');
    await enterPin(app, PIN, 'Unlock');
    await expect(app.find('button', 'Open Test rig')).toBeVisible();
  });

  test('the third wrong PIN disables the pad', async ({ app }) => {
    await app.tap('Back');
    for (const pin of ['1111', '2222', '3333']) await enterPin(app, pin, 'Unlock');
    await expect(app.findText('Too many wrong PINs')).toBeVisible();
    await expect(app.find('button', '1')).toBeDisabled();
    await enterPin(app, PIN, 'Unlock');
    await expect(app.find('tab', 'Connections')).toBeVisible();
  });
});
