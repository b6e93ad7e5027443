import { X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DEMO_OPC_UA_LOGIN } from '../../dev/demo/opcUaServer';
import { nodeCrypto } from '../../dev/nodeCrypto';
import { createSelfSignedCertificate } from '../../src/drivers/opcua/security/createSelfSignedCertificate';
import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildTag,
  buildWidget,
} from '../documentBuilders';
import { expect } from '../preview/fixtures';
import { matchThumbprint, openProject, startOpcUaConnection, test } from '../servers/opcUaFixtures';

function createIdentity(commonName) {
  return createSelfSignedCertificate(nodeCrypto, {
    commonName,
    applicationUri: 'urn:test',
    wallMs: Date.now(),
  });
}

async function chooseFile(app, label, content) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap(label);
  await (
    await fileChooser
  ).setFiles({ name: 'file', mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function openCertificates(app) {
  await app.tap(/Settings/, 'tab');
  await app.tap(/^Certificates/);
}

async function importCertificate(app, der, port) {
  await chooseFile(app, 'Import certificate', der);
  await app.fill('Host', '127.0.0.1');
  await app.fill('Port', String(port));
  await app.tap('Continue');
  await app.tap('Trust');
}

function buildRunnableProject(port) {
  const tag = buildTag({ address: 'ns=2;s=Pump.Speed', dataType: 'Int16' });
  const params = { securityMode: 'SignAndEncrypt' };
  const widget = buildWidget({ type: 'numericDisplay', bindings: { value: tag.id } });
  return buildDocument({
    connections: [buildConnection({ protocol: 'OpcUa', port, params, tags: [tag] })],
    panels: [buildPanel({ widgets: [widget] })],
  });
}

test('a password login is tested, saved, and then browses live nodes', async ({
  app,
  opcUaServer,
}) => {
  await startOpcUaConnection(app, opcUaServer.port);
  await app.tap('Find endpoints');
  await expect(app.find('radio', /^Sign and encrypt, Aes256/)).toBeChecked();
  await app.tap('Use this endpoint');
  await app.tap('Password', 'radio');
  await app.fill('User name', DEMO_OPC_UA_LOGIN.username);
  await app.fill('Password', 'wrong');
  await app.tap('Test');
  await app.tap('Trust');
  await expect(app.findText(/^Login.* refused/)).toBeVisible();
  await app.fill('Password', DEMO_OPC_UA_LOGIN.password);
  await expect(app.findText(/^Login.* refused/)).toBeHidden();
  await app.tap('Test');
  await expect(app.findText(/^Connected$/)).toBeVisible();
  await app.tap('Save');

  await app.tap(/^Tags/, 'tab');
  await app.tap('Browse the device');
  await app.tap(/^Pump/);
  await expect(app.findText(/^1450/)).toBeVisible();
  await app.tap(/^Speed/, 'checkbox');
  await app.tap(/^Flow.*read-only/, 'checkbox');
  await app.tap('Add 2 tags');
  await expect(app.findText(/ns=2;s=Pump\.Speed/)).toBeVisible();
});

test('a certificate login refuses a foreign key and connects with its own', async ({
  app,
  opcUaServer,
}) => {
  const [own, foreign] = await Promise.all([createIdentity('Operator'), createIdentity('Other')]);
  await startOpcUaConnection(app, opcUaServer.port);
  await app.tap('Sign', 'radio');
  await app.tap('Certificate', 'radio');
  await chooseFile(app, /^Login certificate/, own.certificateDer);
  await expect(app.find('button', 'Login certificate, Operator')).toBeVisible();
  await chooseFile(app, /^Private key/, foreign.privateKeyPem);
  await expect(app.findText('This key does not belong to the certificate.')).toBeVisible();
  await chooseFile(app, /^Private key/, own.privateKeyPem);
  await expect(app.find('button', 'Private key, Imported')).toBeVisible();
  await app.tap('Test');
  await app.tap('Trust');
  await expect(app.findText(/^Connected$/)).toBeVisible();
});

test('Runtime asks for trust, then shows values', async ({ app, opcUaServer }) => {
  await openProject(app, buildRunnableProject(opcUaServer.port));
  await app.tap('Run');
  await app.tap('Trust');
  await expect(app.findText(/^1450/)).toBeVisible();
});

test('a changed certificate warns with both thumbprints', async ({ app, opcUaServer }) => {
  const { certificateDer } = await createIdentity('Old server');
  const document = buildRunnableProject(opcUaServer.port);
  await app.open({ projects: [document], store: { account: 'Pro' } });
  await openCertificates(app);
  await importCertificate(app, certificateDer, opcUaServer.port);
  await app.tap('Back');
  await app.tap(/Projects/, 'tab');
  await app.openProject(document.project.name);
  await app.tap('Run');

  const prompt = app.find('dialog', 'The certificate has changed');
  const previousThumbprint = new X509Certificate(certificateDer).fingerprint.replaceAll(':', '');
  await expect(prompt).toContainText(matchThumbprint(opcUaServer.thumbprint));
  await expect(prompt).toContainText(matchThumbprint(previousThumbprint));
});

test('a trusted certificate is listed and can be removed', async ({ app }) => {
  await app.open();
  await openCertificates(app);
  await importCertificate(app, (await createIdentity('Plant server')).certificateDer, 4840);
  await app.tap('127.0.0.1:4840, Plant server');
  await app.tap('Remove');
  await expect(app.find('dialog', 'Stop trusting 127.0.0.1:4840?')).toBeVisible();
  await app.tap('Remove');
  await expect(app.findText('No trusted servers yet')).toBeVisible();
});

test('the shared file is the app’s certificate whose thumbprint is shown', async ({ app }) => {
  await app.open();
  await openCertificates(app);
  await app.tap(/^This app’s certificate/);
  const download = app.page.waitForEvent('download');
  await app.tap('Share certificate');
  const { fingerprint } = new X509Certificate(await readFile(await (await download).path()));
  await expect(app.findText(matchThumbprint(fingerprint.replaceAll(':', '')))).toBeVisible();
});

test('a saved password is kept for its server, and asked again for another', async ({
  app,
  opcUaServer,
}) => {
  await startOpcUaConnection(app, opcUaServer.port);
  await app.tap('Sign', 'radio');
  await app.tap('Password', 'radio');
  await app.fill('User name', DEMO_OPC_UA_LOGIN.username);
  await app.fill('Password', DEMO_OPC_UA_LOGIN.password);
  await app.tap('Save');
  await app.tap('Edit Main PLC');
  await app.tap('Test');
  await app.tap('Trust');
  await expect(app.findText('The device answered.')).toBeVisible();

  await app.fill('Endpoint URL', `opc.tcp://localhost:${opcUaServer.port}`);
  await expect(app.findText('The device answered.')).toBeHidden();
  await app.tap('Test');
  await expect(app.findText(/^Enter the password for this server/)).toBeVisible();
});
