import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudyUnit } from '~/api/model/study';
import { useConfirmDeletion } from '~/components/ui/useConfirmDeletion';
import { useToast } from '~/components/ui/useToast';
import { useErrorMessage } from '~/hooks/useErrorMessage';
import { useStudyActions } from '~/hooks/useStudyActions';

interface UnitDeletion {
  /** Asks for confirmation, then deletes `unit`. A failure is shown as a toast. */
  requestDeletion: (unit: StudyUnit) => Promise<void>;
  deletingUnitIds: string[];
}

/** Several deletions can run at once, which `useAction` does not allow. */
export function useDeleteUnit(groupId: string): UnitDeletion {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const { deleteUnit } = useStudyActions(groupId);
  const [deletingUnitIds, setDeletingUnitIds] = useState<string[]>([]);

  async function requestDeletion(unit: StudyUnit): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t('progress.delete.title'),
      message: t('progress.delete.message', { title: unit.title }),
    });
    if (!isConfirmed) {
      return;
    }
    setDeletingUnitIds((unitIds) => [...unitIds, unit.id]);
    try {
      await deleteUnit(unit);
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    } finally {
      setDeletingUnitIds((unitIds) => unitIds.filter((unitId) => unitId !== unit.id));
    }
  }

  return { requestDeletion, deletingUnitIds };
}
