import { once } from 'node:events';
import path from 'node:path';

import express, { static as serveStatic } from 'express';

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

  const server = express()
    .use(serveStatic(outputDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
    .listen(DEV_PORTS.webExport, LOOPBACK_HOST);
  // A busy browser would otherwise reuse a connection that the server has closed.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
}
