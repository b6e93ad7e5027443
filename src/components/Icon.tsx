// A Material icon. It is decoration: the control around it carries the label.
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import type { Colors } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

export function Icon({ name, size = 22, color = 'primary' }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
