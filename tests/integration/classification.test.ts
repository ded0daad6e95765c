import { range } from 'es-toolkit';

import { classifyDocumentCallable, updateClassificationCallable } from '~/api/model/classification';
import { LIMITS } from '~/api/model/limits';
import { invokeCallable } from '~/platform/backend';

import { adminFirestore } from '../support/admin';
import { createTestGroup } from '../support/createTestGroup';
import { createTestUser } from '../support/createTestUser';
import { describeCallableGuards } from '../support/describeCallableGuards';
import { exhaustRateLimit } from '../support/exhaustRateLimit';
import { writeSearchDocument } from '../support/search/writeSearchDocument';
import { writeCategories } from '../support/writeCategories';

let admin;
let member;
let groupId;

beforeAll(async () => {
  member = await createTestUser();
});

beforeEach(async () => {
  admin = await createTestUser();
  ({ groupId } = await createTestGroup({ admin, members: [member] }));
  await writeCategories(groupId, {
    projects: { launch: 'App launch' },
    tags: { ads: '광고 예산', beta: 'beta' },
  });
});

function updateClassification(change) {
  return invokeCallable(admin.backend, updateClassificationCallable, { groupId, change });
}

function updateVocabulary(change) {
  return updateClassification({
    action: 'updateVocabulary',
    addedTerms: [],
    removedTerms: [],
    ...change,
  });
}

function classifyDocument(documentKey, change) {
  return invokeCallable(member.backend, classifyDocumentCallable, { ...documentKey, change });
}

function updateTags(documentKey, change) {
  return classifyDocument(documentKey, {
    action: 'updateTags',
    addedTagIds: [],
    removedTagIds: [],
    ...change,
  });
}

function writeDocument(fields) {
  return writeSearchDocument(groupId, { ownerId: admin.userId, ...fields });
}

async function readFields(...pathSegments) {
  return (await adminFirestore.doc(['groups', groupId, ...pathSegments].join('/')).get()).data();
}

describeCallableGuards(updateClassificationCallable, {
  getRequest: () => ({ groupId, change: { action: 'save', kind: 'tag', id: 'new', name: 'New' } }),
  getUnauthorizedMember: () => member,
});

describeCallableGuards(classifyDocumentCallable, {
  getRequest: () => ({
    groupId,
    documentId: 'any',
    change: { action: 'setProject', projectId: null },
  }),
});

it('enforces the rate limit of classifyDocument', async () => {
  const { userId, backend } = await createTestUser();
  await exhaustRateLimit('classifyDocument', userId);

  const response = invokeCallable(backend, classifyDocumentCallable, {
    groupId,
    documentId: 'any',
    change: { action: 'setProject', projectId: null },
  });

  await expect(response).rejects.toMatchObject({ code: 'rate-limited' });
});

describe('updateClassification', () => {
  it.each([
    { action: 'delete', kind: 'tag', id: 'beta' },
    { action: 'updateVocabulary', addedTerms: ['OKR'], removedTerms: [] },
  ])("rejects a member's $action", async (change) => {
    const response = invokeCallable(member.backend, updateClassificationCallable, {
      groupId,
      change,
    });

    await expect(response).rejects.toMatchObject({ code: 'admin-required' });
  });

  it('creates a tag', async () => {
    await updateClassification({ action: 'save', kind: 'tag', id: 'new', name: '#예산' });

    expect(await readFields('tags', 'new')).toEqual({ groupId, label: '예산' });
  });

  it('renames a project to another spelling of its own name', async () => {
    await updateClassification({
      action: 'save',
      kind: 'project',
      id: 'launch',
      name: 'App Launch',
    });

    expect(await readFields('projects', 'launch')).toEqual({ groupId, name: 'App Launch' });
  });

  it('rejects a name that differs from another only in spacing', async () => {
    await expect(
      updateClassification({ action: 'save', kind: 'tag', id: 'new', name: '광고예산' })
    ).rejects.toMatchObject({ code: 'already-exists' });
  });

  it('rejects a tag of 31 characters', async () => {
    await expect(
      updateClassification({ action: 'save', kind: 'tag', id: 'new', name: '가'.repeat(31) })
    ).rejects.toMatchObject({ code: 'invalid-input' });
  });

  it('rejects a project beyond the limit', async () => {
    const projects = Object.fromEntries(
      range(1, LIMITS.projectCount).map((index) => [index, `Project ${index}`])
    );
    await writeCategories(groupId, { projects });

    await expect(
      updateClassification({ action: 'save', kind: 'project', id: 'new', name: 'New' })
    ).rejects.toMatchObject({ code: 'limit-exceeded' });
  });

  it('deletes a tag', async () => {
    await updateClassification({ action: 'delete', kind: 'tag', id: 'beta' });

    expect(await readFields('tags', 'beta')).toBeUndefined();
  });

  it.each([
    ['project', 'launch', { projectId: null, tagIds: ['ads', 'beta'] }],
    ['tag', 'beta', { projectId: 'launch', tagIds: ['ads'] }],
  ])('clears a deleted %s from its documents', async (kind, id, expectedFields) => {
    const { documentId } = await writeDocument({ projectId: 'launch', tagIds: ['ads', 'beta'] });

    await updateClassification({ action: 'delete', kind, id });

    expect(await readFields('documents', documentId)).toMatchObject(expectedFields);
  });

  it('adds each term once', async () => {
    await updateVocabulary({ addedTerms: ['OKR'] });
    await updateVocabulary({ addedTerms: ['okr', '리텐션', '리텐션'] });

    expect((await readFields()).customVocabulary).toEqual(['OKR', '리텐션']);
  });

  it('removes a term', async () => {
    await updateVocabulary({ addedTerms: ['OKR', '리텐션'] });
    await updateVocabulary({ removedTerms: ['OKR'] });

    expect((await readFields()).customVocabulary).toEqual(['리텐션']);
  });

  it('rejects a term beyond the limit', async () => {
    await updateVocabulary({ addedTerms: range(LIMITS.vocabularyTermCount).map(String) });

    await expect(updateVocabulary({ addedTerms: ['OKR'] })).rejects.toMatchObject({
      code: 'limit-exceeded',
    });
  });
});

describe('classifyDocument', () => {
  it.each([
    [null, 'launch'],
    ['launch', null],
  ])(
    "changes the project of another member's document from %s to %s",
    async (initialId, projectId) => {
      const documentKey = await writeDocument({ projectId: initialId });

      await classifyDocument(documentKey, { action: 'setProject', projectId });

      expect(await readFields('documents', documentKey.documentId)).toMatchObject({ projectId });
    }
  );

  it('rejects an unknown project', async () => {
    await expect(
      classifyDocument(await writeDocument(), { action: 'setProject', projectId: 'unknown' })
    ).rejects.toMatchObject({ code: 'not-found' });
  });

  it('keeps the existing tags when it adds one', async () => {
    const documentKey = await writeDocument({ tagIds: ['ads'] });

    await updateTags(documentKey, { addedTagIds: ['beta'] });

    expect((await readFields('documents', documentKey.documentId)).tagIds).toEqual(['ads', 'beta']);
  });

  it('removes a tag', async () => {
    const documentKey = await writeDocument({ tagIds: ['ads', 'beta'] });

    await updateTags(documentKey, { removedTagIds: ['ads'] });

    expect((await readFields('documents', documentKey.documentId)).tagIds).toEqual(['beta']);
  });

  it('rejects an unknown tag', async () => {
    await expect(
      updateTags(await writeDocument(), { addedTagIds: ['unknown'] })
    ).rejects.toMatchObject({ code: 'not-found' });
  });

  it('rejects a tag beyond the limit', async () => {
    const documentKey = await writeDocument({ tagIds: range(LIMITS.documentTagCount).map(String) });

    await expect(updateTags(documentKey, { addedTagIds: ['beta'] })).rejects.toMatchObject({
      code: 'limit-exceeded',
    });
  });

  it('rejects an unknown document', async () => {
    await expect(
      updateTags({ groupId, documentId: 'unknown' }, { addedTagIds: ['beta'] })
    ).rejects.toMatchObject({ code: 'not-found' });
  });
});
