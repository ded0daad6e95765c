import { createServer } from 'node:http';

import { DEV_PORTS, getDevOrigin, LOOPBACK_HOST } from '../config';
import { createMediaApp } from './createMediaApp';

const { DEV_HOST, DEV_MEDIA_DIRECTORY = 'out/media' } = process.env;

// DEV_HOST is the address that a phone uses; functions and tests still connect over loopback.
const listenHost = DEV_HOST && DEV_HOST !== LOOPBACK_HOST ? '0.0.0.0' : LOOPBACK_HOST;

const server = createServer(createMediaApp(DEV_MEDIA_DIRECTORY));
// Clients close idle connections. A busy client would otherwise reuse one that the server has closed.
server.keepAliveTimeout = 0;
server.listen(DEV_PORTS.media, listenHost, () => {
  console.log(`Media server: ${getDevOrigin('media', DEV_HOST)}, files in ${DEV_MEDIA_DIRECTORY}`);
});
