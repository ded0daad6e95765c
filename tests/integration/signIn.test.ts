import { RATE_LIMITS } from '~/api/model/limits';
import { requestSignInCodeCallable, verifySignInCodeCallable } from '~/api/model/signIn';
import { signInWithCode } from '~/api/service/signIn';
import { getSignInCodePath } from '~/functions/src/signIn/signInCodes';
import { invokeCallable } from '~/platform/backend';

import { adminAuth, adminFirestore } from '../support/admin';
import { createTestBackend } from '../support/createTestBackend';
import { exhaustRateLimit } from '../support/exhaustRateLimit';
import { generateTestId } from '../support/generateTestId';
import { getSignInCode } from '../support/getSignInCode';

let backend;
let email;
let code;

async function requestCode() {
  await invokeCallable(backend, requestSignInCodeCallable, { email, language: 'ko' });
  return getSignInCode(email);
}

function submitCode(submittedCode, submittedEmail = email) {
  return signInWithCode(backend, { email: submittedEmail, code: submittedCode, language: 'ko' });
}

async function submitIncorrectCodes(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await expect(submitCode(code === '000000' ? '111111' : '000000')).rejects.toMatchObject({
      code: 'sign-in-code-incorrect',
    });
  }
}

beforeEach(async () => {
  backend = createTestBackend();
  email = `${generateTestId('user').toLowerCase()}@example.com`;
  code = await requestCode();
});

it('creates a profile without a name for a new user', async () => {
  await submitCode(code);

  const profile = await adminFirestore.doc(`users/${backend.auth.currentUser.uid}`).get();
  expect(profile.data()).toMatchObject({ displayName: null, language: 'ko' });
});

it('signs in to the same account for any letter case of the address', async () => {
  await submitCode(code);
  const expectedUserId = backend.auth.currentUser.uid;

  await submitCode(await requestCode(), ` ${email.toUpperCase()} `);

  expect(backend.auth.currentUser.uid).toBe(expectedUserId);
});

it('stores a hash in place of the code', async () => {
  const storedCode = await adminFirestore.doc(getSignInCodePath(email)).get();

  expect(storedCode.get('codeHash')).toHaveLength(64);
  expect(Object.values(storedCode.data())).not.toContain(code);
});

it('accepts a code once', async () => {
  await submitCode(code);

  await expect(submitCode(code)).rejects.toMatchObject({ code: 'sign-in-code-expired' });
});

it('gives a code a lifetime of 10 minutes', async () => {
  const storedCode = await adminFirestore.doc(getSignInCodePath(email)).get();

  const lifetimeMs = storedCode.get('expiresAt').toMillis() - storedCode.createTime.toMillis();
  expect(Math.round(lifetimeMs / 60_000)).toBe(10);
});

it('rejects an expired code', async () => {
  await adminFirestore.doc(getSignInCodePath(email)).update({ expiresAt: new Date() });

  await expect(submitCode(code)).rejects.toMatchObject({ code: 'sign-in-code-expired' });
});

it('accepts the code on the fifth attempt', async () => {
  await submitIncorrectCodes(4);

  await submitCode(code);

  expect(backend.auth.currentUser.email).toBe(email);
});

it('rejects the code on the sixth attempt', async () => {
  await submitIncorrectCodes(5);

  await expect(submitCode(code)).rejects.toMatchObject({ code: 'sign-in-code-expired' });
});

it('limits the codes sent to one address', async () => {
  for (let sentCount = 1; sentCount < RATE_LIMITS.signInCodePerEmail.maxCount; sentCount += 1) {
    await requestCode();
  }

  await expect(requestCode()).rejects.toMatchObject({ code: 'rate-limited' });
});

it('limits the codes sent to one address in a day', async () => {
  await exhaustRateLimit('dailySignInCodePerEmail', email);

  await expect(requestCode()).rejects.toMatchObject({ code: 'rate-limited' });
});

it('keeps the current code valid when a request is rate-limited', async () => {
  await exhaustRateLimit('dailySignInCodePerEmail', email);
  await expect(requestCode()).rejects.toThrow();

  await submitCode(code);

  expect(backend.auth.currentUser.email).toBe(email);
});

it('rejects an account that holds the address without having verified it', async () => {
  await adminAuth.createUser({ email, emailVerified: false });

  await expect(submitCode(code)).rejects.toMatchObject({ code: 'account-disabled' });
});

it.each([requestSignInCodeCallable, verifySignInCodeCallable])(
  '$name rejects an address with a line break',
  async (contract) => {
    const request = { email: `${email}\nBcc: other@example.com`, code, language: 'ko' };

    await expect(invokeCallable(backend, contract, request)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  }
);
