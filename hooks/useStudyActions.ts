import { moderateStudyUnitCallable, type StudyUnit } from '~/api/model/study';
import {
  createStudyUnitsMutation,
  deleteStudyUnitMutation,
  renameStudyUnitMutation,
  setUnitCompletionMutation,
} from '~/api/service/study';
import { getNextOrder } from '~/lib/study/unitOrder';
import { generateId } from '~/platform/backend';

import { useCallable } from './useCallable';
import { useSession } from './useSession';

interface StudyActions {
  addUnits: (titles: string[], existingUnits: StudyUnit[]) => Promise<void>;
  setCompletion: (unit: StudyUnit, isCompleted: boolean) => Promise<void>;
  renameUnit: (unit: StudyUnit, title: string) => Promise<void>;
  deleteUnit: (unit: StudyUnit) => Promise<void>;
}

/** Every action queues offline, except an admin's change to another member's unit. */
export function useStudyActions(groupId: string): StudyActions {
  const { userId, backend, outbox } = useSession();
  const moderateUnit = useCallable(moderateStudyUnitCallable);

  return {
    addUnits(titles, existingUnits) {
      const firstOrder = getNextOrder(existingUnits, new Date());
      const units = titles.map((title, index) => ({
        id: generateId(backend),
        groupId,
        title,
        order: firstOrder + index,
        createdBy: userId,
      }));
      return outbox.enqueueMutation(createStudyUnitsMutation, { groupId, units });
    },
    setCompletion({ id: unitId, title: unitTitle }, isCompleted) {
      const completion = { groupId, userId, unitId, unitTitle, isCompleted };
      return outbox.enqueueMutation(setUnitCompletionMutation, completion);
    },
    async renameUnit(unit, title) {
      if (unit.createdBy === userId) {
        await outbox.enqueueMutation(renameStudyUnitMutation, { ...unit, title });
      } else {
        await moderateUnit({ groupId, unitId: unit.id, change: { action: 'rename', title } });
      }
    },
    async deleteUnit(unit) {
      if (unit.createdBy === userId) {
        await outbox.enqueueMutation(deleteStudyUnitMutation, unit);
      } else {
        await moderateUnit({ groupId, unitId: unit.id, change: { action: 'delete' } });
      }
    },
  };
}
