// The forms of S7, Logix and PCCC, from a new connection to a live value.
import { buildDocument, buildPanel } from '../documentBuilders';
import type { AppPage } from '../preview/AppPage';
import { expect, test } from '../preview/fixtures';
import { startLogixServer } from '../servers/logixServer';
import { startPcccServer } from '../servers/pcccServer';
import { startS7TestServer } from '../servers/s7Server';

async function fillConnection(app: AppPage, protocol: RegExp, port: number, account = 'Pro') {
  await app.open({ projects: [buildDocument({ panels: [buildPanel()] })], store: { account } });
  await app.openProject('Test rig');
  await app.tap('Add connection');
  await app.select('Protocol', protocol);
  await app.fill('Host', '127.0.0.1');
  await app.fill('Port', String(port));
}

async function saveAndTypeAddress(app: AppPage, address: string) {
  await app.tap('Save');
  await app.tap('Tags', 'tab');
  await app.tap('Add tag');
  await app.fill('Address', address);
}

test('an S7 address sets the data type and shows its value', async ({ app }) => {
  const server = await startS7TestServer();
  server.device.areas.get('I')![0] = 0b10;
  await fillConnection(app, /^Siemens S7/, server.port);

  await saveAndTypeAddress(app, '%E0.1');

  await expect(app.find('button', 'Data type, Bool')).toBeVisible();
  await expect(app.findText(/^On$/)).toBeVisible();
  await server.close();
});

test('the LOGO! preset saves TSAPs in place of rack and slot', async ({ app }) => {
  await fillConnection(app, /^Siemens S7/, 102);
  await app.select('CPU', /LOGO/);
  await app.fill('TSAP of the PLC', '20.00');
  await app.tap('Save');

  await app.tap('Connections', 'tab');
  await app.tap('Edit Main PLC');

  await expect(app.find('textbox', 'TSAP of this app')).toHaveValue('03.00');
  await expect(app.find('textbox', 'TSAP of the PLC')).toHaveValue('20.00');
});

test('on Free, Test of a Logix connection with the wrong slot gives advice', async ({ app }) => {
  const server = await startLogixServer({ tags: {} });
  await fillConnection(app, /^EtherNet\/IP Logix/, server.port, 'Free');
  await app.fill('Controller slot', '3');

  await app.tap('Test');

  await expect(app.findText(/Check the slot/)).toBeVisible();
  await server.close();
});

test('Logix tags are picked from a program and from the controller', async ({ app }) => {
  const server = await startLogixServer({
    tags: {
      Line_Speed: { type: 'REAL', value: 12.5 },
      Part_Count: { type: 'DINT' },
      'Program:Main.Step': { type: 'INT', value: 7 },
    },
  });
  await fillConnection(app, /^EtherNet\/IP Logix/, server.port);
  await app.tap('Save');
  await app.tap('Tags', 'tab');
  await app.tap('Browse the device');

  await app.tap(/^(Program:)?Main/);
  await app.tap(/^Step/, 'checkbox');
  await app.tap('Main PLC', 'link');
  await app.find('searchbox', 'Search this folder').fill('speed');
  await app.tap('Select all');
  await app.tap('Add 2 tags');

  await expect(app.find('button', /Program:Main\.Step · Int16/)).toContainText('7');
  await expect(app.find('button', /^Line_Speed/)).toContainText('12.5');
  await server.close();
});

test('a PCCC file letter sets the data type and shows its value', async ({ app }) => {
  const server = await startPcccServer({ files: { F8: 4 } });
  server.files.F8!.writeFloatLE(6.25, 4);
  await fillConnection(app, /^EtherNet\/IP PCCC/, server.port);

  await saveAndTypeAddress(app, 'F8:1');

  await expect(app.find('button', 'Data type, Float32')).toBeVisible();
  await expect(app.findText('Raw 6.25')).toBeVisible();
  await server.close();
});
