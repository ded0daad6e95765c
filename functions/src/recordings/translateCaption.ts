import * as logger from 'firebase-functions/logger';

import type { Caption, translateCaptionCallable } from '~/api/model/caption';
import { AppError } from '~/api/model/errors';
import { LIMITS } from '~/api/model/limits';

import type { ServiceClients, TranslationRequest } from '../clients/types';
import type { RequestOf } from '../common/createCallable';
import { requireMember } from '../common/membership';
import { enforceRateLimit } from '../common/rateLimit';
import { transcribeSpeech } from '../transcripts/transcribeSpeech';
import { AudioError, readAudioFile } from './audioFile';

/** A caption that takes longer than two chunks is no longer useful. */
const CAPTION_TIMEOUT_MS = 20_000;

type CaptionRequest = RequestOf<typeof translateCaptionCallable>;
type CaptionClients = Pick<ServiceClients, 'getCaptionTranscriber' | 'getTranslator'>;

async function transcribeChunk(
  { groupId, audioBase64, language }: CaptionRequest,
  clients: CaptionClients,
  signal: AbortSignal
): Promise<string[]> {
  try {
    const file = await readAudioFile(
      Buffer.from(audioBase64, 'base64'),
      LIMITS.captionChunkDurationSec
    );
    const segments = await transcribeSpeech(
      groupId,
      { ...file, language, template: 'blank', signal },
      clients.getCaptionTranscriber()
    );
    return segments.map((segment) => segment.text);
  } catch (cause) {
    if (cause instanceof AudioError) {
      throw new AppError('invalid-input', `audioBase64: ${cause.message}`, { cause });
    }
    const message = `Caption transcription failed for groupId=${groupId}`;
    throw new AppError('service-unavailable', message, { cause });
  }
}

/** Returns no translations on failure, so that the original text is still shown. */
async function translateChunk(
  request: TranslationRequest,
  clients: CaptionClients
): Promise<(string | null)[]> {
  try {
    return await clients.getTranslator().translateTexts(request);
  } catch (error) {
    logger.warn(`Caption translation failed for targetLanguage=${request.targetLanguage}`, error);
    return [];
  }
}

/** Transcribes and translates one chunk of a running recording. Nothing of it is stored. */
export async function translateCaption(
  request: CaptionRequest,
  userId: string,
  clients: CaptionClients
): Promise<{ captions: Caption[] }> {
  await requireMember(request.groupId, userId);
  await enforceRateLimit('translateCaption', userId);

  const signal = AbortSignal.timeout(CAPTION_TIMEOUT_MS);
  const texts = await transcribeChunk(request, clients, signal);
  const translations =
    texts.length > 0 && request.translateTo !== request.language
      ? await translateChunk({ texts, targetLanguage: request.translateTo, signal }, clients)
      : [];
  return {
    captions: texts.map((text, index) => ({ text, translation: translations[index] ?? null })),
  };
}
