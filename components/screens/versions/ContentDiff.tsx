import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DocumentContent } from '~/api/model/version';
import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { diffBodies, type DiffLine, diffText, listChangedSections } from '~/lib/editor/diffContent';

import { DiffLineRow, DiffText } from './DiffLineRow';

interface ContentDiffProps {
  oldContent: DocumentContent;
  newContent: DocumentContent;
}

function createTitleSection(heading: string, oldTitle: string, newTitle: string): DiffLine[] {
  return [
    {
      change: 'unchanged',
      isHeading: true,
      timeMs: null,
      spans: [{ change: 'unchanged', text: heading }],
    },
    { change: 'edited', isHeading: false, timeMs: null, spans: diffText(oldTitle, newTitle) },
  ];
}

export function DiffLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row justify-end gap-3 px-1">
      {(['added', 'removed'] as const).map((change) => (
        <AppText key={change} variant="caption">
          <DiffText change={change} text={t(`editor.diff.${change}`)} />
        </AppText>
      ))}
    </View>
  );
}

/** Draws a card for each changed section, with its changed lines. */
export function ContentDiff({ oldContent, newContent }: ContentDiffProps): ReactElement {
  const { t } = useTranslation();
  const bodySections = useMemo(
    () => listChangedSections(diffBodies(oldContent.body, newContent.body)),
    [oldContent.body, newContent.body]
  );
  const sections =
    oldContent.title === newContent.title
      ? bodySections
      : [
          createTitleSection(t('editor.title'), oldContent.title, newContent.title),
          ...bodySections,
        ];

  return (
    <View className="gap-3">
      {sections.length === 0 && (
        <Card>
          <AppText color="muted">{t('editor.diff.none')}</AppText>
        </Card>
      )}
      {sections.map((lines, sectionIndex) => (
        <Card key={sectionIndex} className="gap-2.5">
          {lines.map((line, lineIndex) => (
            <DiffLineRow key={lineIndex} line={line} />
          ))}
        </Card>
      ))}
    </View>
  );
}
