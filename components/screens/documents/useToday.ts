import { startOfDay } from 'date-fns';

import { useNow } from '~/hooks/useNow';
import { useStableValue } from '~/hooks/useStableValue';

/** Returns the start of the current day. Its identity changes only at midnight. */
export function useToday(): Date {
  return useStableValue(startOfDay(useNow()));
}
