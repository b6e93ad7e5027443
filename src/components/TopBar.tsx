// The navy bar at the top of every screen.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fonts, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export const TOP_BAR_HEIGHT = 60;

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** Without it, the bar shows the large title of a tab. */
  onBack?(): void;
  /** A form closes with a cross. */
  backIcon?: 'arrow-back' | 'close';
  actions?: ReactNode;
  /** A second line, such as a ChipRow. */
  children?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  onBack,
  backIcon = 'arrow-back',
  actions,
  children,
}: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.row}>
        {onBack && (
          <IconButton
            isOnTopBar
            icon={backIcon}
            label={t(backIcon === 'close' ? 'actions.close' : 'actions.back')}
            onPress={onBack}
          />
        )}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={onBack ? 'sheetTitle' : 'screenTitle'}
            color="onTopBar"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="onTopBarSecondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.topBar },
  row: {
    minHeight: TOP_BAR_HEIGHT,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  titles: { flex: 1, padding: spacing.xs },
  title: { fontFamily: fonts.bold },
}));
