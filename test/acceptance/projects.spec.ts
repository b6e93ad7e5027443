// The acceptance checks of projects, connections and the Free tier.
import { buildDocument } from '../documentBuilders';
import { expect, test } from '../preview/fixtures';

test('check 1: a fresh install shows "No projects yet" and an empty list', async ({ app }) => {
  await app.open();

  await expect(app.find('heading', 'No projects yet')).toBeVisible();
  await expect(app.find('button', 'Open examples')).toBeVisible();
  await expect(app.page.getByRole('button', { name: /^More actions for/ })).toHaveCount(0);
});

test('check 4: port 70000 is refused with "Port 1–65535", and stays typed', async ({ app }) => {
  await app.open();
  await app.tap('New project');
  await app.tap('Create');
  await app.tap('Add connection');
  await app.fill('Host', '127.0.0.1');
  await app.fill('Port', '70000');

  await app.tap('Save');

  await expect(app.findText('Port 1–65535')).toBeVisible();
  await expect(app.find('textbox', 'Port')).toHaveValue('70000');
});

test('check 9: on Free with 2 projects, "New project" opens Upgrade', async ({ app }) => {
  await app.open({ projects: [buildDocument(), buildDocument()] });

  await app.tap('New project');

  await expect(app.find('heading', 'Tagdeck Pro')).toBeVisible();
  await expect(app.findText('Free holds 2 projects')).toBeVisible();
});
