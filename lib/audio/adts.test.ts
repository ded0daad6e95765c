import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { ADTS, BufferSource, Input } from 'mediabunny';

import {
  createAdtsFrame,
  createAdtsFrames,
  FRAME_DURATION_MS,
} from '~/tests/unit/createAdtsFrames';

import { scanAdtsFrames } from './adts';

const PROPERTY_OPTIONS = { numRuns: 1000, seed: 1 };

const framesArbitrary = fc.array(
  fc.uint8Array({ maxLength: 3000, size: 'large' }).map(createAdtsFrame)
);

/** Frames with arbitrary bytes between them, which random bytes alone would almost never form. */
const damagedStreamArbitrary = fc
  .array(fc.oneof(fc.uint8Array().map(createAdtsFrame), fc.uint8Array()))
  .map((ranges) => Buffer.concat(ranges));

it('measures an encoded file as the server does', async () => {
  const bytes = readFileSync('dev/samples/audio/ko-minutes.aac');
  const input = new Input({ source: new BufferSource(new Uint8Array(bytes)), formats: [ADTS] });

  expect(scanAdtsFrames(bytes)).toEqual({
    byteCount: bytes.length,
    durationMs: Math.round((await input.computeDuration()) * 1000),
    isValid: true,
  });
});

it('stops at the last frame that fits in maxDurationMs', () => {
  expect(scanAdtsFrames(createAdtsFrames(10), 200).durationMs).toBe(3 * FRAME_DURATION_MS);
});

it.each([
  ['an M4A file', Buffer.from('\0\0\0\x1cftypM4A ')],
  ['an MP3 frame', Buffer.from([0xff, 0xfb, 0x90, 0x64, 0x20, 0x1f, 0xfc])],
  ['a frame length of zero', Buffer.from([0xff, 0xf1, 0x60, 0x40, 0x00, 0x1f, 0xfc])],
  ['a reserved sample rate', Buffer.from([0xff, 0xf1, 0x7c, 0x40, 0x01, 0x1f, 0xfc])],
])('rejects %s', (_description, bytes) => {
  expect(scanAdtsFrames(bytes)).toEqual({ byteCount: 0, durationMs: 0, isValid: false });
});

it('finds exactly the complete frames of a stream that is truncated at any byte', () => {
  fc.assert(
    fc.property(framesArbitrary, fc.uint8Array(), fc.nat(), (frames, payload, length) => {
      const nextFrame = createAdtsFrame(payload);
      const stream = Buffer.concat([...frames, nextFrame.subarray(0, length % nextFrame.length)]);

      expect(scanAdtsFrames(stream)).toEqual({
        byteCount: Buffer.concat(frames).length,
        durationMs: frames.length * FRAME_DURATION_MS,
        isValid: true,
      });
    }),
    PROPERTY_OPTIONS
  );
});

it('returns a prefix of valid frames for arbitrary bytes', () => {
  fc.assert(
    fc.property(damagedStreamArbitrary, (stream) => {
      const scan = scanAdtsFrames(stream);

      expect(scanAdtsFrames(stream.subarray(0, scan.byteCount))).toEqual({
        ...scan,
        isValid: true,
      });
    }),
    PROPERTY_OPTIONS
  );
});

it('gives the same result when arbitrary bytes are scanned in two reads', () => {
  fc.assert(
    fc.property(damagedStreamArbitrary, fc.nat(), (stream, splitOffset) => {
      const first = scanAdtsFrames(stream.subarray(0, splitOffset % (stream.length + 1)));
      const second = scanAdtsFrames(stream.subarray(first.byteCount));

      expect(scanAdtsFrames(stream)).toEqual({
        byteCount: first.byteCount + second.byteCount,
        durationMs: first.durationMs + second.durationMs,
        isValid: second.isValid,
      });
    }),
    PROPERTY_OPTIONS
  );
});
