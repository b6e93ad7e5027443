// Loads the operator lock and the view-only switches, and deletes both with their project.
import type { Clock } from '../../domain/clock';
import type { DeviceState } from '../../domain/deviceState';
import type { ProjectsStore } from '../../stores/ProjectsStore';
import type { SecretStore } from '../devicePorts';
import { OperatorLock } from './OperatorLock';
import { ViewOnlyProjects } from './ViewOnlyProjects';

export interface OperatorServices {
  operatorLock: OperatorLock;
  viewOnly: ViewOnlyProjects;
}

export async function loadOperatorServices(dependencies: {
  clock: Clock;
  deviceState: DeviceState;
  projects: Pick<ProjectsStore, 'loaded' | 'subscribeToDeletions'>;
  secrets: SecretStore;
  onStorageError(error: unknown): void;
}): Promise<OperatorServices> {
  const { deviceState, projects, onStorageError } = dependencies;
  const operatorLock = new OperatorLock(dependencies);
  const viewOnly = new ViewOnlyProjects(deviceState);
  await Promise.all([operatorLock.load(), viewOnly.load()]);
  // The first screen is then the locked project's start panel.
  if (operatorLock.lockedProjectId.get() !== null) await projects.loaded;
  projects.subscribeToDeletions((projectId) => {
    operatorLock.deleteProject(projectId).catch(onStorageError);
    viewOnly.setViewOnly(projectId, false).catch(onStorageError);
  });
  return { operatorLock, viewOnly };
}
