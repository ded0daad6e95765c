import { countBy } from 'es-toolkit';

import { type Embedder, EMBEDDING_DIMENSION_COUNT } from '~/functions/src/clients/types';
import { hashText } from '~/functions/src/common/hashText';

import { extractStems } from './text/terms';

/** The cosine similarity of texts that share no stem, which is just below Ask's threshold. */
const BASE_SIMILARITY = 0.45;
/** Below 1, so that a stem that occurs once in a passage can still match a question. */
const FREQUENCY_EXPONENT = 0.65;
const HASHED_DIMENSION_COUNT = EMBEDDING_DIMENSION_COUNT - 1;

/** Spreads each stem over 16 signed dimensions, so that one hash collision has little effect. */
function hashStems(stems: string[]): number[] {
  const vector = new Array<number>(HASHED_DIMENSION_COUNT).fill(0);
  for (const [stemHash, count] of Object.entries(countBy(stems, hashText))) {
    const digest = Buffer.from(stemHash, 'hex');
    for (let offset = 0; offset < digest.length; offset += 2) {
      const hash = digest.readInt16BE(offset);
      const dimension = Math.abs(hash) % HASHED_DIMENSION_COUNT;
      vector[dimension] = (vector[dimension] ?? 0) + Math.sign(hash) * count ** FREQUENCY_EXPONENT;
    }
  }
  return vector;
}

function embedText(text: string): number[] {
  const stems = extractStems(text);
  const vector = hashStems(stems.length > 0 ? stems : [text]);
  const scale = Math.sqrt(1 - BASE_SIMILARITY) / Math.hypot(...vector);
  return [Math.sqrt(BASE_SIMILARITY), ...vector.map((component) => component * scale)];
}

/** Measures shared words, not meaning: a unit vector of one constant and the hashed stems. */
export class FakeEmbedder implements Embedder {
  embedTexts(texts: string[], _signal?: AbortSignal): Promise<number[][]> {
    return Promise.resolve(texts.map(embedText));
  }
}
