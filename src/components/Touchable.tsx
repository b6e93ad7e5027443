// The base of everything that can be tapped: it has a label, a role and a pressed look.
import { createPressable } from '@gluestack-ui/core/pressable/creator';
import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const AccessiblePressable = createPressable({ Root: Pressable });

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'disabled'> {
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  label,
  isDisabled = false,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <AccessiblePressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
