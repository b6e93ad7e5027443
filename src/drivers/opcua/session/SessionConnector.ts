// One attempt to get an activated session: discovery, trust, channel and login.
import type { ConnectionOf } from '../../../domain/connection';
import { ReasonError } from '../../../domain/message';
import { getEndpointUrl } from '../../../domain/params/opcUaParams';
import { ConnectionError, createClosedError } from '../../ConnectionError';
import type { NetworkDependencies } from '../../driver';
import type { ChannelSecurity } from '../channel/ChannelCodec';
import { SecureChannel, toChannelError } from '../channel/SecureChannel';
import { parseCertificate, type Certificate } from '../security/certificate';
import type { OpcUaSecurity } from '../security/opcUaSecurity';
import { findSecurityPolicy, NONCE_LENGTH } from '../security/securityPolicy';
import type { ServerAddress } from '../transport/UaConnection';
import { createGetEndpointsRequest, type Endpoint } from './endpoints';
import { activateSession, createSession, type CreatedSession } from './sessionServices';
import { chooseToken, createSecurityError, type Login } from './userToken';

export interface OpcUaDependencies extends NetworkDependencies {
  security: OpcUaSecurity;
}

/** Asks over an unsecured channel, which it closes. Nothing in the answer is authenticated. */
export async function fetchEndpoints(
  channel: SecureChannel,
  address: ServerAddress,
): Promise<Endpoint[]> {
  try {
    await channel.connect(address);
    await channel.open();
    return await channel.send(createGetEndpointsRequest(address.endpointUrl));
  } catch (error) {
    throw toChannelError(error);
  } finally {
    channel.close();
  }
}

export class SessionConnector {
  private readonly abortController = new AbortController();
  private readonly address: ServerAddress;
  private channel: SecureChannel | null = null;

  constructor(
    private readonly dependencies: OpcUaDependencies,
    private readonly connection: ConnectionOf<'OpcUa'>,
  ) {
    const { host, port } = connection;
    this.address = { host, port, endpointUrl: getEndpointUrl(connection) };
  }

  /** Resolves to the session's channel. Rejects with a ConnectionError. */
  async connect(): Promise<SecureChannel> {
    try {
      const login = await this.loadLogin();
      const { channel, session } = await this.createTrustedSession();
      const choice = chooseToken(session.endpoints, this.connection.params);
      await activateSession(channel, session, login, choice);
      return channel;
    } catch (error) {
      this.channel?.close();
      throw toChannelError(error);
    }
  }

  /** Ends the attempt or the session, and withdraws an open trust prompt. */
  close(): void {
    this.abortController.abort();
    this.channel?.close();
  }

  private async loadLogin(): Promise<Login> {
    const { authType, username } = this.connection.params;
    const { security } = this.dependencies;
    if (authType === 'Anonymous') return { authType };
    if (authType === 'UserName') {
      const password = await readFromStore(security.getPassword(this.connection));
      if (password !== null) return { authType, username, password };
      throw createSecurityError('no password for this host and port', 'opcUa.fault.noPassword');
    }
    const identity = await readFromStore(security.getUserIdentity(this.connection));
    if (identity) return { authType, identity };
    throw createSecurityError('no user key for this host and port', 'opcUa.fault.noUserKey');
  }

  /**
   * Skips discovery if the server's certificate is known or not needed. Discovery then follows
   * only a failure, to find out whether the certificate or the endpoints have changed.
   */
  private async createTrustedSession(): Promise<{
    channel: SecureChannel;
    session: CreatedSession;
  }> {
    const { securityMode, authType } = this.connection.params;
    const usesCertificate = securityMode !== 'None' || authType !== 'Anonymous';
    const knownCertificate = usesCertificate
      ? await readFromStore(this.dependencies.security.getTrustedCertificate(this.address))
      : null;

    let firstError: unknown = null;
    if (knownCertificate || !usesCertificate) {
      const channel = await this.connectChannel(knownCertificate);
      try {
        return { channel, session: await this.openSession(channel, knownCertificate) };
      } catch (error) {
        channel.close();
        firstError = error;
      }
    }

    const certificate = await this.discoverCertificate().catch((error: unknown) => {
      const isDiagnosis = error instanceof ConnectionError && error.kind === 'security';
      throw isDiagnosis ? error : (firstError ?? error);
    });
    if (firstError && certificate?.thumbprint === knownCertificate?.thumbprint) throw firstError;
    if (certificate) await this.requireTrust(certificate);
    const channel = await this.connectChannel(certificate);
    return { channel, session: await this.openSession(channel, certificate) };
  }

  /** Returns null if neither the channel nor the login needs the server's certificate. */
  private async discoverCertificate(): Promise<Certificate | null> {
    const { params } = this.connection;
    const endpoints = await fetchEndpoints(this.createChannel(null), this.address);
    const { endpoint, policy } = chooseToken(endpoints, params);
    if (params.securityMode === 'None' && !policy) return null;
    try {
      return parseCertificate(endpoint.certificateChain, this.dependencies.security.crypto);
    } catch (error) {
      if (!(error instanceof ReasonError)) throw error;
      throw createSecurityError(error.message, 'opcUa.fault.serverCertificateUnusable');
    }
  }

  private async requireTrust(certificate: Certificate): Promise<void> {
    const { host, port } = this.address;
    const { signal } = this.abortController;
    const { security } = this.dependencies;
    if (await readFromStore(security.requestTrust({ host, port }, certificate, signal))) return;
    this.assertNotClosed();
    const message = `server certificate ${certificate.thumbprint} is not trusted`;
    throw createSecurityError(message, 'opcUa.fault.certificateRejected');
  }

  private async connectChannel(serverCertificate: Certificate | null): Promise<SecureChannel> {
    const channel = this.createChannel(await this.loadChannelSecurity(serverCertificate));
    await channel.connect(this.address);
    return channel;
  }

  private async loadChannelSecurity(
    serverCertificate: Certificate | null,
  ): Promise<ChannelSecurity | null> {
    const { securityMode: mode, securityPolicy } = this.connection.params;
    if (mode === 'None') return null;
    const policy = findSecurityPolicy(securityPolicy);
    if (!policy || !serverCertificate) {
      const message = `mode ${mode} needs a certificate and a policy, received ${securityPolicy}`;
      throw createSecurityError(message, 'opcUa.fault.securityNotOffered');
    }
    const { security } = this.dependencies;
    const client = await readFromStore(security.getApplicationIdentity());
    return { mode, policy, crypto: security.crypto, client, serverCertificate };
  }

  private async openSession(
    channel: SecureChannel,
    trustedCertificate: Certificate | null,
  ): Promise<CreatedSession> {
    await channel.open().catch((error: unknown) => {
      // Some servers refuse a client certificate by closing the socket without a status.
      const isSilentRefusal =
        channel.security && error instanceof ConnectionError && error.kind === 'transport';
      if (!isSilentRefusal) throw error;
      throw new ConnectionError('transport', error.message, { key: 'opcUa.fault.channelClosed' });
    });
    const clientNonce = this.dependencies.security.crypto.getRandomBytes(NONCE_LENGTH);
    const { endpointUrl } = this.address;
    return createSession(channel, { endpointUrl, clientNonce, trustedCertificate });
  }

  private createChannel(security: ChannelSecurity | null): SecureChannel {
    this.assertNotClosed();
    this.channel = new SecureChannel(this.dependencies, security);
    return this.channel;
  }

  private assertNotClosed(): void {
    if (this.abortController.signal.aborted) throw createClosedError('closed during connect');
  }
}

/** A failure of the phone's storage is no fault of the server, and may pass: it is retried. */
function readFromStore<Value>(operation: Promise<Value>): Promise<Value> {
  return operation.catch((cause: unknown) => {
    const reason = { key: 'opcUa.fault.storeUnavailable' } as const;
    throw new ConnectionError('session', 'security store failed', reason, { cause });
  });
}
