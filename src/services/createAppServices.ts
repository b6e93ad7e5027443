// Builds the app's services from the dependencies that an entry point hands in.
import type { i18n } from 'i18next';
import type { DeviceState } from '../domain/deviceState';
import { collectReferences } from '../domain/references';
import { selectLanguage } from '../locales/languages';
import { createDeviceState } from '../storage/createDeviceState';
import { Database } from '../storage/Database';
import { PROJECT_MIGRATIONS } from '../storage/projectMigrations';
import { ProjectRepository } from '../storage/ProjectRepository';
import { createFeedbackStore, type FeedbackStore } from '../stores/createFeedbackStore';
import { createSettingsStore, type SettingsStore } from '../stores/createSettingsStore';
import { ProjectsStore } from '../stores/ProjectsStore';
import type { AppDependencies } from './appDependencies';
import { EntitlementService } from './billing/EntitlementService';
import { ImageLibrary } from './ImageLibrary';

export const PROJECT_DATABASE_NAME = 'projects.db';

export interface AppServices extends Pick<
  AppDependencies,
  'appVersion' | 'clock' | 'createId' | 'fileExchange' | 'haptics' | 'isActive' | 'isOnline'
> {
  deviceState: DeviceState;
  entitlements: EntitlementService;
  feedback: FeedbackStore;
  images: ImageLibrary;
  projects: ProjectsStore;
  settings: SettingsStore;
}

async function collectUsedImages(projects: ProjectsStore): Promise<Set<string> | null> {
  await projects.loaded;
  // A project that this version cannot read may use any image.
  if (projects.store.getState().unreadableProjects.length > 0) return null;
  return new Set(
    projects.listDocuments().flatMap((document) => [...collectReferences(document).imageHashes]),
  );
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
  projects.loaded.catch(feedback.showError);

  function applyLanguage(): void {
    const { language } = settings.store.getState();
    const preferredCodes =
      language === 'system' ? dependencies.getPreferredLanguages() : [language];
    void translations.changeLanguage(selectLanguage(preferredCodes));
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
  images.deleteUnusedImages(() => collectUsedImages(projects)).catch(console.warn);

  isActive.subscribe(() => void (isActive.get() ? entitlements.refresh() : projects.flush()));

  return {
    appVersion,
    clock,
    createId,
    deviceState,
    entitlements,
    feedback,
    fileExchange,
    haptics,
    images,
    isActive,
    isOnline,
    projects,
    settings,
  };
}
