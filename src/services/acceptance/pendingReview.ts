// What a file or a synced revision changed about where a project connects and what it writes.
import { z } from 'zod';
import type { Connection } from '../../domain/connection';
import { indexTags, type TagEntry, type TagIndex } from '../../domain/documentQueries';
import type { ProjectDocument } from '../../domain/projectDocument';
import { getWriteTagId } from '../../domain/widgetBase';
import { createEndpointKey, createTagSignature, findFactorTag } from '../../runtime/identity';
import { getWidgetDefinition, type Widget } from '../../widgets/definitions';
import { isControl, requiresConfirmation } from '../../widgets/widgetOperations';

const TARGET_CHANGES = ['new', 'device', 'definition', 'name', 'control', 'guard'] as const;
/** With the colors, the only props of a control that may change without a review. */
const COSMETIC_PROPS = ['fontSize', 'hasCard', 'variant'];

export const pendingReviewSchema = z.object({
  hosts: z.array(
    z.object({
      connectionId: z.string(),
      host: z.string(),
      /** Stays reachable, for the release of a button that was pressed before the change. */
      previousEndpointKey: z.string().optional(),
    }),
  ),
  targets: z.array(z.object({ tagId: z.string(), change: z.enum(TARGET_CHANGES) })),
});

export type PendingReview = z.infer<typeof pendingReviewSchema>;
export type TargetChange = (typeof TARGET_CHANGES)[number];

export interface ReviewTarget extends TagEntry {
  changes: TargetChange[];
  controls: Widget[];
}

/** The pending items that a document still holds. */
export interface Review {
  connections: Connection[];
  targets: ReviewTarget[];
}

function isWritable({ tag, connection }: TagEntry): boolean {
  return tag.access === 'ReadWrite' && connection.protocol !== 'Simulated';
}

function listControls({ panels }: ProjectDocument): Widget[] {
  return panels.flatMap(({ widgets }) => widgets.filter(isControl));
}

function createDefinitionKey({ tag, connection }: TagEntry): string {
  return `${createTagSignature(tag, findFactorTag(tag, connection))} ${!!tag.isReadOnlyOnDevice}`;
}

/** Tells an absent binding from a broken one, and changes with the value that the tag names. */
function createBindingKey(tagId: string | null | undefined, tagIndex: TagIndex): string {
  const entry = tagId && tagIndex.get(tagId);
  if (!entry) return String(tagId);
  return `${createEndpointKey(entry.connection)} ${createDefinitionKey(entry)}`;
}

function createControlKey(widget: Widget): string {
  const colorProps = getWidgetDefinition(widget.type)
    .fields.filter(({ kind }) => kind === 'color')
    .map(({ prop }) => prop);
  const ignoredProps = [...COSMETIC_PROPS, ...colorProps, 'requiresConfirmation'];
  const props = Object.entries(widget.props)
    .filter(([prop, value]) => value !== undefined && !ignoredProps.includes(prop))
    .sort(([left], [right]) => (left < right ? -1 : 1));
  return JSON.stringify([widget.type, getWriteTagId(widget.bindings), props]);
}

function compareTags(previous: TagEntry | undefined, next: TagEntry): TargetChange[] {
  if (!previous || !isWritable(previous)) return ['new'];
  const changes: TargetChange[] = [];
  if (createEndpointKey(previous.connection) !== createEndpointKey(next.connection)) {
    changes.push('device');
  }
  if (createDefinitionKey(previous) !== createDefinitionKey(next)) changes.push('definition');
  // A control without a caption shows the name, and the user types a value in the unit.
  if (previous.tag.name !== next.tag.name || previous.tag.unit !== next.tag.unit) {
    changes.push('name');
  }
  return changes;
}

/** previous is undefined for a project that is new on this device. */
export function findPendingReview(
  previous: ProjectDocument | undefined,
  next: ProjectDocument,
): PendingReview {
  const previousEndpoints = new Map(
    previous?.connections.map((connection) => [connection.id, createEndpointKey(connection)]),
  );
  const hosts = next.connections
    .filter(({ protocol }) => protocol !== 'Simulated')
    .filter((connection) => previousEndpoints.get(connection.id) !== createEndpointKey(connection))
    .map(({ id, host }) => ({
      connectionId: id,
      host: host.toLowerCase(),
      previousEndpointKey: previousEndpoints.get(id),
    }));

  const previousTags = indexTags(previous?.connections ?? []);
  const nextTags = indexTags(next.connections);
  const targets = [...nextTags.values()].filter(isWritable).flatMap((entry) =>
    compareTags(previousTags.get(entry.tag.id), entry).map((change) => ({
      tagId: entry.tag.id,
      change,
    })),
  );

  const previousControls = new Map(
    (previous ? listControls(previous) : []).map((control) => [control.id, control]),
  );
  for (const control of listControls(next)) {
    const tagId = getWriteTagId(control.bindings);
    const entry = tagId && nextTags.get(tagId);
    if (!entry || !isWritable(entry)) continue;
    const before = previousControls.get(control.id);
    const hasChanged = (role: 'value' | 'enable'): boolean =>
      createBindingKey(before?.bindings[role], previousTags) !==
      createBindingKey(control.bindings[role], nextTags);
    // A toggle writes the inverse of its value tag, which need not be the tag that it writes.
    const hasOtherState =
      before?.bindings.value !== control.bindings.value ||
      (control.bindings.value !== tagId && hasChanged('value'));
    if (!before || hasOtherState || createControlKey(before) !== createControlKey(control)) {
      targets.push({ tagId, change: 'control' });
    }
    if (
      before &&
      (hasChanged('enable') || requiresConfirmation(before) !== requiresConfirmation(control))
    ) {
      targets.push({ tagId, change: 'guard' });
    }
  }
  return { hosts, targets };
}

function removeRepeats<Item>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [JSON.stringify(item), item])).values()];
}

export function mergePendingReviews(
  earlier: PendingReview | undefined,
  later: PendingReview,
): PendingReview {
  return {
    hosts: removeRepeats([...(earlier?.hosts ?? []), ...later.hosts]),
    targets: removeRepeats([...(earlier?.targets ?? []), ...later.targets]),
  };
}

/** A host that the user has since typed over is their own, and needs no acceptance. */
export function isHostPending(pending: PendingReview, connection: Connection): boolean {
  return pending.hosts.some(
    ({ connectionId, host, previousEndpointKey }) =>
      connectionId === connection.id &&
      host === connection.host.toLowerCase() &&
      previousEndpointKey !== createEndpointKey(connection),
  );
}

/** Null if document holds none of the pending items. */
export function createReview(pending: PendingReview, document: ProjectDocument): Review | null {
  const tagIndex = indexTags(document.connections);
  const targets = new Map<string | null, ReviewTarget>();
  for (const { tagId, change } of pending.targets) {
    const entry = tagIndex.get(tagId);
    if (!entry || !isWritable(entry)) continue;
    const target = targets.get(tagId) ?? { ...entry, changes: [], controls: [] };
    target.changes = [...target.changes, change];
    targets.set(tagId, target);
  }
  for (const control of listControls(document)) {
    targets.get(getWriteTagId(control.bindings))?.controls.push(control);
  }
  const connections = document.connections.filter((item) => isHostPending(pending, item));
  if (connections.length + targets.size === 0) return null;
  return { connections, targets: [...targets.values()] };
}
