import { parseTranscript } from './parseTranscript';

function parseTurns(...lines: string[]) {
  return parseTranscript(lines.join('\n')).map(({ speakerLabel, text }) => [speakerLabel, text]);
}

describe('"Name: text" lines', () => {
  it.each(['민수:네', '민수 : 네', '민수：네'])('accepts the separator in %j', (line) => {
    expect(parseTurns(line)).toEqual([['민수', '네']]);
  });

  it.each(['**Sarah:** Hello', '**Sarah**: Hello', '[Sarah]: Hello'])(
    'removes the markup around the name in %j',
    (line) => {
      expect(parseTurns(line)).toEqual([['Sarah', 'Hello']]);
    }
  );

  it.each([
    'Speaker 1',
    'Dr. Anna van Dijk',
    'Chen, Sarah (she/her)',
    'minsu kim',
    '김 팀장',
    '1번 화자',
    '田中',
  ])('accepts the speaker %j', (name) => {
    expect(parseTurns(`${name}: hello`)).toEqual([[name, 'hello']]);
  });

  it.each(['Project manager', '참석자', 'Meeting Room 3'])('accepts %j when it recurs', (name) => {
    expect(parseTurns(`${name}: one`, `${name}: two`)).toEqual([
      [name, 'one'],
      [name, 'two'],
    ]);
  });

  it.each(['[01:05] Sarah: Hello', '00:01:05 Sarah: Hello', 'Sarah (01:05): Hello'])(
    'reads the time in %j',
    (line) => {
      expect(parseTranscript(line)).toEqual([
        { speakerLabel: 'Sarah', startMs: 65_000, endMs: 65_000, text: 'Hello' },
      ]);
    }
  );

  it('splits a line only at its first colon', () => {
    expect(parseTurns('Sarah: Tom said: meet at 10:30')).toEqual([
      ['Sarah', 'Tom said: meet at 10:30'],
    ]);
  });

  it.each([
    'https://example.com/plan',
    '10:30 works for me',
    '10:30',
    'Lunch 12:30',
    'ratio 3:2',
    'Here is the plan: ship it',
    'Note: bring a laptop',
    '결론: 다음 주에 출시',
    '준비물:',
    '- 식비: 10만 원',
    '1. 식비: 10만 원',
  ])('keeps the continuation line %j in its turn', (line) => {
    expect(parseTurns('Sarah: Hello', line, 'Tom: Bye')).toEqual([
      ['Sarah', `Hello ${line}`],
      ['Tom', 'Bye'],
    ]);
  });

  it('reads speech that starts below the name', () => {
    expect(parseTurns('Sarah:', 'Hello')).toEqual([['Sarah', 'Hello']]);
  });

  it("omits a speaker's turn without speech", () => {
    expect(parseTurns('Sarah:', 'Tom: Hello', 'Sarah: Bye')).toEqual([
      ['Tom', 'Hello'],
      ['Sarah', 'Bye'],
    ]);
  });

  it('keeps a last line that is only a label', () => {
    expect(parseTurns('민수: 네', '준비물:')).toEqual([['민수', '네 준비물:']]);
  });

  it('keeps markup as text', () => {
    expect(parseTurns('Sarah: <b>x</b> &amp; y')).toEqual([['Sarah', '<b>x</b> &amp; y']]);
  });
});

describe('"Name 00:12" headings', () => {
  it('ignores the header and footer of a CLOVA Note export', () => {
    const header = ['새로운 노트', '2027.01.13 수 오후 2:03 ・ 32분 10초', '김민수', ''];

    expect(
      parseTurns(...header, '참석자 1 00:00', '시작할게요.', '', 'clovanote.naver.com')
    ).toEqual([['참석자 1', '시작할게요.']]);
  });

  it('ignores the header and footer of an Otter export', () => {
    const keywords = Array(20).fill('budget').join(', ');
    const header = ['Budget', 'Wed, Jan 13, 2027 2:03PM • 32:10', 'SUMMARY KEYWORDS', keywords];
    const footer = 'Transcribed by https://otter.ai';

    expect(parseTurns(...header, 'SPEAKERS', 'Sarah', 'Sarah  0:02  ', 'Hello', footer)).toEqual([
      ['Sarah', 'Hello'],
    ]);
  });

  it.each(['See you at 10:30', '다음 회의는 14:00', 'Lunch 12:30', '10:30', 'Budget: 300 dollars'])(
    'keeps the speech %j in its turn',
    (line) => {
      expect(parseTurns('Sarah 00:12', line, 'Tom 00:20', 'Bye')).toEqual([
        ['Sarah', line],
        ['Tom', 'Bye'],
      ]);
    }
  );

  it('keeps speech whose clock time fits between two headings', () => {
    expect(parseTurns('민수 10:00', '점심 12:30', '지은 15:00', '네')).toEqual([
      ['민수', '점심 12:30'],
      ['지은', '네'],
    ]);
  });

  it('keeps a last line that ends in a clock time', () => {
    expect(parseTurns('Sarah 00:12', 'Maybe 10:30')).toEqual([['Sarah', 'Maybe 10:30']]);
  });

  it('starts a turn for a known speaker when the times restart', () => {
    expect(parseTurns('Sarah 00:10', 'One', 'Sarah 40:00', 'Two', 'Sarah 00:05', 'Three')).toEqual([
      ['Sarah', 'One'],
      ['Sarah', 'Two'],
      ['Sarah', 'Three'],
    ]);
  });

  it('reads a heading without a name', () => {
    expect(parseTranscript('0:21\nHello\n0:24\nBye')).toEqual([
      { speakerLabel: '', startMs: 21_000, endMs: 24_000, text: 'Hello' },
      { speakerLabel: '', startMs: 24_000, endMs: 24_000, text: 'Bye' },
    ]);
  });

  it('applies a heading without a name to the "Name: text" line below it', () => {
    expect(parseTranscript('00:00:10\nSarah: Hello\n00:05:00\nTom: Bye')).toEqual([
      { speakerLabel: 'Sarah', startMs: 10_000, endMs: 300_000, text: 'Hello' },
      { speakerLabel: 'Tom', startMs: 300_000, endMs: 300_000, text: 'Bye' },
    ]);
  });
});

describe('speech without a speaker', () => {
  it.each([
    'Is this on?',
    'okay so the budget is approved',
    '시작하겠습니다',
    '예산은 오백만 원으로 하자',
    '2027년 1월 13일에 출시',
    '참석자: 질문 하나만 할게',
    '시간: 더 필요함',
    '준비물:',
    '결론: 다음 주에 출시',
  ])('keeps %j before the first turn', (line) => {
    expect(parseTurns(line, '민수: 네')).toEqual([
      ['', line],
      ['민수', '네'],
    ]);
  });

  it.each([
    ['CLOVA Note', ['새로운 노트', '2027.01.13 수 오후 2:03 ・ 32분 10초', '김민수']],
    ['CLOVA Note without attendees', ['새로운 노트', '2027.01.13 수 오후 2:03 ・ 1시간 2분']],
    ['Otter', ['Budget', 'Wed, Jan 13, 2027 2:03PM • 32:10', 'SPEAKERS', 'Sarah']],
  ])('keeps the line after the header of %s', (_exportName, header) => {
    expect(parseTurns(...header, '다들 왔나', '민수 00:05', '네')).toEqual([
      ['', '다들 왔나'],
      ['민수', '네'],
    ]);
  });

  it('keeps the speech above a date', () => {
    expect(parseTurns('the launch is on', '2027-01-13')).toEqual([
      ['', 'the launch is on'],
      ['', '2027-01-13'],
    ]);
  });

  it('keeps a header field that follows the opening lines', () => {
    const lines = [...Array(10).fill('and then we left'), 'Location: the second floor'];

    expect(parseTurns(...lines).at(-1)).toEqual(['', 'Location: the second floor']);
  });

  it('returns each paragraph of a file without speakers', () => {
    expect(parseTurns('We start today.', '', 'We ship on Friday.')).toEqual([
      ['', 'We start today.'],
      ['', 'We ship on Friday.'],
    ]);
  });
});
