// A titled card whose children are rows, with a line between them.
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Card } from './Card';

interface CardSectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function CardSection({ title, footnote, children }: CardSectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="label" color="secondaryText">
          {title}
        </AppText>
      )}
      <Card>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key} style={index > 0 && styles.separated}>
              {row}
            </View>
          ))}
      </Card>
      {footnote && (
        <AppText variant="caption" color="secondaryText">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: spacing.sm },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
}));
