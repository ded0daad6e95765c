import { Agent, FormData, request } from 'undici';
import type { z } from 'zod';

import type { HttpServerConfig } from './config';
import { getErrorCode } from './errors';
import { parseJsonReply } from './parseJsonReply';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  headers: Record<string, string>;
  body?: string | Uint8Array | FormData;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: Buffer;
}

// The default timeouts of 300 s are shorter than a long transcription; `signal` replaces them.
const dispatcher = new Agent({ headersTimeout: 0, bodyTimeout: 0 });

/** Resolves for every status, and follows no redirect. Errors start with `requestName`. */
export async function sendHttpRequest(
  requestName: string,
  { url, ...options }: HttpRequest
): Promise<HttpResponse> {
  try {
    const response = await request(url, { ...options, dispatcher });
    return { status: response.statusCode, body: Buffer.from(await response.body.arrayBuffer()) };
  } catch (error) {
    throw new Error(`${requestName} failed with ${getErrorCode(error)}`);
  }
}

export function assertSuccessStatus(requestName: string, { status }: HttpResponse): void {
  if (status < 200 || status >= 300) {
    throw new Error(`${requestName} returned status ${status}`);
  }
}

interface PostRequest<Reply> {
  path: string;
  /** Sent as JSON, unless it is a `FormData`. */
  payload: object;
  replySchema: z.ZodType<Reply>;
  signal: AbortSignal;
}

/** Posts `payload` with the server's bearer token, and returns the validated JSON reply. */
export async function postToServer<Reply>(
  { variableName, baseUrl, bearerToken }: HttpServerConfig,
  { path, payload, replySchema, signal }: PostRequest<Reply>
): Promise<Reply> {
  const requestName = `POST ${path} to ${variableName}`;
  const isMultipart = payload instanceof FormData;
  const response = await sendHttpRequest(requestName, {
    method: 'POST',
    url: baseUrl + path,
    headers: {
      ...(bearerToken !== null && { authorization: `Bearer ${bearerToken}` }),
      ...(!isMultipart && { 'content-type': 'application/json' }),
    },
    body: isMultipart ? payload : JSON.stringify(payload),
    signal,
  });
  assertSuccessStatus(requestName, response);
  return parseJsonReply(response.body.toString(), replySchema, `The reply to ${requestName}`);
}
