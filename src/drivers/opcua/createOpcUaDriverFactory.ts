// The entry point of the OPC UA client.
import type { ConnectionOf } from '../../domain/connection';
import type { DriverFactory } from '../driver';
import { OpcUaDriver } from './OpcUaDriver';
import type { OpcUaDependencies } from './session/SessionConnector';

export function createOpcUaDriverFactory(
  dependencies: OpcUaDependencies,
): DriverFactory<ConnectionOf<'OpcUa'>> {
  return (connection, listener) => new OpcUaDriver(dependencies, connection, listener);
}
