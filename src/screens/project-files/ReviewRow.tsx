// One host or write target of a review. Nothing in it is shortened.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon, type IconName } from '../../components/Icon';
import { spacing } from '../../theme/tokens';

export interface ReviewRowProps {
  /** On the first row of a group. */
  heading?: string;
  icon: IconName;
  title: string;
  lines: string[];
  badges: string[];
}

export function ReviewRow({ heading, icon, title, lines, badges }: ReviewRowProps): ReactElement {
  return (
    <View style={styles.item}>
      {heading && (
        <AppText role="heading" variant="label" color="secondaryText" style={styles.heading}>
          {heading}
        </AppText>
      )}
      <View style={styles.row}>
        <Icon name={icon} color="primary" />
        <View style={styles.texts}>
          <AppText variant="rowTitle">{title}</AppText>
          {lines.map((line, index) => (
            <AppText key={line} variant={index === 0 ? 'body' : 'caption'} color="secondaryText">
              {line}
            </AppText>
          ))}
          {badges.length > 0 && (
            <View style={styles.badges}>
              {badges.map((label) => (
                <Badge key={label} tone="warning" label={label} />
              ))}
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
  heading: { marginTop: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
