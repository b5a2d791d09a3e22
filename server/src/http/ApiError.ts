import { z } from 'zod';

const errorCodeSchema = z
  .enum([
    'invalidRequest',
    'codeInvalid',
    'codeExpired',
    'codeAttemptsExceeded',
    'textTooShort',
    'textTooLong',
    'purchaseInvalid',
    'unauthorized',
    'proRequired',
    'insufficientCredits',
    'askLimitReached',
    'signatureInvalid',
    'notFound',
    'estimateChanged',
    'lessonsNotOutlined',
    'freeLessonInProgress',
    'freeLessonInPaidJob',
    'subscriptionOwnedByAnotherAccount',
    'fileTooLarge',
    'requestTooLarge',
    'rangeNotSatisfiable',
    'rateLimited',
    'uploadLimitReached',
    'fairUseLimitReached',
    'internalError',
    'mailUnavailable',
    'mediaUnavailable',
    'storeUnavailable',
    'answerUnavailable',
    'databaseUnavailable',
  ])
  .meta({ id: 'ErrorCode' });

export type ErrorCode = z.output<typeof errorCodeSchema>;

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalidRequest: 400,
  codeInvalid: 400,
  codeExpired: 400,
  codeAttemptsExceeded: 400,
  textTooShort: 400,
  textTooLong: 400,
  purchaseInvalid: 400,
  unauthorized: 401,
  proRequired: 402,
  insufficientCredits: 402,
  askLimitReached: 403,
  signatureInvalid: 403,
  notFound: 404,
  estimateChanged: 409,
  lessonsNotOutlined: 409,
  freeLessonInProgress: 409,
  freeLessonInPaidJob: 409,
  subscriptionOwnedByAnotherAccount: 409,
  fileTooLarge: 413,
  requestTooLarge: 413,
  rangeNotSatisfiable: 416,
  rateLimited: 429,
  uploadLimitReached: 429,
  fairUseLimitReached: 429,
  internalError: 500,
  mailUnavailable: 503,
  mediaUnavailable: 503,
  storeUnavailable: 503,
  answerUnavailable: 503,
  databaseUnavailable: 503,
};

const errorDetailsSchema = z
  .object({
    retryAfterSec: z.int(),
    remainingAttemptCount: z.int(),
    textLength: z.int(),
    estimatedCredits: z.int(),
    availableCredits: z.int(),
  })
  .partial();

export const errorResponseSchema = z
  .object({ code: errorCodeSchema, message: z.string(), details: errorDetailsSchema })
  .meta({ id: 'ErrorResponse' });

/** `message` is for developers. The app chooses the learner's words from `code` and `details`. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: z.output<typeof errorDetailsSchema> = {},
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

/** Queries filter by owner, so another user's record is reported exactly like a missing one. */
export function requireRecord<Row>(record: Row | null | undefined, description: string): Row {
  if (record === null || record === undefined)
    throw new ApiError('notFound', `${description} does not exist`);
  return record;
}
