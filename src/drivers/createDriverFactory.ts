// The driver of each protocol. Call this once: the factories hold shared sockets and state.
import type { ConnectionOf, Protocol } from '../domain/connection';
import type { DriverFactory } from './driver';
import { createLogixDriverFactory } from './ethernet-ip/logix/createLogixDriverFactory';
import { createPcccDriverFactory } from './ethernet-ip/pccc/createPcccDriverFactory';
import { createModbusDriverFactory } from './modbus/createModbusDriverFactory';
import { createOpcUaDriverFactory } from './opcua/createOpcUaDriverFactory';
import { createS7DriverFactory } from './s7/createS7DriverFactory';
import { createSimulatedDriverFactory } from './simulated/createSimulatedDriverFactory';

export type DriverDependencies = Parameters<typeof createOpcUaDriverFactory>[0];

export function createDriverFactory(dependencies: DriverDependencies): DriverFactory {
  const factories: { [P in Protocol]: DriverFactory<ConnectionOf<P>> } = {
    Logix: createLogixDriverFactory(dependencies),
    ModbusTcp: createModbusDriverFactory(dependencies),
    OpcUa: createOpcUaDriverFactory(dependencies),
    Pccc: createPcccDriverFactory(dependencies),
    S7: createS7DriverFactory(dependencies),
    Simulated: createSimulatedDriverFactory(dependencies),
  };
  return (connection, listener) =>
    (factories[connection.protocol] as DriverFactory)(connection, listener);
}
