// A bordered surface.
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';

interface CardProps extends ViewProps {
  isPadded?: boolean;
}

export function Card({ isPadded = false, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: 14, gap: spacing.md },
}));
