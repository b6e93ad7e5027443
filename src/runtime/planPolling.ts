// Decides from the document, not from mounted widgets, which tags a run reads.
import type { ProjectDocument } from '../domain/projectDocument';
import { collectReferences } from '../domain/references';
import type { PollDemand } from './TagPoller';

export interface PollPlan {
  /** One per connection that any panel or alarm uses, so that navigation never reconnects. */
  demands: PollDemand[];
  /** By connection id. */
  trendTagIds: Map<string, string[]>;
}

export function planPolling(
  document: ProjectDocument,
  openPanelId: string | null,
  watchedTagIds: readonly string[],
): PollPlan {
  const usedTagIds = new Set(watchedTagIds);
  const polledTagIds = new Set(watchedTagIds);
  const seriesTagIds = new Set<string>();
  for (const reference of collectReferences(document).tagReferences) {
    if (reference.kind === 'scaleFactor') continue;
    const isSeries = reference.kind === 'widget' && reference.role.startsWith('series');
    usedTagIds.add(reference.tagId);
    if (isSeries) seriesTagIds.add(reference.tagId);
    if (isSeries || reference.kind === 'alarm' || reference.panel.id === openPanelId) {
      polledTagIds.add(reference.tagId);
    }
  }

  const plan: PollPlan = { demands: [], trendTagIds: new Map() };
  for (const connection of document.connections) {
    if (!connection.tags.some(({ id }) => usedTagIds.has(id))) continue;
    const tags = connection.tags.filter(({ id }) => polledTagIds.has(id));
    plan.demands.push({ connection, tags });
    plan.trendTagIds.set(
      connection.id,
      tags.map(({ id }) => id).filter((id) => seriesTagIds.has(id)),
    );
  }
  return plan;
}
