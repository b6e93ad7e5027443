import { X509Certificate } from 'node:crypto';
import fc from 'fast-check';
import { browserCrypto } from '../../../../dev/browserCrypto';
import { nodeCrypto } from '../../../../dev/nodeCrypto';
import { ReasonError } from '../../../domain/message';
import { getLeafCertificate, parseCertificate } from './certificate';
import { createSelfSignedCertificate } from './createSelfSignedCertificate';

const options = {
  commonName: 'Tagdeck 1',
  applicationUri: 'urn:a:b',
  wallMs: Date.UTC(2026, 0, 15),
};
let certificateDer;

beforeAll(async () => {
  ({ certificateDer } = await createSelfSignedCertificate(nodeCrypto, options));
});

test.each([
  ['the phone’s adapter', nodeCrypto],
  ['the preview’s library', browserCrypto],
])('OpenSSL accepts a certificate made with %s', async (_name, crypto) => {
  const reference = new X509Certificate(
    (await createSelfSignedCertificate(crypto, options)).certificateDer,
  );
  expect(reference.verify(reference.publicKey)).toBe(true);
  expect(reference.subjectAltName).toBe('URI:urn:a:b');
  expect(reference.keyUsage).toContain('1.3.6.1.5.5.7.3.2');
});

test('the parsed fields agree with OpenSSL', () => {
  const reference = new X509Certificate(certificateDer);
  expect(parseCertificate(certificateDer, nodeCrypto)).toMatchObject({
    thumbprint: reference.fingerprint.replaceAll(':', ''),
    subject: 'Tagdeck 1',
    applicationUri: 'urn:a:b',
    validUntilMs: Date.parse(reference.validTo),
    keyByteCount: 256,
  });
});

test('the leaf of a chain is its first DER element', () => {
  const chain = new Uint8Array(2000);
  chain.set([0x30, 0x82, 0x03, 0x00]);
  expect(getLeafCertificate(chain)).toHaveLength(772);
});

test('a chain has the thumbprint of its leaf', () => {
  const chain = Uint8Array.of(...certificateDer, ...certificateDer);
  expect(parseCertificate(chain, nodeCrypto).thumbprint).toBe(
    parseCertificate(certificateDer, nodeCrypto).thumbprint,
  );
});

test('a 1024-bit key is refused', async () => {
  const weak = await createSelfSignedCertificate(nodeCrypto, { ...options, keyBitCount: 1024 });
  expect(() => parseCertificate(weak.certificateDer, nodeCrypto)).toThrow('2048..4096 bits');
});

test('a truncated certificate is refused with a reason', () => {
  fc.assert(
    fc.property(fc.nat(certificateDer.length - 1), (length) => {
      expect(() => parseCertificate(certificateDer.subarray(0, length), nodeCrypto)).toThrow(
        ReasonError,
      );
    }),
    { numRuns: 30 },
  );
});
