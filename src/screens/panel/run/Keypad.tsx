// The number keys. System keyboards differ in whether they have a minus or a decimal separator.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useLocale } from '../../../hooks/useLocale';
import { fonts, MIN_TOUCH_SIZE, radius, spacing } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import { KEYPAD_ROWS, type KeypadKey } from './applyKeypadKey';

interface KeypadProps {
  isCompact: boolean;
  onKey(key: KeypadKey): void;
}

export function Keypad({ isCompact, onKey }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const styles = useStyles();
  const labels: Partial<Record<KeypadKey, string>> = {
    '±': t('run.entry.changeSign'),
    '.': t('run.entry.decimalSeparator'),
  };
  return (
    <View style={styles.rows}>
      {KEYPAD_ROWS.map((keys) => (
        <View key={keys[0]} style={styles.row}>
          {keys.map((key) => (
            <Touchable
              key={key}
              label={labels[key] ?? key}
              onPress={() => onKey(key)}
              style={[styles.key, isCompact && styles.compactKey]}
            >
              <AppText maxFontSizeMultiplier={1.3} style={styles.keyText}>
                {key === '.' ? decimalSeparator : key}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  compactKey: { height: MIN_TOUCH_SIZE },
  keyText: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28 },
}));
