import { throttle } from 'es-toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import type { DocumentContent, DocumentDraft, VersionContent } from '~/api/model/version';
import { isSameContent } from '~/lib/editor/content';
import { formatContent } from '~/lib/editor/formatContent';
import { parseContent } from '~/lib/editor/parseContent';
import { fillEmptySections } from '~/lib/editor/sectionEdits';
import type { EditorState, EditorUpdate } from '~/lib/editor/types';

import { useServices } from './useRuntime';
import { useSession } from './useSession';

const DRAFT_WRITE_INTERVAL_MS = 500;

export interface EditorOptions {
  /** The document's current content. */
  current: VersionContent;
  draftKey: string;
  /** The draft that was stored when the editor opened. */
  initialDraft: DocumentDraft | null;
}

interface DocumentEditor {
  state: EditorState;
  /** Has a stable identity. */
  updateState: (update: EditorUpdate) => void;
  content: DocumentContent;
  /** The version that a save of `content` follows. */
  base: VersionContent;
  hasChanges: boolean;
  isRestoredDraft: boolean;
  /** `true` when the document has changed since `base`, so a save will conflict. */
  isStale: boolean;
  /** Returns to the document's current content. */
  discardChanges: () => void;
  /** Removes the stored draft. Call it before closing an editor whose input is no longer needed. */
  removeDraft: () => Promise<void>;
}

interface EditSession {
  base: VersionContent;
  state: EditorState;
  isRestoredDraft: boolean;
}

function createSession(current: VersionContent, draft: DocumentDraft | null = null): EditSession {
  // A draft equals the document when the app was terminated between a save and the draft's removal.
  const restoredDraft = draft && !isSameContent(draft, current) ? draft : null;
  return {
    base: restoredDraft?.base ?? current,
    state: fillEmptySections(parseContent(restoredDraft ?? current)),
    isRestoredDraft: restoredDraft !== null,
  };
}

/** Keeps `draft` in storage, where `null` removes it. Returns a function that removes it at once. */
function useDraftPersistence(draftKey: string, draft: DocumentDraft | null): () => Promise<void> {
  const { storage, draftWatcher } = useSession();
  const { reportError } = useServices();
  const writeDraft = useMemo(
    () =>
      throttle((value: DocumentDraft | null) => {
        const write = value
          ? storage.writeValue(draftKey, value)
          : storage.removeValues([draftKey]);
        write.catch(reportError);
      }, DRAFT_WRITE_INTERVAL_MS),
    [storage, draftKey, reportError]
  );

  useEffect(() => writeDraft(draft), [writeDraft, draft]);

  useEffect(() => {
    // Timers stop in the background, where the system can terminate the app.
    const subscription = AppState.addEventListener('change', () => writeDraft.flush());
    const unlockDraft = draftWatcher.lockDraft(draftKey);
    return () => {
      subscription.remove();
      writeDraft.flush();
      unlockDraft();
    };
  }, [writeDraft, draftWatcher, draftKey]);

  return () => {
    writeDraft.cancel();
    return storage.removeValues([draftKey]);
  };
}

/** Holds the editor's input, and stores it as a draft while it differs from its base. */
export function useDocumentEditor({
  current,
  draftKey,
  initialDraft,
}: EditorOptions): DocumentEditor {
  const [session, setSession] = useState(() => createSession(current, initialDraft));
  const [isClosing, setIsClosing] = useState(false);
  const { base, state, isRestoredDraft } = session;
  const content = useMemo(() => formatContent(state), [state]);
  const hasChanges = !isClosing && !isSameContent(content, base);
  const isStale = !isClosing && !isSameContent(base, current);

  // The editor can open on a cached version. Until the first change, it follows the document.
  if (isStale && !hasChanges) {
    setSession(createSession(current));
  }

  const draft = useMemo(
    () => (hasChanges ? { ...content, base } : null),
    [hasChanges, content, base]
  );
  const removeStoredDraft = useDraftPersistence(draftKey, draft);

  const updateState = useCallback((update: EditorUpdate) => {
    setSession((previous) => ({ ...previous, state: update(previous.state) }));
  }, []);

  return {
    state,
    updateState,
    content,
    // After a resolved conflict or a restore, the same content can have a later version number.
    base: isStale ? base : current,
    hasChanges,
    isRestoredDraft,
    isStale,
    discardChanges: () => setSession(createSession(current)),
    removeDraft() {
      setIsClosing(true);
      return removeStoredDraft();
    },
  };
}
