// A labelled text input.
import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { SheetEditContext } from '../useSheetDismissal';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useFieldStyles } from './useFieldStyles';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange(text: string): void;
  /** For addresses, hosts and names in a device: no capitals, corrections or suggestions. */
  isLiteral?: boolean;
  suffix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const LITERAL_INPUT = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function TextField(props: TextFieldProps): ReactElement {
  const { label, help, error, onChange, isLiteral, suffix, trailing, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const markSheetEdited = useContext(SheetEditContext);
  const { colors, isDark } = useTheme();
  const styles = useFieldStyles();
  return (
    <FieldFrame label={label} help={help} error={error}>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={1.6}
          {...(isLiteral && LITERAL_INPUT)}
          {...inputProps}
          onChangeText={(text) => {
            markSheetEdited?.();
            onChange(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.text, styles.input]}
        />
        {suffix ? <AppText color="secondaryText">{suffix}</AppText> : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}
