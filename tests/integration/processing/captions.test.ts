import { translateCaptionCallable } from '~/api/model/caption';
import { getSampleScript } from '~/dev/samples/scripts';
import { translateCaption } from '~/functions/src/recordings/translateCaption';
import { invokeCallable } from '~/platform/backend';

import { createSpeech } from '../../support/modelOutput';
import { createSilentAdts } from '../../support/silentAudio';
import { createHarness, createTeam, type Harness, type Team } from './support';

const CHUNK = {
  audioBase64: createSilentAdts(10_000).toString('base64'),
  language: 'ko',
  translateTo: 'en',
};

let team: Team;
let harness: Harness;

beforeAll(async () => {
  team = await createTeam();
});

beforeEach(() => {
  harness = createHarness(team.groupId);
  harness.transcribeAudio.mockResolvedValue(createSpeech(['하나', '둘']));
});

async function requestCaptions(fields = {}) {
  const request = { groupId: team.groupId, ...CHUNK, ...fields };
  return (await translateCaption(request, team.owner.userId, harness.clients)).captions;
}

it('returns a caption to a member who calls the function', async () => {
  const request = { groupId: team.groupId, ...CHUNK };

  const { captions } = await invokeCallable(team.member.backend, translateCaptionCallable, request);

  const line = getSampleScript('ko-minutes').segments.find(({ text }) => text === captions[0].text);
  expect(captions).toEqual([{ text: line.text, translation: line.translations.en }]);
});

it('pairs each line with its translation, in order', async () => {
  expect(await requestCaptions()).toEqual([
    { text: '하나', translation: 'translated 하나' },
    { text: '둘', translation: 'translated 둘' },
  ]);
});

it('sends the chunk as M4A with the vocabulary', async () => {
  await requestCaptions();

  expect(harness.transcribeAudio).toHaveBeenCalledWith(
    expect.objectContaining({ audioFormat: 'm4a', vocabulary: expect.arrayContaining(['김민수']) })
  );
});

it('returns no captions for silence that comes back as a stock phrase', async () => {
  harness.transcribeAudio.mockResolvedValue(createSpeech(['시청해 주셔서 감사합니다.']));

  expect(await requestCaptions()).toEqual([]);
});

it('returns the original text when the translator fails', async () => {
  harness.translateTexts.mockRejectedValue(new Error('status 500'));

  expect(await requestCaptions()).toEqual([
    { text: '하나', translation: null },
    { text: '둘', translation: null },
  ]);
});

it('reports service-unavailable when the transcriber fails', async () => {
  harness.transcribeAudio.mockRejectedValue(new Error('status 500'));

  await expect(requestCaptions()).rejects.toMatchObject({ code: 'service-unavailable' });
});

it('rejects a chunk that is not audio', async () => {
  const audioBase64 = Buffer.from('not audio').toString('base64');

  await expect(requestCaptions({ audioBase64 })).rejects.toMatchObject({ code: 'invalid-input' });
});
