import { difference, omit } from 'es-toolkit';
import {
  arrayRemove,
  arrayUnion,
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { z } from 'zod';

import { idSchema } from '~/api/model/fields';
import { getCollectionPath, getEntityPath } from '~/api/model/paths';
import {
  type StudyProgress,
  studyProgressSchema,
  type StudyUnit,
  studyUnitSchema,
} from '~/api/model/study';
import { defineMutation, type MutationDefinition } from '~/database/mutation';
import type { QueryDefinition } from '~/database/query';
import type { Backend } from '~/platform/backend';

import { sendCreationOnce } from './createEntityOnce';
import { isPermissionDenied } from './isPermissionDenied';

const completionSchema = z.object({
  groupId: idSchema,
  userId: idSchema,
  unitId: idSchema,
  unitTitle: z.string(),
  isCompleted: z.boolean(),
});
type Completion = z.infer<typeof completionSchema>;

function getUnitPath({ groupId, id }: StudyUnit): string {
  return getEntityPath(groupId, 'studyUnits', id);
}

function getProgressPath({ groupId, userId }: Completion): string {
  return getEntityPath(groupId, 'studyProgress', userId);
}

export function getStudyUnitsQuery(groupId: string): QueryDefinition<StudyUnit> {
  return {
    collectionPath: getCollectionPath(groupId, 'studyUnits'),
    orderBy: [['order', 'asc']],
    schema: studyUnitSchema,
  };
}

export function getStudyProgressQuery(groupId: string): QueryDefinition<StudyProgress> {
  return {
    collectionPath: getCollectionPath(groupId, 'studyProgress'),
    schema: studyProgressSchema,
  };
}

/** Uses one batch, because each separate write would cause a snapshot and a render. */
async function createUnitsOnce({ firestore }: Backend, units: StudyUnit[]): Promise<void> {
  const [firstUnit] = units;
  if (!firstUnit) {
    return;
  }
  const batch = writeBatch(firestore);
  for (const unit of units) {
    batch.set(doc(firestore, getUnitPath(unit)), omit(unit, ['id']));
  }
  await sendCreationOnce(doc(firestore, getUnitPath(firstUnit)), () => batch.commit());
}

export const createStudyUnitsMutation = defineMutation({
  name: 'createStudyUnits',
  payloadSchema: z.object({ groupId: idSchema, units: z.array(studyUnitSchema) }),
  getOrderingKey: ({ groupId }) => getCollectionPath(groupId, 'studyUnits'),
  getLocalChanges: ({ units }) =>
    units.map((unit) => ({ kind: 'set', path: getUnitPath(unit), entity: unit })),
  getUserText: ({ units }) => units.map(({ title }) => title).join('\n'),
  sendMutation: (backend, { units }) => createUnitsOnce(backend, units),
});

export const renameStudyUnitMutation = defineMutation({
  name: 'renameStudyUnit',
  payloadSchema: studyUnitSchema,
  getOrderingKey: getUnitPath,
  getLocalChanges: (unit) => [
    { kind: 'update', path: getUnitPath(unit), fields: { title: unit.title } },
  ],
  getUserText: ({ title }) => title,
  sendMutation: ({ firestore }, unit) =>
    updateDoc(doc(firestore, getUnitPath(unit)), { title: unit.title }),
});

export const deleteStudyUnitMutation = defineMutation({
  name: 'deleteStudyUnit',
  payloadSchema: studyUnitSchema,
  getOrderingKey: getUnitPath,
  getLocalChanges: (unit) => [{ kind: 'delete', path: getUnitPath(unit) }],
  getUserText: ({ title }) => title,
  sendMutation: ({ firestore }, unit) => deleteDoc(doc(firestore, getUnitPath(unit))),
});

/** Changes one array element, so changes from the user's other devices are kept. */
function writeCompletion({ firestore }: Backend, completion: Completion): Promise<void> {
  const { userId, unitId, isCompleted } = completion;
  return setDoc(
    doc(firestore, getProgressPath(completion)),
    { userId, completedUnitIds: isCompleted ? arrayUnion(unitId) : arrayRemove(unitId) },
    { merge: true }
  );
}

async function removeDeletedUnitIds({ firestore }: Backend, completion: Completion): Promise<void> {
  // The record is read first, so a unit that is added between the reads does not count as deleted.
  const record = await getDocFromServer(doc(firestore, getProgressPath(completion)));
  if (!record.exists()) {
    return;
  }
  const { completedUnitIds } = studyProgressSchema.parse({ ...record.data(), id: record.id });
  const units = await getDocsFromServer(
    collection(firestore, getCollectionPath(completion.groupId, 'studyUnits'))
  );
  const unitIds = units.docs.map(({ id }) => id);
  await updateDoc(record.ref, {
    completedUnitIds: arrayRemove(...difference(completedUnitIds, unitIds)),
  });
}

export const setUnitCompletionMutation = defineMutation({
  name: 'setUnitCompletion',
  payloadSchema: completionSchema,
  getOrderingKey: (completion) => `${getProgressPath(completion)}/${completion.unitId}`,
  // A `LocalChange` replaces a whole field, so `useStudyProgress` applies these entries itself.
  getLocalChanges: () => [],
  getUserText: ({ unitTitle }) => unitTitle,
  async sendMutation(backend, completion) {
    try {
      await writeCompletion(backend, completion);
    } catch (error) {
      if (!isPermissionDenied(error)) {
        throw error;
      }
      // The rules limit the length of `completedUnitIds`, and ids of deleted units count.
      await removeDeletedUnitIds(backend, completion);
      await writeCompletion(backend, completion);
    }
  },
});

export const STUDY_MUTATIONS: MutationDefinition[] = [
  createStudyUnitsMutation,
  renameStudyUnitMutation,
  deleteStudyUnitMutation,
  setUnitCompletionMutation,
];
