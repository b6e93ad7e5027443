// The event log in SQLite, capped per project and paged by sequence number.
import { parseJson } from '../../domain/parseJson';
import { createEmitter } from '../../runtime/createEmitter';
import type { EventLog, LogEvent, LogQuery } from '../../runtime/eventLog';
import type { Database, SqlConnection, SqlValue } from '../Database';
import { insertRows } from './insertRows';
import { logEventSchema } from './logEventSchema';

export const MAX_EVENTS_PER_PROJECT = 50_000;
const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 1000;

/** Lower-cased here, because SQLite folds only ASCII letters. */
function createSearchText(event: LogEvent): string {
  if (event.kind === 'alarm') return `${event.text}\n${event.tag?.name ?? ''}`.toLowerCase();
  if ('tagName' in event) return event.tagName.toLowerCase();
  return 'connectionName' in event ? event.connectionName.toLowerCase() : '';
}

async function insertEvents(
  connection: SqlConnection,
  projectId: string,
  events: readonly LogEvent[],
  maxEventCount: number,
): Promise<void> {
  const [last] = await connection.query<{ sequence: number | null }>(
    'SELECT MAX(sequence) AS sequence FROM events WHERE project_id = ?',
    [projectId],
  );
  const lastSequence = last?.sequence ?? 0;
  const rows = events.map((event, index) => [
    projectId,
    lastSequence + index + 1,
    event.kind,
    event.timeMs,
    createSearchText(event),
    JSON.stringify(event),
  ]);
  await insertRows(connection, 'INSERT INTO events', rows);
  await connection.run('DELETE FROM events WHERE project_id = ? AND sequence <= ?', [
    projectId,
    lastSequence + events.length - maxEventCount,
  ]);
}

function buildCondition(projectId: string, query: LogQuery): { sql: string; params: SqlValue[] } {
  const { cursor, kinds, text, fromMs, toMs } = query;
  const clauses: [sql: string, ...params: SqlValue[]][] = [['project_id = ?', projectId]];
  if (cursor !== undefined) clauses.push(['sequence < ?', cursor]);
  if (kinds) clauses.push([`kind IN (${kinds.map(() => '?').join(', ')})`, ...kinds]);
  if (text) clauses.push(['instr(search_text, ?) > 0', text.toLowerCase()]);
  if (fromMs !== undefined) clauses.push(['time_ms >= ?', fromMs]);
  if (toMs !== undefined) clauses.push(['time_ms <= ?', toMs]);
  return {
    sql: clauses.map(([sql]) => sql).join(' AND '),
    params: clauses.flatMap(([, ...params]) => params),
  };
}

export function createEventLog(
  database: Database,
  maxEventCount = MAX_EVENTS_PER_PROJECT,
): EventLog {
  const changes = createEmitter<string>();
  return {
    subscribe: changes.subscribe,

    async appendEvents(projectId, events) {
      await database.runTransaction((connection) =>
        insertEvents(connection, projectId, events, maxEventCount),
      );
      changes.emit(projectId);
    },

    async listEvents(projectId, query = {}) {
      const { pageSize = DEFAULT_PAGE_SIZE } = query;
      if (!Number.isInteger(pageSize) || pageSize < 1 || pageSize > MAX_PAGE_SIZE) {
        throw new RangeError(`pageSize must be in 1..${MAX_PAGE_SIZE}, received ${pageSize}`);
      }
      const { sql, params } = buildCondition(projectId, query);
      const storedRows = await database.query<{ sequence: number; json: string }>(
        `SELECT sequence, json FROM events WHERE ${sql} ORDER BY sequence DESC LIMIT ?`,
        [...params, pageSize + 1],
      );
      // A damaged row is left out, and does not hide the rest of the log.
      const rows = storedRows.slice(0, pageSize).flatMap(({ sequence, json }) => {
        const result = logEventSchema.safeParse(parseJson(json));
        return result.success ? [{ sequence, event: result.data }] : [];
      });
      const hasNextPage = storedRows.length > pageSize;
      return { rows, nextCursor: hasNextPage ? storedRows[pageSize - 1]!.sequence : null };
    },

    async deleteProjectEvents(projectId) {
      await database.run('DELETE FROM events WHERE project_id = ?', [projectId]);
      changes.emit(projectId);
    },
  };
}
