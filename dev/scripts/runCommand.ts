import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { GOOGLE_AUTH_ENVIRONMENT } from '../initializeEmulatorAdmin';

/** Lets the Expo and Firebase CLIs run with no account and no internet connection. */
const OFFLINE_ENVIRONMENT = {
  ...GOOGLE_AUTH_ENVIRONMENT,
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
};

/** Runs `command` on this process's terminal, and returns its exit code. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  environment: Record<string, string> = {}
): Promise<number> {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...OFFLINE_ENVIRONMENT, ...environment, ...process.env },
  });

  // The terminal sends SIGINT to the child too; this process stays until the child has shut down.
  const ignoreSignal = (): void => {};
  const forwardSignal = (signal: NodeJS.Signals): boolean => child.kill(signal);
  process.on('SIGINT', ignoreSignal).on('SIGTERM', forwardSignal);
  await once(child, 'exit');
  process.off('SIGINT', ignoreSignal).off('SIGTERM', forwardSignal);
  return child.exitCode ?? 1;
}
