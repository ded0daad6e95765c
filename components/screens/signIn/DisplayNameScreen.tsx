import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { displayNameSchema } from '~/api/model/user';
import { FormIntroduction } from '~/components/shared/FormIntroduction';
import { FormScreen } from '~/components/ui/FormScreen';
import { FormTextField } from '~/components/ui/FormTextField';
import { useUpdateProfile } from '~/hooks/useProfile';
import { useValidatedForm } from '~/hooks/useValidatedForm';

const nameFormSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, submitProps } = useValidatedForm({
    schema: nameFormSchema,
    defaultValues: { displayName: '' },
    onSubmit: useUpdateProfile(),
  });

  return (
    <FormScreen
      title={t('signIn.name.header')}
      submitLabel={t('signIn.name.submit')}
      {...submitProps}>
      <FormIntroduction title={t('signIn.name.title')} description={t('signIn.name.description')} />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('signIn.name.label')}
        autoComplete="name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitProps.onSubmit}
      />
    </FormScreen>
  );
}
