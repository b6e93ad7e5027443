// Small records that belong to this device and never enter a project document.
import type { z } from 'zod';

export interface RecordTable<Value> {
  get(key: string): Promise<Value | undefined>;
  list(): Promise<Map<string, Value>>;
  set(key: string, value: Value): Promise<void>;
  delete(key: string): Promise<void>;
  /** Sets and deletes (undefined) several records in one transaction. */
  update(changes: ReadonlyMap<string, Value | undefined>): Promise<void>;
}

export interface DeviceState {
  /**
   * Opens the records of one kind. With a projectId they are deleted with that project. A record
   * that fails schema reads as absent, and stays stored.
   */
  openTable<Value>(kind: string, schema: z.ZodType<Value>, projectId?: string): RecordTable<Value>;
}
