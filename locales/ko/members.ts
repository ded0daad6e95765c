export const members = {
  admin: '관리자',
  ownName: '{{name}} (나)',
  invite: {
    title: '초대 코드',
    description: '코드만 있으면 누구나 참여해서 모든 내용을 볼 수 있어요.',
    share: '초대 보내기',
    copyCode: '코드 복사',
    copyLink: '링크 복사',
    message:
      '도란에서 ‘{{groupName}}’ 그룹에 초대해요. 앱에 초대 코드({{inviteCode}})를 입력하거나 링크를 열어 주세요. {{url}}',
    adminOnly: '초대하고 싶은 사람이 있다면 관리자에게 초대 코드를 요청해 주세요.',
  },
  rotate: {
    title: '새 코드 만들기',
    question: '초대 코드를 바꿀까요?',
    message: '이미 보낸 코드와 링크는 더 이상 쓸 수 없어요. 지금 있는 멤버는 그대로예요.',
    confirm: '바꾸기',
    done: '초대 코드를 바꿨어요',
  },
  aliases: {
    title: '별칭 수정',
    description: '회의에서 부르는 다른 이름',
    label: '별칭',
    placeholder: '예: 김 팀장, Minsu',
    hint: '쉼표로 구분해 주세요. 회의에서 이 이름으로 일을 맡기면 이 멤버가 담당자가 돼요.',
    footer: '회의에서 부르는 이름을 별칭으로 등록하면 할 일의 담당자를 더 정확하게 찾아요.',
    tooMany: '별칭은 10개까지 등록할 수 있어요.',
    tooLong: '별칭 하나는 30자까지 쓸 수 있어요.',
  },
  promote: {
    title: '관리자로 지정',
    question: '{{name}} 님을 관리자로 지정할까요?',
    message: '관리자는 멤버를 초대하거나 내보내고, 그룹을 삭제할 수 있어요.',
    confirm: '지정하기',
  },
  demote: {
    title: '관리자 해제',
    onlyAdmin: '먼저 다른 멤버를 관리자로 지정해 주세요.',
    question: '{{name}} 님의 관리자 권한을 해제할까요?',
    message: '{{name}} 님은 멤버로 그대로 남아요. 권한은 다른 관리자만 되돌려 줄 수 있어요.',
    confirm: '해제하기',
  },
  remove: {
    title: '그룹에서 내보내기',
    question: '{{name}} 님을 내보낼까요?',
    message:
      '바로 그룹을 볼 수 없게 되고, 맡고 있던 할 일은 담당자가 없어져요. 작성한 내용은 남고, 초대 코드는 새로 바뀌어요.',
    confirm: '내보내기',
    done: '{{name}} 님을 내보냈어요',
  },
  rename: {
    title: '그룹 이름 바꾸기',
  },
  createdOn: '{{date}}에 만든 그룹',
  leave: {
    title: '그룹 나가기',
    question: '그룹에서 나갈까요?',
    message:
      '‘{{groupName}}’의 문서와 채팅을 더 이상 볼 수 없고, 맡고 있던 할 일은 담당자가 없어져요. 공유한 내용은 그룹에 남고, 저장하지 않은 글은 삭제돼요.',
    successor: '{{name}} 님이 새 관리자가 돼요.',
    lastMember: '마지막 멤버라서 나가면 그룹도 삭제돼요.',
    confirm: '나가기',
    confirmDeletion: '나가고 삭제',
    done: '그룹에서 나왔어요',
  },
  delete: {
    title: '그룹 삭제',
    description: '그룹의 모든 내용이 함께 삭제돼요',
    question: '그룹을 삭제할까요?',
    message:
      '‘{{groupName}}’의 녹음, 문서, 할 일, 일정, 게시글, 채팅이 모두 사라지고 되돌릴 수 없어요.',
    done: '그룹을 삭제했어요',
  },
};
