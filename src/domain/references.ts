// The only code that walks the ids in a document. One missed remap makes a copy write to the
// wrong tag, so duplication, deletion, undo and import all go through here.
import type { Widget } from '../widgets/definitions';
import type { Alarm } from './alarm';
import type { Panel } from './panel';
import type { ProjectDocument } from './projectDocument';
import type { Tag } from './tag';
import type { BindingRole } from './widgetBase';

export type TagReference =
  | { kind: 'widget'; tagId: string; panel: Panel; widget: Widget; role: BindingRole }
  | { kind: 'alarm'; tagId: string; alarm: Alarm }
  | { kind: 'scaleFactor'; tagId: string; tag: Tag };

export interface References {
  tagReferences: TagReference[];
  imageHashes: Set<string>;
}

/** Each returns the new id, or null if the target is gone. */
export interface IdMapping {
  mapTagId(tagId: string): string | null;
  mapPanelId(panelId: string): string | null;
}

/** The two props through which any widget type may refer to something that is not a tag. */
interface ReferenceProps {
  targetPanelId?: string | null;
  imageHash?: string | null;
}

export function listBindings(widget: Widget): [BindingRole, string][] {
  return Object.entries(widget.bindings).filter(
    (entry): entry is [BindingRole, string] => typeof entry[1] === 'string',
  );
}

export function collectReferences(document: ProjectDocument): References {
  const tagReferences: TagReference[] = [];
  const imageHashes = new Set<string>();
  for (const panel of document.panels) {
    for (const widget of panel.widgets) {
      for (const [role, tagId] of listBindings(widget)) {
        tagReferences.push({ kind: 'widget', tagId, panel, widget, role });
      }
      const { imageHash } = widget.props as ReferenceProps;
      if (imageHash) imageHashes.add(imageHash);
    }
  }
  for (const alarm of document.alarms) {
    tagReferences.push({ kind: 'alarm', tagId: alarm.tagId, alarm });
  }
  for (const tag of document.connections.flatMap((connection) => connection.tags)) {
    const tagId = tag.scaleFactorTagId;
    if (tagId) tagReferences.push({ kind: 'scaleFactor', tagId, tag });
  }
  return { tagReferences, imageHashes };
}

/** Keeps the array if no item changes, so that storage and rendering can skip it. */
function mapItems<Item>(items: Item[], mapItem: (item: Item) => Item | null): Item[] {
  const mappedItems = items.map(mapItem);
  if (mappedItems.every((item, index) => item === items[index])) return items;
  return mappedItems.filter((item) => item !== null);
}

function setField<Owner, Key extends keyof Owner>(
  owner: Owner,
  key: Key,
  value: Owner[Key],
): Owner {
  return owner[key] === value ? owner : { ...owner, [key]: value };
}

export function remapWidgetReferences(widget: Widget, mapping: IdMapping): Widget {
  let { bindings } = widget;
  for (const [role, tagId] of listBindings(widget)) {
    bindings = setField(bindings, role, mapping.mapTagId(tagId));
  }
  let props = widget.props as ReferenceProps;
  if (props.targetPanelId) {
    props = setField(props, 'targetPanelId', mapping.mapPanelId(props.targetPanelId));
  }
  if (bindings === widget.bindings && props === widget.props) return widget;
  return { ...widget, bindings, props } as Widget;
}

export function remapPanelReferences(panel: Panel, mapping: IdMapping): Panel {
  const widgets = mapItems(panel.widgets, (widget) => remapWidgetReferences(widget, mapping));
  return setField(panel, 'widgets', widgets);
}

export function remapTagReferences(tag: Tag, mapping: Pick<IdMapping, 'mapTagId'>): Tag {
  if (!tag.scaleFactorTagId) return tag;
  return setField(tag, 'scaleFactorTagId', mapping.mapTagId(tag.scaleFactorTagId));
}

/** An alarm whose tag is gone is removed. Every other reference to a missing target becomes null. */
export function remapReferences(document: ProjectDocument, mapping: IdMapping): ProjectDocument {
  const { project } = document;
  const startPanelId = project.startPanelId && mapping.mapPanelId(project.startPanelId);
  return {
    ...document,
    project: setField(project, 'startPanelId', startPanelId),
    panels: mapItems(document.panels, (panel) => remapPanelReferences(panel, mapping)),
    connections: mapItems(document.connections, (connection) =>
      setField(
        connection,
        'tags',
        mapItems(connection.tags, (tag) => remapTagReferences(tag, mapping)),
      ),
    ),
    alarms: mapItems(document.alarms, (alarm) => {
      const tagId = mapping.mapTagId(alarm.tagId);
      return tagId === null ? null : setField(alarm, 'tagId', tagId);
    }),
  };
}

/** A mapping that keeps the ids that exist in document and clears the others. */
export function createExistenceMapping(document: ProjectDocument): IdMapping {
  const tagIds = new Set(document.connections.flatMap(({ tags }) => tags.map((tag) => tag.id)));
  const panelIds = new Set(document.panels.map((panel) => panel.id));
  return {
    mapTagId: (tagId) => (tagIds.has(tagId) ? tagId : null),
    mapPanelId: (panelId) => (panelIds.has(panelId) ? panelId : null),
  };
}

export function clearDanglingReferences(document: ProjectDocument): ProjectDocument {
  return remapReferences(document, createExistenceMapping(document));
}
