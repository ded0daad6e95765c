import { createAnswer } from './citations';

const citableLines = ['zero', 'one', 'two'].map((quote) => ({ quote }));

describe('createAnswer', () => {
  it('numbers the cited lines once each, in order of first use', () => {
    const sentences = [
      { text: 'First.', lineIds: [2, 2] },
      { text: 'Second.', lineIds: [0, 2] },
    ];

    expect(createAnswer({ sentences }, citableLines)).toEqual({
      sentences: [
        { text: 'First.', citationIndexes: [0] },
        { text: 'Second.', citationIndexes: [0, 1] },
      ],
      citations: [{ quote: 'two' }, { quote: 'zero' }],
    });
  });

  it('drops a sentence without a valid citation', () => {
    const sentences = [
      { text: 'Invented.', lineIds: [7] },
      { text: 'Cited.', lineIds: [7, 1] },
    ];

    expect(createAnswer({ sentences }, citableLines).sentences).toEqual([
      { text: 'Cited.', citationIndexes: [0] },
    ]);
  });

  it.each([
    ['abstains', []],
    ['cites nothing', [{ text: 'Ten.', lineIds: [] }]],
    ['cites only invalid ids', [{ text: 'Ten.', lineIds: [-1, 0.5, 3] }]],
    ['writes blank text', [{ text: ' ', lineIds: [0] }]],
  ])('returns null when the model %s', (_description, sentences) => {
    expect(createAnswer({ sentences }, citableLines)).toBeNull();
  });
});
