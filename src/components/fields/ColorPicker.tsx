// The content of the color sheet: a palette, and a field for any other color.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colorSchema } from '../../domain/fieldSchemas';
import { DARK_PANEL_BACKGROUND, LIGHT_PANEL_BACKGROUND } from '../../domain/panel';
import { radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { TextField } from './TextField';

const PALETTE = [
  ['#ffffff', LIGHT_PANEL_BACKGROUND, '#94a3b8', '#51627d', '#162032', DARK_PANEL_BACKGROUND],
  ['#dbeafe', '#7ba8de', '#3b82f6', '#3a6ba3', '#1e3a5f', '#8b5cf6'],
  ['#d1fae5', '#34d399', '#10b981', '#047857', '#14a3a3', '#0e7490'],
  ['#fef3c7', '#fbbf24', '#f59e0b', '#f97316', '#ef4444', '#b91c1c'],
];

export interface ColorPickerProps {
  value: string | undefined;
  onChange(color: string | undefined): void;
  /** Offers "Automatic", which is undefined. */
  isOptional?: boolean;
}

export function ColorPicker({ value, onChange, isOptional }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState(value ?? '');
  const [error, setError] = useState<string>();

  function applyText(): void {
    const result = colorSchema.safeParse(text.trim().toLowerCase().replace(/^#?/, '#'));
    if (result.success) onChange(result.data);
    else setError(t('validation.color'));
  }

  return (
    <>
      {PALETTE.map((colors) => (
        <Row key={colors[0]}>
          {colors.map((color) => (
            <Touchable
              key={color}
              role="radio"
              label={color}
              aria-checked={color === value}
              onPress={() => onChange(color)}
              style={[styles.target, color === value && styles.selected]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </Touchable>
          ))}
        </Row>
      ))}
      <TextField
        isLiteral
        label={t('app.color.custom')}
        placeholder="#3a6ba3"
        maxLength={7}
        value={text}
        error={error}
        onChange={setText}
        onSubmitEditing={applyText}
      />
      <ButtonRow>
        {isOptional && (
          <Button
            variant="secondary"
            label={t('app.color.automatic')}
            onPress={() => onChange(undefined)}
          />
        )}
        <Button label={t('app.color.apply')} onPress={applyText} />
      </ButtonRow>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    height: 46,
    padding: 2,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.selection },
  swatch: { flex: 1, borderRadius: 8, borderWidth: 1, borderColor: colors.fieldBorder },
}));
