import { buildWidget } from '../documentBuilders';
import {
  buildModbusProject,
  expect,
  MOTOR_COIL,
  runProject,
  SETPOINT_REGISTER,
  startStillServer,
  test,
} from '../preview/modbusPanel';

test('widgets lose their value with the server, and recover when it is back', async ({
  app,
  canvas,
  server,
}) => {
  const display = buildWidget({ type: 'numericDisplay', bindings: { value: 'setpoint' } });
  server.holdingRegisters[SETPOINT_REGISTER] = 125;
  await runProject(app, buildModbusProject(server.port, [display]));
  await expect(app.find('img', 'Setpoint: 12.5')).toBeVisible();

  await server.close();
  await expect(app.findText(/^Main PLC: retry in \d+ s$/)).toBeVisible();
  await expect(app.find('img', 'Setpoint: no value')).toContainText('?');
  await canvas.tap(display);
  await expect(app.find('alert', '')).toContainText('Setpoint: ');

  const restartedServer = await startStillServer(server.port);
  try {
    restartedServer.holdingRegisters[SETPOINT_REGISTER] = 250;
    await expect(app.find('img', 'Setpoint: 25.0')).toBeVisible({ timeout: 40_000 });
    await expect(app.findText('Connected (Main PLC)')).toBeVisible();
  } finally {
    await restartedServer.close();
  }
});

test('a release that outlives its run is sent only when the user asks', async ({
  app,
  canvas,
  server,
}) => {
  const props = { buttonMode: 'momentary' };
  const button = buildWidget({ type: 'button', props, bindings: { value: 'motor' } });
  await runProject(app, buildModbusProject(server.port, [button]));
  await canvas.press(await canvas.locate(button));
  await expect.poll(() => server.coils[MOTOR_COIL]).toBe(true);
  await app.setOnline(false);
  await canvas.lift();
  await expect(app.findText('Release not confirmed')).toBeVisible();

  await app.tap('Back');
  await expect(app.findText('A button may still be pressed')).toBeVisible();
  await app.setOnline(true);
  expect(server.coils[MOTOR_COIL]).toBe(true);
  await app.tap('Release');
  await expect(app.findText('Motor is released.')).toBeVisible();
  expect(server.coils[MOTOR_COIL]).toBe(false);
});
