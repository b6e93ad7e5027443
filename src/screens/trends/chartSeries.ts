// A series as the plot and the legend receive it.
import type { TagValue, TrendSample } from '../../runtime/tagValue';
import type { TrendSeriesSource } from '../../services/trend-history/trendSeries';
import type { ValueSample } from './chartSamples';

export interface LiveSeries extends TrendSeriesSource {
  color: string;
  /** Undefined once the run has ended. */
  liveValue: TagValue | undefined;
}

export interface ChartSeries extends LiveSeries {
  isHidden: boolean;
  /** Stored and buffered samples that show in the chart's range. */
  samples: readonly TrendSample[];
  cursorSample: ValueSample | null;
}
