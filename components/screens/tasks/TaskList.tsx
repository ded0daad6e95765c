import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '~/api/model/task';
import { RecyclingList } from '~/components/ui/RecyclingList';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { LIST_CONTENT_STYLE } from '~/components/ui/theme/layout';
import { useNow } from '~/hooks/useNow';
import {
  createTaskSections,
  type TaskSection,
  type TaskSectionName,
} from '~/lib/tasks/taskSections';

import { type TaskLabelKind, TaskListRow } from './TaskListRow';

type ListItem =
  | { type: 'header'; key: TaskSectionName }
  | { type: 'task'; key: string; task: Task; rowIndex: number; rowCount: number };

interface TaskListProps {
  tasks: Task[];
  pendingIds: ReadonlySet<string>;
  labelKind: TaskLabelKind;
  onEndReached?: () => void;
}

function createListItems({ name, tasks }: TaskSection): ListItem[] {
  const taskItems = tasks.map<ListItem>((task, rowIndex) => ({
    type: 'task',
    key: `${task.groupId}/${task.id}`,
    task,
    rowIndex,
    rowCount: tasks.length,
  }));
  return [{ type: 'header', key: name }, ...taskItems];
}

export function TaskList({
  tasks,
  pendingIds,
  labelKind,
  onEndReached,
}: TaskListProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <RecyclingList
      data={createTaskSections(tasks, now).flatMap(createListItems)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      // The list would otherwise follow a completed task to the Done section.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      onEndReached={onEndReached}
      renderItem={({ item, index }) =>
        item.type === 'header' ? (
          <SectionHeader
            title={t(`tasks.sections.${item.key}`)}
            color={item.key === 'overdue' ? 'danger' : 'muted'}
            className={index === 0 ? 'pb-3' : 'mt-3 pb-3'}
          />
        ) : (
          <TaskListRow
            task={item.task}
            now={now}
            labelKind={labelKind}
            isPending={pendingIds.has(item.task.id)}
            rowIndex={item.rowIndex}
            rowCount={item.rowCount}
          />
        )
      }
    />
  );
}
