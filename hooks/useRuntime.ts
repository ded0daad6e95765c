import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { InterfaceLanguage } from '~/api/model/language';
import type { AppServices } from '~/platform/services';
import type { PreferencesState } from '~/stores/preferencesStore';
import type { Runtime } from '~/stores/startRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().networkStore, ({ isOnline }) => isOnline);
}

export function usePreferences(): PreferencesState {
  return useStore(useRuntime().preferencesStore);
}

export function useLanguage(): InterfaceLanguage {
  return useStore(useRuntime().preferencesStore, ({ preferences }) => preferences.language);
}
