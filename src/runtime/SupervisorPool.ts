// One supervisor per endpoint, for as long as anyone holds a lease on it.
import type { Connection } from '../domain/connection';
import {
  ConnectionSupervisor,
  type Lease,
  type SupervisorDependencies,
} from './ConnectionSupervisor';
import { createEndpointKey } from './identity';
import type { RuntimeDependencies } from './runtime';

/** Where the values of a connection come from: its device, or the memory of a simulation. */
export interface DeviceSource {
  key: string;
  createDriver: SupervisorDependencies['createDriver'];
  needsNetwork: boolean;
}

export class SupervisorPool {
  private readonly supervisors = new Map<string, ConnectionSupervisor>();

  constructor(private readonly dependencies: RuntimeDependencies) {}

  getDeviceSource(connection: Connection): DeviceSource {
    return {
      key: createEndpointKey(connection),
      createDriver: (listener) => this.dependencies.createDriver(connection, listener),
      needsNetwork: connection.protocol !== 'Simulated',
    };
  }

  openDeviceLease(connection: Connection): Lease {
    return this.openLease(this.getDeviceSource(connection));
  }

  openLease({ key, createDriver, needsNetwork }: DeviceSource): Lease {
    const { clock, isActive, isOnline } = this.dependencies;
    const supervisor =
      this.supervisors.get(key) ??
      new ConnectionSupervisor({
        clock,
        createDriver,
        isActive,
        isOnline: needsNetwork ? isOnline : null,
        onIdle: () => this.supervisors.delete(key),
      });
    this.supervisors.set(key, supervisor);
    return supervisor.openLease();
  }
}
