// Operations on a widget of any type, driven by its definition.
import type { Point } from '../domain/geometry';
import type { MessageKey } from '../domain/message';
import { getWidgetDefinition, widgetSchema, type Widget, type WidgetType } from './definitions';
import { MAX_STATE_TEXT_LENGTH, type WidgetState } from './propSchemas';
import type { AnyProps, ControlAction, ControlInput } from './widgetDefinition';

/** An unbound widget with its default size and props. */
export function createWidget(
  type: WidgetType,
  id: string,
  position: Point,
  translate: (key: MessageKey) => string,
): Widget {
  const definition = getWidgetDefinition(type);
  const props = definition.createInitialProps?.(translate) ?? {};
  return widgetSchema.parse({ id, type, ...position, ...definition.defaultSize, props });
}

/** Whether the widget writes to a tag. */
export function isControl(widget: Widget): boolean {
  return getWidgetDefinition(widget.type).bindings.some((binding) => binding.isWritten);
}

export function requiresConfirmation(widget: Widget): boolean {
  return 'requiresConfirmation' in widget.props && widget.props.requiresConfirmation;
}

/** What a touch in Runtime means, or null if the widget only displays. */
export function resolveControlAction(widget: Widget, input: ControlInput): ControlAction | null {
  return getWidgetDefinition(widget.type).resolveAction?.(widget, input) ?? null;
}

/** The user's own name for the widget, else tagName. Empty if it has neither. */
export function getWidgetCaption({ props }: Widget, tagName = ''): string {
  if ('caption' in props) return props.caption || tagName;
  if ('description' in props) return props.description || tagName;
  return ('text' in props && props.text) || tagName;
}

/** The widget's unit, else tagUnit. */
export function getWidgetUnit({ props }: Widget, tagUnit = ''): string {
  return ('unit' in props && props.unit) || tagUnit;
}

/** Applies mapText to every text that the user typed. A result that is too long is cut. */
export function mapWidgetTexts(widget: Widget, mapText: (text: string) => string): Widget {
  const props: AnyProps = { ...widget.props };
  for (const field of getWidgetDefinition(widget.type).fields) {
    const value = props[field.prop];
    if (field.kind === 'text' && field.prop !== 'unit') {
      props[field.prop] = mapText(value as string).slice(0, field.maxLength);
    } else if (field.kind === 'states') {
      props[field.prop] = (value as WidgetState[]).map((state) => ({
        ...state,
        text: mapText(state.text).slice(0, MAX_STATE_TEXT_LENGTH),
      }));
    }
  }
  return { ...widget, props } as Widget;
}
