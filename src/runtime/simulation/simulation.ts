// The Simulate switch of a connection, and what the user can do to its tags.
import type { TagEntry } from '../../domain/documentQueries';
import type { Message } from '../../domain/message';
import type { DisplayValue, TagValue } from '../tagValue';

/** In displayed units. A Bool tag is on for the upper half of a waveform. */
export type SimulatedSignal =
  | { kind: 'value'; value: DisplayValue }
  | { kind: 'sine' | 'ramp'; min: number; max: number; periodSeconds: number };

export interface SimulatedTagState {
  /** Null: the tag holds its initial zero, or what a control wrote last. */
  signal: SimulatedSignal | null;
  quality: TagValue['quality'];
}

/** Runs and previews follow the switch at once. Test and browsing always use the real device. */
export interface Simulation {
  /** False until the stored switches of the project have loaded, which notifies subscribers. */
  isSimulating(projectId: string, connectionId: string): boolean;
  /** Rejects if the switch could not be stored. It then holds until the app closes. */
  setSimulating(projectId: string, connectionId: string, isSimulating: boolean): Promise<void>;
  /** Notified when a switch changes. */
  subscribe(listener: () => void): () => void;

  /** Tag states last until the app closes. */
  getTagState(projectId: string, entry: TagEntry): SimulatedTagState;
  /** Returns why signal does not suit the tag, or null once it is set. */
  setSignal(projectId: string, entry: TagEntry, signal: SimulatedSignal): Message | null;
  setQuality(projectId: string, entry: TagEntry, quality: TagValue['quality']): void;
}
