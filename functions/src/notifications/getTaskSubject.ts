import type { Task } from '~/api/model/task';

import type { OutgoingNotification } from './types';

type Subject = Pick<
  OutgoingNotification,
  'target' | 'subjectTitle' | 'isTitleFromTranscript' | 'subjectDate'
>;

export function getTaskSubject(task: Task): Subject {
  return {
    target: { subjectType: 'task', groupId: task.groupId, subjectId: task.id },
    subjectTitle: task.title,
    isTitleFromTranscript: task.documentId !== null || task.isSourceDeleted === true,
    subjectDate: task.dueAt,
  };
}
