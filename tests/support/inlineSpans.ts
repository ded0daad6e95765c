import fc from 'fast-check';

import { type InlineSpan, joinSpanTexts } from '~/lib/markdown/parseInline';

const TEXT_FRAGMENTS = [
  ...Array.from('\\`*_[]()<>&#!-.~•“。 a가1😀😁'),
  '❤️',
  '1*2',
  '1. ',
  '&amp;',
  ' [12:58]',
];
const URLS = ['https://a.example', 'https://b.example/a_(b)?c=1*2&amp;d=<e>'];

export const inlineTextArbitrary = fc.string({
  unit: fc.constantFrom(...TEXT_FRAGMENTS),
  minLength: 1,
  maxLength: 4,
});

const spanArbitrary = fc.record(
  {
    text: inlineTextArbitrary,
    isBold: fc.constant(true),
    isItalic: fc.constant(true),
    isCode: fc.constant(true),
    url: fc.constantFrom(...URLS),
  },
  { requiredKeys: ['text'], noNullPrototype: true }
);

/** The spans of a non-blank line, with Markdown syntax in their text. */
export const spansArbitrary = fc
  .array(spanArbitrary, { maxLength: 5 })
  .filter((spans) => joinSpanTexts(spans).trim() !== '');

/** Returns a span for each code point other than whitespace, whose style is not visible. */
export function listStyledCharacters(spans: InlineSpan[]): InlineSpan[] {
  return spans.flatMap((span) =>
    Array.from(span.text.replace(/\s/g, ''), (text) => ({ ...span, text }))
  );
}
