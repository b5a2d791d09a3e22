import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError } from './ApiError.ts';

/** The errors that Express and its body parser raise for a malformed request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), type: z.string().optional() });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === 413)
    return new ApiError('requestTooLarge', 'The request body exceeds the size limit');
  if (clientError) return new ApiError('invalidRequest', `Malformed request: ${clientError.type ?? 'URL'}`);
  return new ApiError('internalError', 'Unexpected server error', {}, { cause: error });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, req, res, next) => {
    if (res.headersSent) return next(error);
    const { status, code, message, details, cause } = convertToApiError(error);
    if (status >= 500 && cause) logger.error({ error: cause, code, path: req.path }, 'request failed');
    if (details.retryAfterSec) res.set('Retry-After', String(details.retryAfterSec));
    res.status(status).json({ code, message, details });
  };
}
