import type { Speaker } from '~/api/model/document';
import type { ContentLanguage } from '~/api/model/language';

const UNNAMED_SPEAKER_PREFIXES: Record<ContentLanguage, string> = {
  ko: '화자',
  en: 'Speaker',
  ja: '話者',
  zh: '说话人',
};

/** Returns each speaker's name by label. An unnamed speaker is numbered by its index. */
export function getSpeakerNames(
  speakers: Speaker[],
  language: ContentLanguage
): Map<string, string> {
  const prefix = UNNAMED_SPEAKER_PREFIXES[language];
  return new Map(
    speakers.map(({ label, name }, index) => [label, name ?? `${prefix} ${index + 1}`])
  );
}
