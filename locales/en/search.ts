import type { search as korean } from '../ko/search';

export const search: typeof korean = {
  results: {
    loading: 'Searching transcripts too',
    count_one: '{{count}} document',
    count_other: '{{count}} documents',
    title: 'Results',
    offline: 'Offline, search covers only the titles, text and keywords saved on this phone.',
    failed: "Transcripts and older documents weren't searched. {{reason}}",
    sources: {
      keyword: 'Keyword',
      transcript: 'Transcript',
      translation: 'Translation',
    },
  },
  noMatch: {
    title: 'No results for “{{query}}”',
    description: 'Try fewer or shorter words.',
    filtered: 'Only documents that pass your filters were searched. Try removing one.',
  },
  tooLong: 'That search is too long',
  failed: "Couldn't finish the search",
  clear: 'Back to all documents',
  related: {
    title: 'Related documents',
  },
  ask: {
    title: 'Ask',
    allGroups: 'All my groups',
    thisGroup: 'This group',
    placeholder: 'Ask about past meetings',
    empty: {
      title: 'What would you like to know?',
      description: 'Answers cite your minutes and transcripts.',
      noDocuments:
        "There's nothing to answer from yet. Record a meeting or write a document first.",
    },
    suggestions: {
      title: 'Try asking',
      minutes: 'What did we decide about “{{topic}}”?',
      lecture: 'What did we learn about “{{topic}}”?',
      brainstorm: 'What ideas did we have for “{{topic}}”?',
      interview: 'What did we hear about “{{topic}}”?',
      blank: 'What do we know about “{{topic}}”?',
    },
    loading: 'Looking through past meetings',
    noAnswer: {
      title: 'No answer found',
      thisGroup: "None of this group's documents covers that.",
      allGroups: "None of your groups' documents covers that.",
    },
    rateLimited: 'You can ask {{maxCount}} questions an hour. Try again later.',
    citation: 'Source {{citationNumber}}',
  },
};
