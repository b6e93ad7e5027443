// A bottom sheet without a backdrop: the canvas above it stays in use.
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import type { DesignerProps } from './designer';
import { TOOLBAR_HEIGHT } from './DesignToolbar';

const MAX_HEIGHT = 372;
const HEIGHT_FRACTION = 0.48;
const EXPANDED_HEIGHT_FRACTION = 0.68;
const TOP_BAR_HEIGHT = 60;
const SWIPE_DISTANCE = 24;

export function DockSheet({
  designer: { ui },
  children,
}: DesignerProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [isExpanded, setIsExpanded] = useState(false);
  const preferredHeight = isExpanded
    ? windowHeight * EXPANDED_HEIGHT_FRACTION
    : Math.min(MAX_HEIGHT + bottom, windowHeight * HEIGHT_FRACTION);
  const height = Math.min(preferredHeight, windowHeight - keyboardHeight - top - TOP_BAR_HEIGHT);

  const coveredHeight = height + keyboardHeight - TOOLBAR_HEIGHT - bottom;
  useEffect(() => {
    ui.coveredInsets.set({ bottom: coveredHeight });
    return () => ui.coveredInsets.set({});
  }, [ui, coveredHeight]);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationY }) => {
      if (Math.abs(translationY) < SWIPE_DISTANCE) return;
      if (translationY > 0 && !isExpanded) ui.dock.set(null);
      else setIsExpanded(translationY < 0);
    });

  return (
    <KeyboardStickyView style={[styles.sheet, { height }]}>
      {children}
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={styles.handleTarget}>
          <View style={styles.handle} />
        </View>
      </GestureDetector>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: '0 -4px 16px rgba(15, 23, 42, 0.16)',
  },
  // It covers the title too, but not the buttons at the right.
  handleTarget: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 140,
    height: 60,
    paddingTop: spacing.sm,
    paddingLeft: 140,
    alignItems: 'center',
  },
  handle: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.fieldBorder },
}));
