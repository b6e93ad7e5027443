// Splits long work into slices, so that the screen can show progress and cancel it.
import { waitFor, type Clock } from '../../domain/clock';

const SLICE_DURATION_MS = 40;
const SLICE_ITEM_COUNT = 250;

export class ImportCancelledError extends Error {}

export class ImportTask {
  private isCancelled = false;
  private sliceStartMs: number;

  constructor(
    private readonly clock: Clock,
    private readonly onProgress?: (fraction: number) => void,
  ) {
    this.sliceStartMs = clock.getMonotonicMs();
  }

  cancel(): void {
    this.isCancelled = true;
  }

  /** Lets the screen show progress now, before a step that cannot be split. */
  async startSlice(fraction: number): Promise<void> {
    this.onProgress?.(fraction);
    await waitFor(this.clock, 0);
    this.sliceStartMs = this.clock.getMonotonicMs();
  }

  /** fraction is that of the current pass. Rejects with ImportCancelledError after cancel(). */
  async reportProgress(fraction: number): Promise<void> {
    if (this.clock.getMonotonicMs() - this.sliceStartMs >= SLICE_DURATION_MS) {
      await this.startSlice(fraction);
    }
    if (this.isCancelled) throw new ImportCancelledError('import task was cancelled');
  }

  async mapItems<Item, Result>(
    items: readonly Item[],
    convertItem: (item: Item, index: number) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (let startIndex = 0; startIndex < items.length; startIndex += SLICE_ITEM_COUNT) {
      await this.reportProgress(startIndex / items.length);
      items
        .slice(startIndex, startIndex + SLICE_ITEM_COUNT)
        .forEach((item, index) => results.push(convertItem(item, startIndex + index)));
    }
    return results;
  }
}
