import { chunk, orderBy } from 'es-toolkit';
import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

import { type DeviceRegistration, deviceRegistrationSchema } from '~/api/model/device';
import { dateSchema, idSchema } from '~/api/model/fields';
import { LIMITS } from '~/api/model/limits';
import { getUserPath } from '~/api/model/paths';
import { userProfileSchema } from '~/api/model/user';

import { findEntity, listEntities, requireEntity } from '../common/entities';
import { hashText } from '../common/hashText';

/** Firestore's limit for the values of an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

/** `devices/{tokenHash}`. Server-only. */
const deviceSchema = deviceRegistrationSchema.extend({
  userId: idSchema,
  registeredAt: dateSchema,
});
type Device = z.infer<typeof deviceSchema>;

export function getDevicesCollection(): CollectionReference {
  return getFirestore().collection('devices');
}

export function getDeviceReference(token: string): DocumentReference {
  return getDevicesCollection().doc(hashText(token));
}

export async function listDevices(userIds: string[]): Promise<Device[]> {
  const queries = chunk(userIds, MAX_FILTER_VALUE_COUNT).map((ids) =>
    getDevicesCollection().where('userId', 'in', ids)
  );
  const results = await Promise.all(queries.map((query) => listEntities(query, deviceSchema)));
  return results.flat();
}

/** Takes the token from any other account, and removes the user's devices beyond the limit. */
export async function registerDevice(
  { token, platform }: DeviceRegistration,
  userId: string
): Promise<void> {
  // The ID token of a deleted account stays valid for up to an hour.
  await requireEntity(getUserPath(userId), userProfileSchema);
  const device: Device = { token, platform, userId, registeredAt: new Date() };
  await getDeviceReference(token).set(device);

  const devices = orderBy(await listDevices([userId]), ['registeredAt'], ['desc']);
  await deleteDevices(devices.slice(LIMITS.deviceCount).map((oldDevice) => oldDevice.token));
}

/** Has no effect on a token that is unknown or belongs to another account. */
export async function unregisterDevice(
  { token }: Pick<DeviceRegistration, 'token'>,
  userId: string
): Promise<void> {
  const reference = getDeviceReference(token);
  await getFirestore().runTransaction(async (transaction) => {
    const device = await findEntity(reference.path, deviceSchema, transaction);
    if (device?.userId === userId) {
      transaction.delete(reference);
    }
  });
}

export async function deleteDevices(tokens: string[]): Promise<void> {
  await Promise.all(tokens.map((token) => getDeviceReference(token).delete()));
}
