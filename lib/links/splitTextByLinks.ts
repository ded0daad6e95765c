import { find } from 'linkifyjs';

interface TextPart {
  text: string;
  /** Present when `text` is a web link. */
  url?: string;
}

/** Without a prefix, a file name such as `report.md` would be a link. */
const WEB_PREFIX_PATTERN = /^(https?:\/\/|www\.)/i;

const PARTICLES =
  '은|는|이|가|을|를|의|에|서|으로|로|와|과|랑|하고|도|만|나|부터|까지|처럼|보다|라고|라는|인데|입니다|예요|요|야';

/**
 * Korean attaches a particle without a space, and Hangul is also valid in a URL. Final Hangul is
 * prose when it follows a Latin letter or consists of particles, which keeps `/wiki/2027년` whole.
 */
const KOREAN_SUFFIX_PATTERN = new RegExp(
  `(?<=[a-z])[가-힣ㄱ-ㅣ]+$|(?<![가-힣])(${PARTICLES})+$`,
  'i'
);

/** Returns consecutive parts whose texts concatenate to `text`. */
export function splitTextByLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let endIndex = 0;
  for (const { value, start } of find(text, 'url')) {
    const linkText = value.replace(KOREAN_SUFFIX_PATTERN, '');
    if (WEB_PREFIX_PATTERN.test(linkText)) {
      const url = /^www/i.test(linkText) ? `https://${linkText}` : linkText;
      parts.push(
        { text: text.slice(endIndex, start) },
        // A keyboard capitalises the first letter, and Android matches a scheme case-sensitively.
        { text: linkText, url: url.replace(/^https?/i, (scheme) => scheme.toLowerCase()) }
      );
      endIndex = start + linkText.length;
    }
  }
  parts.push({ text: text.slice(endIndex) });
  return parts.filter((part) => part.text !== '');
}
