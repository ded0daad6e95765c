import { type BuildOptions, context } from 'esbuild';

import { DEV_PROJECT_ID } from '../config';
import { runCommand } from './runCommand';

const DEFAULT_CONFIG_PATH = 'firebase.dev.json';

const FUNCTIONS_BUILD_OPTIONS: BuildOptions = {
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/dist/index.js',
  platform: 'node',
  bundle: true,
  // The emulator patches these two. Bundling the other packages shortens each cold start.
  external: ['firebase-admin', 'firebase-functions'],
};

const EMULATOR_ENVIRONMENT = {
  // In seconds. Loading the functions on two busy cores can exceed the default of 10.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  // Each concurrent invocation needs a worker process; the default allows 50.
  FUNCTIONS_EMULATOR_PARALLEL: '8',
  // The CLI runs `npm show` at each load of the functions, which takes 10 s without a network.
  npm_config_offline: 'true',
};

function execEmulators(
  script: string,
  emulatorNames: string[],
  configPath: string
): Promise<number> {
  return runCommand(
    'firebase',
    [
      'emulators:exec',
      `--config=${configPath}`,
      `--project=${DEV_PROJECT_ID}`,
      `--only=${emulatorNames.join(',')}`,
      '--log-verbosity=QUIET',
      script,
    ],
    EMULATOR_ENVIRONMENT
  );
}

/** Runs the shell command `script` with the Firestore emulator, and returns its exit code. */
export function runWithFirestore(script: string): Promise<number> {
  return execEmulators(script, ['firestore'], DEFAULT_CONFIG_PATH);
}

/**
 * Runs the shell command `script` with every emulator, and returns its exit code. The media server
 * listens in this process until it exits.
 */
export async function runWithBackend(
  script: string,
  { configPath = DEFAULT_CONFIG_PATH, shouldWatch = false } = {}
): Promise<number> {
  const functionsBuild = await context(FUNCTIONS_BUILD_OPTIONS);
  await functionsBuild.rebuild();
  if (shouldWatch) {
    await functionsBuild.watch();
  }
  await import('../mediaServer');
  return execEmulators(script, ['auth', 'firestore', 'functions'], configPath);
}
