// The full-screen chart of one trend widget: its history, and the live samples of the run.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { ProjectDocument } from '../../domain/projectDocument';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';
import { useObservable } from '../../hooks/useObservable';
import { spacing } from '../../theme/tokens';
import type { WidgetOf } from '../../widgets/definitions';
import { useIsLocked } from '../lock/useIsLocked';
import { AlarmNotice } from './AlarmNotice';
import { formatSpan, formatTimeRange } from './chartLabels';
import { ChartLegend } from './ChartLegend';
import { ChartToolbar } from './ChartToolbar';
import { PlotStatus } from './PlotStatus';
import { RecordingNotice } from './RecordingNotice';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './timeWindow';
import { TrendPlot } from './TrendPlot';
import { useChartState } from './useChartState';
import { useTrendExport } from './useTrendExport';

const SPANS_MS = [MINUTE_MS, 10 * MINUTE_MS, HOUR_MS, 8 * HOUR_MS, DAY_MS, 7 * DAY_MS, 30 * DAY_MS];

interface TrendChartProps {
  document: ProjectDocument;
  widget: WidgetOf<'trend'>;
  onBack(): void;
}

export function TrendChart({ document, widget, onBack }: TrendChartProps): ReactElement {
  const { project } = document;
  const { t } = useTranslation();
  const { dateLocale } = useLocale();
  const { trendHistory } = useAppServices();
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  // The share sheet and the store are other apps, so a locked panel offers neither.
  const isLocked = useIsLocked();
  const run = useObservable(trendHistory.runs).find(
    ({ session }) => session.projectId === project.id,
  );
  const [plotSize, setPlotSize] = useState({ w: 0, h: 0 });
  const chart = useChartState({
    document,
    widget,
    session: run?.session,
    pixelCount: Math.round(plotSize.w),
    initialSpanMs: SPANS_MS.find((spanMs) => spanMs >= widget.props.windowSeconds * 1000) ?? DAY_MS,
  });
  const { isExporting, exportRange } = useTrendExport(project.id);
  const { series, range, cursorMs, stored, window } = chart;
  const visibleSeries = series.filter(({ isHidden }) => !isHidden);
  const rangeText = formatTimeRange(range, dateLocale, t);

  const spanChips = (
    <ChipRow
      isOnTopBar={!isLandscape}
      options={SPANS_MS.map((value) => ({ value, label: formatSpan(value, t) }))}
      value={window.spanMs}
      onChange={chart.setSpan}
    />
  );
  const topBar = (
    <TopBar
      title={widget.props.caption || series.map(({ tag }) => tag.name).join(', ')}
      subtitle={rangeText}
      onBack={onBack}
      actions={
        !isLocked && (
          <IconButton
            isOnTopBar
            icon="ios-share"
            label={t('trends.export.action')}
            isDisabled={isExporting || visibleSeries.length === 0}
            onPress={() => void exportRange(visibleSeries, range)}
          />
        )
      }
    >
      {!isLandscape && spanChips}
    </TopBar>
  );

  return (
    <Screen topBar={topBar}>
      <View style={[styles.body, isLandscape && styles.row, { marginBottom: bottom }]}>
        <View style={styles.plotColumn}>
          <Card style={styles.fill}>
            <View
              style={styles.fill}
              onLayout={({ nativeEvent: { layout } }) =>
                setPlotSize({ w: layout.width, h: layout.height })
              }
            >
              {plotSize.w > 0 && (
                <TrendPlot
                  label={t('trends.chart', { range: rangeText })}
                  size={plotSize}
                  series={visibleSeries}
                  range={range}
                  cursorMs={cursorMs}
                  onPan={chart.panBy}
                  onZoom={chart.zoomBy}
                  onCursor={chart.setCursor}
                />
              )}
              <PlotStatus
                stored={stored}
                isEmpty={
                  visibleSeries.length > 0 &&
                  visibleSeries.every(({ samples }) => samples.length === 0)
                }
                onShowUntil={chart.setEnd}
              />
            </View>
          </Card>
          {isLandscape && spanChips}
        </View>
        <View style={isLandscape ? styles.sideColumn : styles.bottomColumn}>
          <ScrollView contentContainerStyle={styles.details}>
            {run && <AlarmNotice alarms={run.session.alarms} onBack={onBack} />}
            <ChartLegend
              series={series}
              range={range}
              cursorMs={cursorMs}
              onToggle={chart.toggleSeries}
              onRemoveCursor={() => chart.setCursor(null)}
            />
            {run && (
              <RecordingNotice
                recorder={run.recorder}
                isExample={project.isExample}
                isSimulating={series.some(({ hasHistory }) => !hasHistory)}
                hasStoredSamples={stored.extent !== null}
                isLocked={isLocked}
              />
            )}
          </ScrollView>
          <ChartToolbar
            isLive={window.endMs === null}
            onGoLive={() => chart.setEnd(null)}
            onPan={chart.panBy}
            onZoom={chart.zoomBy}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, padding: spacing.md, paddingBottom: spacing.xs, gap: spacing.md },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  plotColumn: { flex: 1, gap: spacing.xs },
  sideColumn: { width: 288, gap: spacing.xs },
  bottomColumn: { maxHeight: '58%', gap: spacing.xs },
  details: { gap: spacing.sm },
});
