// Buying, restoring and losing Pro, against the fake store.
import { buildConnection, buildDocument, buildPanel } from '../documentBuilders';
import type { AppPage } from '../preview/AppPage';
import { expect, test } from '../preview/fixtures';

const buildProjects = (projectCount: number) =>
  Array.from({ length: projectCount }, (_, index) =>
    buildDocument({ project: { name: `Rig ${index + 1}` }, panels: [buildPanel()] }),
  );

async function openPlan(app: AppPage) {
  await app.tap('Settings', 'tab');
  await app.tap(/^Plan,/);
}

async function resume(app: AppPage) {
  await app.setActive(false);
  await app.setActive(true);
}

test('a purchase saves the S7 connection that was typed before it', async ({ app }) => {
  await app.open({ projects: buildProjects(1) });
  await app.openProject('Rig 1');
  await app.tap('Add connection');
  await app.select('Protocol', /^Siemens S7/);
  await app.fill('Host', '127.0.0.1');
  await app.tap('Save');
  await expect(app.findText(/connections need Pro/)).toBeVisible();

  await app.tap('Get Pro for $39.99 a year');

  await app.tap('Connections', 'tab');
  await expect(app.findText('S7 · 127.0.0.1:102')).toBeVisible();
});

test('a cancelled purchase says so and creates nothing', async ({ app }) => {
  await app.open({ projects: buildProjects(2), store: { behavior: 'cancel' } });
  await app.tap('More actions for Rig 1');
  await app.tap('Duplicate');

  await app.tap('Get Pro for $39.99 a year');

  await expect(app.findText('Purchase cancelled')).toBeVisible();
  await app.tap('Close');
  await expect(app.page.getByRole('button', { name: /^Open Rig/ })).toHaveCount(2);
});

test('a pending purchase turns Pro on when the store confirms it', async ({ app }) => {
  await app.open({ store: { behavior: 'pending' } });
  await openPlan(app);
  await app.tap('Get Pro for $39.99 a year');
  await expect(app.findText('waiting for approval')).toBeVisible();

  await app.updateStore({ account: 'Pro' });
  await resume(app);

  await expect(app.findText('Pro is active')).toBeVisible();
});

test('restoring continues with the new project', async ({ app }) => {
  await app.open({ projects: buildProjects(2), store: { account: 'Restorable' } });
  await app.tap('New project');

  await app.tap('Restore purchase');

  await expect(app.find('dialog', 'New project')).toBeVisible();
});

test('offline, Upgrade says so and loads the prices on a retry', async ({ app }) => {
  await app.open({ store: { behavior: 'offline' } });
  await openPlan(app);
  await expect(app.findText('The store cannot be reached')).toBeVisible();

  await app.updateStore({ behavior: 'succeed' });
  await app.tap('Try again');

  await expect(app.find('button', 'Get Pro for $39.99 a year')).toBeVisible();
});

test('Pro outlives a restart without the store', async ({ app }) => {
  await app.open({ store: { account: 'Pro' } });
  await app.tap('Settings', 'tab');
  await expect(app.find('button', 'Plan, Pro')).toBeVisible();

  await app.updateStore({ behavior: 'offline' });
  await app.page.reload();

  await app.tap('Settings', 'tab');
  await expect(app.find('button', 'Plan, Pro')).toBeVisible();
});

test('after a lapse, a Pro connection still edits, but a new panel is blocked', async ({ app }) => {
  const plant = buildDocument({
    project: { name: 'Plant' },
    panels: ['A', 'B', 'C', 'D'].map((name) => buildPanel({ name })),
    connections: [buildConnection({ protocol: 'S7', port: 102 })],
  });
  await app.open({ projects: [...buildProjects(2), plant], store: { account: 'Pro' } });
  await app.updateStore({ account: 'Expired' });
  await resume(app);
  await app.openProject('Plant');

  await app.tap('Connections', 'tab');
  await app.tap('Edit Main PLC');
  await app.fill('Name', 'Press');
  await app.tap('Save');
  await expect(app.find('button', 'Edit Press')).toBeVisible();

  await app.tap('Panels', 'tab');
  await app.tap('Add panel');
  await expect(app.findText(/^Pro ended on/)).toBeVisible();
});
