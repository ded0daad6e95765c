import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { templateSchema } from '~/api/model/template';
import { TEMPLATE_ICONS } from '~/components/shared/templateIcons';
import { ActionSheet } from '~/components/ui/ActionSheet';

export type NewDocumentStep = 'source' | 'template';

interface NewDocumentSheetsProps {
  groupId: string;
  /** `null` hides both sheets. */
  step: NewDocumentStep | null;
  onStepChange: (step: NewDocumentStep | null) => void;
  onRecord: () => void;
}

export function NewDocumentSheets({
  groupId,
  step,
  onStepChange,
  onRecord,
}: NewDocumentSheetsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <ActionSheet
        isVisible={step === 'source'}
        title={t('documents.add.title')}
        actions={[
          {
            icon: 'mic',
            label: t('documents.add.record'),
            description: t('documents.add.recordDescription'),
            onPress: onRecord,
          },
          {
            icon: 'create',
            label: t('documents.add.template'),
            description: t('documents.add.templateDescription'),
            onPress: () => onStepChange('template'),
          },
          {
            icon: 'folder-open',
            label: t('documents.add.import'),
            description: t('documents.add.importDescription'),
            onPress: () => navigation.navigate('Import', { groupId }),
          },
        ]}
        onClose={() => onStepChange(null)}
      />
      <ActionSheet
        isVisible={step === 'template'}
        title={t('documents.add.chooseTemplate')}
        actions={templateSchema.options.map((template) => ({
          icon: TEMPLATE_ICONS[template],
          label: t(`common.templates.${template}`),
          description: t(`record.templateDescriptions.${template}`),
          onPress: () => navigation.navigate('NewDocument', { groupId, template }),
        }))}
        onClose={() => onStepChange(null)}
      />
    </>
  );
}
