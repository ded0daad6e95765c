import { useCallback, useEffect, useState } from 'react';
import type { z } from 'zod';

import { useServices } from './useRuntime';
import { useSession } from './useSession';

interface StoredValue<Value> {
  /** `undefined` while loading, and `null` when nothing is stored. */
  value: Value | null | undefined;
  /** `null` removes the stored value. */
  saveValue: (value: Value | null) => Promise<void>;
}

/** Reads and writes one value in the account's encrypted storage. `schema` must be a constant. */
export function useStoredValue<Value>(key: string, schema: z.ZodType<Value>): StoredValue<Value> {
  const { storage } = useSession();
  const { reportError } = useServices();
  const [state, setState] = useState<{ key: string; value: Value | null }>();

  useEffect(() => {
    let isCurrent = true;
    void storage
      .readValue(key, schema)
      .catch(reportError)
      .then((value) => {
        if (isCurrent) {
          setState((saved) => (saved?.key === key ? saved : { key, value: value ?? null }));
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [storage, key, schema, reportError]);

  const saveValue = useCallback(
    async (value: Value | null) => {
      setState({ key, value });
      await (value === null ? storage.removeValues([key]) : storage.writeValue(key, value));
    },
    [storage, key]
  );

  return { value: state?.key === key ? state.value : undefined, saveValue };
}
