/** A `FileStore` in memory. `files` maps each path to its bytes. */
export class MemoryFileStore {
  files = new Map();
  /** Files outside the documents directory, by URI. */
  externalFiles = new Map();
  freeByteCount = 32 * 1024 ** 3;
  uploadFile = jest.fn(async () => 200);

  async getByteCount(path) {
    return this.files.get(path)?.length ?? 0;
  }

  async readBytes(path, offset, byteCount) {
    return new Uint8Array(this.files.get(path)?.subarray(offset, offset + byteCount) ?? []);
  }

  async writeBytes(path, offset, bytes) {
    const content = this.files.get(path) ?? Buffer.alloc(0);
    const ranges = [content.subarray(0, offset), bytes, content.subarray(offset + bytes.length)];
    this.files.set(path, Buffer.concat(ranges));
  }

  async importFile(sourceUri, path) {
    if (!this.externalFiles.has(sourceUri)) {
      throw new Error(`No file exists at sourceUri=${sourceUri}`);
    }
    this.files.set(path, this.externalFiles.get(sourceUri));
  }

  async moveFile(sourcePath, targetPath) {
    if (!this.files.has(sourcePath)) {
      throw new Error(`No file exists at sourcePath=${sourcePath}`);
    }
    this.files.set(targetPath, this.files.get(sourcePath));
    this.files.delete(sourcePath);
  }

  async deleteFile(path) {
    this.files.delete(path);
  }

  async deleteDirectory(directoryPath) {
    (await this.listFiles(directoryPath)).forEach(({ path }) => this.files.delete(path));
  }

  async listFiles(directoryPath) {
    return [...this.files]
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .map(([path, bytes]) => ({ path, byteCount: bytes.length, modifiedAt: new Date() }));
  }

  async getUri(path) {
    return `file:///documents/${path}`;
  }

  async getFreeByteCount() {
    return this.freeByteCount;
  }
}
