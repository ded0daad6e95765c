import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INVITE_CODE_LENGTH, inviteCodeSchema, joinGroupCallable } from '~/api/model/group';
import { FormIntroduction } from '~/components/shared/FormIntroduction';
import { NetworkRequiredNotice } from '~/components/shared/NetworkRequiredNotice';
import { CodeInput } from '~/components/ui/CodeInput';
import { FormScreen } from '~/components/ui/FormScreen';
import { useAction } from '~/hooks/useAction';
import { useCallable } from '~/hooks/useCallable';
import { useIsOnline } from '~/hooks/useRuntime';
import type { ScreenProps } from '~/navigation/routes';

/** An invite link only fills in the code, because joining shows the user's name to the group. */
export function JoinGroupScreen({ navigation, route }: ScreenProps<'JoinGroup'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const joinGroup = useCallable(joinGroupCallable);
  const [typedCode, setTypedCode] = useState<string>();
  const inviteCode = typedCode ?? inviteCodeSchema.safeParse(route.params?.inviteCode).data ?? '';
  const isComplete = inviteCode.length === INVITE_CODE_LENGTH;

  const joinAction = useAction(async () => {
    navigation.replace('GroupHome', await joinGroup({ inviteCode }));
  });
  const errorMessage =
    joinAction.error?.code === 'limit-exceeded' ? t('groups.join.full') : joinAction.errorMessage;

  return (
    <FormScreen
      title={t('groups.join.header')}
      onClose={() => navigation.goBack()}
      submitLabel={t('groups.join.submit')}
      onSubmit={joinAction.runAction}
      isSubmitting={joinAction.isRunning}
      isSubmitDisabled={!isOnline || !isComplete}>
      <NetworkRequiredNotice />
      <FormIntroduction
        title={t('groups.join.heading')}
        description={t('groups.join.description')}
      />
      <CodeInput
        label={t('groups.join.label')}
        format="alphanumeric"
        cellCount={INVITE_CODE_LENGTH}
        value={inviteCode}
        onChangeText={setTypedCode}
        errorMessage={isComplete ? errorMessage : undefined}
        autoFocus={!isComplete}
      />
    </FormScreen>
  );
}
