export const ui = {
  loading: '불러오는 중',
  send: '보내기',
  clearSearch: '검색어 지우기',
  playFrom: '{{time}}부터 재생',
  labelWithCount: '{{label}}, {{itemCount}}개',
  discardTitle: '입력한 내용을 버릴까요?',
  discardMessage: '저장하지 않은 내용은 사라져요.',
  keepEditing: '계속 입력',
};
