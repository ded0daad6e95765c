import { range } from 'es-toolkit';

import {
  NO_REPLY,
  startLoopbackServer,
  stopLoopbackServers,
} from '~/tests/support/startLoopbackServer';

import { createServiceClients } from './createServiceClients';
import { EMBEDDING_DIMENSION_COUNT } from './types';

afterEach(stopLoopbackServers);

/** Every component of a vector is the number that its text spells. */
function startEmbeddingServer(transformData = (data) => data) {
  return startLoopbackServer(({ body }) => {
    const data = JSON.parse(body).input.map((text, index) => ({
      object: 'embedding',
      index,
      embedding: new Array(EMBEDDING_DIMENSION_COUNT).fill(Number(text)),
    }));
    return { json: { object: 'list', data: transformData(data) } };
  });
}

function embedTexts({ origin }, texts, signal = new AbortController().signal) {
  const clients = createServiceClients({
    EMBEDDING_SERVER_URL: origin,
    EMBEDDING_MODEL: 'test-model',
  });
  return clients.getEmbedder().embedTexts(texts, signal);
}

it('requests float vectors from /v1/embeddings', async () => {
  const server = await startEmbeddingServer();

  await embedTexts(server, ['1']);

  expect(server.requests[0].url.pathname).toBe('/v1/embeddings');
  expect(JSON.parse(server.requests[0].body)).toEqual({
    model: 'test-model',
    input: ['1'],
    encoding_format: 'float',
  });
});

it('sends at most 32 texts in a request', async () => {
  const server = await startEmbeddingServer();

  await embedTexts(server, range(70).map(String));

  expect(server.requests.map(({ body }) => JSON.parse(body).input.length)).toEqual([32, 32, 6]);
});

it('returns vectors in the order of texts when the server reorders them', async () => {
  const server = await startEmbeddingServer((data) => data.toReversed());

  const vectors = await embedTexts(server, range(40).map(String));

  expect(vectors.map((vector) => vector[0])).toEqual(range(40));
});

it('sends no request for no texts', async () => {
  const server = await startEmbeddingServer();

  await embedTexts(server, []);

  expect(server.requests).toEqual([]);
});

it.each([
  ['a missing vector', () => [], 'no vector for index=0'],
  [
    'a wrong dimension count',
    () => [{ index: 0, embedding: [1, 2] }],
    '2 dimensions, expected 1024',
  ],
  ['a base64 vector', () => [{ index: 0, embedding: 'AACAPw==' }], 'path="data.0.embedding"'],
])('rejects %s', async (_description, transformData, expectedMessage) => {
  const server = await startEmbeddingServer(transformData);

  await expect(embedTexts(server, ['1'])).rejects.toThrow(expectedMessage);
});

it('rejects an error status', async () => {
  const server = await startLoopbackServer(() => ({ status: 500, json: { error: {} } }));

  await expect(embedTexts(server, ['1'])).rejects.toThrow(
    'EMBEDDING_SERVER_URL returned status 500'
  );
});

it('times out when the server never answers', async () => {
  const server = await startLoopbackServer(() => NO_REPLY);

  await expect(embedTexts(server, ['1'], AbortSignal.timeout(50))).rejects.toThrow('TimeoutError');
});
