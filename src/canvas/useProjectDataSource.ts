// The WidgetDataSource of a project. It stays the same object while widgets are edited, because a
// new source renders every widget.
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { indexTags } from '../domain/documentQueries';
import type { ProjectDocument } from '../domain/projectDocument';
import { useAppServices } from '../hooks/useAppServices';
import { useLocale } from '../hooks/useLocale';
import type { LiveWidgetData, Translate, WidgetDataSource } from '../widgets/WidgetDataSource';

/** Hundreds of widgets ask for the same few texts on every change, and i18next caches none. */
function memoizeTranslate(translate: Translate): Translate {
  const texts = new Map<string, string>();
  return (key, params) => {
    const cacheKey = params ? `${key} ${params.amount}` : key;
    const text = texts.get(cacheKey) ?? translate(key, params);
    texts.set(cacheKey, text);
    return text;
  };
}

/** Without live, widgets show sample values. */
export function useProjectDataSource(
  { connections, panels }: ProjectDocument,
  live?: LiveWidgetData,
): WidgetDataSource {
  const { images } = useAppServices();
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const loadImageUri = useCallback((imageHash: string) => images.getImageUri(imageHash), [images]);
  const panelNamesJson = JSON.stringify(panels.map(({ id, name }) => [id, name]));
  return useMemo(() => {
    const tagIndex = indexTags(connections);
    const panelNames = new Map<string, string>(JSON.parse(panelNamesJson));
    return {
      getTag: (tagId) => tagIndex.get(tagId)?.tag,
      getPanelName: (panelId) => panelNames.get(panelId),
      loadImageUri,
      translate: memoizeTranslate(t as Translate),
      decimalSeparator,
      live,
    };
  }, [connections, decimalSeparator, live, loadImageUri, panelNamesJson, t]);
}
