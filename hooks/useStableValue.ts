import { isEqual } from 'es-toolkit';
import { useState } from 'react';

/** Returns the same object until `value` changes deeply. */
export function useStableValue<Value>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (!isEqual(stableValue, value)) {
    setStableValue(value);
    return value;
  }
  return stableValue;
}
