import { removeStaleResults } from './removeStaleResults';

const [newest, middle, oldest] = [3, 2, 1].map((day) => ({
  documentId: `day-${day}`,
  createdAt: new Date(2027, 0, day),
}));
const cachedResults = [newest, middle, oldest];

describe('removeStaleResults', () => {
  it('keeps every result before the first server page', () => {
    expect(removeStaleResults(cachedResults, null, new Set())).toEqual(cachedResults);
  });

  it('keeps only confirmed results after the last page', () => {
    const serverPage = { results: [middle], nextCursor: null };

    expect(removeStaleResults(cachedResults, serverPage, new Set())).toEqual([middle]);
  });

  it('keeps a result that a later page can still confirm', () => {
    const serverPage = { results: [middle], nextCursor: '1-day-2' };

    expect(removeStaleResults(cachedResults, serverPage, new Set())).toEqual([middle, oldest]);
  });

  it('keeps a current document that the server has not indexed yet', () => {
    const serverPage = { results: [], nextCursor: null };

    expect(removeStaleResults(cachedResults, serverPage, new Set([newest.documentId]))).toEqual([
      newest,
    ]);
  });
});
