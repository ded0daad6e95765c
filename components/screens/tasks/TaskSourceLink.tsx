import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '~/api/model/task';
import { PressableBox } from '~/components/ui/PressableBox';

import { SourceLabel } from './SourceLabel';
import { useTaskSource } from './useTaskSource';

/** The last line of a `TaskRow`. Its 44-point target takes over the padding of the line above. */
export function TaskSourceLink({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation();
  const source = useTaskSource(task);

  if (!source) {
    return null;
  }
  return (
    <PressableBox
      aria-label={t('tasks.source.open', { title: source.title })}
      onPress={source.openSource}
      className="-mt-[18px] max-w-full self-start pb-3 pt-2.5">
      <SourceLabel title={source.title} timeMs={task.sourceStartMs} />
    </PressableBox>
  );
}
