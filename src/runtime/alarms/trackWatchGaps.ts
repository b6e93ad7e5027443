// Notes when alarms stop being evaluated, and reports the period once they are evaluated again.
import { z } from 'zod';
import { NOT_WATCHED_CAUSES, type NotWatchedEvent } from '../eventLog';
import type { RuntimeDependencies } from '../runtime';

const RECORD_KEY = 'last';
const gapStartSchema = z.object({ sinceMs: z.number(), cause: z.enum(NOT_WATCHED_CAUSES) });
type GapStart = z.infer<typeof gapStartSchema>;

/** Returns the function to call when the run stops. */
export function trackWatchGaps(
  { clock, deviceState, isActive }: Pick<RuntimeDependencies, 'clock' | 'deviceState' | 'isActive'>,
  projectId: string,
  emit: (event: NotWatchedEvent) => void,
): () => void {
  const table = deviceState.openTable('watchGap', gapStartSchema, projectId);
  let backgroundStart: GapStart | undefined;

  function storeGapStart(cause: GapStart['cause']): GapStart {
    const gapStart = { sinceMs: clock.getWallMs(), cause };
    // If this fails the older record stays, which only makes the reported period longer.
    void Promise.allSettled([table.set(RECORD_KEY, gapStart)]);
    return gapStart;
  }

  function reportGap(gapStart: GapStart | undefined, timeMs: number): void {
    if (gapStart) emit({ kind: 'notWatched', ...gapStart, timeMs, isSimulated: false });
  }

  function applyActivity(): void {
    if (!isActive.get()) {
      backgroundStart = storeGapStart('background');
      return;
    }
    reportGap(backgroundStart, clock.getWallMs());
    // Stands unless an orderly end replaces it.
    storeGapStart('interrupted');
  }

  const startedAtMs = clock.getWallMs();
  void Promise.allSettled([
    table.get(RECORD_KEY).then((gapStart) => reportGap(gapStart, startedAtMs)),
  ]);
  applyActivity();
  const unsubscribe = isActive.subscribe(applyActivity);
  return () => {
    unsubscribe();
    if (isActive.get()) storeGapStart('stopped');
  };
}
