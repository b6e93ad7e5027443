// Keeps the Simulate switches in device state, and one memory per simulated connection.
import { z } from 'zod';
import type { Clock } from '../../domain/clock';
import type { DeviceState } from '../../domain/deviceState';
import type { TagEntry } from '../../domain/documentQueries';
import type { Message } from '../../domain/message';
import { findFactorTag } from '../identity';
import { interpretReadResult, resolveScaleFactor } from '../interpretReadResult';
import { ProjectRecords } from '../ProjectRecords';
import type { DeviceSource } from '../SupervisorPool';
import type { DisplayValue, TagValue } from '../tagValue';
import { convertWriteValue } from '../writes/convertWriteValue';
import { DeviceMemory, type Cell } from './DeviceMemory';
import type { SimulatedSignal, SimulatedTagState, Simulation } from './simulation';

const MIN_PERIOD_SECONDS = 1;
const MAX_PERIOD_SECONDS = 86_400;

function createMemoryKey(projectId: string, connectionId: string): string {
  return JSON.stringify(['simulation', projectId, connectionId]);
}

export class Simulator implements Simulation {
  private readonly switches: ProjectRecords<boolean>;
  private readonly memories = new Map<string, DeviceMemory>();

  constructor(
    private readonly clock: Clock,
    deviceState: DeviceState,
  ) {
    this.switches = new ProjectRecords(deviceState, 'isSimulating', z.boolean());
  }

  isLoaded(projectId: string): boolean {
    return this.switches.isLoaded(projectId);
  }

  isSimulating = (projectId: string, connectionId: string): boolean =>
    this.switches.get(projectId, connectionId) ?? false;

  setSimulating = (projectId: string, connectionId: string, isOn: boolean): Promise<void> =>
    this.switches.set(projectId, connectionId, isOn);

  subscribe = (listener: () => void): (() => void) => this.switches.changes.subscribe(listener);

  getDeviceSource(projectId: string, connectionId: string): DeviceSource {
    return {
      key: createMemoryKey(projectId, connectionId),
      createDriver: () => this.getMemory(projectId, connectionId).createDriver(),
      needsNetwork: false,
    };
  }

  getTagState(projectId: string, entry: TagEntry): SimulatedTagState {
    const { signal, quality } = this.getCell(projectId, entry);
    return { signal, quality };
  }

  setQuality(projectId: string, entry: TagEntry, quality: TagValue['quality']): void {
    this.getCell(projectId, entry).quality = quality;
  }

  setSignal(projectId: string, entry: TagEntry, signal: SimulatedSignal): Message | null {
    let source: Cell['source'];
    if (signal.kind === 'value') {
      const rawValue = this.convertValue(projectId, entry, signal.value);
      if (typeof rawValue === 'object') return rawValue;
      source = rawValue;
    } else {
      const { kind, min, max, periodSeconds } = signal;
      if (!(periodSeconds >= MIN_PERIOD_SECONDS && periodSeconds <= MAX_PERIOD_SECONDS)) {
        const params = { min: MIN_PERIOD_SECONDS, max: MAX_PERIOD_SECONDS };
        return { key: 'runtime.write.outOfRange', params };
      }
      const isBool = entry.tag.dataType === 'Bool';
      const start = this.convertValue(projectId, entry, isBool ? false : min);
      if (typeof start === 'object') return start;
      const end = this.convertValue(projectId, entry, isBool ? true : max);
      if (typeof end === 'object') return end;
      const timing = { periodMs: periodSeconds * 1000, startedAtMs: this.clock.getMonotonicMs() };
      source = { kind, start: Number(start), end: Number(end), ...timing };
    }
    Object.assign(this.getCell(projectId, entry), { source, signal });
    return null;
  }

  private convertValue(
    projectId: string,
    { tag, connection }: TagEntry,
    value: DisplayValue,
  ): DisplayValue | Message {
    const memory = this.getMemory(projectId, connection.id);
    const factorTag = findFactorTag(tag, connection);
    const factor = resolveScaleFactor(
      tag,
      factorTag && {
        tag: factorTag,
        value: interpretReadResult(factorTag, memory.read(factorTag)),
      },
    );
    if (typeof factor !== 'number') return factor;
    const conversion = convertWriteValue(tag, { value }, factor);
    if (!conversion.isAllowed) return conversion.reason;
    if (conversion.adjustment !== 'clamped') return conversion.rawValue;
    return { key: 'faults.valueDoesNotFit', params: { dataType: tag.dataType } };
  }

  private getCell(projectId: string, { tag, connection }: TagEntry): Cell {
    return this.getMemory(projectId, connection.id).getCell(tag);
  }

  private getMemory(projectId: string, connectionId: string): DeviceMemory {
    const key = createMemoryKey(projectId, connectionId);
    const memory = this.memories.get(key) ?? new DeviceMemory(this.clock);
    this.memories.set(key, memory);
    return memory;
  }
}
