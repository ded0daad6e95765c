import { createContext, use } from 'react';

import type { Session } from '~/stores/openSession';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession was called outside SessionContext');
  }
  return session;
}
