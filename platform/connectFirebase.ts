import { type FirebaseOptions, getApps, initializeApp } from 'firebase/app';
import { getAuth, initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '~/api/model/callable';

import type { Backend } from './backend';

export function connectFirebase(options: FirebaseOptions, persistence: Persistence): Backend {
  // A failed launch can be retried, and a second initializeAuth throws.
  const isInitialized = getApps().length > 0;
  const app = initializeApp(options);
  return {
    auth: isInitialized ? getAuth(app) : initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
