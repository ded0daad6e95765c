import { addMinutes } from 'date-fns';

import { createUploadUrlCallable } from '~/api/model/recording';
import { mockCallable } from '~/tests/unit/fakeServer';
import { MemoryFileStore } from '~/tests/unit/MemoryFileStore';

import { createMediaStore } from './createMediaStore';

const KEY = { groupId: 'team', recordingId: 'r1' };
const LOCAL_PATH = 'jiwoo/team/r1.aac';
const SIGNED_URL = 'https://storage.example/r1';

let fileStore;
let createUploadUrl;

beforeEach(() => {
  fileStore = new MemoryFileStore();
  fileStore.files.set(LOCAL_PATH, Buffer.alloc(1234));
  createUploadUrl = mockCallable(createUploadUrlCallable, () => ({
    url: SIGNED_URL,
    expiresAt: addMinutes(new Date(), 15),
  }));
});

function putAudio() {
  return createMediaStore({}, fileStore).put(LOCAL_PATH, KEY);
}

it('requests a URL for the exact size of the file', async () => {
  await putAudio();

  expect(createUploadUrl).toHaveBeenCalledWith({ ...KEY, byteCount: 1234 });
});

it.each([
  [403, 'permission-denied'],
  [413, 'permission-denied'],
  [408, 'service-unavailable'],
  [429, 'service-unavailable'],
  [503, 'service-unavailable'],
])('rejects status=%i with %s', async (status, code) => {
  fileStore.uploadFile.mockResolvedValue(status);

  await expect(putAudio()).rejects.toMatchObject({ code });
});

it('treats the refusal of an expired URL as transient', async () => {
  createUploadUrl.mockReturnValue({ url: SIGNED_URL, expiresAt: addMinutes(new Date(), -1) });
  fileStore.uploadFile.mockResolvedValue(403);

  await expect(putAudio()).rejects.toMatchObject({ code: 'service-unavailable' });
});

it('reports a lost connection as network', async () => {
  fileStore.uploadFile.mockRejectedValue(new Error('Connection reset'));

  await expect(putAudio()).rejects.toMatchObject({ code: 'network' });
});
