// The top bar of run mode. It is as tall as design mode's, so that the toggle moves nothing.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';

interface RunHeaderProps {
  onBack(): void;
  banner: ReactNode;
  /** The buttons at the right. */
  children: ReactNode;
}

export function RunHeader({ onBack, banner, children }: RunHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.row}>
        <IconButton isOnTopBar icon="arrow-back" label={t('actions.back')} onPress={onBack} />
        <View style={styles.banner}>{banner}</View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.runTopBar },
  row: {
    minHeight: 60,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  banner: { flex: 1 },
}));
