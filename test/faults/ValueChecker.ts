// Gives each sensor a value that names the sensor and the tick, and checks every Good value by it.
import type { Clock } from '../../src/domain/clock';
import type { RuntimeSession, ScanEvent } from '../../src/runtime/runtimeSession';
import type { DeviceTag, TestDevice } from '../servers/devices/testDevice';

export const TICK_MS = 250;
export const POLL_MS = 1000;
const MAX_SENSOR_COUNT = 32;

export class ValueChecker {
  readonly violations: string[] = [];
  /** The scans in a row in which every sensor was Good. */
  goodScanCount = 0;
  private lastScan: ScanEvent | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly device: TestDevice,
    private readonly session: RuntimeSession,
    private readonly sensors: readonly DeviceTag[],
  ) {
    this.updateSensors();
    session.subscribeToScans((scan) => {
      this.lastScan = scan;
      const isGood = sensors.every(({ address }) => session.getValue(address).quality === 'Good');
      this.goodScanCount = isGood ? this.goodScanCount + 1 : 0;
      this.checkValues();
    });
  }

  updateSensors(): void {
    const tick = this.clock.getMonotonicMs() / TICK_MS;
    this.sensors.forEach((tag, index) =>
      this.device.setValue(tag, tick * MAX_SENSOR_COUNT + index),
    );
  }

  checkValues(): void {
    this.sensors.forEach(({ address }, index) => {
      const { quality, value } = this.session.getValue(address);
      if (quality !== 'Good') {
        this.goodScanCount = 0;
        return;
      }
      const violation = this.findViolation(Number(value), index);
      const nowMs = this.clock.getMonotonicMs();
      if (violation) this.violations.push(`${address} = ${value} at ${nowMs} ms: ${violation}`);
    });
  }

  private findViolation(value: number, sensorIndex: number): string | null {
    if (this.session.connections.get()[0]?.state !== 'Connected') return 'not Connected';
    if (!this.lastScan) return 'no scan has ended';
    if (value % MAX_SENSOR_COUNT !== sensorIndex) return 'value of another address';
    const { startedAtMs, durationMs } = this.lastScan;
    const endedAtMs = startedAtMs + durationMs;
    const setAtMs = Math.floor(value / MAX_SENSOR_COUNT) * TICK_MS;
    if (setAtMs <= startedAtMs - TICK_MS || setAtMs > endedAtMs) return 'not from the last scan';
    const ageMs = this.clock.getMonotonicMs() - endedAtMs;
    return ageMs > Math.max(3 * POLL_MS, 2 * durationMs) ? `age ${ageMs} ms` : null;
  }
}
