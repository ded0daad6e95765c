import path from 'node:path';

import { context } from 'esbuild';

import { DEV_PORTS, LOOPBACK_HOST } from '../config';
import { runCommand } from './runCommand';

/** Exports the dev entry for the browser, and serves it until this process exits. */
export async function serveWebExport(): Promise<void> {
  const outputDirectory = path.resolve('out/web');
  const exitCode = await runCommand('expo', [
    'export',
    '--platform=web',
    `--output-dir=${outputDirectory}`,
    'dev',
  ]);
  if (exitCode !== 0) {
    throw new Error(`expo export failed with exitCode=${exitCode}`);
  }

  const server = await context({});
  await server.serve({
    host: LOOPBACK_HOST,
    port: DEV_PORTS.webExport,
    servedir: outputDirectory,
    fallback: path.join(outputDirectory, 'index.html'),
  });
}
