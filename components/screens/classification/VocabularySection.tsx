import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { splitTerms, termListSchema } from '~/api/model/classification';
import { useToastAction } from '~/components/shared/useToastAction';
import { Chip } from '~/components/ui/Chip';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { TextPromptSheet } from '~/components/ui/TextPromptSheet';
import { useToast } from '~/components/ui/useToast';

import { SectionIntroduction } from './SectionIntroduction';
import { useUpdateClassification } from './useUpdateClassification';

const EMPTY_CHANGE = { action: 'updateVocabulary' as const, addedTerms: [], removedTerms: [] };

function RemovableTerm({ groupId, term }: { groupId: string; term: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const updateClassification = useUpdateClassification(groupId);
  const restoreAction = useToastAction(() =>
    updateClassification({ ...EMPTY_CHANGE, addedTerms: [term] })
  );
  const removeAction = useToastAction(async () => {
    await updateClassification({ ...EMPTY_CHANGE, removedTerms: [term] });
    showToast({
      message: t('classification.vocabulary.removed', { term }),
      action: { label: t('classification.vocabulary.undo'), onPress: restoreAction.runAction },
    });
  });

  return (
    <Chip
      label={term}
      aria-label={t('classification.deleteLabel', { name: term })}
      trailingIcon="close"
      disabled={removeAction.isRunning}
      onPress={removeAction.runAction}
    />
  );
}

interface VocabularySectionProps {
  groupId: string;
  terms: string[];
  canEdit: boolean;
}

export function VocabularySection({
  groupId,
  terms,
  canEdit,
}: VocabularySectionProps): ReactElement {
  const { t } = useTranslation();
  const updateClassification = useUpdateClassification(groupId);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <>
      <SectionIntroduction
        title={t('classification.vocabulary.title')}
        description={t('classification.vocabulary.description')}
      />
      <ListCard>
        {terms.length > 0 && (
          <View
            className={
              canEdit ? 'flex-row flex-wrap gap-x-2 py-2' : 'flex-row flex-wrap gap-2 py-3.5'
            }>
            {terms.map((term) =>
              canEdit ? (
                <RemovableTerm key={term} groupId={groupId} term={term} />
              ) : (
                <Chip key={term} label={term} />
              )
            )}
          </View>
        )}
        {canEdit && (
          <ListRow
            icon="add-circle"
            title={t('classification.vocabulary.add')}
            trailing={null}
            onPress={() => setIsAdding(true)}
          />
        )}
        {!canEdit && terms.length === 0 && (
          <ListRow disabled title={t('classification.vocabulary.empty')} />
        )}
      </ListCard>
      <TextPromptSheet
        isVisible={isAdding}
        title={t('classification.vocabulary.add')}
        label={t('classification.vocabulary.label')}
        placeholder={t('classification.vocabulary.placeholder')}
        hint={t('classification.vocabulary.hint')}
        schema={termListSchema}
        onSubmit={(text) => updateClassification({ ...EMPTY_CHANGE, addedTerms: splitTerms(text) })}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}
