// Binding widgets to the tags of a Modbus server, by touch.
import { startDemoModbusServer } from '../../dev/demo/modbusServer';
import { buildPanel, buildWidget } from '../documentBuilders';
import {
  expectSelectedCount,
  findWidgets,
  getCenter,
  openDesigner,
} from '../preview/designerActions';
import { expect, test } from '../preview/fixtures';

let server;
test.beforeEach(async () => {
  server = await startDemoModbusServer({ host: '127.0.0.1', port: 0, isStill: true });
  server.holdingRegisters.set([1450, 980], 11);
});
test.afterEach(() => server.close());

test('builds a two-pump panel by touch alone and runs it', async ({ app, page }) => {
  const canvas = await openDesigner(app, [buildPanel()], server.port);

  await test.step('lay out the speed from its tag', async () => {
    await app.tap('Add');
    await app.tap('From tags', 'radio');
    await app.tap('Choose tags');
    await app.tap(/^P101_Speed/, 'checkbox');
    await app.tap('Use 1 tag');
    await expect(findWidgets(app, /^P101 speed/)).toBeVisible();
  });

  await test.step('add a switch and make its tag writable', async () => {
    await app.tap('Add');
    await app.tap('Add Switch');
    await app.tap(/^Tag,/);
    await app.tap(/^P101_Run/, 'radio');
    await app.tap('Make writable');
    await expect(app.find('button', 'Make writable')).toBeHidden();
  });

  await test.step('add a pump symbol and drag it to the middle of the panel', async () => {
    await app.tap('Close');
    await app.tap('Add');
    await app.tap('Symbols', 'radio');
    await app.tap('Add Pump');
    await app.tap(/^Tag,/);
    await app.tap(/^P101_Run/, 'radio');
    await app.tap('Close');
    const start = await getCenter(page.getByTestId('selection'));
    await canvas.press(start);
    await canvas.move({ x: (await canvas.locate({ x: 198, y: 0 })).x, y: start.y });
    await expect(page.getByTestId('guide').first()).toBeVisible();
    await canvas.liftAtRest();
  });

  await test.step('select all three with a long press and a marquee', async () => {
    await canvas.tap({ x: 200, y: 600 });
    await canvas.press(await canvas.locate({ x: 380, y: 300 }));
    await expect(app.find('button', 'Done')).toBeVisible();
    await canvas.move(await canvas.locate({ x: 60, y: 80 }));
    await expectSelectedCount(app, 3);
    await canvas.liftAtRest();
  });

  await test.step('duplicate them for P102, and fix what the check finds', async () => {
    await app.tap('Copy');
    await app.tap(/^Duplicate with other tags/);
    await expect(app.findText('Tags matched: 2 of 2')).toBeVisible();
    await app.tap('Duplicate');
    await app.tap('Done');
    await app.tap('Check, 1 problem');
    await app.tap(/^P102_Run, Read-only tag/);
    await app.tap('Make writable');
  });

  await app.tap('Run');
  await expect(findWidgets(app, /^P101 speed: 1450 rpm/)).toBeVisible();
  await expect(findWidgets(app, /^P102 speed: 980 rpm/)).toBeVisible();
  await app.tap(/^P102_Run/, 'switch');
  await expect.poll(() => server.coils.slice(11, 13)).toEqual([false, true]);
  // The switch and the pump symbol of each.
  await expect(findWidgets(app, /^P102_Run: On/)).toHaveCount(2);
  await expect(findWidgets(app, /^P101_Run: Off/)).toHaveCount(2);
});

test('a refused value keeps its text and leaves the widget as it was', async ({ app }) => {
  const dial = buildWidget({ type: 'dialGauge', h: 152, bindings: { value: 'speed1' } });
  const canvas = await openDesigner(app, [buildPanel({ widgets: [dial] })], server.port);
  await canvas.tap(dial);
  await app.find('textbox', 'Min').clear();
  await app.find('textbox', 'Min').pressSequentially('150');
  await expect(app.findText('Max must be greater than min')).toBeVisible();
  await expect(app.find('textbox', 'Min')).toHaveValue('150');
  await expect(app.find('button', 'Undo')).toBeDisabled();

  await app.fill('Max', '3000');
  await canvas.tap({ x: 300, y: 250 });
  await canvas.tap(dial);
  await expect(app.find('textbox', 'Min')).toHaveValue('150');
});

test('a threshold becomes an alarm in one tap, and a panel copy takes it along', async ({
  app,
}) => {
  const display = buildWidget({ type: 'numericDisplay', bindings: { value: 'speed1' } });
  const canvas = await openDesigner(app, [buildPanel({ widgets: [display] })], server.port);
  await canvas.tap(display);
  await app.tap('Add threshold');
  await app.fill('Value', '1500');
  await app.tap('Save');
  await app.tap('Make an alarm for 1500 and above');
  await expect(app.findText('Alarm added: P101 speed high (1500 rpm)')).toBeVisible();

  await canvas.tap({ x: 300, y: 250 });
  await app.tap('More');
  await app.tap(/^Duplicate panel with other tags/);
  await expect(app.find('switch', 'Copy 1 alarm too')).toBeChecked();
  await app.tap('Duplicate');
  await expect(app.find('heading', 'Overview 2')).toBeVisible();
  await canvas.tap(display);
  await expect(app.find('button', /^Tag, P102_Speed/)).toBeVisible();
  await expect(app.find('button', 'There is an alarm for 1500 and above')).toBeVisible();
});

test('a scale from two points is stored on the tag', async ({ app }) => {
  const display = buildWidget({ type: 'numericDisplay', bindings: { value: 'speed1' } });
  const canvas = await openDesigner(app, [buildPanel({ widgets: [display] })], server.port);
  await canvas.tap(display);
  await app.tap('Scale, None');
  await app.tap('Scale from two points');
  await app.fill('Raw to', '1000');
  await app.tap('Use this scale');
  await app.tap('Save');
  await app.tap('Run');
  await expect(findWidgets(app, /^P101_Speed: 145.0 rpm/)).toBeVisible();
});

test('From tags past 300 widgets is refused whole', async ({ app }) => {
  const widgets = Array.from({ length: 298 }, () => buildWidget());
  await openDesigner(app, [buildPanel({ widgets })], server.port);
  await app.tap('Add');
  await app.tap('From tags', 'radio');
  await app.tap('Add all 4 tags not on this panel');
  await expect(app.findText(/would add 4, and there is room for 2/)).toBeVisible();
  await expect(app.find('button', 'Undo')).toBeDisabled();
});
