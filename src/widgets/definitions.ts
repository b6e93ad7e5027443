// The registry of widget definitions, and the widget schema that follows from it.
import { z } from 'zod';
import { widgetBaseSchema } from '../domain/widgetBase';
import { barGaugeDefinition } from './barGauge/definition';
import { buttonDefinition } from './button/definition';
import { dialGaugeDefinition } from './dialGauge/definition';
import { fanDefinition } from './fan/definition';
import { imageDefinition } from './image/definition';
import { labelDefinition } from './label/definition';
import { lampDefinition } from './lamp/definition';
import { motorDefinition } from './motor/definition';
import { navigationButtonDefinition } from './navigationButton/definition';
import { numericDisplayDefinition } from './numericDisplay/definition';
import { numericInputDefinition } from './numericInput/definition';
import { pipeDefinition } from './pipe/definition';
import { pumpDefinition } from './pump/definition';
import { rectangleDefinition } from './rectangle/definition';
import { selectorDefinition } from './selector/definition';
import { sliderDefinition } from './slider/definition';
import { stateTextDefinition } from './stateText/definition';
import { switchDefinition } from './switch/definition';
import { tankDefinition } from './tank/definition';
import { textDisplayDefinition } from './textDisplay/definition';
import { textInputDefinition } from './textInput/definition';
import { trendDefinition } from './trend/definition';
import { valveDefinition } from './valve/definition';
import type { WidgetDefinition } from './widgetDefinition';

/** In the order of the palette. */
const definitions = {
  label: labelDefinition,
  numericDisplay: numericDisplayDefinition,
  numericInput: numericInputDefinition,
  button: buttonDefinition,
  switch: switchDefinition,
  lamp: lampDefinition,
  barGauge: barGaugeDefinition,
  dialGauge: dialGaugeDefinition,
  trend: trendDefinition,
  image: imageDefinition,
  rectangle: rectangleDefinition,
  navigationButton: navigationButtonDefinition,
  slider: sliderDefinition,
  selector: selectorDefinition,
  stateText: stateTextDefinition,
  textDisplay: textDisplayDefinition,
  textInput: textInputDefinition,
  tank: tankDefinition,
  pump: pumpDefinition,
  motor: motorDefinition,
  fan: fanDefinition,
  valve: valveDefinition,
  pipe: pipeDefinition,
};

export type WidgetType = keyof typeof definitions;
export type PropsOf<Type extends WidgetType> = z.infer<(typeof definitions)[Type]['propsSchema']>;
export type WidgetOf<Type extends WidgetType> = z.infer<typeof widgetBaseSchema> & {
  type: Type;
  props: PropsOf<Type>;
};
export type Widget = { [Type in WidgetType]: WidgetOf<Type> }[WidgetType];

export const WIDGET_TYPES = Object.keys(definitions) as WidgetType[];

/** The props are untyped here, for code that treats every widget type alike. */
export function getWidgetDefinition(type: WidgetType): WidgetDefinition {
  return definitions[type] as unknown as WidgetDefinition;
}

const typeSchemas = WIDGET_TYPES.map((type) =>
  widgetBaseSchema.extend({ type: z.literal(type), props: getWidgetDefinition(type).propsSchema }),
);
type TypeSchema = (typeof typeSchemas)[number];

// Mapping over the registry loses the link between each type and its props, which Widget restores.
export const widgetSchema = z.discriminatedUnion(
  'type',
  typeSchemas as [TypeSchema, ...TypeSchema[]],
) as unknown as z.ZodType<Widget>;
