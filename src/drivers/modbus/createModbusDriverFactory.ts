// Creates Modbus drivers that share one socket per host and port.
import type { ConnectionOf } from '../../domain/connection';
import type { DriverFactory, NetworkDependencies } from '../driver';
import type { TcpEndpoint } from '../transport';
import { ModbusDriver } from './ModbusDriver';
import { ModbusLink } from './ModbusLink';

/** Only drivers from the same factory share sockets, so an app creates it once. */
export function createModbusDriverFactory(
  dependencies: NetworkDependencies,
): DriverFactory<ConnectionOf<'ModbusTcp'>> {
  const links = new Map<string, ModbusLink>();

  function getLink({ host, port }: TcpEndpoint): ModbusLink {
    const key = `${host.toLowerCase()}:${port}`;
    const link =
      links.get(key) ?? new ModbusLink(dependencies, { host, port }, () => links.delete(key));
    links.set(key, link);
    return link;
  }

  return (connection, listener) =>
    new ModbusDriver(connection.params, () => getLink(connection), listener);
}
