import { sortBy } from 'es-toolkit';

import type { SpeechSegment } from '~/api/model/transcript';

import type { Transcriber, TranscriptionRequest } from '../clients/types';
import { removeHallucinations } from './removeHallucinations';
import { listVocabulary } from './vocabulary';

/** Transcribes with the group's vocabulary, and returns the speech in time order. */
export async function transcribeSpeech(
  groupId: string,
  request: Omit<TranscriptionRequest, 'vocabulary'>,
  transcriber: Transcriber
): Promise<SpeechSegment[]> {
  const vocabulary = await listVocabulary(groupId);
  const segments = await transcriber.transcribeAudio({ ...request, vocabulary });
  return sortBy(removeHallucinations(segments, vocabulary), ['startMs']);
}
