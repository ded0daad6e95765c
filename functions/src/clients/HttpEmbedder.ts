import { chunk } from 'es-toolkit';
import { z } from 'zod';

import type { ModelServerConfig } from './config';
import { InvalidReplyError } from './errors';
import { postToServer } from './http';
import { type Embedder, EMBEDDING_DIMENSION_COUNT } from './types';

const BATCH_SIZE = 32;

const replySchema = z.object({
  data: z.array(z.object({ index: z.int(), embedding: z.array(z.number()) })),
});

/** The client of `POST /v1/embeddings`. */
export class HttpEmbedder implements Embedder {
  constructor(private readonly config: ModelServerConfig) {}

  async embedTexts(texts: string[], signal: AbortSignal): Promise<number[][]> {
    const embeddings: number[][] = [];
    for (const batch of chunk(texts, BATCH_SIZE)) {
      embeddings.push(...(await this.embedBatch(batch, signal)));
    }
    return embeddings;
  }

  private async embedBatch(texts: string[], signal: AbortSignal): Promise<number[][]> {
    const { data } = await postToServer(this.config, {
      path: '/v1/embeddings',
      payload: { model: this.config.model, input: texts, encoding_format: 'float' },
      replySchema,
      signal,
    });

    return texts.map((_text, textIndex) => {
      const embedding = data.find(({ index }) => index === textIndex)?.embedding;
      if (!embedding) {
        throw new InvalidReplyError(`EMBEDDING_MODEL returned no vector for index=${textIndex}`);
      }
      if (embedding.length !== EMBEDDING_DIMENSION_COUNT) {
        throw new InvalidReplyError(
          `EMBEDDING_MODEL returned ${embedding.length} dimensions, expected ${EMBEDDING_DIMENSION_COUNT}`
        );
      }
      return embedding;
    });
  }
}
