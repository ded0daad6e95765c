import { difference, xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { classifyDocumentCallable } from '~/api/model/classification';
import type { GroupDocument } from '~/api/model/document';
import { LIMITS } from '~/api/model/limits';
import { ClassificationLink } from '~/components/shared/ClassificationLink';
import { formatTagLabel } from '~/components/shared/formatTagLabel';
import { useToastAction } from '~/components/shared/useToastAction';
import { BottomSheet } from '~/components/ui/BottomSheet';
import { Button } from '~/components/ui/Button';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { OptionRow } from '~/components/ui/OptionRow';
import { useCallable } from '~/hooks/useCallable';
import { useTags } from '~/hooks/useClassification';

interface DocumentTagSheetProps {
  document: GroupDocument;
  isVisible: boolean;
  onClose: () => void;
}

interface TagDraft {
  /** The document's tags at the first change, so a tag that another member adds later is kept. */
  baseIds: string[];
  selectedIds: string[];
}

export function DocumentTagSheet({
  document: { groupId, id: documentId, tagIds },
  isVisible,
  onClose,
}: DocumentTagSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: tags = [] } = useTags(groupId);
  const classifyDocument = useCallable(classifyDocumentCallable);
  const [draft, setDraft] = useState<TagDraft | null>(null);
  const { baseIds, selectedIds } = draft ?? { baseIds: tagIds, selectedIds: tagIds };
  const hasTooManyTags = selectedIds.length > LIMITS.documentTagCount;

  const saveAction = useToastAction(async () => {
    const addedTagIds = difference(selectedIds, baseIds);
    const removedTagIds = difference(baseIds, selectedIds);
    await classifyDocument({
      groupId,
      documentId,
      change: { action: 'updateTags', addedTagIds, removedTagIds },
    });
    onClose();
  });

  const footer = (
    <>
      {hasTooManyTags && (
        <InlineNotice
          tone="error"
          message={t('validation.tooMany', { maximum: LIMITS.documentTagCount })}
        />
      )}
      {tags.length > 0 && (
        <Button
          label={t('common.save')}
          disabled={hasTooManyTags}
          isLoading={saveAction.isRunning}
          onPress={saveAction.runAction}
        />
      )}
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('classification.tag.title')}
      onClose={onClose}
      onDismissed={() => setDraft(null)}
      footer={footer}>
      <ListCard>
        {tags.map((tag) => (
          <OptionRow
            key={tag.id}
            role="checkbox"
            title={formatTagLabel(tag)}
            isSelected={selectedIds.includes(tag.id)}
            onPress={() => setDraft({ baseIds, selectedIds: xor(selectedIds, [tag.id]) })}
          />
        ))}
        {tags.length === 0 && <ListRow disabled title={t('classification.tag.empty')} />}
      </ListCard>
      <ClassificationLink groupId={groupId} onCloseSheet={onClose} />
    </BottomSheet>
  );
}
