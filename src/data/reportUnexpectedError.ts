import { BillingError } from '@/dependencies/Billing';
import type { ErrorReporter } from '@/dependencies/ErrorReporter';

import { isRequestError } from './errors';

/** Reports `error` unless it is a failed request or purchase, which is no defect of the app. */
export function reportUnexpectedError(errorReporter: ErrorReporter, error: unknown): void {
  if (!isRequestError(error) && !(error instanceof BillingError)) {
    errorReporter.captureError(error);
  }
}
