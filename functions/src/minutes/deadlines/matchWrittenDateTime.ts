import { Chrono, en, type ParsedResult } from 'chrono-node';
import { compact, maxBy } from 'es-toolkit';

import type { DeadlineParts } from './deadlineParts';
import type { PhraseMatch } from './phraseRule';

// The refiners validate and merge results in the process's time zone, so none is used.
const chrono = new Chrono({ parsers: en.strict.parsers, refiners: [] });

/** Reads only the components that the text states, which do not depend on a reference date. */
function getStatedParts(result: ParsedResult): DeadlineParts | null {
  const { start, end, text } = result;
  if (end || start.isCertain('timezoneOffset') || result.tags().has('result/relativeDate')) {
    return null;
  }

  const [year, month, day, hour, minute] = (
    ['year', 'month', 'day', 'hour', 'minute'] as const
  ).map((component) => (start.isCertain(component) ? start.get(component) : null));

  const parts: DeadlineParts = month && day ? { month, day } : {};
  if (year && day) {
    parts.year = year;
  }
  // chrono also reads "4.22" as a time, although it can be a date.
  if (typeof hour === 'number' && /:|[ap]\.?m/.test(text)) {
    const is24Hour = start.isCertain('meridiem') || /0\d:/.test(text);
    parts.clockTime = { hour, minute: minute ?? 0, is24Hour };
  }
  return Object.keys(parts).length > 0 ? parts : null;
}

/** The rule for dates and times in a written format: "feb 18", "2027-02-18", "9:30 am". */
export function matchWrittenDateTime(phrase: string, startIndex: number): PhraseMatch | null {
  const matches = chrono
    .parse(phrase.slice(startIndex))
    .filter((result) => result.index === 0)
    .map((result) => {
      const parts = getStatedParts(result);
      return parts && { length: result.text.length, parts };
    });
  return maxBy(compact(matches), (match) => match.length) ?? null;
}
