// What a widget type declares. The palette, the properties panel and touch handling follow from it.
import type { z } from 'zod';
import type { DataType } from '../domain/dataType';
import type { Point, Size } from '../domain/geometry';
import type { Message, MessageKey } from '../domain/message';
import type { BindingRole } from '../domain/widgetBase';
import type { TagValue } from '../runtime/tagValue';

export type DataKind = 'boolean' | 'number' | 'string';
export type AnyProps = Record<string, unknown>;

export function getDataKind(dataType: DataType): DataKind {
  if (dataType === 'Bool') return 'boolean';
  return dataType === 'String' ? 'string' : 'number';
}

export interface BindingDefinition {
  role: BindingRole;
  labelKey: MessageKey;
  helpKey?: MessageKey;
  dataKinds: readonly DataKind[];
  /** The widget is incomplete without it. */
  isRequired: boolean;
  /** A control writes to `write` if that role is present, else to `value`: see getWriteTagId. */
  isWritten: boolean;
}

export interface ChoiceOption {
  value: string | number;
  labelKey: MessageKey;
  /** Shown while the option is selected. */
  warningKey?: MessageKey;
}

/** An optionalNumber or color prop is absent while the widget chooses the value itself. */
export type FieldEditor =
  | { kind: 'text'; maxLength: number; isMultiline?: boolean; placeholderKey?: MessageKey }
  | { kind: 'number' }
  | { kind: 'optionalNumber'; placeholderKey: MessageKey }
  | { kind: 'color' }
  | { kind: 'choice'; options: readonly ChoiceOption[] }
  | { kind: 'switch' }
  | { kind: 'thresholds'; maxCount: number }
  | { kind: 'states'; minCount: number; maxCount: number }
  | { kind: 'panel' }
  | { kind: 'image' };

export type PropertyField<Props = AnyProps> = FieldEditor & {
  prop: keyof Props & string;
  group: 'data' | 'style';
  labelKey: MessageKey;
  helpKey?: MessageKey;
  /** Adjacent compact fields share a row. */
  isCompact?: boolean;
  /** hasNumericTag: the `value` or the `write` tag is a number. */
  isVisible?(props: Props, hasNumericTag: boolean): boolean;
};

export type ControlAction =
  | { kind: 'openKeypad'; min?: number; max?: number; decimals: number }
  | { kind: 'openTextInput' }
  /** value is in displayed units, and a boolean for a Bool tag. */
  | { kind: 'write'; value: boolean | number }
  /** value is the inverse of the current one. */
  | { kind: 'toggle'; value: boolean | number }
  | { kind: 'momentary' }
  /** Resolved again at each move of the finger, and written when it lifts. */
  | { kind: 'slide'; value: number }
  | { kind: 'navigate'; targetPanelId: string }
  | { kind: 'openTrend' }
  | { kind: 'refuse'; reason: Message };

export interface ControlInput {
  /** In panel pixels, from the widget's top left corner. */
  point: Point;
  /** The value of the `value` tag, if the widget has one. */
  value: TagValue | undefined;
  /** The kind of the tag that the widget writes to, if it has one. */
  writeKind: DataKind | undefined;
}

export interface WidgetDefinition<Props = AnyProps> {
  nameKey: MessageKey;
  /** The name that fits a palette tile. */
  shortNameKey: MessageKey;
  /** A MaterialIcons glyph. */
  icon: string;
  group: 'widgets' | 'symbols';
  defaultSize: Size;
  minSize: Size;
  /** Every prop has a default, so an empty object parses. */
  propsSchema: z.ZodType<Props>;
  /** Translated texts for a new widget, where the schema's default is empty. */
  createInitialProps?(translate: (key: MessageKey) => string): Partial<Props>;
  bindings: readonly BindingDefinition[];
  fields: readonly PropertyField<Props>[];
  /** Present on the types that react to a touch in Runtime. */
  resolveAction?(widget: Size & { props: Props }, input: ControlInput): ControlAction;
}

/** Infers Props from the schema, so that a field cannot name a prop that does not exist. */
export function defineWidget<Props>(
  propsSchema: z.ZodType<Props>,
  definition: Omit<WidgetDefinition<NoInfer<Props>>, 'propsSchema'>,
): WidgetDefinition<Props> {
  return { ...definition, propsSchema };
}
