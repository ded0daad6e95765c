import { adminFirestore } from '../admin';
import { generateTestId } from '../generateTestId';

/**
 * Points this process's Admin SDK at a new, empty database. Functions listen only to the default
 * database, so writes start no trigger. Call it before the first Firestore request.
 */
export function selectDatabaseWithoutTriggers(): void {
  adminFirestore.settings({ databaseId: generateTestId('database') });
}
