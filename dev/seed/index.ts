/** Usage: tsx dev/seed/index.ts [step…]. With no argument, it runs every step. */
import { z } from 'zod';

import { initializeEmulatorAdmin } from '../initializeEmulatorAdmin';
import { seedBoard } from './seedBoard';
import { seedChat } from './seedChat';
import { seedDocuments } from './seedDocuments';
import { seedEvents } from './seedEvents';
import { seedGroups } from './seedGroups';
import { seedStudy } from './seedStudy';
import { seedTasks } from './seedTasks';
import { seedUsers } from './seedUsers';
import { seedVersions } from './seedVersions';

/** In dependency order. Each step uses fixed ids, so running it again adds no duplicates. */
const SEED_STEPS = {
  users: seedUsers,
  groups: seedGroups,
  documents: seedDocuments,
  versions: seedVersions,
  tasks: seedTasks,
  events: seedEvents,
  board: seedBoard,
  study: seedStudy,
  chat: seedChat,
};

async function runSeedSteps(selectedNames: string[]): Promise<void> {
  initializeEmulatorAdmin();
  for (const [stepName, runStep] of Object.entries(SEED_STEPS)) {
    if (selectedNames.length === 0 || selectedNames.includes(stepName)) {
      await runStep();
      console.log(`Seeded ${stepName}`);
    }
  }
}

void runSeedSteps(z.array(z.enum(Object.keys(SEED_STEPS))).parse(process.argv.slice(2)));
