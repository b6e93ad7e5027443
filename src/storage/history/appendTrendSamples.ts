// Writes a batch of samples and updates the roll-up levels above them.
import type { SqlConnection } from '../Database';
import { insertRows } from './insertRows';
import {
  BLOCK_SHIFT,
  buildExtremesQuery,
  estimateByteCount,
  floorToBucket,
  LEVEL_SHIFTS,
  type TrendBlock,
} from './trendLayout';

export interface RecordedSample {
  tagId: string;
  /** Wall time in whole milliseconds. */
  t: number;
  v: number;
  /** No line leads to this sample from the one before it. */
  isAfterGap: boolean;
}

async function loadLatestBlocks(
  connection: SqlConnection,
  projectId: string,
  tagIds: readonly string[],
): Promise<Map<string, TrendBlock>> {
  const blocks = await connection.query<TrendBlock>(
    `SELECT id, tag_id AS tagId, start_ms AS startMs, end_ms AS endMs,
       last_segment AS lastSegment, sample_count AS sampleCount
     FROM trend_blocks WHERE id IN (
       SELECT (SELECT MAX(id) FROM trend_blocks WHERE project_id = ? AND tag_id = tags.value)
       FROM json_each(?) AS tags)`,
    [projectId, JSON.stringify(tagIds)],
  );
  return new Map(blocks.map((block) => [block.tagId, block]));
}

/** Rebuilds each bucket from fromMs on, from the level below it. */
async function updateLevels(
  connection: SqlConnection,
  blockIds: readonly number[],
  fromMs: number,
): Promise<void> {
  const selectLevel = (level: number): string =>
    `FROM trend_points WHERE block_id IN (${blockIds.join()}) AND level = ${level} AND time_ms >= ?1`;
  for (const [level, shift] of LEVEL_SHIFTS.entries()) {
    if (level === 0) continue;
    const params = [floorToBucket(fromMs, shift)];
    await connection.run(`DELETE ${selectLevel(level)}`, params);
    await connection.run(
      `INSERT INTO trend_points SELECT block_id, ${level}, time_ms, value, segment
       FROM (${buildExtremesQuery(selectLevel(level - 1), shift)})`,
      params,
    );
  }
}

/** samples are in the order of recording. Call it within a transaction. */
export async function appendTrendSamples(
  connection: SqlConnection,
  projectId: string,
  samples: readonly RecordedSample[],
): Promise<void> {
  if (samples.length === 0) return;
  const tagIds = [...new Set(samples.map(({ tagId }) => tagId))];
  const latestBlocks = await loadLatestBlocks(connection, projectId, tagIds);
  const [last] = await connection.query<{ id: number | null }>(
    'SELECT MAX(id) AS id FROM trend_blocks',
  );
  let lastBlockId = last?.id ?? 0;
  let fromMs = Infinity;
  const changedBlocks = new Set<TrendBlock>();

  const pointRows = samples.map(({ tagId, t, v, isAfterGap }) => {
    let block = latestBlocks.get(tagId);
    const isClockSetBack = block !== undefined && t <= block.endMs;
    const segment = (block?.lastSegment ?? 0) + (isAfterGap || isClockSetBack ? 1 : 0);
    if (!block || isClockSetBack || floorToBucket(t, BLOCK_SHIFT) > block.startMs) {
      lastBlockId += 1;
      block = { id: lastBlockId, tagId, startMs: t, endMs: t, lastSegment: 0, sampleCount: 0 };
      latestBlocks.set(tagId, block);
    }
    block.endMs = t;
    block.lastSegment = segment;
    block.sampleCount += 1;
    changedBlocks.add(block);
    fromMs = Math.min(fromMs, t);
    return [block.id, 0, t, v, segment];
  });

  const blockRows = [...changedBlocks].map((block) => [
    block.id,
    projectId,
    block.tagId,
    block.startMs,
    block.endMs,
    block.lastSegment,
    block.sampleCount,
    estimateByteCount(block),
  ]);
  await insertRows(connection, 'INSERT OR REPLACE INTO trend_blocks', blockRows);
  await insertRows(connection, 'INSERT INTO trend_points', pointRows);
  const blockIds = [...changedBlocks].map(({ id }) => id);
  await updateLevels(connection, blockIds, fromMs);
}
