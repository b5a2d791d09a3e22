import type { RequestHandler } from 'express';
import type { Logger, SerializedRequest, SerializedResponse } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs no header and no query string, since those carry tokens, sign-in codes and media signatures. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    serializers: {
      req: ({ method, url }: SerializedRequest) => ({ method, path: url.split('?')[0] }),
      res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
    },
  });
}
