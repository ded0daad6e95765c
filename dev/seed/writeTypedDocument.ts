import { getFirestore } from 'firebase-admin/firestore';

import { createTypedDocumentData } from './typedDocumentData';

export async function writeTypedDocument(
  ...definition: Parameters<typeof createTypedDocumentData>
): Promise<void> {
  const firestore = getFirestore();
  const batch = firestore.batch();
  for (const [path, fields] of Object.entries(createTypedDocumentData(...definition))) {
    batch.create(firestore.doc(path), fields);
  }
  await batch.commit();
}
