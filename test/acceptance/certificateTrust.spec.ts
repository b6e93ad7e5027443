import { expect } from '../preview/fixtures';
import { matchThumbprint, startOpcUaConnection, test } from '../servers/opcUaFixtures';

test.beforeEach(async ({ app, opcUaServer }) => {
  await startOpcUaConnection(app, opcUaServer.port);
  await app.tap('Sign and encrypt', 'radio');
  await app.tap('Test');
  await expect(app.find('dialog', 'Trust this server?')).toContainText(
    matchThumbprint(opcUaServer.thumbprint),
  );
});

test('trusting an unknown certificate connects', async ({ app }) => {
  await app.tap('Trust');
  await expect(app.findText(/^Connected$/)).toBeVisible();
});

test('canceling the trust prompt gives "Certificate rejected"', async ({ app }) => {
  await app.tap('Cancel');
  await expect(app.findText(/^Error$/)).toBeVisible();
  await expect(app.findText(/^Certificate rejected$/)).toBeVisible();
});
