// The projects whose Runtime writes nothing on this device. Loaded before any of them can run.
import { z } from 'zod';
import type { DeviceState, RecordTable } from '../../domain/deviceState';
import { createObservable, type Observable } from '../../domain/observable';

export class ViewOnlyProjects {
  private readonly currentIds = createObservable<ReadonlySet<string>>(new Set());
  private readonly table: RecordTable<true>;

  readonly projectIds: Observable<ReadonlySet<string>> = this.currentIds;

  constructor(deviceState: DeviceState) {
    this.table = deviceState.openTable('viewOnly', z.literal(true));
  }

  async load(): Promise<void> {
    this.currentIds.set(new Set((await this.table.list()).keys()));
  }

  /** Takes effect at once. Rejects if it could not be stored for the next start of the app. */
  setViewOnly(projectId: string, isViewOnly: boolean): Promise<void> {
    const otherIds = [...this.currentIds.get()].filter((id) => id !== projectId);
    this.currentIds.set(new Set(isViewOnly ? [...otherIds, projectId] : otherIds));
    return isViewOnly ? this.table.set(projectId, true) : this.table.delete(projectId);
  }
}
