// The device's speaker and vibrator, for alarms. Each call gives one short burst.
export interface AlarmSound {
  play(): void;
  vibrate(): void;
}
