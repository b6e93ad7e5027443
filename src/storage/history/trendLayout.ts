// How trend history is laid out.
//
// A block holds the samples of one tag within one period of 2^22 ms (70 minutes), in rising time.
// Block ids follow the order of recording, whatever the wall clock did, and only whole blocks are
// deleted. Level 0 of a block is every sample. Each higher level repeats the lowest and the highest
// sample of each of its buckets. Two points are joined by a line only if their segment is the same.

/** A bucket of level n lasts 2^LEVEL_SHIFTS[n] ms, and is aligned to a multiple of that. */
export const LEVEL_SHIFTS = [0, 13, 16, 19, 22] as const;
export const BLOCK_SHIFT = 22;

/** A row of trend_points with its share of page overhead. The benchmark measures about 27. */
const BYTES_PER_POINT = 32;

export interface TrendBlock {
  id: number;
  tagId: string;
  startMs: number;
  endMs: number;
  lastSegment: number;
  sampleCount: number;
}

export function floorToBucket(timeMs: number, shift: number): number {
  return Math.floor(timeMs / 2 ** shift) * 2 ** shift;
}

export function estimateByteCount({ startMs, endMs, sampleCount }: TrendBlock): number {
  const pointCounts = LEVEL_SHIFTS.map((shift) =>
    Math.min(sampleCount, 2 * Math.ceil((endMs - startMs + 1) / 2 ** shift)),
  );
  return BYTES_PER_POINT * pointCounts.reduce((sum, count) => sum + count);
}

/**
 * SQL for the lowest and the highest point of each bucket of `source`, a FROM and WHERE clause over
 * trend_points. Beside MIN or MAX, SQLite takes the other columns from the row that holds it.
 */
export function buildExtremesQuery(source: string, shift: number): string {
  return ['MIN', 'MAX']
    .map(
      (aggregate) =>
        `SELECT block_id, time_ms, ${aggregate}(value) AS value, segment ${source}
         GROUP BY block_id, time_ms >> ${shift}`,
    )
    .join(' UNION ');
}
