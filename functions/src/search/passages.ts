import { type CollectionReference, getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { idSchema } from '~/api/model/fields';
import { getCollectionPath } from '~/api/model/paths';

import { parseSnapshot } from '../common/entities';

const passageLineSchema = z.object({
  text: z.string(),
  /** `segmentIndex` and `speakerLabel` are `null` for a line of the body. */
  segmentIndex: z.int().nullable(),
  speakerLabel: z.string().nullable(),
  startMs: z.number().nullable(),
  endMs: z.number().nullable(),
});
export type PassageLine = z.infer<typeof passageLineSchema>;

/** Ask queries `embedding`. Links query `overviewEmbedding`, which one passage a document has. */
export type VectorField = 'embedding' | 'overviewEmbedding';

/** `groups/{groupId}/passages/{id}`, without its vector. Server-only. */
export interface Passage {
  documentId: string;
  /** The heading of the body section that contains `lines`. */
  heading: string | null;
  lines: PassageLine[];
  startMs: number | null;
  endMs: number | null;
}

const nearbyPassageSchema = z.object({
  id: z.string(),
  documentId: idSchema,
  heading: z.string().nullable(),
  lines: z.array(passageLineSchema),
  distance: z.number(),
});

export interface ScoredPassage extends Omit<z.infer<typeof nearbyPassageSchema>, 'distance'> {
  groupId: string;
  /** The cosine similarity to the query vector. */
  score: number;
}

interface VectorSearch {
  vectorField: VectorField;
  queryVector: number[];
  minScore: number;
  limit: number;
}

/** Holds passages and token records. Each has a `documentId`, which deletion selects by. */
export function getPassagesCollection(groupId: string): CollectionReference {
  return getFirestore().collection(getCollectionPath(groupId, 'passages'));
}

/** Returns the group's passages that score at least `minScore`, highest first. */
export async function findNearestPassages(
  groupId: string,
  { minScore, ...search }: VectorSearch
): Promise<ScoredPassage[]> {
  const query = getPassagesCollection(groupId)
    .select('documentId', 'heading', 'lines', 'distance')
    .findNearest({
      ...search,
      distanceMeasure: 'COSINE',
      distanceThreshold: 1 - minScore,
      distanceResultField: 'distance',
    });
  return (await query.get()).docs.map((snapshot) => {
    const { distance, ...passage } = parseSnapshot(snapshot, nearbyPassageSchema);
    // Rounding can make the distance of identical vectors negative.
    return { ...passage, groupId, score: Math.min(1, 1 - distance) };
  });
}
