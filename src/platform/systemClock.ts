// The real clock. It uses only globals that Hermes, browsers and Node all have.
import type { Clock } from '../domain/clock';

export const systemClock: Clock = {
  getMonotonicMs: () => performance.now(),
  getWallMs: () => Date.now(),
  setTimer(delayMs, callback) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
