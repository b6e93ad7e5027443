// A few choices side by side, of which one is selected.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import type { Option } from './option';

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              option.label.includes(' ') && styles.wrappable,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'secondaryText'}
              numberOfLines={2}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.field,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 38,
    paddingHorizontal: spacing.sm,
    borderRadius: 8,
    justifyContent: 'center',
  },
  // A label of several words wraps before a single word is broken.
  wrappable: { flexShrink: 1000 },
  selected: { backgroundColor: colors.surface, boxShadow: '0 1px 3px rgba(15, 23, 42, 0.15)' },
  label: { fontSize: 13, textAlign: 'center' },
}));
