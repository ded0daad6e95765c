import { removeHallucinations } from './removeHallucinations';

const VOCABULARY = ['김민수', '박지우', 'Emma Clarke', 'Emma', '앱 출시', '오늘반찬'];
const SPEECH = '회의를 시작할게요.';

function filterTexts(texts, vocabulary = VOCABULARY) {
  const segments = texts.map((text) => ({ speakerLabel: 'SPK0', startMs: 0, endMs: 1, text }));
  return removeHallucinations(segments, vocabulary).map(({ text }) => text);
}

describe('removeHallucinations', () => {
  it.each([
    ['the whole vocabulary', VOCABULARY.join(', ')],
    ['member names in another order', '박지우, 김민수.'],
    ['one repeated name', '김민수 김민수 김민수'],
    ['a stock phrase with other spacing', '시청해주셔서 감사합니다.'],
    ['punctuation', '...'],
  ])('finds no speech in a transcript that is only %s', (_, text) => {
    expect(filterTexts([text])).toEqual([]);
  });

  it.each([
    ['a run of the vocabulary', '김민수, 박지우, emma clarke, Emma'],
    ['a stock phrase', 'Thanks for watching!'],
    ['punctuation', '...'],
  ])('removes %s between speech', (_, text) => {
    expect(filterTexts([SPEECH, text])).toEqual([SPEECH]);
  });

  it.each([
    ['a single name', '김민수?'],
    ['two names as an answer', '김민수, 박지우.'],
    ['a sentence that contains a stock phrase', '영상 끝에 시청해 주셔서 감사합니다를 넣죠.'],
    ['a sentence that contains the vocabulary', `참석자는 ${VOCABULARY.join(', ')}입니다.`],
  ])('keeps %s between speech', (_, text) => {
    expect(filterTexts([SPEECH, text])).toEqual([SPEECH, text]);
  });

  it('keeps the name of the only member between speech', () => {
    expect(filterTexts([SPEECH, '김민수'], ['김민수'])).toEqual([SPEECH, '김민수']);
  });

  it('keeps speech when a vocabulary term has no letters', () => {
    expect(filterTexts([SPEECH], ['🙂', '.*'])).toEqual([SPEECH]);
  });
});
