import { flattenObject } from 'es-toolkit';

import { errorCodeSchema } from '~/api/model/errors';

import { en } from './en';
import { ko } from './ko';

/** Omits `count`, which an English singular can spell as a word. */
function getPlaceholdersByKey(locale) {
  return Object.fromEntries(
    Object.entries(flattenObject(locale)).map(([key, text]) => [
      key,
      new Set(text.match(/{{(?!count}})\w+/g)),
    ])
  );
}

it('has the same keys in both locales', () => {
  expect(Object.keys(flattenObject(en)).sort()).toEqual(Object.keys(flattenObject(ko)).sort());
});

it('has the same placeholders in both locales', () => {
  expect(getPlaceholdersByKey(en)).toEqual(getPlaceholdersByKey(ko));
});

it('has a message for every error code', () => {
  expect(Object.keys(ko.errors).sort()).toEqual([...errorCodeSchema.options].sort());
});
