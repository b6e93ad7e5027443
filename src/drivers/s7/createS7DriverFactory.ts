// Creates S7 drivers, each with a session of its own.
import type { ConnectionOf } from '../../domain/connection';
import type { DriverFactory, NetworkDependencies } from '../driver';
import { S7Driver } from './S7Driver';
import { S7Session } from './S7Session';

export function createS7DriverFactory(
  dependencies: NetworkDependencies,
): DriverFactory<ConnectionOf<'S7'>> {
  return (connection, listener) => new S7Driver(new S7Session(dependencies, connection, listener));
}
