import { readFile } from 'node:fs/promises';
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
  FAN_COIL,
  MOTOR_COIL,
  runProject,
  SETPOINT_REGISTER,
  test,
} from '../preview/modbusPanel';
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

const display = buildWidget({ type: 'numericDisplay', bindings: { value: 'setpoint' } });
const alarm = alarmSchema.parse({
  id: 'high',
  tagId: 'setpoint',
  condition: 'above',
  limit: 80,
  deadband: 5,
  message: 'Too high',
  priority: 'high',
});

function buildStartButton(props = {}, bindings = {}) {
  return buildWidget({
    type: 'button',
    y: 200,
    props: { text: 'Start', ...props },
    bindings: { value: 'motor', ...bindings },
  });
}

/** The display is on the start panel, and "Spare" is empty. */
function buildProject(port: number, widgets = [display]) {
  const document = buildModbusProject(port, widgets);
  const panels = [...document.panels, buildPanel({ name: 'Spare' })];
  return { ...document, panels, alarms: [alarm] };
}

async function openSparePanel(app: AppPage) {
  await app.tap('Menu');
  await app.tap('Spare', 'radio');
  await expect(app.findText('This panel is empty')).toBeVisible();
}

test.describe('alarms', () => {
  test('an alarm from the editor trips, is acknowledged and clears', async ({ app, server }) => {
    await app.open({ projects: [buildModbusProject(server.port, [display])] });
    await app.openProject('Test rig');
    await app.tap('Alarms', 'tab');
    await app.tap('Add alarm');
    await expect(app.findText('not in the background')).toBeVisible();
    await app.tap('Save');
    await expect(app.findText('Choose the tag to watch')).toBeVisible();
    await app.tap(/^Tag,/);
    await app.page.getByLabel(/^Setpoint, hr:/).tap();
    await app.fill('Limit', '80');
    await app.fill('Message', 'Too high');
    await app.tap('High', 'radio');
    await app.fill('Deadband', '5');
    await app.tap('Save');
    await expect(app.findText('Setpoint above 80')).toBeVisible();
    await app.tap('Panels', 'tab');
    await app.tap('Run');
    await expectAlarmCounts(app, 0, 0);

    server.holdingRegisters[SETPOINT_REGISTER] = 900;
    await expectAlarmCounts(app, 1, 1);
    await expect(findWidget(app, /^Setpoint: 90.*high/i)).toBeVisible();
    await findBell(app).tap();
    await app.tap('Acknowledge Too high');
    await expectAlarmCounts(app, 1, 0);

    server.holdingRegisters[SETPOINT_REGISTER] = 780;
    await expect(findWidget(app, /^Setpoint: 78.*high/i)).toBeVisible();
    server.holdingRegisters[SETPOINT_REGISTER] = 700;
    await expect(app.findText('No active alarms')).toBeVisible();
    await app.tap('History', 'radio');
    for (const text of ['Raised · 90', '· Acknowledged', 'Cleared · 70']) {
      await expect(app.findText(text)).toBeVisible();
    }
  });

  test('the editor changes and deletes an alarm', async ({ app, server }) => {
    await app.open({ projects: [buildProject(server.port)] });
    await app.openProject('Test rig');
    await app.tap('Alarms', 'tab');
    await app.tap(/^Too high,/);
    await app.fill('Limit', '12,5');
    await app.tap('Save');
    await app.tap('Too high, Setpoint above 12.5');
    await app.tap('Delete');
    await app.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
    await expect(app.findText('No alarms yet')).toBeVisible();
  });

  test('an alarm plays its tone until it is silenced', async ({ app, page, server }) => {
    await page.addInitScript(() => {
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        this.addEventListener('ended', () => (document.body.dataset.playedUrl = this.src));
        return play.call(this);
      };
    });
    await runProject(app, buildProject(server.port));
    server.holdingRegisters[SETPOINT_REGISTER] = 900;
    await expect(page.locator('body')).toHaveAttribute('data-played-url', /alarm.*\.wav$/);
    await findBell(app).tap();
    await app.tap('Silence');
    await expect(app.find('button', 'Silence')).toBeDisabled();
    await expectAlarmCounts(app, 1, 1);
  });

  test('an alarm of another panel leads to its widget', async ({ app, page, server }) => {
    await runProject(app, buildProject(server.port));
    await openSparePanel(app);
    server.holdingRegisters[SETPOINT_REGISTER] = 900;
    await findBell(app).tap();
    await app.tap(/^Too high,/);
    await app.tap('Go to the widget');
    await expect(page.getByTestId('widget-highlight')).toBeVisible();
    await expect(findWidget(app, /^Setpoint: 90/)).toBeVisible();
  });

  test('a shelved alarm leaves the count until it is unshelved', async ({ app, server }) => {
    server.holdingRegisters[SETPOINT_REGISTER] = 900;
    await runProject(app, buildProject(server.port));
    await findBell(app).tap();
    await app.tap(/^Too high,/);
    await app.tap(/^Shelve,/);
    await app.tap('15 minutes');
    await expectAlarmCounts(app, 0, 0);
    await app.tap('Unshelve Too high');
    await expectAlarmCounts(app, 1, 1);
  });

  test('a lost connection raises one alarm', async ({ app, server }) => {
    await runProject(app, buildProject(server.port));
    await server.close();
    await expectAlarmCounts(app, 1, 1);
    await findBell(app).tap();
    await expect(app.findText('Connection lost: Main PLC')).toBeVisible();
  });

  test("the booster example's alarms can be provoked", async ({ app, page }) => {
    const tapWidget = async (label: RegExp) => {
      const box = (await findWidget(app, label).boundingBox())!;
      await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height * 0.6);
    };
    await app.open();
    await app.tap('Examples', 'tab');
    await app.tap('Run Booster station');
    await app.tap('Menu');
    await app.tap('Try the alarms', 'radio');
    await expect(findWidget(app, 'Bearing cooling: On')).toBeVisible();
    await tapWidget(/^Bearing cooling:/);
    await tapWidget(/^Tank inlet:/);
    await tapWidget(/^Filter blocked:/);
    await tapWidget(/^Pressure setpoint:/);
    await app.tap('7');
    await app.tap('Write');
    await expectAlarmCounts(app, 4, 4);
    await tapWidget(/^Trip P-101$/);
    await app.tap('Write');
    await expectAlarmCounts(app, 5, 5);
    await findBell(app).tap();
    await app.tap('Acknowledge all');
    await expect(app.find('button', 'Acknowledge all')).toBeDisabled();
  });
});

test.describe('guards', () => {
  test('a confirmed write is in the log and its export', async ({ app, canvas, page, server }) => {
    const button = buildStartButton({ requiresConfirmation: true });
    await runProject(app, buildProject(server.port, [button]));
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
    await runProject(app, buildProject(server.port, [button]));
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
    await runProject(app, buildProject(server.port, [button]));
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
    await runProject(app, buildProject(server.port, [button]));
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
});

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

test.describe('operator lock', () => {
  test.beforeEach(async ({ app, server }) => {
    await runProject(app, buildProject(server.port));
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
