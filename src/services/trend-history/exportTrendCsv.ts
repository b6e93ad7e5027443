// Every sample of a time range as CSV: one row per time, one column per tag.
import { ReasonError } from '../../domain/message';
import type { Tag } from '../../domain/tag';
import type { TrendSample } from '../../runtime/tagValue';
import type { TimeRange } from '../../storage/history/TrendRepository';
import { formatCsv } from '../csv/formatCsv';
import type { TrendReader } from './TrendHistory';
import type { TrendSeriesSource } from './trendSeries';

export const MAX_EXPORT_SAMPLE_COUNT = 100_000;

export interface ExportColumn {
  tag: Tag;
  samples: readonly TrendSample[];
}

/** Rejects with a ReasonError if range holds no sample, or more than maxSampleCount. */
export async function readExportColumns(
  reader: TrendReader,
  projectId: string,
  sources: readonly TrendSeriesSource[],
  range: TimeRange,
  maxSampleCount = MAX_EXPORT_SAMPLE_COUNT,
): Promise<ExportColumn[]> {
  const columns: ExportColumn[] = [];
  let sampleCount = 0;
  for (const { tag, hasHistory, bufferedSamples } of sources) {
    const storedSamples = hasHistory
      ? await reader.readSamples(projectId, tag.id, range, maxSampleCount - sampleCount + 1)
      : [];
    const storedValues = new Map(storedSamples.map(({ t, v }) => [t, v]));
    const unstoredSamples = bufferedSamples.filter(
      ({ t, v }) => v !== null && t >= range[0] && t <= range[1] && storedValues.get(t) !== v,
    );
    const samples = storedSamples.concat(unstoredSamples);
    sampleCount += samples.length;
    if (sampleCount > maxSampleCount) {
      throw new ReasonError(`sampleCount exceeds ${maxSampleCount}`, {
        key: 'trends.export.tooLarge',
        params: { limit: maxSampleCount },
      });
    }
    columns.push({ tag, samples });
  }
  if (sampleCount === 0) throw new ReasonError('sampleCount is 0', { key: 'trends.export.empty' });
  return columns;
}

/** As spreadsheets read it. By arithmetic, because a date library is slow for 100,000 rows. */
function formatLocalTime(timeMs: number): string {
  const localMs = timeMs - new Date(timeMs).getTimezoneOffset() * 60_000;
  return new Date(localMs).toISOString().replace('T', ' ').replace('Z', '');
}

export function formatTrendCsv(
  columns: readonly ExportColumn[],
  headings: { localTime: string; utcTime: string },
): string {
  // After the clock was set back, a tag can have several samples with one time.
  const rowsByTime = new Map<number, (number | null)[][]>();
  columns.forEach(({ samples }, columnIndex) => {
    for (const { t, v } of samples) {
      const rows = rowsByTime.get(t) ?? [];
      let row = rows.find((values) => values[columnIndex] === null);
      if (!row) {
        row = columns.map(() => null);
        rowsByTime.set(t, [...rows, row]);
      }
      row[columnIndex] = v;
    }
  });
  const names = columns.map(({ tag }) => (tag.unit ? `${tag.name} (${tag.unit})` : tag.name));
  const dataRows = [...rowsByTime]
    .sort(([firstMs], [secondMs]) => firstMs - secondMs)
    .flatMap(([t, rows]) =>
      rows.map((values) => [formatLocalTime(t), new Date(t).toISOString(), ...values]),
    );
  return formatCsv([[headings.localTime, headings.utcTime, ...names], ...dataRows]);
}
