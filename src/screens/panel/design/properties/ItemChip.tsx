// One item of a list property, or the chip that adds one.
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Icon, type IconName } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../../theme/tokens';
import { createThemedStyles } from '../../../../theme/useTheme';

interface ItemChipProps {
  label: string;
  accessibilityLabel?: string;
  color?: string;
  icon?: IconName;
  /** A second button at the end of the chip. */
  action?: ReactNode;
  onPress(): void;
}

export function ItemChip({
  label,
  accessibilityLabel = label,
  color,
  icon,
  action,
  onPress,
}: ItemChipProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.chip, color !== undefined && { backgroundColor: `${color}26` }]}>
      <Touchable
        label={accessibilityLabel}
        onPress={() => onPress()}
        style={[styles.target, Boolean(action) && styles.beforeAction]}
      >
        {color !== undefined && <View style={[styles.dot, { backgroundColor: color }]} />}
        {icon && <Icon name={icon} size={16} />}
        <AppText variant="label" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: radius.field,
    backgroundColor: colors.inset,
  },
  target: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  beforeAction: { paddingRight: 0 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1 },
}));
