// Creating, copying and deleting projects, with the tier check, the question and the error of each.
import { useTranslation } from 'react-i18next';
import { createUniqueName } from '../domain/createUniqueName';
import { duplicateProject, type ProjectCopy } from '../domain/duplicateProject';
import { SCHEMA_VERSION, type ProjectDocument } from '../domain/projectDocument';
import { useAppServices } from './useAppServices';
import { useBlankPanel } from './useBlankPanel';
import { useTierGuard } from './useTierGuard';

export interface ProjectActions {
  suggestName(name: string): string;
  /** Each resolves to null if it was blocked or failed; the user has been told why. */
  createProject(name: string): Promise<ProjectDocument | null>;
  copyProject(source: ProjectDocument, name: string): Promise<ProjectCopy | null>;
  deleteProject(projectId: string, name: string): Promise<void>;
}

export function useProjectActions(): ProjectActions {
  const { t } = useTranslation();
  const { acceptance, clock, createId, feedback, projects, security } = useAppServices();
  const requestAccess = useTierGuard();
  const createBlankPanel = useBlankPanel();
  const getNow = (): string => new Date(clock.getWallMs()).toISOString();

  async function addProject(
    document: ProjectDocument,
    newIds?: ProjectCopy['newIds'],
  ): Promise<boolean> {
    if (!(await requestAccess({ kind: 'createProject', source: document }))) return false;
    try {
      if (newIds) await acceptance.copyForDuplicate(newIds);
      await projects.putProject(document);
      return true;
    } catch (error) {
      feedback.showError(error);
      return false;
    }
  }

  function suggestName(name: string): string {
    return createUniqueName(
      name,
      projects.listDocuments().map(({ project }) => project.name),
    );
  }

  return {
    suggestName,

    async createProject(name) {
      const panel = createBlankPanel(t('panels.firstName'));
      const times = { createdAt: getNow(), updatedAt: getNow() };
      const document: ProjectDocument = {
        schemaVersion: SCHEMA_VERSION,
        project: { id: createId(), name, ...times, isExample: false, startPanelId: panel.id },
        panels: [panel],
        connections: [],
        alarms: [],
      };
      return (await addProject(document)) ? document : null;
    },

    async copyProject(source, name) {
      const copy = duplicateProject(source, { name: suggestName(name), now: getNow(), createId });
      if (!(await addProject(copy.document, copy.newIds))) return null;
      await security.credentials.copyForDuplicate(copy.newIds).catch(feedback.showError);
      return copy;
    },

    async deleteProject(projectId, name) {
      const isConfirmed = await feedback.confirm({
        title: t('projects.deleteTitle', { name }),
        text: t('projects.deleteText'),
        confirmLabel: t('actions.delete'),
        isDanger: true,
      });
      if (isConfirmed) await projects.deleteProject(projectId).catch(feedback.showError);
    },
  };
}
