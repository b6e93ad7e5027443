// Shows the latest toast under the top bar, above any sheet. It never takes a touch.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAppServices } from '../hooks/useAppServices';
import { radius, spacing } from '../theme/tokens';
import { darkTheme, ThemeContext } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Clears a top bar that has a chip row. */
const TOP_OFFSET = 118;

const TOAST_ICONS = {
  info: { name: 'info', color: 'primary' },
  success: { name: 'check-circle', color: 'success' },
  warning: { name: 'warning', color: 'warning' },
  danger: { name: 'error', color: 'danger' },
} as const;

export function ToastHost(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const toast = useStore(useAppServices().feedback.store, (state) => state.toast);
  if (!toast) return null;
  return (
    <ThemeContext value={darkTheme}>
      <View style={[styles.container, { top: top + TOP_OFFSET }]}>
        <View role="alert" aria-live="polite" style={styles.toast}>
          <Icon size={20} {...TOAST_ICONS[toast.tone]} />
          <AppText style={styles.text}>{toast.text}</AppText>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: darkTheme.colors.inset,
    boxShadow: '0 6px 20px rgba(2, 6, 23, 0.35)',
  },
  text: { flexShrink: 1 },
});
