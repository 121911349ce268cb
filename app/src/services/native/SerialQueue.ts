/** Runs tasks one at a time, in order. A rejected task does not stop later ones. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
