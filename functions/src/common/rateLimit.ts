import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { AppError } from '~/api/model/errors';
import { dateSchema } from '~/api/model/fields';
import { RATE_LIMITS } from '~/api/model/limits';

import { findEntity } from './entities';
import { hashText } from './hashText';

type RateLimitName = keyof typeof RATE_LIMITS;

const counterSchema = z.object({ callCount: z.int(), expiresAt: dateSchema });

/** The id is a hash, so the collection holds no user id, e-mail address or IP address. */
export function getRateLimitPath(limitName: RateLimitName, subject: string): string {
  return `rateLimits/${hashText(`${limitName}:${subject}`)}`;
}

/** Counts one call by `subject`, and throws `rate-limited` when the window is full. */
export async function enforceRateLimit(limitName: RateLimitName, subject: string): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[limitName];
  const path = getRateLimitPath(limitName, subject);

  await getFirestore().runTransaction(async (transaction) => {
    const storedCounter = await findEntity(path, counterSchema, transaction);
    const { callCount, expiresAt } =
      storedCounter && storedCounter.expiresAt > new Date()
        ? storedCounter
        : { callCount: 0, expiresAt: new Date(Date.now() + windowMs) };
    if (callCount >= maxCount) {
      throw new AppError('rate-limited', `${limitName} allows ${maxCount} calls in ${windowMs} ms`);
    }
    transaction.set(getFirestore().doc(path), { callCount: callCount + 1, expiresAt });
  });
}
