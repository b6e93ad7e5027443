// The writes of one driver: one at a time and in order per target, and none sent late.
import type { Clock } from '../domain/clock';
import type { Message } from '../domain/message';
import type { Driver, DriverTag, RawValue, WriteOutcome } from '../drivers/driver';

export const WRITE_EXPIRY_MS = 2000;

export interface DeviceWrite {
  /** Equal for every tag that names the same address. */
  targetKey: string;
  tag: DriverTag;
  value: RawValue;
  /** A release goes first, never expires, and may use a socket that is about to close. */
  isRelease?: boolean;
  /** The monotonic time of the user's action. Default: now. */
  requestedAtMs?: number;
  /** Asked immediately before sending. */
  getBlockReason?: () => Message | null;
}

export function createRefusal(reason: Message): WriteOutcome {
  return { result: 'Refused', reason };
}

export class WriteQueue {
  private readonly lastWriteByTarget = new Map<string, Promise<WriteOutcome>>();

  constructor(
    private readonly clock: Clock,
    private readonly driver: Driver,
    private readonly canSend: (write: DeviceWrite) => boolean,
  ) {}

  /** With no earlier write to the target, the driver is called before this returns. */
  enqueue(write: DeviceWrite): Promise<WriteOutcome> {
    const { clock } = this;
    const expiresAtMs = (write.requestedAtMs ?? clock.getMonotonicMs()) + WRITE_EXPIRY_MS;
    let isExpired = false;
    let canExpire = !write.isRelease;

    const getBlockReason = (): Message | null => {
      if (!this.canSend(write)) return { key: 'faults.notConnected' };
      if (isExpired || (canExpire && clock.getMonotonicMs() >= expiresAtMs)) {
        return { key: 'runtime.write.expired' };
      }
      return write.getBlockReason?.() ?? null;
    };
    const outcome = this.runInOrder(write.targetKey, async () => {
      const reason = getBlockReason();
      if (reason) return createRefusal(reason);
      return this.driver.write(write.tag, write.value, {
        getBlockReason,
        isUrgent: write.isRelease,
        onSent: () => {
          canExpire = false;
        },
      });
    });
    if (!canExpire) return outcome;

    // The user learns of the expiry when it happens, not when the request ahead of it ends.
    return new Promise((resolve) => {
      const cancelTimer = clock.setTimer(expiresAtMs - clock.getMonotonicMs(), () => {
        isExpired = canExpire;
        if (isExpired) resolve(createRefusal({ key: 'runtime.write.expired' }));
      });
      void outcome.then((result) => {
        cancelTimer();
        resolve(result);
      });
    });
  }

  private runInOrder(targetKey: string, send: () => Promise<WriteOutcome>): Promise<WriteOutcome> {
    const previous = this.lastWriteByTarget.get(targetKey);
    const outcome: Promise<WriteOutcome> = (previous ? previous.then(send) : send())
      // A driver that throws may have sent the request first.
      .catch((): WriteOutcome => ({
        result: 'Unconfirmed',
        reason: { key: 'faults.notConfirmed' },
      }))
      .then((result) => {
        if (this.lastWriteByTarget.get(targetKey) === outcome) {
          this.lastWriteByTarget.delete(targetKey);
        }
        return result;
      });
    this.lastWriteByTarget.set(targetKey, outcome);
    return outcome;
  }
}
