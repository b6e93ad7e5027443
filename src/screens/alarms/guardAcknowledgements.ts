// Ignores the second half of a double tap in the alarm list. The first half reorders the list or
// closes a menu, so the second would acknowledge an alarm that the operator has not read.
import type { Clock } from '../../domain/clock';
import { DOUBLE_TAP_GUARD_MS } from '../../domain/doubleTapGuard';
import type { AlarmMonitor } from '../../runtime/alarms/alarmMonitor';

export function guardAcknowledgements(alarms: AlarmMonitor, clock: Clock): AlarmMonitor {
  let lastActionAtMs = -Infinity;
  return {
    ...alarms,
    acknowledge(entryIds) {
      if (clock.getMonotonicMs() - lastActionAtMs < DOUBLE_TAP_GUARD_MS) return;
      lastActionAtMs = clock.getMonotonicMs();
      alarms.acknowledge(entryIds);
    },
    shelve(entryId, durationMs) {
      lastActionAtMs = clock.getMonotonicMs();
      alarms.shelve(entryId, durationMs);
    },
    unshelve(entryId) {
      lastActionAtMs = clock.getMonotonicMs();
      alarms.unshelve(entryId);
    },
  };
}
