// A pipe, colored while its tag is on. A straight one runs along the longer side of the widget.
import { z } from 'zod';
import { createIntegerSchema } from '../../domain/fieldSchemas';
import { createValueBinding, faultBinding, ON_OFF_KINDS } from '../bindingDefinitions';
import {
  createField,
  createOptions,
  onOffColorFields,
  onOffValueFields,
  rotationField,
} from '../propertyFields';
import {
  areOnOffValuesDistinct,
  ON_OFF_RULE,
  onOffValueProps,
  optionalColorSchema,
  rotationProps,
} from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const propsSchema = z
  .object({
    shape: z.enum(['straight', 'elbow', 'tee', 'offset', 'bypass']).default('straight'),
    thickness: createIntegerSchema(1, 64, 'widgets.rules.thickness').default(6),
    ...rotationProps,
    ...onOffValueProps,
    onColor: optionalColorSchema,
    offColor: optionalColorSchema,
  })
  .refine(areOnOffValuesDistinct, ON_OFF_RULE);

export type PipeProps = z.infer<typeof propsSchema>;

export const pipeDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.pipe',
  shortNameKey: 'widgets.names.pipe',
  icon: 'turn-right',
  group: 'symbols',
  defaultSize: { w: 96, h: 16 },
  minSize: { w: 8, h: 8 },
  bindings: [
    { ...createValueBinding(ON_OFF_KINDS), isRequired: false, helpKey: 'widgets.help.pipe' },
    faultBinding,
  ],
  fields: [
    ...onOffValueFields,
    createField('style', 'shape', {
      kind: 'choice',
      options: createOptions('straight', 'elbow', 'tee', 'offset', 'bypass'),
    }),
    { ...rotationField, isVisible: (props) => props.shape !== 'straight' },
    createField('style', 'thickness', { kind: 'number' }),
    ...onOffColorFields,
  ],
});
