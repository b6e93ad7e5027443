// Property fields that several widget types share, matching the props in propSchemas.ts.
import type { MessageKey } from '../domain/message';
import type { Catalog } from '../locales/en';
import {
  MAX_CAPTION_LENGTH,
  MAX_STATE_TEXT_LENGTH,
  MAX_THRESHOLD_COUNT,
  MAX_UNIT_LENGTH,
} from './propSchemas';
import type { ChoiceOption, FieldEditor, PropertyField } from './widgetDefinition';

type PropName = keyof Catalog['widgets']['fields'];
type OptionName = keyof Catalog['widgets']['options'];

interface FieldOptions {
  helpKey?: MessageKey;
  isCompact?: boolean;
  isVisible?(props: unknown, hasNumericTag: boolean): boolean;
}

type Field<Prop> = FieldEditor &
  FieldOptions &
  Pick<PropertyField, 'group' | 'labelKey'> & { prop: Prop };

export function createField<Prop extends PropName>(
  group: PropertyField['group'],
  prop: Prop,
  editor: FieldEditor & FieldOptions,
): Field<Prop> {
  return { ...editor, group, prop, labelKey: `widgets.fields.${prop}` };
}

export function createColorField<Prop extends PropName>(prop: Prop): Field<Prop> {
  return createField('style', prop, { kind: 'color' });
}

export function createOptions(...values: OptionName[]): ChoiceOption[] {
  return values.map((value) => ({ value, labelKey: `widgets.options.${value}` }));
}

export const captionField = createField('data', 'caption', {
  kind: 'text',
  maxLength: MAX_CAPTION_LENGTH,
  placeholderKey: 'widgets.placeholders.tagName',
});

export const captionVisibilityField = createField('style', 'isCaptionVisible', { kind: 'switch' });

export const textStyleFields = [
  createField('style', 'fontSize', {
    kind: 'optionalNumber',
    placeholderKey: 'widgets.placeholders.automatic',
  }),
  createColorField('textColor'),
];

export const cardFields = [
  captionField,
  ...textStyleFields,
  createColorField('backgroundColor'),
  createField('style', 'hasCard', { kind: 'switch' }),
  captionVisibilityField,
];

export const numberFormatFields = [
  createField('data', 'unit', {
    kind: 'text',
    maxLength: MAX_UNIT_LENGTH,
    placeholderKey: 'widgets.placeholders.tagUnit',
    isCompact: true,
  }),
  createField('data', 'decimals', { kind: 'number', isCompact: true }),
];

const RANGE_PROPS = ['min', 'max'] as const;

export const rangeFields = RANGE_PROPS.map((prop) =>
  createField('data', prop, { kind: 'number', isCompact: true }),
);

export function createOptionalRangeFields(placeholderKey: MessageKey): Field<'min' | 'max'>[] {
  return RANGE_PROPS.map((prop) =>
    createField('data', prop, { kind: 'optionalNumber', placeholderKey, isCompact: true }),
  );
}

export const thresholdsField = createField('data', 'thresholds', {
  kind: 'thresholds',
  maxCount: MAX_THRESHOLD_COUNT,
});

export const gaugeFields = [
  ...rangeFields,
  ...numberFormatFields,
  thresholdsField,
  createColorField('fillColor'),
];

export const onOffValueFields = (['onValue', 'offValue'] as const).map((prop) =>
  createField('data', prop, {
    kind: 'number',
    isCompact: true,
    isVisible: (_props, hasNumericTag) => hasNumericTag,
  }),
);

export const onOffColorFields = [createColorField('onColor'), createColorField('offColor')];

export const onOffFields = [
  ...onOffValueFields,
  ...(['onText', 'offText'] as const).map((prop) =>
    createField('data', prop, {
      kind: 'text',
      maxLength: MAX_STATE_TEXT_LENGTH,
      placeholderKey: 'widgets.placeholders.automatic',
      isCompact: true,
    }),
  ),
  ...onOffColorFields,
];

export const confirmationField = createField('data', 'requiresConfirmation', { kind: 'switch' });

export const rotationField = createField('style', 'rotation', {
  kind: 'choice',
  options: ([0, 90, 180, 270] as const).map((value) => ({
    value,
    labelKey: `widgets.options.degrees${value}`,
  })),
});
