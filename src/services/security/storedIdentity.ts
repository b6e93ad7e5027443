// A certificate and its private key, in the form that the secure store keeps.
import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import { parseCertificate, type Identity } from '../../drivers/opcua/security/certificate';
import type { CryptoProvider } from '../../drivers/opcua/security/cryptoProvider';

export const storedIdentitySchema = z.object({
  certificate: z.base64(),
  privateKeyPem: z.string(),
});

export type StoredIdentity = z.infer<typeof storedIdentitySchema>;

export function toStoredIdentity(
  certificateDer: Uint8Array,
  privateKeyPem: string,
): StoredIdentity {
  return { certificate: fromByteArray(certificateDer), privateKeyPem };
}

export function loadIdentity(stored: StoredIdentity, crypto: CryptoProvider): Identity {
  return {
    certificate: parseCertificate(toByteArray(stored.certificate), crypto),
    privateKey: crypto.importPrivateKey(stored.privateKeyPem),
  };
}
