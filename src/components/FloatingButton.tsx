// A list's main action, within reach of the thumb.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';
import { Button } from './Button';
import type { IconName } from './Icon';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 120;

interface FloatingButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  isAboveTabBar?: boolean;
}

export function FloatingButton({
  label,
  onPress,
  icon = 'add',
  isAboveTabBar = false,
}: FloatingButtonProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottom = spacing.lg + (isAboveTabBar ? 0 : insets.bottom);
  return <Button label={label} icon={icon} onPress={onPress} style={[styles.button, { bottom }]} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    minHeight: 52,
    paddingHorizontal: 20,
    borderRadius: 16,
    boxShadow: '0 4px 12px rgba(15, 23, 42, 0.25)',
  },
});
