import { randomUUID } from 'node:crypto';
import { pickBy } from 'es-toolkit';
import { parseConfig } from '../src/config.ts';
import { createContext, type AppContext } from '../src/context.ts';
import { createLogger } from '../src/logger.ts';
import { FakePurchaseVerifier } from './FakePurchaseVerifier.ts';

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Supplies the settings that production requires, so `environment` needs only DATABASE_URL and SMTP_URL. */
export function createDevContext(
  environment: NodeJS.ProcessEnv,
  overrides: Partial<AppContext> = {},
): AppContext {
  const config = parseConfig({
    PUBLIC_URL: 'http://localhost',
    MAIL_FROM: 'Rehear <hello@example.com>',
    SIGNING_SECRET: randomUUID(),
    ...pickBy(environment, Boolean),
  });
  return createContext(config, {
    logger: createLogger('warn'),
    purchaseVerifier: new FakePurchaseVerifier(),
    corsOrigins: [PREVIEW_ORIGIN],
    // A phone reaches this machine at its LAN address and the preview at localhost. Each gets links that it can open.
    getPublicUrl: (requestHost) => (environment.PUBLIC_URL ? config.PUBLIC_URL : `http://${requestHost}`),
    ...overrides,
  });
}
