// The Designer, by touch.
import type { Page } from '@playwright/test';
import { startDemoModbusServer } from '../../dev/demo/modbusServer';
import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildTag,
  buildWidget,
} from '../documentBuilders';
import type { AppPage } from '../preview/AppPage';
import { CanvasPage } from '../preview/CanvasPage';
import { expect, test } from '../preview/fixtures';

const PUMP_TAGS = [1, 2].flatMap((number) => [
  buildTag({
    id: `run${number}`,
    name: `P10${number}_Run`,
    address: `coil:${10 + number}`,
    dataType: 'Bool',
  }),
  buildTag({
    id: `speed${number}`,
    name: `P10${number}_Speed`,
    address: `hr:${10 + number}`,
    unit: 'rpm',
  }),
]);

async function openDesigner(app: AppPage, panels = [buildPanel()], port = 0) {
  const connections = port ? [buildConnection({ port, tags: PUMP_TAGS })] : [];
  await app.open({ projects: [buildDocument({ panels, connections })] });
  await app.openProject('Test rig');
  await app.tap('Design Overview');
  await expect(app.page.getByTestId('panel-frame')).toBeVisible();
  return new CanvasPage(app.page);
}

/** The accessible name of a widget starts with its caption. */
function findWidgets(app: AppPage, name: RegExp) {
  return app.page.getByTestId('panel-frame').getByLabel(name);
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A finger that lifts while it moves is a fling, and Chromium swallows the tap that follows. */
async function liftAtRest(canvas: CanvasPage, page: Page) {
  await page.waitForTimeout(150);
  await canvas.lift();
}

const expectSelectedCount = (app: AppPage, count: number) =>
  expect(app.page.getByTestId('selected-widget')).toHaveCount(count);

test.describe('with a Modbus server', () => {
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
      await liftAtRest(canvas, page);
    });

    await test.step('select all three with a long press and a marquee', async () => {
      await canvas.tap({ x: 200, y: 600 });
      await canvas.press(await canvas.locate({ x: 380, y: 300 }));
      await expect(app.find('button', 'Done')).toBeVisible();
      await canvas.move(await canvas.locate({ x: 60, y: 80 }));
      await expectSelectedCount(app, 3);
      await liftAtRest(canvas, page);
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
});

test('a resize is one undo step, and edits survive a reload', async ({ app, page }) => {
  const label = buildWidget({ props: { text: 'Title' } });
  const canvas = await openDesigner(app, [buildPanel({ widgets: [label] })]);
  await canvas.tap(label);
  await app.tap('Layout', 'radio');
  await canvas.drag(
    await canvas.locate({ x: 176, y: 96 }),
    await canvas.locate({ x: 256, y: 160 }),
  );
  await expect(app.find('textbox', 'Width')).toHaveValue('240');
  await app.tap('Undo');
  await expect(app.find('textbox', 'Width')).toHaveValue('160');
  await app.tap('Redo');
  await expect(app.findText(/^Saved$/)).toBeVisible();

  await page.reload();
  await app.openProject('Test rig');
  await app.tap('Design Overview');
  await canvas.tap(label);
  await app.tap('Layout', 'radio');
  await expect(app.find('textbox', 'Height')).toHaveValue('144');
});

test('the selected widget stays visible above the properties', async ({ app, page }) => {
  const label = buildWidget({ y: 620 });
  const canvas = await openDesigner(app, [buildPanel({ widgets: [label] })]);
  await canvas.tap(label);
  const sheetTop = (await app.find('heading', 'Label').boundingBox())!.y;
  await expect.poll(async () => (await canvas.locate({ x: 0, y: 700 })).y).toBeLessThan(sheetTop);
  await expect(page.getByTestId('selection')).toBeInViewport();
});

test('swiping the title of the sheet expands it, and swiping it down twice closes it', async ({
  app,
  page,
}) => {
  const canvas = await openDesigner(app);
  await app.tap('Add');
  const title = app.find('heading', 'Add widget');
  async function swipeTitle(distance: number) {
    const { x, y } = await getCenter(title);
    await canvas.press({ x, y });
    await canvas.move({ x, y: y + distance });
    await liftAtRest(canvas, page);
  }
  await swipeTitle(-100);
  await expect(app.find('button', 'Add Text input')).toBeInViewport({ ratio: 1 });
  await swipeTitle(100);
  await expect(app.find('button', 'Add Text input')).not.toBeInViewport();
  await swipeTitle(100);
  await expect(title).toBeHidden();
});

test('pastes on another panel, and refuses a paste past 300 widgets whole', async ({ app }) => {
  const buildLabels = (count: number) => Array.from({ length: count }, () => buildWidget());
  await openDesigner(app, [
    buildPanel({ widgets: buildLabels(2) }),
    buildPanel({ name: 'Crowded', widgets: buildLabels(297) }),
  ]);
  await app.tap('More');
  await app.tap('Select all');
  await app.tap('Copy');
  await app.tap(/^Copy to clipboard/);
  await app.tap('Back');
  await app.tap('Design Crowded');
  await app.tap('Paste');
  await expectSelectedCount(app, 2);

  await app.tap('Copy');
  await app.tap('Paste');
  await expect(
    app.findText(/up to 300 widgets. This would add 2, and there is room for 1/),
  ).toBeVisible();
  await app.tap('Undo');
  await expect(app.find('button', 'Undo')).toBeDisabled();
});

test('a row of the project check selects its widget on another panel', async ({ app }) => {
  const button = buildWidget({ type: 'navigationButton', y: 620, props: { text: 'Home' } });
  await openDesigner(app, [buildPanel(), buildPanel({ name: 'Pumps', widgets: [button] })]);
  await app.tap('Check, 1 problem');
  await app.tap('Home, No panel · Pumps');
  await expect(app.find('heading', 'Pumps')).toBeVisible();
  const sheetTop = (await app.find('heading', 'Navigation button').boundingBox())!.y;
  await expect
    .poll(async () => (await getCenter(app.page.getByTestId('selection'))).y)
    .toBeLessThan(sheetTop);
  await app.select('Opens panel', 'Overview');
  await expect(app.find('button', 'Opens panel, Overview')).toBeVisible();
});

test('an unreadable image is refused', async ({ app, page }) => {
  await openDesigner(app);
  await app.tap('Add');
  await app.tap('Add Image');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Choose image')]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('text') });
  await expect(page.getByRole('alert')).toContainText(/image/);
  await expect(app.find('button', 'Choose image')).toBeVisible();
});

test('aligns a selection built by taps, and edits a property that it shares', async ({ app }) => {
  const labels = [buildWidget({ x: 40 }), buildWidget({ x: 120, y: 120 })];
  const canvas = await openDesigner(app, [buildPanel({ widgets: labels })]);
  await app.tap('Select');
  for (const label of labels) await canvas.tap(label);
  await app.tap('Align');
  await app.tap('Align left');
  await app.tap('Nudge right');
  await expect(app.find('textbox', 'X')).toHaveValue('41');
  await app.tap('Style', 'radio');
  await app.select('Text color', '#ef4444');
  await expect(app.find('button', 'Text color, #ef4444')).toBeVisible();
});

test('a tablet shows the palette and the properties beside the canvas', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openDesigner(app);
  await app.tap('Add Dial gauge');
  await expect(app.find('heading', 'Dial gauge')).toBeInViewport();
  await expect(app.find('button', 'Add Label')).toBeInViewport();
});

test('a rotation keeps what is typed in a sheet of the properties', async ({ app, page }) => {
  const display = buildWidget({ type: 'numericDisplay' });
  const canvas = await openDesigner(app, [buildPanel({ widgets: [display] })]);
  await canvas.tap(display);
  await app.tap('Add threshold');
  await app.fill('Value', '15');

  await page.setViewportSize({ width: 800, height: 390 });

  await expect
    .poll(async () => (await getCenter(app.find('radio', 'Data'))).x)
    .toBeGreaterThan(400);
  await app.tap('Save');
  await expect(app.find('button', '15 and above')).toBeVisible();
});

test('in landscape, the selection stays clear of the side pane', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  const label = buildWidget({ x: 660, y: 160 });
  const canvas = await openDesigner(app, [
    buildPanel({ width: 844, height: 330, widgets: [label] }),
  ]);
  await canvas.tap(label);
  const paneLeft = (await app.find('radio', 'Data').boundingBox())!.x;
  await expect.poll(async () => (await canvas.locate({ x: 820, y: 0 })).x).toBeLessThan(paneLeft);
});
