// The card beside the plot: which time its values are of, and a row per series.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { useLocale } from '../../hooks/useLocale';
import type { TimeRange } from '../../storage/history/TrendRepository';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { formatDateTime } from './chartLabels';
import type { ChartSeries } from './chartSeries';
import { LegendRow } from './LegendRow';

interface ChartLegendProps {
  series: readonly ChartSeries[];
  range: TimeRange;
  cursorMs: number | null;
  onToggle(tagId: string): void;
  onRemoveCursor(): void;
}

export function ChartLegend(props: ChartLegendProps): ReactElement {
  const { series, range, cursorMs, onToggle, onRemoveCursor } = props;
  const { t } = useTranslation();
  const { dateLocale } = useLocale();
  return (
    <Card style={styles.card}>
      {cursorMs === null ? (
        <View style={[styles.header, styles.hintHeader]}>
          <AppText variant="caption" color="secondaryText" style={styles.title}>
            {t('trends.hint')}
          </AppText>
          <AppText variant="label" color="secondaryText">
            {t('trends.legend.now')}
          </AppText>
        </View>
      ) : (
        <View style={styles.header}>
          <AppText variant="rowTitle" color="primary" style={styles.title}>
            {formatDateTime(cursorMs, dateLocale)}
          </AppText>
          <IconButton
            icon="close"
            label={t('trends.legend.removeCursor')}
            onPress={onRemoveCursor}
          />
        </View>
      )}
      {series.map((entry) => (
        <LegendRow
          key={entry.tag.id}
          series={entry}
          range={range}
          hasCursor={cursorMs !== null}
          onToggle={() => onToggle(entry.tag.id)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  hintHeader: { paddingRight: 14, paddingVertical: 6 },
  title: { flex: 1 },
});
