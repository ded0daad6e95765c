import type { CallableContract } from '~/api/model/callable';
import type { ErrorCode } from '~/api/model/errors';
import { invokeCallable } from '~/platform/backend';

import { createTestBackend } from './createTestBackend';
import { createTestUser, type TestUser } from './createTestUser';

interface GuardOptions {
  /** Returns a request that an authorised caller could send. Called after the `before` hooks. */
  getRequest: () => unknown;
  /** `false` for a callable that addresses no group. */
  requiresMembership?: boolean;
  /** Returns a member whose role does not allow the request. */
  getUnauthorizedMember?: () => TestUser;
  roleErrorCode?: ErrorCode;
}

/** Declares the tests that every callable needs. */
export function describeCallableGuards(
  contract: CallableContract,
  {
    getRequest,
    requiresMembership = true,
    getUnauthorizedMember,
    roleErrorCode = 'admin-required',
  }: GuardOptions
): void {
  describe(`${contract.name} guards`, () => {
    it('rejects a signed-out caller', async () => {
      const response = invokeCallable(createTestBackend(), contract, await getRequest());

      await expect(response).rejects.toMatchObject({ code: 'unauthenticated' });
    });

    it('rejects malformed input', async () => {
      const { backend } = await createTestUser();
      const request = requiresMembership ? { ...(await getRequest()), groupId: 'a/b' } : 'text';

      await expect(invokeCallable(backend, contract, request)).rejects.toMatchObject({
        code: 'invalid-input',
      });
    });

    if (requiresMembership) {
      it('rejects a non-member', async () => {
        const { backend } = await createTestUser();
        const response = invokeCallable(backend, contract, await getRequest());

        await expect(response).rejects.toMatchObject({ code: 'not-member' });
      });
    }

    if (getUnauthorizedMember) {
      it('rejects a member with the wrong role', async () => {
        const response = invokeCallable(
          getUnauthorizedMember().backend,
          contract,
          await getRequest()
        );

        await expect(response).rejects.toMatchObject({ code: roleErrorCode });
      });
    }
  });
}
