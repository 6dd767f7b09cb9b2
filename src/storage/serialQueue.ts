/** Returns a function that runs its tasks one at a time, in order. A failure blocks no later task. */
export function createSerialQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
