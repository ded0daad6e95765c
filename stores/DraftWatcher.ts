import type { DocumentKey } from '~/api/model/document';
import { documentDraftSchema } from '~/api/model/version';
import { getDocumentQuery } from '~/api/service/documents';
import {
  deletedDocumentDraftMutation,
  getDocumentDraftKey,
  listDraftedDocuments,
} from '~/api/service/drafts';
import { isCreationQueued } from '~/api/service/queuedVersions';
import type { EncryptedStorage } from '~/database/EncryptedStorage';
import type { Outbox } from '~/database/Outbox';
import { getQueryKey } from '~/database/query';
import type { QueryCache } from '~/database/QueryCache';
import { createSerialQueue } from '~/lib/async/createSerialQueue';

interface DraftWatcherOptions {
  storage: EncryptedStorage;
  queryCache: QueryCache;
  outbox: Outbox;
  isOnline: () => boolean;
  reportError: (error: unknown) => void;
}

/**
 * Listens to each document that has a stored draft. No editor can open the draft of a deleted
 * document, so it moves to the outbox, where the user can copy or discard it.
 */
export class DraftWatcher {
  private readonly runSerially = createSerialQueue();
  private readonly lockedDraftKeys = new Set<string>();
  private unsubscribes: (() => void)[] = [];
  private isStopped = false;

  constructor(private readonly options: DraftWatcherOptions) {}

  /** Leaves `draftKey` to an open editor until the returned function is called. */
  lockDraft(draftKey: string): () => void {
    this.lockedDraftKeys.add(draftKey);
    return () => {
      this.lockedDraftKeys.delete(draftKey);
      this.checkDrafts();
    };
  }

  /**
   * Moves the drafts of deleted documents, and listens to the documents of the other drafts. Does
   * nothing offline, so call it again on reconnect.
   */
  checkDrafts(): void {
    const { storage, isOnline, reportError } = this.options;
    if (!isOnline()) {
      return;
    }
    this.runSerially(async () => {
      // An editor that has just closed can still be writing its draft.
      await storage.waitForWrites();
      for (const documentKey of listDraftedDocuments(storage)) {
        if (this.shouldMoveDraft(documentKey)) {
          await this.moveDraft(documentKey);
        }
      }
      this.replaceSubscriptions(this.isStopped ? [] : listDraftedDocuments(storage));
    }).catch(reportError);
  }

  stopWatching(): void {
    this.isStopped = true;
    this.replaceSubscriptions([]);
  }

  private shouldMoveDraft(documentKey: DocumentKey): boolean {
    const { queryCache, outbox } = this.options;
    const query = getDocumentQuery(documentKey.groupId, documentKey.documentId);
    const state = queryCache.store.getState()[getQueryKey(query)];
    const isMissingOnServer = state?.isSynced === true && state.rows?.length === 0;
    return (
      isMissingOnServer &&
      !isCreationQueued(outbox.store.getState().entries, documentKey) &&
      !this.lockedDraftKeys.has(getDocumentDraftKey(documentKey))
    );
  }

  private async moveDraft(documentKey: DocumentKey): Promise<void> {
    const { storage, outbox } = this.options;
    const draftKey = getDocumentDraftKey(documentKey);
    const draft = await storage.readValue(draftKey, documentDraftSchema);
    if (draft) {
      await outbox.enqueueMutation(deletedDocumentDraftMutation, { ...documentKey, ...draft });
    }
    await storage.removeValues([draftKey]);
  }

  private replaceSubscriptions(documentKeys: DocumentKey[]): void {
    const { queryCache } = this.options;
    this.unsubscribes.forEach((unsubscribe) => unsubscribe());
    this.unsubscribes = documentKeys.flatMap((documentKey) => [
      queryCache.store.subscribe(() => {
        if (this.shouldMoveDraft(documentKey)) {
          this.checkDrafts();
        }
      }),
      queryCache.subscribeToQuery(getDocumentQuery(documentKey.groupId, documentKey.documentId)),
    ]);
  }
}
