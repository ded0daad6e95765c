import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCopyText } from '~/components/shared/useCopyText';
import { IconButton } from '~/components/ui/IconButton';
import { Screen } from '~/components/ui/Screen';
import { ScreenHeader } from '~/components/ui/ScreenHeader';
import { StateView } from '~/components/ui/StateView';
import { useLastPresentValue } from '~/hooks/useLastPresentValue';
import { useConflict } from '~/hooks/useVersions';
import { formatPlainContent } from '~/lib/editor/content';
import type { ScreenProps } from '~/navigation/routes';

import { ConflictReview } from './ConflictReview';

export function ResolveConflictScreen({
  route,
  navigation,
}: ScreenProps<'ResolveConflict'>): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  // A resolved conflict stays visible while the screen closes.
  const conflict = useLastPresentValue(useConflict(route.params));

  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('editor.conflict.title')}
        backIcon="close"
        onBack={closeScreen}
        right={
          conflict && (
            <IconButton
              icon="copy-outline"
              label={t('editor.copyText')}
              onPress={() => copyText(formatPlainContent(conflict.newestEntry.payload))}
            />
          )
        }
      />
      {conflict ? (
        <ConflictReview conflict={conflict} onResolved={closeScreen} />
      ) : (
        <StateView
          illustration="documents"
          title={t('editor.conflict.resolved')}
          primaryAction={{ label: t('sync.unavailable.goBack'), onPress: closeScreen }}
        />
      )}
    </Screen>
  );
}
