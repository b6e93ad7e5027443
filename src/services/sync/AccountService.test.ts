import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createMemoryDeviceState } from '../../../dev/createMemoryDeviceState';
import { ServerApi } from '../api/ServerApi';
import { AccountService } from './AccountService';

const CREDENTIALS = { email: 'user@example.com', password: 'long password' };
const SIGN_IN_RESPONSE = { accessToken: 'secret-token', account: { id: '1', email: 'user' } };

let server: Server;
let serverUrl: string;
let handleRequest: jest.Mock<void, Parameters<RequestListener>>;

beforeEach(async () => {
  handleRequest = jest.fn();
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

function setResponse(status: number, body: object | string): void {
  handleRequest.mockClear().mockImplementation((_request, response) => {
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
}

function dropConnections(): void {
  handleRequest.mockClear().mockImplementation((request) => request.socket.destroy());
}

async function startAccount(
  secrets = new Map<string, string>(),
  deviceState = createMemoryDeviceState(),
) {
  const account = new AccountService({
    createApi: (options) => new ServerApi(options),
    deviceName: 'Phone',
    deviceState,
    isHttpAllowed: true,
    secrets: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      delete: async (key) => void secrets.delete(key),
    },
  });
  await account.load();
  return { account, secrets, deviceState };
}

async function signIn() {
  const started = await startAccount();
  setResponse(200, { product: 'tagdeck' });
  await started.account.chooseServer(serverUrl);
  setResponse(200, SIGN_IN_RESPONSE);
  await started.account.signIn(CREDENTIALS);
  return started;
}

test('the session is in the secure store and survives a restart', async () => {
  const { secrets, deviceState } = await signIn();
  expect([...secrets.values()].join()).toContain('secret-token');
  const { account } = await startAccount(secrets, deviceState);
  expect(account.session.get()?.token).toBe('secret-token');
});

test('a token that outlives an uninstall is no session', async () => {
  const { account } = await startAccount((await signIn()).secrets);
  expect(account.session.get()).toBeNull();
});

test.each<[number, object | string]>([
  [200, '<html>Guest Wi-Fi</html>'],
  [200, { product: 'other' }],
  [404, 'Not found'],
])('an address that answers %i %j is not stored', async (status, body) => {
  const { account } = await startAccount();
  setResponse(status, body);
  await expect(account.chooseServer(serverUrl)).rejects.toThrow('UNEXPECTED_RESPONSE');
  expect(account.serverUrl.get()).toBeNull();
});

test('a POST without a response is not repeated', async () => {
  const { account } = await signIn();
  dropConnections();
  await expect(account.register(CREDENTIALS)).rejects.toThrow('UNREACHABLE');
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('a rate limit names the wait in minutes', async () => {
  const { account } = await signIn();
  setResponse(429, { code: 'RATE_LIMITED', params: { retryAfterSeconds: 130 } });
  await expect(account.signIn(CREDENTIALS)).rejects.toMatchObject({
    reason: { key: 'account.errors.rateLimited', params: { count: 3 } },
  });
});

test('a refused token ends the session', async () => {
  const { account, secrets } = await signIn();
  setResponse(401, { code: 'UNAUTHENTICATED' });
  await expect(account.requireSession().api.listProjects()).rejects.toThrow('UNAUTHENTICATED');
  expect([account.session.get(), account.isSessionRevoked.get(), secrets.size]).toEqual([
    null,
    true,
    0,
  ]);
});

test('signing out deletes the token even if the server does not answer', async () => {
  const { account, secrets } = await signIn();
  dropConnections();
  expect(await account.signOut()).toBe(false);
  expect(secrets.size).toBe(0);
});
