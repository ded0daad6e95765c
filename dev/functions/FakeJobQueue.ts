import type { Job, JobQueue } from '~/functions/src/processing/jobs';
import { type JobDependencies, runJob } from '~/functions/src/processing/runJob';

/** Holds tasks in memory, and runs them in this process when a `deliver…` method is called. */
export class FakeJobQueue implements JobQueue {
  readonly pendingJobs: Job[] = [];

  constructor(private readonly dependencies: Omit<JobDependencies, 'queue'>) {}

  enqueueJob(job: Job): Promise<void> {
    this.pendingJobs.push(job);
    return Promise.resolve();
  }

  deliverJob(job: Job): Promise<void> {
    return runJob(job, { ...this.dependencies, queue: this });
  }

  async deliverNextJob(): Promise<Job> {
    const job = this.pendingJobs.shift();
    if (!job) {
      throw new Error('pendingJobs is empty');
    }
    await this.deliverJob(job);
    return job;
  }

  /** Also delivers the jobs that are enqueued meanwhile. */
  async deliverAllJobs(): Promise<Job[]> {
    const deliveredJobs: Job[] = [];
    while (this.pendingJobs.length > 0) {
      deliveredJobs.push(await this.deliverNextJob());
    }
    return deliveredJobs;
  }
}
