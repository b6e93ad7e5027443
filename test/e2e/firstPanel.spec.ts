// The main job, from a fresh install to a setpoint in a real Modbus server.
import { startDemoModbusServer } from '../../dev/demo/modbusServer';
import type { AppPage } from '../preview/AppPage';
import { expect, test } from '../preview/fixtures';

async function addBoundWidget(app: AppPage, widgetName: string, tagName: string) {
  await app.tap('Add');
  await app.tap(`Add ${widgetName}`);
  await app.tap(/^Tag,/);
  await app.tap(new RegExp(`^${tagName},`), 'radio');
}

test('a new project shows a register, writes a setpoint, and is there after a reload', async ({
  app,
}) => {
  const server = await startDemoModbusServer({ host: '127.0.0.1', port: 0, isStill: true });
  server.holdingRegisters[10] = 427;
  await app.open();

  await app.tap('New project');
  await app.fill('Name', 'Mixer');
  await app.tap('Create');

  await app.tap('Add connection');
  await app.fill('Host', '127.0.0.1');
  await app.fill('Port', String(server.port));
  await app.tap('Test');
  await expect(app.findText('The device answered.')).toBeVisible();
  await app.tap('Save');

  await app.tap('Tags', 'tab');
  await app.tap('Add tag');
  await app.fill('Name', 'Speed');
  await app.fill('Address', '40011');
  await app.fill('Multiply by', '0,1');
  await expect(app.findText('Holding register, protocol address 10')).toBeVisible();
  await expect(app.findText('Raw 427')).toBeVisible();
  await app.tap('Save');

  await app.tap('Panels', 'tab');
  await app.tap('Design Overview');
  await addBoundWidget(app, 'Numeric display', 'Speed');
  await app.tap('Close');
  await addBoundWidget(app, 'Numeric input', 'Speed');
  await app.tap('Make writable');
  await app.tap('Run');
  await expect(app.find('img', 'Speed: 42.7')).toBeVisible();

  await app.find('button', 'Speed: 42.7').tap({ force: true });
  await app.tap('5');
  await app.tap('0');
  await app.tap('Write');
  await expect(app.find('img', 'Speed: 50.0')).toBeVisible();
  expect(server.holdingRegisters[10]).toBe(500);

  await app.page.reload();
  await app.openProject('Mixer');
  await app.tap('Run');
  await expect(app.find('img', 'Speed: 50.0')).toBeVisible();
  await server.close();
});
