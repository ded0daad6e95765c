import {
  type ClassificationChange,
  updateClassificationCallable,
} from '~/api/model/classification';
import { useCallable } from '~/hooks/useCallable';

export function useUpdateClassification(
  groupId: string
): (change: ClassificationChange) => Promise<void> {
  const updateClassification = useCallable(updateClassificationCallable);
  return (change) => updateClassification({ groupId, change });
}
