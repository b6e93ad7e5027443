// A row of positions, such as Hand-Off-Auto, each of which writes its value.
import { z } from 'zod';
import { clamp } from '../../domain/geometry';
import { createControlBindings } from '../bindingDefinitions';
import { convertStateValue, UNKNOWN_STATE_REFUSAL } from '../onOffState';
import { cardFields, confirmationField, createField } from '../propertyFields';
import { cardProps, controlProps, createStatesSchema } from '../propSchemas';
import { defineWidget } from '../widgetDefinition';

const MIN_STATE_COUNT = 2;
const MAX_STATE_COUNT = 6;

/** From each side of the widget to the row of segments, in panel pixels. */
export const SEGMENT_INSET = 8;

const propsSchema = z.object({
  ...cardProps,
  states: createStatesSchema(MIN_STATE_COUNT, MAX_STATE_COUNT),
  ...controlProps,
});

export const selectorDefinition = defineWidget(propsSchema, {
  nameKey: 'widgets.names.selector',
  shortNameKey: 'widgets.names.selector',
  icon: 'view-week',
  group: 'widgets',
  defaultSize: { w: 240, h: 80 },
  minSize: { w: 96, h: 32 },
  bindings: createControlBindings(['number', 'boolean']),
  fields: [
    createField('data', 'states', {
      kind: 'states',
      minCount: MIN_STATE_COUNT,
      maxCount: MAX_STATE_COUNT,
    }),
    ...cardFields,
    confirmationField,
  ],
  createInitialProps: (translate) => ({
    states: [
      { value: 1, text: translate('widgets.states.hand') },
      { value: 0, text: translate('widgets.states.off') },
      { value: 2, text: translate('widgets.states.auto') },
    ],
  }),
  resolveAction({ w, props: { states } }, { point, value, writeKind }) {
    // Hatched, the selector shows no segments to aim at.
    if (!value || value.quality === 'Bad') return UNKNOWN_STATE_REFUSAL;
    const fraction = (point.x - SEGMENT_INSET) / (w - 2 * SEGMENT_INSET);
    const index = clamp(Math.floor(fraction * states.length), 0, states.length - 1);
    const state = states[index];
    if (!state) throw new RangeError(`index must be in 0..${states.length - 1}, received ${index}`);
    return { kind: 'write', value: convertStateValue(state.value, writeKind) };
  },
});
