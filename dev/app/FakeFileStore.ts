import { createSerialQueue } from '~/lib/async/createSerialQueue';
import type { FileEntry, FileStore, UploadOptions } from '~/platform/files/types';

import { devSettingsStore } from './devSettings';

const FREE_BYTES = 32 * 1024 ** 3;
const LOW_FREE_BYTES = 5 * 1024 ** 2;

/** Keeps files in the browser's Cache Storage, which survives a page reload. */
export class FakeFileStore implements FileStore {
  private readonly runSerially = createSerialQueue();

  async getByteCount(path: string): Promise<number> {
    return (await this.loadFile(path)).size;
  }

  async readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array> {
    const range = (await this.loadFile(path)).slice(offset, offset + byteCount);
    return new Uint8Array(await range.arrayBuffer());
  }

  writeBytes(path: string, offset: number, bytes: Uint8Array): Promise<void> {
    return this.accessCache(async (cache) => {
      const file = await readFile(cache, path);
      const ranges = [file.slice(0, offset), bytes.slice(), file.slice(offset + bytes.length)];
      await writeFile(cache, path, new Blob(ranges));
    });
  }

  async importFile(sourceUri: string, path: string): Promise<void> {
    const content = await (await fetch(sourceUri)).blob();
    await this.accessCache((cache) => writeFile(cache, path, content));
  }

  async moveFile(sourcePath: string, targetPath: string): Promise<void> {
    const file = await this.loadFile(sourcePath);
    await this.accessCache((cache) => writeFile(cache, targetPath, file));
    await this.deleteFile(sourcePath);
  }

  async deleteFile(path: string): Promise<void> {
    await this.accessCache((cache) => cache.delete(`/${path}`));
  }

  async deleteDirectory(directoryPath: string): Promise<void> {
    const entries = await this.listFiles(directoryPath);
    await Promise.all(entries.map(({ path }) => this.deleteFile(path)));
  }

  async listFiles(directoryPath: string): Promise<FileEntry[]> {
    const paths = (await this.accessCache((cache) => cache.keys()))
      .map(({ url }) => new URL(url).pathname.slice(1))
      .filter((path) => path.startsWith(`${directoryPath}/`));
    const files = await Promise.all(paths.map((path) => this.loadFile(path)));
    return files.map(({ name, size, lastModified }) => ({
      path: name,
      byteCount: size,
      modifiedAt: new Date(lastModified),
    }));
  }

  async getUri(path: string): Promise<string> {
    return URL.createObjectURL(await this.loadFile(path));
  }

  getFreeByteCount(): Promise<number> {
    return Promise.resolve(devSettingsStore.getState().isStorageLow ? LOW_FREE_BYTES : FREE_BYTES);
  }

  async uploadFile(path: string, url: string, options: UploadOptions = {}): Promise<number> {
    const body = await this.loadFile(path);
    const { status } = await fetch(url, { method: 'PUT', body, signal: options.signal });
    options.onProgress?.(1);
    return status;
  }

  private loadFile(path: string): Promise<File> {
    return this.accessCache((cache) => readFile(cache, path));
  }

  private accessCache<Result>(operation: (cache: Cache) => Promise<Result>): Promise<Result> {
    return this.runSerially(async () => operation(await caches.open('files')));
  }
}

/** Returns an empty file when `path` is missing. */
async function readFile(cache: Cache, path: string): Promise<File> {
  const response = await cache.match(`/${path}`);
  const lastModified = Number(response?.headers.get('modified-at-ms') ?? 0);
  return new File(response ? [await response.blob()] : [], path, { lastModified });
}

function writeFile(cache: Cache, path: string, content: Blob): Promise<void> {
  const headers = { 'modified-at-ms': String(Date.now()) };
  return cache.put(`/${path}`, new Response(content, { headers }));
}
