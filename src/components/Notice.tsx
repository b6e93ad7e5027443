// A tinted message inside a screen, card or sheet, with an optional next step.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tone';
import { Touchable } from './Touchable';

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Notice({ text, title, tone = 'info', icon, action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { background, text: textColor } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} size={20} color={textColor} />}
      <View style={styles.content}>
        {title && (
          <AppText color={textColor} style={styles.strong}>
            {title}
          </AppText>
        )}
        <AppText color={textColor}>{text}</AppText>
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <AppText color={textColor} style={styles.strong}>
              {action.label}
            </AppText>
            <Icon name="chevron-right" size={18} color={textColor} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
  },
  content: { flex: 1 },
  strong: { fontFamily: fonts.semibold },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -spacing.md,
  },
});
