// Importing tags from files, through to live values.
import { readFile } from 'node:fs/promises';
import { startDemoModbusServer } from '../../dev/demo/modbusServer';
import type { ConnectionInput } from '../../src/domain/connection';
import { buildConnection, buildDocument, buildTag } from '../documentBuilders';
import type { AppPage } from '../preview/AppPage';
import { expect, test } from '../preview/fixtures';

const FIXTURE_DIRECTORY = 'src/services/tag-import/fixtures';
const REGISTER_MAP = [
  'Tank controller;;;;;',
  'Function;Register;Type;Gain;Unit;Name',
  '3;1;U16;10;%;Level',
  '3;3;S16;10;°C;Temperature',
  '1;1;Bool;;;Pump',
  '3;20;BCD;;;Firmware',
].join('\r\n');
// Nothing listens on port 1, so these connections stay offline.
const OFFLINE_S7 = { protocol: 'S7', port: 1 } as const;

async function openTags(app: AppPage, fields: Partial<ConnectionInput>) {
  await app.open({ projects: [buildDocument({ connections: [buildConnection(fields)] })] });
  await app.openProject('Test rig');
  await app.tap('Tags', 'tab');
}

async function chooseFiles(app: AppPage, files: Record<string, string | Buffer>) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(/^Choose (other )?files$/);
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

async function openImportMenu(app: AppPage, item: RegExp) {
  await app.tap('Import and export');
  await app.tap(item);
}

test('a register map becomes live values on a generated panel', async ({ app }) => {
  const server = await startDemoModbusServer({ host: '127.0.0.1', port: 0, isStill: true });
  try {
    await openTags(app, { port: server.port });
    await app.tap('Import from a file');
    await chooseFiles(app, { 'tank.csv': Buffer.from(REGISTER_MAP, 'latin1') });

    await app.tap('Preview');
    await expect(app.findText('Choose one')).toBeVisible();
    await app.tap(/^From 1/, 'radio');
    await app.tap('Divides, Level: a raw 1234 shows as 123.4 %', 'radio');
    await app.tap('Preview');

    await expect(app.findText('hr:2 · Int16 × 0.1 · °C')).toBeVisible();
    await app.tap('Skipped 1', 'tab');
    await expect(app.findText(/can’t show the type “BCD”/)).toBeVisible();
    await app.tap('Import 3 tags');
    await app.tap('Make a panel from these tags');
    await app.tap('Run');

    await expect(app.findText('21.5')).toBeVisible();
    server.holdingRegisters[2] = 378;
    await expect(app.findText('37.8')).toBeVisible();
  } finally {
    await server.close();
  }
});

test('importing a block again moves one tag and marks a removed one', async ({ app }) => {
  const source = await readFile(`${FIXTURE_DIRECTORY}/tia-station.db`, 'utf8');
  const types = await readFile(`${FIXTURE_DIRECTORY}/tia-pump.udt`);
  await openTags(app, OFFLINE_S7);
  await app.tap('Import tags');
  await chooseFiles(app, { 'Station.db': source, 'Pump.udt': types });
  await app.fill('DB number of Station', '7');
  await app.tap('Preview');
  await app.tap('Import 10 tags');
  await app.tap('Done');

  await openImportMenu(app, /^Import tags,/);
  await chooseFiles(app, {
    'Station.db': source.replace('Batch : String[5];', ''),
    'Pump.udt': types,
  });
  await expect(app.find('textbox', 'DB number of Station')).toHaveValue('7');
  await app.tap('Preview');
  await expect(app.findText(/DB7\.DBD14 · Float32\s+Was DB7\.DBD22/)).toBeVisible();
  await app.tap('Missing 1', 'tab');
  await expect(app.findText('Station.Batch')).toBeVisible();
  await app.tap('Apply changes');
  await app.tap('Done');

  await app.find('searchbox', 'Search name or address').fill('DB7 14');
  await expect(app.findText('Station.Setpoint')).toBeVisible();
  await expect(app.findText(/^Review$/)).toBeVisible();
});

test('an edited export makes a tag writable only after the user accepts it', async ({ app }) => {
  await openTags(app, { port: 1, tags: [buildTag({ name: 'Setpoint' })] });
  const download = app.page.waitForEvent('download');
  await openImportMenu(app, /^Export CSV,/);
  const csv = await readFile(await (await download).path(), 'utf8');

  await openImportMenu(app, /^Import tags,/);
  await chooseFiles(app, { 'tags.csv': csv.replace(',Read,', ',ReadWrite,') });
  await app.tap(/^Allow writing to 1 tag/, 'switch');
  await app.tap('Apply changes');
  await app.tap('Done');
  await expect(app.findText('40001 · Int16 · writable')).toBeVisible();
});

test('a large array opens by range, and a selection past the limit says how many fit', async ({
  app,
}) => {
  await openTags(app, { protocol: 'Logix', port: 1 });
  await app.tap('Import tags');
  await chooseFiles(app, { 'tags.csv': 'TYPE,SCOPE,NAME,DATATYPE\nTAG,,Log,DINT[60000]' });
  await app.tap(/^Log\[0\]…\[59999\]/);
  await app.tap(/^Log\[0\]…\[999\]/);
  await app.tap('All');
  await expect(
    app.findText('Only 500 more tags fit in this connection. Deselect 500.'),
  ).toBeVisible();
  await expect(app.find('button', 'Import 1000 tags')).toBeDisabled();
});

test('the code page of a file can be changed', async ({ app }) => {
  await openTags(app, OFFLINE_S7);
  await app.tap('Import tags');
  await chooseFiles(app, {
    'symbols.asc': await readFile(`${FIXTURE_DIRECTORY}/step7-symbols.asc`),
  });
  await app.select('Text encoding', 'Cyrillic');
  await expect(app.find('button', 'Text encoding, Cyrillic')).toBeVisible();
  await app.tap('Preview');
  await expect(app.findText('Band lдuft')).toBeVisible();
});

test('a file for another protocol is refused with the cause', async ({ app }) => {
  await openTags(app, { port: 1 });
  await app.tap('Import tags');
  await chooseFiles(app, { 'tags.xlsx': await readFile(`${FIXTURE_DIRECTORY}/tia-plc-tags.xlsx`) });
  await expect(app.findText(/is for Siemens S7, but the connection is Modbus TCP/)).toBeVisible();
});
