export const validation = {
  required: '내용을 입력해 주세요.',
  tooLong: '{{maximum}}자까지 입력할 수 있어요.',
  tooFew: '{{minimum}}개 이상 필요해요.',
  tooMany: '{{maximum}}개까지 추가할 수 있어요.',
  email: '이메일 주소를 다시 확인해 주세요.',
  invalid: '입력한 내용을 다시 확인해 주세요.',
};
