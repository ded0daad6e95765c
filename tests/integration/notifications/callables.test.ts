import { addMinutes } from 'date-fns';
import { range } from 'es-toolkit';

import { registerDeviceCallable, unregisterDeviceCallable } from '~/api/model/device';
import { LIMITS } from '~/api/model/limits';
import { markNotificationsReadCallable } from '~/api/model/notification';
import { getUserPath } from '~/api/model/paths';
import { listDevices } from '~/functions/src/notifications/devices';
import { invokeCallable } from '~/platform/backend';

import { adminFirestore } from '../../support/admin';
import { createTestUser } from '../../support/createTestUser';
import { describeCallableGuards } from '../../support/describeCallableGuards';
import { generateTestId } from '../../support/generateTestId';
import { writeNotificationRecord } from '../../support/writeNotificationRecord';
import { listRecords } from './support';

let user;
let token;

beforeEach(async () => {
  user = await createTestUser();
  token = generateTestId('token');
});

function registerToken({ backend }, deviceToken) {
  return invokeCallable(backend, registerDeviceCallable, { token: deviceToken, platform: 'ios' });
}

async function listTokens({ userId }) {
  return (await listDevices([userId])).map((device) => device.token).sort();
}

describe('registerDevice', () => {
  describeCallableGuards(registerDeviceCallable, {
    getRequest: () => ({ token, platform: 'ios' }),
    requiresMembership: false,
  });

  it('stores a repeated token once', async () => {
    await registerToken(user, token);
    await registerToken(user, token);

    expect(await listTokens(user)).toEqual([token]);
  });

  it('takes the token from another account', async () => {
    const previousUser = await createTestUser();
    await registerToken(previousUser, token);

    await registerToken(user, token);

    expect(await listDevices([previousUser.userId, user.userId])).toMatchObject([
      { userId: user.userId },
    ]);
  });

  it('removes the oldest device beyond the limit', async () => {
    const tokens = range(LIMITS.deviceCount + 1).map(() => generateTestId('token'));

    for (const deviceToken of tokens) {
      await registerToken(user, deviceToken);
    }

    expect(await listTokens(user)).toEqual(tokens.slice(1).sort());
  });

  it('rejects a deleted account', async () => {
    await adminFirestore.doc(getUserPath(user.userId)).delete();

    await expect(registerToken(user, token)).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('unregisterDevice', () => {
  describeCallableGuards(unregisterDeviceCallable, {
    getRequest: () => ({ token }),
    requiresMembership: false,
  });

  it("removes the caller's token", async () => {
    await registerToken(user, token);

    await invokeCallable(user.backend, unregisterDeviceCallable, { token });

    expect(await listTokens(user)).toEqual([]);
  });

  it("keeps another account's token", async () => {
    const otherUser = await createTestUser();
    await registerToken(user, token);

    await invokeCallable(otherUser.backend, unregisterDeviceCallable, { token });

    expect(await listTokens(user)).toEqual([token]);
  });
});

describe('markNotificationsRead', () => {
  const CREATED_AT = new Date();

  describeCallableGuards(markNotificationsReadCallable, {
    getRequest: () => ({ subjectId: null, maxCreatedAt: CREATED_AT }),
    requiresMembership: false,
  });

  /** Returns the subject ids of the records that are still unread. */
  async function markRecordsRead(subjectId) {
    await invokeCallable(user.backend, markNotificationsReadCallable, {
      subjectId,
      maxCreatedAt: CREATED_AT,
    });
    return (await listRecords(user))
      .filter(({ isRead }) => !isRead)
      .map((record) => record.subjectId);
  }

  beforeEach(() =>
    Promise.all(
      ['post-1', 'post-1', 'post-2'].map((subjectId) =>
        writeNotificationRecord(user.userId, { subjectId, createdAt: CREATED_AT })
      )
    )
  );

  it("marks one subject's records", async () => {
    expect(await markRecordsRead('post-1')).toEqual(['post-2']);
  });

  it('marks every record up to maxCreatedAt', async () => {
    await writeNotificationRecord(user.userId, {
      subjectId: 'post-3',
      createdAt: addMinutes(CREATED_AT, 1),
    });

    expect(await markRecordsRead(null)).toEqual(['post-3']);
  });

  it('accepts a subject that has no record', async () => {
    expect(await markRecordsRead('task-1')).toHaveLength(3);
  });
});
