import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GroupDocument } from '~/api/model/document';
import { formatTagLabel } from '~/components/shared/formatTagLabel';
import { AppText } from '~/components/ui/AppText';
import { Chip } from '~/components/ui/Chip';
import { Icon } from '~/components/ui/Icon';
import { getCategoryColor } from '~/components/ui/theme/tokens';
import { useDocumentClassification } from '~/hooks/useClassification';
import type { TaskTally } from '~/lib/documents/countTasksByDocument';

const MAX_VISIBLE_TAG_COUNT = 2;

interface DocumentCardFooterProps {
  document: GroupDocument;
  taskTally: TaskTally | undefined;
}

export function DocumentCardFooter({
  document,
  taskTally,
}: DocumentCardFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { project, tags } = useDocumentClassification(document);
  if (!project && tags.length === 0 && !taskTally) {
    return null;
  }
  const hiddenTagCount = tags.length - MAX_VISIBLE_TAG_COUNT;

  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      {project && <Chip label={project.name} dotColor={getCategoryColor(project.id)} />}
      {tags.slice(0, MAX_VISIBLE_TAG_COUNT).map((tag) => (
        <Chip key={tag.id} label={formatTagLabel(tag)} />
      ))}
      {hiddenTagCount > 0 && (
        <AppText variant="caption" color="muted">{`+${hiddenTagCount}`}</AppText>
      )}
      {taskTally && (
        <View
          role="img"
          aria-label={t('documents.taskTally', { ...taskTally })}
          className="ml-auto flex-row items-center gap-1">
          <Icon name="checkbox-outline" size={15} color="muted" />
          <AppText
            variant="caption"
            color="muted">{`${taskTally.doneCount}/${taskTally.taskCount}`}</AppText>
        </View>
      )}
    </View>
  );
}
