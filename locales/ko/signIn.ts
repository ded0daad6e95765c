export const signIn = {
  tagline: '편하게 이야기하세요.\n회의록은 도란이 쓸게요.',
  signIn: '로그인',
  privacy: '녹음은 우리 그룹만 열어 볼 수 있어요.',
  email: {
    title: '이메일 주소를 알려 주세요',
    description: '비밀번호 대신 6자리 코드를 메일로 보내 드릴게요.',
    label: '이메일 주소',
    submit: '코드 받기',
  },
  code: {
    title: '메일함을 확인해 주세요',
    description: '{{email}} 주소로 코드를 보냈어요. {{minutes}}분 안에 입력해 주세요.',
    label: '로그인 코드',
    submit: '계속',
    resend: '새 코드 받기',
    resent: '새 코드를 보냈어요',
  },
  name: {
    header: '환영해요',
    title: '어떻게 불러 드릴까요?',
    description: '회의에서 불리는 이름으로 내 할 일을 찾아 드려요.',
    label: '이름',
    submit: '시작하기',
  },
  deleted: {
    title: '삭제된 계정이에요',
    description: '로그아웃하면 이 휴대폰에 남은 데이터도 지워져요.',
    action: '로그아웃',
  },
};
