// The search box above a list.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useFieldStyles } from './useFieldStyles';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useFieldStyles();
  return (
    <View style={[styles.box, { paddingRight: 0 }]}>
      <Icon name="search" size={20} color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={[styles.text, styles.input]}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('actions.clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
}
