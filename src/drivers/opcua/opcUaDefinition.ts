// What forms and importers need to know about OPC UA.
import { DATA_TYPES } from '../../domain/dataType';
import type { AddressResolution, ProtocolDefinition } from '../driver';
import { formatNodeId, parseNodeId } from './encoding/nodeId';

const MAX_ADDRESS_LENGTH = 4096;

function resolveAddress(address: string): AddressResolution {
  const nodeId = address.length <= MAX_ADDRESS_LENGTH ? parseNodeId(address) : null;
  if (!nodeId) return { isValid: false, reason: { key: 'opcUa.address.invalid' } };
  const namespace = nodeId.namespaceUri ?? nodeId.namespaceIndex;
  return {
    isValid: true,
    canonicalAddress: formatNodeId(nodeId),
    meaning: { key: 'opcUa.address.meaning', params: { identifier: nodeId.identifier, namespace } },
    dataTypes: DATA_TYPES,
    isWritable: true,
  };
}

export const opcUaDefinition: ProtocolDefinition = {
  defaultPort: 4840,
  addressExample: 'ns=2;s=Line1.Speed',
  dataTypes: DATA_TYPES,
  hasByteOrder: false,
  hasStringLength: false,
  isBrowsable: true,
  resolveAddress,
};
