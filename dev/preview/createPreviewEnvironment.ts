// The browser preview: the real drivers and database, with stand-ins for what a browser lacks.
import { createObservable } from '../../src/domain/observable';
import { portableDependencies } from '../../src/platform/portableDependencies';
import { HISTORY_DATABASE_NAME, PROJECT_DATABASE_NAME } from '../../src/services/createAppServices';
import { Database } from '../../src/storage/Database';
import { createEventLog } from '../../src/storage/history/createEventLog';
import { HISTORY_MIGRATIONS } from '../../src/storage/history/historyMigrations';
import { PROJECT_MIGRATIONS } from '../../src/storage/projectMigrations';
import { ProjectRepository } from '../../src/storage/ProjectRepository';
import { SETTINGS_KEY } from '../../src/stores/createSettingsStore';
import { browserCrypto } from '../browserCrypto';
import type { DevelopmentEnvironment } from '../developmentEnvironment';
import { FakeBilling } from '../FakeBilling';
import { browserFileExchange, browserFileStore, browserSecretStore } from './browserStandIns';
import { createBridgeTransport } from './createBridgeTransport';
import type { PreviewSeed } from './previewSetup';

const SEEDED_KEY = 'tagdeck.dev.isSeeded';

async function applySeed(seed: PreviewSeed, billing: FakeBilling): Promise<void> {
  if (localStorage.getItem(SEEDED_KEY)) return;
  const database = new Database(await portableDependencies.openDatabase(PROJECT_DATABASE_NAME));
  await database.migrate(PROJECT_MIGRATIONS);
  for (const project of seed.projects ?? []) await new ProjectRepository(database).save(project);
  for (const [projectId, events] of Object.entries(seed.events ?? {})) {
    const history = new Database(await portableDependencies.openDatabase(HISTORY_DATABASE_NAME));
    await history.migrate(HISTORY_MIGRATIONS);
    await createEventLog(history).appendEvents(projectId, events);
  }
  localStorage.setItem(SETTINGS_KEY, JSON.stringify(seed.settings ?? {}));
  await billing.update(seed.store ?? {});
  localStorage.setItem(SEEDED_KEY, 'true');
}

export async function createEnvironment(): Promise<DevelopmentEnvironment> {
  const setup = globalThis.tagdeckSetup;
  const bridgeUrl = setup?.bridgeUrl ?? process.env.EXPO_PUBLIC_BRIDGE_URL ?? '';
  const billing = await FakeBilling.load(portableDependencies.settingsStorage);
  if (setup) await applySeed(setup.seed, billing);

  const controls = { billing, isOnline: createObservable(true), isActive: createObservable(true) };
  document.addEventListener('visibilitychange', () => controls.isActive.set(!document.hidden));
  globalThis.tagdeckControls = controls;

  return {
    controls,
    isControlHandleHidden: setup !== undefined,
    dependencies: {
      ...portableDependencies,
      ...controls,
      isHttpAllowed: true,
      createTransport: () => createBridgeTransport(bridgeUrl),
      crypto: browserCrypto,
      secrets: browserSecretStore,
      imageFiles: browserFileStore,
      fileExchange: browserFileExchange,
    },
  };
}
