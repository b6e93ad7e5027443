import { buildPanel, buildTag, buildWidget } from '../documentBuilders';
import {
  buildModbusProject,
  expect,
  FAN_COIL,
  MOTOR_COIL,
  runProject,
  SETPOINT_REGISTER,
  test,
} from '../preview/modbusPanel';

function buildButton(buttonMode: string, fields: Record<string, unknown> = {}) {
  const bindings = { value: 'motor' };
  return buildWidget({ type: 'button', y: 200, props: { buttonMode }, bindings, ...fields });
}

test('a set button writes its value', async ({ app, canvas, server }) => {
  const button = buildButton('set');
  await runProject(app, buildModbusProject(server.port, [button]));
  await canvas.tap(button);
  await expect.poll(() => server.coils[MOTOR_COIL]).toBe(true);
});

test('a toggle button inverts the value in the device', async ({ app, canvas, server }) => {
  server.coils[MOTOR_COIL] = true;
  const button = buildButton('toggle');
  await runProject(app, buildModbusProject(server.port, [button]));
  await canvas.tap(button);
  await expect.poll(() => server.coils[MOTOR_COIL]).toBe(false);
});

test('two momentary buttons each follow their own finger', async ({ app, canvas, server }) => {
  const motorButton = buildButton('momentary');
  const fanButton = buildButton('momentary', { x: 200, bindings: { value: 'fan' } });
  const getCoils = () => [server.coils[MOTOR_COIL], server.coils[FAN_COIL]];
  await runProject(app, buildModbusProject(server.port, [motorButton, fanButton]));
  await canvas.press(await canvas.locate(motorButton), 0);
  await canvas.press(await canvas.locate(fanButton), 1);
  await expect.poll(getCoils).toEqual([true, true]);
  await canvas.lift(0);
  await expect.poll(getCoils).toEqual([false, true]);
  await canvas.lift(1);
  await expect.poll(getCoils).toEqual([false, false]);
});

test('leaving the foreground releases a held button', async ({ app, canvas, server }) => {
  const button = buildButton('momentary');
  await runProject(app, buildModbusProject(server.port, [button]));
  await canvas.press(await canvas.locate(button));
  await expect.poll(() => server.coils[MOTOR_COIL]).toBe(true);
  await app.setActive(false);
  await expect.poll(() => server.coils[MOTOR_COIL]).toBe(false);
});

test('the notice of an unconfirmed release hides no part of the panel', async ({
  app,
  canvas,
  page,
  server,
}) => {
  const button = buildButton('momentary');
  await runProject(app, buildModbusProject(server.port, [button]));
  await canvas.press(await canvas.locate(button));
  await expect.poll(() => server.coils[MOTOR_COIL]).toBe(true);
  await server.close();
  await canvas.lift();
  await expect(app.findText('Release not confirmed')).toBeVisible();
  await expect(page.getByTestId('panel-frame')).toBeInViewport({ ratio: 0.99 });
});

test('a pan that starts on a button moves the panel and writes nothing', async ({
  app,
  canvas,
  server,
}) => {
  const button = buildButton('set');
  const markerButton = buildButton('set', { x: 200, bindings: { value: 'fan' } });
  await runProject(app, buildModbusProject(server.port, [button, markerButton]));
  const start = await canvas.locate(button);
  await canvas.drag(start, { x: start.x, y: start.y + 150 });
  expect((await canvas.locate(button)).y).toBeCloseTo(start.y + 150, 0);
  // Writes go out in order, so the pan's write would have arrived before this one.
  await canvas.tap(markerButton);
  await expect.poll(() => server.coils[FAN_COIL]).toBe(true);
  expect(server.coils[MOTOR_COIL]).toBe(false);
});

test('a guarded button writes only after its confirmation', async ({ app, canvas, server }) => {
  const button = buildButton('set', { props: { requiresConfirmation: true } });
  await runProject(app, buildModbusProject(server.port, [button]));
  await canvas.tap(button);
  await expect(app.findText('Set to On?')).toBeVisible();
  expect(server.coils[MOTOR_COIL]).toBe(false);
  await app.tap('Write');
  await expect.poll(() => server.coils[MOTOR_COIL]).toBe(true);
});

test('an interlocked button names its enable tag', async ({ app, canvas, server }) => {
  const button = buildButton('set', { bindings: { value: 'motor', enable: 'fan' } });
  await runProject(app, buildModbusProject(server.port, [button]));
  await canvas.tap(button);
  await expect(app.findText('Disabled while Fan is off.')).toBeVisible();
  expect(server.coils[MOTOR_COIL]).toBe(false);
});

test('the Design toggle releases a held button', async ({ app, canvas, server }) => {
  const button = buildButton('momentary');
  await runProject(app, buildModbusProject(server.port, [button]));
  await canvas.press(await canvas.locate(button));
  await expect.poll(() => server.coils[MOTOR_COIL]).toBe(true);
  await app.find('button', 'Design').dispatchEvent('click');
  await expect.poll(() => server.coils[MOTOR_COIL]).toBe(false);
});

test('a slider writes when the drag of its thumb ends', async ({ app, canvas, server }) => {
  const slider = buildWidget({ type: 'slider', x: 0, w: 248, bindings: { value: 'setpoint' } });
  await runProject(app, buildModbusProject(server.port, [slider]));
  await canvas.press(await canvas.locate({ x: 24, y: 70 }));
  await canvas.move(await canvas.locate({ x: 124, y: 70 }));
  expect(server.holdingRegisters[SETPOINT_REGISTER]).toBe(0);
  await canvas.lift();
  await expect.poll(() => server.holdingRegisters[SETPOINT_REGISTER]).toBe(500);
});

test('a text input writes its text', async ({ app, canvas, server }) => {
  const input = buildWidget({ type: 'textInput', bindings: { value: 'batch' } });
  const project = buildModbusProject(server.port, [input]);
  const fields = { address: 'hr:200', dataType: 'String', stringLength: 4 } as const;
  project.connections[0]!.tags.push(
    buildTag({ id: 'batch', name: 'Batch', access: 'ReadWrite', ...fields }),
  );
  await runProject(app, project);
  await canvas.tap(input);
  await app.fill('New text', 'AB');
  await app.tap('Write');
  await expect.poll(() => server.holdingRegisters[200]).toBe(0x4142);
});

test('a navigation button opens its panel, and the panel menu leads back', async ({
  app,
  canvas,
  server,
}) => {
  const display = buildWidget({ type: 'numericDisplay', bindings: { value: 'setpoint' } });
  const secondPanel = buildPanel({ name: 'Details', widgets: [display] });
  const link = buildWidget({ type: 'navigationButton', props: { targetPanelId: secondPanel.id } });
  const project = buildModbusProject(server.port, [link]);
  project.panels.push(secondPanel);
  await runProject(app, project);
  await canvas.tap(link);
  await expect(app.find('img', 'Setpoint: 0.0')).toBeVisible();
  await app.tap('Menu');
  await app.tap('Overview', 'radio');
  await expect(app.find('button', 'Details')).toBeVisible();
});
