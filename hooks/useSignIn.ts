import { requestSignInCodeCallable } from '~/api/model/signIn';
import { signInWithCode } from '~/api/service/signIn';

import { useCallable } from './useCallable';
import { useLanguage, useRuntime } from './useRuntime';

interface SignIn {
  requestCode: (email: string) => Promise<void>;
  submitCode: (email: string, code: string) => Promise<void>;
}

export function useSignIn(): SignIn {
  const { backend } = useRuntime();
  const language = useLanguage();
  const requestSignInCode = useCallable(requestSignInCodeCallable);
  return {
    requestCode: (email) => requestSignInCode({ email, language }),
    submitCode: (email, code) => signInWithCode(backend, { email, code, language }),
  };
}
