import { compact } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { ErrorCode } from '~/api/model/errors';
import { addMessage, type ChatParticipant } from '~/api/service/chat';
import { getChatDraftKey } from '~/api/service/drafts';
import type { EncryptedStorage } from '~/database/EncryptedStorage';
import { type Backend, generateId } from '~/platform/backend';
import { toAppError } from '~/platform/toAppError';

type Delivery =
  | { status: 'sending' }
  | { status: 'sent'; messageId: string }
  | { status: 'failed'; errorCode: ErrorCode };

export interface OutgoingMessage {
  localId: string;
  text: string;
  delivery: Delivery;
}

interface ChatSenderState {
  draft: string;
  /** Oldest first. */
  outgoingMessages: OutgoingMessage[];
}

interface ChatSenderOptions extends ChatParticipant {
  backend: Backend;
  storage: EncryptedStorage;
  reportError: (error: unknown) => void;
}

/**
 * Holds one group's draft and outgoing messages. After a restart it is unknown whether an unsettled
 * message arrived, so its text returns to the draft and is not sent again automatically.
 */
export class ChatSender {
  readonly store = createStore<ChatSenderState>(() => ({ draft: '', outgoingMessages: [] }));

  constructor(private readonly options: ChatSenderOptions) {}

  /** Loads the stored text into the draft, and stores every later change. */
  async restoreDraft(): Promise<void> {
    const { storage, groupId, reportError } = this.options;
    const storedText = await storage.readValue(getChatDraftKey(groupId), z.string());
    this.store.subscribe((state) => void this.saveUnsentText(state).catch(reportError));
    this.setDraft(compact([storedText, this.store.getState().draft]).join('\n'));
  }

  setDraft(draft: string): void {
    this.store.setState({ draft });
  }

  /** Clears the draft. Never rejects: a rejection becomes the message's `delivery`. */
  sendMessage(text: string): Promise<void> {
    const settlement = this.deliverText(text);
    this.setDraft('');
    return settlement;
  }

  /** Does nothing unless the message has failed. */
  async retryMessage(localId: string): Promise<void> {
    const message = this.store.getState().outgoingMessages.find((item) => item.localId === localId);
    if (message?.delivery.status === 'failed') {
      this.removeMessage(localId);
      await this.deliverText(message.text);
    }
  }

  removeMessage(localId: string): void {
    this.updateMessages((messages) => messages.filter((message) => message.localId !== localId));
  }

  /** Call it for each snapshot: a sent message is kept only while its row is still pending. */
  removeConfirmedMessages(pendingIds: ReadonlySet<string>): void {
    for (const { localId, delivery } of this.store.getState().outgoingMessages) {
      if (delivery.status === 'sent' && !pendingIds.has(delivery.messageId)) {
        this.removeMessage(localId);
      }
    }
  }

  private async deliverText(text: string): Promise<void> {
    const { backend, groupId, userId } = this.options;
    const localId = generateId(backend);
    const message: OutgoingMessage = { localId, text, delivery: { status: 'sending' } };
    this.updateMessages((messages) => [...messages, message]);
    try {
      const messageId = await addMessage(backend, { groupId, userId }, text);
      if (messageId === null) {
        this.removeMessage(localId);
      } else {
        this.setDelivery(localId, { status: 'sent', messageId });
      }
    } catch (error) {
      this.setDelivery(localId, { status: 'failed', errorCode: toAppError(error).code });
    }
  }

  private setDelivery(localId: string, delivery: Delivery): void {
    this.updateMessages((messages) =>
      messages.map((message) => (message.localId === localId ? { ...message, delivery } : message))
    );
  }

  private updateMessages(getMessages: (messages: OutgoingMessage[]) => OutgoingMessage[]): void {
    this.store.setState((state) => ({ outgoingMessages: getMessages(state.outgoingMessages) }));
  }

  private async saveUnsentText({ draft, outgoingMessages }: ChatSenderState): Promise<void> {
    const { storage, groupId } = this.options;
    const unsentTexts = outgoingMessages
      .filter(({ delivery }) => delivery.status !== 'sent')
      .map(({ text }) => text);
    const text = compact([...unsentTexts, draft]).join('\n');
    const key = getChatDraftKey(groupId);
    // Sign-out counts every stored draft key as an unsent change.
    await (text === '' ? storage.removeValues([key]) : storage.writeValue(key, text));
  }
}
