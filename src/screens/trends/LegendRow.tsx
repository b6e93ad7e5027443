// A series in the legend, with its value now or at the cursor. A tap hides or shows its line.
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../hooks/useLocale';
import type { TimeRange } from '../../storage/history/TrendRepository';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { formatSampleValue } from './chartLabels';
import { findExtremes } from './chartSamples';
import type { ChartSeries } from './chartSeries';

interface LegendRowProps {
  series: ChartSeries;
  range: TimeRange;
  hasCursor: boolean;
  onToggle(): void;
}

export function LegendRow({ series, range, hasCursor, onToggle }: LegendRowProps): ReactElement {
  const { tag, color, isHidden, liveValue, cursorSample, samples } = series;
  const { t } = useTranslation();
  const { dateLocale, decimalSeparator } = useLocale();
  const formatValue = (value: number): string => formatSampleValue(value, decimalSeparator);

  const currentValue = liveValue?.quality === 'Good' ? Number(liveValue.value) : NaN;
  const value = hasCursor ? (cursorSample?.v ?? NaN) : currentValue;
  const hasValue = Number.isFinite(value) && !isHidden;
  const placeholder = t(isHidden ? 'trends.legend.hidden' : 'trends.legend.noValue');
  const valueText = hasValue ? `${formatValue(value)} ${tag.unit}`.trim() : placeholder;

  const extremes = findExtremes(samples, range);
  const detail = cursorSample
    ? format(cursorSample.t, 'pp', { locale: dateLocale })
    : extremes &&
      t('trends.legend.extremes', {
        min: formatValue(extremes.min),
        max: formatValue(extremes.max),
      });

  return (
    <Touchable
      role="checkbox"
      aria-checked={!isHidden}
      label={[tag.name, valueText, detail].filter(Boolean).join(', ')}
      onPress={onToggle}
      style={styles.row}
    >
      <View style={[styles.dot, { borderColor: color }, !isHidden && { backgroundColor: color }]} />
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={isHidden ? 'secondaryText' : 'text'} numberOfLines={1}>
          {tag.name}
        </AppText>
        {/* The line stays when it is empty, so that the plot keeps its height during a pan. */}
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {detail ?? '–'}
        </AppText>
      </View>
      <AppText
        variant={hasValue ? 'value' : 'body'}
        color={hasValue ? 'text' : 'secondaryText'}
        style={styles.value}
      >
        {valueText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 2 },
  texts: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
