import type { RequestHandler } from 'express';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';
import { findSession } from './sessions.ts';

const BEARER_TOKEN_PATTERN = /^Bearer (\S+)$/i;

export function requireSession(context: AppContext): RequestHandler {
  return async (req, res, next) => {
    const token = req.get('Authorization')?.match(BEARER_TOKEN_PATTERN)?.[1];
    const session = token && (await findSession(context, token));
    if (!session) throw new ApiError('unauthorized', 'The bearer token is missing, unknown or expired');
    Object.assign(res.locals, session);
    res.set('Cache-Control', 'no-store');
    next();
  };
}
