// OPC UA security in memory, which trusts and then remembers the certificate of a test server.
import { nodeCrypto } from '../../../dev/nodeCrypto';
import type { Certificate } from '../../../src/drivers/opcua/security/certificate';
import type { OpcUaSecurity } from '../../../src/drivers/opcua/security/opcUaSecurity';
import { systemClock } from '../../../src/platform/systemClock';
import { ApplicationIdentity } from '../../../src/services/security/ApplicationIdentity';

const NO_SECRETS = { get: async () => null, set: async () => {}, delete: async () => {} };

/** Creates the client's key at once, so that a connect waits for nothing but its socket. */
export async function createTrustingSecurity(): Promise<OpcUaSecurity> {
  const identity = await new ApplicationIdentity(NO_SECRETS, nodeCrypto, systemClock).get();
  let trustedCertificate: Certificate | null = null;
  return {
    crypto: nodeCrypto,
    getTrustedCertificate: async () => trustedCertificate,
    async requestTrust(_endpoint, certificate) {
      trustedCertificate = certificate;
      return true;
    },
    getApplicationIdentity: async () => identity,
    getPassword: async () => null,
    getUserIdentity: async () => null,
  };
}
