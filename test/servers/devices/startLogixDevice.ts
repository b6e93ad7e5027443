// A Logix TestDevice. An address is a scalar, or an element of a one-dimensional array.
import type { TagDeclaration } from '../logixMemory';
import { startLogixServer } from '../logixServer';
import type { DeviceValue, StartTestDevice } from './testDevice';

const CONTROLLER_TYPES = { Bool: 'BOOL', Int16: 'INT', Int32: 'DINT', Float32: 'REAL' } as const;
const ARRAY_LENGTH = 256;

export const startLogixDevice: StartTestDevice = async (tags) => {
  const declarations: Record<string, TagDeclaration> = {};
  for (const { address, dataType } of tags) {
    const [name, index] = address.split('[');
    const dimensions = index ? [ARRAY_LENGTH] : [];
    declarations[name!] = { type: CONTROLLER_TYPES[dataType], dimensions };
  }
  const server = await startLogixServer({ tags: declarations });
  server.isLoggingRequests = false;
  return {
    port: server.port,
    close: server.close,
    getValue: ({ address }) => server.memory.getValue(address) as DeviceValue,
    setValue: ({ address }, value) => server.memory.setValue(address, value),
    takeWrittenAddresses: () => server.writeLog.splice(0).map(({ path }) => path),
  };
};
