// The widget that fits a tag, and the caption that its name suggests.
import type { Tag } from '../domain/tag';
import { widgetSchema, type Widget, type WidgetType } from '../widgets/definitions';
import { MAX_CAPTION_LENGTH } from '../widgets/propSchemas';
import { getDataKind, type DataKind } from '../widgets/widgetDefinition';
import { suggestDecimals } from './bindingEdits';

const WIDGET_TYPES: Record<DataKind, Record<Tag['access'], WidgetType>> = {
  boolean: { Read: 'lamp', ReadWrite: 'switch' },
  number: { Read: 'numericDisplay', ReadWrite: 'numericInput' },
  string: { Read: 'textDisplay', ReadWrite: 'textInput' },
};

/** Only a percentage has a range that is known without asking, so only it gets a gauge. */
export function chooseWidgetType(tag: Tag): WidgetType {
  const type = WIDGET_TYPES[getDataKind(tag.dataType)][tag.access];
  return type === 'numericDisplay' && tag.unit === '%' ? 'dialGauge' : type;
}

/** "Discharge_Pressure" and "DischargePressure" give "Discharge pressure". P101 and PID stay. */
export function createCaption(tagName: string): string {
  const words = tagName
    .replace(/([a-z]{2}\d*|\d)([A-Z][a-z])/g, '$1 $2')
    .split(/[\s_."]+/)
    .filter((word) => word !== '');
  return words
    .map((word, index) => (index > 0 && /^[A-Z][a-z]+$/.test(word) ? word.toLowerCase() : word))
    .join(' ')
    .slice(0, MAX_CAPTION_LENGTH);
}

/** The unit stays empty, which shows the tag's own. The caller sets the frame. */
export function createWidgetFromTag(tag: Tag, id: string): Widget {
  // The schema drops the props that the type does not have.
  const props = { caption: createCaption(tag.name), decimals: suggestDecimals(tag) };
  const frame = { x: 0, y: 0, w: 1, h: 1 };
  const type = chooseWidgetType(tag);
  return widgetSchema.parse({ id, type, ...frame, props, bindings: { value: tag.id } });
}
