import { range } from 'es-toolkit';

import { LIMITS } from '~/api/model/limits';

import { validateMinutes } from './validateMinutes';

const SEGMENTS = [
  { index: 0, speakerLabel: 'SPK0', startMs: 0, endMs: 900, text: 'Hello', translation: null },
];
const ACTION_ITEM = {
  title: 'Send the report',
  assigneeName: 'Minsu',
  isSelfAssigned: false,
  deadlinePhrase: null,
  segmentIndex: 0,
};

function validateOutput(fields) {
  const defaults = {
    title: 'Launch',
    summary: 'Summary',
    keywords: [],
    sections: [],
    actionItems: [],
    referencedSources: [],
  };
  return validateMinutes({ ...defaults, ...fields }, SEGMENTS);
}

describe('validateMinutes', () => {
  it('resolves the index of an existing segment', () => {
    expect(validateOutput({ actionItems: [ACTION_ITEM] }).actionItems[0].segment).toBe(SEGMENTS[0]);
  });

  it.each([1, -1, 0.5])(
    'keeps an item without its reference to segmentIndex=%d',
    (segmentIndex) => {
      const minutes = validateOutput({
        sections: [{ key: 'agenda', points: [{ text: 'Budget', segmentIndex }] }],
        actionItems: [{ ...ACTION_ITEM, segmentIndex }],
        referencedSources: [{ title: 'Report', segmentIndex }],
      });

      expect(minutes).toMatchObject({
        points: [{ segment: null }],
        actionItems: [{ segment: null }],
        referencedSources: [{ segment: null }],
      });
    }
  );

  it('puts text with line breaks and control characters on one line', () => {
    expect(validateOutput({ summary: ' One\n\n## Two\u0000' }).summary).toBe('One ## Two');
  });

  it('shortens a title to the title limit', () => {
    expect(validateOutput({ title: '가'.repeat(500) }).title).toHaveLength(LIMITS.titleLength);
  });

  it('drops blank and repeated keywords', () => {
    expect(validateOutput({ keywords: ['Budget', ' ', '#budget'] }).keywords).toEqual(['Budget']);
  });

  it('keeps at most ten keywords', () => {
    expect(validateOutput({ keywords: range(15).map(String) }).keywords).toHaveLength(10);
  });

  it('drops blank and repeated action items', () => {
    const actionItems = [ACTION_ITEM, ACTION_ITEM, { ...ACTION_ITEM, title: ' ' }];

    expect(validateOutput({ actionItems }).actionItems).toHaveLength(1);
  });

  it('keeps the same action item for two assignees', () => {
    const actionItems = [ACTION_ITEM, { ...ACTION_ITEM, assigneeName: 'Emma' }];

    expect(validateOutput({ actionItems }).actionItems).toHaveLength(2);
  });
});
