// One installation of the app: real stores and sharing services on in-memory storage.
import { createHash, randomUUID } from 'node:crypto';
import { createObservable } from '../src/domain/observable';
import type { ProjectDocument } from '../src/domain/projectDocument';
import { AcceptanceService } from '../src/services/acceptance/AcceptanceService';
import { ImageLibrary } from '../src/services/ImageLibrary';
import { ProjectFiles } from '../src/services/project-files/ProjectFiles';
import { createDeviceState } from '../src/storage/createDeviceState';
import type { Database } from '../src/storage/Database';
import { ProjectRepository } from '../src/storage/ProjectRepository';
import { ProjectsStore } from '../src/stores/ProjectsStore';
import { createMemoryFileStore } from './createMemoryFileStore';
import { FakeClock } from './FakeClock';
import { openTestDatabase } from './openTestDatabase';

export const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 1, 2, 3);

export function calculateHash(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** With the database of an earlier installation, this is a restart. */
export async function createTestInstallation(existingDatabase?: Database) {
  const database = existingDatabase ?? (await openTestDatabase());
  const clock = new FakeClock();
  const deviceState = createDeviceState(database);
  const projects = new ProjectsStore(new ProjectRepository(database), clock);
  const acceptance = new AcceptanceService(deviceState, projects);
  await Promise.all([projects.loaded, acceptance.load()]);
  const imageFiles = createMemoryFileStore();
  const images = new ImageLibrary(imageFiles, { pickImage: async () => null }, async (bytes) =>
    calculateHash(bytes),
  );
  const entitlements = { requestAccess: jest.fn(async () => true) };
  const fileExchange = { pickFiles: jest.fn(), shareFile: jest.fn() };
  const services = { acceptance, entitlements, fileExchange, images, projects };

  return {
    ...services,
    clock,
    database,
    deviceState,
    imageFiles,
    isOnline: createObservable(true),
    isActive: createObservable(true),
    projectFiles: new ProjectFiles({ ...services, createId: randomUUID }),
    /** A saved edit by the user. */
    async edit(projectId: string, change: (draft: ProjectDocument) => unknown) {
      projects.editProject(projectId, (document) => {
        const draft = JSON.parse(JSON.stringify(document));
        change(draft);
        return draft;
      });
      await projects.flush();
    },
  };
}

export type TestInstallation = Awaited<ReturnType<typeof createTestInstallation>>;
