// Makes new panels out of tags, for screens outside the Designer.
import { createPanelsFromTags } from '../../../designer/layoutFromTags';
import { upsertPanel } from '../../../domain/documentEdits';
import type { Tag } from '../../../domain/tag';
import { useAppServices } from '../../../hooks/useAppServices';
import { useBlankPanel } from '../../../hooks/useBlankPanel';
import { useEditProject } from '../../../hooks/useEditProject';
import { useTierGuard } from '../../../hooks/useTierGuard';

/** The returned function resolves to the id of the first new panel, or null if none was made. */
export function useCreatePanelFromTags(
  projectId: string,
): (tags: readonly Tag[], name: string) => Promise<string | null> {
  const { projects, createId } = useAppServices();
  const requestAccess = useTierGuard();
  const createBlankPanel = useBlankPanel();
  const editProject = useEditProject(projectId);
  return async (tags, name) => {
    const document = projects.getDocument(projectId);
    if (!document || tags.length === 0) return null;
    const usedNames = document.panels.map((panel) => panel.name);
    const panels = createPanelsFromTags(tags, createBlankPanel(name), usedNames, createId);
    const isAllowed = await requestAccess({
      kind: 'createPanels',
      document,
      panelCount: panels.length,
    });
    if (!isAllowed || !editProject((current) => panels.reduce(upsertPanel, current))) return null;
    return panels[0]?.id ?? null;
  };
}
