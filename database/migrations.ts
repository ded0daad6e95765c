import { z } from 'zod';

import { EncryptedStorage, type StorageServices } from './EncryptedStorage';

/** Must be repeatable, because the app can be terminated before the new version is stored. */
type Migration = (storage: EncryptedStorage) => Promise<void>;

/** The migration at index `i` converts format version `i + 1` to `i + 2`. */
const MIGRATIONS: Migration[] = [];

const FORMAT_VERSION_KEY = 'formatVersion';

/** Opens `scope` and converts its values to the current format version. */
export async function openStorage(
  scope: string,
  services: StorageServices,
  migrations: Migration[] = MIGRATIONS
): Promise<EncryptedStorage> {
  const storage = await EncryptedStorage.openScope(scope, services);
  const currentVersion = migrations.length + 1;
  const storedVersion = await storage.readValue(FORMAT_VERSION_KEY, z.int().min(1));

  if (storedVersion === undefined) {
    await storage.writeValue(FORMAT_VERSION_KEY, currentVersion);
    return storage;
  }
  if (storedVersion > currentVersion) {
    throw new Error(
      `scope=${scope} has formatVersion=${storedVersion}; this build reads up to ${currentVersion}`
    );
  }
  for (const [offset, runMigration] of migrations.slice(storedVersion - 1).entries()) {
    await runMigration(storage);
    await storage.writeValue(FORMAT_VERSION_KEY, storedVersion + offset + 1);
  }
  return storage;
}
