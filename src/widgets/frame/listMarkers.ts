// The icons in a widget's corner, which say with a shape what a color or dimming alone would.
import type { IconName } from '../../components/Icon';
import type { Palette } from '../drawing/palette';
import type { WidgetReading } from '../reading/readWidget';

export interface Marker {
  name: IconName;
  color: string;
}

export function getAlarmMarker({ alarmPriority }: WidgetReading, palette: Palette): Marker | null {
  if (!alarmPriority) return null;
  if (alarmPriority === 'high') return { name: 'dangerous', color: palette.danger };
  if (alarmPriority === 'medium') return { name: 'warning', color: palette.warning };
  return { name: 'info', color: palette.info };
}

/** From right to left. */
export function listMarkers(reading: WidgetReading, palette: Palette): Marker[] {
  const { quality, threshold, fault, isPending, isDisabled } = reading;
  const markers: Marker[] = [];
  const alarmMarker = getAlarmMarker(reading, palette);
  if (alarmMarker) {
    markers.push(alarmMarker);
  } else if (fault === 'active') {
    markers.push({ name: 'error', color: palette.danger });
  } else if (threshold) {
    const name = threshold.direction === 'above' ? 'arrow-upward' : 'arrow-downward';
    markers.push({ name, color: threshold.color });
  }
  const color = palette.caption;
  if (quality === 'Uncertain') markers.push({ name: 'schedule', color });
  if (quality === 'Good' && fault === 'unknown') markers.push({ name: 'help', color });
  if (isPending) markers.push({ name: 'hourglass-top', color: palette.fill });
  if (isDisabled) markers.push({ name: 'lock', color });
  return markers;
}
