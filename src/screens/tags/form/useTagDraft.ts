// The tag being edited, with the rules that tie its fields together.
import { useMemo, useState } from 'react';
import type { Connection } from '../../../domain/connection';
import type { MessageKey } from '../../../domain/message';
import { tagSchema, type Tag } from '../../../domain/tag';
import { getProtocolDefinition } from '../../../drivers/registry';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import { findTagProblems, normalizeTag, type TagProblems } from '../../../services/tags/tagRules';

const DEFAULT_STRING_LENGTH = 16;
const EMPTY_STATE = { changes: {} as Partial<Tag>, isSubmitted: false };

export interface TagDraft {
  values: Tag;
  isDirty: boolean;
  /** The tag as it would be read, or null while a field other than its name is refused. */
  readableTag: Tag | null;
  update(changes: Partial<Tag>): void;
  /** The error of a field, from the first attempt to save on. */
  getError(field: keyof Tag): string | undefined;
  /** The tag to save, or null after showing the errors. */
  submit(): Tag | null;
  reset(): void;
}

/** changes, with the changes of other fields that they imply. */
function completeChanges(
  baseTag: Tag,
  tag: Tag,
  changes: Partial<Tag>,
  connection: Connection,
): Partial<Tag> {
  const completed = { ...changes };
  if (changes.address !== undefined) {
    const resolution = getProtocolDefinition(connection.protocol).resolveAddress(changes.address);
    if (resolution.isValid && !resolution.dataTypes.includes(tag.dataType)) {
      const { dataTypes } = resolution;
      completed.dataType = dataTypes.includes(baseTag.dataType)
        ? baseTag.dataType
        : (dataTypes[0] ?? tag.dataType);
    }
    // These are the device's facts about the stored address.
    const isStoredAddress = changes.address.trim() === baseTag.address;
    completed.namespaceUri = isStoredAddress ? baseTag.namespaceUri : undefined;
    completed.isReadOnlyOnDevice = isStoredAddress ? baseTag.isReadOnlyOnDevice : undefined;
  }
  if (completed.dataType === 'String') {
    completed.stringLength = tag.stringLength ?? DEFAULT_STRING_LENGTH;
  }
  return completed;
}

function findProblems(tag: Tag, connection: Connection): TagProblems {
  const problems = findTagProblems(tag, connection);
  for (const issue of tagSchema.safeParse(tag).error?.issues ?? []) {
    problems[issue.path[0] as keyof Tag] = { key: issue.message as MessageKey };
  }
  return problems;
}

/** Fields that were not edited follow baseTag, which the Designer or a sync can change meanwhile. */
export function useTagDraft(baseTag: Tag, connection: Connection): TagDraft {
  const formatMessage = useFormatMessage();
  const [state, setState] = useState(EMPTY_STATE);
  const { isSubmitted } = state;
  const values = useMemo(() => ({ ...baseTag, ...state.changes }), [baseTag, state.changes]);
  const tag = useMemo(() => normalizeTag(values, connection), [values, connection]);
  const problems = findProblems(tag, connection);
  const isReadable = Object.keys(problems).every((field) => field === 'name');

  return {
    values,
    isDirty: Object.keys(state.changes).length > 0,
    readableTag: isReadable ? tag : null,
    update: (changes) =>
      setState((current) => ({
        ...current,
        changes: { ...current.changes, ...completeChanges(baseTag, values, changes, connection) },
      })),
    getError(field) {
      const problem = problems[field];
      return isSubmitted && problem ? formatMessage(problem) : undefined;
    },
    submit() {
      setState((current) => ({ ...current, isSubmitted: true }));
      return isReadable && !problems.name ? tagSchema.parse(tag) : null;
    },
    reset: () => setState(EMPTY_STATE),
  };
}
