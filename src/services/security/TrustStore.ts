// The server certificates that the user trusts: one for each host and port.
import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import type { Clock } from '../../domain/clock';
import type { DeviceState, RecordTable } from '../../domain/deviceState';
import { formatHostAndPort } from '../../domain/params/opcUaParams';
import { parseCertificate, type Certificate } from '../../drivers/opcua/security/certificate';
import type { CryptoProvider } from '../../drivers/opcua/security/cryptoProvider';
import type { TcpEndpoint } from '../../drivers/transport';

const recordSchema = z.object({
  host: z.string(),
  port: z.number(),
  der: z.base64(),
  addedAtMs: z.number(),
});

type TrustRecord = z.infer<typeof recordSchema>;

export interface TrustedCertificate {
  endpoint: TcpEndpoint;
  certificate: Certificate;
  addedAtMs: number;
}

/** Host names ignore case. */
export function getEndpointKey(endpoint: TcpEndpoint): string {
  return formatHostAndPort(endpoint).toLowerCase();
}

export class TrustStore {
  private readonly table: RecordTable<TrustRecord>;
  /** By their DER in base64, so that a reconnect does not parse again. */
  private readonly parsedCertificates = new Map<string, Certificate>();

  constructor(
    deviceState: DeviceState,
    private readonly crypto: CryptoProvider,
    private readonly clock: Clock,
  ) {
    this.table = deviceState.openTable('trustedCertificate', recordSchema);
  }

  async get(endpoint: TcpEndpoint): Promise<Certificate | null> {
    const record = await this.table.get(getEndpointKey(endpoint));
    return record ? this.parse(record) : null;
  }

  /** The newest first. */
  async list(): Promise<TrustedCertificate[]> {
    return [...(await this.table.list()).values()]
      .map((record) => ({
        endpoint: { host: record.host, port: record.port },
        certificate: this.parse(record),
        addedAtMs: record.addedAtMs,
      }))
      .sort((left, right) => right.addedAtMs - left.addedAtMs);
  }

  /** Replaces the certificate that the endpoint had. */
  add({ host, port }: TcpEndpoint, certificate: Certificate): Promise<void> {
    const der = fromByteArray(certificate.der);
    const record = { host, port, der, addedAtMs: this.clock.getWallMs() };
    return this.table.set(getEndpointKey(record), record);
  }

  remove(endpoint: TcpEndpoint): Promise<void> {
    return this.table.delete(getEndpointKey(endpoint));
  }

  private parse({ der }: TrustRecord): Certificate {
    const certificate =
      this.parsedCertificates.get(der) ?? parseCertificate(toByteArray(der), this.crypto);
    this.parsedCertificates.set(der, certificate);
    return certificate;
  }
}
