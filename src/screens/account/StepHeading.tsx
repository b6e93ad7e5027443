// The icon, title and explanation above an account form.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { spacing } from '../../theme/tokens';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  text: string;
}

export function StepHeading({ icon, title, text }: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <IconTile name={icon} />
        <AppText role="heading" variant="screenTitle" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="secondaryText">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, marginTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
