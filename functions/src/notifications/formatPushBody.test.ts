import { LIMITS } from '~/api/model/limits';

import { formatPushBody } from './formatPushBody';

function createChatNotification(text) {
  return { kind: 'chatMessage', subjectTitle: text, createdAt: new Date() };
}

it('shortens the longest chat message to half of the 4 KB payload limit', () => {
  const notification = createChatNotification('가'.repeat(LIMITS.messageLength));

  const body = formatPushBody(notification, '😀'.repeat(LIMITS.displayNameLength), 'ko');

  expect(Buffer.byteLength(body)).toBeLessThan(2_048);
  expect(body).toMatch(/가…$/);
});

it('does not split an emoji where it shortens the text', () => {
  const body = formatPushBody(createChatNotification(`a${'😀'.repeat(200)}`), 'Emma', 'en');

  expect(body).toMatch(/😀…$/);
});

it('names an actor who has left the group', () => {
  const notification = { kind: 'noticePosted', subjectTitle: 'Goodbye', createdAt: new Date() };

  expect(formatPushBody(notification, undefined, 'en')).toBe(
    'A former member posted a notice\nGoodbye'
  );
});
