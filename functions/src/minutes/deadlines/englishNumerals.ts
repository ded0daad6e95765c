const CARDINALS = (
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
  'sixteen seventeen eighteen nineteen'
).split(' ');

const ORDINALS = (
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth ' +
  'fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'
).split(' ');

const DIGITS_BY_WORD = new Map([
  ...CARDINALS.map((word, index) => [word, `${index + 1}`] as const),
  ...ORDINALS.map((word, index) => [word, `${index + 1}th`] as const),
  ['twenty', '20'],
  ['twentieth', '20th'],
  ['thirty', '30'],
  ['thirtieth', '30th'],
  ['forty', '40'],
  ['fifty', '50'],
  ['sixty', '60'],
  ['seventy', '70'],
  ['eighty', '80'],
  ['ninety', '90'],
]);

const TENS_WORD = '(?:twen|thir|for|fif|six|seven|eigh|nine)ty';
const ONES_WORD = [...CARDINALS.slice(0, 9), ...ORDINALS.slice(0, 9)].join('|');
const COMPOUND_PATTERN = new RegExp(`\\b(${TENS_WORD})[ -](${ONES_WORD})\\b`, 'g');

function convertWord(word: string): string {
  return DIGITS_BY_WORD.get(word) ?? word;
}

/** Writes number words below 100 in digits. Every ordinal gets "th": "twenty-first" is "21th". */
export function convertNumberWords(phrase: string): string {
  return phrase
    .replace(
      COMPOUND_PATTERN,
      (_compound, tensWord: string, onesWord: string) =>
        convertWord(tensWord).charAt(0) + convertWord(onesWord)
    )
    .replace(/\b(?!first thing)[a-z]+/g, convertWord);
}
