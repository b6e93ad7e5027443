// The properties that a selection shares, and validated changes of them.
import type { TagIndex } from '../domain/documentQueries';
import type { Rect } from '../domain/geometry';
import { ReasonError, type MessageKey } from '../domain/message';
import type { Panel } from '../domain/panel';
import { getWidgetDefinition, type Widget } from '../widgets/definitions';
import { getDataKind, type AnyProps, type PropertyField } from '../widgets/widgetDefinition';
import { listWidgets, mapFrames, setFrames, type WidgetIds } from './frames';
import { updateWidgets } from './widgetEdits';

export interface SharedValue<Value = unknown> {
  /** Undefined if isMixed. */
  value: Value | undefined;
  isMixed: boolean;
}

function areEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function getSharedValue<Value>(values: readonly Value[]): SharedValue<Value> {
  const isMixed = values.some((value) => !areEqual(value, values[0]));
  return { value: isMixed ? undefined : values[0], isMixed };
}

export function getProp(widget: Widget, prop: string): unknown {
  return (widget.props as AnyProps)[prop];
}

function listVisibleFields(widget: Widget, tags: TagIndex): PropertyField[] {
  const kinds = [widget.bindings.value, widget.bindings.write].map((tagId) => {
    const tag = tags.get(tagId ?? '')?.tag;
    return tag && getDataKind(tag.dataType);
  });
  const hasNumericTag = kinds.includes('number');
  return getWidgetDefinition(widget.type).fields.filter(
    (field) => field.isVisible?.(widget.props, hasNumericTag) ?? true,
  );
}

/** The fields that every widget shows, in the order of the first widget. */
export function listSharedFields(widgets: readonly Widget[], tags: TagIndex): PropertyField[] {
  const [firstFields = [], ...otherLists] = widgets.map((widget) =>
    listVisibleFields(widget, tags),
  );
  return firstFields.filter(({ prop, kind }) =>
    otherLists.every((fields) =>
      fields.some((field) => field.prop === prop && field.kind === kind),
    ),
  );
}

/** Changes every widget or, if one refuses, none. An undefined value restores the default. */
export function setProps(panel: Panel, widgetIds: WidgetIds, changes: AnyProps): Panel {
  return updateWidgets(panel, widgetIds, (widget) => {
    if (Object.entries(changes).every(([prop, value]) => Object.is(value, getProp(widget, prop)))) {
      return widget;
    }
    const entries = Object.entries({ ...widget.props, ...changes });
    const props = Object.fromEntries(entries.filter(([, value]) => value !== undefined));
    const result = getWidgetDefinition(widget.type).propsSchema.safeParse(props);
    if (result.success) return { ...widget, props: result.data } as Widget;
    throw new ReasonError(`props of widget ${widget.id} are invalid: ${result.error.message}`, {
      key: result.error.issues[0]?.message as MessageKey,
    });
  });
}

/** A typed position or size is refused, not corrected, if it would leave the panel. */
export function setFrameFields(panel: Panel, widgetIds: WidgetIds, changes: Partial<Rect>): Panel {
  const frames = mapFrames(listWidgets(panel, widgetIds), (widget) => {
    const frame = { ...widget, ...changes };
    const { minSize } = getWidgetDefinition(widget.type);
    const ranges = {
      w: [minSize.w, panel.width],
      h: [minSize.h, panel.height],
      x: [0, panel.width - frame.w],
      y: [0, panel.height - frame.h],
    } as const;
    for (const field of ['w', 'h', 'x', 'y'] as const) {
      const [min, max] = ranges[field];
      const value = changes[field];
      if (value === undefined || (value >= min && value <= max)) continue;
      throw new ReasonError(`${field} must be in ${min}..${max}, received ${value}`, {
        key: `designer.frameRules.${field}`,
        params: { min, max },
      });
    }
    return frame;
  });
  return setFrames(panel, frames);
}
