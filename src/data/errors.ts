import type { ErrorCode, ErrorResponse } from './types';

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorResponse['details'];

  constructor(
    readonly status: number,
    { code, message, details }: ErrorResponse,
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

/** No response arrived: the connection failed or timed out. */
export class NetworkError extends Error {
  constructor(requestDescription: string, cause: unknown) {
    super(`${requestDescription} received no response`, { cause });
    this.name = 'NetworkError';
  }
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'details' in body;
}

/** A proxy in front of the server answers in its own format, which becomes an `internalError`. */
export function parseApiError(status: number, body: unknown): ApiError {
  if (isErrorResponse(body)) {
    return new ApiError(status, body);
  }
  return new ApiError(status, {
    code: 'internalError',
    message: `status ${status} has no ErrorResponse body`,
    details: {},
  });
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** A failed request is no defect of the app, so it is shown to the learner and not reported. */
export function isRequestError(error: unknown): error is ApiError | NetworkError {
  return error instanceof ApiError || error instanceof NetworkError;
}
