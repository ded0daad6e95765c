import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '~/components/shared/QueryView';
import { StackHeader } from '~/components/shared/StackHeader';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { Screen } from '~/components/ui/Screen';
import { ScreenScrollView } from '~/components/ui/ScreenScrollView';
import { useProjects, useTags } from '~/hooks/useClassification';
import { useGroup, useIsAdmin } from '~/hooks/useGroups';
import { useIsOnline } from '~/hooks/useRuntime';
import type { ScreenProps } from '~/navigation/routes';

import { CategorySection } from './CategorySection';
import { VocabularySection } from './VocabularySection';

export function ClassificationScreen({ route }: ScreenProps<'Classification'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const isAdmin = useIsAdmin(groupId);
  const isOnline = useIsOnline();
  const { data: group, error: groupError } = useGroup(groupId);
  const { data: projects, error: projectsError } = useProjects(groupId);
  const { data: tags, error: tagsError } = useTags(groupId);
  const result = {
    data: group && projects && tags && { terms: group.customVocabulary, projects, tags },
    error: groupError ?? projectsError ?? tagsError,
  };
  const canEdit = isAdmin && isOnline;

  return (
    <Screen>
      <StackHeader title={t('classification.title')} />
      <QueryView result={result}>
        {(data) => (
          <ScreenScrollView>
            {!canEdit && (
              <InlineNotice
                tone="info"
                message={t(isAdmin ? 'classification.offline' : 'classification.readOnly')}
              />
            )}
            <CategorySection
              groupId={groupId}
              kind="project"
              categories={data.projects}
              canEdit={canEdit}
            />
            <CategorySection
              groupId={groupId}
              kind="tag"
              categories={data.tags.map(({ id, label }) => ({ id, name: label }))}
              canEdit={canEdit}
            />
            <VocabularySection groupId={groupId} terms={data.terms} canEdit={canEdit} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
