import { deleteDoc, doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { z } from 'zod';

import { getCollectionPath, getEntityPath } from '~/api/model/paths';
import {
  assignTaskCallable,
  type Task,
  taskChangesSchema,
  type TaskKey,
  taskSchema,
} from '~/api/model/task';
import type { TranscriptPage } from '~/api/model/transcript';
import { defineMutation, type MutationDefinition } from '~/database/mutation';
import type { QueryDefinition, QueryFilter } from '~/database/query';
import { invokeCallable } from '~/platform/backend';

import { createEntityOnce } from './createEntityOnce';
import { getTranscriptQuery } from './transcripts';

function getTaskPath({ groupId, id }: Task): string {
  return getEntityPath(groupId, 'tasks', id);
}

function getTasksQuery(groupId: string, filters: QueryFilter[]): QueryDefinition<Task> {
  return { collectionPath: getCollectionPath(groupId, 'tasks'), filters, schema: taskSchema };
}

export function getTaskQuery({ groupId, taskId }: TaskKey): QueryDefinition<Task> {
  return { documentPath: getEntityPath(groupId, 'tasks', taskId), schema: taskSchema };
}

export function getDocumentTasksQuery(groupId: string, documentId: string): QueryDefinition<Task> {
  return getTasksQuery(groupId, [['documentId', '==', documentId]]);
}

export function getOpenTasksQuery(groupId: string): QueryDefinition<Task> {
  return getTasksQuery(groupId, [['done', '==', false]]);
}

/** Includes the unassigned tasks that `ownerId` created or recorded, which can have a reminder. */
export function getOwnOpenTasksQuery(groupId: string, ownerId: string): QueryDefinition<Task> {
  return getTasksQuery(groupId, [
    ['done', '==', false],
    ['ownerId', '==', ownerId],
  ]);
}

/** Newest first. Without `assigneeId`, the tasks of the whole group. */
export function getDoneTasksQuery(groupId: string, assigneeId?: string): QueryDefinition<Task> {
  const filters: QueryFilter[] = [['done', '==', true]];
  if (assigneeId) {
    filters.push(['assigneeId', '==', assigneeId]);
  }
  return { ...getTasksQuery(groupId, filters), orderBy: [['createdAt', 'desc']] };
}

/** Tasks that are due from `startAt` until before `endAt`. */
export function getDueTasksQuery(
  groupId: string,
  startAt: Date,
  endAt?: Date
): QueryDefinition<Task> {
  const filters: QueryFilter[] = [['dueAt', '>=', startAt]];
  if (endAt) {
    filters.push(['dueAt', '<', endAt]);
  }
  return getTasksQuery(groupId, filters);
}

/** The one transcript page that holds a task's source segment. */
export function getSourcePageQuery(
  groupId: string,
  documentId: string,
  segmentIndex: number
): QueryDefinition<TranscriptPage> {
  return {
    ...getTranscriptQuery(groupId, documentId),
    filters: [['firstSegmentIndex', '<=', segmentIndex]],
    orderBy: [['firstSegmentIndex', 'desc']],
    limit: 1,
  };
}

/** The payload is the task after its assignment, which only the server can write. */
export const createTaskMutation = defineMutation({
  name: 'createTask',
  payloadSchema: taskSchema,
  getOrderingKey: getTaskPath,
  getLocalChanges: (task) => [{ kind: 'set', path: getTaskPath(task), entity: task }],
  getUserText: ({ title }) => title,
  async sendMutation(backend, task) {
    const { id: taskId, groupId, title, dueAt, remindAt, done, createdBy, assigneeId } = task;
    await createEntityOnce(backend, getTaskPath(task), {
      groupId,
      title,
      dueAt,
      remindAt,
      done,
      ownerId: createdBy,
      createdBy,
      createdAt: serverTimestamp(),
    });
    if (assigneeId !== null) {
      await invokeCallable(backend, assignTaskCallable, {
        groupId,
        taskId,
        assigneeId,
        expectedAssigneeId: null,
      });
    }
  },
});

export const updateTaskMutation = defineMutation({
  name: 'updateTask',
  payloadSchema: z.object({ task: taskSchema, changes: taskChangesSchema }),
  getOrderingKey: ({ task }) => getTaskPath(task),
  // Unlike `update`, `set` also adds the task to a query that it matches only after the change.
  getLocalChanges: ({ task, changes }) => [
    { kind: 'set', path: getTaskPath(task), entity: { ...task, ...changes } },
  ],
  getUserText: ({ task, changes }) => changes.title ?? task.title,
  sendMutation: ({ firestore }, { task, changes }) =>
    updateDoc(doc(firestore, getTaskPath(task)), changes),
});

export const deleteTaskMutation = defineMutation({
  name: 'deleteTask',
  payloadSchema: taskSchema,
  getOrderingKey: getTaskPath,
  getLocalChanges: (task) => [{ kind: 'delete', path: getTaskPath(task) }],
  getUserText: ({ title }) => title,
  sendMutation: ({ firestore }, task) => deleteDoc(doc(firestore, getTaskPath(task))),
});

export const TASK_MUTATIONS: MutationDefinition[] = [
  createTaskMutation,
  updateTaskMutation,
  deleteTaskMutation,
];
