import { differenceInMinutes } from 'date-fns';

import type { InterfaceLanguage } from '~/api/model/language';

import { truncateText } from '../common/truncateText';
import type { OutgoingNotification, PushKind } from './types';

/** Keeps the longest chat message within the 4 KB payload limit of APNs and FCM. */
const MAX_TITLE_LENGTH = 200;

interface PushValues {
  /** `undefined` without an actor, and after the actor has left the group. */
  actorName: string | undefined;
  remainingMinutes: number;
}

function formatKoreanHeadlines({
  actorName,
  remainingMinutes,
}: PushValues): Record<PushKind, string> {
  const name = actorName ?? '나간 멤버';
  return {
    minutesReady: '회의록이 완성됐어요',
    processingFailed: '녹음을 처리하지 못했어요. 눌러서 확인해 주세요.',
    taskAssigned: actorName ? `${name} 님이 할 일을 맡겼어요` : '새 할 일을 맡게 됐어요',
    taskDue: '기한이 24시간 안으로 다가온 할 일이 있어요',
    eventStarting: `${remainingMinutes}분 뒤에 일정이 시작돼요`,
    noticePosted: `${name} 님이 공지를 올렸어요`,
    pollOpened: `${name} 님이 투표를 시작했어요`,
    commentPosted: `${name} 님이 내 글에 댓글을 남겼어요`,
    chatMessage: name,
  };
}

function formatEnglishHeadlines({
  actorName,
  remainingMinutes,
}: PushValues): Record<PushKind, string> {
  const name = actorName ?? 'A former member';
  return {
    minutesReady: 'The minutes are ready',
    processingFailed: "Your recording couldn't be processed. Tap to see why.",
    taskAssigned: actorName ? `${name} assigned you a task` : 'You have a new task',
    taskDue: 'You have a task due within 24 hours',
    eventStarting: `An event starts in ${remainingMinutes} min`,
    noticePosted: `${name} posted a notice`,
    pollOpened: `${name} started a poll`,
    commentPosted: `${name} commented on your post`,
    chatMessage: name,
  };
}

const HEADLINE_FORMATTERS = { ko: formatKoreanHeadlines, en: formatEnglishHeadlines };

/** Returns a headline, and the subject's title on a second line unless a transcript produced it. */
export function formatPushBody(
  { kind, subjectTitle, isTitleFromTranscript, subjectDate, createdAt }: OutgoingNotification,
  actorName: string | undefined,
  language: InterfaceLanguage
): string {
  const remainingMinutes = differenceInMinutes(subjectDate ?? createdAt, createdAt, {
    roundingMethod: 'ceil',
  });
  const headline = HEADLINE_FORMATTERS[language]({ actorName, remainingMinutes })[kind];
  if (isTitleFromTranscript) {
    return headline;
  }
  const ellipsis = subjectTitle.length > MAX_TITLE_LENGTH ? '…' : '';
  return `${headline}\n${truncateText(subjectTitle, MAX_TITLE_LENGTH)}${ellipsis}`;
}
