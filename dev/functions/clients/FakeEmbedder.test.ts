import { sum } from 'es-toolkit';

import { EMBEDDING_DIMENSION_COUNT } from '~/functions/src/clients/types';

import { getSampleScript } from '../../samples/scripts';
import { FakeEmbedder } from './FakeEmbedder';
import { FakeMinutesGenerator } from './FakeMinutesGenerator';

const embedder = new FakeEmbedder();

async function calculateSimilarity(firstText, secondText) {
  const [firstVector, secondVector] = await embedder.embedTexts([firstText, secondText]);
  return sum(firstVector.map((component, index) => component * secondVector[index]));
}

function getLastPassage(scriptId) {
  const lines = getSampleScript(scriptId).segments.map(({ text }) => text);
  return lines.join('\n').slice(-500);
}

async function generateOverview(scriptId) {
  const request = { ...getSampleScript(scriptId), memberNames: [] };
  const { title, summary, keywords } = await new FakeMinutesGenerator().generateMinutes(request);
  return [title, summary, ...keywords].join('\n');
}

it.each(['ad budget', '', '?!'])('returns a unit vector for "%s"', async (text) => {
  const [vector] = await embedder.embedTexts([text]);

  expect(vector).toHaveLength(EMBEDDING_DIMENSION_COUNT);
  expect(Math.hypot(...vector)).toBeCloseTo(1);
});

it.each([
  ['광고 예산은 얼마로 정했나요?', 'ko-minutes'],
  ['보고서는 누가 보내기로 했어요?', 'ko-minutes'],
  ['중앙값이 뭐예요?', 'ko-lecture'],
  ['What did we decide about the ad budget?', 'en-minutes'],
  ['Which agency did we choose?', 'en-follow-up'],
])('scores "%s" at least 0.5 against %s', async (question, scriptId) => {
  expect(await calculateSimilarity(question, getLastPassage(scriptId))).toBeGreaterThanOrEqual(0.5);
});

it.each([
  ['점심 메뉴는 뭐예요?', 'ko-minutes'],
  ['Who is booking the venue?', 'en-minutes'],
])('scores the unrelated "%s" about 0.45 against %s', async (question, scriptId) => {
  expect(await calculateSimilarity(question, getLastPassage(scriptId))).toBeCloseTo(0.45, 1);
});

describe.each(['ko', 'en'])('overviews in %s', (language) => {
  async function compareWithMinutes(name) {
    return calculateSimilarity(
      await generateOverview(`${language}-minutes`),
      await generateOverview(`${language}-${name}`)
    );
  }

  it('scores the follow-up meeting at least 0.75', async () => {
    expect(await compareWithMinutes('follow-up')).toBeGreaterThanOrEqual(0.75);
  });

  it('scores a meeting on another topic below 0.75', async () => {
    expect(await compareWithMinutes('interview')).toBeLessThan(0.75);
  });
});
