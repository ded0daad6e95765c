/** Usage: node --import tsx dev/scripts/runWithEmulators.ts [options] -- <command> [argument…] */
import { parseArgs } from 'node:util';

import { compact } from 'es-toolkit';

import { runWithBackend, runWithFirestore } from './emulators';
import { quoteShellArgument } from './quoteShellArgument';
import { serveWebExport } from './serveWebExport';

const { values: options, positionals: commandWords } = parseArgs({
  allowPositionals: true,
  options: {
    'firestore-only': { type: 'boolean' },
    'web-export': { type: 'boolean' },
    seed: { type: 'boolean' },
    'check-indexes': { type: 'boolean' },
  },
});

async function runWithEmulators(): Promise<number> {
  if (options['web-export']) {
    await serveWebExport();
  }
  const script = compact([
    options.seed && 'npm run --silent seed',
    commandWords.map(quoteShellArgument).join(' '),
    options['check-indexes'] && 'npm run --silent check:indexes',
  ]).join(' && ');
  return options['firestore-only'] ? runWithFirestore(script) : runWithBackend(script);
}

void runWithEmulators().then((exitCode) => process.exit(exitCode));
