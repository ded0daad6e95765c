import * as Sentry from '@sentry/react-native';
import { omit } from 'es-toolkit';

/** Keeps error types and stack frames. Any message can quote user content, so none is sent. */
export function removeUserContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...omit(event, ['breadcrumbs', 'extra', 'logentry', 'message', 'request', 'user']),
    exception: { values: event.exception?.values?.map((exception) => omit(exception, ['value'])) },
  };
}

/** Without `dsn`, Sentry sends nothing. */
export function startCrashReporting(dsn: string | undefined): void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native crash reports bypass beforeSend, so breadcrumbs are not collected at all.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    beforeSend: removeUserContent,
  });
}
