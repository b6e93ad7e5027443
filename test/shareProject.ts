// Two installations that share one project through the fake team server.
import { createObservable } from '../src/domain/observable';
import { ApiError, type Schemas } from '../src/services/api/ApiError';
import type { AccountSession } from '../src/services/sync/AccountService';
import { SyncRecords } from '../src/services/sync/SyncRecords';
import { SyncService } from '../src/services/sync/SyncService';
import type { Database } from '../src/storage/Database';
import { createTestInstallation } from './createTestInstallation';
import { buildConnection, buildDocument, buildPanel } from './documentBuilders';
import { FakeTeamServer } from './FakeTeamServer';

export const PROJECT_ID = 'project';
export const UNREACHABLE_ERROR = new ApiError('UNREACHABLE', 'no response');

export async function createDevice(
  server: FakeTeamServer,
  role: Schemas['Role'],
  database?: Database,
) {
  const installation = await createTestInstallation(database);
  const { api, ...identity } = server.createSession(role, role);
  const session = createObservable<AccountSession | null>({ ...identity, api });
  const records = new SyncRecords(installation.deviceState);
  await records.load();
  const account = { session, requireSession: () => session.get()! };
  const sync = new SyncService({ ...installation, account, records });
  const rename = (name: string) =>
    installation.edit(PROJECT_ID, ({ project }) => (project.name = name));
  return {
    ...installation,
    api,
    records,
    session,
    sync,
    rename,
    getName: () => installation.projects.getDocument(PROJECT_ID)?.project.name,
    publish: (name: string) => rename(name).then(() => sync.syncAll()),
  };
}

/** Both devices hold revision 1, named "First". */
export async function shareProject(role: Schemas['Role'] = 'editor') {
  const server = new FakeTeamServer();
  const owner = await createDevice(server, 'owner');
  const member = await createDevice(server, role);
  const contents = { panels: [buildPanel()], connections: [buildConnection()] };
  await owner.projects.putProject(
    buildDocument({ project: { id: PROJECT_ID, name: 'First' }, ...contents }),
  );
  await owner.sync.startBackup(PROJECT_ID);
  await member.sync.downloadProject(PROJECT_ID);
  return { server, owner, member };
}
