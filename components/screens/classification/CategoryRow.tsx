import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CategoryKind } from '~/api/model/classification';
import { formatTagLabel } from '~/components/shared/formatTagLabel';
import { useToastAction } from '~/components/shared/useToastAction';
import { ColorDot } from '~/components/ui/ColorDot';
import { Icon } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { ListRow } from '~/components/ui/ListRow';
import { Spinner } from '~/components/ui/Spinner';
import { getCategoryColor } from '~/components/ui/theme/tokens';
import { useConfirmDeletion } from '~/components/ui/useConfirmDeletion';

import { useUpdateClassification } from './useUpdateClassification';

export interface Category {
  id: string;
  name: string;
}

interface CategoryRowProps {
  groupId: string;
  kind: CategoryKind;
  category: Category;
  canEdit: boolean;
  onRename: () => void;
}

export function CategoryRow({
  groupId,
  kind,
  category: { id, name },
  canEdit,
  onRename,
}: CategoryRowProps): ReactElement {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const deleteAction = useToastAction(useUpdateClassification(groupId));
  const contentProps =
    kind === 'project'
      ? { title: name, leading: <ColorDot color={getCategoryColor(id)} /> }
      : { title: formatTagLabel({ label: name }) };

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmDeletion({
      title: t(`classification.${kind}.deleteTitle`, { name }),
      message: t(`classification.${kind}.deleteMessage`),
    });
    if (isConfirmed) {
      deleteAction.runAction({ action: 'delete', kind, id });
    }
  }

  if (!canEdit) {
    return <ListRow {...contentProps} />;
  }
  if (deleteAction.isRunning) {
    return <ListRow {...contentProps} trailing={<Spinner />} />;
  }
  return (
    <ListRow
      {...contentProps}
      aria-label={t('classification.renameLabel', { name })}
      onPress={onRename}
      trailing={<Icon name="pencil" size={17} color="muted" />}
      control={
        <IconButton
          icon="trash-outline"
          iconSize={19}
          color="muted"
          label={t('classification.deleteLabel', { name })}
          onPress={() => void requestDeletion()}
          className="-mr-3"
        />
      }
    />
  );
}
