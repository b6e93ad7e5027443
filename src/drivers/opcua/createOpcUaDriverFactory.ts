// The entry point of the OPC UA client.
import type { ConnectionOf } from '../../domain/connection';
import type { DriverFactory } from '../driver';
import { OpcUaDriver, type ProfileCache } from './OpcUaDriver';
import type { OpcUaDependencies } from './session/SessionConnector';

export function createOpcUaDriverFactory(
  dependencies: OpcUaDependencies,
): DriverFactory<ConnectionOf<'OpcUa'>> {
  const profileCaches = new Map<string, ProfileCache>();
  return (connection, listener) => {
    const key = `${connection.host}:${connection.port}`;
    const profileCache = profileCaches.get(key) ?? {};
    profileCaches.set(key, profileCache);
    return new OpcUaDriver(dependencies, connection, listener, profileCache);
  };
}
