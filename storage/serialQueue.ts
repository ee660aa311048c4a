/** Runs asynchronous tasks one at a time, in order. A failed task does not stop the next. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<T>(task: () => Promise<T> | T): Promise<T> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
