import { createPrivateKey, generateKeyPairSync } from 'node:crypto';
import { nodeCrypto } from '../../../dev/nodeCrypto';
import { createTestIdentity } from '../../../test/servers/opcUaClient';
import { parseCertificate } from '../../drivers/opcua/security/certificate';
import { encodePem } from '../../drivers/opcua/security/pem';
import { readCertificateFile, readPrivateKeyFile } from './importKeyFiles';

let identity;
let certificate;

beforeAll(async () => {
  identity = await createTestIdentity('Operator');
  certificate = parseCertificate(identity.certificateDer, nodeCrypto);
});

function buildFile(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name: 'file', byteCount: bytes.length, readBytes: async () => bytes };
}

const exportKey = (options) => createPrivateKey(identity.privateKeyPem).export(options);
const generateKey = (type, options) =>
  generateKeyPairSync(type, options).privateKey.export({ type: 'pkcs8', format: 'pem' });

test.each([
  ['DER', () => certificate.der],
  [
    'PEM with Windows line ends',
    () => encodePem('CERTIFICATE', certificate.der).replaceAll('\n', '\r\n'),
  ],
  ['PEM after its key', () => identity.privateKeyPem + encodePem('CERTIFICATE', certificate.der)],
])('a certificate is read from %s', async (_name, getContent) => {
  const imported = await readCertificateFile(buildFile(getContent()), nodeCrypto);
  expect(imported.thumbprint).toBe(certificate.thumbprint);
});

test.each([
  ['notCertificate', () => ''],
  ['notCertificate', () => 'Name,Address'],
  ['keyInsteadOfCertificate', () => identity.privateKeyPem],
  ['fileTooLarge', () => 'a'.repeat(70_000)],
])('a wrong certificate file is refused as %s', async (cause, getContent) => {
  await expect(readCertificateFile(buildFile(getContent()), nodeCrypto)).rejects.toMatchObject({
    reason: { key: `certificates.error.${cause}` },
  });
});

test.each([
  ['pkcs8', 'pem'],
  ['pkcs8', 'der'],
  ['pkcs1', 'pem'],
  ['pkcs1', 'der'],
])('a key is read from %s as %s', async (type, format) => {
  const stored = await readPrivateKeyFile(
    buildFile(exportKey({ type, format })),
    certificate,
    nodeCrypto,
  );
  expect(
    createPrivateKey(stored.privateKeyPem).equals(createPrivateKey(identity.privateKeyPem)),
  ).toBe(true);
});

test.each([
  ['notPrivateKey', () => certificate.der],
  [
    'encryptedKey',
    () => exportKey({ type: 'pkcs8', format: 'pem', cipher: 'aes-128-cbc', passphrase: 'a' }),
  ],
  ['keyMismatch', () => generateKey('rsa', { modulusLength: 2048 })],
  ['keyMismatch', () => generateKey('ed25519')],
])('a wrong key file is refused as %s', async (cause, getContent) => {
  await expect(
    readPrivateKeyFile(buildFile(getContent()), certificate, nodeCrypto),
  ).rejects.toMatchObject({
    reason: { key: `certificates.error.${cause}` },
  });
});
