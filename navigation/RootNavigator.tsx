import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppLockGate } from '~/components/screens/appLock/AppLockGate';
import { ProfileGate } from '~/components/screens/signIn/ProfileGate';
import { useRuntime } from '~/hooks/useRuntime';
import { SessionContext } from '~/hooks/useSession';

import { AppNavigator } from './AppNavigator';
import { SignInNavigator } from './SignInNavigator';

export function RootNavigator(): ReactElement {
  const session = useStore(useRuntime().sessionStore, (state) => state.session);
  if (!session) {
    return <SignInNavigator />;
  }
  return (
    <SessionContext key={session.userId} value={session}>
      <AppLockGate>
        <ProfileGate>
          <AppNavigator />
        </ProfileGate>
      </AppLockGate>
    </SessionContext>
  );
}
