import type { ContentLanguage } from '~/api/model/language';
import type { Recording } from '~/api/model/recording';
import { transcriptPageSchema, type TranscriptSegment } from '~/api/model/transcript';

import { requireEntity } from '../common/entities';
import { requireDocument } from '../common/recordingEntities';
import { getPagesCollection, writePages } from '../transcripts/transcriptPages';
import { completeProcessing, createJob, runJobTransaction } from './jobs';
import type { StageContext } from './types';

/** A larger translation is runaway model output, and could push a page past Firestore's limit. */
const MAX_TRANSLATION_SIZE_RATIO = 5;
const TRANSLATION_MARGIN_BYTES = 200;
/** A last page with fewer segments can consist of fillers, which have no translation. */
const MIN_TRANSLATABLE_SEGMENT_COUNT = 10;

/** Returns `null` when the recording needs no translation. */
export function getTargetLanguage({ language, translateTo }: Recording): ContentLanguage | null {
  return translateTo === language ? null : translateTo;
}

/** Returns the trimmed `translation` of `text`, or `null` when it is blank or too large. */
export function validateTranslation(
  text: string,
  translation: string | null | undefined
): string | null {
  const trimmedTranslation = translation?.trim() ?? '';
  const byteCount = Buffer.byteLength(trimmedTranslation);
  const maxByteCount =
    Buffer.byteLength(text) * MAX_TRANSLATION_SIZE_RATIO + TRANSLATION_MARGIN_BYTES;
  return byteCount > 0 && byteCount <= maxByteCount ? trimmedTranslation : null;
}

function listUntranslatedTexts(segments: TranscriptSegment[]): string[] {
  return segments.filter(({ translation }) => translation === null).map(({ text }) => text);
}

function isTranslationMissing(segments: TranscriptSegment[], pageIndex: number): boolean {
  const isShortLaterPage = pageIndex > 0 && segments.length < MIN_TRANSLATABLE_SEGMENT_COUNT;
  return !isShortLaterPage && segments.every(({ translation }) => translation === null);
}

/** Returns each translation by its source text, so none can be applied to different text. */
async function translateTexts(
  texts: string[],
  { recording, clients, signal }: StageContext
): Promise<Map<string, string | null>> {
  const targetLanguage = getTargetLanguage(recording);
  if (targetLanguage === null) {
    throw new Error(`recordingId=${recording.id} has no target language`);
  }
  const translations =
    texts.length > 0
      ? await clients.getTranslator().translateTexts({ texts, targetLanguage, signal })
      : [];
  if (translations.length !== texts.length) {
    throw new Error(`Received ${translations.length} translations for ${texts.length} texts`);
  }
  return new Map(
    texts.map((text, index) => [text, validateTranslation(text, translations[index])])
  );
}

/** Translates one page, which keeps each task short however long the transcript is. */
export async function runTranslateStage(context: StageContext): Promise<void> {
  const { job } = context;
  const { groupId, recordingId: documentId, pageIndex } = job;
  const { path } = getPagesCollection(groupId, documentId).doc(String(pageIndex));
  const sourcePage = await requireEntity(path, transcriptPageSchema);
  const translationByText = await translateTexts(
    listUntranslatedTexts(sourcePage.segments),
    context
  );

  await runJobTransaction(job, async (transaction) => {
    // The page is read again, because a member may have corrected it during the request.
    const page = await requireEntity(path, transcriptPageSchema, transaction);
    const { segmentCount } = await requireDocument(groupId, documentId, transaction);
    const segments = page.segments.map((segment) => ({
      ...segment,
      translation: segment.translation ?? translationByText.get(segment.text) ?? null,
    }));
    writePages(groupId, documentId, [{ ...page, segments }], transaction);

    const hasNewText = listUntranslatedTexts(segments).some((text) => !translationByText.has(text));
    if (hasNewText) {
      createJob(job, { stage: 'translate', pageIndex }, transaction);
    } else if (isTranslationMissing(segments, pageIndex)) {
      throw new Error(`No segment of path=${path} was translated`);
    } else if (page.firstSegmentIndex + segments.length === segmentCount) {
      completeProcessing(job, transaction);
    } else {
      createJob(job, { stage: 'translate', pageIndex: pageIndex + 1 }, transaction);
    }
  });
}
