// The alarms of a run, as the bell, the alarm list and the widget markers see them.
import { z } from 'zod';
import { alarmSchema } from '../../domain/alarm';
import type { Observable } from '../../domain/observable';
import { ALARM_STATES, ALARM_TRANSITIONS } from './alarmStateMachine';

export const MAX_SHELVE_MS = 24 * 3_600_000;

const alarmSubjectSchema = z.object({
  /** process: a defined alarm. notMonitored: its tag is not Good. connection: its device is lost. */
  source: z.enum(['process', 'notMonitored', 'connection']),
  /** The id of the definition, or of the connection. */
  sourceId: z.string(),
  /** The user's message of the definition, or the name of the connection. */
  text: z.string(),
  priority: alarmSchema.shape.priority,
  /** Null for a connection. */
  tag: z.object({ id: z.string(), name: z.string(), unit: z.string() }).nullable(),
  isSimulated: z.boolean(),
});

const alarmValueSchema = z.union([z.boolean(), z.number()]).nullable();

export const alarmEntrySchema = alarmSubjectSchema.extend({
  id: z.string(),
  state: z.enum(ALARM_STATES),
  /** Whether the cause is still present. It is tracked on the shelf too. */
  isActive: z.boolean(),
  /** The wall time and the tag's value when it was last raised. */
  raisedAtMs: z.number(),
  value: alarmValueSchema,
  /** untilMs is wall time, for display. */
  shelf: z.object({ untilMs: z.number(), durationMs: z.number() }).nullable(),
});

export const alarmEventSchema = alarmSubjectSchema.extend({
  kind: z.literal('alarm'),
  timeMs: z.number(),
  transition: z.enum(ALARM_TRANSITIONS),
  /** The state after the transition. */
  state: z.enum(ALARM_STATES),
  /** The tag's value, for raise and clear. */
  value: alarmValueSchema,
});

export type AlarmSubject = z.infer<typeof alarmSubjectSchema>;
export type AlarmEntry = z.infer<typeof alarmEntrySchema>;
export type AlarmEvent = z.infer<typeof alarmEventSchema>;

export interface AlarmMonitor {
  /** Every alarm that is not Normal: unacknowledged first, shelved last, then by priority, newest. */
  readonly entries: Observable<readonly AlarmEntry[]>;
  /** The entry of the highest priority on any of tagIds that is not shelved. */
  findEntryForTags(tagIds: readonly string[]): AlarmEntry | null;
  /** Pass the ids that the user saw, so that "all" never swallows an alarm that has just come. */
  acknowledge(entryIds: readonly string[]): void;
  /** durationMs is in 1..MAX_SHELVE_MS. */
  shelve(entryId: string, durationMs: number): void;
  unshelve(entryId: string): void;
  /** The transitions of one scan or action. Sound for those whose state is Unacknowledged. */
  subscribeToEvents(listener: (events: readonly AlarmEvent[]) => void): () => void;
}
