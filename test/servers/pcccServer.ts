// A MicroLogix or SLC 500 processor on loopback, for tests and benchmarks.
import {
  encodeCipReply,
  splitCipRequest,
  startEthernetIpServer,
  type EthernetIpServer,
} from './ethernetIpServer';

/** By file type code: the file letter and the bytes per element. */
const FILE_TYPES: Record<number, [string, number]> = {
  0x84: ['S', 2],
  0x85: ['B', 2],
  0x86: ['T', 6],
  0x87: ['C', 6],
  0x88: ['R', 6],
  0x89: ['N', 2],
  0x8a: ['F', 4],
  0x8b: ['O', 2],
  0x8c: ['I', 2],
  0x8d: ['ST', 84],
  0x91: ['L', 4],
};

export interface PcccServerOptions {
  /** The element count of each file, such as { N7: 100 }. An I/O slot is named like 'I1:2'. */
  files: Record<string, number>;
  maxDataByteCount?: number;
}

export interface PcccWrite {
  file: string;
  byteOffset: number;
  /** For a masked write, the mask and the value. */
  data: Buffer;
}

export interface PcccServer extends EthernetIpServer {
  /** The little-endian content of each file. */
  files: Record<string, Buffer>;
  writeLog: PcccWrite[];
}

function allocateFile(name: string, elementCount: number): Buffer {
  const letter = /^[A-Z]+/.exec(name)![0];
  const [, byteCount] = Object.values(FILE_TYPES).find(([candidate]) => candidate === letter)!;
  return Buffer.alloc(elementCount * byteCount);
}

function decodeCommand(command: Buffer) {
  let offset = 2;
  const readByte = (): number => command[offset++]!;
  const readNumber = (): number => {
    const firstByte = readByte();
    return firstByte === 0xff ? readByte() + readByte() * 256 : firstByte;
  };
  const fileNumber = readNumber();
  const [letter, elementByteCount] = FILE_TYPES[readByte()] ?? ['?', 0];
  const element = readNumber();
  const subElement = readNumber();
  const isIo = letter === 'I' || letter === 'O';
  return {
    functionCode: command[0]!,
    byteCount: command[1]!,
    file: `${letter}${fileNumber}${isIo ? `:${element}` : ''}`,
    byteOffset: (isIo ? 0 : element * elementByteCount) + subElement * 2,
    data: command.subarray(offset),
  };
}

export async function startPcccServer(options: PcccServerOptions): Promise<PcccServer> {
  const { maxDataByteCount = 236 } = options;
  const files = Object.fromEntries(
    Object.entries({ S2: 66, ...options.files }).map(([name, count]) => [
      name,
      allocateFile(name, count),
    ]),
  );
  const writeLog: PcccWrite[] = [];

  function execute(command: Buffer): { status: number; data?: Buffer } {
    const { functionCode, byteCount, file, byteOffset, data } = decodeCommand(command);
    const memory = files[file]?.subarray(byteOffset, byteOffset + byteCount);
    if (memory?.length !== byteCount || byteCount > maxDataByteCount) return { status: 0x10 };
    if (functionCode === 0xa2) return { status: 0, data: memory };
    if (functionCode === 0xaa && data.length === byteCount) {
      data.copy(memory);
    } else if (functionCode === 0xab && byteCount === 2 && data.length === 4) {
      const mask = data.readUInt16LE(0);
      memory.writeUInt16LE((memory.readUInt16LE(0) & ~mask) | (data.readUInt16LE(2) & mask));
    } else {
      return { status: 0x10 };
    }
    writeLog.push({ file, byteOffset, data });
    return { status: 0 };
  }

  function handleUnconnected(message: Buffer): Buffer {
    const { service, data } = splitCipRequest(message);
    if (service === 0x52) return handleUnconnected(data.subarray(4, 4 + data.readUInt16LE(2)));
    if (service !== 0x4b) return encodeCipReply(service, [0x08]);
    const requestorId = data.subarray(0, data[0]);
    const request = data.subarray(requestorId.length);
    const result = execute(request.subarray(4));
    const header = Buffer.of(0x4f, result.status, request[2]!, request[3]!);
    return encodeCipReply(service, [0], requestorId, header, result.data ?? Buffer.alloc(0));
  }

  const server = await startEthernetIpServer({ productName: '1766-L32BWA', handleUnconnected });
  return Object.assign(server, { files, writeLog });
}
