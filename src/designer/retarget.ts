// "Duplicate with other tags": matches each bound tag to another by name, and rebinds the copies.
import { indexTags, type TagEntry } from '../domain/documentQueries';
import type { ProjectDocument } from '../domain/projectDocument';
import { listBindings, remapWidgetReferences } from '../domain/references';
import type { Widget } from '../widgets/definitions';
import { getDataKind } from '../widgets/widgetDefinition';
import { isControl, mapWidgetTexts } from '../widgets/widgetOperations';
import { replaceInLabel, replaceInName, type TextReplacement } from './textReplacement';
import { createCaption } from './widgetFromTag';

export interface RetargetRule extends TextReplacement {
  /** Null looks for each tag on the connection of its original. */
  connectionId: string | null;
  /** Displays, but never controls, stay on a tag that the rule does not change. */
  keepsUnchangedTags: boolean;
}

export type TagMatch = { source: TagEntry; targetName: string } & (
  | { outcome: 'matched'; target: TagEntry }
  | { outcome: 'unchanged' | 'notFound' | 'wrongType'; target?: undefined }
);

export function listBoundTags(document: ProjectDocument, widgets: readonly Widget[]): TagEntry[] {
  const tags = indexTags(document.connections);
  const tagIds = new Set(widgets.flatMap(listBindings).map(([, tagId]) => tagId));
  return [...tagIds].flatMap((tagId) => tags.get(tagId) ?? []);
}

export function matchTags(
  document: ProjectDocument,
  sources: readonly TagEntry[],
  rule: RetargetRule,
): TagMatch[] {
  const createKey = (connectionId: string, name: string): string =>
    `${connectionId}/${name.toLowerCase()}`;
  const entries = [...indexTags(document.connections).values()];
  const entriesByName = new Map(
    entries.map((entry) => [createKey(entry.connection.id, entry.tag.name), entry]),
  );
  return sources.map((source): TagMatch => {
    const targetName = replaceInName(source.tag.name, rule);
    const target = entriesByName.get(
      createKey(rule.connectionId ?? source.connection.id, targetName),
    );
    if (!target) return { source, targetName, outcome: 'notFound' };
    if (target.tag.id === source.tag.id) return { source, targetName, outcome: 'unchanged' };
    if (getDataKind(target.tag.dataType) !== getDataKind(source.tag.dataType)) {
      return { source, targetName, outcome: 'wrongType' };
    }
    return { source, targetName, outcome: 'matched', target };
  });
}

/** From the id of each matched tag to the id of its match. */
export function indexMatches(matches: readonly TagMatch[]): Map<string, string> {
  return new Map(
    matches.flatMap(({ source, target }) => (target ? [[source.tag.id, target.tag.id]] : [])),
  );
}

/** A miss becomes null rather than absent, so a write cannot fall back and an interlock holds. */
export function retargetWidgets(
  widgets: readonly Widget[],
  matches: readonly TagMatch[],
  rule: RetargetRule,
): Widget[] {
  const newTagIds = indexMatches(matches);
  const unchangedIds = new Set(
    matches.filter(({ outcome }) => outcome === 'unchanged').map(({ source }) => source.tag.id),
  );
  const tagNames = matches.map(({ source }) => source.tag.name);
  // "From tags" respells a name as its caption, in which the search text may no longer occur.
  const newCaptions = new Map(
    matches.flatMap(({ source, target }) =>
      target ? [[createCaption(source.tag.name), createCaption(target.tag.name)]] : [],
    ),
  );
  const relabelText = (text: string): string =>
    newCaptions.get(text) ?? replaceInLabel(text, rule, tagNames);
  return widgets.map((widget) => {
    const canKeepTag = rule.keepsUnchangedTags && !isControl(widget);
    const rebound = remapWidgetReferences(widget, {
      mapTagId: (id) => newTagIds.get(id) ?? (canKeepTag && unchangedIds.has(id) ? id : null),
      mapPanelId: (id) => id,
    });
    return mapWidgetTexts(rebound, relabelText);
  });
}
