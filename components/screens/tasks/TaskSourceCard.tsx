import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Task } from '~/api/model/task';
import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useLanguage } from '~/hooks/useRuntime';
import { useSourceSegment } from '~/hooks/useTasks';
import { getSpeakerNames } from '~/lib/transcript/speakerNames';

import { SourceLabel } from './SourceLabel';
import { useTaskSource } from './useTaskSource';

/** Quotes the transcript, so a corrected sentence or a renamed speaker shows here too. */
export function TaskSourceCard({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const source = useTaskSource(task);
  const segment = useSourceSegment(task);

  if (!source) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('tasks.source.title')} />
      <Card onPress={source.openSource} className="gap-3.5">
        {segment && (
          <View className="flex-row gap-3">
            <View className="w-[3px] rounded-full bg-accent" />
            <View className="flex-1 gap-1">
              <AppText variant="caption" weight="semibold" color="accent-text">
                {getSpeakerNames(source.speakers, language).get(segment.speakerLabel)}
              </AppText>
              <AppText>{t('tasks.source.quote', { text: segment.text })}</AppText>
              {segment.translation ? (
                <AppText variant="caption" color="muted">
                  {segment.translation}
                </AppText>
              ) : null}
            </View>
          </View>
        )}
        <View className="flex-row items-center justify-between gap-2">
          <SourceLabel title={source.title} timeMs={task.sourceStartMs} />
          <Icon name="chevron-forward" size={18} color="muted" />
        </View>
      </Card>
    </>
  );
}
