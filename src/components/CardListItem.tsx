// One row of a virtualized list, drawn so that the rows together look like one card.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';

interface CardListItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

export function CardListItem({ index, itemCount, children }: CardListItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.item, index === 0 && styles.first, index === itemCount - 1 && styles.last]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
