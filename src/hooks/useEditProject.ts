// Edits a project, and shows the reason if the edit is refused.
import type { ProjectDocument } from '../domain/projectDocument';
import { useAppServices } from './useAppServices';

/** The returned function says whether the edit was made. */
export function useEditProject(
  projectId: string,
): (edit: (document: ProjectDocument) => ProjectDocument) => boolean {
  const { feedback, projects } = useAppServices();
  return (edit) => {
    try {
      projects.editProject(projectId, edit);
      return true;
    } catch (error) {
      feedback.showError(error);
      return false;
    }
  };
}
