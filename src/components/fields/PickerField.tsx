// A field that shows its value and opens a sheet to change it.
import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  isPlaceholder?: boolean;
  /** Replaces the chevron, so that the value keeps its room in a narrow column. */
  leading?: ReactNode;
  onPress(): void;
}

export function PickerField(props: PickerFieldProps): ReactElement {
  const { label, help, error, valueText, isPlaceholder, leading, onPress } = props;
  const styles = useFieldStyles();
  return (
    <FieldFrame label={label} help={help} error={error}>
      <Touchable
        label={`${label}, ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, error !== undefined && styles.invalid]}
      >
        {leading}
        <AppText
          numberOfLines={1}
          color={isPlaceholder ? 'secondaryText' : 'text'}
          style={{ flex: 1, fontSize: 15 }}
        >
          {valueText}
        </AppText>
        {!leading && <Icon name="expand-more" size={20} color="secondaryText" />}
      </Touchable>
    </FieldFrame>
  );
}
