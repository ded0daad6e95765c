function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats an offset into a recording as `05:12`, or as `1:02:03` from one hour. */
export function formatClockTime(timeMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(timeMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = padTwoDigits(Math.floor(totalSeconds / 60) % 60);
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns the milliseconds of `mm:ss` or `h:mm:ss`, or `null` for any other text. */
export function parseClockTime(text: string): number | null {
  if (!/^\d{1,3}(:[0-5]\d){1,2}$/.test(text)) {
    return null;
  }
  return text.split(':').reduce((seconds, field) => seconds * 60 + Number(field), 0) * 1000;
}
