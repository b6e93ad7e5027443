// The scrolling body of a form or settings screen. It keeps the focused field above the keyboard.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';
import { BottomBar } from './BottomBar';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';

// Room for the bottom bar and the field's error text.
const FOCUSED_FIELD_CLEARANCE = 120;

interface ScrollBodyProps {
  children: ReactNode;
  footer?: ReactNode;
  hasFloatingButton?: boolean;
}

export function ScrollBody({ children, footer, hasFloatingButton }: ScrollBodyProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.xl + bottom;
  const bottomOffset = useIsShortWindow() ? spacing.sm : FOCUSED_FIELD_CLEARANCE;
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={bottomOffset}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && <BottomBar>{footer}</BottomBar>}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    padding: spacing.lg,
    gap: spacing.lg,
  },
});
