import { inspect } from 'node:util';

import { z } from 'zod';

import {
  NO_REPLY,
  startLoopbackServer,
  stopLoopbackServers,
} from '~/tests/support/startLoopbackServer';

import { postToServer } from './http';

afterEach(stopLoopbackServers);

function postCount(
  origin,
  { bearerToken = 'secret-token', signal = new AbortController().signal } = {}
) {
  return postToServer(
    { variableName: 'TEST_URL', baseUrl: origin, bearerToken },
    {
      path: '/count',
      payload: { text: '예산' },
      replySchema: z.object({ count: z.number() }),
      signal,
    }
  );
}

it('returns the validated reply', async () => {
  const { origin } = await startLoopbackServer(() => ({ json: { count: 2, extra: true } }));

  await expect(postCount(origin)).resolves.toEqual({ count: 2 });
});

it('sends JSON with the bearer token', async () => {
  const { origin, requests } = await startLoopbackServer(() => ({ json: { count: 2 } }));

  await postCount(origin);

  expect(requests[0].headers).toMatchObject({
    authorization: 'Bearer secret-token',
    'content-type': 'application/json',
  });
  expect(JSON.parse(requests[0].body)).toEqual({ text: '예산' });
});

it('sends no authorization header without a token', async () => {
  const { origin, requests } = await startLoopbackServer(() => ({ json: { count: 2 } }));

  await postCount(origin, { bearerToken: null });

  expect(requests[0].headers).not.toHaveProperty('authorization');
});

describe.each([
  [
    'an error status',
    { status: 503, body: 'confidential' },
    'POST /count to TEST_URL returned status 503',
  ],
  ['a body that is not JSON', { body: 'confidential' }, 'is not valid JSON'],
  [
    'a value of the wrong type',
    { json: { count: 'confidential' } },
    'invalid value at path="count"',
  ],
])('for %s', (_description, reply, expectedMessage) => {
  it('rejects with the reason', async () => {
    const { origin } = await startLoopbackServer(() => reply);

    await expect(postCount(origin)).rejects.toThrow(expectedMessage);
  });

  it('keeps the payload, the reply and the token out of the error', async () => {
    const { origin } = await startLoopbackServer(() => reply);

    const loggedError = await postCount(origin).catch(inspect);

    expect(loggedError).not.toMatch(/예산|confidential|secret-token/);
  });
});

it('follows no redirect', async () => {
  const { origin, requests } = await startLoopbackServer(() => ({
    status: 307,
    headers: { location: '/other' },
  }));

  await expect(postCount(origin)).rejects.toThrow('returned status 307');
  expect(requests).toHaveLength(1);
});

it('rejects when the signal times out', async () => {
  const { origin } = await startLoopbackServer(() => NO_REPLY);

  await expect(postCount(origin, { signal: AbortSignal.timeout(50) })).rejects.toThrow(
    'failed with TimeoutError'
  );
});

it('rejects when the connection is refused', async () => {
  const { origin } = await startLoopbackServer(() => NO_REPLY);
  await stopLoopbackServers();

  await expect(postCount(origin)).rejects.toThrow(
    'POST /count to TEST_URL failed with ECONNREFUSED'
  );
});
