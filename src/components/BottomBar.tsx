// The actions at the bottom of a screen. They ride on top of the keyboard.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';

export function BottomBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // In a short window, the bar would cover the little that the keyboard leaves of the form.
  const isSticky = !useIsShortWindow();
  const styles = useStyles();
  return (
    <KeyboardStickyView enabled={isSticky} offset={{ opened: bottom }}>
      <View style={[styles.bar, { paddingBottom: bottom }]}>
        <View style={styles.content}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
}));
