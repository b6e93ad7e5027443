// Enters a number and shows what would be written. Nothing is sent before "Write".
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { parseNumber } from '../../../domain/parseNumber';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import { useLocale } from '../../../hooks/useLocale';
import { fonts, radius, spacing } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import { getWidgetUnit } from '../../../widgets/widgetOperations';
import { applyKeypadKey, type KeypadKey } from './applyKeypadKey';
import { Keypad } from './Keypad';
import { useEntryStatus, type EntrySheetProps } from './useEntryStatus';
import { useFormatControlValue } from './useFormatControlValue';

/** Below this window height, the keys go beside the display. */
const MIN_STACKED_HEIGHT = 560;

export function KeypadForm({ entry, commands }: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const formatMessage = useFormatMessage();
  const formatValue = useFormatControlValue(entry);
  const { blockText, isPending } = useEntryStatus({ entry, commands });
  const isSideBySide = useWindowDimensions().height < MIN_STACKED_HEIGHT;
  const styles = useStyles();
  const [text, setText] = useState('');

  const value = parseNumber(text);
  const check = value === null ? null : commands.checkEntry(entry, value);
  const error = check && !check.isAllowed ? formatMessage(check.reason) : blockText;
  const adjustment =
    check?.isAllowed && check.adjustment !== 'none'
      ? t(`run.entry.${check.adjustment}`, { value: formatValue(check.value) })
      : undefined;
  const displayedText = text.replace('.', decimalSeparator);
  const pressKey = (key: KeypadKey): void => setText((previous) => applyKeypadKey(previous, key));
  const keypad = <Keypad isCompact={isSideBySide} onKey={pressKey} />;

  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <View
          accessible
          aria-label={t('run.entry.newValueLabel', { value: displayedText })}
          style={[styles.display, error !== undefined && styles.invalid]}
        >
          <AppText
            numberOfLines={1}
            adjustsFontSizeToFit
            color={text ? 'text' : 'secondaryText'}
            style={text ? styles.number : styles.placeholder}
          >
            {displayedText || t('run.entry.newValue')}
          </AppText>
          <AppText color="secondaryText" style={styles.unit}>
            {getWidgetUnit(entry.widget, entry.tag.unit)}
          </AppText>
        </View>
        <AppText
          aria-live="polite"
          color={error ? 'dangerText' : 'warningText'}
          style={[styles.message, isSideBySide && styles.fill]}
        >
          {error ?? adjustment}
        </AppText>
        {!isSideBySide && keypad}
        <View style={styles.actions}>
          <Touchable
            label={t('run.entry.backspace')}
            onPress={() => pressKey('backspace')}
            onLongPress={() => setText('')}
            style={styles.backspace}
          >
            <Icon name="backspace" />
          </Touchable>
          <Button
            label={t('run.entry.write')}
            isDisabled={!check?.isAllowed}
            isBusy={isPending}
            onPress={() => value !== null && void commands.submitEntry(entry, value)}
            style={styles.write}
          />
        </View>
      </View>
      {isSideBySide && <View style={styles.fill}>{keypad}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1, gap: spacing.sm },
  fill: { flex: 1 },
  display: {
    height: 58,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    borderWidth: 2,
    borderRadius: radius.field,
    borderColor: colors.primary,
  },
  invalid: { borderColor: colors.dangerText },
  number: {
    flexShrink: 1,
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 36,
    fontVariant: ['tabular-nums'],
  },
  placeholder: { flex: 1, fontSize: 16 },
  unit: { fontSize: 16 },
  message: { minHeight: 20, fontSize: 13 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  backspace: {
    width: '32%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.fieldBorder,
  },
  write: { flex: 1, minHeight: 50 },
}));
