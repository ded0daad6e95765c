import { useState } from 'react';

import { generateId } from '~/platform/backend';

import { useRuntime } from './useRuntime';

/** Returns one new id for the component's lifetime, so a form that is sent twice creates one entity. */
export function useGeneratedId(): string {
  const { backend } = useRuntime();
  const [id] = useState(() => generateId(backend));
  return id;
}
