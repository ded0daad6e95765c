import { FieldValue, getFirestore, type Query } from 'firebase-admin/firestore';

import type { CategoryKind } from '~/api/model/classification';
import { AppError } from '~/api/model/errors';
import { LIMITS } from '~/api/model/limits';
import { getCollectionPath, getEntityPath } from '~/api/model/paths';

import { requireAdmin } from '../common/membership';
import { normalizeLabel } from './normalizeLabel';

const DOCUMENT_BATCH_SIZE = 200;

const CATEGORY_COLLECTIONS = {
  project: { collectionName: 'projects', nameField: 'name', maxCount: LIMITS.projectCount },
  tag: { collectionName: 'tags', nameField: 'label', maxCount: LIMITS.tagCount },
} as const;

interface CategoryKey {
  groupId: string;
  kind: CategoryKind;
  id: string;
}

/** Creates or renames a project or a tag. Names are unique within their kind. */
export async function saveCategory(
  { groupId, kind, id }: CategoryKey,
  name: string,
  userId: string
): Promise<void> {
  const { collectionName, nameField, maxCount } = CATEGORY_COLLECTIONS[kind];
  const collection = getFirestore().collection(getCollectionPath(groupId, collectionName));

  await getFirestore().runTransaction(async (transaction) => {
    await requireAdmin(groupId, userId, transaction);
    const otherNames = (await transaction.get(collection)).docs
      .filter((snapshot) => snapshot.id !== id)
      .map((snapshot) => normalizeLabel(String(snapshot.get(nameField))));
    if (otherNames.includes(normalizeLabel(name))) {
      throw new AppError('already-exists', `Another ${kind} in groupId=${groupId} has this name`);
    }
    if (otherNames.length >= maxCount) {
      throw new AppError('limit-exceeded', `groupId=${groupId} has ${maxCount} ${collectionName}`);
    }
    transaction.set(collection.doc(id), { groupId, [nameField]: name });
  });
}

/** Updates the results of `query` in batches. `fields` must remove a document from the results. */
async function updateMatches(
  query: Query,
  fields: Record<string, FieldValue | null>
): Promise<void> {
  let updatedCount: number;
  do {
    updatedCount = await getFirestore().runTransaction(async (transaction) => {
      const { docs } = await transaction.get(query.select().limit(DOCUMENT_BATCH_SIZE));
      docs.forEach(({ ref }) => transaction.update(ref, fields));
      return docs.length;
    });
  } while (updatedCount === DOCUMENT_BATCH_SIZE);
}

/** Deletes a project or a tag first, so that nobody can assign it while its documents are updated. */
export async function deleteCategory(
  { groupId, kind, id }: CategoryKey,
  userId: string
): Promise<void> {
  await requireAdmin(groupId, userId);
  await getFirestore()
    .doc(getEntityPath(groupId, CATEGORY_COLLECTIONS[kind].collectionName, id))
    .delete();

  const documents = getFirestore().collection(getCollectionPath(groupId, 'documents'));
  if (kind === 'project') {
    await updateMatches(documents.where('projectId', '==', id), { projectId: null });
  } else {
    await updateMatches(documents.where('tagIds', 'array-contains', id), {
      tagIds: FieldValue.arrayRemove(id),
    });
  }
}
