import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

interface LoopbackRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

/** Has status 200 by default. `json` takes precedence over `body`. */
interface LoopbackReply {
  status?: number;
  headers?: Record<string, string>;
  json?: unknown;
  body?: string | Uint8Array;
}

interface LoopbackServer {
  origin: string;
  /** Every request so far, oldest first. */
  requests: LoopbackRequest[];
}

/** Returning this from a handler leaves the request unanswered. */
export const NO_REPLY = new Promise<never>(() => undefined);

const openServers: ReturnType<typeof createServer>[] = [];

/** Serves `listener` on a free loopback port, and returns its origin. */
export async function listenOnLoopback(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  openServers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Starts an HTTP server that records each request and answers it with `handleRequest`. */
export async function startLoopbackServer(
  handleRequest: (request: LoopbackRequest) => LoopbackReply | Promise<LoopbackReply>
): Promise<LoopbackServer> {
  const requests: LoopbackRequest[] = [];

  async function sendReply(...[incoming, outgoing]: Parameters<RequestListener>): Promise<void> {
    const { method = 'GET', url = '/', headers } = incoming;
    const request = { method, url: new URL(url, origin), headers, body: await buffer(incoming) };
    requests.push(request);
    const reply = await handleRequest(request);
    const isJson = reply.json !== undefined;
    outgoing
      .writeHead(reply.status ?? 200, {
        ...(isJson && { 'content-type': 'application/json' }),
        ...reply.headers,
      })
      .end(isJson ? JSON.stringify(reply.json) : reply.body);
  }

  const origin = await listenOnLoopback((incoming, outgoing) => {
    sendReply(incoming, outgoing).catch((error) => outgoing.writeHead(500).end(String(error)));
  });
  return { origin, requests };
}

/** Stops every server that this module started. Pass it to `afterEach` or `afterAll`. */
export async function stopLoopbackServers(): Promise<void> {
  for (const server of openServers.splice(0)) {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
}

export function parseFormData({
  headers,
  body,
}: LoopbackRequest): ReturnType<Response['formData']> {
  const contentType = headers['content-type'] ?? '';
  return new Response(new Uint8Array(body), {
    headers: { 'content-type': contentType },
  }).formData();
}
