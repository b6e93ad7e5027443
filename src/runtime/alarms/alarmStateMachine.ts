// The states of an alarm, and the condition that raises and clears it.
import type { Alarm } from '../../domain/alarm';
import { removeBinaryNoise } from '../../domain/formatNumber';

export const ALARM_STATES = [
  'Normal',
  'Unacknowledged',
  'Acknowledged',
  'ReturnedUnacknowledged',
  'Shelved',
] as const;
export type AlarmState = (typeof ALARM_STATES)[number];

export const ALARM_TRANSITIONS = ['raise', 'clear', 'acknowledge', 'shelve', 'unshelve'] as const;
export type AlarmTransition = (typeof ALARM_TRANSITIONS)[number];

const NEXT_STATES: Record<AlarmState, Partial<Record<AlarmTransition, AlarmState>>> = {
  Normal: { raise: 'Unacknowledged' },
  Unacknowledged: {
    clear: 'ReturnedUnacknowledged',
    acknowledge: 'Acknowledged',
    shelve: 'Shelved',
  },
  Acknowledged: { clear: 'Normal', shelve: 'Shelved' },
  ReturnedUnacknowledged: { raise: 'Unacknowledged', acknowledge: 'Normal', shelve: 'Shelved' },
  Shelved: { unshelve: 'Normal' },
};

/** Null if transition has no effect in state. An alarm that leaves the shelf active sounds anew. */
export function getNextAlarmState(
  state: AlarmState,
  transition: AlarmTransition,
  isActive: boolean,
): AlarmState | null {
  const nextState = NEXT_STATES[state][transition] ?? null;
  return nextState && transition === 'unshelve' && isActive ? 'Unacknowledged' : nextState;
}

export function needsAcknowledgement(state: AlarmState): boolean {
  return state === 'Unacknowledged' || state === 'ReturnedUnacknowledged';
}

/** The deadband applies only to clearing, that is, while isActive. */
export function isConditionMet(alarm: Alarm, value: boolean | number, isActive: boolean): boolean {
  const { condition, limit } = alarm;
  const number = Number(value);
  const deadband = isActive ? alarm.deadband : 0;
  const lowerLimit = deadband === 0 ? limit : removeBinaryNoise(limit - deadband);
  const upperLimit = deadband === 0 ? limit : removeBinaryNoise(limit + deadband);
  const isAtIncludedLimit = alarm.isLimitIncluded === true && number === limit;
  switch (condition) {
    case 'above':
      return number > lowerLimit || isAtIncludedLimit;
    case 'below':
      return number < upperLimit || isAtIncludedLimit;
    case 'equal':
      return number >= lowerLimit && number <= upperLimit;
    case 'on':
      return number !== 0;
    case 'off':
      return number === 0;
  }
}
