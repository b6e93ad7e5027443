// One line of the full-screen chart, and where its samples come from.
import type { Tag } from '../../domain/tag';
import type { TrendSample } from '../../runtime/tagValue';

export interface TrendSeriesSource {
  tag: Tag;
  /** False for an example or a simulating connection, whose values never mix with stored ones. */
  hasHistory: boolean;
  /** The run's ring buffer. Its samples may be stored too. */
  bufferedSamples: readonly TrendSample[];
}
