import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { titleSchema } from '~/api/model/fields';
import type { StudyUnit } from '~/api/model/study';
import { ActionSheet } from '~/components/ui/ActionSheet';
import { TextPromptSheet } from '~/components/ui/TextPromptSheet';
import { useIsAdmin } from '~/hooks/useGroups';
import { useIsOnline } from '~/hooks/useRuntime';
import { useSession } from '~/hooks/useSession';
import { useStudyActions } from '~/hooks/useStudyActions';

interface UnitActionSheetProps {
  groupId: string;
  /** `null` hides the sheet. */
  unit: StudyUnit | null;
  onDelete: (unit: StudyUnit) => void;
  onClose: () => void;
}

export function UnitActionSheet({
  groupId,
  unit,
  onDelete,
  onClose,
}: UnitActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isAdmin = useIsAdmin(groupId);
  const isOnline = useIsOnline();
  const { renameUnit } = useStudyActions(groupId);
  const [renamedUnit, setRenamedUnit] = useState<StudyUnit | null>(null);

  function getDisabledReason(): string | undefined {
    if (unit?.createdBy === userId) {
      return undefined;
    }
    if (!isAdmin) {
      return t('progress.creatorOnly');
    }
    return isOnline ? undefined : t('common.needsNetwork');
  }
  const disabledReason = getDisabledReason();
  const availability = { disabled: disabledReason !== undefined, description: disabledReason };

  return (
    <>
      <ActionSheet
        isVisible={unit !== null}
        title={unit?.title}
        actions={[
          {
            ...availability,
            label: t('progress.rename.title'),
            icon: 'pencil',
            onPress: () => setRenamedUnit(unit),
          },
          {
            ...availability,
            label: t('common.delete'),
            icon: 'trash',
            tone: 'danger',
            onPress: () => unit && onDelete(unit),
          },
        ]}
        onClose={onClose}
      />
      <TextPromptSheet
        isVisible={renamedUnit !== null}
        title={t('progress.rename.title')}
        label={t('progress.rename.label')}
        initialValue={renamedUnit?.title}
        schema={titleSchema}
        onSubmit={(title) => renamedUnit && renameUnit(renamedUnit, title)}
        onClose={() => setRenamedUnit(null)}
      />
    </>
  );
}
