import type { FirebaseOptions } from 'firebase/app';

function requireVariable(name: string, value: unknown): string {
  if (typeof value !== 'string' || value === '') {
    throw new Error(`The environment variable ${name} was not set when the app was built`);
  }
  return value;
}

/** Expo inlines only static `process.env.NAME` expressions, so each name appears twice. */
export function getFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireVariable(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY
    ),
    appId: requireVariable('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    projectId: requireVariable(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID
    ),
  };
}
