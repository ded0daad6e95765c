import type { SpeechSegment } from '~/api/model/transcript';
import type { Transcriber, TranscriptionRequest } from '~/functions/src/clients/types';

import { selectSampleScript } from '../../samples/scripts';

/** Recognises nothing: returns the next line of a sample script for each chunk, in a loop. */
export class FakeCaptionTranscriber implements Transcriber {
  private chunkCount = 0;

  transcribeAudio({
    language,
    template,
    durationMs,
  }: TranscriptionRequest): Promise<SpeechSegment[]> {
    const { segments } = selectSampleScript(language, template);
    const lineIndex = this.chunkCount % segments.length;
    this.chunkCount += 1;

    return Promise.resolve(
      segments
        .slice(lineIndex, lineIndex + 1)
        .map(({ speakerLabel, text }) => ({ speakerLabel, startMs: 0, endMs: durationMs, text }))
    );
  }
}
