// "Duplicate with other tags": matches each bound tag to another by name, and rebinds the copies.
import { indexTags, type TagEntry } from '../domain/documentQueries';
import type { ProjectDocument } from '../domain/projectDocument';
import { listBindings, remapWidgetReferences } from '../domain/references';
import type { Widget } from '../widgets/definitions';
import { getDataKind } from '../widgets/widgetDefinition';
import { isControl, mapWidgetTexts } from '../widgets/widgetOperations';

export interface TextReplacement {
  searchText: string;
  replacementText: string;
}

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

const EQUIPMENT_CODE = /^([a-z]+)(\d+)$/i;

/** Replaces every occurrence, ignoring case. */
export function replaceInName(name: string, rule: TextReplacement): string {
  if (rule.searchText === '') return name;
  const pattern = new RegExp(rule.searchText.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), 'gi');
  return name.replace(pattern, () => rule.replacementText);
}

/** Labels often spell the P101 of a tag name as P-101, which becomes P-102. */
export function replaceInLabel(label: string, rule: TextReplacement): string {
  const search = EQUIPMENT_CODE.exec(rule.searchText);
  const replacement = EQUIPMENT_CODE.exec(rule.replacementText);
  if (!search || !replacement) return replaceInName(label, rule);
  const pattern = new RegExp(`${search[1]}([-_ ]?)${search[2]}`, 'gi');
  return label.replace(pattern, (_, separator) => `${replacement[1]}${separator}${replacement[2]}`);
}

/** A message that the rule leaves as it is gets a prefix, so that the two alarms can be told apart. */
export function relabelAlarmMessage(
  message: string,
  rule: TextReplacement,
  connectionName = '',
): string {
  const replacedMessage = replaceInLabel(message, rule);
  if (replacedMessage !== message) return replacedMessage;
  const prefix = `${connectionName} ${rule.replacementText}`.trim();
  return prefix ? `${prefix}: ${message}` : message;
}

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
  return widgets.map((widget) => {
    const canKeepTag = rule.keepsUnchangedTags && !isControl(widget);
    const rebound = remapWidgetReferences(widget, {
      mapTagId: (id) => newTagIds.get(id) ?? (canKeepTag && unchangedIds.has(id) ? id : null),
      mapPanelId: (id) => id,
    });
    return mapWidgetTexts(rebound, (text) => replaceInLabel(text, rule));
  });
}
