import type { GroupDocument, Speaker } from '~/api/model/document';
import type { Member } from '~/api/model/group';
import type { Recording } from '~/api/model/recording';
import type { Task } from '~/api/model/task';

import { hashText } from '../common/hashText';
import { getUnassignedTaskOwnerId } from '../tasks/getUnassignedTaskOwnerId';
import { getSourceStartMs } from './getSourceStartMs';
import { matchAssignee } from './matchAssignee';
import { resolveDeadline } from './resolveDeadline';
import type { ActionItem } from './validateMinutes';

interface MeetingContext {
  recording: Pick<Recording, 'id' | 'groupId' | 'ownerId' | 'startedAt' | 'timeZone'>;
  document: Pick<GroupDocument, 'speakers' | 'hasTimestamps'>;
  members: Member[];
}

function resolveAssignee(
  { isSelfAssigned, assigneeName, segment }: ActionItem,
  speakers: Speaker[],
  members: Member[]
): Pick<Task, 'assigneeId' | 'assigneeSpeakerLabel'> {
  if (isSelfAssigned && segment) {
    const speaker = speakers.find(({ label }) => label === segment.speakerLabel);
    const member = members.find(({ userId }) => userId === speaker?.userId);
    return { assigneeId: member?.userId ?? null, assigneeSpeakerLabel: segment.speakerLabel };
  }
  const assigneeId = assigneeName === null ? null : matchAssignee(assigneeName, members);
  return { assigneeId, assigneeSpeakerLabel: null };
}

/** Returns a task for each action item. Ids depend only on the recording and the item's index. */
export function createTasks(
  actionItems: ActionItem[],
  { recording, document, members }: MeetingContext
): Task[] {
  const meeting = { meetingStartedAt: recording.startedAt, timeZone: recording.timeZone };
  const defaultOwnerId = getUnassignedTaskOwnerId(recording.ownerId, members) ?? recording.ownerId;

  return actionItems.map((item, itemIndex) => {
    const assignment = resolveAssignee(item, document.speakers, members);
    return {
      ...assignment,
      id: hashText(`${recording.id}:${itemIndex}`),
      groupId: recording.groupId,
      title: item.title,
      dueAt: item.deadlinePhrase === null ? null : resolveDeadline(item.deadlinePhrase, meeting),
      remindAt: null,
      done: false,
      ownerId: assignment.assigneeId ?? defaultOwnerId,
      createdBy: recording.ownerId,
      createdAt: new Date(),
      assignedBy: null,
      documentId: recording.id,
      segmentIndex: item.segment?.index ?? null,
      sourceStartMs: getSourceStartMs(item.segment, document),
    };
  });
}
