import { useEffect, useState } from 'react';
import type { z } from 'zod';

import { getSourceName, type Identified, type QueryDefinition } from '~/database/query';

import { useServices } from './useRuntime';
import { useSession } from './useSession';

/** Returns every entity that is stored from the query's collection, read once and unfiltered. */
export function useCachedEntities<Entity extends Identified>(
  definition: QueryDefinition<Entity>
): Entity[] | undefined {
  const { queryCache } = useSession();
  const { reportError } = useServices();
  const collectionPath = getSourceName(definition);
  const schema: z.ZodType<Entity> = definition.schema;
  const [state, setState] = useState<{ collectionPath: string; entities: Entity[] }>();

  useEffect(() => {
    queryCache
      .readStoredEntities({ collectionPath, schema })
      .then((entities) => setState({ collectionPath, entities }), reportError);
  }, [queryCache, collectionPath, schema, reportError]);

  return state?.collectionPath === collectionPath ? state.entities : undefined;
}
