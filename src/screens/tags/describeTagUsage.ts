// Names what deleting some tags affects.
import type { TFunction } from 'i18next';
import type { ProjectDocument } from '../../domain/projectDocument';
import { collectReferences } from '../../domain/references';

const MAX_LISTED_NAME_COUNT = 8;

function listNames(names: readonly string[]): { count: number; names: string } {
  const ellipsis = names.length > MAX_LISTED_NAME_COUNT ? ['…'] : [];
  const listedNames = [...names.slice(0, MAX_LISTED_NAME_COUNT), ...ellipsis];
  return { count: names.length, names: listedNames.join(', ') };
}

export function describeTagUsage(
  document: ProjectDocument,
  tagIds: ReadonlySet<string>,
  t: TFunction,
): string {
  const widgetIds = new Set<string>();
  const alarmMessages: string[] = [];
  const dependentNames: string[] = [];
  for (const reference of collectReferences(document).tagReferences) {
    if (!tagIds.has(reference.tagId)) continue;
    if (reference.kind === 'widget') widgetIds.add(reference.widget.id);
    else if (reference.kind === 'alarm') alarmMessages.push(reference.alarm.message);
    else if (!tagIds.has(reference.tag.id)) dependentNames.push(reference.tag.name);
  }
  const sentences = [
    widgetIds.size > 0 && t('tags.usage.widgets', { count: widgetIds.size }),
    alarmMessages.length > 0 && t('tags.usage.alarms', listNames(alarmMessages)),
    dependentNames.length > 0 && t('tags.usage.dependents', listNames(dependentNames)),
  ];
  return sentences.filter(Boolean).join('\n') || t('tags.usage.none');
}
