/**
 * Fails when firestore.indexes.json lacks an index that a query needs. The emulator enforces no
 * index, so this reads its usage report after the tests have run, and scans the source as well.
 */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import indexConfig from '~/firestore.indexes.json';

import { DEV_PROJECT_ID, getDevOrigin } from '../../config';
import { EQUALITY_ONLY_QUERIES } from './equalityOnlyQueries';
import { findCollectionGroupIndexes } from './findCollectionGroupIndexes';
import { findMissingIndexes, getIndexKey } from './findMissingIndexes';
import { type Index, indexConfigSchema, indexUsageSchema } from './indexSchemas';

const QUERY_DIRECTORIES = ['api/service', 'functions/src'];

async function fetchReportedIndexes(): Promise<Index[]> {
  const project = `projects/${DEV_PROJECT_ID}`;
  const response = await fetch(
    `${getDevOrigin('firestore')}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`
  );
  if (!response.ok) {
    throw new Error(`GET indexUsage returned status ${response.status}`);
  }
  return indexUsageSchema.parse(await response.json());
}

function readSourceFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.ts') && !filePath.endsWith('.test.ts'))
    .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8'));
}

function formatMissingIndex(index: Index): string {
  if (index.fields.length === 1) {
    return `"fieldOverrides" in firestore.indexes.json does not cover ${JSON.stringify(index)}`;
  }
  return (
    `"indexes" in firestore.indexes.json lacks ${JSON.stringify(index)}\n` +
    `  For an equality-only collection query, add /^${getIndexKey(index)}$/ to EQUALITY_ONLY_QUERIES instead.`
  );
}

async function checkIndexes(): Promise<void> {
  const usedIndexes = [
    ...(await fetchReportedIndexes()),
    ...QUERY_DIRECTORIES.flatMap(readSourceFiles).flatMap(findCollectionGroupIndexes),
  ];
  const config = indexConfigSchema.parse(indexConfig);
  const missingIndexes = findMissingIndexes(usedIndexes, config, EQUALITY_ONLY_QUERIES);

  for (const index of missingIndexes) {
    console.error(formatMissingIndex(index));
  }
  console.log(`Index check: ${usedIndexes.length} uses, ${missingIndexes.length} missing`);
  process.exitCode = missingIndexes.length === 0 ? 0 : 1;
}

void checkIndexes();
