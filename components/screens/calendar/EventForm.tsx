import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type CalendarEvent, eventInputSchema } from '~/api/model/event';
import { DateTimeField } from '~/components/shared/DateTimeField';
import { useDiscardGuard } from '~/components/shared/useDiscardGuard';
import { FormScreen } from '~/components/ui/FormScreen';
import { FormTextField } from '~/components/ui/FormTextField';
import { useValidatedForm } from '~/hooks/useValidatedForm';
import { getShiftedEnd } from '~/lib/calendar/eventTimes';

interface EventFormProps {
  title: string;
  initialEvent: CalendarEvent;
  onSave: (event: CalendarEvent) => Promise<void>;
}

export function EventForm({ title, initialEvent, onSave }: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, submitProps } = useValidatedForm({
    schema: eventInputSchema,
    defaultValues: { ...initialEvent, note: initialEvent.note ?? '' },
    async onSubmit(input) {
      await onSave({ ...initialEvent, ...input });
      disableGuard();
      navigation.goBack();
    },
  });
  const { control } = form;
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);
  const start = useController({ control, name: 'startAt' });
  const end = useController({ control, name: 'endAt' });

  function setEnd(endAt: Date): void {
    form.setValue('endAt', endAt, { shouldDirty: true, shouldValidate: true });
  }

  function setStart(startAt: Date): void {
    const endAt = getShiftedEnd(form.getValues(), startAt);
    form.setValue('startAt', startAt, { shouldDirty: true });
    setEnd(endAt);
  }

  return (
    <FormScreen
      title={title}
      onClose={() => navigation.goBack()}
      submitLabel={t('common.save')}
      {...submitProps}>
      <FormTextField
        control={control}
        name="title"
        label={t('calendar.form.title')}
        placeholder={t('calendar.form.titlePlaceholder')}
        returnKeyType="done"
        autoFocus={initialEvent.title === ''}
      />
      <DateTimeField
        label={t('calendar.form.start')}
        value={start.field.value}
        onChange={setStart}
      />
      <DateTimeField
        label={t('calendar.form.end')}
        value={end.field.value}
        onChange={setEnd}
        errorMessage={end.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('calendar.form.note')}
        placeholder={t('calendar.form.notePlaceholder')}
        multiline
      />
    </FormScreen>
  );
}
