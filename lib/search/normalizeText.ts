export interface TextRange {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
}

/**
 * Matches a character with its combining marks or conjoining jamo, or one character outside ASCII,
 * Hangul syllables, kana and Han. Normalisation leaves the length of all other text unchanged.
 */
const CLUSTER_PATTERN = /.[\p{M}\u1160-\u11ff\uff9e\uff9f]+|[^\n -~가-힣ぁ-ゖァ-ヺ\u4e00-\u9fff]/gu;

function normalizeCluster(cluster: string): string {
  // Greek has two lower-case forms of Σ, and an iPhone keyboard types curly quotation marks.
  return cluster
    .normalize('NFKC')
    .toLowerCase()
    .replace('ς', 'σ')
    .replace(/[‘’]/, "'")
    .replace(/[“”]/, '"');
}

/**
 * Returns `text` in lower case and NFKC, with straight quotation marks. Each cluster is normalised
 * separately, because NFKC of the whole text would join standalone jamo such as `ㅋㅠ`.
 */
export function normalizeText(text: string): string {
  return text.replace(CLUSTER_PATTERN, normalizeCluster).toLowerCase();
}

/** Returns the range in `text` that each code unit of `normalizeText(text)` comes from. */
export function getSourceRanges(text: string): TextRange[] {
  const clusterByIndex = new Map(
    Array.from(text.matchAll(CLUSTER_PATTERN), (match) => [match.index, match[0]])
  );
  const sourceRanges: TextRange[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const cluster = clusterByIndex.get(startIndex);
    const range = { startIndex, endIndex: startIndex + (cluster?.length ?? 1) };
    const normalizedLength = cluster ? normalizeCluster(cluster).length : 1;
    for (let offset = 0; offset < normalizedLength; offset += 1) {
      sourceRanges.push(range);
    }
    startIndex = range.endIndex;
  }
  return sourceRanges;
}

/** Returns the distinct normalised words of `text`. Punctuation is part of a word. */
export function splitWords(text: string): string[] {
  return [...new Set(normalizeText(text).match(/\S+/g))];
}
