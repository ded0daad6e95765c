/** The `demo-` prefix makes the emulators refuse every call to a real Firebase project. */
export const DEV_PROJECT_ID = 'demo-doran';

export const LOOPBACK_HOST = '127.0.0.1';

/** The emulator ports are also declared in firebase.dev.json, which the Firebase CLI reads. */
export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  tasks: 9499,
  media: 9300,
  metro: 8081,
  webExport: 8082,
} as const;

/** Returns the HTTP origin of a dev server. A phone passes the computer's address as `host`. */
export function getDevOrigin(serverName: keyof typeof DEV_PORTS, host = LOOPBACK_HOST): string {
  return `http://${host}:${DEV_PORTS[serverName]}`;
}
