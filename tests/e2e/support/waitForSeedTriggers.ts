import { getVersionPath } from '~/api/model/version';
import { getDocumentPath } from '~/api/service/versionWrites';

import { adminFirestore } from '../../support/admin';
import { generateTestId } from '../../support/generateTestId';
import { waitUntil } from '../../support/waitUntil';
import { writeNote } from '../../support/writeNote';

const TIMEOUT_MS = 300_000;

/**
 * The functions emulator has one FIFO queue, in which the seed leaves hundreds of trigger events.
 * They have all been dispatched once a later trigger has run, here `copyVersion`.
 */
export default async function waitForSeedTriggers(): Promise<void> {
  const documentKey = await writeNote(generateTestId('group'), generateTestId('user'));
  const firstVersion = await adminFirestore.doc(getVersionPath(documentKey, 1)).get();
  await adminFirestore
    .doc(getVersionPath(documentKey, 2))
    .create({ ...firstVersion.data(), version: 2 });

  const document = adminFirestore.doc(getDocumentPath(documentKey));
  await waitUntil(async () => (await document.get()).get('currentVersion') === 2, {
    timeoutMs: TIMEOUT_MS,
  });
}
