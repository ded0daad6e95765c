import { createSilentAdts, createSilentMp3, createSilentWav } from '~/tests/support/silentAudio';

import { readAudioFile } from './audioFile';

const DURATION_MS = 9600;
const MAX_DURATION_SEC = 60;

async function createSilentM4a(durationMs) {
  return (await readAudioFile(createSilentAdts(durationMs), Infinity)).audio;
}

describe('readAudioFile', () => {
  it('remuxes ADTS to an M4A of the same duration', async () => {
    const file = await readAudioFile(createSilentAdts(DURATION_MS), MAX_DURATION_SEC);

    expect(file).toMatchObject({ audioFormat: 'm4a', durationMs: DURATION_MS });
  });

  it('puts the M4A index before the media data, so that playback can start early', async () => {
    const text = Buffer.from(await createSilentM4a(DURATION_MS)).toString('latin1');

    expect(text.match(/ftyp|moov|mdat/g)).toEqual(['ftyp', 'moov', 'mdat']);
  });

  it('keeps the complete frames of ADTS that ends inside a frame', async () => {
    const file = await readAudioFile(
      createSilentAdts(DURATION_MS).subarray(0, -2),
      MAX_DURATION_SEC
    );

    expect(file.durationMs).toBe(DURATION_MS - 64);
  });

  it.each([
    ['m4a', createSilentM4a],
    ['mp3', createSilentMp3],
    ['wav', createSilentWav],
  ])('recognises %s by content and keeps its bytes', async (audioFormat, createAudio) => {
    const bytes = await createAudio(DURATION_MS);

    const { audio, ...metadata } = await readAudioFile(bytes, MAX_DURATION_SEC);

    expect(metadata).toEqual({ audioFormat, durationMs: DURATION_MS });
    expect(audio).toBe(bytes);
  });

  it.each([
    ['aac', createSilentAdts],
    ['m4a', createSilentM4a],
    ['mp3', createSilentMp3],
    ['wav', createSilentWav],
  ])('rejects %s that is longer than maxDurationSec', async (_, createAudio) => {
    await expect(readAudioFile(await createAudio(61_000), MAX_DURATION_SEC)).rejects.toMatchObject({
      code: 'audio-too-long',
    });
  });

  it.each([
    ['an empty file', () => new Uint8Array()],
    ['text', () => Buffer.from('not audio '.repeat(100))],
    ['a WAV without samples', () => createSilentWav(0)],
    [
      'an M4A that ends inside its index',
      async () => (await createSilentM4a(DURATION_MS)).subarray(0, 200),
    ],
  ])('rejects %s as unreadable', async (_, createBytes) => {
    await expect(readAudioFile(await createBytes(), MAX_DURATION_SEC)).rejects.toMatchObject({
      code: 'audio-unreadable',
    });
  });
});
