import type { SpeechSegment } from '~/api/model/transcript';
import type { Transcriber, TranscriptionRequest } from '~/functions/src/clients/types';

import { selectSampleScript } from '../../samples/scripts';

/** Recognises nothing: returns a whole sample script, with its times scaled to `durationMs`. */
export class FakeTranscriber implements Transcriber {
  transcribeAudio({
    language,
    template,
    durationMs,
  }: TranscriptionRequest): Promise<SpeechSegment[]> {
    const script = selectSampleScript(language, template);
    const timeScale = durationMs / script.durationMs;

    return Promise.resolve(
      script.segments.map(({ speakerLabel, startMs, endMs, text }) => ({
        speakerLabel,
        startMs: Math.round(startMs * timeScale),
        endMs: Math.round(endMs * timeScale),
        text,
      }))
    );
  }
}
