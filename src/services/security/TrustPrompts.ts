// Asks the user about server certificates, one at a time.
import { createObservable, type Observable } from '../../domain/observable';
import type { Certificate } from '../../drivers/opcua/security/certificate';
import type { TcpEndpoint } from '../../drivers/transport';
import { getEndpointKey, type TrustStore } from './TrustStore';

export interface TrustPrompt {
  endpoint: TcpEndpoint;
  certificate: Certificate;
  /** Set if another certificate is trusted for this endpoint. */
  previousCertificate: Certificate | null;
  /** The prompt stays open if authorization is denied, or if storing fails and this rejects. */
  trust(): Promise<void>;
  reject(): void;
}

interface PendingRequest {
  key: string;
  prompt: TrustPrompt;
  resolve(isTrusted: boolean): void;
}

export class TrustPrompts {
  private readonly shownPrompt = createObservable<TrustPrompt | null>(null);
  private pendingRequests: PendingRequest[] = [];
  readonly current: Observable<TrustPrompt | null> = this.shownPrompt;

  constructor(
    private readonly trustStore: TrustStore,
    private readonly authorizeTrust: () => Promise<boolean>,
  ) {}

  async request(
    endpoint: TcpEndpoint,
    certificate: Certificate,
    signal?: AbortSignal,
  ): Promise<boolean> {
    const previousCertificate = await this.trustStore.get(endpoint);
    if (signal?.aborted) return false;
    if (previousCertificate?.thumbprint === certificate.thumbprint) return true;

    // Connections to one server share the answer.
    const key = `${getEndpointKey(endpoint)} ${certificate.thumbprint}`;
    const answerRequests = (isTrusted: boolean): void =>
      this.settle((request) => request.key === key, isTrusted);
    const prompt: TrustPrompt = {
      endpoint,
      certificate,
      previousCertificate,
      trust: async () => {
        if (!(await this.authorizeTrust())) return;
        await this.trustStore.add(endpoint, certificate);
        answerRequests(true);
      },
      reject: () => answerRequests(false),
    };
    return new Promise((resolve) => {
      this.pendingRequests.push({ key, prompt, resolve });
      signal?.addEventListener('abort', () =>
        this.settle((request) => request.prompt === prompt, false),
      );
      this.showFirstPrompt();
    });
  }

  private settle(isSelected: (request: PendingRequest) => boolean, isTrusted: boolean): void {
    const settledRequests = this.pendingRequests.filter(isSelected);
    this.pendingRequests = this.pendingRequests.filter((request) => !isSelected(request));
    this.showFirstPrompt();
    for (const request of settledRequests) request.resolve(isTrusted);
  }

  private showFirstPrompt(): void {
    this.shownPrompt.set(this.pendingRequests[0]?.prompt ?? null);
  }
}
