import { SECOND_MS } from '@komadome/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { JobScheduler } from '../src/jobs/JobScheduler';
import { BackgroundTasks } from '../src/support/BackgroundTasks';
import { createLogger } from '../src/support/createLogger';

test('runAllJobs also waits for the work that a scheduled run has claimed', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  let workStatus = 'due';
  async function finishDueWork() {
    if (workStatus === 'due') {
      workStatus = 'claimed';
      await new Promise((resolve) => setTimeout(resolve, SECOND_MS));
      workStatus = 'finished';
    }
  }
  const scheduler = new JobScheduler(
    { backgroundTasks: new BackgroundTasks(createLogger('silent')) },
    [{ run: finishDueWork, intervalMs: SECOND_MS }]
  );
  scheduler.start();
  await vi.advanceTimersByTimeAsync(0);

  const statusAfterRun = scheduler.runAllJobs().then(() => workStatus);
  await vi.advanceTimersByTimeAsync(SECOND_MS);

  expect(await statusAfterRun).toBe('finished');
});
