export const transfer = {
  import: {
    title: '파일 가져오기',
    introTitle: '파일로 회의록을 만들어요',
    introDescription: '다른 앱에서 녹음했거나 받아 적은 회의도 요약하고 할 일을 찾아 드려요.',
    audio: {
      title: '녹음 파일',
      description: 'M4A, AAC, MP3, WAV · {{maxHours}}시간, {{maxAudioMegabytes}}MB까지',
    },
    transcript: {
      title: '녹취록',
      description: 'VTT, SRT, TXT · Zoom, Teams, 클로바노트 등',
    },
    choose: '파일 선택',
    chooseAnother: '다른 파일 선택',
    submit: '가져오기',
    titleLabel: '제목 (선택)',
    titleHint: '비워 두면 내용에 맞게 지어 드려요.',
    dateLabel: '회의 일시',
    dateHint: '‘금요일까지’ 같은 기한은 이 날짜를 기준으로 계산해요.',
    futureDate: '회의 일시는 지금 이전으로 골라 주세요.',
    lineCount_one: '문장 {{count}}개',
    lineCount_other: '문장 {{count}}개',
    rejections: {
      empty: '내용이 없는 빈 파일이에요.',
      unsupported:
        '지원하지 않는 형식이에요. M4A, AAC, MP3, WAV 녹음 파일이나 UTF-8로 저장한 VTT, SRT, TXT 녹취록을 골라 주세요.',
      video: '동영상 파일이에요. 소리만 M4A나 MP3로 저장해서 가져와 주세요.',
      'audio-unreadable':
        '파일이 손상됐거나 소리가 들어 있지 않아요. 원래 앱에서 다시 저장해 주세요.',
      'audio-too-large':
        '녹음 파일이 {{maxAudioMegabytes}}MB보다 커요. M4A나 MP3로 저장하거나 나눠서 가져와 주세요.',
      'audio-too-long': '녹음이 {{maxHours}}시간보다 길어요. 나눠서 가져와 주세요.',
      'text-too-large': '텍스트 파일이 {{maxTextMegabytes}}MB보다 커요. 나눠서 가져와 주세요.',
      'not-utf8': 'UTF-8로 저장한 텍스트가 아니에요. 인코딩을 UTF-8로 바꿔서 다시 저장해 주세요.',
      'no-speech':
        '대화 내용을 찾지 못했어요. 한 줄에 하나씩 ‘이름: 내용’으로 적혀 있는지 확인해 주세요.',
      'too-many-segments': '문장이 {{maxSegmentCount}}개보다 많아요. 나눠서 가져와 주세요.',
      'too-many-speakers':
        '화자가 {{maxSpeakerCount}}명보다 많아요. 녹취록 파일이 맞는지 확인해 주세요.',
    },
  },
  export: {
    title: '문서 공유',
    includeTranscript: '대화 내용 포함',
    transcriptNotCached: '인터넷에 연결되면 함께 보낼 수 있어요.',
    tasksNotCached: '할 일을 아직 불러오지 못해서 지금 공유하면 빠져요.',
    creatingPdf: 'PDF를 만들고 있어요…',
    formats: {
      text: {
        title: '텍스트',
        description: '메신저에 바로 보내기 좋아요',
      },
      markdown: {
        title: '마크다운',
        description: '노트 앱이나 위키로 옮길 때 좋아요',
      },
      pdf: {
        title: 'PDF',
        description: '인쇄하거나 보관할 때 좋아요',
      },
    },
    project: '프로젝트: {{name}}',
    speakers: '화자: {{names}}',
    keywords: '키워드: {{keywords}}',
    due: '{{date}}까지',
  },
};
