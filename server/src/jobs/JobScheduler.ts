import type { ServerContext } from '../ServerContext';

export interface Job {
  run(context: ServerContext): Promise<void>;
  /** The pause between the end of one run and the start of the next. */
  intervalMs: number;
}

export class JobScheduler {
  private readonly timers = new Map<Job, NodeJS.Timeout>();
  private readonly scheduledRuns = new Map<Job, Promise<unknown>>();
  private isStopped = false;

  constructor(
    private readonly context: ServerContext,
    private readonly jobs: Job[]
  ) {}

  start(): void {
    this.jobs.forEach((job) => this.scheduleJob(job, 0));
  }

  stop(): void {
    this.isStopped = true;
    this.timers.forEach((timer) => clearTimeout(timer));
  }

  /** Finishes each job's due work, in order, and rejects with the first error. */
  async runAllJobs(): Promise<void> {
    for (const job of this.jobs) {
      await job.run(this.context);
      // This run skips the work that a scheduled run has claimed.
      await this.scheduledRuns.get(job);
    }
  }

  private scheduleJob(job: Job, delayMs: number): void {
    if (this.isStopped) {
      return;
    }
    const runAndReschedule = async (): Promise<void> => {
      const run = this.context.backgroundTasks.track(
        job.run.name,
        job.run(this.context)
      );
      this.scheduledRuns.set(job, run);
      await run;
      this.scheduleJob(job, job.intervalMs);
    };
    this.timers.set(job, setTimeout(runAndReschedule, delayMs));
  }
}
