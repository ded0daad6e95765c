export const search = {
  results: {
    loading: '대화 내용까지 찾고 있어요',
    count_one: '문서 {{count}}개',
    count_other: '문서 {{count}}개',
    title: '검색 결과',
    offline: '오프라인에서는 이 휴대폰에 저장된 문서의 제목, 본문, 키워드만 찾아요.',
    failed: '대화 내용과 이전 문서는 검색하지 못했어요. {{reason}}',
    sources: {
      keyword: '키워드',
      transcript: '대화 내용',
      translation: '번역',
    },
  },
  noMatch: {
    title: '‘{{query}}’ 검색 결과가 없어요',
    description: '더 짧은 단어나 다른 표현으로 찾아보세요.',
    filtered: '선택한 필터 안에서만 찾았어요. 필터를 해제하고 다시 찾아보세요.',
  },
  tooLong: '검색어가 너무 길어요',
  failed: '검색을 마치지 못했어요',
  clear: '문서 목록으로 돌아가기',
  related: {
    title: '관련 문서',
  },
  ask: {
    title: '질문하기',
    allGroups: '내 모든 그룹',
    thisGroup: '이 그룹',
    placeholder: '지난 회의에 대해 물어보세요',
    empty: {
      title: '무엇이 궁금한가요?',
      description: '회의록과 대화 내용에서 답을 찾고, 근거가 된 부분도 보여 드려요.',
      noDocuments: '아직 답을 찾을 문서가 없어요. 회의를 녹음하거나 문서를 먼저 써 보세요.',
    },
    suggestions: {
      title: '이렇게 물어보세요',
      minutes: '{{topic}}에 대해 무엇을 결정했나요?',
      lecture: '{{topic}}에 대해 무엇을 배웠나요?',
      brainstorm: '{{topic}}에 대해 어떤 아이디어가 나왔나요?',
      interview: '{{topic}}에 대해 어떤 이야기를 들었나요?',
      blank: '{{topic}}에 대해 어떤 내용이 있나요?',
    },
    loading: '지난 회의를 살펴보고 있어요',
    noAnswer: {
      title: '답을 찾지 못했어요',
      thisGroup: '이 그룹의 문서에는 그 내용이 없어요.',
      allGroups: '참여 중인 그룹의 문서에는 그 내용이 없어요.',
    },
    rateLimited: '질문은 한 시간에 {{maxCount}}개까지 할 수 있어요. 잠시 후 다시 시도해 주세요.',
    citation: '출처 {{citationNumber}}',
  },
};
