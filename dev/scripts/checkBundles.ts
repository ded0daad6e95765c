/** Builds the production bundles, and fails when one contains a module from dev/ or tests/. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runCommand } from './runCommand';

const APP_OUTPUT_DIRECTORY = 'out/native';
const FUNCTIONS_METAFILE_PATH = path.resolve('out/functions-metafile.json');
const PLATFORMS = ['ios', 'android'];

/** Metro's module paths start with `/`; esbuild's are relative to functions/. */
const DEVELOPMENT_MODULE_PATTERN = /^(\.\.)?\/(dev|tests|benchmarks)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const metafileSchema = z.object({ inputs: z.record(z.string(), z.unknown()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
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

function listAppModulePaths(platform: string): string[] {
  const bundleDirectory = path.join(APP_OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => sourceMapSchema.parse(readJson(path.join(bundleDirectory, fileName))).sources
    );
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
  for (const platform of PLATFORMS) {
    checkModulePaths(platform, listAppModulePaths(platform), '/index.ts');
  }
}

checkFunctionsBundle();
void checkAppBundles();
