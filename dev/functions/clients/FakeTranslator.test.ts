import { SAMPLE_SCRIPTS } from '../../samples/scripts';
import { FakeTranslator } from './FakeTranslator';

const translator = new FakeTranslator();

it.each(['ko', 'en'])('translates every sample line to %s', async (targetLanguage) => {
  const texts = SAMPLE_SCRIPTS.flatMap(({ segments }) => segments.map(({ text }) => text));

  await expect(translator.translateTexts({ texts, targetLanguage })).resolves.not.toContain(null);
});

it('returns null at the index of an unknown line', async () => {
  const texts = ['처음 듣는 말이에요.', '두 번째 안건은 광고 예산이에요.'];

  await expect(translator.translateTexts({ texts, targetLanguage: 'en' })).resolves.toEqual([
    null,
    'The second item is the ad budget.',
  ]);
});
