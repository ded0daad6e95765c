import { randomUUID } from 'node:crypto';

import type { DocumentData } from 'firebase/firestore';

import { type Role, seedEntity, USER_IDS } from './environment';
import { setEntity, updateEntity } from './requests';

/** Writes valid entities to one collection. Every call uses a new id. */
export class CollectionFixture {
  constructor(
    readonly collectionPath: string,
    /** Returns valid data that `userId` owns. */
    readonly buildData: (userId: string) => DocumentData
  ) {}

  generatePath(): string {
    return `${this.collectionPath}/${randomUUID()}`;
  }

  /** Stores an entity of `owner` without rules, and returns its path. */
  seedEntity(overrides: DocumentData = {}): Promise<string> {
    return seedEntity(this.generatePath(), { ...this.buildData(USER_IDS.owner), ...overrides });
  }

  /** Creates an entity of `role` through the rules, and returns its path. */
  createEntity(role: Role, overrides: DocumentData = {}): Promise<string> {
    return setEntity(role, this.generatePath(), {
      ...this.buildData(USER_IDS[role]),
      ...overrides,
    });
  }

  /** Seeds an entity of `owner`, and applies `changes` to it as `role`. */
  async updateEntity(role: Role, changes: DocumentData): Promise<void> {
    await updateEntity(role, await this.seedEntity(), changes);
  }
}
