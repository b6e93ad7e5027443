// Binds the PCCC driver to a transport and a clock.
import type { ConnectionOf } from '../../../domain/connection';
import type { DriverFactory, NetworkDependencies } from '../../driver';
import { PcccDriver } from './PcccDriver';

export function createPcccDriverFactory(
  dependencies: NetworkDependencies,
): DriverFactory<ConnectionOf<'Pccc'>> {
  return (connection, listener) => new PcccDriver(dependencies, connection, listener);
}
