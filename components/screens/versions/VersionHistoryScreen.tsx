import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NextPageStatus } from '~/components/shared/NextPageStatus';
import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { RecyclingList } from '~/components/ui/RecyclingList';
import { Screen } from '~/components/ui/Screen';
import { LIST_CONTENT_STYLE } from '~/components/ui/theme/layout';
import { useVersions } from '~/hooks/useVersions';
import type { ScreenProps } from '~/navigation/routes';

import { VersionCard } from './VersionCard';

export function VersionHistoryScreen({
  route: { params },
  navigation,
}: ScreenProps<'VersionHistory'>): ReactElement {
  const { t } = useTranslation();
  const result = useVersions(params);
  // History opens only for a document that has a version, so an empty one has been deleted.
  const data = result.data?.length === 0 ? null : result.data;

  return (
    <Screen>
      <StackHeader title={t('editor.history.title')} />
      <QueryView result={{ ...result, data }}>
        {(versions) => (
          <RecyclingList
            data={versions}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <VersionCard
                groupId={params.groupId}
                version={item}
                previousVersion={versions.find(({ version }) => version === item.version - 1)}
                isCurrent={index === 0}
                isPending={result.pendingIds.has(item.id)}
                onPress={() =>
                  navigation.navigate('VersionDetail', { ...params, version: item.version })
                }
              />
            )}
            ListFooterComponent={
              <NextPageStatus
                result={result}
                offlineMessage={t('editor.history.olderNeedNetwork')}
              />
            }
            onEndReached={result.loadMore}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={LIST_CONTENT_STYLE}
          />
        )}
      </QueryView>
    </Screen>
  );
}
