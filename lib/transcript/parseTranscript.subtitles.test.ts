import { parseTranscript } from './parseTranscript';

const TIMING_LINE = '00:00:01.000 --> 00:00:02.000';

function parseCue(cueText: string) {
  return parseTranscript(`WEBVTT\n\n${TIMING_LINE}\n${cueText}\n`).map(({ speakerLabel, text }) => [
    speakerLabel,
    text,
  ]);
}

function parseTexts(...lines: string[]) {
  return parseTranscript(lines.join('\n')).map(({ text }) => text);
}

describe('speakers', () => {
  it('leaves the speaker empty when a cue names none', () => {
    expect(parseCue('Hello')).toEqual([['', 'Hello']]);
  });

  it('reads a voice tag with a class and no end tag', () => {
    expect(parseCue('<v.loud Sarah>Hello')).toEqual([['Sarah', 'Hello']]);
  });

  it('decodes entities in a voice tag', () => {
    expect(parseCue('<v &#48124;&#49688;>Hello</v>')).toEqual([['민수', 'Hello']]);
  });

  it('prefers a voice tag to a name in the text', () => {
    expect(parseCue('<v Sarah>Tom: your turn</v>')).toEqual([['Sarah', 'Tom: your turn']]);
  });

  it.each(['<v Sarah>Hello</v><v Tom>Bye</v>', '- Sarah: Hello\n- Tom: Bye'])(
    'splits the two speakers of %j',
    (cueText) => {
      expect(parseCue(cueText)).toEqual([
        ['Sarah', 'Hello'],
        ['Tom', 'Bye'],
      ]);
    }
  );
});

describe('cue text', () => {
  it.each([
    '<i>Hello</i>',
    '<c.yellow>Hello</c>',
    '<font color="#ffff00">Hello</font>',
    '<00:00:01.500>Hello',
    '{\\an8}Hello',
  ])('removes the markup of %j', (cueText) => {
    expect(parseCue(cueText)).toEqual([['', 'Hello']]);
  });

  it('decodes entities once, after removing markup', () => {
    expect(parseCue('&lt;b&gt;R&amp;D&lt;/b&gt; &amp;lt;')).toEqual([['', '<b>R&D</b> &lt;']]);
  });

  it.each([
    '3 < 5 and 5 > 3',
    'Use List<String>',
    'if a<b and c>d',
    'draft --> review',
    'https://example.com/?a=1&copy=2',
    '10:30 works for me',
    'NOTE THE DATE',
    '준비물:',
    '42',
  ])('keeps %j', (cueText) => {
    expect(parseCue(cueText)).toEqual([['', cueText]]);
  });
});

describe('file structure', () => {
  it.each([
    ['header fields', 'WEBVTT - Weekly sync.\nKind: captions'],
    ['a comment', 'WEBVTT\n\nNOTE\nChecked by Sarah.'],
    ['a style block', 'WEBVTT\n\nSTYLE\n::cue { color: red !important }'],
  ])('ignores %s', (_description, header) => {
    expect(parseTexts(header, '', TIMING_LINE, 'Hello')).toEqual(['Hello']);
  });

  it('ignores a comment between cues', () => {
    expect(
      parseTexts(TIMING_LINE, 'One', '', 'NOTE Confidence: 0.9', '', TIMING_LINE, 'Two')
    ).toEqual(['One', 'Two']);
  });

  it('ignores a named cue identifier', () => {
    expect(parseTexts(TIMING_LINE, 'One', '', 'keynote', TIMING_LINE, 'Two')).toEqual([
      'One',
      'Two',
    ]);
  });

  it('omits an empty cue', () => {
    expect(parseTexts('1', TIMING_LINE, '', '2', TIMING_LINE, 'Two')).toEqual(['Two']);
  });

  it('keeps speech that follows a blank line within a cue', () => {
    expect(parseTexts('1', TIMING_LINE, 'One', '', 'more', '', '2', TIMING_LINE, 'Two')).toEqual([
      'One more',
      'Two',
    ]);
  });

  it('keeps a number that is the text of a cue without an identifier', () => {
    expect(parseTexts(TIMING_LINE, '42', '', TIMING_LINE, 'Two')).toEqual(['42', 'Two']);
  });
});

describe('timing lines', () => {
  it.each([
    ['no hours', '01:03.500 --> 01:05.000'],
    ['no padding', '0:1:3.5 --> 0:1:5.0'],
    ['cue settings', '00:01:03.500 --> 00:01:05.000 align:start position:10%'],
  ])('reads one with %s', (_description, timingLine) => {
    expect(parseTranscript(`${timingLine}\nHello`)).toMatchObject([
      { startMs: 63_500, endMs: 65_000, text: 'Hello' },
    ]);
  });

  it('keeps speech on the same line', () => {
    expect(parseTexts(`${TIMING_LINE} Hello`)).toEqual(['Hello']);
  });

  it('moves an end that precedes its start', () => {
    expect(parseTranscript('00:05.000 --> 00:03.000\nHello')).toMatchObject([
      { startMs: 5_000, endMs: 5_000 },
    ]);
  });
});
