// Keeps the app in one project's Runtime until that project's PIN is entered.
import { z } from 'zod';
import type { Clock } from '../../domain/clock';
import { createTaskQueue } from '../../domain/createTaskQueue';
import type { DeviceState, RecordTable } from '../../domain/deviceState';
import { createObservable, type Observable } from '../../domain/observable';
import type { SecretStore } from '../devicePorts';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;
const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

const FIRST_DELAYED_FAILURE_COUNT = 3;
const FIRST_DELAY_MS = 5000;
const MAX_DELAY_MS = 300_000;

const STATE_KEY = 'state';
const stateSchema = z.object({ projectId: z.string().nullable(), failureCount: z.number() });

export type PinResult = 'accepted' | 'rejected' | 'throttled';

export interface PinRequest {
  /** unlock: the PIN ends the lock. The others allow one action and leave it on. */
  purpose: 'unlock' | 'changeOption' | 'trustCertificate';
  projectId: string;
  /** True only after verifyPin has accepted a PIN. */
  answer(isAuthorized: boolean): void;
}

interface LockDependencies {
  clock: Clock;
  deviceState: DeviceState;
  secrets: SecretStore;
  /** A storage fault never keeps out a user who knows the PIN, so it is only reported. */
  onStorageError(error: unknown): void;
}

/** In hex, because a project id may hold characters that the secure store refuses in a key. */
function createSecretKey(projectId: string): string {
  const codes = Array.from(projectId, (character) => character.codePointAt(0)!.toString(16));
  return `operatorPin.${codes.join('-')}`;
}

function calculateDelayMs(failureCount: number): number {
  if (failureCount < FIRST_DELAYED_FAILURE_COUNT) return 0;
  return Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - FIRST_DELAYED_FAILURE_COUNT));
}

export class OperatorLock {
  private readonly projectId = createObservable<string | null>(null);
  private readonly openRequest = createObservable<PinRequest | null>(null);
  private readonly table: RecordTable<z.infer<typeof stateSchema>>;
  private readonly enqueue = createTaskQueue();
  private failureCount = 0;
  private nextAttemptAtMs = 0;

  readonly lockedProjectId: Observable<string | null> = this.projectId;
  readonly request: Observable<PinRequest | null> = this.openRequest;

  constructor(private readonly dependencies: LockDependencies) {
    this.table = dependencies.deviceState.openTable('operatorLock', stateSchema);
  }

  /** The delay starts over with the app: the wall clock, which the user can set, plays no part. */
  async load(): Promise<void> {
    const state = await this.table.get(STATE_KEY);
    if (!state) return;
    this.setFailureCount(state.failureCount);
    // A backup that is restored to another phone can hold the lock without its PIN.
    if (state.projectId !== null && (await this.hasPin(state.projectId))) {
      this.projectId.set(state.projectId);
    }
  }

  async hasPin(projectId: string): Promise<boolean> {
    return (await this.dependencies.secrets.get(createSecretKey(projectId))) !== null;
  }

  /** Without newPin, the stored one applies. Rejects, and stays unlocked, if storing fails. */
  async lock(projectId: string, newPin?: string): Promise<void> {
    const lockedId = this.projectId.get();
    if (lockedId !== null) throw new Error(`projectId ${lockedId} is already locked`);
    if (newPin !== undefined) {
      if (!PIN_PATTERN.test(newPin)) {
        throw new RangeError(`newPin must be ${MIN_PIN_LENGTH}..${MAX_PIN_LENGTH} digits`);
      }
      await this.dependencies.secrets.set(createSecretKey(projectId), newPin);
    } else if (!(await this.hasPin(projectId))) {
      throw new Error(`projectId ${projectId} has no stored PIN`);
    }
    await this.table.set(STATE_KEY, { projectId, failureCount: 0 });
    this.setFailureCount(0);
    this.projectId.set(projectId);
  }

  /** Asks for the PIN, if the lock is on. */
  async authorize(purpose: PinRequest['purpose']): Promise<boolean> {
    const projectId = this.projectId.get();
    if (projectId === null) return true;
    this.openRequest.get()?.answer(false);
    const isAuthorized = await new Promise<boolean>((resolve) => {
      const request: PinRequest = {
        purpose,
        projectId,
        answer: (value) => {
          if (this.openRequest.get() === request) this.openRequest.set(null);
          resolve(value);
        },
      };
      this.openRequest.set(request);
    });
    if (isAuthorized && purpose === 'unlock') await this.unlock();
    return isAuthorized;
  }

  getRemainingDelayMs(): number {
    return Math.max(0, this.nextAttemptAtMs - this.dependencies.clock.getMonotonicMs());
  }

  verifyPin(projectId: string, pin: string): Promise<PinResult> {
    return this.enqueue(async () => {
      if (this.getRemainingDelayMs() > 0) return 'throttled';
      const storedPin = await this.dependencies.secrets.get(createSecretKey(projectId));
      // Counted before the result shows, so that killing the app does not undo a failure.
      this.setFailureCount(pin === storedPin ? 0 : this.failureCount + 1);
      await this.storeState();
      return pin === storedPin ? 'accepted' : 'rejected';
    });
  }

  async deleteProject(projectId: string): Promise<void> {
    if (this.projectId.get() === projectId) await this.unlock();
    await this.dependencies.secrets.delete(createSecretKey(projectId));
  }

  private unlock(): Promise<void> {
    this.projectId.set(null);
    return this.storeState();
  }

  private setFailureCount(failureCount: number): void {
    this.failureCount = failureCount;
    this.nextAttemptAtMs =
      this.dependencies.clock.getMonotonicMs() + calculateDelayMs(failureCount);
  }

  private storeState(): Promise<void> {
    const state = { projectId: this.projectId.get(), failureCount: this.failureCount };
    return this.table.set(STATE_KEY, state).catch(this.dependencies.onStorageError);
  }
}
