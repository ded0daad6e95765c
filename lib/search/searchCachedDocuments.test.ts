import { createDocument } from '~/tests/support/search/documentFixtures';

import { searchCachedDocuments } from './searchCachedDocuments';

function getSnippet(fields, query) {
  return searchCachedDocuments([createDocument(fields)], query, 1)[0].snippet;
}

describe('searchCachedDocuments', () => {
  const documents = [
    createDocument({ id: 'title', title: '예산 회의' }),
    createDocument({ id: 'none', body: '일정' }),
    createDocument({ id: 'body', body: '광고**예산**을 정해요', keywords: ['베타'] }),
    createDocument({ id: 'keyword', keywords: ['예산'] }),
  ];

  function searchIds(query, maxResultCount = 10) {
    return searchCachedDocuments(documents, query, maxResultCount).map(
      ({ documentId }) => documentId
    );
  }

  it('matches titles, bodies and keywords', () => {
    expect(searchIds('예산')).toEqual(['title', 'body', 'keyword']);
  });

  it('matches words in different fields', () => {
    expect(searchIds('광고예산 베타')).toEqual(['body']);
  });

  it('returns at most maxResultCount results', () => {
    expect(searchIds('예산', 2)).toEqual(['title', 'body']);
  });
});

describe('snippets', () => {
  it('shows the line with most words of the query', () => {
    expect(getSnippet({ body: 'The budget\nThe ad budget\nAn ad' }, 'ad budget').text).toBe(
      'The ad budget'
    );
  });

  it('prefers a word that the title does not show', () => {
    const fields = { title: 'Budget', body: 'The budget\nThe venue' };

    expect(getSnippet(fields, 'budget venue').text).toBe('The venue');
  });

  it('shows the first body line when only the title matches', () => {
    expect(getSnippet({ title: 'Budget', body: '## Summary\nAll fine' }, 'budget').text).toBe(
      'All fine'
    );
  });

  it('is null when only the title has text', () => {
    expect(getSnippet({ title: 'Budget' }, 'budget')).toBeNull();
  });

  it('starts a long line at a word shortly before the match', () => {
    const body = `${'earlier '.repeat(50)}budget${' later'.repeat(50)}`;

    expect(getSnippet({ body }, 'budget').text).toMatch(/^…(earlier ){3}budget.{100,140}…$/);
  });

  it('splits no surrogate pair', () => {
    const body = `${'😀'.repeat(200)}.budget${'😀'.repeat(200)}`;

    expect(getSnippet({ body }, 'budget').text.isWellFormed()).toBe(true);
  });
});
