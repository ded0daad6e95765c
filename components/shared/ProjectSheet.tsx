import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '~/components/ui/OptionSheet';
import { useProjects } from '~/hooks/useClassification';

import { ClassificationLink } from './ClassificationLink';
import { createProjectOptions } from './createProjectOptions';

interface ProjectSheetProps {
  groupId: string;
  isVisible: boolean;
  value: string | null;
  /** The label of the `null` option. */
  nullLabel: string;
  onSelect: (projectId: string | null) => void;
  onClose: () => void;
}

export function ProjectSheet({
  groupId,
  nullLabel,
  ...sheetProps
}: ProjectSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: projects = [] } = useProjects(groupId);

  return (
    <OptionSheet
      title={t('documents.filter.project')}
      options={createProjectOptions(projects, nullLabel)}
      footer={<ClassificationLink groupId={groupId} onCloseSheet={sheetProps.onClose} />}
      {...sheetProps}
    />
  );
}
