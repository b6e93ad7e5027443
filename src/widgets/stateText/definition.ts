// A value shown as the text and color of its state.
import { z } from 'zod';
import { createValueBinding } from '../bindingDefinitions';
import { cardFields, createField } from '../propertyFields';
import { cardProps, createStatesSchema } from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const MAX_STATE_COUNT = 32;

const propsSchema = z.object({ ...cardProps, states: createStatesSchema(1, MAX_STATE_COUNT) });

export const stateTextDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.stateText',
  shortNameKey: 'widgets.names.stateText',
  icon: 'label',
  group: 'widgets',
  defaultSize: { w: 176, h: 72 },
  minSize: { w: 40, h: 24 },
  bindings: [createValueBinding(['number', 'boolean'])],
  fields: [
    createField('data', 'states', { kind: 'states', minCount: 1, maxCount: MAX_STATE_COUNT }),
    ...cardFields,
  ],
  createInitialProps: (translate) => ({
    states: [
      { value: 0, text: translate('widgets.states.stopped') },
      { value: 1, text: translate('widgets.states.running'), color: '#3a6ba3' },
      { value: 2, text: translate('widgets.states.fault'), color: '#ef4444' },
    ],
  }),
});
