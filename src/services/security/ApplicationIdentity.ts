// The app's own certificate. It is made on first need and then kept, because servers pin it.
import type { Clock } from '../../domain/clock';
import { parseJson } from '../../domain/parseJson';
import { encodeHex } from '../../drivers/opcua/encoding/hex';
import type { Identity } from '../../drivers/opcua/security/certificate';
import { createSelfSignedCertificate } from '../../drivers/opcua/security/createSelfSignedCertificate';
import type { CryptoProvider } from '../../drivers/opcua/security/cryptoProvider';
import type { SecretStore } from '../devicePorts';
import {
  loadIdentity,
  storedIdentitySchema,
  toStoredIdentity,
  type StoredIdentity,
} from './storedIdentity';

const SECRET_KEY = 'opcua.application';

export class ApplicationIdentity {
  private identity: Promise<Identity> | null = null;

  constructor(
    private readonly secrets: SecretStore,
    private readonly crypto: CryptoProvider,
    private readonly clock: Clock,
  ) {}

  /** Concurrent calls share one certificate. A call after a failure tries again. */
  get(): Promise<Identity> {
    this.identity ??= this.load().catch((error: unknown) => {
      this.identity = null;
      throw error;
    });
    return this.identity;
  }

  private async load(): Promise<Identity> {
    const json = await this.secrets.get(SECRET_KEY);
    const stored = storedIdentitySchema.safeParse(parseJson(json ?? '')).data;
    return loadIdentity(stored ?? (await this.create()), this.crypto);
  }

  private async create(): Promise<StoredIdentity> {
    // The id tells this installation from others in a server's list of certificates.
    const installationId = encodeHex(this.crypto.getRandomBytes(4));
    const { certificateDer, privateKeyPem } = await createSelfSignedCertificate(this.crypto, {
      commonName: `Tagdeck ${installationId}`,
      applicationUri: `urn:tagdeck:${installationId}`,
      wallMs: this.clock.getWallMs(),
    });
    const stored = toStoredIdentity(certificateDer, privateKeyPem);
    await this.secrets.set(SECRET_KEY, JSON.stringify(stored));
    return stored;
  }
}
