export const progress = {
  title: '학습 진도',
  ownProgress: '내 진도',
  completedCount_one: '{{count}}개 단원 중 {{completedCount}}개 완료',
  completedCount_other: '{{count}}개 단원 중 {{completedCount}}개 완료',
  nextUnit: '다음: {{title}}',
  allCompleted: '모든 단원을 마쳤어요!',
  sections: {
    units: '단원',
    members: '멤버',
  },
  memberProgress: '{{name}} 님의 진도',
  empty: {
    title: '아직 단원이 없어요',
    description: '단원을 추가하고 서로의 진도를 확인해 보세요.',
    cardDescription: '단원을 추가해 보세요',
  },
  add: {
    title: '단원 추가',
    label: '단원 이름',
    placeholder: '예: 1장 평균과 중앙값',
    hint: '한 줄에 하나씩 적어 주세요. 목차를 붙여 넣어도 돼요.',
    titleTooLong: '단원 이름은 한 줄에 200자까지 쓸 수 있어요.',
    tooManyUnits: '단원은 그룹마다 500개까지 만들 수 있어요.',
  },
  rename: {
    title: '이름 바꾸기',
    label: '단원 이름',
  },
  delete: {
    title: '단원을 삭제할까요?',
    message: '‘{{title}}’ 단원과 모든 멤버의 완료 표시가 사라져요.',
  },
  creatorOnly: '단원을 추가한 멤버와 관리자만 할 수 있어요.',
  reorder: {
    title: '순서 바꾸기',
    description:
      '바꾼 순서는 모든 멤버에게 보여요. 단원을 누르면 맨 위나 맨 아래로 옮길 수 있어요.',
    moveUp: '{{title}} 위로 옮기기',
    moveDown: '{{title}} 아래로 옮기기',
    moveToTop: '맨 위로 옮기기',
    moveToBottom: '맨 아래로 옮기기',
    moved: '{{title}}, {{position}}번째로 옮겼어요',
  },
};
