// Runs one cancellable import task at a time, and keeps its progress.
import { useEffect, useRef, useState } from 'react';
import { useAppServices } from '../../hooks/useAppServices';
import { ImportCancelledError, ImportTask } from '../../services/tag-import/ImportTask';

export interface ImportTaskRunner {
  /** Null while nothing runs, and during work too short to report any. */
  progress: number | null;
  /** Resolves to null if the task is cancelled. */
  runTask<Result>(work: (task: ImportTask) => Promise<Result>): Promise<Result | null>;
  cancelTask(): void;
}

export function useImportTask(): ImportTaskRunner {
  const { clock } = useAppServices();
  const [progress, setProgress] = useState<number | null>(null);
  const currentTask = useRef<ImportTask | null>(null);
  useEffect(() => () => currentTask.current?.cancel(), []);

  function cancelTask(): void {
    currentTask.current?.cancel();
    currentTask.current = null;
    setProgress(null);
  }

  async function runTask<Result>(
    work: (task: ImportTask) => Promise<Result>,
  ): Promise<Result | null> {
    cancelTask();
    const task: ImportTask = new ImportTask(clock, (fraction) => {
      if (currentTask.current === task) setProgress(fraction);
    });
    currentTask.current = task;
    try {
      const result = await work(task);
      return currentTask.current === task ? result : null;
    } catch (error) {
      if (error instanceof ImportCancelledError) return null;
      throw error;
    } finally {
      if (currentTask.current === task) cancelTask();
    }
  }

  return { progress, runTask, cancelTask };
}
