// Builds everything that moves projects between devices: files, the account, sync and acceptance.
import type { DeviceState } from '../../domain/deviceState';
import type { ProjectsStore } from '../../stores/ProjectsStore';
import { AcceptanceService } from '../acceptance/AcceptanceService';
import { ServerApi } from '../api/ServerApi';
import type { AppDependencies } from '../appDependencies';
import type { EntitlementService } from '../billing/EntitlementService';
import type { ImageLibrary } from '../ImageLibrary';
import { ProjectFiles } from '../project-files/ProjectFiles';
import { AccountService } from './AccountService';
import { scheduleSync } from './scheduleSync';
import { SyncRecords } from './SyncRecords';
import { SyncService } from './SyncService';

export interface SharingServices {
  acceptance: AcceptanceService;
  account: AccountService;
  projectFiles: ProjectFiles;
  sync: SyncService;
  syncRecords: SyncRecords;
}

interface SharingDependencies extends Pick<
  AppDependencies,
  | 'clock'
  | 'createId'
  | 'deviceName'
  | 'fileExchange'
  | 'isActive'
  | 'isHttpAllowed'
  | 'isOnline'
  | 'secrets'
> {
  deviceState: DeviceState;
  entitlements: EntitlementService;
  images: ImageLibrary;
  projects: ProjectsStore;
  onError(error: unknown): void;
}

export async function createSharingServices(
  dependencies: SharingDependencies,
): Promise<SharingServices> {
  const { deviceState, projects, onError } = dependencies;
  const acceptance = new AcceptanceService(deviceState, projects);
  const records = new SyncRecords(deviceState);
  const account = new AccountService({
    ...dependencies,
    createApi: (options) => new ServerApi(options),
  });
  // The app works without an account, so a secure store that fails must not stop its start.
  await Promise.all([acceptance.load(), records.load(), account.load().catch(onError)]);

  const sync = new SyncService({ ...dependencies, acceptance, account, records });
  projects.subscribeToDeletions((projectId) => {
    Promise.all([sync.stopSync(projectId), acceptance.deleteProjectState(projectId)]).catch(
      onError,
    );
  });
  scheduleSync(sync, {
    ...dependencies,
    createSocket: (url) => new WebSocket(url),
    session: account.session,
    usage: acceptance.usage,
  });
  const projectFiles = new ProjectFiles({ ...dependencies, acceptance });
  return { acceptance, account, projectFiles, sync, syncRecords: records };
}
