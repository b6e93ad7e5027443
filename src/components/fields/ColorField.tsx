// A color, chosen in a sheet.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { ColorPicker, type ColorPickerProps } from './ColorPicker';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

export function ColorField({
  value,
  onChange,
  isOptional,
  ...fieldProps
}: FieldProps & ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value ?? t('app.color.automatic')}
        leading={
          value ? (
            <View style={[styles.swatch, { backgroundColor: value }]} />
          ) : (
            <Icon name="contrast" color="secondaryText" />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <ColorPicker
            value={value}
            isOptional={isOptional}
            onChange={(color) => {
              setIsOpen(false);
              onChange(color);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatch: {
    width: 22,
    height: 22,
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
}));
