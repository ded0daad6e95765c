import { AsyncLocalStorage } from 'node:async_hooks';

import type { Scheduler } from 'fast-check';

import { createSerialQueue } from '~/lib/async/createSerialQueue';

/**
 * - `lost-request`: the request has no effect and rejects.
 * - `lost-reply`: the request has its effect and rejects.
 * - `repeated-request`: the request has its effect twice, as when an SDK retries it.
 * - `crash`: this request and every later one of the same process have no effect.
 */
export const REQUEST_FAULTS = ['lost-request', 'lost-reply', 'repeated-request', 'crash'] as const;

const processStorage = new AsyncLocalStorage<{ hasCrashed: boolean }>();

/** Interleaves the requests of concurrent processes in the order of a fast-check scheduler. */
export class FaultInjector {
  private readonly processes: Promise<unknown>[] = [];
  private readonly runSerially = createSerialQueue();

  /** `takeNextEvent` is called once for each request; a value in `REQUEST_FAULTS` applies to it. */
  constructor(
    private readonly scheduler: Scheduler,
    private readonly takeNextEvent: () => string | undefined
  ) {}

  /** Starts `runAttempt` as a process, and starts it again after a failure or a crash. */
  startProcess(runAttempt: () => Promise<void>, maxAttemptCount = 1): void {
    const attempt = processStorage.run({ hasCrashed: false }, runAttempt);
    this.processes.push(
      attempt.catch(() => {
        if (maxAttemptCount > 1) {
          this.startProcess(runAttempt, maxAttemptCount - 1);
        }
      })
    );
  }

  async waitUntilIdle(): Promise<void> {
    while (this.processes.length > 0) {
      await this.scheduler.waitFor(Promise.all(this.processes.splice(0)));
    }
  }

  async runRequest<Result>(applyEffect: () => Result | Promise<Result>): Promise<Result> {
    const processState = processStorage.getStore();
    await this.scheduler.schedule(Promise.resolve());

    const event = this.takeNextEvent();
    processState.hasCrashed ||= event === 'crash';
    if (processState.hasCrashed || event === 'lost-request') {
      throw new Error('Injected fault: the request was not sent');
    }
    if (event === 'repeated-request') {
      await this.runSerially(applyEffect);
    }
    const result = await this.runSerially(applyEffect);
    if (event === 'lost-reply') {
      throw new Error('Injected fault: the reply was lost');
    }
    return result;
  }
}
