import type { ErrorReporter } from '@/dependencies/ErrorReporter';

export const consoleErrorReporter: ErrorReporter = { captureError: (error) => console.error(error) };
