import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import type { ColorToken } from '~/components/ui/theme/tokens';
import { useNextEvent } from '~/hooks/useCalendar';
import { useDateFormatter } from '~/hooks/useDateFormatter';
import { useNow } from '~/hooks/useNow';
import { useProfile } from '~/hooks/useProfile';
import { useAssignedOpenTasks } from '~/hooks/useTasks';
import { getDayPeriod } from '~/lib/calendar/days';
import { countDueTasks } from '~/lib/tasks/taskSections';

interface SummaryValueProps {
  /** `undefined` is drawn as a dash. */
  value: string | number | undefined;
  label: string;
  color?: ColorToken;
}

function SummaryValue({ value, label, color = 'foreground' }: SummaryValueProps): ReactElement {
  return (
    <View className="min-w-[27%] max-w-full grow">
      <AppText variant="number" color={value === undefined ? 'muted' : color}>
        {value ?? '–'}
      </AppText>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </View>
  );
}

/** The user's deadlines and next event in all groups. Opens their tasks. */
export function TaskSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormatter();
  const now = useNow();
  const { data: profile } = useProfile();
  const { data: tasks } = useAssignedOpenTasks();
  const counts = tasks && countDueTasks(tasks, now);
  const nextStartAt = useNextEvent(now)?.startAt;

  return (
    <Card
      accessibilityHint={t('tasks.summary.hint')}
      onPress={() => navigation.navigate('Tasks')}
      className="gap-2">
      <AppText variant="caption" color="muted" numberOfLines={2}>
        {t(`tasks.summary.${getDayPeriod(now)}`, { name: profile?.displayName ?? '' })}
      </AppText>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <SummaryValue value={counts?.dueThisWeekCount} label={t('tasks.summary.dueThisWeek')} />
        <SummaryValue
          value={counts?.overdueCount}
          label={t('tasks.summary.overdue')}
          color={counts?.overdueCount ? 'danger' : 'foreground'}
        />
        <SummaryValue
          value={
            nextStartAt && formatDate(nextStartAt, isSameDay(nextStartAt, now) ? 'time' : 'date')
          }
          label={t('tasks.summary.nextEvent')}
        />
      </View>
    </Card>
  );
}
