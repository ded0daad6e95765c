import { getDocumentReference } from '~/functions/src/common/recordingEntities';
import { askQuestion } from '~/functions/src/search/askQuestion';

import { exhaustRateLimit } from '../../support/exhaustRateLimit';
import { selectDatabaseWithoutTriggers } from '../../support/search/selectDatabaseWithoutTriggers';
import {
  addDocument,
  createClients,
  createClientsWithScore,
  createMembership,
  deleteDocument,
  removeMembership,
} from './support';

selectDatabaseWithoutTriggers();

const DECISION = 'We decided to cap the ad budget at 12 million won.';
const MEETING = {
  title: 'Launch plan',
  createdAt: new Date(2027, 0, 5),
  transcript: ['Good morning.', DECISION],
};

let member;
let clients;

beforeEach(async () => {
  member = await createMembership();
  clients = createClients();
});

async function requestAnswer(groupId = member.groupId) {
  const request = { groupId, question: 'What is the ad budget?', language: 'en' };
  return (await askQuestion(request, member.userId, clients)).answer;
}

describe('answers', () => {
  it('cites the document, date, time, speaker and line', async () => {
    const documentKey = await addDocument(member, MEETING);

    expect(await requestAnswer()).toEqual({
      sentences: [{ text: DECISION, citationIndexes: [0] }],
      citations: [
        {
          ...documentKey,
          documentTitle: 'Launch plan',
          meetingDate: MEETING.createdAt,
          quote: DECISION,
          speakerName: 'Speaker 2',
          segmentIndex: 1,
          startMs: 5_000,
        },
      ],
    });
  });

  it('uses a speaker name that was given after indexing', async () => {
    const { documentId } = await addDocument(member, MEETING);
    const speakers = [{ label: 'SPK1', name: 'Emma', userId: null, talkTimeMs: 0 }];
    await getDocumentReference(member.groupId, documentId).update({ speakers });

    expect((await requestAnswer()).citations[0].speakerName).toBe('Emma');
  });

  it('answers from a typed document', async () => {
    await addDocument(member, { body: '## Notes\n- The **ad budget** is 12 million won.' });

    expect((await requestAnswer()).citations).toMatchObject([
      { quote: 'The ad budget is 12 million won.', segmentIndex: null, startMs: null },
    ]);
  });

  it('uses a passage that scores 0.501', async () => {
    await addDocument(member, MEETING, createClientsWithScore(0.501));
    clients = createClientsWithScore(1);

    expect(await requestAnswer()).not.toBeNull();
  });

  it('does not call the model when the best passage scores 0.499', async () => {
    await addDocument(member, MEETING, createClientsWithScore(0.499));
    clients = createClientsWithScore(1);

    expect(await requestAnswer()).toBeNull();
    expect(clients.generateAnswer).not.toHaveBeenCalled();
  });

  it('has no answer when the model cites no line that it was given', async () => {
    await addDocument(member, MEETING);
    clients.generateAnswer.mockResolvedValue({ sentences: [{ text: 'Ten.', lineIds: [99] }] });

    expect(await requestAnswer()).toBeNull();
  });

  it.each(['embedTexts', 'generateAnswer'])(
    'reports a failure of %s as service-unavailable',
    async (methodName) => {
      await addDocument(member, MEETING);
      clients[methodName].mockRejectedValue(new Error('ECONNREFUSED'));

      await expect(requestAnswer()).rejects.toMatchObject({ code: 'service-unavailable' });
    }
  );
});

describe('scope', () => {
  it("leaves out the user's other groups by default", async () => {
    await addDocument(await createMembership(member.userId), MEETING);

    expect(await requestAnswer()).toBeNull();
  });

  it("includes the user's other groups for a null groupId", async () => {
    const documentKey = await addDocument(await createMembership(member.userId), MEETING);

    expect((await requestAnswer(null)).citations).toMatchObject([documentKey]);
  });

  it("never includes another user's group", async () => {
    await addDocument(await createMembership(), MEETING);

    expect(await requestAnswer(null)).toBeNull();
  });

  it('rejects a member who was removed after an earlier question', async () => {
    await requestAnswer();
    await removeMembership(member);

    await expect(requestAnswer()).rejects.toMatchObject({ code: 'not-member' });
  });

  it('leaves out a group that the user was removed from', async () => {
    await addDocument(member, MEETING);
    await removeMembership(member);

    expect(await requestAnswer(null)).toBeNull();
  });

  it('leaves out a deleted document', async () => {
    await deleteDocument(await addDocument(member, MEETING));

    expect(await requestAnswer()).toBeNull();
  });

  it('does not give the model the remaining passages of a deleted document', async () => {
    const { documentId } = await addDocument(member, MEETING);
    await getDocumentReference(member.groupId, documentId).delete();

    await requestAnswer();

    expect(clients.generateAnswer).not.toHaveBeenCalled();
  });
});

describe('rate limit', () => {
  it('rejects a question over the limit before it reaches a model', async () => {
    await exhaustRateLimit('ask', member.userId);

    await expect(requestAnswer()).rejects.toMatchObject({ code: 'rate-limited' });
    expect(clients.embedTexts).not.toHaveBeenCalled();
  });
});
