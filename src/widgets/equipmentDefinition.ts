// The definition that the pump, motor, fan and valve share: they differ only in their drawing.
import { z } from 'zod';
import { createValueBinding, faultBinding, ON_OFF_KINDS } from './bindingDefinitions';
import {
  captionField,
  captionVisibilityField,
  onOffFields,
  rotationField,
  textStyleFields,
} from './propertyFields';
import {
  areOnOffValuesDistinct,
  captionProps,
  ON_OFF_RULE,
  onOffProps,
  rotationProps,
  textStyleProps,
} from './propSchemas';
import { defineWidget, type WidgetDefinition } from './widgetDefinition';

const propsSchema = z
  .object({ ...captionProps, ...textStyleProps, ...onOffProps, ...rotationProps })
  .refine(areOnOffValuesDistinct, ON_OFF_RULE);

export type EquipmentProps = z.infer<typeof propsSchema>;

export function defineEquipment(
  type: 'pump' | 'motor' | 'fan' | 'valve',
  icon: string,
): WidgetDefinition<EquipmentProps> {
  return defineWidget(propsSchema, {
    nameKey: `widgets.names.${type}`,
    shortNameKey: `widgets.names.${type}`,
    icon,
    group: 'symbols',
    defaultSize: { w: 80, h: 80 },
    minSize: { w: 24, h: 24 },
    bindings: [createValueBinding(ON_OFF_KINDS), faultBinding],
    fields: [
      captionField,
      rotationField,
      ...onOffFields,
      ...textStyleFields,
      captionVisibilityField,
    ],
  });
}
