/** A code point takes up to 4 bytes in UTF-8, and a file name holds 255. */
const MAX_STEM_LENGTH = 60;
const FALLBACK_STEM = 'Doran';

/** Characters that a file system or a file URI reserves, and control characters. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|%#[\]^{}`\p{Cc}]/gu;

/** Returns `name` as one path segment that every file system accepts, with the same extension. */
export function sanitizeFileName(name: string): string {
  const extension = /\.\w{1,8}$/.exec(name)?.[0] ?? '';
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  return ([...stem].slice(0, MAX_STEM_LENGTH).join('').trim() || FALLBACK_STEM) + extension;
}
