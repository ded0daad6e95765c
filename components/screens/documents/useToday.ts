import { startOfDay } from 'date-fns';
import { useMemo } from 'react';

import { useNow } from '~/hooks/useNow';

/** Returns the start of the current day. Its identity changes only at midnight. */
export function useToday(): Date {
  const todayMs = startOfDay(useNow()).getTime();
  return useMemo(() => new Date(todayMs), [todayMs]);
}
