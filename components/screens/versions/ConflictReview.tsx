import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Conflict, keepOwnVersion } from '~/api/service/queuedVersions';
import { QueryView } from '~/components/shared/QueryView';
import { useToastAction } from '~/components/shared/useToastAction';
import { AppText } from '~/components/ui/AppText';
import { Button } from '~/components/ui/Button';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { ListSkeleton } from '~/components/ui/ListSkeleton';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useIsLargeText } from '~/components/ui/theme/useIsLargeText';
import { useConfirm } from '~/components/ui/useConfirm';
import { useSession } from '~/hooks/useSession';
import { useConflictingVersion } from '~/hooks/useVersions';

import { ContentDiff, DiffLegend } from './ContentDiff';
import { VersionByline } from './VersionByline';

interface ConflictReviewProps {
  conflict: Conflict;
  onResolved: () => void;
}

/** Shows both sides' changes to their common base, and lets the user keep or discard their own. */
export function ConflictReview({ conflict, onResolved }: ConflictReviewProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const confirm = useConfirm();
  const isLargeText = useIsLargeText();
  const result = useConflictingVersion(conflict);
  const { groupId, base } = conflict.staleEntry.payload;

  const keepAction = useToastAction(async () => {
    if (result.data) {
      await keepOwnVersion(outbox, conflict, result.data);
      onResolved();
    }
  });
  const discardAction = useToastAction(async () => {
    const isConfirmed = await confirm({
      title: t('editor.conflict.discardTitle'),
      message: t('editor.conflict.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.discardEntries(conflict.entryIds);
      onResolved();
    }
  });

  const buttons = (
    <>
      <Button
        label={t('editor.conflict.keep')}
        disabled={!result.data}
        isLoading={keepAction.isRunning}
        onPress={keepAction.runAction}
      />
      <Button
        variant="danger"
        label={t('editor.conflict.discard')}
        onPress={discardAction.runAction}
      />
    </>
  );

  return (
    <>
      <ScreenScrollView>
        <View className="gap-1 px-1 pb-1">
          <AppText role="heading" variant="header" weight="semibold">
            {t('editor.conflict.heading')}
          </AppText>
          <AppText color="muted">{t('editor.conflict.description')}</AppText>
        </View>
        <SectionHeader title={t('editor.conflict.theirs')} trailing={<DiffLegend />} />
        {result.data === null ? (
          <InlineNotice tone="error" message={t('editor.deleted')} />
        ) : (
          <QueryView result={result} skeleton={<ListSkeleton rowCount={2} />}>
            {(version) => (
              <>
                <VersionByline groupId={groupId} version={version} />
                <ContentDiff oldContent={base} newContent={version} />
              </>
            )}
          </QueryView>
        )}
        <SectionHeader title={t('editor.conflict.mine')} />
        <ContentDiff oldContent={base} newContent={conflict.newestEntry.payload} />
        {/* Two large buttons in a footer would leave little room for the changes. */}
        {isLargeText && buttons}
      </ScreenScrollView>
      {!isLargeText && <View className="gap-2 px-4 py-3">{buttons}</View>}
    </>
  );
}
