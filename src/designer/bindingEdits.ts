// Binding widgets to tags, and what a control needs of its tag.
import { isNumericType, NUMERIC_TYPES } from '../domain/dataType';
import type { TagEntry, TagIndex } from '../domain/documentQueries';
import type { Tag } from '../domain/tag';
import { getWriteTagId, type BindingRole } from '../domain/widgetBase';
import type { Widget } from '../widgets/definitions';
import { isControl } from '../widgets/widgetOperations';

const MAX_SUGGESTED_DECIMALS = 3;

/** For an integer tag, as many decimals as one raw step shows. For a float, one. */
export function suggestDecimals({ dataType, scaleMul, scaleFactorTagId }: Tag): number {
  if (!isNumericType(dataType) || !NUMERIC_TYPES[dataType].isInteger || scaleFactorTagId) return 1;
  for (let decimals = 0; decimals <= MAX_SUGGESTED_DECIMALS; decimals += 1) {
    if (Number(scaleMul.toFixed(decimals)) === scaleMul) return decimals;
  }
  // A measuring range such as 10 / 27648 has no last digit.
  return 2;
}

/** The first value tag of a widget also sets its decimals. */
export function bindTag(widget: Widget, role: BindingRole, tag: Tag): Widget {
  if (widget.bindings[role] === tag.id) return widget;
  const isFirstValue = role === 'value' && widget.bindings.value === undefined;
  const props =
    isFirstValue && 'decimals' in widget.props && widget.props.decimals === 1
      ? { ...widget.props, decimals: suggestDecimals(tag) }
      : widget.props;
  return { ...widget, props, bindings: { ...widget.bindings, [role]: tag.id } } as Widget;
}

/** The role becomes absent, as if it had never been bound. */
export function removeBinding(widget: Widget, role: BindingRole): Widget {
  const entries = Object.entries(widget.bindings).filter(([otherRole]) => otherRole !== role);
  return { ...widget, bindings: Object.fromEntries(entries) };
}

/** The tag that widget would write to, if that tag refuses writes. */
export function findReadTagOfControl(widget: Widget, tags: TagIndex): TagEntry | undefined {
  const entry = isControl(widget) ? tags.get(getWriteTagId(widget.bindings) ?? '') : undefined;
  return entry?.tag.access === 'Read' ? entry : undefined;
}
