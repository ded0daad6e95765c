import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { chunk } from 'es-toolkit';

import { DEV_PROJECT_ID, getDevOrigin } from '~/dev/config';

import { adminFirestore } from './admin';

const { DEV_MEDIA_DIRECTORY = 'out/media' } = process.env;
const READ_BATCH_SIZE = 500;

/**
 * A query without a collection id covers the whole database, including documents whose parent is
 * missing. Only the REST API exposes such a query.
 */
async function listAllDocumentPaths(): Promise<string[]> {
  const root = `projects/${DEV_PROJECT_ID}/databases/${adminFirestore.databaseId}/documents`;
  // Only names are selected: the emulator can run out of memory encoding every field as JSON.
  const structuredQuery = {
    from: [{ allDescendants: true }],
    select: { fields: [{ fieldPath: '__name__' }] },
  };
  const response = await fetch(`${getDevOrigin('firestore')}/v1/${root}:runQuery`, {
    method: 'POST',
    // The header that the Admin SDK sends to the emulator.
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery }),
  });
  if (!response.ok) {
    throw new Error(`runQuery returned status ${response.status}: ${await response.text()}`);
  }
  const rows = (await response.json()) as { document?: { name: string } }[];
  return rows.flatMap(({ document }) => (document ? path.posix.relative(root, document.name) : []));
}

/** Returns the path of each document whose path, field names or values contain one of `texts`. */
export async function scanFirestore(texts: string[]): Promise<string[]> {
  const references = (await listAllDocumentPaths()).map((documentPath) =>
    adminFirestore.doc(documentPath)
  );
  const matchingPaths: string[] = [];
  for (const batchReferences of chunk(references, READ_BATCH_SIZE)) {
    for (const snapshot of await adminFirestore.getAll(...batchReferences)) {
      const json = JSON.stringify([snapshot.ref.path, snapshot.data()]);
      if (snapshot.exists && texts.some((text) => json.includes(text))) {
        matchingPaths.push(snapshot.ref.path);
      }
    }
  }
  return matchingPaths;
}

/** Another test can delete a file after it has been listed. */
function readFileIfPresent(filePath: string): Promise<Buffer> {
  return readFile(filePath).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') {
      return Buffer.alloc(0);
    }
    throw error;
  });
}

/** Returns the key of each file in the media directory whose path or bytes contain one of `texts`. */
export async function scanMediaDirectory(texts: string[]): Promise<string[]> {
  const entries = await readdir(DEV_MEDIA_DIRECTORY, { recursive: true, withFileTypes: true });
  const matchingKeys: string[] = [];
  for (const file of entries.filter((entry) => entry.isFile())) {
    const filePath = path.join(file.parentPath, file.name);
    const bytes = await readFileIfPresent(filePath);
    if (texts.some((text) => filePath.includes(text) || bytes.includes(text))) {
      matchingKeys.push(path.relative(DEV_MEDIA_DIRECTORY, filePath));
    }
  }
  return matchingKeys;
}
