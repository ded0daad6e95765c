/** Returns the letters and digits of `text` in lower case. */
export function extractAlphanumerics(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
