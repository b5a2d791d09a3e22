import cors from 'cors';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.ts';
import { createAccountRouter } from './features/account/routes.ts';
import { createAskRouter } from './features/ask/routes.ts';
import { requireSession } from './features/auth/requireSession.ts';
import { createSignInRouter, createSignOutRouter } from './features/auth/routes.ts';
import { createCoursesRouter } from './features/courses/routes.ts';
import { createDocumentsRouter } from './features/documents/routes.ts';
import { createEntitlementsRouter } from './features/entitlements/routes.ts';
import { createGenerationRouter } from './features/generation/routes.ts';
import { createHealthRouter } from './features/health/routes.ts';
import { createLessonsRouter } from './features/lessons/routes.ts';
import { createMediaRouter } from './features/media/routes.ts';
import { createStudyRouter } from './features/study/routes.ts';
import { ApiError } from './http/ApiError.ts';
import { createErrorHandler } from './http/createErrorHandler.ts';
import { createRequestLogger } from './http/createRequestLogger.ts';

// The longest paste takes 1.2 MB when JSON escapes every character.
const MAX_JSON_BODY_SIZE = '2mb';

export function createPublicRouters(context: AppContext): Router[] {
  return [createHealthRouter(context), createSignInRouter(context), createMediaRouter(context)];
}

export function createPrivateRouters(context: AppContext): Router[] {
  return [
    createSignOutRouter(context),
    createAccountRouter(context),
    createEntitlementsRouter(context),
    createDocumentsRouter(context),
    createAskRouter(context),
    createCoursesRouter(context),
    createGenerationRouter(context),
    createLessonsRouter(context),
    createStudyRouter(context),
  ];
}

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUST_PROXY);
  app.use(createRequestLogger(context.logger));
  // A media URL is protected by its signature, whichever origin plays it.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(cors({ origin: context.corsOrigins }));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));

  app.use(createPublicRouters(context));
  app.use(requireSession(context), createPrivateRouters(context));

  app.use((req) => {
    throw new ApiError('notFound', `No route matches ${req.method} ${req.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
