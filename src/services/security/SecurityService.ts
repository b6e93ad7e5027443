// Certificate trust, the app's own certificate and credentials, for the driver and the screens.
import type { Clock } from '../../domain/clock';
import type { DeviceState } from '../../domain/deviceState';
import type { CreateId } from '../../domain/fieldSchemas';
import { findEndpoints, type EndpointOffer } from '../../drivers/opcua/findEndpoints';
import type { Certificate, Identity } from '../../drivers/opcua/security/certificate';
import type { CryptoProvider } from '../../drivers/opcua/security/cryptoProvider';
import type { CredentialTarget, OpcUaSecurity } from '../../drivers/opcua/security/opcUaSecurity';
import type { ServerAddress } from '../../drivers/opcua/transport/UaConnection';
import type { TcpEndpoint, TcpTransport } from '../../drivers/transport';
import type { SecretStore } from '../devicePorts';
import { ApplicationIdentity } from './ApplicationIdentity';
import { CredentialStore } from './CredentialStore';
import { loadIdentity } from './storedIdentity';
import { TrustPrompts } from './TrustPrompts';
import { TrustStore } from './TrustStore';

export interface SecurityDependencies {
  clock: Clock;
  createId: CreateId;
  crypto: CryptoProvider;
  deviceState: DeviceState;
  secrets: SecretStore;
  transport: TcpTransport;
  /** Asked after the user chooses Trust, for example for a PIN. False leaves the prompt open. */
  authorizeTrust?: () => Promise<boolean>;
}

export class SecurityService implements OpcUaSecurity {
  readonly crypto: CryptoProvider;
  readonly credentials: CredentialStore;
  readonly trustPrompts: TrustPrompts;
  readonly trustStore: TrustStore;
  private readonly applicationIdentity: ApplicationIdentity;

  constructor(private readonly dependencies: SecurityDependencies) {
    const { clock, createId, crypto, deviceState, secrets } = dependencies;
    const { authorizeTrust = async () => true } = dependencies;
    this.crypto = crypto;
    this.credentials = new CredentialStore(deviceState, secrets, createId);
    this.trustStore = new TrustStore(deviceState, crypto, clock);
    this.trustPrompts = new TrustPrompts(this.trustStore, authorizeTrust);
    this.applicationIdentity = new ApplicationIdentity(secrets, crypto, clock);
  }

  findEndpoints(address: ServerAddress): Promise<EndpointOffer[]> {
    return findEndpoints(this.dependencies, address);
  }

  getTrustedCertificate(endpoint: TcpEndpoint): Promise<Certificate | null> {
    return this.trustStore.get(endpoint);
  }

  requestTrust(
    endpoint: TcpEndpoint,
    certificate: Certificate,
    signal?: AbortSignal,
  ): Promise<boolean> {
    return this.trustPrompts.request(endpoint, certificate, signal);
  }

  getApplicationIdentity(): Promise<Identity> {
    return this.applicationIdentity.get();
  }

  async getPassword(target: CredentialTarget): Promise<string | null> {
    return (await this.credentials.get(target))?.password ?? null;
  }

  async getUserIdentity(target: CredentialTarget): Promise<Identity | null> {
    const identity = (await this.credentials.get(target))?.identity;
    return identity ? loadIdentity(identity, this.crypto) : null;
  }
}
