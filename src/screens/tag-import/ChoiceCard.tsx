// A question whose answers each show what they would do to one row of the file.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSection } from '../../components/CardSection';
import type { SegmentedControlProps } from '../../components/fields/SegmentedControl';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../theme/tokens';

type ChoiceCardProps<Value> = SegmentedControlProps<Value> & { help?: string; error?: string };

export function ChoiceCard<Value>({
  label,
  help,
  error,
  options,
  value,
  onChange,
}: ChoiceCardProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <CardSection title={label} footnote={error ? undefined : help}>
        {options.map((option) => (
          <ListRow
            key={option.label}
            title={option.label}
            subtitle={option.description}
            selection={{ kind: 'radio', isSelected: option.value === value }}
            onPress={() => onChange(option.value)}
          />
        ))}
      </CardSection>
      {error && (
        <AppText role="alert" variant="caption" color="dangerText">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
