import {
  ALARM_STATES,
  ALARM_TRANSITIONS,
  getNextAlarmState,
  isConditionMet,
} from './alarmStateMachine';

const TRANSITIONS = [
  ['Normal', 'raise', 'Unacknowledged'],
  ['Unacknowledged', 'clear', 'ReturnedUnacknowledged'],
  ['Unacknowledged', 'acknowledge', 'Acknowledged'],
  ['Unacknowledged', 'shelve', 'Shelved'],
  ['Acknowledged', 'clear', 'Normal'],
  ['Acknowledged', 'shelve', 'Shelved'],
  ['ReturnedUnacknowledged', 'raise', 'Unacknowledged'],
  ['ReturnedUnacknowledged', 'acknowledge', 'Normal'],
  ['ReturnedUnacknowledged', 'shelve', 'Shelved'],
  ['Shelved', 'unshelve', 'Normal'],
];

test.each(TRANSITIONS)('in %s, %s leads to %s', (state, transition, expectedState) => {
  expect(getNextAlarmState(state, transition, false)).toBe(expectedState);
});

test('an alarm that leaves the shelf while active is Unacknowledged', () => {
  expect(getNextAlarmState('Shelved', 'unshelve', true)).toBe('Unacknowledged');
});

test('no other transition has an effect', () => {
  const effective = ALARM_STATES.flatMap((state) =>
    ALARM_TRANSITIONS.filter((transition) => getNextAlarmState(state, transition, true)),
  );
  expect(effective).toHaveLength(TRANSITIONS.length);
});

test.each([
  ['above', 0.3, false, false],
  ['above', 0.31, false, true],
  ['above', 0.21, true, true],
  ['above', 0.2, true, false],
  ['below', 0.3, false, false],
  ['below', 0.39, true, true],
  ['below', 0.4, true, false],
  ['equal', 0.35, false, false],
  ['equal', 0.3, false, true],
  ['equal', 0.35, true, true],
  ['on', true, false, true],
  ['on', 0, true, false],
  ['off', false, false, true],
  ['off', 3, true, false],
])('%s 0.3 with deadband 0.1, at %p, active %s: %s', (condition, value, isActive, expected) => {
  expect(isConditionMet({ condition, limit: 0.3, deadband: 0.1 }, value, isActive)).toBe(expected);
});

test.each(['above', 'below'])('%s with isLimitIncluded is met at the limit itself', (condition) => {
  const alarm = { condition, limit: 1, deadband: 0, isLimitIncluded: true };
  expect(isConditionMet(alarm, 1, false)).toBe(true);
});
