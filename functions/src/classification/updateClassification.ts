import type { updateClassificationCallable } from '~/api/model/classification';

import type { RequestOf } from '../common/createCallable';
import { deleteCategory, saveCategory } from './categories';
import { updateVocabulary } from './updateVocabulary';

export function updateClassification(
  { groupId, change }: RequestOf<typeof updateClassificationCallable>,
  userId: string
): Promise<void> {
  switch (change.action) {
    case 'save':
      return saveCategory({ groupId, ...change }, change.name, userId);
    case 'delete':
      return deleteCategory({ groupId, ...change }, userId);
    case 'updateVocabulary':
      return updateVocabulary(groupId, change, userId);
  }
}
