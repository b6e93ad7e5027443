// A setting that is on or off. The whole row is the switch.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface SwitchFieldProps {
  label: string;
  help?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
  /** Adds the padding of a ListRow. */
  isInCard?: boolean;
}

export function SwitchField(props: SwitchFieldProps): ReactElement {
  const { label, help, icon, value, onChange, isDisabled, isInCard } = props;
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, { duration: 120 }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={help}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, isInCard && styles.inCard]}
    >
      {icon && <Icon name={icon} />}
      <View style={styles.texts}>
        <AppText variant="rowTitle">{label}</AppText>
        {help ? (
          <AppText variant="caption" color="secondaryText">
            {help}
          </AppText>
        ) : null}
      </View>
      <View
        style={[styles.track, { backgroundColor: value ? colors.primary : colors.fieldBorder }]}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  inCard: { minHeight: 52, paddingHorizontal: 14, paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
  track: { width: 50, padding: 3, borderRadius: 15 },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: '#ffffff' },
});
