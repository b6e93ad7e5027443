// The Designer, by touch.
import { buildPanel, buildWidget } from '../documentBuilders';
import { expectSelectedCount, getCenter, openDesigner } from '../preview/designerActions';
import { expect, test } from '../preview/fixtures';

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
    await canvas.liftAtRest();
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
