import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type InterfaceLanguage, interfaceLanguageSchema } from '~/api/model/language';
import type { EncryptedStorage } from '~/database/EncryptedStorage';
import { i18n } from '~/locales/i18n';

const STORAGE_KEY = 'preferences';

export function getDeviceLanguage(): InterfaceLanguage {
  return getLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
}

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  /** Multiplies the system's text size. */
  textScale: z.number().positive().default(1),
  language: interfaceLanguageSchema.default(getDeviceLanguage),
  isAppLockEnabled: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesState {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

/** Loads this device's preferences, and keeps the interface language in step with them. */
export async function loadPreferencesStore(
  deviceStorage: EncryptedStorage
): Promise<StoreApi<PreferencesState>> {
  const storedPreferences =
    (await deviceStorage.readValue(STORAGE_KEY, preferencesSchema)) ?? preferencesSchema.parse({});
  await i18n.changeLanguage(storedPreferences.language);

  return createStore<PreferencesState>((setState, getState) => ({
    preferences: storedPreferences,
    async updatePreferences(changes) {
      const preferences = { ...getState().preferences, ...changes };
      setState({ preferences });
      await Promise.all([
        changes.language && i18n.changeLanguage(changes.language),
        deviceStorage.writeValue(STORAGE_KEY, preferences),
      ]);
    },
  }));
}
