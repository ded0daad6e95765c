import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

import { LIMITS } from '~/api/model/limits';
import { readAudioFile } from '~/functions/src/recordings/audioFile';
import { createSilentAdts, createSilentMp3, createSilentWav } from '~/tests/support/silentAudio';
import { createPickedFile } from '~/tests/unit/createPickedFile';

import { inspectFile } from './inspectFile';

const TRANSCRIPT = '민수: 금요일까지 보낼게요.\n지은: 네, 좋아요.';

function inspectContent(content) {
  return inspectFile(createPickedFile(content));
}

async function createSilentM4a(durationMs) {
  return (await readAudioFile(createSilentAdts(durationMs), Infinity)).audio;
}

async function createVideo() {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('vp9');
  output.addVideoTrack(source);
  await output.start();
  await source.add(new EncodedPacket(new Uint8Array(16), 'key', 0, 1), {
    decoderConfig: { codec: 'vp09.00.10.08', codedWidth: 16, codedHeight: 16 },
  });
  await output.finalize();
  return output.target.buffer;
}

describe('audio', () => {
  it.each([
    ['aac', createSilentAdts],
    ['m4a', createSilentM4a],
    ['mp3', createSilentMp3],
    ['wav', createSilentWav],
  ])('recognises %s and its duration', async (audioFormat, createAudio) => {
    expect(await inspectContent(await createAudio(12_000))).toEqual({
      kind: 'audio',
      audioFormat,
      durationSec: 12,
    });
  });

  it('reads less than a tenth of an hour-long MP3', async () => {
    const file = createPickedFile(createSilentMp3(3_600_000));

    await inspectFile(file);

    expect(sumBy(file.readBytes.mock.calls, ([, byteCount]) => byteCount)).toBeLessThan(
      file.byteCount / 10
    );
  });

  it('accepts exactly three hours', async () => {
    expect(
      await inspectContent(createSilentAdts(LIMITS.recordingDurationSec * 1000))
    ).toMatchObject({ kind: 'audio' });
  });

  it('rejects more than three hours', async () => {
    expect(
      await inspectContent(createSilentAdts((LIMITS.recordingDurationSec + 1) * 1000))
    ).toMatchObject({ cause: 'audio-too-long' });
  });

  it('accepts a variable-bitrate MP3 whose first frame suggests more than three hours', async () => {
    // 20 minutes at 320 kbit/s, after one frame at 32 kbit/s.
    const frame = Buffer.concat([Buffer.from('fffbe4c0', 'hex')], 960);
    const audio = Buffer.concat([createSilentMp3(24), Buffer.alloc(frame.length * 50_000, frame)]);

    expect(await inspectContent(audio)).toMatchObject({ durationSec: 1200 });
  });

  it('rejects a file above the size limit', async () => {
    const header = createSilentWav(1000);
    const file = {
      byteCount: LIMITS.audioFileBytes + 1,
      readBytes: async (offset, byteCount) => Buffer.concat([header.subarray(offset)], byteCount),
    };

    expect(await inspectFile(file)).toMatchObject({ cause: 'audio-too-large' });
  });

  it('rejects an M4A without its index', async () => {
    const truncatedAudio = (await createSilentM4a(12_000)).slice(0, 100);

    expect(await inspectContent(truncatedAudio)).toMatchObject({ cause: 'audio-unreadable' });
  });

  it('rejects an MP4 with a video track', async () => {
    expect(await inspectContent(await createVideo())).toMatchObject({ cause: 'video' });
  });

  it('rejects a WAV without samples', async () => {
    expect(await inspectContent(createSilentWav(0))).toMatchObject({ cause: 'audio-unreadable' });
  });
});

describe('transcripts', () => {
  it('summarises a transcript', async () => {
    expect(await inspectContent(TRANSCRIPT)).toEqual({
      kind: 'transcript',
      text: TRANSCRIPT,
      segmentCount: 2,
      speakerLabels: ['민수', '지은'],
    });
  });

  it('accepts a transcript that starts with a time in brackets', async () => {
    expect(await inspectContent('[00:01] Minsu: Hello.')).toMatchObject({ kind: 'transcript' });
  });

  it('accepts a character that spans the end of the sampled header', async () => {
    expect(await inspectContent(`A: ${'가'.repeat(2000)}`)).toMatchObject({ kind: 'transcript' });
  });
});

it.each([
  ['a file without bytes', 'empty', ''],
  ['whitespace', 'empty', '\ufeff \r\n'],
  ['subtitles without cues', 'no-speech', 'WEBVTT\n'],
  ['CP949', 'not-utf8', Buffer.from('b9cebcf63a20bec8b3e72e', 'hex')],
  ['UTF-16', 'not-utf8', Buffer.from(`\ufeff${TRANSCRIPT}`, 'utf16le')],
  ['UTF-16 without a byte order mark', 'unsupported', Buffer.from('Minsu: Hello.', 'utf16le')],
  ['a ZIP archive', 'unsupported', Buffer.from('504b0304140000000800', 'hex')],
  ['a PDF', 'unsupported', '%PDF-1.4\nMinsu: Hello.'],
  ['RTF', 'unsupported', '{\\rtf1\nMinsu: Hello.}'],
  ['JSON', 'unsupported', '[\n  { "text": "Hello." }]'],
  ['text above the size limit', 'text-too-large', 'a'.repeat(LIMITS.transcriptFileBytes + 1)],
  ['20,001 turns', 'too-many-segments', 'Minsu: Yes.\n'.repeat(20_001)],
  [
    '201 speakers',
    'too-many-speakers',
    range(201)
      .map((index) => `Guest${index}: Yes.`)
      .join('\n'),
  ],
])('rejects %s as %s', async (_description, cause, content) => {
  expect(await inspectContent(content)).toEqual({ kind: 'rejection', cause });
});

it('returns a result for any bytes after an audio header', async () => {
  const headers = [
    await createSilentM4a(200),
    createSilentWav(2),
    createSilentAdts(200),
    createSilentMp3(48),
  ];

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...headers),
      fc.nat(700),
      fc.uint8Array(),
      async (header, byteCount, suffix) => {
        expect(
          await inspectContent(Buffer.concat([header.subarray(0, byteCount), suffix]))
        ).toHaveProperty('kind');
      }
    )
  );
});
