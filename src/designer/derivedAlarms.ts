// Alarms that the Designer derives: from a widget's threshold, or from those of another tag.
import { MAX_ALARM_MESSAGE_LENGTH, type Alarm } from '../domain/alarm';
import type { CreateId } from '../domain/fieldSchemas';
import type { Threshold } from '../widgets/propSchemas';

type AlarmCondition = Pick<Alarm, 'tagId' | 'condition' | 'limit'>;

export function hasAlarm(alarms: readonly Alarm[], expected: AlarmCondition): boolean {
  return alarms.some(
    ({ tagId, condition, limit }) =>
      tagId === expected.tagId && condition === expected.condition && limit === expected.limit,
  );
}

export function getThresholdCondition(threshold: Threshold, tagId: string): AlarmCondition {
  return { tagId, condition: threshold.direction, limit: threshold.value };
}

function isRedColor(color: string): boolean {
  const getChannel = (index: number): number => parseInt(color.slice(index, index + 2), 16);
  return getChannel(1) > 2 * Math.max(getChannel(3), getChannel(5));
}

/** A red threshold makes a high priority alarm, and any other a medium one. */
export function createThresholdAlarm(
  threshold: Threshold,
  { id, tagId, message }: Pick<Alarm, 'id' | 'tagId' | 'message'>,
): Alarm {
  return {
    id,
    ...getThresholdCondition(threshold, tagId),
    isLimitIncluded: true,
    message: message.slice(0, MAX_ALARM_MESSAGE_LENGTH).trim(),
    priority: isRedColor(threshold.color) ? 'high' : 'medium',
    deadband: 0,
    onDelaySeconds: 0,
  };
}

/** Copies the alarms of each key of newTagIds to its value, unless that tag has an equal one. */
export function copyAlarms(
  alarms: readonly Alarm[],
  newTagIds: ReadonlyMap<string, string>,
  mapMessage: (message: string) => string,
  createId: CreateId,
): Alarm[] {
  return alarms.flatMap((alarm) => {
    const tagId = newTagIds.get(alarm.tagId);
    if (!tagId || hasAlarm(alarms, { ...alarm, tagId })) return [];
    const message =
      mapMessage(alarm.message).slice(0, MAX_ALARM_MESSAGE_LENGTH).trim() || alarm.message;
    return [{ ...alarm, id: createId(), tagId, message }];
  });
}
