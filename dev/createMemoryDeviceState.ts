// Device state that lasts as long as the process, for the probe command and tests.
import type { DeviceState } from '../src/domain/deviceState';

export function createMemoryDeviceState(): DeviceState {
  const tables = new Map<string, Map<string, string>>();
  return {
    openTable(kind, schema, projectId = '') {
      const tableKey = JSON.stringify([projectId, kind]);
      const rows = tables.get(tableKey) ?? new Map<string, string>();
      tables.set(tableKey, rows);
      const listRecords = async () =>
        new Map([...rows].map(([key, json]) => [key, schema.parse(JSON.parse(json))]));
      return {
        list: listRecords,
        get: async (key) => (await listRecords()).get(key),
        set: async (key, value) => void rows.set(key, JSON.stringify(value)),
        delete: async (key) => void rows.delete(key),
        async update(changes) {
          for (const [key, value] of changes) {
            if (value === undefined) rows.delete(key);
            else rows.set(key, JSON.stringify(value));
          }
        },
      };
    },
  };
}
