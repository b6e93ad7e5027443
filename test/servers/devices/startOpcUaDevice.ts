// An OPC UA TestDevice: node-opcua's server. Addresses are string ids in namespace 2.
import {
  DataType,
  MessageSecurityMode,
  resolveNodeId,
  SecurityPolicy,
  StatusCodes,
  Variant,
} from 'node-opcua';
import { startDemoOpcUaServer } from '../../../dev/demo/opcUaServer';
import { LOOPBACK_HOST } from '../loopbackServer';
import type { DeviceTag, TestDevice } from './testDevice';

const SESSIONS_SUMMARY_NAME = 'Server_ServerDiagnostics_SessionsDiagnosticsSummary';
const VARIANT_TYPES = {
  Bool: DataType.Boolean,
  Int16: DataType.Int16,
  Int32: DataType.Int32,
  Float32: DataType.Float,
};

export async function startOpcUaDevice(
  tags: readonly DeviceTag[],
  { operationLimits = {}, hasSessionDiagnostics = true } = {},
): Promise<TestDevice> {
  const { port, namespace, close } = await startDemoOpcUaServer({
    host: LOOPBACK_HOST,
    port: 0,
    isStill: true,
    serverOptions: {
      securityModes: [MessageSecurityMode.None, MessageSecurityMode.SignAndEncrypt],
      securityPolicies: [SecurityPolicy.None, SecurityPolicy.Basic256Sha256],
      // A session whose socket was reset stays until it times out in real time.
      serverCapabilities: { maxSessions: 1000, operationLimits },
      maxConnectionsPerEndpoint: 1000,
    },
  });
  if (!hasSessionDiagnostics) {
    // Without this node, the server does not build its diagnostic nodes for every session.
    namespace.addressSpace.deleteNode(resolveNodeId(SESSIONS_SUMMARY_NAME));
  }
  const variants = new Map<string, Variant>();
  const writtenAddresses: string[] = [];
  const setValue: TestDevice['setValue'] = ({ address, dataType }, value) =>
    void variants.set(address, new Variant({ dataType: VARIANT_TYPES[dataType], value }));

  for (const tag of tags) {
    const { address, dataType } = tag;
    setValue(tag, dataType === 'Bool' ? false : 0);
    namespace.addVariable({
      nodeId: address,
      browseName: address.split('s=').at(-1)!,
      dataType: VARIANT_TYPES[dataType],
      minimumSamplingInterval: 100,
      value: {
        get: () => variants.get(address)!,
        set(variant: Variant) {
          variants.set(address, variant);
          writtenAddresses.push(address);
          return StatusCodes.Good;
        },
      },
    });
  }
  return {
    port,
    close,
    setValue,
    getValue: ({ address }) => variants.get(address)!.value,
    takeWrittenAddresses: () => writtenAddresses.splice(0),
  };
}
