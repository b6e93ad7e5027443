// Runs asynchronous tasks one at a time, in order. A failed task does not stop the next.
export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = Promise.allSettled([result]);
    return result;
  };
}
