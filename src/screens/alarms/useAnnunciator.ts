// Sounds and vibrates for the alarms of a run, as the settings allow.
import { useEffect, useMemo } from 'react';
import { useAppServices } from '../../hooks/useAppServices';
import type { AlarmMonitor } from '../../runtime/alarms/alarmMonitor';
import { Annunciator } from '../../services/alarms/Annunciator';

export function useAnnunciator(alarms: AlarmMonitor): Annunciator {
  const { alarmSound, clock, isActive, settings } = useAppServices();
  const annunciator = useMemo(
    () =>
      new Annunciator(alarms.entries, clock, () => {
        if (!isActive.get()) return;
        const { isAlarmSoundEnabled, isAlarmVibrationEnabled } = settings.store.getState();
        if (isAlarmSoundEnabled) alarmSound.play();
        if (isAlarmVibrationEnabled) alarmSound.vibrate();
      }),
    [alarms, alarmSound, clock, isActive, settings],
  );
  useEffect(() => annunciator.start(), [annunciator]);
  return annunciator;
}
