// Reads certificates and private keys from files, and says why a file is refused.
import { ReasonError } from '../../domain/message';
import { parseCertificate, type Certificate } from '../../drivers/opcua/security/certificate';
import type { CryptoProvider, RsaPrivateKey } from '../../drivers/opcua/security/cryptoProvider';
import { decodePem, encodePem } from '../../drivers/opcua/security/pem';
import type { PickedFile } from '../devicePorts';
import { toStoredIdentity, type StoredIdentity } from './storedIdentity';

const MAX_FILE_KILOBYTES = 64;
/** PKCS#8 and PKCS#1. A DER file does not say which it is. */
const PRIVATE_KEY_LABELS = ['PRIVATE KEY', 'RSA PRIVATE KEY'];

async function readSmallFile(file: PickedFile): Promise<{ bytes: Uint8Array; text: string }> {
  if (file.byteCount > MAX_FILE_KILOBYTES * 1024) {
    throw new ReasonError(`byteCount ${file.byteCount} exceeds ${MAX_FILE_KILOBYTES} KB`, {
      key: 'certificates.error.fileTooLarge',
      params: { kilobytes: MAX_FILE_KILOBYTES },
    });
  }
  const bytes = await file.readBytes();
  return { bytes, text: new TextDecoder().decode(bytes) };
}

/** Takes DER or PEM. Rejects with a ReasonError. */
export async function readCertificateFile(
  file: PickedFile,
  crypto: CryptoProvider,
): Promise<Certificate> {
  const { bytes, text } = await readSmallFile(file);
  const pemBytes = decodePem('CERTIFICATE', text);
  if (!pemBytes && text.includes('PRIVATE KEY-----')) {
    throw new ReasonError('file holds a private key and no certificate', {
      key: 'certificates.error.keyInsteadOfCertificate',
    });
  }
  return parseCertificate(pemBytes ?? bytes, crypto);
}

function tryImportPrivateKey(pem: string, crypto: CryptoProvider): RsaPrivateKey | null {
  try {
    return crypto.importPrivateKey(pem);
  } catch {
    return null;
  }
}

function isKeyOf(certificate: Certificate, privateKey: RsaPrivateKey): boolean {
  try {
    const signature = privateKey.sign('pkcs1', certificate.der);
    return certificate.publicKey.verify('pkcs1', certificate.der, signature);
  } catch {
    // A key of another algorithm or size cannot even be tried.
    return false;
  }
}

/** Takes an unencrypted key as DER or PEM, and pairs it with its certificate. */
export async function readPrivateKeyFile(
  file: PickedFile,
  certificate: Certificate,
  crypto: CryptoProvider,
): Promise<StoredIdentity> {
  const { bytes, text } = await readSmallFile(file);
  if (/BEGIN ENCRYPTED PRIVATE KEY|Proc-Type: 4,ENCRYPTED/.test(text)) {
    throw new ReasonError('private key is encrypted', { key: 'certificates.error.encryptedKey' });
  }
  for (const label of PRIVATE_KEY_LABELS) {
    const pem = encodePem(label, decodePem(label, text) ?? bytes);
    const privateKey = tryImportPrivateKey(pem, crypto);
    if (!privateKey) continue;
    if (isKeyOf(certificate, privateKey)) return toStoredIdentity(certificate.der, pem);
    throw new ReasonError(`private key does not match certificate ${certificate.thumbprint}`, {
      key: 'certificates.error.keyMismatch',
    });
  }
  throw new ReasonError('file holds no private key', { key: 'certificates.error.notPrivateKey' });
}
