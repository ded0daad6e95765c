import { upperFirst, without } from 'es-toolkit';

import { type SectionKey, TEMPLATE_SECTIONS } from '~/api/model/template';
import type {
  GeneratedMinutes,
  MinutesGenerator,
  MinutesRequest,
} from '~/functions/src/clients/types';

import { extractActionItems } from './minutes/extractActionItems';
import { extractKeywords } from './minutes/extractKeywords';
import { extractSectionPoints } from './minutes/extractSectionPoints';
import { RULES_BY_LANGUAGE } from './minutes/languageRules';
import { capturePhrases, listSentences, type Sentence } from './minutes/sentences';

const SUMMARY_SENTENCE_COUNT = 3;
const TITLE_KEYWORD_COUNT = 3;

/** Understands nothing: selects sentences of the transcript by cue phrase and word frequency. */
export class FakeMinutesGenerator implements MinutesGenerator {
  generateMinutes({
    template,
    language,
    memberNames,
    segments,
  }: MinutesRequest): Promise<GeneratedMinutes> {
    const rules = RULES_BY_LANGUAGE[language];
    const sentences = listSentences(segments, rules);
    const topic = capturePhrases(sentences, rules.topic)[0]?.text;
    const transcriptText = sentences.map(({ text }) => text).join('\n');
    const keywords = extractKeywords(transcriptText, topic ?? '', memberNames);

    function getPoints(sectionKey: SectionKey): Sentence[] {
      return extractSectionPoints(sectionKey, sentences, keywords, rules);
    }

    const keyPoints = [...getPoints('summary'), ...getPoints('discussion')];
    return Promise.resolve({
      title: topic ?? upperFirst(keywords.slice(0, TITLE_KEYWORD_COUNT).join(', ')),
      summary: (keyPoints.length > 0 ? keyPoints : sentences)
        .slice(0, SUMMARY_SENTENCE_COUNT)
        .map(({ text }) => text)
        .join(' '),
      keywords,
      sections: without(TEMPLATE_SECTIONS[template], 'summary').map((key) => ({
        key,
        points: getPoints(key),
      })),
      actionItems: extractActionItems(sentences, rules),
      referencedSources: capturePhrases(sentences, rules.source).map(({ text, segmentIndex }) => ({
        title: text,
        segmentIndex,
      })),
    });
  }
}
