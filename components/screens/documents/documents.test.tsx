import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { classifyDocumentCallable, updateClassificationCallable } from '~/api/model/classification';
import { deleteDocumentCallable } from '~/api/model/document';
import { createDocument } from '~/tests/support/search/documentFixtures';
import { createTaskFields } from '~/tests/support/taskFixtures';
import { pressControl } from '~/tests/unit/pressControl';
import { mockCallable, OTHER_USER_ID, renderApp, setServerDocuments } from '~/tests/unit/renderApp';
import { typeText } from '~/tests/unit/typeText';

const groupId = 'team';
const PLAN_PATH = 'groups/team/documents/plan';
const PLAN = createDocument({
  title: 'Launch plan',
  ownerId: OTHER_USER_ID,
  projectId: 'launch',
  tagIds: ['budget'],
  createdAt: new Date(2020, 0, 6),
  speakers: ['SPK0', 'SPK1'].map((label) => ({ label, name: null, userId: null, talkTimeMs: 0 })),
});
const SERVER_DOCUMENTS = {
  'groups/team/projects/launch': { groupId, name: 'App launch' },
  'groups/team/tags/budget': { groupId, label: 'budget' },
  'groups/team/tags/beta': { groupId, label: 'beta' },
  [PLAN_PATH]: PLAN,
};

function renderRoute(route, { documents, ...options } = {}) {
  return renderApp({
    route,
    params: { groupId, documentId: 'plan' },
    documents: { ...SERVER_DOCUMENTS, ...documents },
    ...options,
  });
}

describe('Documents', () => {
  it("shows a document's template, date and speaker count", async () => {
    await renderRoute('GroupHome');

    expect(await screen.findByText('Minutes · Jan 6, 2020 · 2 speakers')).toBeOnTheScreen();
  });

  it("counts a document's finished tasks", async () => {
    const task = createTaskFields({ documentId: 'plan', createdAt: new Date() });
    await renderRoute('GroupHome', {
      documents: {
        'groups/team/tasks/open': task,
        'groups/team/tasks/done': { ...task, done: true },
      },
    });

    expect(await screen.findByLabelText('1 of 2 tasks done')).toBeOnTheScreen();
  });

  it('opens the Record tab from the empty state', async () => {
    const { navigation } = await renderRoute('GroupHome', { documents: { [PLAN_PATH]: null } });

    await pressControl('Record a meeting');

    expect(navigation.getCurrentRoute().name).toBe('Record');
  });

  it('names the filter that nothing matches', async () => {
    await renderRoute('GroupHome');

    await pressControl('Tag');
    await pressControl('#beta', 'radio');

    expect(await screen.findByText('Nothing matches #beta.')).toBeOnTheScreen();
  });

  it('stops filtering by a tag that is deleted', async () => {
    await renderRoute('GroupHome');
    await pressControl('Tag');
    await pressControl('#beta', 'radio');
    await screen.findByText('No matching documents');

    await act(async () => setServerDocuments({ 'groups/team/tags/beta': null }));

    expect(await screen.findByText('Launch plan')).toBeOnTheScreen();
  });

  it("lets an admin delete another member's document", async () => {
    const deleteDocument = mockCallable(deleteDocumentCallable);
    await renderRoute('GroupHome');

    await fireEventAsync(await screen.findByTestId('document-card'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Delete' },
    });
    await pressControl('Delete');

    await waitFor(() =>
      expect(deleteDocument).toHaveBeenCalledWith({ groupId, documentId: 'plan' })
    );
  });

  it("offers a member no deletion of another member's document", async () => {
    await renderRoute('GroupHome', { role: 'member' });

    expect(await screen.findByTestId('document-card')).toHaveProp('accessibilityActions', []);
  });
});

describe("A document's tags", () => {
  it('keeps a tag that another member adds while the sheet is open', async () => {
    const classifyDocument = mockCallable(classifyDocumentCallable);
    await renderRoute('DocumentDetail');
    await pressControl('Edit tags');
    await pressControl(/#budget/, 'checkbox');

    await act(async () =>
      setServerDocuments({ [PLAN_PATH]: { ...PLAN, tagIds: ['budget', 'beta'] } })
    );
    await pressControl('Save');

    expect(classifyDocument.mock.lastCall[0].change).toMatchObject({
      addedTagIds: [],
      removedTagIds: ['budget'],
    });
  });

  it('keeps the selection after a failed save', async () => {
    mockCallable(classifyDocumentCallable).mockRejectedValue({ code: 'functions/internal' });
    await renderRoute('DocumentDetail');
    await pressControl('Edit tags');
    await pressControl(/#beta/, 'checkbox');

    await pressControl('Save');

    expect(await screen.findByText(/Couldn't reach the server/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /#beta/ })).toBeChecked();
  });
});

describe('Projects and tags', () => {
  it.each([
    ['for a member', { role: 'member' }, 'Only a group admin can change these.'],
    ['offline', { isOnline: false }, 'Connect to the internet to change these.'],
  ])('is read-only %s', async (_description, options, reason) => {
    await renderRoute('Classification', options);

    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Add|Rename|Delete/ })).toEqual([]);
  });

  it('rejects a tag of 31 characters under the field', async () => {
    await renderRoute('Classification');

    await pressControl(/Add tag/);
    await typeText('Tag name', '가'.repeat(31));
    await pressControl('Save');

    expect(await screen.findByText('Use at most 30 characters.')).toBeOnTheScreen();
  });

  it('renames a project under its own id', async () => {
    const updateClassification = mockCallable(updateClassificationCallable);
    await renderRoute('Classification');

    await pressControl('Rename App launch');
    await typeText('Project name', 'Launch');
    await pressControl('Save');

    expect(updateClassification).toHaveBeenCalledWith({
      groupId,
      change: { action: 'save', kind: 'project', id: 'launch', name: 'Launch' },
    });
  });

  it('adds several words at once', async () => {
    const updateClassification = mockCallable(updateClassificationCallable);
    await renderRoute('Classification');

    await pressControl(/Add words/);
    await typeText('Words', 'OKR, 리텐션');
    await pressControl('Save');

    expect(updateClassification.mock.lastCall[0].change.addedTerms).toEqual(['OKR', '리텐션']);
  });
});
