// Digit keys and a row of dots. The system keyboard is not used, so nothing can learn the PIN.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../services/lock/OperatorLock';
import { fonts, radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

/** Below this window height, a landscape window has the keys in two rows. */
const MIN_STACKED_HEIGHT = 560;

interface PinPadProps {
  submitLabel: string;
  error?: string;
  isDisabled?: boolean;
  onSubmit(pin: string): void;
}

export function PinPad({ submitLabel, error, isDisabled, onSubmit }: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const styles = useStyles();
  const [pin, setPin] = useState('');
  const isWide = width > height && height < MIN_STACKED_HEIGHT;

  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        label={digit}
        isDisabled={isDisabled}
        onPress={() => setPin((current) => (current + digit).slice(0, MAX_PIN_LENGTH))}
        style={styles.key}
      >
        <AppText maxFontSizeMultiplier={1.3} style={styles.keyText}>
          {digit}
        </AppText>
      </Touchable>
    );
  }

  function renderDigitRow(digits: string): ReactElement {
    return <Row key={digits}>{[...digits].map(renderDigit)}</Row>;
  }

  const backspaceKey = (
    <Touchable
      label={t('run.entry.backspace')}
      isDisabled={pin === ''}
      onPress={() => setPin((current) => current.slice(0, -1))}
      style={styles.key}
    >
      <Icon name="backspace" />
    </Touchable>
  );
  const submitButton = (
    <Button
      label={submitLabel}
      isDisabled={isDisabled || pin.length < MIN_PIN_LENGTH}
      onPress={() => {
        setPin('');
        onSubmit(pin);
      }}
      style={styles.submit}
    />
  );

  return (
    <View style={styles.pad}>
      <View
        accessible
        aria-label={t('lock.pad.digitCount', { count: pin.length })}
        style={styles.dots}
      >
        {Array.from({ length: Math.max(MIN_PIN_LENGTH, pin.length) }, (_, index) => (
          <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
        ))}
      </View>
      <AppText role={error ? 'alert' : undefined} color="dangerText" style={styles.error}>
        {error}
      </AppText>
      {isWide ? (
        <>
          <View style={styles.wideRow}>
            <View style={styles.digits}>{renderDigitRow('12345')}</View>
            <View style={styles.action}>{backspaceKey}</View>
          </View>
          <View style={styles.wideRow}>
            <View style={styles.digits}>{renderDigitRow('67890')}</View>
            <View style={styles.action}>{submitButton}</View>
          </View>
        </>
      ) : (
        <>
          {['123', '456', '789'].map(renderDigitRow)}
          <Row>
            <View />
            {renderDigit('0')}
            {backspaceKey}
          </Row>
          {submitButton}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pad: { gap: spacing.sm },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.md },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2, borderColor: colors.primary },
  filledDot: { backgroundColor: colors.primary },
  error: { minHeight: 20, textAlign: 'center' },
  wideRow: { flexDirection: 'row', gap: spacing.sm },
  digits: { flex: 3 },
  action: { flex: 1 },
  key: {
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.inset,
  },
  keyText: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 28 },
  submit: { minHeight: 52, paddingHorizontal: spacing.xs },
}));
