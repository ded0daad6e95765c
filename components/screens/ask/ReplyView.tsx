import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RATE_LIMITS } from '~/api/model/limits';
import { AppText } from '~/components/ui/AppText';
import { Card } from '~/components/ui/Card';
import { Icon } from '~/components/ui/Icon';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { Skeleton } from '~/components/ui/Skeleton';
import { useAnnouncement } from '~/components/ui/useAnnouncement';
import type { Exchange } from '~/hooks/useAskConversation';

import { AnswerCard } from './AnswerCard';

interface ReplyViewProps {
  exchange: Exchange;
  onRetry: () => void;
}

function LoadingCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('search.ask.loading')} className="gap-3">
      <View className="flex-row items-center gap-2">
        <Icon name="sparkles" size={16} color="gradient" />
        <AppText variant="caption" color="muted" className="shrink">
          {t('search.ask.loading')}
        </AppText>
      </View>
      <Skeleton className="h-3.5 w-full" />
      <Skeleton className="h-3.5 w-3/5" />
    </Card>
  );
}

function NoAnswerCard({ isAllGroups }: { isAllGroups: boolean }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('search.ask.noAnswer.title'));
  return (
    <Card className="flex-row gap-3">
      <Icon name="search" color="muted" />
      <View className="flex-1">
        <AppText weight="semibold">{t('search.ask.noAnswer.title')}</AppText>
        <AppText variant="caption" color="muted">
          {t(isAllGroups ? 'search.ask.noAnswer.allGroups' : 'search.ask.noAnswer.thisGroup')}
        </AppText>
      </View>
    </Card>
  );
}

export function ReplyView({ exchange, onRetry }: ReplyViewProps): ReactElement {
  const { t } = useTranslation();
  const isAllGroups = exchange.groupId === null;

  switch (exchange.status) {
    case 'loading':
      return <LoadingCard />;
    case 'answered':
      return <AnswerCard answer={exchange.answer} showsGroupNames={isAllGroups} />;
    case 'unanswered':
      return <NoAnswerCard isAllGroups={isAllGroups} />;
    case 'failed': {
      const message =
        exchange.errorCode === 'rate-limited'
          ? t('search.ask.rateLimited', { maxCount: RATE_LIMITS.ask.maxCount })
          : t(`errors.${exchange.errorCode}`);
      return (
        <InlineNotice
          tone="error"
          message={message}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      );
    }
  }
}
