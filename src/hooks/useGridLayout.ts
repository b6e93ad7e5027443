// Columns of equal cards that fill the width of the screen.
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';

export interface GridLayout {
  columnCount: number;
  cardWidth: number;
}

export function useGridLayout(minCardWidth: number): GridLayout {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right - 2 * spacing.lg + spacing.md;
  const columnCount = Math.max(1, Math.floor(width / (minCardWidth + spacing.md)));
  return { columnCount, cardWidth: Math.floor(width / columnCount) - spacing.md };
}
