import { randomUUID } from 'node:crypto';
import { nodeCrypto } from '../../../dev/nodeCrypto';
import { buildDocument } from '../../../test/documentBuilders';
import { FakeClock, flushPromises } from '../../../test/FakeClock';
import { openTestDatabase } from '../../../test/openTestDatabase';
import {
  buildOpcUaConnection,
  createMemorySecrets,
  createTestIdentity,
} from '../../../test/servers/opcUaClient';
import { duplicateProject } from '../../domain/duplicateProject';
import { parseCertificate } from '../../drivers/opcua/security/certificate';
import { createDeviceState } from '../../storage/createDeviceState';
import { ProjectRepository } from '../../storage/ProjectRepository';
import { ProjectsStore } from '../../stores/ProjectsStore';
import { SecurityService } from './SecurityService';
import { toStoredIdentity } from './storedIdentity';
import { watchDeletedConnections } from './watchDeletedConnections';

const password = 'pump-house-7';
const endpoint = { host: 'plant.local', port: 4840 };
let identity;
let certificate;

beforeAll(async () => {
  const { certificateDer, privateKeyPem } = await createTestIdentity('Plant server');
  identity = toStoredIdentity(certificateDer, privateKeyPem);
  certificate = parseCertificate(certificateDer, nodeCrypto);
});

async function createFixture(overrides = {}) {
  const clock = new FakeClock();
  const database = await openTestDatabase();
  const secretValues = new Map();
  const security = new SecurityService({
    clock,
    createId: randomUUID,
    crypto: nodeCrypto,
    deviceState: createDeviceState(database),
    secrets: createMemorySecrets(secretValues),
    ...overrides,
  });
  const projects = new ProjectsStore(new ProjectRepository(database), clock);
  const connection = buildOpcUaConnection(4840, { authType: 'UserName', username: 'operator' });
  const document = buildDocument({ connections: [connection] });
  await projects.putProject(document);
  await security.credentials.save(document.project.id, connection, { password, identity });
  const watch = () => watchDeletedConnections(projects, security.credentials, console.error);
  return { connection, database, document, projects, secretValues, security, watch };
}

async function openPrompt(security, target = endpoint) {
  const answer = security.requestTrust(target, certificate);
  await flushPromises();
  return { answer, prompt: security.trustPrompts.current.get() };
}

test('no password or private key reaches the database', async () => {
  const { database, secretValues, security } = await createFixture();
  await security.getApplicationIdentity();
  await security.trustStore.add(endpoint, certificate);

  const tables = await database.query("SELECT name FROM sqlite_master WHERE type = 'table'");
  const rows = await Promise.all(
    tables.map(({ name }) => database.query(`SELECT * FROM "${name}"`)),
  );
  const dump = JSON.stringify(rows);
  // The first lines of a private key hold the public modulus.
  const keyLines = [...secretValues.values()].map((json) => json.split('\\n')[15]);
  expect(dump).toContain('operator');
  expect(keyLines).toHaveLength(2);
  for (const secret of [password, btoa(password), ...keyLines]) expect(dump).not.toContain(secret);
});

describe('a credential', () => {
  test.each([{ host: '10.0.0.9' }, { port: 4841 }, { id: 'other' }])(
    'is withheld from %j',
    async (change) => {
      const { connection, security } = await createFixture();
      expect(await security.getPassword(connection)).toBe(password);
      expect(await security.getPassword({ ...connection, ...change })).toBeNull();
      expect(await security.getUserIdentity({ ...connection, ...change })).toBeNull();
    },
  );

  test('is overridden by a draft until that is withdrawn', async () => {
    const { connection, security } = await createFixture();
    const withdraw = security.credentials.stageDraft(connection, { password: 'draft' });
    expect(await security.getPassword(connection)).toBe('draft');
    withdraw();
    expect(await security.getPassword(connection)).toBe(password);
  });

  test('leaves no old secret behind when it is replaced', async () => {
    const { connection, document, secretValues, security } = await createFixture();
    await security.credentials.save(document.project.id, connection, { password: 'new' });
    expect([...secretValues.values()]).toEqual(['{"password":"new"}']);
  });

  test('is deleted with its connection', async () => {
    const { document, projects, secretValues, watch } = await createFixture();
    await watch();
    expect(secretValues.size).toBe(1);
    projects.editProject(document.project.id, (current) => ({ ...current, connections: [] }));
    await flushPromises();
    expect(secretValues.size).toBe(0);
  });

  test('is deleted at the next start if the app missed the deletion', async () => {
    const { document, projects, secretValues, watch } = await createFixture();
    await projects.deleteProject(document.project.id);
    await watch();
    expect(secretValues.size).toBe(0);
  });

  test('is copied for a duplicate, and the copy outlives the original project', async () => {
    const { document, projects, secretValues, security, watch } = await createFixture();
    await watch();
    const copy = duplicateProject(document, {
      name: 'Copy',
      now: document.project.createdAt,
      createId: randomUUID,
    });
    await projects.putProject(copy.document);
    await security.credentials.copyForDuplicate(copy.newIds);
    await projects.deleteProject(document.project.id);
    expect(await security.getPassword(copy.document.connections[0])).toBe(password);
    expect(secretValues.size).toBe(1);
  });
});

describe('trust', () => {
  test('holds for one host and port', async () => {
    const { security } = await createFixture();
    await (await openPrompt(security)).prompt.trust();
    expect(
      await security.getTrustedCertificate({ host: 'PLANT.local', port: 4840 }),
    ).not.toBeNull();
    expect(await security.getTrustedCertificate({ ...endpoint, port: 4841 })).toBeNull();
  });

  test('is asked once for two connections to one server', async () => {
    const { security } = await createFixture();
    const [first, second] = [await openPrompt(security), await openPrompt(security)];
    await first.prompt.trust();
    expect(await Promise.all([first.answer, second.answer])).toEqual([true, true]);
  });

  test('is asked for one server after the other', async () => {
    const { security } = await createFixture();
    const { prompt } = await openPrompt(security);
    await openPrompt(security, { ...endpoint, port: 4841 });
    prompt.reject();
    expect(security.trustPrompts.current.get().endpoint.port).toBe(4841);
  });

  test('is not stored while authorization is denied', async () => {
    const { security } = await createFixture({ authorizeTrust: async () => false });
    const { prompt } = await openPrompt(security);
    await prompt.trust();
    expect(await security.trustStore.list()).toEqual([]);
    expect(security.trustPrompts.current.get()).toBe(prompt);
  });
});

test('concurrent first needs share one application certificate', async () => {
  const { security } = await createFixture();
  const [first, second] = await Promise.all([
    security.getApplicationIdentity(),
    security.getApplicationIdentity(),
  ]);
  expect(first.certificate.thumbprint).toBe(second.certificate.thumbprint);
});
