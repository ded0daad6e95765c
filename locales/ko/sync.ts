export const sync = {
  offline: '오프라인이에요. 녹음은 계속할 수 있어요.',
  loadFailed: '불러오지 못했어요',
  notCached: {
    title: '아직 이 휴대폰에 없어요',
    description: '인터넷에 연결되면 바로 불러올게요.',
  },
  unavailable: {
    title: '더 이상 볼 수 없어요',
    description: '그사이 삭제된 것 같아요.',
    goBack: '돌아가기',
  },
  rootError: {
    title: '문제가 생겼어요',
    description: '녹음과 저장한 내용은 이 휴대폰에 그대로 있어요.',
  },
  refused: {
    title: '저장하지 못한 내용',
    banner_one: '저장하지 못한 내용이 {{count}}개 있어요',
    banner_other: '저장하지 못한 내용이 {{count}}개 있어요',
    empty: '확인할 내용이 없어요',
    review: '비교하기',
    discardTitle: '이 내용을 버릴까요?',
    discardMessage: '이 휴대폰에만 있는 내용이라 버리면 되돌릴 수 없어요.',
  },
};
