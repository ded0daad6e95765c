import { parseTranscript } from './parseTranscript';

const TEAMS_FILE = `WEBVTT

3f1c9a52-7b1e-4c0a-9d55-0a1b2c3d4e5f/12-0
00:00:03.120 --> 00:00:06.480
<v 김민수>예산안은
금요일에 보낼게요.</v>

3f1c9a52-7b1e-4c0a-9d55-0a1b2c3d4e5f/15-0
01:00:07.000 --> 01:00:09.250
<v Sarah Chen>Thanks.</v>
`;

const ZOOM_FILE = `WEBVTT

1
00:00:03.120 --> 00:00:06.480
김민수: 예산안은 금요일에 보낼게요.

2
01:00:07.000 --> 01:00:09.250
Sarah Chen: Thanks.
`;

const SRT_FILE = `1
00:00:03,120 --> 00:00:06,480
김민수: 예산안은
금요일에 보낼게요.

2
01:00:07,000 --> 01:00:09,250
Sarah Chen: Thanks.
`;

const HEADING_FILE = `김민수 00:03
예산안은
금요일에 보낼게요.

Sarah Chen 1:00:07
Thanks.
`;

const PREFIXED_FILE = `김민수: 예산안은
금요일에 보낼게요.
Sarah Chen: Thanks.
`;

const CUE_TIMES = [
  { startMs: 3_120, endMs: 6_480 },
  { startMs: 3_607_000, endMs: 3_609_250 },
];
const HEADING_TIMES = [
  { startMs: 3_000, endMs: 3_607_000 },
  { startMs: 3_607_000, endMs: 3_607_000 },
];
const ZERO_TIMES = [
  { startMs: 0, endMs: 0 },
  { startMs: 0, endMs: 0 },
];

describe.each([
  ['Teams WebVTT', TEAMS_FILE, CUE_TIMES],
  ['Zoom WebVTT', ZOOM_FILE, CUE_TIMES],
  ['SRT', SRT_FILE, CUE_TIMES],
  ['"Name 00:12" headings', HEADING_FILE, HEADING_TIMES],
  ['"Name: text" lines', PREFIXED_FILE, ZERO_TIMES],
])('%s', (_formatName, file, [firstTimes, secondTimes]) => {
  const expectedSegments = [
    { speakerLabel: '김민수', ...firstTimes, text: '예산안은 금요일에 보낼게요.' },
    { speakerLabel: 'Sarah Chen', ...secondTimes, text: 'Thanks.' },
  ];

  it.each([
    ['a clean file', file],
    ['a byte order mark', `\uFEFF${file}`],
    ['CRLF line endings', file.replaceAll('\n', '\r\n')],
    ['CR line endings', file.replaceAll('\n', '\r')],
    ['leading blank lines', `\n \n${file}`],
    ['a blank line after every line', file.replaceAll('\n', '\n\n')],
    ['no blank lines', file.replaceAll('\n\n', '\n')],
    ['trailing spaces', file.replaceAll('\n', ' \t\n')],
    ['no final line ending', file.trimEnd()],
    ['no-break spaces', file.replaceAll(' ', '\u00A0')],
    ['decomposed Hangul', file.normalize('NFD')],
    ['terminal colour codes', file.replace(/^.+$/gm, '\u001b[1;32m$&\u001b[0m')],
  ])('parses %s', (_description, text) => {
    expect(parseTranscript(text)).toEqual(expectedSegments);
  });

  it.each([
    '제목: 예산 검토',
    '참석자: 김민수, Sarah Chen',
    '2027.01.13 수 오후 2:03',
    'Date: 2027-01-13 14:00',
    '일시: 2027년 1월 13일(수) 14:00~15:00',
  ])('ignores the header line %j', (line) => {
    expect(parseTranscript(`${line}\n${file}`)).toEqual(expectedSegments);
  });

  it.each([
    '주간 회의',
    '회의 개요',
    '주간 회의: 예산 검토',
    '예산 검토 14:00',
    'Weekly Sync #12: Budget',
    'Product roadmap: Q1',
  ])('keeps the title %j as text without a speaker', (text) => {
    expect(parseTranscript(`${text}\n${file}`)).toEqual([
      { speakerLabel: '', startMs: 0, endMs: 0, text },
      ...expectedSegments,
    ]);
  });
});

describe('a file without speech', () => {
  it.each(['', ' \r\n\n', '\uFEFF', 'WEBVTT\n', '제목: 주간 회의\n', '00:01.000 --> 00:02.000\n'])(
    'returns no segments for %j',
    (text) => {
      expect(parseTranscript(text)).toEqual([]);
    }
  );
});
