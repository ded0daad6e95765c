export const chat = {
  placeholder: '메시지 입력',
  offline: '인터넷에 연결되면 메시지를 보낼 수 있어요.',
  empty: {
    title: '아직 메시지가 없어요',
    description: '첫 메시지로 인사를 건네 보세요.',
  },
  olderOffline: '이전 메시지는 인터넷에 연결되면 볼 수 있어요.',
  unreadMarker: '여기까지 읽었어요',
  jumpToLatest: '최근 메시지로 이동',
  newMessages_one: '새 메시지 {{count}}개',
  newMessages_other: '새 메시지 {{count}}개',
  sending: '보내는 중',
  failed: '보내지 못했어요.',
  discard: {
    title: '메시지를 삭제할까요?',
    message: '보내지 못한 메시지의 내용이 사라져요.',
  },
  typing: {
    onePerson: '{{name}} 님이 입력 중',
    severalPeople_one: '{{name}} 님 외 {{count}}명이 입력 중',
    severalPeople_other: '{{name}} 님 외 {{count}}명이 입력 중',
  },
};
