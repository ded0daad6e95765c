import { useState } from 'react';

/** Returns `value`, or the last one that was present while it is `null` or `undefined`. */
export function useLastPresentValue<Value extends object>(
  value: Value | null | undefined
): Value | null {
  const [lastValue, setLastValue] = useState(value ?? null);
  if (value && value !== lastValue) {
    setLastValue(value);
  }
  return value ?? lastValue;
}
