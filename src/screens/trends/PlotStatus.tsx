// What the plot shows in place of lines: loading, a failed load or an empty range.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { StoredSamples } from './useStoredSamples';

interface PlotStatusProps {
  stored: StoredSamples;
  isEmpty: boolean;
  onShowUntil(endMs: number): void;
}

export function PlotStatus({ stored, isEmpty, onShowUntil }: PlotStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { extent, hasFailed, isLoading } = stored;
  if (!hasFailed && !isEmpty) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {isLoading ? (
        <ActivityIndicator aria-label={t('app.loading')} color={colors.primary} />
      ) : (
        <Card isPadded>
          <AppText color={hasFailed ? 'dangerText' : 'secondaryText'} style={styles.text}>
            {t(hasFailed ? 'trends.loadFailed' : 'trends.empty.title')}
          </AppText>
          {hasFailed && <Button label={t('actions.retry')} onPress={stored.reload} />}
          {extent && (
            <Button label={t('trends.empty.showLatest')} onPress={() => onShowUntil(extent[1])} />
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    padding: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  text: { textAlign: 'center' },
});
