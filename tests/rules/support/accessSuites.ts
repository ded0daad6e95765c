import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import type { DocumentData } from 'firebase/firestore';

import type { CollectionFixture } from './CollectionFixture';
import { MEMBER_ROLES, type Role, ROLES, USER_IDS } from './environment';
import { deleteEntity, getEntity, listEntities, setEntity, updateEntity } from './requests';

/** Defines one test for each role: `sendRequest` succeeds for `allowedRoles` and for no other. */
export function describeAccess(
  operation: string,
  allowedRoles: readonly Role[],
  sendRequest: (role: Role) => Promise<unknown>
): void {
  describe(operation, () => {
    for (const role of ROLES) {
      if (allowedRoles.includes(role)) {
        it(`allows ${role}`, () => assertSucceeds(sendRequest(role)));
      } else {
        it(`denies ${role}`, () => assertFails(sendRequest(role)));
      }
    }
  });
}

export function describeReads(fixture: CollectionFixture, allowedRoles: readonly Role[]): void {
  describe('read', () => {
    let path: string;
    beforeAll(async () => {
      path = await fixture.seedEntity();
    });

    describeAccess('get', allowedRoles, (role) => getEntity(role, path));
    describeAccess('list', allowedRoles, (role) => listEntities(role, fixture.collectionPath));
  });
}

export function describeServerOnlyWrites(fixture: CollectionFixture, changes: DocumentData): void {
  describe('server-only write', () => {
    let path: string;
    beforeAll(async () => {
      path = await fixture.seedEntity();
    });

    describeAccess('create', [], (role) => fixture.createEntity(role));
    describeAccess('update', [], (role) => updateEntity(role, path, changes));
    describeAccess('delete', [], (role) => deleteEntity(role, path));
  });
}

export function describeMemberCreates(fixture: CollectionFixture): void {
  describeAccess('create', MEMBER_ROLES, (role) => fixture.createEntity(role));

  it.each(['otherMember', 'admin'] as const)("denies a create by %s in the owner's name", (role) =>
    assertFails(fixture.createEntity(role, fixture.buildData(USER_IDS.owner)))
  );

  it('denies a create with a malformed id', async () => {
    const path = `${fixture.collectionPath}/malformed.id`;

    await assertFails(setEntity('owner', path, fixture.buildData(USER_IDS.owner)));
  });
}

export function describeOwnerUpdates(fixture: CollectionFixture, changes: DocumentData): void {
  describeAccess('update', ['owner'], (role) => fixture.updateEntity(role, changes));

  it('denies an update by an owner who was removed from the group', async () => {
    const path = await fixture.seedEntity(fixture.buildData(USER_IDS.removedMember));

    await assertFails(updateEntity('removedMember', path, changes));
  });
}

export function describeOwnerDeletes(fixture: CollectionFixture): void {
  describeAccess('delete', ['owner'], async (role) =>
    deleteEntity(role, await fixture.seedEntity())
  );

  describeAccess('delete of a missing entity', MEMBER_ROLES, (role) =>
    deleteEntity(role, fixture.generatePath())
  );

  it('denies a delete by an owner who was removed from the group', async () => {
    const path = await fixture.seedEntity(fixture.buildData(USER_IDS.removedMember));

    await assertFails(deleteEntity('removedMember', path));
  });
}

/** Defines the tests of a collection that members read and create, and only an owner changes. */
export function describeOwnedCollection(fixture: CollectionFixture, changes: DocumentData): void {
  describeReads(fixture, MEMBER_ROLES);
  describeMemberCreates(fixture);
  describeOwnerUpdates(fixture, changes);
  describeOwnerDeletes(fixture);
}
