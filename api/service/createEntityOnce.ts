import { doc, type DocumentData, getDocFromServer, setDoc } from 'firebase/firestore';

import type { Backend } from '~/platform/backend';
import { toAppError } from '~/platform/toAppError';

/**
 * Creates the document at `path`, whose id the client generated. The rules refuse a second create,
 * so a refusal with the document present means that an earlier attempt succeeded.
 */
export async function createEntityOnce(
  { firestore }: Backend,
  path: string,
  fields: DocumentData
): Promise<void> {
  const reference = doc(firestore, path);
  try {
    await setDoc(reference, fields);
  } catch (error) {
    const isRefused = toAppError(error).code === 'permission-denied';
    if (!isRefused || !(await getDocFromServer(reference)).exists()) {
      throw error;
    }
  }
}
