/**
 * Runs S3ObjectStorage against a real S3 server, which verifies the signatures.
 * Usage: tsx tests/s3/checkObjectStorage.ts <origin of a server that was started with s3.json>
 */
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { before, describe, it } from 'node:test';

import { AwsClient } from 'aws4fetch';
import { retry } from 'es-toolkit';

import { readS3Config } from '~/functions/src/clients/config';
import { S3ObjectStorage } from '~/functions/src/clients/S3ObjectStorage';

import { waitUntil } from '../support/waitUntil';
import serverConfig from './s3.json';

const serverOrigin = process.argv[2];
assert(serverOrigin, 'Usage: tsx tests/s3/checkObjectStorage.ts <server origin>');

const credentials = serverConfig.identities[0]?.credentials[0];
const config = readS3Config({
  S3_BUCKET_URL: new URL('/doran-test', serverOrigin).href,
  S3_REGION: 'us-east-1',
  S3_ACCESS_KEY_ID: credentials?.accessKey,
  S3_SECRET_ACCESS_KEY: credentials?.secretKey,
});
const storage = new S3ObjectStorage(config);

const BYTES = randomBytes(100_000);
const THREE_HOUR_AUDIO_BYTE_COUNT = 45_000_000;

function generateKey(): string {
  return `audio/group-1/${randomUUID()}.m4a`;
}

async function createBucket(): Promise<void> {
  const client = new AwsClient({ ...config, service: 's3', retries: 0 });
  const { status } = await client.fetch(config.bucketUrl, { method: 'PUT' });
  assert([200, 409].includes(status), `Creating the bucket returned status ${status}`);
}

async function createObject(): Promise<string> {
  const key = generateKey();
  await storage.putObject(key, BYTES, 'audio/mp4');
  return key;
}

async function uploadBytes(url: string): Promise<number> {
  const headers = { 'content-type': 'audio/aac' };
  return (await fetch(url, { method: 'PUT', headers, body: BYTES })).status;
}

describe('S3ObjectStorage', () => {
  // The retries wait for a server that is still starting.
  before(() => retry(createBucket, { retries: 120, delay: 1_000 }));

  it('stores and returns three hours of audio', async () => {
    const key = generateKey();
    const bytes = randomBytes(THREE_HOUR_AUDIO_BYTE_COUNT);

    await storage.putObject(key, bytes, 'audio/mp4');

    const storedBytes = await storage.getObject(key);
    assert(storedBytes && bytes.equals(storedBytes));
  });

  it('returns null for a missing key', async () => {
    assert.equal(await storage.getObject(generateKey()), null);
  });

  it('deletes an object', async () => {
    const key = await createObject();

    await storage.deleteObject(key);

    assert.equal(await storage.getObject(key), null);
  });

  it('accepts the deletion of a missing key', async () => {
    await assert.doesNotReject(storage.deleteObject(generateKey()));
  });

  it('rejects a wrong secret key', async () => {
    const unauthorizedStorage = new S3ObjectStorage({ ...config, secretAccessKey: 'wrong' });

    await assert.rejects(unauthorizedStorage.getObject(await createObject()), /status 403/);
  });

  it('stores an upload to a signed URL', async () => {
    const key = generateKey();

    await uploadBytes(await storage.createUploadUrl(key, { byteCount: BYTES.length, ttlSec: 60 }));

    assert.deepEqual(await storage.getObject(key), BYTES);
  });

  it('refuses an upload that exceeds byteCount', async () => {
    const url = await storage.createUploadUrl(generateKey(), { byteCount: 10, ttlSec: 60 });

    assert.equal(await uploadBytes(url), 403);
  });

  it('refuses an upload to another key', async () => {
    const url = await storage.createUploadUrl(generateKey(), {
      byteCount: BYTES.length,
      ttlSec: 60,
    });

    assert.equal(await uploadBytes(url.replace('group-1', 'group-2')), 403);
  });

  it('refuses an upload to a download URL', async () => {
    const url = await storage.createDownloadUrl(await createObject(), { ttlSec: 60 });

    assert.equal(await uploadBytes(url), 403);
  });

  it('serves a byte range from a download URL', async () => {
    const url = await storage.createDownloadUrl(await createObject(), { ttlSec: 60 });

    const response = await fetch(url, { headers: { range: 'bytes=10-19' } });

    assert.deepEqual(Buffer.from(await response.arrayBuffer()), BYTES.subarray(10, 20));
  });

  it('serves the content type of putObject', async () => {
    const url = await storage.createDownloadUrl(await createObject(), { ttlSec: 60 });

    assert.equal((await (await fetch(url)).blob()).type, 'audio/mp4');
  });

  it('refuses a download URL after ttlSec', async () => {
    const url = await storage.createDownloadUrl(await createObject(), { ttlSec: 1 });

    const errorBody = await waitUntil(async () => {
      const response = await fetch(url);
      const body = await response.text();
      return response.status === 403 && body;
    });

    assert.match(errorBody, /expired/);
  });
});
