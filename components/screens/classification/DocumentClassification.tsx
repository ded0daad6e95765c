import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { classifyDocumentCallable } from '~/api/model/classification';
import type { GroupDocument } from '~/api/model/document';
import { formatTagLabel } from '~/components/shared/formatTagLabel';
import { ProjectSheet } from '~/components/shared/ProjectSheet';
import { useToastAction } from '~/components/shared/useToastAction';
import { Card } from '~/components/ui/Card';
import { Chip } from '~/components/ui/Chip';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { getCategoryColor } from '~/components/ui/theme/tokens';
import { useToast } from '~/components/ui/useToast';
import { useCallable } from '~/hooks/useCallable';
import { useDocumentClassification } from '~/hooks/useClassification';
import { useIsLocalOnly } from '~/hooks/useLocalRecordings';
import { useIsOnline } from '~/hooks/useRuntime';

import { DocumentTagSheet } from './DocumentTagSheet';

type SheetName = 'project' | 'tags';

/** The document's project and tags, which any member can change. */
export function DocumentClassification({
  document,
}: {
  document: GroupDocument;
}): ReactElement | null {
  const { groupId, id: documentId } = document;
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isLocalOnly = useIsLocalOnly(documentId);
  const { project, tags } = useDocumentClassification(document);
  const classifyDocument = useCallable(classifyDocumentCallable);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const setProjectAction = useToastAction((projectId: string | null) =>
    classifyDocument({ groupId, documentId, change: { action: 'setProject', projectId } })
  );
  const projectName = project?.name ?? t('classification.document.noProject');

  function openSheet(name: SheetName): void {
    if (isOnline) {
      setSheetName(name);
    } else {
      showToast({ message: t('common.needsNetwork') });
    }
  }

  if (isLocalOnly) {
    return null;
  }
  return (
    <View testID="document-classification" className="gap-3">
      <SectionHeader title={t('classification.document.title')} />
      <Card className="flex-row flex-wrap items-center gap-x-2 py-2.5">
        <Chip
          label={projectName}
          aria-label={t('classification.document.projectLabel', { name: projectName })}
          dotColor={project && getCategoryColor(project.id)}
          trailingIcon="chevron-down"
          disabled={setProjectAction.isRunning}
          onPress={() => openSheet('project')}
        />
        {tags.map((tag) => (
          <Chip key={tag.id} label={formatTagLabel(tag)} onPress={() => openSheet('tags')} />
        ))}
        <Chip
          icon={tags.length > 0 ? 'pencil' : 'add'}
          label={t(
            tags.length > 0 ? 'classification.document.editTags' : 'classification.document.addTags'
          )}
          onPress={() => openSheet('tags')}
        />
      </Card>
      <ProjectSheet
        groupId={groupId}
        isVisible={sheetName === 'project'}
        value={project?.id ?? null}
        nullLabel={t('classification.document.noProject')}
        onSelect={setProjectAction.runAction}
        onClose={() => setSheetName(null)}
      />
      <DocumentTagSheet
        document={document}
        isVisible={sheetName === 'tags'}
        onClose={() => setSheetName(null)}
      />
    </View>
  );
}
