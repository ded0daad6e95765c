import { appendCachedHistory } from './appendCachedHistory';
import { createChatRows, findFirstUnreadId } from './chatRows';

function getTime(clockTime, day = '07') {
  return new Date(`2027-01-${day}T${clockTime}`);
}

function createMessage(clockTime, senderId = 'minsu', day) {
  return { id: clockTime, senderId, text: 'Hello', sentAt: getTime(clockTime, day) };
}

describe('createChatRows', () => {
  it("clusters one sender's messages within a minute", () => {
    const rows = createChatRows([createMessage('20:14:50'), createMessage('20:14:10')]);

    expect(rows).toMatchObject([
      { startsCluster: false, endsCluster: true },
      { startsCluster: true, endsCluster: false },
    ]);
  });

  it.each([
    ['another sender', createMessage('20:14:50', 'emma')],
    ['the next minute', createMessage('20:15:00')],
  ])('starts a cluster at %s', (_description, message) => {
    expect(createChatRows([message, createMessage('20:14:10')])[0].startsCluster).toBe(true);
  });

  it('starts a cluster at the unread marker', () => {
    const rows = createChatRows([createMessage('20:14:50'), createMessage('20:14:10')], '20:14:50');

    expect(rows[0]).toMatchObject({ hasUnreadMarker: true, startsCluster: true });
  });

  it('starts a day at the first message after local midnight', () => {
    const rows = createChatRows([
      createMessage('00:05', 'minsu', '08'),
      createMessage('00:00', 'minsu', '08'),
      createMessage('23:59'),
    ]);

    expect(rows.map(({ startsDay }) => startsDay)).toEqual([false, true, true]);
  });
});

describe('findFirstUnreadId', () => {
  const messages = [
    createMessage('12:00'),
    createMessage('11:00'),
    createMessage('10:00', 'jiwoo'),
    createMessage('09:00'),
  ];

  function findMarkerId({ readAt, openedAt = '13:00', hasMore = false }) {
    const interval = { readAt: getTime(readAt), openedAt: getTime(openedAt) };
    return findFirstUnreadId({ messages, hasMore }, 'jiwoo', interval);
  }

  it("finds the oldest of the other members' messages after readAt", () => {
    expect(findMarkerId({ readAt: '09:00' })).toBe('11:00');
  });

  it('ignores a message that arrived after the chat was opened', () => {
    expect(findMarkerId({ readAt: '11:00', openedAt: '11:30' })).toBeUndefined();
  });

  it('finds nothing while an older page can be unread', () => {
    expect(findMarkerId({ readAt: '08:00', hasMore: true })).toBeUndefined();
  });
});

describe('appendCachedHistory', () => {
  const [fourth, third, second, first] = ['04:00', '03:00', '02:00', '01:00'].map((clockTime) =>
    createMessage(clockTime)
  );

  it('keeps the messages that are newer than the cache', () => {
    expect(appendCachedHistory([fourth, third], [third, second])).toEqual([fourth, third, second]);
  });

  it('ignores a cache that would leave a gap', () => {
    expect(appendCachedHistory([fourth, third], [first])).toEqual([fourth, third]);
  });
});
