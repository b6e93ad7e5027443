// OPC UA security for the probe command: a password and a thumbprint instead of forms and prompts.
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { parseCertificate } from '../src/drivers/opcua/security/certificate';
import type { OpcUaSecurity } from '../src/drivers/opcua/security/opcUaSecurity';
import { systemClock } from '../src/platform/systemClock';
import type { SecretStore } from '../src/services/devicePorts';
import { ApplicationIdentity } from '../src/services/security/ApplicationIdentity';
import { nodeCrypto } from './nodeCrypto';

export interface ProbeSecurityOptions {
  password?: string;
  /** SHA-1 in hex. Case, spaces and colons are ignored. */
  trustedThumbprint?: string;
  /** Holds the probe's own certificate and key, and the server certificates that it has seen. */
  stateDirectory?: string;
}

function createFileStore(directory: string): SecretStore {
  return {
    get: (key) =>
      readFile(join(directory, key), 'utf8').catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    async set(key, value) {
      await mkdir(directory, { recursive: true, mode: 0o700 });
      // A probe that runs at the same time must never read half a file.
      const temporaryPath = join(directory, `${key}.${process.pid}`);
      await writeFile(temporaryPath, value, { mode: 0o600 });
      await rename(temporaryPath, join(directory, key));
    },
    delete: (key) => rm(join(directory, key), { force: true }),
  };
}

export function createProbeSecurity({
  password,
  trustedThumbprint = '',
  stateDirectory = process.env.TAGDECK_PROBE_STATE ?? join(homedir(), '.tagdeck-probe'),
}: ProbeSecurityOptions): OpcUaSecurity {
  const files = createFileStore(stateDirectory);
  const identity = new ApplicationIdentity(files, nodeCrypto, systemClock);
  const thumbprint = trustedThumbprint.replace(/[^0-9a-f]/gi, '').toUpperCase();
  const certificateKey = `server.${thumbprint}`;
  return {
    crypto: nodeCrypto,
    async getTrustedCertificate() {
      const base64 = await files.get(certificateKey);
      return base64
        ? parseCertificate(new Uint8Array(Buffer.from(base64, 'base64')), nodeCrypto)
        : null;
    },
    async requestTrust(_endpoint, certificate) {
      if (certificate.thumbprint !== thumbprint) return false;
      await files.set(certificateKey, Buffer.from(certificate.der).toString('base64'));
      return true;
    },
    getApplicationIdentity: () => identity.get(),
    getPassword: async () => password ?? null,
    getUserIdentity: async () => null,
  };
}
