import { Fragment, type ReactElement } from 'react';

import type { Answer } from '~/api/model/ask';
import { AppText } from '~/components/ui/AppText';
import { ListCard } from '~/components/ui/ListCard';
import { TextSpan } from '~/components/ui/TextSpan';
import { useAnnouncement } from '~/components/ui/useAnnouncement';

import { CitationRow } from './CitationRow';

const NO_BREAK_SPACE = '\u00a0';

interface AnswerCardProps {
  answer: Answer;
  showsGroupNames: boolean;
}

/** Nested text has no padding on iOS and Android, so spaces widen the marker. */
function CitationMarker({ citationNumber }: { citationNumber: number }): ReactElement {
  const padding = NO_BREAK_SPACE.repeat(2);
  return (
    <>
      {NO_BREAK_SPACE}
      <TextSpan color="accent-text" weight="semibold" className="rounded-chip bg-accent-tint">
        {`${padding}${citationNumber}${padding}`}
      </TextSpan>
    </>
  );
}

export function AnswerCard({
  answer: { sentences, citations },
  showsGroupNames,
}: AnswerCardProps): ReactElement {
  useAnnouncement(sentences.map(({ text }) => text).join(' '));

  return (
    <ListCard>
      <AppText selectable className="py-3.5">
        {sentences.map(({ text, citationIndexes }, sentenceIndex) => (
          <Fragment key={sentenceIndex}>
            {sentenceIndex === 0 ? text : ` ${text}`}
            {citationIndexes.map((index) => (
              <CitationMarker key={index} citationNumber={index + 1} />
            ))}
          </Fragment>
        ))}
      </AppText>
      {citations.map((citation, index) => (
        <CitationRow
          key={index}
          citation={citation}
          citationNumber={index + 1}
          showsGroupName={showsGroupNames}
        />
      ))}
    </ListCard>
  );
}
