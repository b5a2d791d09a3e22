import * as Sentry from '@sentry/react-native';

import type { ErrorReporter } from '@/dependencies/ErrorReporter';

import { scrubBreadcrumb, scrubEvent } from './scrubCrashReport';

// Read by the iOS SDK. Its network breadcrumbs keep query strings, and a native crash report bypasses scrubEvent.
const NATIVE_OPTIONS = { enableNetworkBreadcrumbs: false, enableCaptureFailedRequests: false };

/** Without a `dsn` the SDK is never initialized, and `captureError` sends nothing. */
export function createSentryErrorReporter(dsn: string | undefined): ErrorReporter {
  if (dsn) {
    Sentry.init({
      ...NATIVE_OPTIONS,
      dsn,
      sendDefaultPii: false,
      beforeSend: scrubEvent,
      beforeBreadcrumb: scrubBreadcrumb,
    });
  }
  return { captureError: (error) => Sentry.captureException(error) };
}
