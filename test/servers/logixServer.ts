// A Logix controller on loopback, for tests and benchmarks.
import type { Clock } from '../../src/domain/clock';
import {
  encodeCipReply,
  encodeUint16,
  encodeUint32,
  splitCipRequest,
  startEthernetIpServer,
  type EthernetIpServer,
} from './ethernetIpServer';
import { decodeAttributeIds, handleTemplateRequest, listSymbols } from './logixListing';
import {
  getTypeCode,
  getTypeSize,
  LogixMemory,
  StatusError,
  type Location,
  type PathPart,
  type TagDeclaration,
} from './logixMemory';

const IDLE_TIMEOUT_MS = 64_000;

export interface LogixServerOptions {
  tags: Record<string, TagDeclaration>;
  /** A name that starts with 2080 makes it a Micro800: no route and no batches. */
  productName?: string;
  /** The only route that reaches the controller. The default is slot 0. */
  route?: Uint8Array;
  hasLargeForwardOpen?: boolean;
  maxConnectionSize?: number;
  /** With a clock, a connection ends after 64 s without a request. */
  clock?: Pick<Clock, 'getMonotonicMs'>;
}

export interface LogixWrite {
  /** As on the wire, joined with dots: `Flags.1` is word 1 of Flags. */
  path: string;
  service: number;
  data: Buffer;
}

export interface LogixServer extends EthernetIpServer {
  memory: LogixMemory;
  writeLog: LogixWrite[];
  /** Only Forward Close and the idle timeout remove a connection; a closed socket does not. */
  connections: Map<number, CipConnection>;
}

interface CipConnection {
  replyId: number;
  serials: string;
  size: number;
  lastRequestMs: number;
}

function decodePath(path: Buffer) {
  const parts: PathPart[] = [];
  const logicalValues: Record<number, number> = {};
  for (let offset = 0; offset < path.length;) {
    const segmentType = path[offset]!;
    if (segmentType === 0x91) {
      const length = path[offset + 1]!;
      parts.push(path.toString('latin1', offset + 2, offset + 2 + length));
      offset += 2 + length + (length % 2);
      continue;
    }
    const byteCount = 1 << (segmentType & 3);
    const valueOffset = offset + (byteCount === 1 ? 1 : 2);
    const value = path.readUIntLE(valueOffset, byteCount);
    if ((segmentType & 0xfc) === 0x28) parts.push(value);
    else logicalValues[segmentType & 0xfc] = value;
    offset = valueOffset + byteCount;
  }
  return { parts, classId: logicalValues[0x20], instanceId: logicalValues[0x24] ?? 0 };
}

function encodeType({ type }: Location): Buffer {
  return typeof type === 'string'
    ? encodeUint16(getTypeCode(type))
    : encodeUint16(0x02a0, type.handle);
}

function getElements({ type, bytes }: Location, elementCount: number): Buffer {
  const byteCount = getTypeSize(type) * elementCount;
  if (byteCount > bytes.length) throw new StatusError(0xff, 0x2105);
  return bytes.subarray(0, byteCount);
}

function readTag(service: number, location: Location, data: Buffer, maxDataLength: number) {
  const type = encodeType(location);
  let bytes = getElements(location, data.readUInt16LE(0));
  if (location.type === 'SHORT_STRING') bytes = bytes.subarray(0, 1 + bytes[0]!);
  if (service === 0x52) bytes = bytes.subarray(data.readUInt32LE(2));
  const room = maxDataLength - type.length;
  if (bytes.length <= room) return encodeCipReply(service, [0], type, bytes);
  const partialData = room < 4 ? [] : [type, bytes.subarray(0, room - (room % 4))];
  return encodeCipReply(service, [0x06], ...partialData);
}

function writeTag(location: Location, data: Buffer): void {
  const type = encodeType(location);
  if (!type.equals(data.subarray(0, type.length))) throw new StatusError(0xff, 0x2107);
  const target = getElements(location, data.readUInt16LE(type.length));
  const value = data.subarray(type.length + 2);
  const expectedLength = location.type === 'SHORT_STRING' ? 1 + value[0]! : target.length;
  if (value.length < expectedLength) throw new StatusError(0x13);
  if (value.length > expectedLength + (expectedLength % 2)) throw new StatusError(0x15);
  value.copy(target);
}

function applyMasks(location: Location, data: Buffer): void {
  const target = getElements(location, 1);
  if (data.readUInt16LE(0) !== target.length) throw new StatusError(0xff, 0x2107);
  target.forEach((byte, index) => {
    target[index] = (byte | data[2 + index]!) & data[2 + target.length + index]!;
  });
}

export async function startLogixServer(options: LogixServerOptions): Promise<LogixServer> {
  const {
    productName = '1769-L33ER',
    hasLargeForwardOpen = true,
    maxConnectionSize = 4002,
  } = options;
  const isMicro800 = productName.startsWith('2080');
  const route = options.route ?? (isMicro800 ? [] : [1, 0]);
  const connectionPath = Buffer.of(...route, 0x20, 0x02, 0x24, 0x01);
  const getNowMs = (): number => options.clock?.getMonotonicMs() ?? 0;
  const memory = new LogixMemory();
  for (const [name, declaration] of Object.entries(options.tags))
    memory.defineTag(name, declaration);
  const writeLog: LogixWrite[] = [];
  const connections = new Map<number, CipConnection>();
  let lastConnectionId = 0x00ff_0000;

  function executeBatch(data: Buffer, maxDataLength: number): Buffer {
    const offsets = decodeAttributeIds(data);
    let length = 2 + offsets.length * 2;
    const replyOffsets: number[] = [];
    const replies = offsets.map((offset, index) => {
      const reservedLength = (offsets.length - index - 1) * 4;
      const request = data.subarray(offset, offsets[index + 1]);
      const reply = execute(request, maxDataLength - length - reservedLength);
      replyOffsets.push(length);
      length += reply.length;
      return reply;
    });
    if (length > maxDataLength) throw new StatusError(0x11);
    const status = replies.some((reply) => reply[2] !== 0) ? 0x1e : 0;
    return encodeCipReply(
      0x0a,
      [status],
      encodeUint16(offsets.length, ...replyOffsets),
      ...replies,
    );
  }

  function dispatch(message: Buffer, maxDataLength: number): Buffer {
    const { service, path, data } = splitCipRequest(message);
    const { parts, classId, instanceId } = decodePath(path);
    if (service === 0x0a && !isMicro800) return executeBatch(data, maxDataLength);
    if (service === 0x0e && classId === 0x01) return encodeCipReply(service, [0], encodeUint16(1));
    if (service === 0x55 && classId === 0x6b) {
      const request = {
        scope: parts[0] as string,
        instanceId,
        attributeIds: decodeAttributeIds(data),
      };
      return listSymbols(memory, request, maxDataLength);
    }
    if (classId === 0x6c) {
      return handleTemplateRequest(memory, { service, instanceId, data }, maxDataLength);
    }
    if (![0x4c, 0x4d, 0x4e, 0x52].includes(service)) throw new StatusError(0x08);
    const location = memory.locate(parts);
    if (service === 0x4c || service === 0x52)
      return readTag(service, location, data, maxDataLength);
    if (location.access === 'Read') throw new StatusError(0x0f);
    if (service === 0x4d) writeTag(location, data);
    else applyMasks(location, data);
    writeLog.push({ path: parts.join('.'), service, data });
    return encodeCipReply(service, [0]);
  }

  function execute(message: Buffer, maxReplyLength: number): Buffer {
    try {
      return dispatch(message, maxReplyLength - 4);
    } catch (error) {
      if (!(error instanceof StatusError)) throw error;
      return encodeCipReply(message[0]!, error.statuses);
    }
  }

  function openConnection(service: number, data: Buffer): Buffer {
    const isLarge = service === 0x5b;
    if (isLarge && !hasLargeForwardOpen) return encodeCipReply(service, [0x08]);
    const size = data.readUInt16LE(26) & (isLarge ? 0xffff : 0x01ff);
    if (size > maxConnectionSize) return encodeCipReply(service, [0x01, 0x0109, maxConnectionSize]);
    if (!connectionPath.equals(data.subarray(isLarge ? 40 : 36))) {
      return encodeCipReply(service, [0x01, 0x0312]);
    }
    const replyId = data.readUInt32LE(6);
    const serials = data.subarray(10, 18);
    lastConnectionId += 1;
    const connection = {
      replyId,
      serials: serials.toString('hex'),
      size,
      lastRequestMs: getNowMs(),
    };
    connections.set(lastConnectionId, connection);
    const intervals = encodeUint32(data.readUInt32LE(22), data.readUInt32LE(22));
    const ids = encodeUint32(lastConnectionId, replyId);
    return encodeCipReply(service, [0], ids, serials, intervals, Buffer.alloc(2));
  }

  function closeConnection(data: Buffer): Buffer {
    const serials = data.subarray(2, 10);
    const entry = [...connections].find(([, other]) => other.serials === serials.toString('hex'));
    if (!entry) return encodeCipReply(0x4e, [0x01, 0x0107]);
    connections.delete(entry[0]);
    return encodeCipReply(0x4e, [0], serials, Buffer.alloc(2));
  }

  function handleUnconnected(message: Buffer): Buffer {
    const { service, path, data } = splitCipRequest(message);
    if (decodePath(path).classId !== 0x06) return execute(message, 504);
    if (service === 0x54 || service === 0x5b) return openConnection(service, data);
    if (service === 0x4e) return closeConnection(data);
    return execute(data.subarray(4, 4 + data.readUInt16LE(2)), 504);
  }

  function handleConnected(connectionId: number, message: Buffer) {
    const connection = connections.get(connectionId);
    if (!connection || getNowMs() - connection.lastRequestMs > IDLE_TIMEOUT_MS) {
      connections.delete(connectionId);
      return null;
    }
    connection.lastRequestMs = getNowMs();
    const maxLength = connection.size - 2;
    const reply =
      message.length > maxLength
        ? encodeCipReply(message[0]!, [0x15])
        : execute(message, maxLength);
    return { id: connection.replyId, message: reply };
  }

  const server = await startEthernetIpServer({ productName, handleUnconnected, handleConnected });
  return Object.assign(server, { memory, writeLog, connections });
}
