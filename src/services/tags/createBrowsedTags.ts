// Turns the nodes that a device lists into tags. The device's texts are cut to what a tag holds.
import type { Connection } from '../../domain/connection';
import { createUniqueName } from '../../domain/createUniqueName';
import type { CreateId } from '../../domain/fieldSchemas';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  tagSchema,
  type Tag,
} from '../../domain/tag';
import type { BrowseNode } from '../../drivers/driver';

const tagFieldsSchema = tagSchema.omit({ id: true });

export type NodeTag = NonNullable<BrowseNode['tag']>;

/** Undefined if the node's address is longer than a tag can hold. */
export function createBrowsedTag(nodeTag: NodeTag, id: string): Tag | undefined {
  const result = tagFieldsSchema.safeParse({
    ...nodeTag,
    name: (nodeTag.name.trim() || nodeTag.address).slice(0, MAX_TAG_NAME_LENGTH),
    unit: nodeTag.unit?.slice(0, MAX_UNIT_LENGTH),
    description: nodeTag.description?.slice(0, MAX_DESCRIPTION_LENGTH),
  });
  return result.data && { ...result.data, id };
}

/** A name that is taken gets its folder's name in front, and then a number. */
export function createBrowsedTags(
  picks: readonly { nodeTag: NodeTag; folderName: string }[],
  connection: Connection,
  createId: CreateId,
): Tag[] {
  const usedNames = connection.tags.map(({ name }) => name);
  const allNames = [...usedNames, ...picks.map(({ nodeTag }) => nodeTag.name)];
  return picks.flatMap(({ nodeTag, folderName }) => {
    const tag = createBrowsedTag(nodeTag, createId());
    if (!tag) return [];
    const isAmbiguous = allNames.filter((name) => name === nodeTag.name).length > 1;
    const baseName = isAmbiguous && folderName ? `${folderName}.${tag.name}` : tag.name;
    const name = createUniqueName(baseName, usedNames, MAX_TAG_NAME_LENGTH);
    usedNames.push(name);
    return [{ ...tag, name }];
  });
}
