/** Run by startDev.ts once the emulators are ready. When one command exits, all of them stop. */
import { concurrently } from 'concurrently';

import { getDevOrigin, LOOPBACK_HOST } from '../config';
import { TEST_LOGINS } from '../testLogins';

const host = process.env.DEV_HOST ?? LOOPBACK_HOST;
const isLoopback = host === LOOPBACK_HOST;
const appOrigin = getDevOrigin('metro', host);
const userIds = TEST_LOGINS.map((login) => login.userId);

console.log(`
  Browser preview  ${getDevOrigin('metro')}
  Signed in        ${getDevOrigin('metro')}/?testLogin=${userIds[0]}
  Test logins      ${userIds.join(', ')}
  Phone            ${isLoopback ? 'run "npm run dev:phone"' : `open ${appOrigin} in a development build`}
  Stop             Ctrl-C
`);

const { result } = concurrently(
  [
    {
      name: 'scheduler',
      command: 'tsx watch --clear-screen=false dev/functions/startScheduler.ts',
    },
    {
      name: 'expo',
      command: `expo start dev --dev-client --scheme=doran --host=${isLoopback ? 'localhost' : 'lan'}`,
      env: {
        EXPO_PUBLIC_DEV_HOST: host,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        // Headless mode has no QR code, and does not announce the server on the network.
        EXPO_UNSTABLE_HEADLESS: String(isLoopback),
      },
      // Gives Expo the terminal, for its keyboard commands.
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first' }
);

result.catch(() => {
  process.exitCode = 1;
});
