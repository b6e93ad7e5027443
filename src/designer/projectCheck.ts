// Finds the widgets of a project that would not work in Runtime.
import { indexTags, type TagIndex } from '../domain/documentQueries';
import type { Panel } from '../domain/panel';
import type { ProjectDocument } from '../domain/projectDocument';
import { getWriteTagId } from '../domain/widgetBase';
import { getWidgetDefinition, type Widget } from '../widgets/definitions';
import { getDataKind } from '../widgets/widgetDefinition';
import { findReadTagOfControl } from './bindingEdits';
import { getProp } from './propertyEdits';

export type ProblemKind = 'unbound' | 'wrongType' | 'readTag' | 'noTarget';

export interface Problem {
  kind: ProblemKind;
  panel: Panel;
  widget: Widget;
}

/** The values of a set button or a selector, which are written as they are. */
function listFixedValues(widget: Widget): number[] {
  if (widget.type === 'selector') return widget.props.states.map(({ value }) => value);
  return widget.type === 'button' && widget.props.buttonMode === 'set'
    ? [widget.props.setValue]
    : [];
}

function findProblemKind(widget: Widget, tags: TagIndex): ProblemKind | null {
  const { bindings, fields } = getWidgetDefinition(widget.type);
  for (const { role, isRequired, dataKinds } of bindings) {
    const tagId = widget.bindings[role];
    if (tagId === undefined && !isRequired) continue;
    const tag = tags.get(tagId ?? '')?.tag;
    if (!tag) return 'unbound';
    if (!dataKinds.includes(getDataKind(tag.dataType))) return 'wrongType';
  }
  const isBoolTarget = tags.get(getWriteTagId(widget.bindings) ?? '')?.tag.dataType === 'Bool';
  if (isBoolTarget && listFixedValues(widget).some((value) => value !== 0 && value !== 1)) {
    return 'wrongType';
  }
  if (findReadTagOfControl(widget, tags)) return 'readTag';
  const hasNoTarget = fields.some(({ kind, prop }) => kind === 'panel' && !getProp(widget, prop));
  return hasNoTarget ? 'noTarget' : null;
}

/** At most one problem a widget: the one to fix first. */
export function checkProject(document: ProjectDocument): Problem[] {
  const tags = indexTags(document.connections);
  return document.panels.flatMap((panel) =>
    panel.widgets.flatMap((widget) => {
      const kind = findProblemKind(widget, tags);
      return kind ? [{ kind, panel, widget }] : [];
    }),
  );
}
