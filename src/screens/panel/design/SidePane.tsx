// A pane beside the canvas.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';

interface SidePaneProps {
  side: 'left' | 'right';
  width: number;
  children: ReactNode;
}

export function SidePane({ side, width, children }: SidePaneProps): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const sideStyle =
    side === 'left'
      ? { paddingLeft: insets.left, borderRightWidth: 1 }
      : { paddingRight: insets.right, borderLeftWidth: 1 };
  return <View style={[styles.pane, sideStyle, { width: width + insets[side] }]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  pane: { paddingTop: spacing.sm, borderColor: colors.border, backgroundColor: colors.surface },
}));
