import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '~/api/model/signIn';
import { FormIntroduction } from '~/components/shared/FormIntroduction';
import { Button } from '~/components/ui/Button';
import { CodeInput } from '~/components/ui/CodeInput';
import { FormScreen } from '~/components/ui/FormScreen';
import { useToast } from '~/components/ui/useToast';
import { useAction } from '~/hooks/useAction';
import { useSignIn } from '~/hooks/useSignIn';
import type { SignInScreenProps } from '~/navigation/routes';

export function CodeScreen({ navigation, route }: SignInScreenProps<'Code'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const { requestCode, submitCode } = useSignIn();
  const [code, setCode] = useState('');
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;

  const verifyAction = useAction((enteredCode: string) => submitCode(email, enteredCode));
  const resendAction = useAction(async () => {
    await requestCode(email);
    setCode('');
    showToast({ message: t('signIn.code.resent') });
  });

  function updateCode(enteredCode: string): void {
    setCode(enteredCode);
    if (enteredCode !== code && enteredCode.length === SIGN_IN_CODE_LENGTH) {
      verifyAction.runAction(enteredCode);
    }
  }

  return (
    <FormScreen
      title={t('signIn.signIn')}
      closeIcon="chevron-back"
      onClose={() => navigation.goBack()}
      submitLabel={t('signIn.code.submit')}
      onSubmit={() => verifyAction.runAction(code)}
      isSubmitting={verifyAction.isRunning}
      isSubmitDisabled={!isComplete}
      errorMessage={resendAction.errorMessage}>
      <FormIntroduction
        title={t('signIn.code.title')}
        description={t('signIn.code.description', { email, minutes: SIGN_IN_CODE_TTL_MINUTES })}
      />
      <CodeInput
        label={t('signIn.code.label')}
        cellCount={SIGN_IN_CODE_LENGTH}
        value={code}
        onChangeText={updateCode}
        errorMessage={isComplete ? verifyAction.errorMessage : undefined}
        autoFocus
      />
      <Button
        variant="text"
        label={t('signIn.code.resend')}
        isLoading={resendAction.isRunning}
        onPress={resendAction.runAction}
      />
    </FormScreen>
  );
}
