// A labelled button.
import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, type Colors } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface VariantColors {
  text: keyof Colors;
  background?: keyof Colors;
  border?: keyof Colors;
}

const VARIANTS = {
  primary: { text: 'onPrimary', background: 'primary' },
  secondary: { text: 'primary', background: 'surface', border: 'fieldBorder' },
  danger: { text: 'surface', background: 'dangerText' },
  plain: { text: 'primary' },
  plainDanger: { text: 'dangerText' },
  /** The two pill shapes of the top bar. */
  accent: { text: 'onAccent', background: 'accent' },
  topBar: { text: 'onTopBar', background: 'topBarButton' },
} satisfies Record<string, VariantColors>;

export interface ButtonProps {
  label: string;
  /** For a label that repeats on a screen, such as "Run" on each card. */
  accessibilityLabel?: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, background, border }: VariantColors = VARIANTS[variant];
  const isPending = useRef(false);

  // Two taps that queued up behind a busy JavaScript thread arrive before the next render.
  function handlePress(): void {
    if (isBusy || isPending.current) return;
    const result = onPress();
    isPending.current = true;
    void Promise.resolve(result).finally(() => {
      isPending.current = false;
    });
  }

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={handlePress}
      isDisabled={isDisabled}
      aria-busy={isBusy}
      style={[
        styles.button,
        (variant === 'accent' || variant === 'topBar') && styles.pill,
        background ? { backgroundColor: colors[background] } : styles.plain,
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[text]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={text} />}
      <AppText variant="rowTitle" color={text} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  plain: { paddingHorizontal: spacing.xs },
  pill: { minHeight: MIN_TOUCH_SIZE, borderRadius: radius.round, paddingHorizontal: 14 },
  label: { flexShrink: 1, textAlign: 'center' },
});
