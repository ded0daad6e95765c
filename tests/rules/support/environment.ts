import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { invariant, memoize } from 'es-toolkit';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  type DocumentData,
  type EmulatorMockTokenOptions,
  type Firestore,
  initializeFirestore,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';

import type { GroupType, Member } from '~/api/model/group';
import { getEntityPath, getGroupPath } from '~/api/model/paths';

export const MEMBER_ROLES = ['owner', 'otherMember', 'admin'] as const;
export const ROLES = [...MEMBER_ROLES, 'nonMember', 'removedMember', 'signedOut'] as const;
export type Role = (typeof ROLES)[number];

// Jest evaluates this module once for each test file, so no two files share a group or a user.
export const GROUP_ID = randomUUID();
/** A group whose only member is `nonMember`, as its admin. */
export const OTHER_GROUP_ID = randomUUID();
const OWNER_ID = randomUUID();
export const USER_IDS: Record<Role, string> = {
  owner: OWNER_ID,
  otherMember: randomUUID(),
  admin: randomUUID(),
  nonMember: randomUUID(),
  removedMember: randomUUID(),
  // A signed-out client sends the owner's requests without the owner's token.
  signedOut: OWNER_ID,
};

/** The emulator evaluates no rules for this token. */
const EMULATOR_ADMIN_TOKEN = 'owner';

let environment: RulesTestEnvironment;
let serverFirestore: Firestore;

function connectFirestore(mockUserToken?: EmulatorMockTokenOptions | string): Firestore {
  const emulator = environment.emulators.firestore;
  invariant(emulator, 'FIRESTORE_EMULATOR_HOST is not set');
  const app = initializeApp({ projectId: environment.projectId }, randomUUID());
  // A test omits a key by overriding it with `undefined`.
  const firestore = initializeFirestore(app, { ignoreUndefinedProperties: true });
  connectFirestoreEmulator(firestore, emulator.host, emulator.port, { mockUserToken });
  return firestore;
}

export const getClientFirestore = memoize((role: Role): Firestore =>
  connectFirestore(role === 'signedOut' ? undefined : { sub: USER_IDS[role] })
);

/** Writes `data` as the server does, without rules, and returns `path`. */
export async function seedEntity(path: string, data: DocumentData): Promise<string> {
  await setDoc(doc(serverFirestore, path), data);
  return path;
}

export function deleteEntityAsServer(path: string): Promise<void> {
  return deleteDoc(doc(serverFirestore, path));
}

export function buildMember(groupId: string, userId: string, role: Member['role']): DocumentData {
  return { groupId, userId, role, displayName: '김민수', aliases: [], joinedAt: new Date() };
}

export function seedMember(groupId: string, userId: string, role: Member['role']): Promise<string> {
  return seedEntity(getEntityPath(groupId, 'members', userId), buildMember(groupId, userId, role));
}

export function seedGroup(groupId: string, type: GroupType): Promise<string> {
  return seedEntity(getGroupPath(groupId), { name: '독서 모임', type });
}

/** Loads `firestore.rules` into the emulator at FIRESTORE_EMULATOR_HOST and seeds both groups. */
export function setUpRulesEnvironment(): void {
  beforeAll(async () => {
    // The SDK logs a warning for every refused write.
    setLogLevel('error');
    environment = await initializeTestEnvironment({
      projectId: 'demo-doran-rules',
      firestore: { rules: readFileSync(join(__dirname, '../../../firestore.rules'), 'utf8') },
    });
    // One client serves every seed write; withSecurityRulesDisabled starts a new one for each call.
    serverFirestore = connectFirestore(EMULATOR_ADMIN_TOKEN);
    await Promise.all([
      seedGroup(GROUP_ID, 'study'),
      seedMember(GROUP_ID, USER_IDS.owner, 'member'),
      seedMember(GROUP_ID, USER_IDS.otherMember, 'member'),
      seedMember(GROUP_ID, USER_IDS.admin, 'admin'),
      seedMember(GROUP_ID, USER_IDS.removedMember, 'admin').then(deleteEntityAsServer),
      seedGroup(OTHER_GROUP_ID, 'study'),
      seedMember(OTHER_GROUP_ID, USER_IDS.nonMember, 'admin'),
    ]);
  });

  afterAll(() => Promise.all(getApps().map(deleteApp)));
}
