import { act } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { createDoneTasks } from '~/tests/support/taskFixtures';
import { renderApp, TEST_GROUP_ID } from '~/tests/unit/renderApp';

import { useGroupTasks } from './useTasks';

const PAGE_SIZE = 20;

function GroupTasks({ scope, onRender }) {
  onRender(useGroupTasks(TEST_GROUP_ID, scope));
  return null;
}

describe.each(['mine', 'group'])('more than a page of done tasks with scope=%s', (scope) => {
  const onRender = jest.fn();

  function getResult() {
    return onRender.mock.lastCall[0];
  }

  beforeEach(() =>
    renderApp({
      documents: createDoneTasks(PAGE_SIZE + 1),
      children: <GroupTasks scope={scope} onRender={onRender} />,
    })
  );

  it('starts with the newest page', () => {
    const expectedTitles = range(PAGE_SIZE, 0, -1).map((index) => `Task ${index}`);

    expect(getResult().data.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('adds the older task on loadMoreDoneTasks', async () => {
    await act(async () => getResult().loadMoreDoneTasks());

    expect(getResult().data.slice(PAGE_SIZE)).toMatchObject([{ title: 'Task 0' }]);
  });
});
