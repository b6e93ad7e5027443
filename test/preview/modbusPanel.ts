// A project on the demo Modbus server, for specs that run a panel.
import { startDemoModbusServer, type DemoModbusServer } from '../../dev/demo/modbusServer';
import type { ProjectDocument } from '../../src/domain/projectDocument';
import type { Widget } from '../../src/widgets/definitions';
import { buildConnection, buildDocument, buildPanel, buildTag } from '../documentBuilders';
import type { AppPage } from './AppPage';
import { CanvasPage } from './CanvasPage';
import { test as baseTest, expect } from './fixtures';

// Zero-based addresses.
export const SETPOINT_REGISTER = 100;
export const MOTOR_COIL = 100;
export const FAN_COIL = 101;

export function startStillServer(port = 0): Promise<DemoModbusServer> {
  return startDemoModbusServer({ host: '127.0.0.1', port, isStill: true });
}

export const test = baseTest.extend<{ canvas: CanvasPage; server: DemoModbusServer }>({
  canvas: async ({ page }, use) => use(new CanvasPage(page)),
  server: async ({}, use) => {
    const server = await startStillServer();
    await use(server);
    await server.close();
  },
});

/** Its tags have the ids "setpoint" (scaleMul 0.1), "motor" and "fan". */
export function buildModbusProject(port: number, widgets: Widget[]): ProjectDocument {
  const access = 'ReadWrite';
  const tags = [
    buildTag({
      id: 'setpoint',
      name: 'Setpoint',
      address: `hr:${SETPOINT_REGISTER}`,
      scaleMul: 0.1,
      access,
    }),
    buildTag({
      id: 'motor',
      name: 'Motor',
      address: `coil:${MOTOR_COIL}`,
      dataType: 'Bool',
      access,
    }),
    buildTag({ id: 'fan', name: 'Fan', address: `coil:${FAN_COIL}`, dataType: 'Bool', access }),
  ];
  return buildDocument({
    panels: [buildPanel({ widgets })],
    connections: [buildConnection({ port, tags, pollMs: 100 })],
  });
}

export async function runProject(app: AppPage, document: ProjectDocument): Promise<void> {
  await app.open({ projects: [document] });
  await app.openProject(document.project.name);
  await app.tap('Run');
  await expect(app.findText(/^Connected \(/)).toBeVisible();
}

export { expect };
