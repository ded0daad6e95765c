import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { pollInputSchema } from '~/api/model/poll';
import { DateTimeField } from '~/components/shared/DateTimeField';
import { useDiscardGuard } from '~/components/shared/useDiscardGuard';
import { AppText } from '~/components/ui/AppText';
import { FormScreen } from '~/components/ui/FormScreen';
import { FormTextField } from '~/components/ui/FormTextField';
import { ListCard } from '~/components/ui/ListCard';
import { SwitchRow } from '~/components/ui/SwitchRow';
import { useGeneratedId } from '~/hooks/useGeneratedId';
import { useNow } from '~/hooks/useNow';
import { usePollMutations } from '~/hooks/usePolls';
import { useValidatedForm } from '~/hooks/useValidatedForm';
import { getDefaultClosingTime } from '~/lib/board/polls';
import type { ScreenProps } from '~/navigation/routes';

import { OptionFields } from './OptionFields';

export function NewPollScreen({ route, navigation }: ScreenProps<'NewPoll'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const { createPoll } = usePollMutations();
  const pollId = useGeneratedId();
  const now = useNow();
  const { form, submitProps } = useValidatedForm({
    schema: pollInputSchema,
    defaultValues: {
      question: '',
      options: [{ label: '' }, { label: '' }],
      multi: false,
      closesAt: getDefaultClosingTime(now),
    },
    async onSubmit(input) {
      await createPoll({ groupId, pollId }, input);
      disableGuard();
      navigation.goBack();
    },
  });
  const { control } = form;
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);
  const multi = useController({ control, name: 'multi' });
  const closesAt = useController({ control, name: 'closesAt' });

  return (
    <FormScreen
      title={t('board.pollForm.header')}
      onClose={() => navigation.goBack()}
      submitLabel={t('board.pollForm.submit')}
      {...submitProps}>
      <FormTextField
        control={control}
        name="question"
        label={t('board.pollForm.question')}
        placeholder={t('board.pollForm.questionPlaceholder')}
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('options.0.label')}
      />
      <OptionFields form={form} />
      <ListCard>
        <SwitchRow
          icon="checkmark-done"
          title={t('board.pollForm.multi')}
          value={multi.field.value}
          onValueChange={multi.field.onChange}
        />
      </ListCard>
      <DateTimeField
        label={t('board.pollForm.closesAt')}
        value={closesAt.field.value}
        onChange={closesAt.field.onChange}
        errorMessage={closesAt.fieldState.error?.message}
      />
      <AppText variant="caption" color="muted" className="px-1">
        {t('board.pollForm.note')}
      </AppText>
    </FormScreen>
  );
}
