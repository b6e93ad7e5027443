// Changes a tag from the properties panel. Tags belong to the project, so this is no undo step.
import { upsertTags } from '../../../../domain/documentEdits';
import type { TagEntry } from '../../../../domain/documentQueries';
import type { Tag } from '../../../../domain/tag';
import { useAppServices } from '../../../../hooks/useAppServices';

export function useUpdateTag(projectId: string): (entry: TagEntry, changes: Partial<Tag>) => void {
  const { projects } = useAppServices();
  return ({ tag, connection }, changes) =>
    projects.editProject(projectId, (document) =>
      upsertTags(document, connection.id, [{ ...tag, ...changes }]),
    );
}
