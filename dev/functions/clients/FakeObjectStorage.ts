import type { ObjectStorage } from '~/functions/src/clients/types';

import { getDevOrigin } from '../../config';

const REQUEST_TTL_SEC = 60;

function createObjectUrl(origin: string, key: string, ttlSec: number, byteCount?: number): string {
  const url = `${origin}/objects/${key}?expiresAtMs=${Date.now() + ttlSec * 1000}`;
  return byteCount === undefined ? url : `${url}&byteCount=${byteCount}`;
}

function assertSuccess(response: Response, key: string): void {
  if (!response.ok) {
    throw new Error(`The dev media server returned status ${response.status} for key=${key}`);
  }
}

/** Stores objects on the dev media server. Its URLs expire, but they are not signed. */
export class FakeObjectStorage implements ObjectStorage {
  /** `appOrigin` is the same server as `origin`, at the address that the app can reach. */
  constructor(
    private readonly origin = getDevOrigin('media'),
    private readonly appOrigin = origin
  ) {}

  createUploadUrl(key: string, options: { byteCount: number; ttlSec: number }): Promise<string> {
    return Promise.resolve(createObjectUrl(this.appOrigin, key, options.ttlSec, options.byteCount));
  }

  createDownloadUrl(key: string, options: { ttlSec: number }): Promise<string> {
    return Promise.resolve(createObjectUrl(this.appOrigin, key, options.ttlSec));
  }

  async getObject(key: string): Promise<Uint8Array | null> {
    const response = await fetch(createObjectUrl(this.origin, key, REQUEST_TTL_SEC));
    if (response.status === 404) {
      return null;
    }
    assertSuccess(response, key);
    return new Uint8Array(await response.arrayBuffer());
  }

  /** The media server derives the content type from the extension of `key`. */
  async putObject(key: string, bytes: Uint8Array, _contentType?: string): Promise<void> {
    const url = createObjectUrl(this.origin, key, REQUEST_TTL_SEC, bytes.length);
    assertSuccess(await fetch(url, { method: 'PUT', body: bytes as Uint8Array<ArrayBuffer> }), key);
  }

  async deleteObject(key: string): Promise<void> {
    const url = createObjectUrl(this.origin, key, REQUEST_TTL_SEC);
    assertSuccess(await fetch(url, { method: 'DELETE' }), key);
  }
}
