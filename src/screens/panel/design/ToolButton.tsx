// An icon over its label, for the toolbar, the palette and the layout tools.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';

export interface ToolButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  /** A toolbar button has no border; a tile is a larger bordered one. */
  variant?: 'toolbar' | 'outlined' | 'tile';
  isLabelHidden?: boolean;
  isActive?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
  onPress(): void;
}

export function ToolButton(props: ToolButtonProps): ReactElement {
  const { icon, label, variant = 'outlined', isLabelHidden, isActive, badgeCount = 0 } = props;
  const styles = useStyles();
  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      aria-selected={isActive}
      isDisabled={props.isDisabled}
      hitSlop={spacing.xs}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        variant !== 'toolbar' && styles.outlined,
        variant === 'tile' && styles.tile,
        isActive && styles.active,
      ]}
    >
      <View>
        <Icon name={icon} size={variant === 'outlined' ? 22 : 24} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText
              variant="label"
              color="onAccent"
              maxFontSizeMultiplier={1}
              style={styles.badgeText}
            >
              {badgeCount > 99 ? '99+' : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      {!isLabelHidden && (
        <AppText
          variant="label"
          numberOfLines={variant !== 'toolbar' && label.includes(' ') ? 2 : 1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: 2,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, paddingVertical: 6 },
  tile: { minHeight: 66, gap: spacing.xs },
  active: { backgroundColor: colors.primarySoft },
  label: { textAlign: 'center', fontSize: 11.5 },
  badge: {
    position: 'absolute',
    top: -4,
    left: 16,
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  badgeText: { fontSize: 10, textAlign: 'center' },
}));
