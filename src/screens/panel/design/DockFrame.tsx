// The surface of the dock: a pane beside the canvas, or a bottom sheet without a backdrop.
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOP_BAR_HEIGHT } from '../../../components/TopBar';
import { useObservable } from '../../../hooks/useObservable';
import { radius, spacing } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import type { DesignerProps } from './designer';
import { SIDE_DOCK_WIDTHS, TOOLBAR_HEIGHT, type DesignerLayout } from './designerLayout';

const MAX_HEIGHT = 372;
const HEIGHT_FRACTION = 0.48;
const EXPANDED_HEIGHT_FRACTION = 0.68;
const SWIPE_DISTANCE = 24;

export function DockFrame({
  designer: { ui, viewportController },
  layout,
  children,
}: DesignerProps & { layout: DesignerLayout; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, right, bottom } = useSafeAreaInsets();
  const canvasHeight = useObservable(viewportController.canvasSize).h;
  const isSheet = layout === 'portrait';
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [isExpanded, setIsExpanded] = useState(false);
  const preferredHeight = isExpanded
    ? windowHeight * EXPANDED_HEIGHT_FRACTION
    : Math.min(MAX_HEIGHT + bottom, windowHeight * HEIGHT_FRACTION);
  const height = Math.min(preferredHeight, windowHeight - keyboardHeight - top - TOP_BAR_HEIGHT);

  const coveredHeight = height + keyboardHeight - TOOLBAR_HEIGHT - bottom;
  useEffect(() => {
    if (!isSheet) return;
    ui.coveredInsets.set({ bottom: coveredHeight });
    return () => ui.coveredInsets.set({});
  }, [ui, isSheet, coveredHeight]);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .onEnd(({ translationY }) => {
      if (Math.abs(translationY) < SWIPE_DISTANCE) return;
      if (translationY > 0 && !isExpanded) ui.dock.set(null);
      else setIsExpanded(translationY < 0);
    });

  const style = isSheet
    ? [styles.sheet, { height }]
    : [
        styles.sidePane,
        {
          width: SIDE_DOCK_WIDTHS[layout] + right,
          height: canvasHeight,
          paddingRight: right,
          bottom: layout === 'tablet' ? TOOLBAR_HEIGHT + bottom : 0,
        },
      ];

  return (
    <KeyboardStickyView enabled={isSheet} style={style}>
      {children}
      {isSheet && (
        <GestureDetector gesture={swipeGesture}>
          <View collapsable={false} style={styles.handleTarget}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
      )}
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
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: '0 -4px 16px rgba(15, 23, 42, 0.16)',
  },
  sidePane: {
    position: 'absolute',
    right: 0,
    paddingTop: spacing.sm,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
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
