import type { RequestHandler } from 'express';
import { z } from 'zod';
import { ApiError, type ErrorCode } from './ApiError.ts';

export interface Operation<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  operationId: string;
  description?: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The multipart field that carries a file, when the route accepts one instead of `body`. */
  fileField?: string;
  response?: z.ZodType<Result>;
  /** The success status, 200 by default. */
  status?: number;
  /** Error statuses besides those of validation and authentication. */
  errors?: number[];
}

/** Set by requireSession, which runs before every private route. */
export type SessionLocals = { userId: string; tokenHash: string };

const operationsByMiddleware = new WeakMap<object, Operation>();

function parseInput<Output>(schema: z.ZodType<Output>, input: unknown, errorCode: ErrorCode): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError(errorCode, z.prettifyError(result.error));
  return result.data;
}

/** Creates a middleware that validates the request, types the route's handler and describes it for OpenAPI. */
export function defineOperation<Params, Query, Body, Result>(
  operation: Operation<Params, Query, Body, Result>,
): RequestHandler<Params, Result, Body, Query, SessionLocals> {
  const { params, query, body } = operation;
  const middleware: RequestHandler<Params, Result, Body, Query, SessionLocals> = (req, _res, next) => {
    if (params) req.params = parseInput<Params>(params, req.params, 'notFound');
    if (body && !req.file) req.body = parseInput(body, req.body, 'invalidRequest');
    // In Express 5, req.query is a getter and cannot be assigned.
    if (query) Object.defineProperty(req, 'query', { value: parseInput(query, req.query, 'invalidRequest') });
    next();
  };
  operationsByMiddleware.set(middleware, operation);
  return middleware;
}

export function findOperation(middleware: object): Operation | undefined {
  return operationsByMiddleware.get(middleware);
}
