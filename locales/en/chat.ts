import type { chat as korean } from '../ko/chat';

export const chat: typeof korean = {
  placeholder: 'Message',
  offline: 'You can send messages when you are back online.',
  empty: {
    title: 'No messages yet',
    description: 'Say hello to start the conversation.',
  },
  olderOffline: 'Older messages load when you are back online.',
  unreadMarker: 'New messages',
  jumpToLatest: 'Jump to latest',
  newMessages_one: '{{count}} new message',
  newMessages_other: '{{count}} new messages',
  sending: 'Sending',
  failed: 'Not sent.',
  discard: {
    title: 'Delete this message?',
    message: 'It was not sent, and its text will be lost.',
  },
  typing: {
    onePerson: '{{name}} is typing',
    severalPeople_one: '{{name}} and {{count}} other are typing',
    severalPeople_other: '{{name}} and {{count}} others are typing',
  },
};
