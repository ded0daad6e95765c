import './global.css';

import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { RootErrorScreen } from '~/components/screens/rootError/RootErrorScreen';
import { AppearanceProvider } from '~/components/shared/AppearanceProvider';
import { RuntimeProvider } from '~/components/shared/RuntimeProvider';
import { FONT_ASSETS } from '~/components/ui/theme/fonts';
import { i18n } from '~/locales/i18n';
import { RootNavigator } from '~/navigation/RootNavigator';
import type { AppServices } from '~/platform/services';
import { getDeviceLanguage } from '~/stores/preferencesStore';
import { type Runtime, startRuntimeOnce } from '~/stores/startRuntime';

// The splash screen stays until the stored theme is known, so no frame has the wrong one.
void SplashScreen.preventAutoHideAsync();

type LaunchState =
  { status: 'starting' } | { status: 'failed' } | { status: 'ready'; runtime: Runtime };

async function launchApp(services: AppServices): Promise<LaunchState> {
  const fontLoading = loadAsync(FONT_ASSETS).catch(services.reportError);
  try {
    return { status: 'ready', runtime: await startRuntimeOnce(services) };
  } catch (error) {
    services.reportError(error);
    // The stored language may be unreadable.
    await i18n.changeLanguage(getDeviceLanguage());
    return { status: 'failed' };
  } finally {
    await fontLoading;
  }
}

interface AppProps {
  services: AppServices;
  /** Drawn over every screen. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement | null {
  const [launchState, setLaunchState] = useState<LaunchState>({ status: 'starting' });

  useEffect(() => {
    if (launchState.status === 'starting') {
      void launchApp(services).then(setLaunchState);
    } else {
      SplashScreen.hide();
    }
  }, [services, launchState.status]);

  if (launchState.status === 'starting') {
    return null;
  }
  if (launchState.status === 'failed') {
    return (
      <AppearanceProvider theme="system" textScale={1}>
        <RootErrorScreen onRetry={() => setLaunchState({ status: 'starting' })} />
      </AppearanceProvider>
    );
  }
  return (
    <RuntimeProvider runtime={launchState.runtime}>
      <ErrorBoundary
        onError={(error) => services.reportError(error)}
        fallbackRender={({ resetErrorBoundary }) => (
          <RootErrorScreen onRetry={resetErrorBoundary} />
        )}>
        <RootNavigator />
      </ErrorBoundary>
      {children}
    </RuntimeProvider>
  );
}
