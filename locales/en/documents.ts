import type { documents as korean } from '../ko/documents';

export const documents: typeof korean = {
  searchPlaceholder: 'Search minutes and transcripts',
  shortSearchPlaceholder: 'Search',
  ask: 'Ask',
  filter: {
    project: 'Project',
    date: 'Date',
    tag: 'Tag',
    allProjects: 'All projects',
    allTags: 'All tags',
    remove: 'Remove filter {{label}}',
    presets: {
      today: 'Today',
      thisWeek: 'This week',
      thisMonth: 'This month',
      lastMonth: 'Last month',
      thisYear: 'This year',
    },
    custom: {
      title: 'Custom range',
      firstDay: 'From',
      lastDay: 'To',
      label: '{{firstDay}} – {{lastDay}}',
      apply: 'Apply',
    },
  },
  periods: {
    today: 'Today',
    yesterday: 'Yesterday',
    thisWeek: 'This week',
    lastWeek: 'Last week',
  },
  speakerCount_one: '{{count}}\u00a0speaker',
  speakerCount_other: '{{count}}\u00a0speakers',
  taskTally: '{{doneCount}} of {{taskCount}} tasks done',
  olderNeedNetwork: 'Connect to the internet to see older documents.',
  add: {
    title: 'New document',
    record: 'Record a meeting',
    recordDescription: 'Just talk, and the minutes write themselves',
    template: 'Start from a template',
    templateDescription: 'Write it yourself, without recording',
    import: 'Import a file',
    importDescription: 'Audio or a transcript from another app',
    chooseTemplate: 'Choose a template',
  },
  empty: {
    title: 'No documents yet',
    description: 'Record your first meeting and the minutes will appear here.',
  },
  noMatch: {
    title: 'No matching documents',
    description: 'Nothing matches {{filters}}.',
    clear: 'Clear filters',
  },
};
