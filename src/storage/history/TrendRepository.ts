// Trend history in SQLite: appending, reading at a resolution, and deleting.
import type { TrendSample } from '../../runtime/tagValue';
import type { Database, SqlValue } from '../Database';
import { appendTrendSamples, type RecordedSample } from './appendTrendSamples';
import { buildExtremesQuery, floorToBucket, LEVEL_SHIFTS } from './trendLayout';

const DAY_MS = 86_400_000;
/** How far beyond a range the next sample of a line is searched: many times the longest poll. */
const NEIGHBOR_SEARCH_MS = 120_000;

/** Wall time in milliseconds, both ends included. */
export type TimeRange = readonly [startMs: number, endMs: number];

export interface TrendLimits {
  /** Days with a recording that each project keeps, besides its latest one. */
  retentionDays: number;
  maxByteCount: number;
}

interface PointRow {
  time_ms: number;
  value: number;
  segment: number;
}

/** Takes projectId as ?1 and tagId as ?2. CROSS JOIN makes SQLite start from the blocks. */
function buildPointSource(level: number, [startMs, endMs]: TimeRange): string {
  const [firstMs, lastMs] = [Math.ceil(startMs), Math.floor(endMs)];
  return `FROM trend_blocks CROSS JOIN trend_points ON block_id = id
    WHERE project_id = ?1 AND tag_id = ?2 AND end_ms >= ${firstMs} AND start_ms <= ${lastMs}
      AND level = ${level} AND time_ms BETWEEN ${firstMs} AND ${lastMs}`;
}

function buildNeighborQuery(aggregate: 'MIN' | 'MAX', range: TimeRange): string {
  return `SELECT block_id, ${aggregate}(time_ms), value, segment ${buildPointSource(0, range)}
    GROUP BY block_id`;
}

function insertGaps(rows: readonly PointRow[]): TrendSample[] {
  return rows.flatMap(({ time_ms: t, value: v, segment }, index) => {
    const isAfterGap = index > 0 && rows[index - 1]?.segment !== segment;
    return isAfterGap
      ? [
          { t, v: null },
          { t, v },
        ]
      : [{ t, v }];
  });
}

export class TrendRepository {
  constructor(private readonly database: Database) {}

  appendSamples(projectId: string, samples: readonly RecordedSample[]): Promise<void> {
    return this.database.runTransaction((connection) =>
      appendTrendSamples(connection, projectId, samples),
    );
  }

  /**
   * The lowest and the highest sample of each column of one to two pixels, and the nearest sample
   * beyond each end of range. In the order of recording, with a null value at each gap.
   */
  async readExtremes(
    projectId: string,
    tagId: string,
    [startMs, endMs]: TimeRange,
    pixelCount: number,
  ): Promise<TrendSample[]> {
    if (!Number.isFinite(endMs - startMs) || !(endMs > startMs && pixelCount >= 1)) {
      throw new RangeError(`invalid range ${startMs}..${endMs} or pixelCount ${pixelCount}`);
    }
    const columnShift = Math.max(0, Math.ceil(Math.log2((endMs - startMs) / pixelCount)));
    const level = LEVEL_SHIFTS.filter((shift) => shift <= columnShift).length - 1;
    const firstMs = floorToBucket(startMs, columnShift);
    const lastMs = floorToBucket(endMs, columnShift) + 2 ** columnShift - 1;
    const rows = await this.database.query<PointRow>(
      `${buildExtremesQuery(buildPointSource(level, [firstMs, lastMs]), columnShift)}
       UNION ${buildNeighborQuery('MAX', [firstMs - NEIGHBOR_SEARCH_MS, firstMs - 1])}
       UNION ${buildNeighborQuery('MIN', [lastMs + 1, lastMs + NEIGHBOR_SEARCH_MS])}
       ORDER BY block_id, time_ms`,
      [projectId, tagId],
    );
    return insertGaps(rows);
  }

  /** The first maxCount samples of range, in the order of recording and without gaps. */
  readSamples(
    projectId: string,
    tagId: string,
    range: TimeRange,
    maxCount: number,
  ): Promise<TrendSample[]> {
    return this.database.query<TrendSample>(
      `SELECT time_ms AS t, value AS v ${buildPointSource(0, range)} ORDER BY id, time_ms LIMIT ?3`,
      [projectId, tagId, maxCount],
    );
  }

  /** From the earliest to the latest sample of tagIds, or null if they have none. */
  async readExtent(projectId: string, tagIds: readonly string[]): Promise<TimeRange | null> {
    const [row] = await this.database.query<{ startMs: number; endMs: number }>(
      `SELECT MIN(start_ms) AS startMs, MAX(end_ms) AS endMs FROM trend_blocks
       WHERE project_id = ? AND tag_id IN (SELECT value FROM json_each(?)) GROUP BY project_id`,
      [projectId, JSON.stringify(tagIds)],
    );
    return row ? [row.startMs, row.endMs] : null;
  }

  /** An estimate, because the event log shares the file. */
  async readByteCount(): Promise<number> {
    const [row] = await this.database.query<{ byteCount: number }>(
      'SELECT TOTAL(byte_count) AS byteCount FROM trend_blocks',
    );
    return row?.byteCount ?? 0;
  }

  /**
   * Deletes what was recorded first. Retention counts days that have a recording, and never
   * compares with the present date, so that a wrong clock cannot expire the history.
   */
  async applyLimits({ retentionDays, maxByteCount }: TrendLimits): Promise<void> {
    await this.deleteBlocks(
      `SELECT id FROM (
         SELECT id, DENSE_RANK() OVER (PARTITION BY project_id ORDER BY last_id DESC) AS day_rank
         FROM (
           SELECT id, project_id,
             MAX(id) OVER (PARTITION BY project_id, start_ms / ${DAY_MS}) AS last_id
           FROM trend_blocks))
       WHERE day_rank > ? ORDER BY id`,
      [retentionDays + 1],
    );
    await this.deleteBlocks(
      `SELECT id FROM (
         SELECT id, SUM(byte_count) OVER (ORDER BY id DESC) AS total FROM trend_blocks)
       WHERE total > ? ORDER BY id`,
      [maxByteCount],
    );
  }

  deleteProject(projectId: string): Promise<void> {
    return this.deleteBlocks('SELECT id FROM trend_blocks WHERE project_id = ?', [projectId]);
  }

  /** Also returns the space to the system. Other deletions leave it in the file, for reuse. */
  async deleteAll(): Promise<void> {
    await this.database.runTransaction((connection) =>
      connection.execute('DELETE FROM trend_points; DELETE FROM trend_blocks;'),
    );
    await this.database.run('VACUUM');
  }

  /** One transaction per block, so that the journal stays small and other queries get a turn. */
  private async deleteBlocks(idQuery: string, params: SqlValue[]): Promise<void> {
    for (const { id } of await this.database.query<{ id: number }>(idQuery, params)) {
      await this.database.runTransaction(async (connection) => {
        await connection.run('DELETE FROM trend_points WHERE block_id = ?', [id]);
        await connection.run('DELETE FROM trend_blocks WHERE id = ?', [id]);
      });
    }
  }
}
