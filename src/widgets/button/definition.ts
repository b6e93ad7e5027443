// A push button: momentary, toggle or set.
import { z } from 'zod';
import { numberSchema } from '../../domain/fieldSchemas';
import { createControlBindings, ON_OFF_KINDS } from '../bindingDefinitions';
import { convertStateValue, resolveToggleAction } from '../onOffState';
import {
  confirmationField,
  createColorField,
  createField,
  createOptions,
  onOffValueFields,
  textStyleFields,
} from '../propertyFields';
import {
  areOnOffValuesDistinct,
  controlProps,
  createTextSchema,
  MAX_CAPTION_LENGTH,
  ON_OFF_RULE,
  onOffValueProps,
  optionalColorSchema,
  textStyleProps,
} from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const propsSchema = z
  .object({
    text: createTextSchema(MAX_CAPTION_LENGTH),
    buttonMode: z.enum(['momentary', 'toggle', 'set']).default('set'),
    setValue: numberSchema.default(1),
    variant: z.enum(['filled', 'outlined']).default('filled'),
    fillColor: optionalColorSchema,
    ...onOffValueProps,
    ...textStyleProps,
    ...controlProps,
  })
  .refine(areOnOffValuesDistinct, ON_OFF_RULE);

export type ButtonProps = z.infer<typeof propsSchema>;

export const buttonDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.button',
  shortNameKey: 'widgets.names.button',
  icon: 'smart-button',
  group: 'widgets',
  defaultSize: { w: 112, h: 48 },
  minSize: { w: 32, h: 24 },
  bindings: createControlBindings(ON_OFF_KINDS),
  fields: [
    createField('data', 'text', {
      kind: 'text',
      maxLength: MAX_CAPTION_LENGTH,
      placeholderKey: 'widgets.placeholders.tagName',
    }),
    createField('data', 'buttonMode', {
      kind: 'choice',
      options: [
        ...createOptions('set', 'toggle'),
        {
          value: 'momentary',
          labelKey: 'widgets.options.momentary',
          warningKey: 'widgets.help.momentary',
        },
      ],
    }),
    {
      ...createField('data', 'setValue', { kind: 'number', helpKey: 'widgets.help.setValue' }),
      isVisible: (props) => props.buttonMode === 'set',
    },
    ...onOffValueFields.map((field) => ({
      ...field,
      isVisible: (props: ButtonProps, hasNumericTag: boolean) =>
        props.buttonMode === 'toggle' && hasNumericTag,
    })),
    confirmationField,
    createField('style', 'variant', {
      kind: 'choice',
      options: createOptions('filled', 'outlined'),
    }),
    createColorField('fillColor'),
    ...textStyleFields,
  ],
  resolveAction({ props }, input) {
    if (props.buttonMode === 'momentary') return { kind: 'momentary' };
    if (props.buttonMode === 'toggle') return resolveToggleAction(props, input);
    return { kind: 'write', value: convertStateValue(props.setValue, input.writeKind) };
  },
});
