// A scrolling row of chips of which one is selected.
import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import type { Option } from './fields/option';
import { Touchable } from './Touchable';

interface ChipRowProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  isOnTopBar?: boolean;
}

export function ChipRow<Value extends string | number>({
  options,
  value,
  onChange,
  isOnTopBar = false,
}: ChipRowProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  function revealChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const x = layout.x + layout.width + 2 * spacing.lg - windowWidth;
    if (x > 0) scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.row, isOnTopBar && styles.rowOnTopBar]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const [chipStyle, textColor] = isOnTopBar
          ? isSelected
            ? ([styles.selectedOnTopBar, 'topBar'] as const)
            : ([styles.onTopBar, 'onTopBar'] as const)
          : isSelected
            ? ([styles.selected, 'onPrimary'] as const)
            : ([styles.unselected, 'text'] as const);
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={isSelected ? revealChip : undefined}
            style={styles.target}
          >
            <View style={[styles.chip, chipStyle]}>
              <AppText variant="label" color={textColor} numberOfLines={1} style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm },
  rowOnTopBar: { paddingHorizontal: spacing.lg, paddingBottom: 6 },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: { maxWidth: 220, paddingHorizontal: 14, paddingVertical: 8, borderRadius: radius.round },
  label: { fontSize: 13 },
  onTopBar: { backgroundColor: colors.topBarButton },
  selectedOnTopBar: { backgroundColor: colors.onTopBar },
  unselected: { backgroundColor: colors.inset },
  selected: { backgroundColor: colors.primary },
}));
