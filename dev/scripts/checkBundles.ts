/** Builds the production bundles and prints their sizes. Fails on a module from dev/ or tests/. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { runCommand } from './runCommand';

const APP_OUTPUT_DIRECTORY = 'out/native';
const FUNCTIONS_METAFILE_PATH = path.resolve('out/functions-metafile.json');
const PLATFORMS = ['ios', 'android'] as const;

/** Metro's module paths start with `/`; esbuild's are relative to functions/. */
const DEVELOPMENT_MODULE_PATTERN = /^(\.\.)?\/(dev|tests|benchmarks)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const metafileSchema = z.object({ inputs: z.record(z.string(), z.unknown()) });
const exportMetadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) })
  ),
});

function readJson(...pathSegments: string[]): unknown {
  return JSON.parse(readFileSync(path.join(...pathSegments), 'utf8'));
}

function checkModulePaths(bundleName: string, modulePaths: string[], entryPath: string): void {
  // Guards against a change of path format, after which the pattern would match nothing.
  if (!modulePaths.includes(entryPath)) {
    throw new Error(`The ${bundleName} bundle has no module at entryPath=${entryPath}`);
  }
  const developmentPaths = modulePaths.filter((modulePath) =>
    DEVELOPMENT_MODULE_PATTERN.test(modulePath)
  );
  if (developmentPaths.length > 0) {
    throw new Error(`The ${bundleName} bundle contains ${developmentPaths.join(', ')}`);
  }
  console.log(`${bundleName}: ${modulePaths.length} modules, none from dev/`);
}

function checkFunctionsBundle(): void {
  execFileSync(
    'npm',
    ['run', 'build', '--workspace=functions', '--', `--metafile=${FUNCTIONS_METAFILE_PATH}`],
    { stdio: 'inherit' }
  );
  const { inputs } = metafileSchema.parse(readJson(FUNCTIONS_METAFILE_PATH));
  checkModulePaths('functions', Object.keys(inputs), 'src/index.ts');
}

/** `filePaths` are relative to `APP_OUTPUT_DIRECTORY`. */
function formatTotalSize(filePaths: string[]): string {
  const byteCount = sumBy(
    filePaths,
    (filePath) => statSync(path.join(APP_OUTPUT_DIRECTORY, filePath)).size
  );
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

async function checkAppBundles(): Promise<void> {
  const exitCode = await runCommand('expo', [
    'export',
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--output-dir=${APP_OUTPUT_DIRECTORY}`,
    '--source-maps',
  ]);
  if (exitCode !== 0) {
    throw new Error(`expo export failed with exitCode=${exitCode}`);
  }
  const metadata = exportMetadataSchema.parse(readJson(APP_OUTPUT_DIRECTORY, 'metadata.json'));
  for (const platform of PLATFORMS) {
    const { bundle, assets } = metadata.fileMetadata[platform];
    const { sources } = sourceMapSchema.parse(readJson(APP_OUTPUT_DIRECTORY, `${bundle}.map`));
    checkModulePaths(platform, sources, '/index.ts');
    const assetsSize = formatTotalSize(assets.map((asset) => asset.path));
    console.log(`${platform}: Hermes bytecode ${formatTotalSize([bundle])}, assets ${assetsSize}`);
  }
}

checkFunctionsBundle();
void checkAppBundles();
