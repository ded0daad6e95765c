import type { ContentLanguage } from '~/api/model/language';
import type { Template } from '~/api/model/template';
import type { SpeechSegment } from '~/api/model/transcript';

export type TextByLanguage = Partial<Record<ContentLanguage, string>>;

/** A meeting written in several languages. Each language yields a script and its translations. */
export interface SampleMeeting {
  template: Template;
  speakerNames: Partial<Record<ContentLanguage, string[]>>;
  lines: ({ speakerIndex: number } & TextByLanguage)[];
}

export interface SampleSegment extends SpeechSegment {
  translations: TextByLanguage;
}

export interface SampleScript {
  id: string;
  language: ContentLanguage;
  template: Template;
  /** Element `n` names the speaker whose label is `SPKn`. */
  speakerNames: string[];
  durationMs: number;
  segments: SampleSegment[];
}

export type LineTiming = Pick<SpeechSegment, 'startMs' | 'endMs'>;
