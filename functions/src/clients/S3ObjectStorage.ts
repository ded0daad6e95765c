import { AwsV4Signer } from 'aws4fetch';
import { retry } from 'es-toolkit';

import type { S3Config } from './config';
import { assertSuccessStatus, type HttpRequest, type HttpResponse, sendHttpRequest } from './http';
import type { ObjectStorage } from './types';

const DEFAULT_TIMEOUT_MS = 300_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_MS = 200;

type ObjectRequest = Pick<HttpRequest, 'method' | 'body'> & { headers?: Record<string, string> };

/** Status 404 alone could also mean a missing bucket, which is a configuration error. */
function isMissingKey({ status, body }: HttpResponse): boolean {
  return status === 404 && body.includes('<Code>NoSuchKey</Code>');
}

/** The client of one bucket on any server that implements the S3 protocol. */
export class S3ObjectStorage implements ObjectStorage {
  constructor(
    private readonly config: S3Config,
    private readonly timeoutMs = DEFAULT_TIMEOUT_MS
  ) {}

  createUploadUrl(key: string, options: { byteCount: number; ttlSec: number }): Promise<string> {
    const headers = { 'content-length': String(options.byteCount) };
    return this.presignUrl(key, { method: 'PUT', headers }, options.ttlSec);
  }

  createDownloadUrl(key: string, options: { ttlSec: number }): Promise<string> {
    return this.presignUrl(key, { method: 'GET' }, options.ttlSec);
  }

  async getObject(key: string): Promise<Uint8Array | null> {
    const response = await this.sendRequest(key, { method: 'GET' });
    return isMissingKey(response) ? null : response.body;
  }

  async putObject(key: string, bytes: Uint8Array, contentType: string): Promise<void> {
    await this.sendRequest(key, {
      method: 'PUT',
      headers: { 'content-type': contentType },
      body: bytes,
    });
  }

  async deleteObject(key: string): Promise<void> {
    await this.sendRequest(key, { method: 'DELETE' });
  }

  private getObjectUrl(key: string): string {
    return `${this.config.bucketUrl}/${key.split('/').map(encodeURIComponent).join('/')}`;
  }

  private async presignUrl(key: string, request: ObjectRequest, ttlSec: number): Promise<string> {
    const { url } = await new AwsV4Signer({
      ...this.config,
      service: 's3',
      method: request.method,
      headers: request.headers,
      url: `${this.getObjectUrl(key)}?X-Amz-Expires=${ttlSec}`,
      signQuery: true,
      // By default aws4fetch leaves content-length out of the signature.
      allHeaders: true,
    }).sign();
    return url.href;
  }

  /** Retries network errors and 5xx statuses, which is safe because each request is idempotent. */
  private async sendRequest(
    key: string,
    { method, headers, body }: ObjectRequest
  ): Promise<HttpResponse> {
    const requestName = `${method} key=${key} to S3_BUCKET_URL`;
    const url = this.getObjectUrl(key);
    const signer = new AwsV4Signer({ ...this.config, service: 's3', method, headers, url });
    const signedHeaders = Object.fromEntries((await signer.sign()).headers);
    const signal = AbortSignal.timeout(this.timeoutMs);

    async function sendAttempt(): Promise<HttpResponse> {
      const response = await sendHttpRequest(requestName, {
        method,
        url,
        headers: signedHeaders,
        body,
        signal,
      });
      if (response.status >= 500) {
        assertSuccessStatus(requestName, response);
      }
      return response;
    }

    const response = await retry(sendAttempt, { retries: RETRY_COUNT, delay: RETRY_DELAY_MS });
    if (!isMissingKey(response)) {
      assertSuccessStatus(requestName, response);
    }
    return response;
  }
}
