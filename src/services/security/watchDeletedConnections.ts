// Deletes a credential when its connection or project goes, whichever screen or sync removed it.
import type { ProjectsState, ProjectsStore } from '../../stores/ProjectsStore';
import type { CredentialStore } from './CredentialStore';

function listConnectionIds({ documents }: ProjectsState): string[] {
  return Object.values(documents).flatMap(({ connections }) =>
    connections.filter(({ protocol }) => protocol === 'OpcUa').map(({ id }) => id),
  );
}

export async function watchDeletedConnections(
  projects: Pick<ProjectsStore, 'loaded' | 'store'>,
  credentials: CredentialStore,
  onError: (error: unknown) => void,
): Promise<void> {
  projects.store.subscribe((state, previous) => {
    const connectionIds = new Set(listConnectionIds(state));
    const deletedIds = listConnectionIds(previous).filter((id) => !connectionIds.has(id));
    const deletedProjectIds = previous.unreadableProjects
      .filter((project) => !state.unreadableProjects.includes(project))
      .map(({ id }) => id);
    if (deletedIds.length === 0 && deletedProjectIds.length === 0) return;
    credentials
      .deleteWhere(
        (id, projectId) => deletedIds.includes(id) || deletedProjectIds.includes(projectId),
      )
      .catch(onError);
  });

  // The app may have been killed between a deletion and this cleanup.
  await projects.loaded;
  const state = projects.store.getState();
  const connectionIds = new Set(listConnectionIds(state));
  await credentials.deleteWhere(
    (id, projectId) =>
      !connectionIds.has(id) &&
      !state.unreadableProjects.some((project) => project.id === projectId),
  );
}
