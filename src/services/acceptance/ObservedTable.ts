// A device state table by project id that is also held in memory, for synchronous reads.
import type { RecordTable } from '../../domain/deviceState';
import { createObservable } from '../../domain/observable';

export class ObservedTable<Value> {
  readonly records = createObservable<ReadonlyMap<string, Value>>(new Map());

  constructor(private readonly table: RecordTable<Value>) {}

  async load(): Promise<void> {
    this.records.set(await this.table.list());
  }

  get(projectId: string): Value | undefined {
    return this.records.get().get(projectId);
  }

  /** Undefined deletes the record. */
  async set(projectId: string, value: Value | undefined): Promise<void> {
    if (value === this.get(projectId)) return;
    await this.table.update(new Map([[projectId, value]]));
    const records = new Map(this.records.get());
    if (value === undefined) records.delete(projectId);
    else records.set(projectId, value);
    this.records.set(records);
  }
}
