// Stays under Runtime's top bar while any connection of the run is simulated. It cannot be closed.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Observable } from '../../domain/observable';
import { useObservable } from '../../hooks/useObservable';
import type { SessionConnection } from '../../runtime/connectionStatus';
import { fonts, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

interface SimulationBannerProps {
  connections: Observable<readonly SessionConnection[]>;
  onPress(): void;
}

export function SimulationBanner(props: SimulationBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { left, right } = useSafeAreaInsets();
  const styles = useStyles();
  const simulated = useObservable(props.connections).filter(({ isSimulating }) => isSimulating);
  if (simulated.length === 0) return null;
  const names = simulated.map(({ name }) => name).join(', ');
  return (
    <View style={[styles.bar, { paddingLeft: left, paddingRight: right }]}>
      <Touchable
        label={t('simulation.banner.label', { names })}
        onPress={() => props.onPress()}
        style={styles.row}
      >
        <Icon name="science" color="onAccent" />
        <View style={styles.texts}>
          <AppText color="onAccent" style={styles.title}>
            {t('simulation.title')}
          </AppText>
          <AppText variant="caption" color="onAccent" numberOfLines={1}>
            {t('simulation.banner.text', { names })}
          </AppText>
        </View>
        <AppText variant="label" color="onAccent">
          {t('simulation.banner.action')}
        </AppText>
        <Icon name="tune" size={20} color="onAccent" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.accent },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
  title: { fontFamily: fonts.bold, lineHeight: 18, letterSpacing: 1, textTransform: 'uppercase' },
}));
