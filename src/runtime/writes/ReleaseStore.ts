// Pending releases in device state, and those that no run looks after any more.
import { z } from 'zod';
import { connectionSchema } from '../../domain/connection';
import type { DeviceState, RecordTable } from '../../domain/deviceState';
import { createObservable } from '../../domain/observable';
import { tagSchema } from '../../domain/tag';
import type { WriteOutcome } from '../../drivers/driver';
import { createDriverTag } from '../identity';
import type { PendingRelease } from '../runtimeSession';
import type { SupervisorPool } from '../SupervisorPool';
import { waitForScan } from '../waitForScan';
import { createRefusal } from '../WriteQueue';

/** Complete in itself, so that it survives any edit of its project, and its deletion. */
const releaseRecordSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  projectName: z.string(),
  connection: connectionSchema,
  tag: tagSchema,
  targetKey: z.string(),
  releaseValue: z.union([z.boolean(), z.number()]),
  pressedAtMs: z.number(),
});

export type ReleaseRecord = z.infer<typeof releaseRecordSchema>;

export function describeRelease(record: ReleaseRecord): PendingRelease {
  const { id, projectId, projectName, connection, tag, pressedAtMs } = record;
  return {
    id,
    projectId,
    projectName,
    connectionName: connection.name,
    endpoint: `${connection.host}:${connection.port}`,
    tagName: tag.name,
    address: tag.address,
    pressedAtMs,
  };
}

export class ReleaseStore {
  readonly orphans = createObservable<readonly PendingRelease[]>([]);
  private readonly orphanRecords = new Map<string, ReleaseRecord>();
  private readonly table: RecordTable<ReleaseRecord>;
  private readonly loading: Promise<unknown>;

  constructor(
    deviceState: DeviceState,
    private readonly pool: SupervisorPool,
  ) {
    this.table = deviceState.openTable('pendingRelease', releaseRecordSchema);
    // Records that cannot be read now stay stored, and the next start lists them.
    this.loading = Promise.allSettled([
      this.table.list().then((records) => records.forEach((record) => this.markOrphaned(record))),
    ]);
  }

  async add(record: ReleaseRecord): Promise<void> {
    await this.loading;
    await this.table.set(record.id, record);
  }

  /** A record that cannot be deleted errs on the safe side: the next start asks about it. */
  async remove(releaseId: string): Promise<void> {
    if (this.orphanRecords.delete(releaseId)) this.publishOrphans();
    await Promise.allSettled([this.table.delete(releaseId)]);
  }

  markOrphaned(record: ReleaseRecord): void {
    this.orphanRecords.set(record.id, record);
    this.publishOrphans();
  }

  async dismissOrphan(releaseId: string): Promise<void> {
    if (this.orphanRecords.has(releaseId)) await this.remove(releaseId);
  }

  /** Always goes to the real device, whatever the Simulate switch says. */
  async sendOrphan(releaseId: string): Promise<WriteOutcome> {
    const record = this.orphanRecords.get(releaseId);
    if (!record) return createRefusal({ key: 'runtime.write.releaseUnknown' });
    const lease = this.pool.openDeviceLease(record.connection);
    const { supervisor } = lease;
    const endDeferral = supervisor.deferClose();
    try {
      const result = await waitForScan(supervisor);
      if (result.state !== 'Connected') return createRefusal(result.reason);
      const outcome = await supervisor.write({
        targetKey: record.targetKey,
        tag: createDriverTag(record.tag),
        value: record.releaseValue,
        isRelease: true,
        getBlockReason: () =>
          this.orphanRecords.has(releaseId) ? null : { key: 'runtime.write.releaseUnknown' },
      });
      if (outcome.result === 'Confirmed') await this.remove(releaseId);
      return outcome;
    } finally {
      endDeferral();
      lease.close();
    }
  }

  private publishOrphans(): void {
    const records = [...this.orphanRecords.values()];
    records.sort((left, right) => left.pressedAtMs - right.pressedAtMs);
    this.orphans.set(records.map(describeRelease));
  }
}
