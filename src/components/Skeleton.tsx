// Pulsing blocks in the place of rows or cards that are loading.
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';

interface SkeletonProps {
  blockCount?: number;
  blockHeight?: number;
}

export function Skeleton({ blockCount = 4, blockHeight = 60 }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.4, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('app.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: blockCount }, (_, index) => (
        <View key={index} style={[styles.block, { height: blockHeight }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.md },
  block: { borderRadius: radius.card, backgroundColor: colors.border },
}));
