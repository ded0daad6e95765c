import fc from 'fast-check';

import { formatClockTime } from '../time/clockTime';
import { parseTranscript } from './parseTranscript';

const RUN_OPTIONS = { seed: 20270113, numRuns: 1_000 };

const SYNTAX_FRAGMENTS = [
  'WEBVTT',
  'NOTE',
  '1',
  '00:00:01.000 --> 00:00:02.000',
  '0:0:9,5 --> 0:0:3',
  '-->',
  '<v 민수>',
  '</v>',
  '&amp;',
  '&#x110000;',
  'Sarah: ',
  '민수 00:12',
  '10:30',
];

const arbitraryFile = fc
  .array(
    fc.tuple(
      fc.oneof(fc.constantFrom(...SYNTAX_FRAGMENTS), fc.string(), fc.string({ unit: 'binary' })),
      fc.constantFrom('', '\n', '\n\n')
    ),
    { maxLength: 30, size: 'max' }
  )
  .map((fragments) => fragments.flat().join(''));

interface Turn {
  speakerLabel: string;
  text: string;
}

const turnArbitrary = fc.record({
  speakerLabel: fc.constantFrom('김민수', '참석자 2', 'Sarah Chen', "José O'Neil"),
  text: fc
    .array(
      fc.constantFrom('예산', 'plan:', '10:30', 'https://example.com', '3~5명', '<', '-->', '🙂')
    )
    .map((words) => [...words, 'okay.'].join(' ')),
});

const TURN_FORMATTERS: Record<string, (turn: Turn, time: string) => string> = {
  'voice tags': ({ speakerLabel, text }, time) =>
    `${time}.000 --> ${time}.900\n<v ${speakerLabel}>${text}</v>`,
  SRT: ({ speakerLabel, text }, time) =>
    `1\n00:${time},000 --> 00:${time},900\n${speakerLabel}: ${text}`,
  headings: ({ speakerLabel, text }, time) => `${speakerLabel} ${time}\n${text}`,
  'prefixed lines': ({ speakerLabel, text }) => `${speakerLabel}: ${text}`,
};

it('returns only segments with text and an ordered time range, for any input', () => {
  fc.assert(
    fc.property(arbitraryFile, (file) => {
      const invalidSegments = parseTranscript(file).filter(
        ({ text, startMs, endMs }) => !(text.trim() !== '' && startMs >= 0 && endMs >= startMs)
      );

      expect(invalidSegments).toEqual([]);
    }),
    RUN_OPTIONS
  );
});

it('gives the same result with a byte order mark, CRLF and NFD, for any input', () => {
  fc.assert(
    fc.property(arbitraryFile, (file) => {
      const variant = `\uFEFF${file.replaceAll('\n', '\r\n').normalize('NFD')}`;

      expect(parseTranscript(variant)).toEqual(parseTranscript(file));
    }),
    RUN_OPTIONS
  );
});

it.each(Object.entries(TURN_FORMATTERS))(
  'recovers every turn written as %s',
  (_name, formatTurn) => {
    fc.assert(
      fc.property(fc.array(turnArbitrary), (turns) => {
        const file = turns
          .map((turn, index) => formatTurn(turn, formatClockTime(index * 1_000)))
          .join('\n\n');

        expect(parseTranscript(file)).toMatchObject(turns);
      }),
      RUN_OPTIONS
    );
  }
);
