// Shares the samples of a range as a CSV file, after saying how many they are.
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';
import { useTierGuard } from '../../hooks/useTierGuard';
import {
  formatTrendCsv,
  MAX_EXPORT_SAMPLE_COUNT,
  readExportColumns,
} from '../../services/trend-history/exportTrendCsv';
import type { TrendSeriesSource } from '../../services/trend-history/trendSeries';
import type { TimeRange } from '../../storage/history/TrendRepository';
import { formatTimeRange } from './chartLabels';

interface TrendExport {
  isExporting: boolean;
  exportRange(sources: readonly TrendSeriesSource[], range: TimeRange): Promise<void>;
}

export function useTrendExport(projectId: string): TrendExport {
  const { t } = useTranslation();
  const { feedback, fileExchange, trendHistory } = useAppServices();
  const { dateLocale } = useLocale();
  const guardTier = useTierGuard();
  const [isExporting, setIsExporting] = useState(false);

  async function shareRange(
    sources: readonly TrendSeriesSource[],
    range: TimeRange,
  ): Promise<void> {
    const reader = await trendHistory.openReader();
    // History that exists exports on any tier.
    const extent = await reader.readExtent(
      projectId,
      sources.map(({ tag }) => tag.id),
    );
    if (!extent && !(await guardTier({ kind: 'useTrendHistory' }))) return;

    const columns = await readExportColumns(reader, projectId, sources, range);
    const isConfirmed = await feedback.confirm({
      title: t('trends.export.title'),
      text: t('trends.export.text', {
        range: formatTimeRange(range, dateLocale, t),
        count: columns.reduce((sum, { samples }) => sum + samples.length, 0),
        limit: MAX_EXPORT_SAMPLE_COUNT,
      }),
      confirmLabel: t('trends.export.confirm'),
    });
    if (!isConfirmed) return;
    const csv = formatTrendCsv(columns, {
      localTime: t('trends.export.localTime'),
      utcTime: t('trends.export.utcTime'),
    });
    const prefix = sources.every(({ hasHistory }) => hasHistory) ? 'trend' : 'trend-simulated';
    const fileName = `${prefix}-${format(range[0], 'yyyyMMdd-HHmmss')}.csv`;
    await fileExchange.shareFile(fileName, new TextEncoder().encode(csv), 'text/csv');
  }

  return {
    isExporting,
    async exportRange(sources, range) {
      setIsExporting(true);
      await shareRange(sources, range).catch(feedback.showError);
      setIsExporting(false);
    },
  };
}
