// A short status or category.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { TONE_COLORS, type Tone } from './tone';

interface BadgeProps {
  label: string;
  tone?: Tone;
  hasDot?: boolean;
}

export function Badge({ label, tone = 'neutral', hasDot = false }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, text, dot } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[dot] }]} />}
      <AppText variant="label" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
  label: { flexShrink: 1 },
});
