// The momentary buttons of a run: fingers per target, and the releases that are overdue.
import type { Clock } from '../../domain/clock';
import type { CreateId } from '../../domain/fieldSchemas';
import type { Message } from '../../domain/message';
import { createObservable } from '../../domain/observable';
import type { Project } from '../../domain/projectDocument';
import type { MomentaryPress, MomentaryRequest, PendingRelease } from '../runtimeSession';
import { createRefusal } from '../WriteQueue';
import type { LateWriteWatcher } from './LateWriteWatcher';
import { Press, type FingerGuard } from './Press';
import { describeRelease, type ReleaseStore } from './ReleaseStore';
import { isWriteTarget, type WriteGate, type WriteTarget } from './WriteGate';
import type { WriteReporter } from './WriteReporter';

export interface MomentaryDependencies {
  clock: Clock;
  createId: CreateId;
  gate: WriteGate;
  reporter: WriteReporter;
  watcher: LateWriteWatcher;
  releaseStore: ReleaseStore;
  getProject(): Project;
}

/** Raw values: a scale must not turn the release of a numeric tag into something other than 0. */
function getRawValues({
  tag,
}: WriteTarget): Record<'pressValue' | 'releaseValue', boolean | number> {
  if (tag.dataType !== 'Bool') return { pressValue: 1, releaseValue: 0 };
  return { pressValue: !tag.isInverted, releaseValue: tag.isInverted === true };
}

function getPressedDisplayValue({ tag }: WriteTarget): boolean | number {
  return tag.dataType === 'Bool' ? true : 1;
}

export class MomentaryButtons {
  readonly unconfirmedReleases = createObservable<readonly PendingRelease[]>([]);
  private readonly presses = new Set<Press>();

  constructor(private readonly dependencies: MomentaryDependencies) {}

  press(request: MomentaryRequest): MomentaryPress {
    const { gate } = this.dependencies;
    const target = gate.resolveTarget(request.tagId, request);
    if (!isWriteTarget(target)) return this.refuse(request, target);
    const { dataType } = target.tag;
    if (dataType === 'String') {
      return this.refuse(request, { key: 'faults.valueDoesNotFit', params: { dataType } });
    }

    const guard: FingerGuard = () => gate.recheckTarget(target, request);
    const predecessors = [...this.presses].filter(
      ({ options }) => options.target.targetKey === target.targetKey,
    );
    const openPress = predecessors.find(({ canJoin }) => canJoin);
    if (!openPress) return this.startPress(target, guard, predecessors);
    if (openPress.options.pressValue !== getRawValues(target).pressValue) {
      return this.refuse(request, { key: 'runtime.write.targetHeld' });
    }
    return { outcome: openPress.outcome, release: openPress.addFinger(guard) };
  }

  checkGuards(): void {
    for (const press of [...this.presses]) press.checkGuards();
  }

  releaseAll(): void {
    for (const press of [...this.presses]) press.cancel({ skipsHold: false });
  }

  /** Resolves when every press is released, or left to the user. */
  async endRun(): Promise<void> {
    const presses = [...this.presses];
    presses.forEach((press) => press.endRun());
    await Promise.all(presses.map(({ finished }) => finished));
  }

  private refuse({ tagId }: MomentaryRequest, reason: Message): MomentaryPress {
    const outcome = this.dependencies.reporter.trackWrite(
      tagId,
      'press',
      true,
      createRefusal(reason),
    );
    return { outcome, release: () => undefined };
  }

  private startPress(
    target: WriteTarget,
    guard: FingerGuard,
    predecessors: Press[],
  ): MomentaryPress {
    const { clock, createId, reporter, watcher, releaseStore, getProject } = this.dependencies;
    const { tag, targetKey, feed } = target;
    const { pressValue, releaseValue } = getRawValues(target);
    const isInMemory = feed.isSimulating || feed.connection.protocol === 'Simulated';
    const endOwnWrite = watcher.beginOwnWrite(targetKey);
    const press: Press = new Press({
      clock,
      target,
      pressValue,
      guard,
      predecessors,
      releaseStore: isInMemory ? null : releaseStore,
      record: {
        id: createId(),
        projectId: getProject().id,
        projectName: getProject().name,
        connection: { ...feed.connection, tags: [] },
        tag,
        targetKey,
        releaseValue,
        pressedAtMs: clock.getWallMs(),
      },
      onReleaseOutcome: (outcome) => reporter.reportRelease(target, outcome),
      onOverdue: () => this.publishUnconfirmedReleases(),
      onFinish: ({ pressOutcome, isReleased }) => {
        this.presses.delete(press);
        endOwnWrite(isReleased ? releaseValue : null);
        if (pressOutcome?.result === 'Unconfirmed') this.watchForLatePress(target);
        if (press.isOverdue) this.publishUnconfirmedReleases();
      },
    });
    this.presses.add(press);
    const release = press.addFinger(guard);
    const newValue = getPressedDisplayValue(target);
    return { outcome: reporter.trackWrite(tag.id, 'press', newValue, press.outcome), release };
  }

  private watchForLatePress(target: WriteTarget): void {
    const { reporter, watcher } = this.dependencies;
    const { pressValue, releaseValue } = getRawValues(target);
    const { supervisor } = target.feed;
    watcher.watch({
      target,
      rawValue: pressValue,
      previousRawValue: releaseValue,
      onArrival: () => {
        const endDeferral = supervisor.deferClose();
        const { targetKey, driverTag } = target;
        void supervisor
          .write({ targetKey, tag: driverTag, value: releaseValue, isRelease: true })
          .then((outcome) => {
            endDeferral();
            reporter.reportRelease(target, outcome);
          });
        const value = getPressedDisplayValue(target);
        reporter.reportLateWrite(target, value, 'runtime.write.pressArrivedLate');
      },
    });
  }

  private publishUnconfirmedReleases(): void {
    const overduePresses = [...this.presses].filter(({ isOverdue }) => isOverdue);
    this.unconfirmedReleases.set(
      overduePresses.map(({ options }) => describeRelease(options.record)),
    );
  }
}
