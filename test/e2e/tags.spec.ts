// The Tag Browser and the tag editor, against the demo Modbus server.
import { buildLinkedDocument } from '../buildLinkedDocument';
import { buildConnection, buildDocument, buildTag } from '../documentBuilders';
import type { AppPage } from '../preview/AppPage';
import { expect, test } from '../preview/modbusPanel';

/** D1_Speed is at 40001, with its scale factor D1_Factor at 40002. D1_Setpoint is at 40003. */
async function openTags(app: AppPage, port: number, extraTagCount = 0) {
  const document = buildLinkedDocument();
  const [connection] = document.connections;
  connection!.port = port;
  connection!.tags.push(...Array.from({ length: extraTagCount }, () => buildTag()));
  await app.open({ projects: [document] });
  await app.openProject('Test rig');
  await app.tap('Tags', 'tab');
}

test('the four byte orders are read side by side', async ({ app, server }) => {
  server.holdingRegisters.set([0xe979, 0x42f6], 100);
  await openTags(app, server.port);
  await app.tap('Add tag');
  await app.fill('Address', 'hr:100');

  await app.select('Data type', /^Float32/);

  await expect(app.find('radio', 'CDAB')).toContainText('123.46');
  await expect(app.find('radio', 'ABCD')).toContainText('e+25');
});

test('a scale factor and a no-data value change the live preview', async ({ app, server }) => {
  server.holdingRegisters.set([0, 0xffff, 3825], 0);
  await openTags(app, server.port);
  await app.tap(/^D1_Setpoint/);
  await app.tap('Advanced');

  await app.select('Scale factor tag', /^D1_Factor/);
  await expect(app.findText(/^382\.5$/)).toBeVisible();

  await app.tap('Use -32768');
  server.holdingRegisters[2] = 0x8000;
  await expect(app.findText('The device has no value')).toBeVisible();
});

test('a missing factor tag is added on top of the form that needs it', async ({ app, server }) => {
  const tags = [buildTag({ name: 'Power' })];
  const connections = [buildConnection({ port: server.port, tags })];
  await app.open({ projects: [buildDocument({ connections })] });
  await app.openProject('Test rig');
  await app.tap('Tags', 'tab');
  await app.tap(/^Power/);
  await app.tap('Advanced');
  await app.tap(/^Scale factor tag,/);

  await app.tap('Add tag');
  await app.fill('Name', 'Power_SF');
  await app.fill('Address', '40002');
  await app.tap('Save');

  await app.tap(/^Power_SF/, 'radio');
  await expect(app.find('textbox', 'Name')).toHaveValue('Power');
});

test('a taken name is refused and stays typed', async ({ app, server }) => {
  await openTags(app, server.port);
  await app.tap(/^D1_Setpoint/);
  await app.fill('Name', 'd1_speed');

  await app.tap('Save');

  await expect(app.findText('already has a tag named d1_speed')).toBeVisible();
  await expect(app.find('textbox', 'Name')).toHaveValue('d1_speed');
});

test('leaving an edited tag asks first', async ({ app, server }) => {
  await openTags(app, server.port);
  await app.tap(/^D1_Setpoint/);
  await app.fill('Unit', 'rpm');

  await app.tap('Close');
  await app.tap('Keep editing');

  await expect(app.find('textbox', 'Unit')).toHaveValue('rpm');
});

test('deleting a factor names its dependent, which then has no value', async ({ app, server }) => {
  await openTags(app, server.port);
  await app.tap(/^D1_Factor/);
  await app.tap('Delete');
  await expect(app.findText(/loses its scale factor.*D1_Speed/)).toBeVisible();

  await app.tap('Delete');

  await expect(app.find('button', /^D1_Speed/)).toContainText('No value');
});

test('one drive becomes twelve, with their alarms', async ({ app, server }) => {
  await openTags(app, server.port);
  await app.tap('Select tags');
  await app.tap('Select all');
  await app.tap('Duplicate');
  await app.fill('In names, replace', 'D1');
  await app.fill('New name part', 'D2');
  await app.fill('Address offset', '10');
  await app.fill('Copies', '11');

  await app.tap('Add 33 tags');

  await app.find('searchbox', 'Search name or address').fill('d12 speed');
  await expect(app.find('button', /^D12_Speed, 40111/)).toBeVisible();
  await app.tap('Alarms', 'tab');
  await expect(app.findText('12 alarms')).toBeVisible();
});

test('a duplicated connection has its own tags', async ({ app, server }) => {
  await openTags(app, server.port);
  await app.tap('Connections', 'tab');
  await app.tap('More actions for Main PLC');
  await app.tap('Duplicate with its tags');
  await app.fill('Unit id', '2');

  await app.tap('Save');

  await app.tap('More actions for Main PLC 2');
  await app.tap('Show tags');
  await expect(app.findText('3 of 500 tags on Main PLC 2')).toBeVisible();
});

test('the 501st tag is refused with a message', async ({ app, server }) => {
  await openTags(app, server.port, 497);

  await app.tap('Add tag');

  await expect(app.findText('A connection holds up to 500 tags')).toBeVisible();
});
