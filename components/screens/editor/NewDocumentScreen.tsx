import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { documentDraftSchema } from '~/api/model/version';
import { getTemplateDraftKey } from '~/api/service/drafts';
import { Screen } from '~/components/ui/Screen';
import { ScreenHeader } from '~/components/ui/ScreenHeader';
import { useGeneratedId } from '~/hooks/useGeneratedId';
import { useLanguage } from '~/hooks/useRuntime';
import { useStoredValue } from '~/hooks/useStoredValue';
import { useVersionWriter } from '~/hooks/useVersions';
import { createTemplateContent } from '~/lib/editor/content';
import type { ScreenProps } from '~/navigation/routes';

import { Editor } from './Editor';

export function NewDocumentScreen({ route, navigation }: ScreenProps<'NewDocument'>): ReactElement {
  const { t } = useTranslation();
  const { groupId, template } = route.params;
  const language = useLanguage();
  const documentKey = { groupId, documentId: useGeneratedId() };
  const draftKey = getTemplateDraftKey(groupId, template);
  const draft = useStoredValue(draftKey, documentDraftSchema).value;
  const { createDocument } = useVersionWriter();
  const headerTitle = t(`common.templates.${template}`);

  if (draft === undefined) {
    return (
      <Screen>
        <ScreenHeader title={headerTitle} backIcon="close" onBack={() => navigation.goBack()} />
      </Screen>
    );
  }
  return (
    <Editor
      headerTitle={headerTitle}
      current={createTemplateContent(template, language)}
      draftKey={draftKey}
      initialDraft={draft}
      onSave={(content) => createDocument({ ...documentKey, ...content, template })}
      onSaved={() => navigation.replace('DocumentDetail', documentKey)}
    />
  );
}
