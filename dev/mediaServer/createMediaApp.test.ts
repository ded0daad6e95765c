import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getGlobalDispatcher } from 'undici';

import { listenOnLoopback, stopLoopbackServers } from '~/tests/support/startLoopbackServer';

import { FakeMailer } from '../functions/clients/FakeMailer';
import { FakeObjectStorage } from '../functions/clients/FakeObjectStorage';
import { FakePushSender } from '../functions/clients/FakePushSender';
import { createMediaApp } from './createMediaApp';
import { fetchMail, fetchPushes } from './deliveries';

const KEY = 'audio/group-1/recording-1.m4a';
const BYTES = Uint8Array.of(10, 11, 12, 13);

let temporaryDirectory;
let origin;
let storage;

beforeEach(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'doran-media-'));
  origin = await listenOnLoopback(createMediaApp(path.join(temporaryDirectory, 'media')));
  storage = new FakeObjectStorage(origin);
});

afterEach(async () => {
  await stopLoopbackServers();
  await rm(temporaryDirectory, { recursive: true });
});

async function uploadBytes(urlOptions) {
  const url = await storage.createUploadUrl(KEY, {
    byteCount: BYTES.length,
    ttlSec: 60,
    ...urlOptions,
  });
  return fetch(url, { method: 'PUT', body: BYTES });
}

describe('objects', () => {
  it('stores an upload', async () => {
    await uploadBytes();

    await expect(storage.getObject(KEY)).resolves.toEqual(BYTES);
  });

  it('refuses an upload that differs from byteCount', async () => {
    expect((await uploadBytes({ byteCount: 3 })).status).toBe(403);
  });

  it('refuses an expired URL', async () => {
    expect((await uploadBytes({ ttlSec: -1 })).status).toBe(403);
  });

  it('refuses an upload to a download URL', async () => {
    const url = await storage.createDownloadUrl(KEY, { ttlSec: 60 });

    expect((await fetch(url, { method: 'PUT', body: BYTES })).status).toBe(403);
  });

  it('refuses a key outside the media directory', async () => {
    const url = await storage.createUploadUrl('../outside', {
      byteCount: BYTES.length,
      ttlSec: 60,
    });

    // fetch would resolve the dot segment before sending the request.
    const response = await getGlobalDispatcher().request({
      origin,
      path: url.slice(origin.length),
      method: 'PUT',
      body: BYTES,
    });

    expect(response.statusCode).toBe(404);
  });

  it('serves a byte range', async () => {
    await storage.putObject(KEY, BYTES);
    const url = await storage.createDownloadUrl(KEY, { ttlSec: 60 });

    const response = await fetch(url, { headers: { range: 'bytes=1-2' } });

    expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([11, 12]);
  });

  it('allows a PUT from another origin', async () => {
    const response = await fetch(`${origin}/objects/${KEY}`, { method: 'OPTIONS' });

    expect(response.headers.get('access-control-allow-origin')).toBe('*');
    expect(response.headers.get('access-control-allow-methods')).toContain('PUT');
  });

  it('returns null for a deleted object', async () => {
    await storage.putObject(KEY, BYTES);

    await storage.deleteObject(KEY);

    await expect(storage.getObject(KEY)).resolves.toBeNull();
  });
});

describe('deliveries', () => {
  it('lists the mail of one address, oldest first', async () => {
    jest.spyOn(console, 'log').mockImplementation();
    const mailer = new FakeMailer(origin);
    await mailer.sendMail({ to: 'a+1@example.com', subject: 'first', text: '' });
    await mailer.sendMail({ to: 'b@example.com', subject: 'other', text: '' });
    await mailer.sendMail({ to: 'a+1@example.com', subject: 'second', text: '' });

    const mail = await fetchMail(origin, 'a+1@example.com');

    expect(mail.map(({ subject }) => subject)).toEqual(['first', 'second']);
  });

  it('lists the pushes of one token', async () => {
    const push = { token: 'token-1', title: '회의록이 준비됐어요' };

    await new FakePushSender(origin).sendPushes([push, { ...push, token: 'token-2' }]);

    await expect(fetchPushes(origin, 'token-1')).resolves.toEqual([push]);
  });
});
