import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildTag,
  buildWidget,
} from '../documentBuilders';
import {
  buildModbusProject,
  expect,
  runProject,
  SETPOINT_REGISTER,
  test,
} from '../preview/modbusPanel';

const display = buildWidget({ type: 'numericDisplay', bindings: { value: 'setpoint' } });

test('the first example runs with changing values', async ({ app, page }) => {
  await app.open();
  await app.tap('Examples', 'tab');
  await page.getByRole('button', { name: /^Run / }).first().tap();
  await expect(app.findText('Connected (Simulated)')).toBeVisible();
  const numericWidgets = page.getByTestId('panel-canvas').getByRole('img', { name: /: -?\d/ });
  const getLabels = () =>
    numericWidgets.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  await expect(numericWidgets.first()).toBeVisible();
  const firstLabels = await getLabels();
  await expect.poll(getLabels).not.toEqual(firstLabels);
});

test('a pinch out stops at a zoom of 10%', async ({ app, canvas, server }) => {
  await runProject(app, buildModbusProject(server.port, [display]));
  await canvas.pinch({ x: 195, y: 400 }, 360, 12);
  await expect.poll(() => canvas.getZoomPercent()).toBe(10);
  expect((await canvas.getPanelRect()).w).toBeCloseTo(39, 0);
});

test('an input refuses 150 and writes 50 as the raw value 500', async ({ app, canvas, server }) => {
  const input = buildWidget({
    type: 'numericInput',
    props: { min: 0, max: 100 },
    bindings: { value: 'setpoint' },
  });
  await runProject(app, buildModbusProject(server.port, [input]));
  await canvas.tap(input);
  for (const key of '150') await app.tap(key);
  await expect(app.findText('Enter a value from 0 to 100.')).toBeVisible();
  await expect(app.find('button', 'Write')).toBeDisabled();
  expect(server.holdingRegisters[SETPOINT_REGISTER]).toBe(0);

  for (let index = 0; index < 3; index += 1) await app.tap('Delete last digit');
  for (const key of '50') await app.tap(key);
  await app.tap('Write');
  await expect.poll(() => server.holdingRegisters[SETPOINT_REGISTER]).toBe(500);
  await expect(app.find('button', 'Setpoint: 50.0')).toBeVisible();
});

test('Run and Design keep the zoom and the canvas', async ({ app, canvas }) => {
  const tags = [buildTag({ name: 'Sine', address: 'ns=2;s=Signals.Sine', dataType: 'Float32' })];
  const connection = buildConnection({ name: 'Simulated', protocol: 'Simulated', tags });
  await app.open({
    projects: [buildDocument({ panels: [buildPanel()], connections: [connection] })],
  });
  await app.openProject('Test rig');
  await app.tap('Design Overview');
  await app.tap('Add');
  await app.tap('Add Numeric display');
  await app.tap(/^Tag,/);
  await app.tap(/^Sine/, 'radio');
  await app.tap('Close');
  await canvas.pinch({ x: 60, y: 120 }, 60, 90);
  await expect.poll(() => canvas.getZoomPercent()).toBeGreaterThan(110);
  const designRect = await canvas.getPanelRect();
  const widget = (await app.find('img', /^Sine: /).elementHandle())!;

  await app.tap('Run');
  await expect(app.find('img', /^Sine: -?\d/)).toBeVisible();
  await expect(app.findText('Connected (Simulated)')).toBeVisible();
  const firstLabel = await widget.getAttribute('aria-label');
  await expect.poll(() => widget.getAttribute('aria-label')).not.toBe(firstLabel);
  expect(await canvas.getPanelRect()).toEqual(designRect);

  await app.tap('Design');
  await expect(app.find('button', 'Run')).toBeVisible();
  expect(await canvas.getPanelRect()).toEqual(designRect);
  expect(await widget.evaluate((element) => element.isConnected)).toBe(true);
});

test('with no network a run says so and the Designer still edits', async ({ app, server }) => {
  await app.open({ projects: [buildModbusProject(server.port, [display])] });
  await app.setOnline(false);
  await app.openProject('Test rig');
  await app.tap('Run');
  await expect(app.findText('No network')).toBeVisible();

  await app.tap('Design');
  await app.tap('Add');
  await app.tap('Add Label');
  await expect(app.find('note', /Label/)).toBeVisible();
});

test('the widgets of a deleted connection show "?"', async ({ app, server }) => {
  await app.open({ projects: [buildModbusProject(server.port, [display])] });
  await app.openProject('Test rig');
  await app.tap('Connections', 'tab');
  await app.tap('More actions for Main PLC');
  await app.tap('Delete');
  await expect(app.findText(/tags are deleted too/)).toBeVisible();
  await app.tap('Delete');

  await app.tap('Panels', 'tab');
  await app.tap('Design Overview');
  await expect(app.find('img', /: no value$/)).toContainText('?');
  await app.tap('Run');
  await expect(app.findText('No tags bound')).toBeVisible();
  await expect(app.find('img', /: no value$/)).toContainText('?');
});
