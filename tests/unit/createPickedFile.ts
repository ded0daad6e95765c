/** Returns a `PickedFile` with `content`, which is text or bytes. */
export function createPickedFile(content, fields = {}) {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name: 'meeting',
    uri: 'file:///cache/meeting',
    byteCount: bytes.length,
    modifiedAt: new Date(),
    readBytes: jest.fn(async (offset, byteCount) => bytes.slice(offset, offset + byteCount)),
    deleteCopy: jest.fn(),
    ...fields,
  };
}
