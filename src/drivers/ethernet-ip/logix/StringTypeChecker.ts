// Tells a custom string type from any other structure, once per layout.
import { Status } from '../cipStatus';
import { DINT_CODE, LEN_BYTE_COUNT, SINT_CODE, STRING_HANDLE } from './controllerTypes';
import { getMemberPath, type PathSegment } from './logixAddress';
import type { SendRequest } from './readValue';
import { decodeTagData, encodeReadTag } from './tagServices';
import type { TagType } from './TagTypeCache';

const MAX_PADDING_BYTE_COUNT = 3;

export class StringTypeChecker {
  private readonly resultsByLayout = new Map<string, boolean>();

  /** A string type has a DINT LEN, and a SINT array DATA that fills the rest of the structure. */
  async isStringType(
    path: readonly PathSegment[],
    { handle, byteCount }: TagType,
    send: SendRequest,
  ): Promise<boolean> {
    if (handle === STRING_HANDLE) return true;
    const layout = `${handle}/${byteCount}`;
    const knownResult = this.resultsByLayout.get(layout);
    if (knownResult !== undefined) return knownResult;

    const hasMember = async (memberPath: PathSegment[], code: number): Promise<boolean> => {
      const reply = await send(encodeReadTag(memberPath));
      return reply.status === Status.success && decodeTagData(reply.data).type.code === code;
    };
    const lastIndex = byteCount - LEN_BYTE_COUNT - MAX_PADDING_BYTE_COUNT - 1;
    const isString =
      lastIndex >= 0 &&
      (await hasMember(getMemberPath(path, 'LEN'), DINT_CODE)) &&
      (await hasMember(getMemberPath(path, 'DATA', lastIndex), SINT_CODE));
    this.resultsByLayout.set(layout, isString);
    return isString;
  }
}
