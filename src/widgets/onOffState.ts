// How a value reads as on or off, and what a toggle writes.
import type { DisplayValue } from '../runtime/tagValue';
import type { OnOffValues } from './propSchemas';
import type { ControlAction, ControlInput, DataKind } from './widgetDefinition';

export type OnOffState = 'on' | 'off' | 'neither';

export const UNKNOWN_STATE_REFUSAL: ControlAction = {
  kind: 'refuse',
  reason: { key: 'widgets.refusals.stateUnknown' },
};

export function getOnOffState(value: DisplayValue, { onValue, offValue }: OnOffValues): OnOffState {
  if (value === true || value === onValue) return 'on';
  return value === false || value === offValue ? 'off' : 'neither';
}

/** A value other than 0 or 1 stays a number, which a Bool tag refuses: Auto (2) is not Hand (1). */
export function convertStateValue(value: number, writeKind?: DataKind): boolean | number {
  return writeKind === 'boolean' && (value === 0 || value === 1) ? value === 1 : value;
}

/** Only a Good value that is on or off has an inverse. */
export function resolveToggleAction(
  props: OnOffValues,
  { value, writeKind }: ControlInput,
): ControlAction {
  if (value?.quality !== 'Good') return UNKNOWN_STATE_REFUSAL;
  const state = getOnOffState(value.value, props);
  if (state === 'neither') {
    const params = { value: typeof value.value === 'number' ? value.value : String(value.value) };
    return { kind: 'refuse', reason: { key: 'widgets.refusals.neitherOnNorOff', params } };
  }
  if (writeKind === 'boolean') return { kind: 'toggle', value: state === 'off' };
  return { kind: 'toggle', value: state === 'off' ? props.onValue : props.offValue };
}
