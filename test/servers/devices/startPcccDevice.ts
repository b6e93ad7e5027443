// A PCCC TestDevice with B, N, L and F files of 255 elements.
import { startPcccServer } from '../pcccServer';
import { createBufferAccessors, type StartTestDevice } from './testDevice';

export const PCCC_ELEMENT_COUNT = 255;

const getElementByteCount = (file: string): number => (/^[LF]/.test(file) ? 4 : 2);

export const startPcccDevice: StartTestDevice = async (tags) => {
  const files = tags.map(({ address }) => [address.split(':')[0], PCCC_ELEMENT_COUNT]);
  const server = await startPcccServer({ files: Object.fromEntries(files) });
  server.isLoggingRequests = false;
  return {
    port: server.port,
    close: server.close,
    ...createBufferAccessors('LE', ({ address }) => {
      const [file = '', element, bitIndex = 0] = address.split(/[:/]/);
      const byteOffset = Number(element) * getElementByteCount(file);
      return { bytes: server.files[file]!.subarray(byteOffset), bitIndex: Number(bitIndex) };
    }),
    takeWrittenAddresses: () =>
      server.writeLog.splice(0).map(({ file, byteOffset, data }) => {
        const bitSuffix = file.startsWith('B') ? `/${Math.log2(data.readUInt16LE())}` : '';
        return `${file}:${byteOffset / getElementByteCount(file)}${bitSuffix}`;
      }),
  };
};
