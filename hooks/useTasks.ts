import { sortBy, uniqBy } from 'es-toolkit';

import type { GroupDocument } from '~/api/model/document';
import type { Task, TaskChanges, TaskInput, TaskKey } from '~/api/model/task';
import type { TranscriptSegment } from '~/api/model/transcript';
import { getDocumentQuery } from '~/api/service/documents';
import {
  createTaskMutation,
  getDocumentTasksQuery,
  getDoneTasksQuery,
  getOpenTasksQuery,
  getOwnOpenTasksQuery,
  getSourcePageQuery,
  getTaskQuery,
  updateTaskMutation,
} from '~/api/service/tasks';
import { createTask } from '~/lib/tasks/createTask';

import { useQueryAcrossGroups } from './useGroups';
import { usePagedQuery } from './usePagedQuery';
import { type QueryResult, useEntity, useQuery } from './useQuery';
import { useSession } from './useSession';

/** `mine` is the tasks that are assigned to the user. */
export type TaskScope = 'mine' | 'group';

interface GroupTasksResult extends QueryResult<Task[]> {
  loadMoreDoneTasks: () => void;
}

const DONE_TASK_PAGE_SIZE = 20;

function filterByAssignee(result: QueryResult<Task[]>, userId: string): QueryResult<Task[]> {
  return { ...result, data: result.data?.filter(({ assigneeId }) => assigneeId === userId) };
}

/** The two listeners report separately, so a task can be in both results for a moment. */
function mergeResults(open: QueryResult<Task[]>, done: QueryResult<Task[]>): QueryResult<Task[]> {
  return {
    data:
      open.data &&
      uniqBy([...open.data, ...(done.data ?? [])], ({ groupId, id }) => `${groupId}/${id}`),
    pendingIds: new Set([...open.pendingIds, ...done.pendingIds]),
    isSynced: open.isSynced && done.isSynced,
    error: open.error ?? done.error,
  };
}

export function useTask(taskKey: TaskKey): QueryResult<Task | null> {
  return useEntity(getTaskQuery(taskKey));
}

/** Returns the document's tasks in transcript order. */
export function useDocumentTasks(groupId: string, documentId: string): QueryResult<Task[]> {
  const result = useQuery(getDocumentTasksQuery(groupId, documentId));
  return {
    ...result,
    data: result.data && sortBy(result.data, [({ segmentIndex }) => segmentIndex ?? Infinity]),
  };
}

/** Returns every open task in `scope`, and the done tasks that are loaded so far. */
export function useGroupTasks(groupId: string, scope: TaskScope): GroupTasksResult {
  const { userId } = useSession();
  const isMine = scope === 'mine';
  const open = useQuery(
    isMine ? getOwnOpenTasksQuery(groupId, userId) : getOpenTasksQuery(groupId)
  );
  const done = usePagedQuery(
    getDoneTasksQuery(groupId, isMine ? userId : undefined),
    DONE_TASK_PAGE_SIZE
  );
  return {
    ...mergeResults(isMine ? filterByAssignee(open, userId) : open, done),
    loadMoreDoneTasks: done.loadMore,
  };
}

/** Returns the open tasks that are assigned to the user, in all groups. */
export function useAssignedOpenTasks(): QueryResult<Task[]> {
  const { userId } = useSession();
  // Reminders listen to the same queries, so filtering here costs no further reads.
  const ownTasks = useQueryAcrossGroups((groupId) => getOwnOpenTasksQuery(groupId, userId));
  return filterByAssignee(ownTasks, userId);
}

/** Adds the user's newest done tasks of each group to `useAssignedOpenTasks`. */
export function useAssignedTasks(): QueryResult<Task[]> {
  const { userId } = useSession();
  const open = useAssignedOpenTasks();
  const done = useQueryAcrossGroups((groupId) => ({
    ...getDoneTasksQuery(groupId, userId),
    limit: DONE_TASK_PAGE_SIZE,
  }));
  return mergeResults(open, done);
}

/** Returns `null` when the task has no source document, and `undefined` until it is loaded. */
export function useSourceDocument({ groupId, documentId }: Task): GroupDocument | null | undefined {
  const { data: document } = useEntity(
    documentId === null ? null : getDocumentQuery(groupId, documentId)
  );
  return documentId === null ? null : document;
}

export function useSourceSegment({
  groupId,
  documentId,
  segmentIndex,
}: Task): TranscriptSegment | undefined {
  const hasSegment = documentId !== null && segmentIndex !== null;
  const { data: page } = useEntity(
    hasSegment ? getSourcePageQuery(groupId, documentId, segmentIndex) : null
  );
  return page?.segments.find(({ index }) => index === segmentIndex);
}

export function useCreateTask(taskKey: TaskKey): (input: TaskInput) => Promise<void> {
  const { userId, outbox } = useSession();
  return (input) => outbox.enqueueMutation(createTaskMutation, createTask(taskKey, input, userId));
}

export function useUpdateTask(task: Task): (changes: TaskChanges) => Promise<void> {
  const { outbox } = useSession();
  return (changes) => outbox.enqueueMutation(updateTaskMutation, { task, changes });
}
