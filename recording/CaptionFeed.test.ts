import { AppError } from '~/api/model/errors';
import { createAdtsFrames, FRAME_DURATION_MS } from '~/tests/unit/createAdtsFrames';
import { flushPromises, launchPhone } from '~/tests/unit/TestPhone';

jest.useFakeTimers();

const CHUNK_FRAME_COUNT = 160;

let phone;
let translateCaption;

beforeEach(async () => {
  phone = await launchPhone();
  translateCaption = phone.server.translateCaption;
});

async function captureChunks(chunkCount) {
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    await phone.captureAudio(CHUNK_FRAME_COUNT * FRAME_DURATION_MS);
  }
}

function encodeChunk(chunkIndex) {
  return createAdtsFrames(CHUNK_FRAME_COUNT, chunkIndex * CHUNK_FRAME_COUNT).toString('base64');
}

function listSentChunks() {
  return translateCaption.mock.calls.map(([request]) => request.audioBase64);
}

/** Holds the next request until the returned function is called. */
function holdNextRequest() {
  let resolveRequest;
  translateCaption.mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
  return () => {
    resolveRequest([{ text: '늦은 자막', translation: 'A late caption' }]);
    return flushPromises();
  };
}

it('sends no audio without a translation language', async () => {
  await phone.startRecording();
  await captureChunks(1);

  expect(translateCaption).not.toHaveBeenCalled();
});

describe('with a translation language', () => {
  beforeEach(() => phone.startRecording({ translateTo: 'en' }));

  it('waits for 10 s of audio', async () => {
    await phone.captureAudio(9_900);

    expect(translateCaption).not.toHaveBeenCalled();
  });

  it('sends consecutive ranges of complete frames', async () => {
    await captureChunks(3);

    expect(listSentChunks()).toEqual([0, 1, 2].map(encodeChunk));
  });

  it('lists captions in the order of their chunks', async () => {
    const captions = [
      { text: '하나', translation: 'One' },
      { text: '둘', translation: 'Two' },
    ];
    captions.forEach((caption) => translateCaption.mockResolvedValueOnce([caption]));
    await captureChunks(2);

    expect(phone.getActiveRecording().captions).toMatchObject(captions);
  });

  it('sends only the newest chunk after a slow one', async () => {
    const releaseRequest = holdNextRequest();
    await captureChunks(4);
    await releaseRequest();

    expect(listSentChunks()).toEqual([0, 3].map(encodeChunk));
  });

  it('skips the chunks that were captured offline', async () => {
    await phone.setIsOnline(false);
    await captureChunks(2);
    await phone.setIsOnline(true);
    await captureChunks(1);

    expect(listSentChunks()).toEqual([encodeChunk(2)]);
  });

  it('skips the audio that accumulated in the background', async () => {
    await phone.captureAudio(600_000);

    expect(translateCaption).not.toHaveBeenCalled();
  });

  it('keeps recording after a chunk fails', async () => {
    translateCaption.mockRejectedValue(new AppError('service-unavailable', 'Timed out'));
    await captureChunks(2);

    expect(phone.getActiveRecording()).toMatchObject({
      status: 'recording',
      hasCaptionError: true,
    });
  });

  it('ignores a reply that arrives after the recording stopped', async () => {
    const releaseRequest = holdNextRequest();
    await captureChunks(1);
    await phone.recorder.stopRecording();
    await releaseRequest();

    expect(phone.getActiveRecording()).toBeNull();
  });
});
