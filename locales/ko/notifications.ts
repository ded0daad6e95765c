export const notifications = {
  title: '알림',
  markAllRead: '모두 읽음으로 표시',
  unread: '읽지 않음',
  dueAt: '{{date}}까지',
  startAt: '{{date}} 시작',
  olderNeedNetwork: '이전 알림은 인터넷에 연결되면 볼 수 있어요.',
  empty: {
    title: '아직 알림이 없어요',
    description: '완성된 회의록, 다가오는 기한과 일정, 새 공지를 여기에서 알려 드릴게요.',
    action: '받을 알림 고르기',
  },
  kinds: {
    minutesReady: '회의록이 완성됐어요',
    processingFailed: '녹음을 처리하지 못했어요',
    taskAssigned: '{{name}} 님이 할 일을 맡겼어요',
    taskExtracted: '회의에서 할 일을 맡았어요',
    taskDue: '할 일 기한이 다가와요',
    eventStarting: '일정이 곧 시작돼요',
    noticePosted: '{{name}} 님이 공지를 올렸어요',
    pollOpened: '{{name}} 님이 투표를 시작했어요',
    commentPosted: '{{name}} 님이 내 글에 댓글을 남겼어요',
  },
  permission: {
    turnOn: '알림 켜기',
    pushes: {
      undetermined: '알림을 켜면 앱을 닫아 두어도 할 일 기한과 일정, 새 소식을 알려 드려요.',
      denied: '휴대폰 설정에서 도란 알림이 꺼져 있어요. 새 소식은 이 화면에서만 볼 수 있어요.',
    },
    reminders: {
      undetermined: '미리 알림을 제때 받으려면 이 휴대폰에서 알림을 켜 주세요.',
      denied: '휴대폰 설정에서 도란 알림이 꺼져 있어서 미리 알림이 울리지 않아요.',
    },
  },
  reminder: {
    title: '할 일 미리 알림',
    exactAlarm: '휴대폰 설정의 ‘알람 및 리마인더’에서 도란을 허용해야 제시간에 울려요.',
  },
};
