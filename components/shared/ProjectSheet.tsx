import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorDot } from '~/components/ui/ColorDot';
import { OptionSheet } from '~/components/ui/OptionSheet';
import { getCategoryColor } from '~/components/ui/theme/tokens';
import { useProjects } from '~/hooks/useClassification';

import { ClassificationLink } from './ClassificationLink';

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
      options={[
        { value: null, label: nullLabel },
        ...projects.map(({ id, name }) => ({
          value: id,
          label: name,
          leading: <ColorDot color={getCategoryColor(id)} />,
        })),
      ]}
      footer={<ClassificationLink groupId={groupId} onCloseSheet={sheetProps.onClose} />}
      {...sheetProps}
    />
  );
}
