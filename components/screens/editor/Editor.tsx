import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { titleSchema } from '~/api/model/fields';
import type { DocumentContent, VersionContent } from '~/api/model/version';
import { useCopyText } from '~/components/shared/useCopyText';
import { useToastAction } from '~/components/shared/useToastAction';
import { ActionSheet } from '~/components/ui/ActionSheet';
import { Button } from '~/components/ui/Button';
import { InlineNotice } from '~/components/ui/InlineNotice';
import { Screen } from '~/components/ui/Screen';
import { ScreenHeader } from '~/components/ui/ScreenHeader';
import { useConfirmDiscard } from '~/components/ui/useConfirmDiscard';
import { useToast } from '~/components/ui/useToast';
import { useAction } from '~/hooks/useAction';
import { type EditorOptions, useDocumentEditor } from '~/hooks/useDocumentEditor';
import { useValidator } from '~/hooks/useValidatedForm';
import { formatPlainContent, getExcessLength } from '~/lib/editor/content';

import { EditorForm } from './EditorForm';

interface EditorProps extends EditorOptions {
  headerTitle: string;
  isDocumentDeleted?: boolean;
  onSave: (content: DocumentContent, base: VersionContent) => Promise<void>;
  /** Leaves the screen. */
  onSaved: () => void;
}

/** The screen that edits a new or an existing document. Leaving without a save keeps a draft. */
export function Editor({
  headerTitle,
  isDocumentDeleted = false,
  onSave,
  onSaved,
  ...editorOptions
}: EditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const copyText = useCopyText();
  const confirmDiscard = useConfirmDiscard();
  const validateTitle = useValidator(titleSchema);
  const editor = useDocumentEditor(editorOptions);
  const { content, base, hasChanges } = editor;
  const titleErrorMessage =
    content.title === '' ? t('editor.titleRequired') : validateTitle(content.title);
  const titleRef = useRef<TextInput>(null);
  const isDraftRemovedRef = useRef(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isCloseSheetVisible, setIsCloseSheetVisible] = useState(false);

  async function leaveWithoutDraft(leaveScreen: () => void): Promise<void> {
    isDraftRemovedRef.current = true;
    await editor.removeDraft();
    leaveScreen();
  }

  const saveAction = useAction(async () => {
    setIsSubmitted(true);
    if (titleErrorMessage) {
      titleRef.current?.focus();
    } else if (getExcessLength(content.body) === 0) {
      await onSave(content, base);
      await leaveWithoutDraft(onSaved);
    }
  });
  const closeAction = useToastAction(() => leaveWithoutDraft(() => navigation.goBack()));
  const discardAction = useToastAction(async () => {
    if (await confirmDiscard()) {
      editor.discardChanges();
    }
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (hasChanges && !isDraftRemovedRef.current) {
          showToast({ message: t('editor.draft.kept') });
        }
      }),
    [navigation, hasChanges, showToast, t]
  );

  const excessLength = isSubmitted ? getExcessLength(content.body) : 0;
  const errorMessage =
    excessLength > 0 ? t('editor.tooLong', { excessLength }) : saveAction.errorMessage;
  const hasNewerVersion = editor.isStale && base.version > 0 && !saveAction.isRunning;

  return (
    <Screen>
      <ScreenHeader
        title={headerTitle}
        backIcon="close"
        onBack={() => (hasChanges ? setIsCloseSheetVisible(true) : navigation.goBack())}
        right={
          <Button
            isCompact
            label={t('common.save')}
            disabled={!hasChanges || isDocumentDeleted}
            isLoading={saveAction.isRunning}
            onPress={saveAction.runAction}
            className="my-1 mr-2.5 min-w-16"
          />
        }
      />
      {errorMessage ? (
        <InlineNotice tone="error" message={errorMessage} className="mx-4 my-2" />
      ) : null}
      {isDocumentDeleted && (
        <InlineNotice
          tone="error"
          message={t('editor.deleted')}
          action={{
            label: t('editor.copyText'),
            onPress: () => copyText(formatPlainContent(content)),
          }}
          className="mx-4 my-2"
        />
      )}
      <EditorForm
        state={editor.state}
        updateState={editor.updateState}
        titleRef={titleRef}
        titleErrorMessage={isSubmitted ? titleErrorMessage : undefined}
        notices={
          <>
            {editor.isRestoredDraft && (
              <InlineNotice
                tone="info"
                message={t('editor.draft.restored')}
                action={{ label: t('editor.draft.discard'), onPress: discardAction.runAction }}
              />
            )}
            {hasNewerVersion && <InlineNotice tone="info" message={t('editor.stale')} />}
          </>
        }
      />
      <ActionSheet
        isVisible={isCloseSheetVisible}
        title={t('editor.draft.closeTitle')}
        actions={[
          {
            icon: 'bookmark',
            label: t('editor.draft.keep'),
            description: t(isDocumentDeleted ? 'editor.deleted' : 'editor.draft.keepDescription'),
            disabled: isDocumentDeleted,
            onPress: () => navigation.goBack(),
          },
          {
            icon: 'trash',
            tone: 'danger',
            label: t('editor.draft.discard'),
            description: t('editor.draft.discardDescription'),
            onPress: closeAction.runAction,
          },
        ]}
        onClose={() => setIsCloseSheetVisible(false)}
      />
    </Screen>
  );
}
