// Reads of one value outside a batch, in fragments if it is larger than a reply.
import { ReasonError } from '../../../domain/message';
import { concatBytes } from '../../binary/ByteWriter';
import { createProtocolError } from '../../ConnectionError';
import type { CipReply } from '../cipMessage';
import { describeStatus, isTooLarge, Status } from '../cipStatus';
import type { PathSegment } from './logixAddress';
import { decodeTagData, encodeReadFragment, encodeReadTag, type TagData } from './tagServices';

export type SendRequest = (message: Uint8Array) => Promise<CipReply>;

/** Bounds the requests that one tag adds to a scan. */
export const MAX_VALUE_BYTE_COUNT = 8192;

export function createRefusalError(reply: CipReply): ReasonError {
  return new ReasonError(`request refused with status ${reply.status}`, describeStatus(reply));
}

/** Reads one value that is larger than a reply. Throws a ReasonError if it is refused. */
export async function readFragmented(
  path: readonly PathSegment[],
  send: SendRequest,
): Promise<TagData> {
  const parts: Uint8Array[] = [];
  let byteOffset = 0;
  while (byteOffset < MAX_VALUE_BYTE_COUNT) {
    const reply = await send(encodeReadFragment(path, byteOffset));
    const isLast = reply.status === Status.success;
    if (!isLast && reply.status !== Status.partialData) throw createRefusalError(reply);
    const { type, bytes } = decodeTagData(reply.data);
    if (bytes.length === 0) throw createProtocolError(`empty fragment at byteOffset ${byteOffset}`);
    parts.push(bytes);
    byteOffset += bytes.length;
    if (isLast) return { type, bytes: concatBytes(parts) };
  }
  throw new ReasonError(`value exceeds ${MAX_VALUE_BYTE_COUNT} bytes`, {
    key: 'ethernetIp.replyTooLarge',
  });
}

/** Throws a ReasonError if the controller refuses the read. */
export async function readValue(path: readonly PathSegment[], send: SendRequest): Promise<TagData> {
  const reply = await send(encodeReadTag(path));
  if (isTooLarge(reply)) return readFragmented(path, send);
  if (reply.status !== Status.success) throw createRefusalError(reply);
  return decodeTagData(reply.data);
}
