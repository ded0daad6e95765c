import type { CallableRequest } from 'firebase-functions/https';

import { requestSignInCodeCallable, verifySignInCodeCallable } from '~/api/model/signIn';

import type { ServiceClients } from '../clients/types';
import { createPublicCallable } from '../common/createCallable';
import type { FunctionExports } from '../common/types';
import { requestSignInCode } from './requestSignInCode';
import { verifySignInCode } from './verifySignInCode';

/** The front end appends the caller's address; earlier entries are set by the caller. */
function getCallerIpAddress({ rawRequest }: CallableRequest): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown';
}

export function createSignInFunctions(clients: ServiceClients): FunctionExports {
  return {
    requestSignInCode: createPublicCallable(requestSignInCodeCallable, (data, request) =>
      requestSignInCode(data, getCallerIpAddress(request), clients.getMailer())
    ),
    verifySignInCode: createPublicCallable(verifySignInCodeCallable, verifySignInCode),
  };
}
