// The chosen team server and the sign-in on it. Nothing is sent until the user acts.
import { z } from 'zod';
import type { DeviceState, RecordTable } from '../../domain/deviceState';
import { createObservable } from '../../domain/observable';
import { parseJson } from '../../domain/parseJson';
import { ApiError, hasErrorCode, type Schemas } from '../api/ApiError';
import type { HttpClientOptions } from '../api/HttpClient';
import { parseServerUrl } from '../api/parseServerUrl';
import type { ServerApi } from '../api/ServerApi';
import type { SecretStore } from '../devicePorts';

const SESSION_SECRET_KEY = 'account.session';
const SERVER_RECORD_KEY = 'serverUrl';

// The token is stored with its server, so that it cannot be sent to another.
const storedSessionSchema = z.object({
  serverUrl: z.string(),
  token: z.string(),
  account: z.object({ id: z.string(), email: z.string() }),
});

type StoredSession = z.infer<typeof storedSessionSchema>;

export interface AccountSession extends StoredSession {
  api: ServerApi;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface AccountDependencies {
  createApi(options: HttpClientOptions): ServerApi;
  deviceName: string;
  deviceState: DeviceState;
  isHttpAllowed: boolean;
  secrets: SecretStore;
}

export class AccountService {
  readonly serverUrl = createObservable<string | null>(null);
  readonly session = createObservable<AccountSession | null>(null);
  /** The server, not the user, ended the last session. */
  readonly isSessionRevoked = createObservable(false);
  private readonly table: RecordTable<string>;

  constructor(private readonly dependencies: AccountDependencies) {
    this.table = dependencies.deviceState.openTable('account', z.string());
  }

  async load(): Promise<void> {
    const serverUrl = await this.table.get(SERVER_RECORD_KEY);
    // iOS keeps the Keychain after an uninstall, so a token alone is no sign-in.
    if (!serverUrl) return;
    this.serverUrl.set(parseServerUrl(serverUrl, this.dependencies.isHttpAllowed));
    const json = await this.dependencies.secrets.get(SESSION_SECRET_KEY);
    const stored = storedSessionSchema.safeParse(parseJson(json ?? '')).data;
    if (stored?.serverUrl === serverUrl) this.openSession(stored);
  }

  /** Stores the address once a Tagdeck server has answered at it. */
  async chooseServer(text: string): Promise<void> {
    const { createApi, isHttpAllowed } = this.dependencies;
    const serverUrl = parseServerUrl(text, isHttpAllowed);
    const info = await createApi({ serverUrl })
      .getServerInfo()
      .catch((error: unknown) => {
        if (hasErrorCode(error, 'NOT_FOUND')) return undefined;
        throw error;
      });
    if (info?.product !== 'tagdeck') {
      throw new ApiError('UNEXPECTED_RESPONSE', `${serverUrl} is not a Tagdeck server`);
    }
    await this.closeSession();
    await this.table.set(SERVER_RECORD_KEY, serverUrl);
    this.serverUrl.set(serverUrl);
  }

  register(credentials: Credentials): Promise<void> {
    return this.createPublicApi().register(credentials);
  }

  resendVerification(email: string): Promise<void> {
    return this.createPublicApi().resendVerification({ email });
  }

  verifyEmail(credentials: Credentials, code: string): Promise<void> {
    const { deviceName } = this.dependencies;
    return this.startSession((api) => api.verifyEmail({ ...credentials, code, deviceName }));
  }

  signIn(credentials: Credentials): Promise<void> {
    const { deviceName } = this.dependencies;
    return this.startSession((api) => api.signIn({ ...credentials, deviceName }));
  }

  requestPasswordReset(email: string): Promise<void> {
    return this.createPublicApi().requestPasswordReset({ email });
  }

  async resetPassword(request: Schemas['ResetPasswordRequest']): Promise<void> {
    await this.createPublicApi().resetPassword(request);
    await this.signIn({ email: request.email, password: request.newPassword });
  }

  /** Works offline too. Resolves to whether the server has ended the session as well. */
  async signOut(): Promise<boolean> {
    const { api } = this.requireSession();
    await this.closeSession();
    const [result] = await Promise.allSettled([api.signOut()]);
    return result.status === 'fulfilled';
  }

  async deleteAccount(password: string): Promise<void> {
    await this.requireSession().api.deleteAccount({ password });
    await this.closeSession();
  }

  requireSession(): AccountSession {
    const session = this.session.get();
    if (!session) throw new ApiError('UNAUTHENTICATED', 'no session is open');
    return session;
  }

  private getServerUrl(): string {
    const serverUrl = this.serverUrl.get();
    if (!serverUrl) throw new Error('chooseServer() must be called first');
    return serverUrl;
  }

  private createPublicApi(): ServerApi {
    return this.dependencies.createApi({ serverUrl: this.getServerUrl() });
  }

  private async startSession(
    requestToken: (api: ServerApi) => Promise<Schemas['SignInResponse']>,
  ): Promise<void> {
    const serverUrl = this.getServerUrl();
    const { accessToken, account } = await requestToken(this.createPublicApi());
    const stored = { serverUrl, token: accessToken, account };
    await this.dependencies.secrets.set(SESSION_SECRET_KEY, JSON.stringify(stored));
    this.openSession(stored);
  }

  private openSession(stored: StoredSession): void {
    const onUnauthenticated = (): void => {
      if (this.session.get()?.token !== stored.token) return;
      this.closeSession().catch(console.warn);
      this.isSessionRevoked.set(true);
    };
    const { serverUrl, token } = stored;
    const api = this.dependencies.createApi({ serverUrl, token, onUnauthenticated });
    this.isSessionRevoked.set(false);
    this.session.set({ ...stored, api });
  }

  private closeSession(): Promise<void> {
    this.isSessionRevoked.set(false);
    this.session.set(null);
    return this.dependencies.secrets.delete(SESSION_SECRET_KEY);
  }
}
