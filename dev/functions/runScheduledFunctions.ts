import type { ScheduleFunction } from 'firebase-functions/scheduler';

import type { FunctionExports } from '~/functions/src/common/types';

function isScheduled(cloudFunction: Partial<ScheduleFunction>): cloudFunction is ScheduleFunction {
  return cloudFunction.__endpoint?.scheduleTrigger !== undefined;
}

/** Runs each `onSchedule` function once, whatever its schedule. The emulator never fires them. */
export async function runScheduledFunctions(functions: FunctionExports): Promise<void> {
  for (const [jobName, cloudFunction] of Object.entries(functions)) {
    if (isScheduled(cloudFunction)) {
      try {
        await cloudFunction.run({ jobName, scheduleTime: new Date().toISOString() });
      } catch (error) {
        console.error(`Scheduled function jobName=${jobName} failed`, error);
      }
    }
  }
}
