/** Usage: node --import tsx dev/scripts/startDev.ts [--phone] */
import { existsSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { toMerged } from 'es-toolkit';

import firebaseConfig from '~/firebase.dev.json';

import { runWithBackend } from './emulators';

const DEV_SCRIPT = 'npm run --silent seed && node --import tsx dev/scripts/startDevServers.ts';

/** At the repository root, because a Firebase config cannot name rules outside its directory. */
const PHONE_CONFIG_PATH = 'firebase.phone.json';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new Error('No network interface has a non-loopback IPv4 address; set DEV_HOST');
  }
  return lanInterface.address;
}

/** The Firebase CLI takes an emulator's host only from its config file. */
function writePhoneConfig(): void {
  const anyHost = { host: '0.0.0.0' };
  const emulators = { auth: anyHost, firestore: anyHost, functions: anyHost };
  writeFileSync(PHONE_CONFIG_PATH, JSON.stringify(toMerged(firebaseConfig, { emulators })));
}

function startDev({ phone = false }): Promise<number> {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  if (!phone) {
    delete process.env.DEV_HOST;
    return runWithBackend(DEV_SCRIPT, { shouldWatch: true });
  }
  process.env.DEV_HOST ||= findLanAddress();
  writePhoneConfig();
  return runWithBackend(DEV_SCRIPT, { shouldWatch: true, configPath: PHONE_CONFIG_PATH });
}

const { values: options } = parseArgs({ options: { phone: { type: 'boolean' } } });
void startDev(options).then((exitCode) => process.exit(exitCode));
