// One entry per protocol. Nothing outside drivers/ branches on the protocol to read or write.
import type { Protocol } from '../domain/connection';
import type { ProtocolDefinition } from './driver';

const protocolDefinitions: Partial<Record<Protocol, ProtocolDefinition>> = {};

export function getProtocolDefinition(protocol: Protocol): ProtocolDefinition {
  const definition = protocolDefinitions[protocol];
  if (!definition) throw new Error(`protocol ${protocol} has no definition`);
  return definition;
}
