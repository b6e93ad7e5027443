// Repeated equipment: copies of tags with other names and addresses, and of whole connections.
import { copyAlarms } from '../../designer/derivedAlarms';
import {
  relabelAlarmMessage,
  replaceInLabel,
  type TextReplacement,
} from '../../designer/textReplacement';
import type { Alarm } from '../../domain/alarm';
import type { Connection } from '../../domain/connection';
import { upsertAlarms, upsertConnection, upsertTags } from '../../domain/documentEdits';
import type { CreateId } from '../../domain/fieldSchemas';
import { ReasonError, type MessageKey } from '../../domain/message';
import type { ProjectDocument } from '../../domain/projectDocument';
import { remapTagReferences } from '../../domain/references';
import { tagSchema, type Tag } from '../../domain/tag';
import type { ProtocolDefinition } from '../../drivers/driver';
import { getProtocolDefinition } from '../../drivers/registry';
import { getNamespaceUriAt } from './tagRules';

export interface Replacement {
  find: string;
  replaceWith: string;
}

export interface TagDuplication {
  name: Replacement;
  address: Replacement;
  addressOffset: number;
  copyCount: number;
}

interface Copies {
  tags: Tag[];
  alarms: Alarm[];
}

/** "Drive09" and step 2 give "Drive11". */
function incrementLastNumber(text: string, step: number): string {
  return text.replace(/\d+(?=\D*$)/, (digits) =>
    String(Number(digits) + step).padStart(digits.length, '0'),
  );
}

function replaceText(text: string, { find, replaceWith }: Replacement, copyIndex: number): string {
  return find === '' ? text : text.split(find).join(incrementLastNumber(replaceWith, copyIndex));
}

function createLabelRule({ find, replaceWith }: Replacement, copyIndex: number): TextReplacement {
  return { searchText: find, replacementText: incrementLastNumber(replaceWith, copyIndex) };
}

function createRefusal(
  key: MessageKey,
  tag: Tag,
  params: Record<string, string> = {},
): ReasonError {
  return new ReasonError(`duplication of tag ${tag.name} refused: ${key}`, {
    key,
    params: { name: tag.name, ...params },
  });
}

/** Gives tags new ids. A scale factor among them, and their alarms, follow the copies. */
function copyWithAlarms(
  document: ProjectDocument,
  tags: readonly Tag[],
  relabelMessage: (message: string) => string,
  createId: CreateId,
): Copies {
  const newIds = new Map(tags.map(({ id }) => [id, createId()]));
  const mapTagId = (tagId: string): string => newIds.get(tagId) ?? tagId;
  return {
    tags: tags.map((tag) => remapTagReferences({ ...tag, id: mapTagId(tag.id) }, { mapTagId })),
    alarms: copyAlarms(document.alarms, newIds, relabelMessage, createId),
  };
}

function applyDuplication(
  tag: Tag,
  options: TagDuplication,
  copyIndex: number,
  definition: ProtocolDefinition,
): Tag {
  const name = replaceText(tag.name, options.name, copyIndex).trim();
  if (!tag.name.includes(options.name.find)) {
    throw createRefusal('tags.duplicate.nameUnchanged', tag, { find: options.name.find });
  }
  if (!tagSchema.shape.name.safeParse(name).success) {
    throw createRefusal('tags.duplicate.nameTooLong', tag);
  }
  const replacedAddress = replaceText(tag.address, options.address, copyIndex);
  const offset = options.addressOffset * (copyIndex + 1);
  const address = offset ? definition.offsetAddress?.(replacedAddress, offset) : replacedAddress;
  if (!address || !definition.resolveAddress(address, tag).isValid) {
    throw createRefusal('tags.duplicate.addressOutOfRange', tag);
  }
  const description = replaceInLabel(tag.description, createLabelRule(options.name, copyIndex), [
    tag.name,
  ]);
  const isDescriptionValid = tagSchema.shape.description.safeParse(description).success;
  // The copy does not come from the imported file, so a later import must not move it.
  return {
    ...tag,
    name,
    address,
    namespaceUri: getNamespaceUriAt(tag, address),
    description: isDescriptionValid ? description : tag.description,
    sourceName: undefined,
  };
}

/** All or nothing: throws a ReasonError that names the first tag that cannot be copied. */
export function duplicateTags(
  document: ProjectDocument,
  connection: Connection,
  sourceTags: readonly Tag[],
  options: TagDuplication,
  createId: CreateId,
): { document: ProjectDocument; copies: Tag[] } {
  if (options.name.find === '') {
    throw new ReasonError('name.find is empty', { key: 'tags.duplicate.needsName' });
  }
  const definition = getProtocolDefinition(connection.protocol);
  const getCanonicalAddress = ({ address }: Tag): string => {
    const resolution = definition.resolveAddress(address);
    return resolution.isValid ? resolution.canonicalAddress : address;
  };
  // A copy on the address of another tag would make one drive's controls move another.
  const namesByAddress = new Map(
    connection.tags.map((tag) => [getCanonicalAddress(tag), tag.name]),
  );
  const sourceNames = sourceTags.map(({ name }) => name);
  const copies: Copies = { tags: [], alarms: [] };

  for (let copyIndex = 0; copyIndex < options.copyCount; copyIndex += 1) {
    const movedTags = sourceTags.map((tag) => {
      const movedTag = applyDuplication(tag, options, copyIndex, definition);
      const otherName = namesByAddress.get(getCanonicalAddress(movedTag));
      if (otherName) throw createRefusal('tags.duplicate.addressInUse', tag, { otherName });
      return movedTag;
    });
    for (const tag of movedTags) namesByAddress.set(getCanonicalAddress(tag), tag.name);
    const rule = createLabelRule(options.name, copyIndex);
    const relabelMessage = (message: string): string =>
      relabelAlarmMessage(message, rule, sourceNames);
    const copy = copyWithAlarms(document, movedTags, relabelMessage, createId);
    copies.tags.push(...copy.tags);
    copies.alarms.push(...copy.alarms);
  }
  const edited = upsertAlarms(upsertTags(document, connection.id, copies.tags), copies.alarms);
  return { document: edited, copies: copies.tags };
}

/** Adds connection with copies of its tags, which still have the ids of source's, and their alarms. */
export function addConnectionCopy(
  document: ProjectDocument,
  source: Connection,
  connection: Connection,
  createId: CreateId,
): ProjectDocument {
  const rule = { searchText: source.name, replacementText: connection.name };
  const relabelMessage = (message: string): string => relabelAlarmMessage(message, rule, []);
  const { tags, alarms } = copyWithAlarms(document, connection.tags, relabelMessage, createId);
  return upsertAlarms(upsertConnection(document, { ...connection, tags }), alarms);
}
