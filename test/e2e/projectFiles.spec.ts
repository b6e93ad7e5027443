// Exporting and importing project files, and the review before the first connect.
import { unzipSync } from 'fflate';
import {
  buildImageProject,
  createProjectFile,
  exportFile,
  IMAGE,
  importFile,
  renameProject,
  START_BUTTON,
} from '../preview/imageProject';
import { MOTOR_COIL } from '../preview/modbusPanel';
import { expect, test } from '../preview/twoDevices';

test('an exported project imports equal on a fresh install', async ({ app, otherApp }) => {
  await Promise.all([app.open(), otherApp.open()]);
  await importFile(app, await createProjectFile(await buildImageProject(1502)));
  await app.tap('Accept');
  await renameProject(app, 'Test rig', 'Pumpe Süd');
  const exported = await exportFile(app, 'Pumpe Süd');

  await importFile(otherApp, exported);
  await otherApp.tap('Not now');
  await otherApp.page.reload();

  const entries = unzipSync(await exportFile(otherApp, 'Pumpe Süd'));
  expect(entries).toEqual(unzipSync(exported));
  expect(Object.values(entries)).toContainEqual(new Uint8Array(IMAGE));
});

test('an import and its duplicate reach no device until accepted, also after a restart', async ({
  app,
  canvas,
  preview,
  server,
}) => {
  const socketCount = preview.bridge.getRequestCount();
  await app.open();
  await importFile(app, await createProjectFile(await buildImageProject(server.port)));
  await expect(app.findText(`127.0.0.1:${server.port}`)).toBeVisible();
  await expect(app.findText('Can write to 3 tags')).toBeVisible();
  await app.tap('Not now');
  await app.tap('More actions for Test rig');
  await app.tap('Duplicate');
  await expect(app.find('button', 'Open Test rig copy')).toBeVisible();
  await app.page.reload();

  await app.openProject('Test rig copy');
  await app.tap('Run');
  await app.tap('Not now');
  await expect(app.findText(/^Controls are blocked/)).toBeVisible();
  expect(preview.bridge.getRequestCount()).toBe(socketCount);

  await app.tap('Review');
  await app.tap('Accept');
  await expect(app.findText(/^Connected \(/)).toBeVisible();
  await canvas.tap(START_BUTTON);
  await expect.poll(() => server.coils[MOTOR_COIL]).toBe(true);
});

test('a newer export offers Replace and Keep both', async ({ app }) => {
  const document = await buildImageProject(1502);
  await app.open();
  await importFile(app, await createProjectFile(document));
  await app.tap('Accept');
  document.connections[0]!.tags[1]!.address = 'coil:7';
  const newerFile = await createProjectFile(document);

  await importFile(app, newerFile);
  await app.tap('Replace');

  await expect(app.findText('Can write to 1 tag')).toBeVisible();
  await expect(app.findText('Address, type or scale changed')).toBeVisible();
  await app.tap('Accept');
  await expect(app.page.getByRole('button', { name: /^More actions for/ })).toHaveCount(1);

  await importFile(app, newerFile);
  await app.tap('Keep both');

  await app.tap('Not now');
  await expect(app.find('button', 'Open Test rig 2')).toBeVisible();
});

test('a file of another kind is refused with the cause', async ({ app }) => {
  await app.open();

  await importFile(app, IMAGE);

  await expect(app.findText(/^This is not a Tagdeck project file/)).toBeVisible();
});
