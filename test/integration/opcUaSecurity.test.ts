import { readFile } from 'node:fs/promises';
import { MessageSecurityMode, SecurityPolicy } from 'node-opcua';
import { browserCrypto } from '../../dev/browserCrypto';
import { DEMO_OPC_UA_LOGIN, startDemoOpcUaServer } from '../../dev/demo/opcUaServer';
import { toStoredIdentity } from '../../src/services/security/storedIdentity';
import { buildTag } from '../documentBuilders';
import { buildOpcUaConnection, createTestClient, createTestIdentity } from '../servers/opcUaClient';

const { username, password } = DEMO_OPC_UA_LOGIN;
const POLICIES = ['Basic256Sha256', 'Aes128_Sha256_RsaOaep', 'Aes256_Sha256_RsaPss'];
const ENCRYPTED = { securityMode: 'SignAndEncrypt' };
const CREATE_SESSION = 461;
const ACTIVATE_SESSION = 467;
const speedTag = buildTag({ address: 'ns=2;s=Pump.Speed', dataType: 'Int16' });
// One application certificate for all tests, as on one phone.
const secretValues = new Map();

let server;
/** Has a 4096-bit key, and only SignAndEncrypt with two of the policies. */
let strictServer;
let userIdentity;
let client;

beforeAll(async () => {
  const { None, Sign, SignAndEncrypt } = MessageSecurityMode;
  [server, strictServer, userIdentity] = await Promise.all([
    startDemoOpcUaServer({
      host: '127.0.0.1',
      port: 0,
      isStill: true,
      serverOptions: {
        securityModes: [None, Sign, SignAndEncrypt],
        securityPolicies: ['None', ...POLICIES].map((name) => SecurityPolicy[name]),
        defaultSecureTokenLifetime: 60_000,
      },
    }),
    startDemoOpcUaServer({
      host: '127.0.0.1',
      port: 0,
      isStill: true,
      keyBitCount: 4096,
      serverOptions: {
        securityModes: [SignAndEncrypt],
        securityPolicies: [SecurityPolicy.Basic256Sha256, SecurityPolicy.Aes256_Sha256_RsaPss],
      },
    }),
    createTestIdentity('Operator'),
  ]);
});
afterAll(() => Promise.all([server.close(), strictServer.close()]));
beforeEach(async () => {
  client = await createTestClient({ secretValues });
});
afterEach(() => client.close());

async function buildLoginConnection(port, params, credential = {}) {
  const connection = buildOpcUaConnection(port, { username, ...params });
  const identity = toStoredIdentity(userIdentity.certificateDer, userIdentity.privateKeyPem);
  await client.security.credentials.save('project', connection, {
    password,
    identity,
    ...credential,
  });
  return connection;
}

async function readSpeed(driver) {
  return (await driver.readBatch([speedTag])).results.get(speedTag.id);
}

async function expectWriteAndRead(driver) {
  const value = (await readSpeed(driver)).value + 1;
  expect(await driver.write(speedTag, value)).toEqual({ result: 'Confirmed' });
  expect(await readSpeed(driver)).toEqual({ quality: 'Good', value });
}

function expectRefusal(connection, key) {
  return expect(client.connect(connection)).rejects.toMatchObject({
    kind: 'security',
    reason: { key },
  });
}

describe.each([
  ['None', 'None'],
  ...['Sign', 'SignAndEncrypt'].flatMap((mode) => POLICIES.map((policy) => [mode, policy])),
])('mode %s with policy %s', (securityMode, securityPolicy) => {
  test.each(['Anonymous', 'UserName', 'Certificate'])(
    'login %s reads and writes',
    async (authType) => {
      const params = { securityMode, securityPolicy, authType };
      await expectWriteAndRead(
        await client.connect(await buildLoginConnection(server.port, params)),
      );
    },
  );
});

describe('4096-bit keys', () => {
  test.each(['Basic256Sha256', 'Aes256_Sha256_RsaPss'])(
    'on the server, with %s',
    async (securityPolicy) => {
      const params = { ...ENCRYPTED, securityPolicy, authType: 'UserName' };
      await expectWriteAndRead(
        await client.connect(await buildLoginConnection(strictServer.port, params)),
      );
      expect(client.prompts[0].certificate.keyByteCount).toBe(512);
    },
  );

  test('on the client, whose application URI comes from its certificate', async () => {
    const largeKeyPem = await readFile(strictServer.server.privateKeyFile, 'utf8');
    const { certificateDer, privateKeyPem } = await createTestIdentity('Large', largeKeyPem);
    const stored = JSON.stringify(toStoredIdentity(certificateDer, privateKeyPem));
    client = await createTestClient({ secretValues: new Map([['opcua.application', stored]]) });
    const applicationUris = [];
    server.server.once('create_session', (session) =>
      applicationUris.push(session.clientDescription.applicationUri),
    );
    await expectWriteAndRead(await client.connect(buildOpcUaConnection(server.port, ENCRYPTED)));
    expect(applicationUris).toEqual(['urn:a:b']);
    expect((await client.security.getApplicationIdentity()).certificate.keyByteCount).toBe(512);
  });
});

test.each(POLICIES)('the preview’s cryptography works with %s', async (securityPolicy) => {
  client = await createTestClient({ secretValues, crypto: browserCrypto });
  const params = { ...ENCRYPTED, securityPolicy, authType: 'UserName' };
  await expectWriteAndRead(await client.connect(await buildLoginConnection(server.port, params)));
});

describe('trust', () => {
  test('an unknown certificate is shown once, with no socket open', async () => {
    const openSocketCounts = [];
    client.answerPrompt = (prompt) => {
      openSocketCounts.push(client.transport.openSocketCount);
      return prompt.trust();
    };
    await client.connect(buildOpcUaConnection(server.port, ENCRYPTED));
    await client.connect(buildOpcUaConnection(server.port, ENCRYPTED));
    expect(client.prompts.map(({ certificate }) => certificate.thumbprint)).toEqual([
      server.thumbprint,
    ]);
    expect(openSocketCounts).toEqual([0]);
  });

  test('Cancel rejects the certificate before any session', async () => {
    client.answerPrompt = (prompt) => prompt.reject();
    await expectRefusal(
      buildOpcUaConnection(server.port, ENCRYPTED),
      'opcUa.fault.certificateRejected',
    );
    expect(client.transport.listSentTypes()).toEqual(['HELF', 'OPNF', 'MSGF', 'CLOF']);
  });

  test('closing the driver withdraws the prompt', async () => {
    const driver = client.createDriver(buildOpcUaConnection(server.port, ENCRYPTED));
    client.answerPrompt = () => driver.close();
    await expect(driver.connect()).rejects.toMatchObject({ kind: 'transport' });
    expect(client.security.trustPrompts.current.get()).toBeNull();
  });

  test('a changed certificate shows both thumbprints and gets no session', async () => {
    const connection = await buildLoginConnection(server.port, {
      ...ENCRYPTED,
      authType: 'UserName',
    });
    await client.connect(connection);
    client.transport.redirectPort = strictServer.port;
    client.transport.sentFrames = [];
    client.answerPrompt = (prompt) => prompt.reject();
    await expectRefusal(connection, 'opcUa.fault.certificateRejected');
    expect(client.prompts[1]).toMatchObject({
      certificate: { thumbprint: strictServer.thumbprint },
      previousCertificate: { thumbprint: server.thumbprint },
    });
    // The only service request is GetEndpoints.
    expect(client.transport.listSentTypes().filter((type) => type === 'MSGF')).toHaveLength(1);
  });

  test('a trusted server gives the first value after six requests', async () => {
    await client.connect(buildOpcUaConnection(server.port, ENCRYPTED));
    client.transport.sentFrames = [];
    await readSpeed(await client.connect(buildOpcUaConnection(server.port, ENCRYPTED)));
    expect(client.transport.listSentTypes()).toEqual([
      'HELF',
      'OPNF',
      'MSGF',
      'MSGF',
      'MSGF',
      'MSGF',
    ]);
  });

  test('a server that refuses the app’s certificate accepts the same one after a restart', async () => {
    const manager = strictServer.server.serverCertificateManager;
    const connection = buildOpcUaConnection(strictServer.port, ENCRYPTED);
    const phoneSecrets = new Map();
    client = await createTestClient({ secretValues: phoneSecrets });
    const { certificate } = await client.security.getApplicationIdentity();
    manager.automaticallyAcceptUnknownCertificate = false;
    await expectRefusal(connection, 'opcUa.status.appNotTrusted');

    await manager.trustCertificate(Buffer.from(certificate.der));
    client = await createTestClient({ secretValues: phoneSecrets });
    await expectWriteAndRead(await client.connect(connection));
    manager.automaticallyAcceptUnknownCertificate = true;
  });
});

describe('logins', () => {
  test('a wrong password is refused once, and its session is closed', async () => {
    const params = { securityMode: 'Sign', authType: 'UserName' };
    const connection = await buildLoginConnection(server.port, params, { password: 'wrong' });
    await expect(client.connect(connection)).rejects.toMatchObject({ kind: 'security' });
    expect(client.transport.listRequests(ACTIVATE_SESSION)).toHaveLength(1);
    expect(client.transport.listRequests(473)).toHaveLength(1);
  });

  test('a password on an unsecured channel is encrypted, and needs trust', async () => {
    await client.connect(await buildLoginConnection(server.port, { authType: 'UserName' }));
    const [request] = client.transport.listRequests(ACTIVATE_SESSION);
    expect(request.readUInt32LE(request.lastIndexOf(username) + username.length)).toBe(256);
    expect(Buffer.concat(client.transport.sentFrames).includes(password)).toBe(false);
    expect(client.prompts).toHaveLength(1);
  });

  test('a password is not sent to another port', async () => {
    const connection = await buildLoginConnection(server.port, {
      ...ENCRYPTED,
      authType: 'UserName',
    });
    await expectRefusal({ ...connection, port: strictServer.port }, 'opcUa.fault.noPassword');
    expect(client.transport.endpoints).toEqual([]);
  });
});

describe('endpoints', () => {
  test.each([
    { securityMode: 'None' },
    { securityMode: 'Sign' },
    { ...ENCRYPTED, securityPolicy: 'Aes128_Sha256_RsaOaep' },
  ])('%j is refused, not replaced, if the server lacks it', (params) =>
    expectRefusal(
      buildOpcUaConnection(strictServer.port, params),
      'opcUa.fault.securityNotOffered',
    ),
  );

  test('discovery lists the strongest first', async () => {
    const address = { host: '127.0.0.1', port: server.port, endpointUrl: 'opc.tcp://127.0.0.1' };
    const offers = await client.security.findEndpoints(address);
    expect(offers).toHaveLength(7);
    expect(offers[0]).toMatchObject({
      mode: 'SignAndEncrypt',
      policy: 'Aes256_Sha256_RsaPss',
      authTypes: ['Anonymous', 'UserName', 'Certificate'],
    });
    expect(offers[6].mode).toBe('None');
    expect(client.transport.listRequests(CREATE_SESSION)).toEqual([]);
  });
});

test('a session outlives two renewals, each at 75% of the token’s lifetime', async () => {
  const { clock } = client;
  const driver = await client.connect(buildOpcUaConnection(server.port, ENCRYPTED));
  const tokenIds = new Set();
  const renewalSeconds = [];
  for (let seconds = 1; seconds <= 92; seconds += 1) {
    client.transport.sentFrames = [];
    await clock.advance(1000);
    // This read is outstanding together with the renewal.
    expect((await readSpeed(driver)).quality).toBe('Good');
    tokenIds.add(client.transport.sentFrames.at(-1).readUInt32LE(12));
    if (!client.transport.listSentTypes().includes('OPNF')) continue;
    renewalSeconds.push(seconds);
    const countOpenResponses = () =>
      client.transport.receivedFrames.filter((frame) => frame.includes('OPNF')).length;
    while (countOpenResponses() < renewalSeconds.length + 2) await readSpeed(driver);
  }
  expect(renewalSeconds).toEqual([45, 90]);
  expect(tokenIds.size).toBe(3);
  expect(client.failures).toEqual([]);
});

describe.each(['Sign', 'SignAndEncrypt'])('in mode %s', (securityMode) => {
  const integrityFault = { kind: 'protocol', reason: { key: 'opcUa.fault.integrity' } };

  test('an altered chunk closes the channel', async () => {
    const driver = await client.connect(buildOpcUaConnection(server.port, { securityMode }));
    client.transport.alterFrame = (frame) => [
      frame.map((byte, index) => (index === 50 ? byte ^ 1 : byte)),
    ];
    await expect(readSpeed(driver)).rejects.toMatchObject(integrityFault);
    expect(client.failures).toMatchObject([integrityFault]);
    expect(client.transport.openSocketCount).toBe(0);
  });

  test('a replayed chunk closes the channel', async () => {
    const driver = await client.connect(buildOpcUaConnection(server.port, { securityMode }));
    await readSpeed(driver);
    const previousFrame = client.transport.receivedFrames.at(-1);
    client.transport.alterFrame = () => [previousFrame];
    await expect(readSpeed(driver)).rejects.toMatchObject(integrityFault);
  });
});

test('a wrong CreateSession signature stops the connect before the login', async () => {
  jest
    .spyOn(server.server, 'computeServerSignatureAsync')
    .mockResolvedValueOnce({ algorithm: 'rsa', signature: Buffer.alloc(256, 1) });
  await expect(
    client.connect(buildOpcUaConnection(server.port, { securityMode: 'Sign' })),
  ).rejects.toThrow('CreateSession signature is not valid');
  expect(client.transport.listRequests(ACTIVATE_SESSION)).toEqual([]);
});
