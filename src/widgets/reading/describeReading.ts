// A reading in words, for the screen and for screen readers.
import { formatNumber } from '../../domain/formatNumber';
import type { DisplayValue } from '../../runtime/tagValue';
import type { Widget } from '../definitions';
import { getOnOffState, type OnOffState } from '../onOffState';
import type { OnOffValues, WidgetState } from '../propSchemas';
import type { Translate } from '../WidgetDataSource';
import type { WidgetReading } from './readWidget';

export function findState(
  states: readonly WidgetState[],
  value: DisplayValue | null,
): WidgetState | undefined {
  return value === null ? undefined : states.find((state) => state.value === Number(value));
}

/** Only a Good value may look on or off. */
export function getDrawnState({ quality, value }: WidgetReading, props: OnOffValues): OnOffState {
  return quality === 'Good' && value !== null ? getOnOffState(value, props) : 'neither';
}

function describeOnOff(widget: Widget, state: 'on' | 'off', translate: Translate): string {
  const { type, props } = widget;
  const ownText = 'onText' in props ? props[`${state}Text`] : '';
  const valveState = state === 'on' ? 'open' : 'closed';
  return ownText || translate(`widgets.states.${type === 'valve' ? valveState : state}`);
}

/** The value without its unit. Empty if the widget shows none. */
export function describeValue(
  widget: Widget,
  { quality, value }: WidgetReading,
  translate: Translate,
  decimalSeparator: string,
): string {
  const { props } = widget;
  if (value === null) return '';
  if (typeof value === 'string') return value;
  if ('decimals' in props) return formatNumber(Number(value), props.decimals, decimalSeparator);
  if ('buttonMode' in props && props.buttonMode !== 'toggle') return '';

  const onOffState = 'onValue' in props ? getOnOffState(value, props) : 'neither';
  if (onOffState !== 'neither') {
    return describeOnOff(widget, onOffState, translate) + (quality === 'Good' ? '' : '?');
  }
  const stateText = 'states' in props && findState(props.states, value)?.text;
  return stateText || formatNumber(Number(value), undefined, decimalSeparator);
}

/** Such as "Flow: 126.5 m³/h, uncertain". */
export function createAccessibilityLabel(
  name: string,
  valueWithUnit: string,
  reading: WidgetReading,
  translate: Translate,
): string {
  const { quality, fault, isPending, isDisabled, alarmPriority, threshold } = reading;
  const details = [
    quality === 'Bad' ? translate('widgets.status.bad') : valueWithUnit,
    quality === 'Uncertain' && translate('widgets.status.uncertain'),
    threshold && translate(`widgets.status.${threshold.direction}`),
    fault && translate(`widgets.status.fault.${fault}`),
    alarmPriority && translate(`widgets.status.alarm.${alarmPriority}`),
    isPending && translate('widgets.status.pending'),
    isDisabled && translate('widgets.status.disabled'),
  ].filter(Boolean);
  return details.length > 0 ? `${name}: ${details.join(', ')}` : name;
}
