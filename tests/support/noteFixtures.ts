import type { DocumentKey } from '~/api/model/document';
import type { VersionContent, VersionSave } from '~/api/model/version';
import type { VersionDefinition } from '~/dev/seed/typedDocumentData';

export const NOTE_TITLE = 'Launch notes';
export const NOTE_SUMMARY = 'Launch stays on March 2.';

export function createNoteBody(summary = NOTE_SUMMARY): string {
  return `## Summary\n\n${summary}\n\n## Decisions\n\n- Cap the \\[ad\\] budget [12:58]\n- Invite testers`;
}

export function createNoteVersion(authorId: string, summary?: string): VersionDefinition {
  return { title: NOTE_TITLE, body: createNoteBody(summary), authorId, createdAt: new Date() };
}

/** Returns a save that sets the note's summary, based on version 1 or on `previousSave`. */
export function createNoteSave(
  documentKey: DocumentKey,
  authorId: string,
  summary: string,
  previousSave?: VersionSave
): VersionSave {
  const base: VersionContent = {
    version: previousSave ? previousSave.base.version + 1 : 1,
    title: NOTE_TITLE,
    body: previousSave?.body ?? createNoteBody(),
  };
  const content = { title: NOTE_TITLE, body: createNoteBody(summary) };
  return {
    ...documentKey,
    ...content,
    authorId,
    base,
    restoredFromVersion: null,
    savedAt: new Date(),
  };
}
