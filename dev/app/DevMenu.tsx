import { signInWithCustomToken } from 'firebase/auth';
import { type ReactElement, useState } from 'react';
import { Platform, Pressable } from 'react-native';
import { useStore } from 'zustand';

import { useToastAction } from '~/components/shared/useToastAction';
import { AppText } from '~/components/ui/AppText';
import { BottomSheet } from '~/components/ui/BottomSheet';
import { Icon } from '~/components/ui/Icon';
import { ListCard } from '~/components/ui/ListCard';
import { ListRow } from '~/components/ui/ListRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { SwitchRow } from '~/components/ui/SwitchRow';
import { useRuntime } from '~/hooks/useRuntime';

import { createEmulatorToken, TEST_LOGINS } from '../testLogins';
import { type DevSettings, devSettingsStore } from './devSettings';
import { EmitPushRow } from './EmitPushRow';
import { SignInCodeLookup } from './SignInCodeLookup';

const IS_BROWSER = Platform.OS === 'web';

const SWITCHES: { setting: keyof DevSettings; title: string; isAvailable: boolean }[] = [
  { setting: 'isOffline', title: 'Offline', isAvailable: true },
  { setting: 'isMicrophoneDenied', title: 'Deny microphone', isAvailable: IS_BROWSER },
  { setting: 'isCallActive', title: 'Phone call', isAvailable: IS_BROWSER },
  { setting: 'isStorageLow', title: 'Low storage', isAvailable: IS_BROWSER },
  { setting: 'areNotificationsDenied', title: 'Deny notifications', isAvailable: IS_BROWSER },
];

const SERVER_STAND_INS =
  'Firebase emulators, audio storage, mail and push. Transcription, minutes, translation, ' +
  'embeddings and answers too, unless .env gives a server: every recording gets a sample script.';
const BROWSER_STAND_INS =
  ' In this browser also the microphone, files, keychain, notifications, pickers, sharing and biometrics.';

export function DevMenu(): ReactElement {
  const { backend } = useRuntime();
  const settings = useStore(devSettingsStore);
  const [isVisible, setIsVisible] = useState(false);
  const signIn = useToastAction(async (userId: string) => {
    await signInWithCustomToken(backend.auth, createEmulatorToken(userId));
    setIsVisible(false);
  });

  return (
    <>
      {/* Narrower than the screen gutter, so that it covers no control. */}
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsVisible(true)}
        className="absolute left-0 top-1/2 h-14 w-3.5 items-center justify-center rounded-r-lg bg-category-2">
        <Icon name="code-slash" size={10} color="on-category" />
      </Pressable>
      <BottomSheet isVisible={isVisible} title="Dev menu" onClose={() => setIsVisible(false)}>
        <SectionHeader title="Test logins" />
        <ListCard>
          {TEST_LOGINS.map(({ userId, displayName, email }) => (
            <ListRow
              key={userId}
              title={displayName}
              value={email}
              onPress={() => signIn.runAction(userId)}
            />
          ))}
        </ListCard>
        <SignInCodeLookup />
        <SectionHeader title="Simulate" />
        <ListCard>
          {SWITCHES.filter(({ isAvailable }) => isAvailable).map(({ setting, title }) => (
            <SwitchRow
              key={setting}
              title={title}
              value={settings[setting]}
              onValueChange={(isChecked) => devSettingsStore.setState({ [setting]: isChecked })}
            />
          ))}
          <EmitPushRow onEmitted={() => setIsVisible(false)} />
        </ListCard>
        <SectionHeader title="Active stand-ins" />
        <AppText variant="caption" color="muted" className="px-1">
          {SERVER_STAND_INS}
          {IS_BROWSER && BROWSER_STAND_INS}
        </AppText>
      </BottomSheet>
    </>
  );
}
