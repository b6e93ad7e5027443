// The Test button, and the stored outcome of each connection's last Test or run.
import { z } from 'zod';
import type { Clock } from '../domain/clock';
import type { Connection } from '../domain/connection';
import type { DeviceState } from '../domain/deviceState';
import type { ConnectionReport } from './connectionStatus';
import { createDriverTag, createEndpointKey } from './identity';
import { messageSchema } from './messageSchema';
import { ProjectRecords } from './ProjectRecords';
import type { SupervisorPool } from './SupervisorPool';
import { waitForScan } from './waitForScan';

const storedReportSchema = z.object({
  endpointKey: z.string(),
  report: z.object({
    source: z.enum(['test', 'run']),
    state: z.enum(['Disconnected', 'Connected', 'Error']),
    reason: messageSchema.nullable(),
    timeMs: z.number(),
    scan: z.object({ durationMs: z.number(), requestCount: z.number() }).nullable(),
  }),
});

export class ConnectionReports {
  private readonly records: ProjectRecords<z.infer<typeof storedReportSchema>>;

  constructor(
    private readonly clock: Clock,
    private readonly pool: SupervisorPool,
    deviceState: DeviceState,
  ) {
    this.records = new ProjectRecords(deviceState, 'connectionReport', storedReportSchema);
  }

  subscribe(listener: () => void): () => void {
    return this.records.changes.subscribe(listener);
  }

  getReport(projectId: string, connection: Connection): ConnectionReport | null {
    const record = this.records.get(projectId, connection.id);
    return record?.endpointKey === createEndpointKey(connection) ? record.report : null;
  }

  saveReport(projectId: string, connection: Connection, report: ConnectionReport): void {
    const record = { endpointKey: createEndpointKey(connection), report };
    // A report that cannot be stored still shows until the app closes, and must not stop a run.
    void Promise.allSettled([this.records.set(projectId, connection.id, record)]);
  }

  async testConnection(
    projectId: string,
    connection: Connection,
    signal?: AbortSignal,
  ): Promise<ConnectionReport> {
    const tags = connection.tags.slice(0, 1).map((tag) => createDriverTag(tag));
    const lease = this.pool.openDeviceLease(connection);
    lease.setTags(tags, connection.pollMs);
    const result = await waitForScan(lease.supervisor, signal);
    lease.close();

    const base = { source: 'test', state: result.state, timeMs: this.clock.getWallMs() } as const;
    let report: ConnectionReport;
    if (result.state === 'Connected') {
      const { results, durationMs, requestCount } = result.scan;
      const firstResult = tags[0] && results.get(tags[0].id);
      const reason = firstResult && firstResult.quality !== 'Good' ? firstResult.reason : null;
      report = { ...base, reason, scan: { durationMs, requestCount } };
    } else {
      report = { ...base, reason: result.reason, scan: null };
    }
    if (!signal?.aborted) this.saveReport(projectId, connection, report);
    return report;
  }
}
