// Accounts, backup and sharing, with two installations and the real team server.
import type { AppPage } from '../preview/AppPage';
import { CanvasPage } from '../preview/CanvasPage';
import {
  buildImageProject,
  createProjectFile,
  importFile,
  renameProject,
  START_BUTTON,
} from '../preview/imageProject';
import { MOTOR_COIL } from '../preview/modbusPanel';
import {
  chooseServer,
  expect,
  openProjectList,
  PASSWORD,
  register,
  signIn,
  test,
} from '../preview/teamServer';

// One worker, so that the tests share one server.
test.describe.configure({ mode: 'default' });

async function openSharing(app: AppPage, projectName: string) {
  await app.tap(`More actions for ${projectName}`);
  await app.tap(/^Backup and sharing/);
}

test('two users back up, share, update live, resolve a conflict and restore', async ({
  app: owner,
  otherApp: editor,
  server: device,
  teamServer,
}) => {
  await test.step('register and verify from the mail', async () => {
    await Promise.all([owner.open(), editor.open()]);
    await importFile(owner, await createProjectFile(await buildImageProject(device.port)));
    await owner.tap('Accept');
    await Promise.all([
      register(owner, teamServer, 'owner@example.com').then(() => openProjectList(owner)),
      register(editor, teamServer, 'editor@example.com').then(() => openProjectList(editor)),
    ]);
  });

  await test.step('back up and share', async () => {
    await openSharing(owner, 'Test rig');
    await owner.tap('Back up this project');
    await expect(owner.findText('Synced')).toBeVisible();
    await owner.tap('Members', 'tab');
    await owner.tap('Invite someone');
    await owner.fill('Email', 'editor@example.com');
    await owner.tap('Editor', 'radio');
    await owner.tap('Send invitation');

    await editor.tap('Accept Test rig');
    await expect(editor.findText(`127.0.0.1:${device.port}`)).toBeVisible();
    await editor.tap('Accept');
    await expect(editor.page.locator('img[src^="blob:"]')).toHaveCount(1);
    await expect(owner.find('button', 'editor@example.com, Editor')).toBeVisible();
    await owner.tap('Back');
  });

  await test.step('a live update waits for the running panel', async () => {
    await editor.openProject('Test rig');
    await editor.tap('Run');
    await expect(editor.findText(/^Connected \(/)).toBeVisible();
    await renameProject(owner, 'Test rig', 'Line 1');
    await expect(editor.findText('Update available')).toBeVisible();
    await new CanvasPage(editor.page).tap(START_BUTTON);
    await expect.poll(() => device.coils[MOTOR_COIL]).toBe(true);
  });

  await test.step('it also waits for the Designer, and applies on leaving the panel', async () => {
    await editor.tap('Design');
    await renameProject(owner, 'Line 1', 'Line 2');
    await expect(owner.findText('Uploading')).toBeVisible();
    await expect(owner.findText('Synced')).toBeVisible();
    await editor.tap('Run');
    await expect(editor.findText('Update available')).toBeVisible();
    await editor.tap('Back');
    await expect(editor.find('heading', 'Line 2')).toBeVisible();
    await editor.tap('Back');
  });

  await test.step('an offline edit conflicts, and is kept', async () => {
    await editor.setOnline(false);
    await renameProject(editor, 'Line 2', 'Edited offline');
    await expect(editor.findText('Waiting to upload')).toBeVisible();
    await renameProject(owner, 'Line 2', 'Edited online');
    await expect(owner.findText('Uploading')).toBeVisible();
    await expect(owner.findText('Synced')).toBeVisible();

    await editor.setOnline(true);
    await editor.tap('Choose a version');
    await expect(editor.findText('Edited online')).toBeVisible();
    await editor.tap('Keep mine');
    await expect(owner.find('button', 'Open Edited offline')).toBeVisible();
  });

  await test.step('restore a revision', async () => {
    await editor.tap('History', 'tab');
    await editor.tap(/^Version 1,/);
    await editor.tap('Restore');
    await expect(editor.findText('Version 6, restored from 1')).toBeVisible();
    await expect(editor.find('heading', 'Test rig')).toBeVisible();
    await expect(owner.find('button', 'Open Test rig')).toBeVisible();
  });
});

test('an account changes and resets its password, revokes a device and is deleted', async ({
  app,
  otherApp,
  teamServer,
}) => {
  const email = 'technician@example.com';
  await Promise.all([app.open(), otherApp.open()]);
  await Promise.all([register(app, teamServer, email), chooseServer(otherApp, teamServer)]);

  await app.tap('Change password');
  await app.fill('Current password', PASSWORD);
  await app.fill('New password', 'second password');
  await app.tap('Change password');
  await expect(app.findText('Password changed')).toBeVisible();
  await signIn(otherApp, email);
  await expect(otherApp.findText(/^The email or password is wrong/)).toBeVisible();

  await otherApp.tap('Forgot your password?');
  await otherApp.tap('Send code');
  await otherApp.fill('Code from the email', await teamServer.readCode(email, /reset/));
  await otherApp.fill('New password', 'third password');
  await otherApp.tap('Set password');
  await expect(app.findText(/^The server signed this device out/)).toBeVisible();

  await signIn(app, email, 'third password');
  await app.tap(/^Sign out ./);
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect(otherApp.findText(/^The server signed this device out/)).toBeVisible();

  await app.tap('Delete account');
  await app.fill('Password', 'third password');
  await app.tap('Delete account');
  await expect(app.findText('Account deleted')).toBeVisible();
});
