import { RATE_LIMITS } from '~/api/model/limits';
import { getRateLimitPath } from '~/functions/src/common/rateLimit';

import { adminFirestore } from './admin';

/** Stores a full window, so the next call by `subject` is rejected. */
export async function exhaustRateLimit(limitName: keyof typeof RATE_LIMITS, subject: string) {
  const { maxCount, windowMs } = RATE_LIMITS[limitName];
  await adminFirestore
    .doc(getRateLimitPath(limitName, subject))
    .set({ callCount: maxCount, expiresAt: new Date(Date.now() + windowMs) });
}
