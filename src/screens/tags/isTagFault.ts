// Tells a tag's own fault from "not read yet" and from the fault of its whole connection.
import type { MessageKey } from '../../domain/message';
import type { TagValue } from '../../runtime/tagValue';

const WAITING_REASONS: readonly MessageKey[] = [
  'runtime.value.notRead',
  'runtime.value.notConnected',
];

export function isTagFault(value: TagValue | null): value is TagValue & { quality: 'Bad' } {
  return value?.quality === 'Bad' && !WAITING_REASONS.includes(value.reason.key);
}
