import { randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { AppError, type ErrorCode } from '~/api/model/errors';
import { dateSchema } from '~/api/model/fields';
import { LIMITS } from '~/api/model/limits';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '~/api/model/signIn';

import { findEntity } from '../common/entities';
import { hashText } from '../common/hashText';

const storedCodeSchema = z.object({
  salt: z.string(),
  codeHash: z.string(),
  attemptCount: z.int(),
  expiresAt: dateSchema,
});

export function getSignInCodePath(email: string): string {
  return `signInCodes/${hashText(email)}`;
}

/** Stores the hash of a new code for `email`, which invalidates any earlier code. */
export async function issueSignInCode(email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(16).toString('hex');
  await getFirestore()
    .doc(getSignInCodePath(email))
    .set({
      salt,
      codeHash: hashText(salt + code),
      attemptCount: 0,
      expiresAt: new Date(Date.now() + SIGN_IN_CODE_TTL_MINUTES * 60_000),
    });
  return code;
}

/** Deletes the stored code when `code` matches it; otherwise counts the attempt and throws. */
export async function consumeSignInCode(email: string, code: string): Promise<void> {
  const reference = getFirestore().doc(getSignInCodePath(email));

  // The transaction returns the error code, because throwing would roll back attemptCount.
  const errorCode = await getFirestore().runTransaction<ErrorCode | null>(async (transaction) => {
    const storedCode = await findEntity(reference.path, storedCodeSchema, transaction);
    if (
      !storedCode ||
      storedCode.expiresAt <= new Date() ||
      storedCode.attemptCount >= LIMITS.signInCodeAttemptCount
    ) {
      return 'sign-in-code-expired';
    }
    const codeHash = hashText(storedCode.salt + code);
    if (!timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
      transaction.update(reference, { attemptCount: storedCode.attemptCount + 1 });
      return 'sign-in-code-incorrect';
    }
    transaction.delete(reference);
    return null;
  });

  if (errorCode) {
    throw new AppError(errorCode, `The code for path=${reference.path} was rejected`);
  }
}
