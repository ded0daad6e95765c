export const account = {
  signOut: {
    title: '로그아웃',
    question: '로그아웃할까요?',
    message:
      '이 휴대폰에 저장된 문서와 작성 중인 초안, 미리 알림이 지워져요. 그룹에 올린 내용은 그대로 있어요.',
    unsentRecordings_one: '아직 업로드하지 못한 녹음 {{count}}개는 삭제되고 되돌릴 수 없어요.',
    unsentRecordings_other: '아직 업로드하지 못한 녹음 {{count}}개는 삭제되고 되돌릴 수 없어요.',
    unsentChanges_one: '아직 보내지 못한 수정 내용 {{count}}개는 삭제되고 되돌릴 수 없어요.',
    unsentChanges_other: '아직 보내지 못한 수정 내용 {{count}}개는 삭제되고 되돌릴 수 없어요.',
  },
  delete: {
    title: '계정 삭제',
    heading: '삭제하면 되돌릴 수 없어요',
    description: '이미 나간 그룹을 포함해 모든 그룹에 적용돼요.',
    removed: {
      title: '삭제되는 정보',
      text: '내 녹음, 내가 만든 문서·일정·게시글·댓글·투표, 학습 진도, 프로필과 이메일 주소, 이 휴대폰의 데이터',
    },
    anonymized: {
      title: '이름 없이 남는 정보',
      text: '채팅 메시지, 마감된 투표에 던진 표, 내가 만든 할 일과 학습 단원, 다른 사람의 문서를 수정한 버전, 다른 사람의 녹음에 담긴 내 발언',
    },
    groups: {
      title: '내 그룹',
      text: '내가 유일한 관리자라면 가장 먼저 참여한 멤버가 관리자가 돼요. 나만 있는 그룹은 삭제돼요.',
    },
    question: '계정을 정말 삭제할까요?',
    message: '{{email}} 계정과 모든 녹음이 삭제되고 되돌릴 수 없어요.',
  },
};
