// The controller's type of each tag, as learned from read replies on one connection.
import type { DataType } from '../../../domain/dataType';
import { PACKED_BOOL_BIT_COUNT, PACKED_BOOL_CODE, type ControllerType } from './controllerTypes';
import {
  formatSegments,
  getElementIndex,
  replaceElementIndex,
  type LogixAddress,
} from './logixAddress';

export interface TagType extends ControllerType {
  /** The size of one element. */
  byteCount: number;
}

/** All elements of a one-dimensional array share a key. */
export function getTypeKey({ segments }: LogixAddress): string {
  return formatSegments(replaceElementIndex(segments, 0)).toLowerCase();
}

/** Whether the address on the wire depends on the array's type, which is read from index 0. */
export function isBoolElement(address: LogixAddress, dataType: DataType): boolean {
  return (
    dataType === 'Bool' && address.bitIndex === null && getElementIndex(address.segments) !== null
  );
}

/** Turns an element of a packed BOOL array into a bit of a word. Other addresses are unchanged. */
export function resolveWireAddress(
  address: LogixAddress,
  dataType: DataType,
  type: ControllerType | undefined,
): LogixAddress {
  if (type?.code !== PACKED_BOOL_CODE || !isBoolElement(address, dataType)) return address;
  const index = getElementIndex(address.segments)!;
  return {
    segments: replaceElementIndex(address.segments, Math.floor(index / PACKED_BOOL_BIT_COUNT)),
    bitIndex: index % PACKED_BOOL_BIT_COUNT,
  };
}

export class TagTypeCache {
  /** Changes with every entry, which makes a read plan out of date. */
  revision = 0;
  private readonly types = new Map<string, TagType>();

  get(typeKey: string): TagType | undefined {
    return this.types.get(typeKey);
  }

  set(typeKey: string, { code, handle }: ControllerType, byteCount: number): void {
    const known = this.types.get(typeKey);
    if (known?.code === code && known.handle === handle && known.byteCount >= byteCount) return;
    this.types.set(typeKey, { code, handle, byteCount });
    this.revision += 1;
  }

  delete(typeKey: string): void {
    if (this.types.delete(typeKey)) this.revision += 1;
  }
}
