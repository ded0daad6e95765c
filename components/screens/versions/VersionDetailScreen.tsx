import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { AppText } from '~/components/ui/AppText';
import { Screen } from '~/components/ui/Screen';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';
import { useDocumentOrLocal } from '~/hooks/useDocumentOrLocal';
import { useConflict, useVersion } from '~/hooks/useVersions';
import type { ScreenProps } from '~/navigation/routes';

import { ConflictNotice } from './ConflictNotice';
import { RestoreButton } from './RestoreButton';
import { VersionByline } from './VersionByline';
import { VersionContentView } from './VersionContentView';

export function VersionDetailScreen({ route }: ScreenProps<'VersionDetail'>): ReactElement {
  const { t } = useTranslation();
  const { version: versionNumber, ...documentKey } = route.params;
  const result = useVersion(documentKey, versionNumber);
  const document = useDocumentOrLocal(documentKey.groupId, documentKey.documentId).data;
  // A restore would queue behind the stale save, and replace its text when the user keeps it.
  const hasConflict = useConflict(documentKey) !== null;

  return (
    <Screen>
      <StackHeader title={t('editor.history.title')} />
      <QueryView result={result}>
        {(version) => (
          <>
            <ScreenScrollView>
              <ConflictNotice {...documentKey} />
              <AppText role="heading" variant="title">
                {version.title}
              </AppText>
              <VersionByline
                groupId={documentKey.groupId}
                version={version}
                isCurrent={versionNumber === document?.currentVersion}
                isPending={result.pendingIds.has(version.id)}
              />
              <VersionContentView documentKey={documentKey} version={version} />
            </ScreenScrollView>
            {document && versionNumber < document.currentVersion && !hasConflict && (
              <View className="px-4 py-3">
                <RestoreButton document={document} version={version} />
              </View>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
