// One editor per panel, so that a panel keeps its history while Runtime visits the others.
import { PanelEditor, type DocumentAccess } from '../../../designer/PanelEditor';
import type { ProjectsStore } from '../../../stores/ProjectsStore';

export function createEditorCache(
  projects: ProjectsStore,
  projectId: string,
): (panelId: string) => PanelEditor {
  const editors = new Map<string, PanelEditor>();
  const access: DocumentAccess = {
    getDocument: () => projects.getDocument(projectId),
    editDocument: (edit) => projects.editProject(projectId, edit),
  };
  return function getEditor(panelId) {
    const editor = editors.get(panelId) ?? new PanelEditor(access, panelId);
    editors.set(panelId, editor);
    return editor;
  };
}
