// Binds the Logix driver to a transport and a clock.
import type { ConnectionOf } from '../../../domain/connection';
import type { DriverFactory, NetworkDependencies } from '../../driver';
import { LogixDriver } from './LogixDriver';

export function createLogixDriverFactory(
  dependencies: NetworkDependencies,
): DriverFactory<ConnectionOf<'Logix'>> {
  return (connection, listener) => new LogixDriver(dependencies, connection, listener);
}
