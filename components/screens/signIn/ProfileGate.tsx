import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '~/components/shared/QueryView';
import { useToastAction } from '~/components/shared/useToastAction';
import { Screen } from '~/components/ui/Screen';
import { ScreenHeader } from '~/components/ui/ScreenHeader';
import { StateView } from '~/components/ui/StateView';
import { useProfile } from '~/hooks/useProfile';
import { useSignOut } from '~/hooks/useSignOut';

import { DisplayNameScreen } from './DisplayNameScreen';

/** Draws `children` once the signed-in user has a profile with a display name. */
export function ProfileGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const signOutAction = useToastAction(useSignOut().signOut);

  if (profile.data) {
    return profile.data.displayName === null ? <DisplayNameScreen /> : children;
  }
  return (
    <Screen>
      <ScreenHeader />
      {profile.data === null ? (
        <StateView
          illustration="unavailable"
          title={t('signIn.deleted.title')}
          description={t('signIn.deleted.description')}
          primaryAction={{ label: t('signIn.deleted.action'), onPress: signOutAction.runAction }}
        />
      ) : (
        <QueryView result={profile}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
