// What forms and importers know about each protocol.
import type { Protocol } from '../domain/connection';
import type { Tag } from '../domain/tag';
import type { AddressResolution, ProtocolDefinition } from './driver';
import { logixDefinition } from './ethernet-ip/logix/logixDefinition';
import { pcccDefinition } from './ethernet-ip/pccc/pcccDefinition';
import { modbusDefinition } from './modbus/definition';
import { opcUaDefinition } from './opcua/opcUaDefinition';
import { s7Definition } from './s7/definition';
import { simulatedDefinition } from './simulated/simulatedDefinition';

const PROTOCOL_DEFINITIONS: Record<Protocol, ProtocolDefinition> = {
  Logix: logixDefinition,
  ModbusTcp: modbusDefinition,
  OpcUa: opcUaDefinition,
  Pccc: pcccDefinition,
  S7: s7Definition,
  Simulated: simulatedDefinition,
};

export function getProtocolDefinition(protocol: Protocol): ProtocolDefinition {
  return PROTOCOL_DEFINITIONS[protocol];
}

export function resolveTagAddress(
  protocol: Protocol,
  tag: Pick<Tag, 'address' | 'dataType' | 'stringLength'>,
): AddressResolution {
  return PROTOCOL_DEFINITIONS[protocol].resolveAddress(tag.address, tag);
}
