// The actions of the project list and the panel list.
import { buildDocument, buildPanel } from '../documentBuilders';
import { expect, test } from '../preview/fixtures';

const buildRig = () =>
  buildDocument({ panels: [buildPanel({ name: 'First' }), buildPanel({ name: 'Second' })] });

test('a project is renamed, duplicated and deleted', async ({ app }) => {
  await app.open({ projects: [buildRig()] });
  await app.tap('More actions for Test rig');
  await app.tap('Rename');
  await app.fill('Name', 'Kiln');
  await app.tap('Save');
  await app.tap('More actions for Kiln');
  await app.tap('Duplicate');
  await expect(app.find('button', 'Open Kiln copy')).toBeVisible();

  await app.tap('More actions for Kiln');
  await app.tap('Delete');
  await app.find('dialog', 'Delete Kiln?').getByRole('button', { name: 'Delete' }).tap();

  await expect(app.find('button', 'Open Kiln')).toBeHidden();
  await expect(app.find('button', 'Open Kiln copy')).toBeVisible();
});

test('a panel is moved to the front and made the start panel', async ({ app }) => {
  await app.open({ projects: [buildRig()] });
  await app.openProject('Test rig');

  await app.tap('More actions for Second');
  await app.tap('Move earlier');
  await app.tap('More actions for Second');
  await app.tap('Make this the start panel');

  const firstCard = app.page.getByRole('button', { name: /^Design / }).first();
  await expect(firstCard).toContainText('Second');
  await expect(firstCard).toContainText('Start');
});

test('a panel size outside its range is refused with the rule', async ({ app }) => {
  await app.open({ projects: [buildRig()] });
  await app.openProject('Test rig');
  await app.tap('Add panel');
  await app.fill('Width', '5000');

  await app.tap('Create');

  await expect(app.findText('Size 320–4096 px')).toBeVisible();
});

test('a project from a newer app is listed as such beside the others', async ({ app }) => {
  const newer = { ...buildDocument({ project: { name: 'Future' } }), schemaVersion: 99 };

  await app.open({ projects: [buildRig(), newer as never] });

  await expect(app.findText('comes from a newer version')).toBeVisible();
  await expect(app.find('button', 'Open Test rig')).toBeVisible();
});
