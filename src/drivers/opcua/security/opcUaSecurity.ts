// What the OPC UA driver asks of the app: trust decisions, certificates and credentials.
import type { TcpEndpoint } from '../../transport';
import type { Certificate, Identity } from './certificate';
import type { CryptoProvider } from './cryptoProvider';

/** Credentials belong to one connection at one host and port. */
export interface CredentialTarget extends TcpEndpoint {
  id: string;
}

export interface OpcUaSecurity {
  crypto: CryptoProvider;
  getTrustedCertificate(endpoint: TcpEndpoint): Promise<Certificate | null>;
  /** May wait for the user; no socket is open meanwhile. Resolves to false once signal aborts. */
  requestTrust(
    endpoint: TcpEndpoint,
    certificate: Certificate,
    signal: AbortSignal,
  ): Promise<boolean>;
  getApplicationIdentity(): Promise<Identity>;
  getPassword(target: CredentialTarget): Promise<string | null>;
  getUserIdentity(target: CredentialTarget): Promise<Identity | null>;
}
