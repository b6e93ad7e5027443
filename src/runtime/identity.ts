// Keys that tell when two connections share a socket, and when a tag has become another value.
import type { Connection } from '../domain/connection';
import type { Tag } from '../domain/tag';
import type { DriverTag } from '../drivers/driver';

/** A login belongs to one connection, and a simulated process has no endpoint: neither is shared. */
export function createEndpointKey({ id, protocol, host, port, params }: Connection): string {
  const isExclusive =
    protocol === 'Simulated' || ('authType' in params && params.authType !== 'Anonymous');
  const sortedParams = Object.entries(params)
    .filter(([, value]) => value !== undefined)
    .sort(([left], [right]) => (left < right ? -1 : 1));
  return JSON.stringify([protocol, host.toLowerCase(), port, sortedParams, isExclusive && id]);
}

/**
 * The id names what is read, not the tag. An edited, unsaved tag thus never takes the result of the
 * saved one, and a result that was under way during an edit matches nothing.
 */
export function createDriverTag(tag: Tag, factorTag?: Tag): DriverTag {
  const { address, dataType, byteOrder, stringLength, namespaceUri } = tag;
  const scaleFactorTagId = factorTag && createDriverTag(factorTag).id;
  const shape = { address, dataType, byteOrder, stringLength, namespaceUri, scaleFactorTagId };
  return { id: JSON.stringify(Object.values(shape)), ...shape };
}

/** Changes with every field that decides what the value of tag means. */
export function createTagSignature(tag: Tag, factorTag?: Tag): string {
  return JSON.stringify([
    createDriverTag(tag).id,
    tag.scaleMul,
    tag.scaleOff,
    tag.noDataValue,
    tag.isInverted === true,
    tag.isMissingFromSource === true,
    tag.scaleFactorTagId === undefined,
    factorTag && createTagSignature(factorTag),
  ]);
}

/** Undefined if tag has no factor, or one that it cannot use: gone, itself, or scaled by another. */
export function findFactorTag(tag: Tag, connection: Connection): Tag | undefined {
  if (!tag.scaleFactorTagId || tag.scaleFactorTagId === tag.id) return undefined;
  const factorTag = connection.tags.find(({ id }) => id === tag.scaleFactorTagId);
  return factorTag?.scaleFactorTagId === undefined ? factorTag : undefined;
}
