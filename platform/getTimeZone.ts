import { getCalendars } from 'expo-localization';

/** Returns the IANA name of the device's time zone. */
export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
