import type { FastifyBaseLogger } from 'fastify';

/** Tracks work that outlives its request, so that shutdown can wait for it. */
export class BackgroundTasks {
  private readonly runningTasks = new Set<Promise<unknown>>();

  constructor(private readonly logger: FastifyBaseLogger) {}

  /** Resolves to the result of task, or to null after logging its error. */
  track<Result>(
    taskName: string,
    task: Promise<Result>
  ): Promise<Result | null> {
    const trackedTask = task
      .catch((error: unknown) => {
        this.logger.error({ err: error, taskName }, 'Background task failed');
        return null;
      })
      .finally(() => this.runningTasks.delete(trackedTask));
    this.runningTasks.add(trackedTask);
    return trackedTask;
  }

  async waitUntilIdle(): Promise<void> {
    while (this.runningTasks.size > 0) {
      await Promise.all(this.runningTasks);
    }
  }
}
