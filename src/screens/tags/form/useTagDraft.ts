// The tag being edited, with the rules that tie its fields together.
import { useMemo, useState } from 'react';
import type { Connection } from '../../../domain/connection';
import type { MessageKey } from '../../../domain/message';
import { tagSchema, type Tag } from '../../../domain/tag';
import { getProtocolDefinition } from '../../../drivers/registry';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import { findTagProblems, normalizeTag, type TagProblems } from '../../../services/tags/tagRules';

const DEFAULT_STRING_LENGTH = 16;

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
  restart(tag: Tag): void;
}

function applyChanges(tag: Tag, changes: Partial<Tag>, connection: Connection): Tag {
  const edited = { ...tag, ...changes };
  if (changes.address !== undefined) {
    const { resolveAddress } = getProtocolDefinition(connection.protocol);
    const resolution = resolveAddress(changes.address);
    const dataTypes = resolution.isValid ? resolution.dataTypes : [];
    if (!dataTypes.includes(edited.dataType)) edited.dataType = dataTypes[0] ?? edited.dataType;
    // These were the device's facts about the old address.
    edited.namespaceUri = undefined;
    edited.isReadOnlyOnDevice = undefined;
  }
  if (edited.dataType === 'String') edited.stringLength ??= DEFAULT_STRING_LENGTH;
  return edited;
}

function findProblems(tag: Tag, connection: Connection): TagProblems {
  const problems = findTagProblems(tag, connection);
  for (const issue of tagSchema.safeParse(tag).error?.issues ?? []) {
    problems[issue.path[0] as keyof Tag] = { key: issue.message as MessageKey };
  }
  return problems;
}

export function useTagDraft(initialTag: Tag, connection: Connection): TagDraft {
  const formatMessage = useFormatMessage();
  const [state, setState] = useState({ values: initialTag, isDirty: false, isSubmitted: false });
  const { values, isDirty, isSubmitted } = state;
  const tag = useMemo(() => normalizeTag(values, connection), [values, connection]);
  const problems = findProblems(tag, connection);
  const isReadable = Object.keys(problems).every((field) => field === 'name');

  return {
    values,
    isDirty,
    readableTag: isReadable ? tag : null,
    update: (changes) =>
      setState((current) => ({
        ...current,
        values: applyChanges(current.values, changes, connection),
        isDirty: true,
      })),
    getError(field) {
      const problem = problems[field];
      return isSubmitted && problem ? formatMessage(problem) : undefined;
    },
    submit() {
      setState((current) => ({ ...current, isSubmitted: true }));
      return isReadable && !problems.name ? tagSchema.parse(tag) : null;
    },
    restart: (nextTag) => setState({ values: nextTag, isDirty: false, isSubmitted: false }),
  };
}
