// Builds the app's services from the dependencies that an entry point hands in.
import type { i18n } from 'i18next';
import type { WidgetClipboard } from '../designer/clipboard';
import type { DeviceState } from '../domain/deviceState';
import { createObservable, type MutableObservable, type Observable } from '../domain/observable';
import { collectReferences } from '../domain/references';
import { createDriverFactory } from '../drivers/createDriverFactory';
import { resolveTagAddress } from '../drivers/registry';
import { createExamples } from '../examples/createExamples';
import type { Example } from '../examples/ExampleBuilder';
import { selectLanguage } from '../locales/languages';
import type { EventLog } from '../runtime/eventLog';
import type { Runtime } from '../runtime/runtime';
import { createDeviceState } from '../storage/createDeviceState';
import { Database } from '../storage/Database';
import { createEventLog } from '../storage/history/createEventLog';
import { HISTORY_MIGRATIONS } from '../storage/history/historyMigrations';
import { TrendRepository } from '../storage/history/TrendRepository';
import { PROJECT_MIGRATIONS } from '../storage/projectMigrations';
import { ProjectRepository } from '../storage/ProjectRepository';
import { createFeedbackStore, type FeedbackStore } from '../stores/createFeedbackStore';
import { createSettingsStore, type SettingsStore } from '../stores/createSettingsStore';
import { ProjectsStore } from '../stores/ProjectsStore';
import { createGuardedRuntime } from './acceptance/createGuardedRuntime';
import type { AlarmSound } from './alarms/alarmSound';
import type { AppDependencies } from './appDependencies';
import { EntitlementService } from './billing/EntitlementService';
import { ImageLibrary } from './ImageLibrary';
import { loadOperatorServices } from './lock/loadOperatorServices';
import type { OperatorLock } from './lock/OperatorLock';
import type { ViewOnlyProjects } from './lock/ViewOnlyProjects';
import { SecurityService } from './security/SecurityService';
import { watchDeletedConnections } from './security/watchDeletedConnections';
import { createSharingServices, type SharingServices } from './sync/createSharingServices';
import { TrendHistory } from './trend-history/TrendHistory';

export const PROJECT_DATABASE_NAME = 'projects.db';
export const HISTORY_DATABASE_NAME = 'history.db';

export interface AppServices
  extends
    SharingServices,
    Pick<
      AppDependencies,
      'appVersion' | 'clock' | 'createId' | 'fileExchange' | 'haptics' | 'isActive' | 'isOnline'
    > {
  alarmSound: AlarmSound;
  deviceState: DeviceState;
  entitlements: EntitlementService;
  eventLog: EventLog;
  examples: Observable<readonly Example[]>;
  feedback: FeedbackStore;
  images: ImageLibrary;
  operatorLock: OperatorLock;
  projects: ProjectsStore;
  runtime: Runtime;
  security: SecurityService;
  settings: SettingsStore;
  trendHistory: TrendHistory;
  viewOnly: ViewOnlyProjects;
  widgetClipboard: MutableObservable<WidgetClipboard | null>;
}

async function collectUsedImages(
  projects: ProjectsStore,
  { syncRecords }: SharingServices,
): Promise<Set<string> | null> {
  await projects.loaded;
  // A project that this version cannot read may use any image.
  if (projects.store.getState().unreadableProjects.length > 0) return null;
  return new Set([
    ...projects.listDocuments().flatMap((document) => [...collectReferences(document).imageHashes]),
    ...syncRecords.listConflictImageHashes(),
  ]);
}

export async function createAppServices(
  dependencies: AppDependencies,
  translations: i18n,
): Promise<AppServices> {
  const { appVersion, clock, createId, fileExchange, haptics, isActive, isOnline } = dependencies;
  const feedback = createFeedbackStore(clock, translations);
  const settings = await createSettingsStore(dependencies.settingsStorage, feedback.showError);

  const database = new Database(await dependencies.openDatabase(PROJECT_DATABASE_NAME));
  await database.migrate(PROJECT_MIGRATIONS);
  const deviceState = createDeviceState(database);
  const projects = new ProjectsStore(new ProjectRepository(database), clock);

  const examples = createObservable<readonly Example[]>([]);
  function applyLanguage(): void {
    const { language } = settings.store.getState();
    const preferredCodes =
      language === 'system' ? dependencies.getPreferredLanguages() : [language];
    void translations.changeLanguage(selectLanguage(preferredCodes));
    examples.set(createExamples(translations));
    projects.setExamples(examples.get().map((example) => example.document));
  }
  applyLanguage();
  settings.store.subscribe((current, previous) => {
    if (current.language !== previous.language) applyLanguage();
  });

  const entitlements = new EntitlementService({
    billing: dependencies.billing,
    clock,
    deviceState,
    countProjects: async () => (await projects.loaded, projects.listDocuments().length),
  });
  await entitlements.loadStored();
  void entitlements.refresh();

  const { imageFiles, imagePicker, calculateSha256 } = dependencies;
  const images = new ImageLibrary(imageFiles, imagePicker, calculateSha256);
  const sharing = await createSharingServices({
    ...dependencies,
    deviceState,
    entitlements,
    images,
    projects,
    onError: feedback.showError,
  });
  images.deleteUnusedImages(() => collectUsedImages(projects, sharing)).catch(console.warn);

  const historyDatabase = new Database(await dependencies.openDatabase(HISTORY_DATABASE_NAME));
  await historyDatabase.migrate(HISTORY_MIGRATIONS);
  const eventLog = createEventLog(historyDatabase);
  const trendHistory = new TrendHistory({
    clock,
    isActive,
    settings,
    repository: new TrendRepository(historyDatabase),
    getTier: () => entitlements.getTier(),
    onError: feedback.showError,
  });
  projects.subscribeToDeletions((projectId) => {
    eventLog.deleteProjectEvents(projectId).catch(feedback.showError);
    trendHistory.deleteProject(projectId).catch(feedback.showError);
  });

  const { crypto, secrets } = dependencies;
  const { operatorLock, viewOnly } = await loadOperatorServices({
    clock,
    deviceState,
    projects,
    secrets,
    onStorageError: feedback.showError,
  });
  const transport = dependencies.createTransport(() => settings.store.getState().isWifiOnly);
  const security = new SecurityService({
    authorizeTrust: () => operatorLock.authorize('trustCertificate'),
    clock,
    createId,
    crypto,
    deviceState,
    secrets,
    transport,
  });
  watchDeletedConnections(projects, security.credentials, feedback.showError).catch(console.warn);

  const runtime = createGuardedRuntime(sharing.acceptance, {
    clock,
    createDriver: createDriverFactory({ clock, security, transport }),
    createId,
    deviceState,
    eventLog,
    isActive,
    isOnline,
    resolveAddress: resolveTagAddress,
  });

  isActive.subscribe(() => void (isActive.get() ? entitlements.refresh() : projects.flush()));

  return {
    ...sharing,
    alarmSound: dependencies.alarmSound,
    appVersion,
    clock,
    createId,
    deviceState,
    entitlements,
    eventLog,
    examples,
    feedback,
    fileExchange,
    haptics,
    images,
    isActive,
    isOnline,
    operatorLock,
    projects,
    runtime,
    security,
    settings,
    trendHistory,
    viewOnly,
    widgetClipboard: createObservable<WidgetClipboard | null>(null),
  };
}
