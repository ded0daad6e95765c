import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { documentDraftSchema, getCurrentContent } from '~/api/model/version';
import { getDocumentDraftKey } from '~/api/service/drafts';
import { QueryView } from '~/components/shared/QueryView';
import { Screen } from '~/components/ui/Screen';
import { ScreenHeader } from '~/components/ui/ScreenHeader';
import { StateView } from '~/components/ui/StateView';
import { useDocumentOrLocal } from '~/hooks/useDocumentOrLocal';
import { useLastPresentValue } from '~/hooks/useLastPresentValue';
import { useStoredValue } from '~/hooks/useStoredValue';
import { useConflict, useVersionWriter } from '~/hooks/useVersions';
import type { ScreenProps } from '~/navigation/routes';

import { Editor } from './Editor';

export function EditDocumentScreen({
  route: { params: documentKey },
  navigation,
}: ScreenProps<'EditDocument'>): ReactElement {
  const { t } = useTranslation();
  const result = useDocumentOrLocal(documentKey.groupId, documentKey.documentId);
  const draftKey = getDocumentDraftKey(documentKey);
  const draft = useStoredValue(draftKey, documentDraftSchema).value;
  const { saveVersion } = useVersionWriter();

  // An edit that starts during a conflict lacks the stale save's text, and would replace it.
  const hasConflict = useConflict(documentKey) !== null;
  const [opensWithConflict] = useState(hasConflict);
  const isBlockedByConflict = opensWithConflict && hasConflict;
  // An open editor keeps its document when a conflict arises or the document is deleted.
  const document = useLastPresentValue(hasConflict ? null : result.data);

  if (document && document.currentVersion > 0 && draft !== undefined && !isBlockedByConflict) {
    return (
      <Editor
        headerTitle={t('editor.editTitle')}
        current={getCurrentContent(document)}
        draftKey={draftKey}
        initialDraft={draft}
        isDocumentDeleted={result.data === null}
        onSave={(content, base) =>
          saveVersion({ ...documentKey, ...content, base, restoredFromVersion: null })
        }
        onSaved={() => navigation.goBack()}
      />
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={t('editor.editTitle')}
        backIcon="close"
        onBack={() => navigation.goBack()}
      />
      {isBlockedByConflict ? (
        <StateView
          illustration="documents"
          title={t('editor.conflict.heading')}
          description={t('editor.conflict.blocksEditing')}
          primaryAction={{
            label: t('editor.conflict.review'),
            onPress: () => navigation.navigate('ResolveConflict', documentKey),
          }}
        />
      ) : (
        <QueryView result={result}>
          {({ currentVersion }) =>
            currentVersion === 0 && (
              <StateView
                illustration="microphone"
                title={t('editor.notReady.title')}
                description={t('editor.notReady.description')}
              />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
