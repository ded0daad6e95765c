import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useNotificationHandling } from '~/components/screens/notifications/useNotificationHandling';
import { RecordingBarLayout } from '~/components/screens/record/RecordingBarLayout';
import { useGroupCacheCleanup } from '~/hooks/useGroups';

import { AppStack } from './AppStack';
import { createLinkingOptions } from './linking';
import { useNavigationTheme } from './useNavigationTheme';

/** A component of its own, so that the updates of these hooks do not render the screens again. */
function SessionEffects(): null {
  useGroupCacheCleanup();
  useNotificationHandling();
  return null;
}

export function AppNavigator(): ReactElement {
  const [linking] = useState(createLinkingOptions);
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={linking}
      onReady={() => setIsReady(true)}>
      <RecordingBarLayout>
        <AppStack />
      </RecordingBarLayout>
      {isReady && <SessionEffects />}
    </NavigationContainer>
  );
}
