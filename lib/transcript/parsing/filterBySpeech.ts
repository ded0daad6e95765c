import type { TurnStart } from './findTurnStarts';

/**
 * Returns `turnStarts` without those whose label has no speech anywhere in the file. Such a line
 * ("Materials:", "Lunch 12:30") is speech itself, and would be lost as an empty turn.
 * `hasNextLine` reports whether a line follows `lineIndex` that could continue its turn.
 */
export function filterBySpeech(
  turnStarts: TurnStart[],
  hasNextLine: (lineIndex: number) => boolean
): TurnStart[] {
  const startIndexes = new Set(turnStarts.map(({ lineIndex }) => lineIndex));

  function hasSpeech({ lineIndex, text }: TurnStart): boolean {
    return text !== '' || (hasNextLine(lineIndex) && !startIndexes.has(lineIndex + 1));
  }

  const speakerLabels = new Set(turnStarts.filter(hasSpeech).map((start) => start.speakerLabel));
  // In reverse order, because a removed line becomes the speech of the turn above it.
  for (const turnStart of [...turnStarts].reverse()) {
    const { lineIndex, speakerLabel } = turnStart;
    if (speakerLabel !== '' && !speakerLabels.has(speakerLabel) && !hasSpeech(turnStart)) {
      startIndexes.delete(lineIndex);
    }
  }
  return turnStarts.filter(({ lineIndex }) => startIndexes.has(lineIndex));
}
