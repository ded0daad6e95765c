import {
  NO_REPLY,
  startLoopbackServer,
  stopLoopbackServers,
} from '~/tests/support/startLoopbackServer';

import { S3ObjectStorage } from './S3ObjectStorage';

const KEY = 'audio/group-1/recording-1.m4a';
const BYTES = Buffer.of(0, 1, 254, 255);

afterEach(stopLoopbackServers);

function createErrorReply(status, code) {
  return { status, body: `<?xml version="1.0"?><Error><Code>${code}</Code></Error>` };
}

async function startStorage(handleRequest, timeoutMs) {
  const { origin, requests } = await startLoopbackServer(handleRequest);
  const config = {
    bucketUrl: `${origin}/bucket`,
    region: 'kr-1',
    accessKeyId: 'access-key',
    secretAccessKey: 'secret-key',
  };
  return { storage: new S3ObjectStorage(config, timeoutMs), requests };
}

describe('signed URLs', () => {
  it('signs the content length of an upload', async () => {
    const { storage } = await startStorage(() => ({}));

    const url = new URL(await storage.createUploadUrl(KEY, { byteCount: 4, ttlSec: 60 }));

    expect(url.searchParams.get('X-Amz-SignedHeaders')).toBe('content-length;host');
  });

  it('expires after ttlSec', async () => {
    const { storage } = await startStorage(() => ({}));

    const url = new URL(await storage.createDownloadUrl(KEY, { ttlSec: 600 }));

    expect(url.searchParams.get('X-Amz-Expires')).toBe('600');
  });

  it('keeps reserved characters of a key in the path', async () => {
    const { storage } = await startStorage(() => ({}));

    const url = new URL(await storage.createDownloadUrl('audio/a?acl#b', { ttlSec: 60 }));

    expect(url.pathname).toBe('/bucket/audio/a%3Facl%23b');
  });
});

it('puts an object with a signed request', async () => {
  const { storage, requests } = await startStorage(() => ({}));

  await storage.putObject(KEY, BYTES, 'audio/mp4');

  expect(requests[0]).toMatchObject({
    method: 'PUT',
    url: { pathname: `/bucket/${KEY}` },
    body: BYTES,
    headers: {
      'content-type': 'audio/mp4',
      'content-length': '4',
      authorization: expect.stringMatching(
        /^AWS4-HMAC-SHA256 Credential=access-key\/\d{8}\/kr-1\/s3\//
      ),
    },
  });
});

it('gets the bytes of an object', async () => {
  const { storage } = await startStorage(() => ({ body: BYTES }));

  await expect(storage.getObject(KEY)).resolves.toEqual(BYTES);
});

it('gets null for a missing key', async () => {
  const { storage } = await startStorage(() => createErrorReply(404, 'NoSuchKey'));

  await expect(storage.getObject(KEY)).resolves.toBeNull();
});

it('does not report a missing bucket as a missing key', async () => {
  const { storage } = await startStorage(() => createErrorReply(404, 'NoSuchBucket'));

  await expect(storage.getObject(KEY)).rejects.toThrow('S3_BUCKET_URL returned status 404');
});

it('deletes an object', async () => {
  const { storage, requests } = await startStorage(() => ({ status: 204 }));

  await storage.deleteObject(KEY);

  expect(requests[0]).toMatchObject({ method: 'DELETE', url: { pathname: `/bucket/${KEY}` } });
});

it('sends the body again after a 5xx status', async () => {
  const replies = [createErrorReply(503, 'SlowDown'), {}];
  const { storage, requests } = await startStorage(() => replies.shift());

  await storage.putObject(KEY, BYTES, 'audio/mp4');

  expect(requests.map(({ body }) => body)).toEqual([BYTES, BYTES]);
});

it('rejects after three attempts with a 5xx status', async () => {
  const { storage, requests } = await startStorage(() => createErrorReply(500, 'InternalError'));

  await expect(storage.deleteObject(KEY)).rejects.toThrow('returned status 500');
  expect(requests).toHaveLength(3);
});

it('does not retry a refused request', async () => {
  const { storage, requests } = await startStorage(() => createErrorReply(403, 'AccessDenied'));

  await expect(storage.getObject(KEY)).rejects.toThrow('returned status 403');
  expect(requests).toHaveLength(1);
});

it('rejects a body that is shorter than its content length', async () => {
  const headers = { 'content-length': '8', connection: 'close' };
  const { storage } = await startStorage(() => ({ headers, body: BYTES }));

  await expect(storage.getObject(KEY)).rejects.toThrow(`GET key=${KEY} to S3_BUCKET_URL failed`);
});

it('times out when the server never answers', async () => {
  const { storage } = await startStorage(() => NO_REPLY, 50);

  await expect(storage.getObject(KEY)).rejects.toThrow('TimeoutError');
});
