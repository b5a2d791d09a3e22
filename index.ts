import { createDeviceDependencies } from '@/adapters/createDeviceDependencies';
import { createSentryErrorReporter } from '@/adapters/createSentryErrorReporter';
import { registerApp } from '@/registerApp';

const TRAILING_SLASH = /\/$/;

const errorReporter = createSentryErrorReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(TRAILING_SLASH, '');
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
}

registerApp(createDeviceDependencies({ apiUrl, errorReporter }));
