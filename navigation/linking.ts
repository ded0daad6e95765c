import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';

import type { AppRoutes } from './routes';

export function createInviteUrl(inviteCode: string): string {
  return createURL(`join/${inviteCode}`);
}

export function createLinkingOptions(): LinkingOptions<AppRoutes> {
  return {
    prefixes: [createURL('')],
    // The most recent link, so that an invite opened while signed out applies after sign-in.
    getInitialURL: getLinkingURL,
    config: {
      initialRouteName: 'GroupList',
      screens: { GroupList: '', JoinGroup: 'join/:inviteCode?' },
    },
  };
}
