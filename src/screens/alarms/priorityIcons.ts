// Each priority has its own shape as well as its own color, as on the widgets.
import type { IconName } from '../../components/Icon';
import type { Alarm } from '../../domain/alarm';
import type { Colors } from '../../theme/tokens';

export interface ColoredIcon {
  name: IconName;
  color: keyof Colors;
}

export const PRIORITY_ICONS: Record<Alarm['priority'], ColoredIcon> = {
  high: { name: 'dangerous', color: 'danger' },
  medium: { name: 'warning', color: 'warning' },
  low: { name: 'info', color: 'selection' },
};
