import {
  doc,
  type DocumentData,
  type DocumentReference,
  getDocFromServer,
  setDoc,
} from 'firebase/firestore';

import type { Backend } from '~/platform/backend';

import { isPermissionDenied } from './isPermissionDenied';

/**
 * Runs `sendWrite`, which creates the document at `reference`. The rules refuse a second create, so
 * a refusal with the document present means that an earlier attempt succeeded.
 */
export async function sendCreationOnce(
  reference: DocumentReference,
  sendWrite: () => Promise<void>
): Promise<void> {
  try {
    await sendWrite();
  } catch (error) {
    if (!isPermissionDenied(error) || !(await getDocFromServer(reference)).exists()) {
      throw error;
    }
  }
}

/** Creates the document at `path`, whose id the client generated. A repeated call has no effect. */
export async function createEntityOnce(
  { firestore }: Backend,
  path: string,
  fields: DocumentData
): Promise<void> {
  const reference = doc(firestore, path);
  await sendCreationOnce(reference, () => setDoc(reference, fields));
}
