import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '~/api/model/callable';

import type { Backend } from './backend';

export function connectFirebase(options: FirebaseOptions, persistence: Persistence): Backend {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
