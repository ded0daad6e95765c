export const settings = {
  title: '설정',
  editName: '이름 바꾸기',
  nameHint: '내가 속한 모든 그룹에 이 이름으로 보여요.',
  appearance: '화면',
  theme: {
    title: '테마',
    system: '시스템',
    light: '라이트',
    dark: '다크',
  },
  textSize: {
    title: '글자 크기',
    small: '작게',
    default: '기본',
    large: '크게',
    larger: '더 크게',
    largest: '가장 크게',
  },
  language: '언어',
  notifications: {
    title: '알림',
    taskDeadlines: '할 일 기한',
    taskAssignments: '새로 맡은 할 일',
    events: '다가오는 일정',
    minutes: '회의록 완성',
    board: '새 공지와 투표',
    comments: '내 글의 댓글',
    chat: '채팅',
  },
  privacy: '개인정보와 계정',
  version: '도란 {{version}}',
  appLock: {
    title: '앱 잠금',
    prompt: '도란 잠금 해제',
    locked: '도란이 잠겨 있어요',
    description: '생체 인증이나 휴대폰 암호로 열어 주세요.',
    unlock: '잠금 해제',
    unavailable: '먼저 휴대폰 설정에서 화면 잠금을 켜 주세요.',
  },
  dataUse: {
    title: '내 데이터가 가는 곳',
    phone: {
      title: '이 휴대폰',
      text: '녹음은 먼저 앱 전용 공간에 저장되고, 회의록이 완성되면 지워져요. 읽은 문서와 보내지 못한 수정 내용은 휴대폰 키체인의 키로 암호화해 보관해요.',
    },
    server: {
      title: '서버',
      text: '글은 Google Firebase로, 녹음 파일은 도란 운영자의 저장소로 암호화된 연결을 통해 전송돼요. 앱에서는 그룹 멤버만 열 수 있어요. 종단 간 암호화는 아니어서 서버 운영자는 접근할 수 있어요.',
    },
    models: {
      title: '받아쓰기와 요약',
      text: '녹음 파일, 문서, 질문과 멤버 이름은 운영자가 직접 관리하는 음성·언어 서버에서 처리해요.',
    },
    notifications: {
      title: '알림과 오류 보고',
      text: '푸시 알림은 Apple이나 Google을 거치며 이름, 제목, 채팅 메시지가 담길 수 있지만, 녹음한 대화 내용은 담기지 않아요. Sentry로 가는 오류 보고에는 내가 쓴 글이나 계정 정보가 없어요.',
    },
    deletion: {
      title: '삭제',
      text: '문서를 삭제하면 녹음 파일도 함께 지워져요. 로그아웃하면 이 휴대폰의 데이터가, 계정을 삭제하면 내 녹음과 글이 지워져요.',
    },
  },
};
