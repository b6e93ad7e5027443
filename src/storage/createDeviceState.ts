// Device state in SQLite.
import type { z } from 'zod';
import type { DeviceState, RecordTable } from '../domain/deviceState';
import { parseJson } from '../domain/parseJson';
import type { Database } from './Database';

const SCOPE = 'project_id = ? AND kind = ?';

function openTable<Value>(
  database: Database,
  kind: string,
  schema: z.ZodType<Value>,
  projectId: string,
): RecordTable<Value> {
  async function selectRecords(condition: string, params: string[]): Promise<Map<string, Value>> {
    const rows = await database.query<{ key: string; json: string }>(
      `SELECT key, json FROM device_state WHERE ${condition}`,
      [projectId, kind, ...params],
    );
    const records = new Map<string, Value>();
    for (const { key, json } of rows) {
      const result = schema.safeParse(parseJson(json));
      if (result.success) records.set(key, result.data);
    }
    return records;
  }

  function update(changes: ReadonlyMap<string, Value | undefined>): Promise<void> {
    const entries = [...changes];
    return database.runTransaction(async (connection) => {
      for (const [key, value] of entries) {
        const id = [projectId, kind, key];
        await (value === undefined
          ? connection.run(`DELETE FROM device_state WHERE ${SCOPE} AND key = ?`, id)
          : connection.run('INSERT OR REPLACE INTO device_state VALUES (?, ?, ?, ?)', [
              ...id,
              JSON.stringify(value),
            ]));
      }
    });
  }

  return {
    get: async (key) => (await selectRecords(`${SCOPE} AND key = ?`, [key])).get(key),
    list: () => selectRecords(SCOPE, []),
    set: (key, value) => update(new Map([[key, value]])),
    delete: (key) => update(new Map([[key, undefined]])),
    update,
  };
}

export function createDeviceState(database: Database): DeviceState {
  return {
    openTable: (kind, schema, projectId = '') => openTable(database, kind, schema, projectId),
  };
}
