import { min } from 'date-fns';
import { type ReactElement, useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RecordingOptions } from '~/api/model/recording';
import { importDetailsSchema } from '~/api/model/transcriptImport';
import { DateTimeField } from '~/components/shared/DateTimeField';
import { NetworkRequiredNotice } from '~/components/shared/NetworkRequiredNotice';
import { RecordingOptionsFields } from '~/components/shared/RecordingOptionsFields';
import { useDiscardGuard } from '~/components/shared/useDiscardGuard';
import { AppText } from '~/components/ui/AppText';
import { FormScreen } from '~/components/ui/FormScreen';
import { FormTextField } from '~/components/ui/FormTextField';
import { useRecordingOptions } from '~/hooks/useRecordingOptions';
import { useIsOnline } from '~/hooks/useRuntime';
import { useValidatedForm } from '~/hooks/useValidatedForm';
import type { ScreenProps } from '~/navigation/routes';

import { FileCard } from './FileCard';
import { ImportIntroduction } from './ImportIntroduction';
import { SupportedFormats } from './SupportedFormats';
import { useImportFile } from './useImportFile';
import { useSubmitImport } from './useSubmitImport';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { options: rememberedOptions } = useRecordingOptions(groupId);
  const [changedOptions, setChangedOptions] = useState<RecordingOptions>();
  const options = changedOptions ?? rememberedOptions;

  const { selection, pickAction } = useImportFile();
  const submitImport = useSubmitImport(groupId, selection, options);
  const { form, submitProps } = useValidatedForm({
    schema: importDetailsSchema,
    defaultValues: { title: '', startedAt: new Date() },
    async onSubmit(details) {
      const documentId = await submitImport(details);
      disableGuard();
      navigation.replace('DocumentDetail', { groupId, documentId });
    },
  });
  const { disableGuard } = useDiscardGuard(Boolean(form.formState.dirtyFields.title));
  const { field: dateField, fieldState: dateState } = useController({
    control: form.control,
    name: 'startedAt',
  });
  const kind = selection?.result?.kind;
  const modifiedAt = selection?.file.modifiedAt;

  useEffect(() => {
    if (modifiedAt && !form.getFieldState('startedAt').isDirty) {
      form.resetField('startedAt', { defaultValue: min([modifiedAt, new Date()]) });
    }
  }, [form, modifiedAt]);

  if (!selection || kind === undefined || kind === 'rejection') {
    return (
      <FormScreen
        // Another file remounts the screen, which scrolls its rejection into view.
        key={selection?.documentId}
        title={t('transfer.import.title')}
        onClose={() => navigation.goBack()}
        submitLabel={t(selection ? 'transfer.import.chooseAnother' : 'transfer.import.choose')}
        onSubmit={pickAction.runAction}
        isSubmitting={pickAction.isRunning}
        errorMessage={pickAction.errorMessage}>
        {selection ? <FileCard selection={selection} /> : <ImportIntroduction />}
        <SupportedFormats />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      title={t('transfer.import.title')}
      onClose={() => navigation.goBack()}
      submitLabel={t('transfer.import.submit')}
      isSubmitDisabled={kind === 'transcript' && !isOnline}
      {...submitProps}
      errorMessage={pickAction.errorMessage ?? submitProps.errorMessage}>
      {kind === 'transcript' && <NetworkRequiredNotice />}
      <FileCard
        selection={selection}
        onReplace={submitProps.isSubmitting ? undefined : pickAction.runAction}
      />
      <FormTextField
        control={form.control}
        name="title"
        label={t('transfer.import.titleLabel')}
        hint={t('transfer.import.titleHint')}
        returnKeyType="done"
      />
      <DateTimeField
        label={t('transfer.import.dateLabel')}
        value={dateField.value}
        onChange={dateField.onChange}
        errorMessage={dateState.error?.message}
      />
      <AppText variant="caption" color="muted" className="-mt-1.5 px-1">
        {t('transfer.import.dateHint')}
      </AppText>
      <RecordingOptionsFields groupId={groupId} options={options} onChange={setChangedOptions} />
    </FormScreen>
  );
}
