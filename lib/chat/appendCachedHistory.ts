import type { ChatMessage } from '~/api/model/chat';

/**
 * Extends `messages` with the older part of `cachedMessages`; both are newest first. A cache that
 * does not contain the oldest of `messages` adds nothing, since it would hide a gap.
 */
export function appendCachedHistory(
  messages: ChatMessage[],
  cachedMessages: ChatMessage[]
): ChatMessage[] {
  const oldestId = messages.at(-1)?.id;
  const oldestIndex = cachedMessages.findIndex(({ id }) => id === oldestId);
  return oldestIndex === -1 ? messages : [...messages, ...cachedMessages.slice(oldestIndex + 1)];
}
