// The source of time and timers, injected so that tests never wait.
export type CancelTimer = () => void;

export interface Clock {
  /** For ages and timeouts: unaffected by a change of the device's date. */
  getMonotonicMs(): number;
  /** Milliseconds since the Unix epoch, for display and storage. */
  getWallMs(): number;
  setTimer(delayMs: number, callback: () => void): CancelTimer;
}

export function waitFor(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.setTimer(delayMs, resolve));
}
