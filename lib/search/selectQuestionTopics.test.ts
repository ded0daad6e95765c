import { createDocument } from '~/tests/support/search/documentFixtures';

import { selectQuestionTopics } from './selectQuestionTopics';

function getTopics(...documents) {
  return selectQuestionTopics(documents.map(createDocument)).map(({ topic }) => topic);
}

describe('selectQuestionTopics', () => {
  it('takes distinct keywords from each document in turn, newest first', () => {
    const older = { recordingId: 'a', createdAt: new Date(1), keywords: ['venue', 'Budget'] };
    const newer = {
      recordingId: 'b',
      createdAt: new Date(2),
      keywords: ['budget', 'venue', 'beta', 'ads'],
    };

    expect(getTopics(older, newer)).toEqual(['budget', 'venue', 'beta']);
  });

  it('skips a two-letter word but not an acronym', () => {
    expect(getTopics({ recordingId: 'a', keywords: ['ad', 'AI'] })).toEqual(['AI']);
  });

  it('uses the title of a typed document', () => {
    expect(getTopics({ title: 'Spring picnic' })).toEqual(['Spring picnic']);
  });

  it('has no topic for a recording without minutes', () => {
    expect(getTopics({ recordingId: 'a', title: '' })).toEqual([]);
  });
});
