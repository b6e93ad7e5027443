// Builds the app's one Runtime.
import { ConnectionReports } from './ConnectionReports';
import { openBrowser } from './openBrowser';
import { openPreview } from './openPreview';
import type { Runtime, RuntimeDependencies } from './runtime';
import { Simulator } from './simulation/Simulator';
import { startSession } from './startSession';
import { SupervisorPool } from './SupervisorPool';
import { ReleaseStore } from './writes/ReleaseStore';

export function createRuntime(dependencies: RuntimeDependencies): Runtime {
  const { clock, deviceState } = dependencies;
  const pool = new SupervisorPool(dependencies);
  const simulator = new Simulator(clock, deviceState);
  const reports = new ConnectionReports(clock, pool, deviceState);
  const releaseStore = new ReleaseStore(deviceState, pool);
  const services = { ...dependencies, pool, simulator, reports, releaseStore };

  return {
    simulation: simulator,
    orphanedReleases: releaseStore.orphans,
    startSession: (document, options) => startSession(services, document, options),
    openPreview: (projectId) => openPreview(services, projectId),
    openBrowser: (connection) => openBrowser(pool.openDeviceLease(connection)),
    testConnection: (projectId, connection, signal) =>
      reports.testConnection(projectId, connection, signal),
    getConnectionReport: (projectId, connection) => reports.getReport(projectId, connection),
    subscribeToConnectionReports: (listener) => reports.subscribe(listener),
    sendOrphanedRelease: (releaseId) => releaseStore.sendOrphan(releaseId),
    dismissOrphanedRelease: (releaseId) => releaseStore.dismissOrphan(releaseId),
  };
}
