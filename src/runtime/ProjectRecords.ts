// One kind of device state, loaded once per project and then read without waiting.
import type { z } from 'zod';
import type { DeviceState } from '../domain/deviceState';
import { createEmitter } from './createEmitter';

interface ProjectCache<Value> {
  records: Map<string, Value>;
  isLoaded: boolean;
}

export class ProjectRecords<Value> {
  /** A project's records have loaded or changed. */
  readonly changes = createEmitter();
  private readonly caches = new Map<string, ProjectCache<Value>>();

  constructor(
    private readonly deviceState: DeviceState,
    private readonly kind: string,
    private readonly schema: z.ZodType<Value>,
  ) {}

  isLoaded(projectId: string): boolean {
    return this.getCache(projectId).isLoaded;
  }

  get(projectId: string, key: string): Value | undefined {
    return this.getCache(projectId).records.get(key);
  }

  /** Takes effect at once. Rejects if value could not be stored for the next start of the app. */
  set(projectId: string, key: string, value: Value): Promise<void> {
    this.getCache(projectId).records.set(key, value);
    const stored = this.deviceState.openTable(this.kind, this.schema, projectId).set(key, value);
    this.changes.emit();
    return stored;
  }

  private getCache(projectId: string): ProjectCache<Value> {
    let cache = this.caches.get(projectId);
    if (!cache) {
      cache = { records: new Map(), isLoaded: false };
      this.caches.set(projectId, cache);
      void this.load(projectId, cache);
    }
    return cache;
  }

  /** Records that cannot be read are absent, like those that fail their schema. */
  private async load(projectId: string, cache: ProjectCache<Value>): Promise<void> {
    const table = this.deviceState.openTable(this.kind, this.schema, projectId);
    const storedRecords = await table.list().catch(() => new Map<string, Value>());
    cache.records = new Map([...storedRecords, ...cache.records]);
    cache.isLoaded = true;
    this.changes.emit();
  }
}
