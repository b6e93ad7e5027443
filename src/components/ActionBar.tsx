// A row of labelled icons at the bottom of a screen, for what can be done with a selection.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface BarAction {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function ActionBar({ actions }: { actions: readonly BarAction[] }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View role="toolbar" style={[styles.bar, { paddingBottom: bottom }]}>
      {actions.map(({ icon, label, isDisabled, onPress }) => (
        <Touchable
          key={icon}
          label={label}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={styles.action}
        >
          <Icon name={icon} size={24} />
          <AppText
            variant="label"
            color="primary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.15}
            style={styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: {
    flex: 1,
    maxWidth: 120,
    minHeight: 58,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    alignItems: 'center',
    gap: 2,
  },
  label: { textAlign: 'center' },
}));
