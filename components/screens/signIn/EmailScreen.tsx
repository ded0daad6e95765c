import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { emailSchema } from '~/api/model/signIn';
import { FormIntroduction } from '~/components/shared/FormIntroduction';
import { FormScreen } from '~/components/ui/FormScreen';
import { FormTextField } from '~/components/ui/FormTextField';
import { useSignIn } from '~/hooks/useSignIn';
import { useValidatedForm } from '~/hooks/useValidatedForm';
import type { SignInScreenProps } from '~/navigation/routes';

const emailFormSchema = z.object({ email: emailSchema });

export function EmailScreen({ navigation }: SignInScreenProps<'Email'>): ReactElement {
  const { t } = useTranslation();
  const { requestCode } = useSignIn();
  const { form, submitProps } = useValidatedForm({
    schema: emailFormSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await requestCode(email);
      navigation.navigate('Code', { email });
    },
  });

  return (
    <FormScreen
      title={t('signIn.signIn')}
      closeIcon="chevron-back"
      onClose={() => navigation.goBack()}
      submitLabel={t('signIn.email.submit')}
      {...submitProps}>
      <FormIntroduction
        title={t('signIn.email.title')}
        description={t('signIn.email.description')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email.label')}
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submitProps.onSubmit}
      />
    </FormScreen>
  );
}
