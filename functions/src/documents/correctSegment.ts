import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { GroupDocument } from '~/api/model/document';
import { AppError } from '~/api/model/errors';
import { LIMITS } from '~/api/model/limits';
import type { Recording } from '~/api/model/recording';
import type {
  correctSegmentSpeakerCallable,
  correctSegmentTextCallable,
} from '~/api/model/transcriptEditing';

import type { ServiceClients } from '../clients/types';
import type { RequestOf } from '../common/createCallable';
import { requireMember } from '../common/membership';
import { enforceRateLimit } from '../common/rateLimit';
import { requireDocument, requireRecording } from '../common/recordingEntities';
import { getTargetLanguage, validateTranslation } from '../processing/translateStage';
import { updateSegment } from '../transcripts/updateSegment';

/** The user waits for the correction, so a slow translation is given up. */
const TRANSLATION_TIMEOUT_MS = 8_000;

type TranslationClients = Pick<ServiceClients, 'getTranslator'>;

/** Returns `null` when the recording has no translation or the translator fails. */
async function translateText(
  text: string,
  recording: Recording,
  clients: TranslationClients
): Promise<string | null> {
  const targetLanguage = getTargetLanguage(recording);
  if (targetLanguage === null) {
    return null;
  }
  try {
    const signal = AbortSignal.timeout(TRANSLATION_TIMEOUT_MS);
    const [translation] = await clients
      .getTranslator()
      .translateTexts({ texts: [text], targetLanguage, signal });
    return validateTranslation(text, translation);
  } catch (error) {
    logger.warn(`Translating a correction failed for recordingId=${recording.id}`, error);
    return null;
  }
}

export async function correctSegmentText(
  request: RequestOf<typeof correctSegmentTextCallable>,
  userId: string,
  clients: TranslationClients
): Promise<void> {
  const { groupId, documentId, segmentIndex } = request;
  await requireMember(groupId, userId);
  await enforceRateLimit('correctSegment', userId);
  const recording = await requireRecording({ groupId, recordingId: documentId });
  const text = request.text.normalize('NFC');
  const translation = await translateText(text, recording, clients);

  await getFirestore().runTransaction(async (transaction) => {
    const document = await requireDocument(groupId, documentId, transaction);
    await updateSegment(document, segmentIndex, { text, translation }, transaction);
  });
}

function addSpeaker(document: GroupDocument, label: string): GroupDocument {
  const { id, speakers } = document;
  if (speakers.length >= LIMITS.speakerCount) {
    throw new AppError('limit-exceeded', `documentId=${id} has speakerCount=${speakers.length}`);
  }
  return {
    ...document,
    speakers: [...speakers, { label, name: null, userId: null, talkTimeMs: 0 }],
  };
}

export async function correctSegmentSpeaker(
  request: RequestOf<typeof correctSegmentSpeakerCallable>,
  userId: string
): Promise<void> {
  const { groupId, documentId, segmentIndex } = request;
  const speakerLabel = request.speakerLabel ?? randomUUID();
  await enforceRateLimit('correctSegment', userId);

  await getFirestore().runTransaction(async (transaction) => {
    await requireMember(groupId, userId, transaction);
    const storedDocument = await requireDocument(groupId, documentId, transaction);
    const document =
      request.speakerLabel === null ? addSpeaker(storedDocument, speakerLabel) : storedDocument;
    await updateSegment(document, segmentIndex, { speakerLabel }, transaction);
  });
}
