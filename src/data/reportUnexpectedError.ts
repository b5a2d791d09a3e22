import type { ErrorReporter } from '@/dependencies/ErrorReporter';

import { isRequestError } from './errors';

/** Reports `error` unless it is a failed request, which is no defect of the app. */
export function reportUnexpectedError(errorReporter: ErrorReporter, error: unknown): void {
  if (!isRequestError(error)) {
    errorReporter.captureError(error);
  }
}
