import { buildAlarmProject, display, openSparePanel } from '../preview/alarmProject';
import {
  buildModbusProject,
  expect,
  runProject,
  SETPOINT_REGISTER,
  test,
} from '../preview/modbusPanel';
import { expectAlarmCounts, findBell, findWidget } from '../preview/operatorActions';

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
  await app.open({ projects: [buildAlarmProject(server.port)] });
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
  await runProject(app, buildAlarmProject(server.port));
  server.holdingRegisters[SETPOINT_REGISTER] = 900;
  await expect(page.locator('body')).toHaveAttribute('data-played-url', /alarm.*\.wav$/);
  await findBell(app).tap();
  await app.tap('Silence');
  await expect(app.find('button', 'Silence')).toBeDisabled();
  await expectAlarmCounts(app, 1, 1);
});

test('an alarm of another panel leads to its widget', async ({ app, page, server }) => {
  await runProject(app, buildAlarmProject(server.port));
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
  await runProject(app, buildAlarmProject(server.port));
  await findBell(app).tap();
  await app.tap(/^Too high,/);
  await app.tap(/^Shelve,/);
  await app.tap('15 minutes');
  await expectAlarmCounts(app, 0, 0);
  await app.tap('Unshelve Too high');
  await expectAlarmCounts(app, 1, 1);
});

test('a lost connection raises one alarm', async ({ app, server }) => {
  await runProject(app, buildAlarmProject(server.port));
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
  // Controls ignore touches for 300 ms after a change of panel.
  await page.waitForTimeout(300);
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
