import type { ServerContext } from '../ServerContext';

export interface Job {
  run(context: ServerContext): Promise<void>;
  /** The pause between the end of one run and the start of the next. */
  intervalMs: number;
}

export class JobScheduler {
  private readonly timers = new Map<Job, NodeJS.Timeout>();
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

  /** Runs each job once, in order, and rejects with the first error. */
  async runAllJobs(): Promise<void> {
    for (const job of this.jobs) {
      await job.run(this.context);
    }
  }

  private scheduleJob(job: Job, delayMs: number): void {
    if (this.isStopped) {
      return;
    }
    const runAndReschedule = async (): Promise<void> => {
      await this.context.backgroundTasks.track(
        job.run.name,
        job.run(this.context)
      );
      this.scheduleJob(job, job.intervalMs);
    };
    this.timers.set(job, setTimeout(runAndReschedule, delayMs));
  }
}
