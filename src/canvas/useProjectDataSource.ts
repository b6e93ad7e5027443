// The WidgetDataSource of a project. It stays the same object while widgets are edited, because a
// new source renders every widget.
import { useMemo } from 'react';
import { indexTags } from '../domain/documentQueries';
import type { ProjectDocument } from '../domain/projectDocument';
import { useAppServices } from '../hooks/useAppServices';
import { useLocale } from '../hooks/useLocale';
import type { LiveWidgetData, WidgetDataSource } from '../widgets/WidgetDataSource';

/** Without live, widgets show sample values. */
export function useProjectDataSource(
  { connections, panels }: ProjectDocument,
  live?: LiveWidgetData,
): WidgetDataSource {
  const { images } = useAppServices();
  const { decimalSeparator } = useLocale();
  const panelNamesJson = JSON.stringify(panels.map(({ id, name }) => [id, name]));
  return useMemo(() => {
    const tagIndex = indexTags(connections);
    const panelNames = new Map<string, string>(JSON.parse(panelNamesJson));
    return {
      getTag: (tagId) => tagIndex.get(tagId)?.tag,
      getPanelName: (panelId) => panelNames.get(panelId),
      loadImageUri: (imageHash) => images.getImageUri(imageHash),
      decimalSeparator,
      live,
    };
  }, [connections, decimalSeparator, images, live, panelNamesJson]);
}
