import { BillingError, type BillingErrorCode } from '@/dependencies/Billing';
import {
  MAX_PASTE_LENGTH,
  MAX_PDF_MEGABYTES,
  MAX_PDF_PAGE_COUNT,
  MIN_PASTE_LENGTH,
} from '@/domain/materialLimits';
import { formatCount, formatNumber } from '@/utils/format';

import { ApiError, NetworkError } from './errors';
import type { ErrorCode, ErrorResponse, SourceDocument } from './types';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';
const SERVER_ERROR_MESSAGE = 'Something went wrong on our side. Please try again in a moment.';
const NETWORK_ERROR_MESSAGE = 'We can’t reach Rehear. Check your connection and try again.';

const ERROR_MESSAGES: Record<ErrorCode | BillingErrorCode, string> = {
  answerUnavailable: 'We couldn’t answer just now, and this question wasn’t counted. Please try again.',
  askLimitReached: 'You’ve used your free questions for this document.',
  codeAttemptsExceeded: 'That was too many tries. Send yourself a new code.',
  codeExpired: 'That code has expired or was already used. Send yourself a new code.',
  codeInvalid: 'That code isn’t right.',
  databaseUnavailable: SERVER_ERROR_MESSAGE,
  estimateChanged: 'The estimate has changed. Check it and confirm again.',
  fairUseLimitReached: 'You’ve reached the daily fair-use limit for this document.',
  fileTooLarge: `This PDF is too large. The limit is ${MAX_PDF_MEGABYTES} MB.`,
  freeLessonInPaidJob: 'Your first lesson is free. Generate it first, then the rest.',
  freeLessonInProgress: 'Your free lesson is already being made.',
  insufficientCredits: 'You don’t have enough credits for these lessons.',
  internalError: SERVER_ERROR_MESSAGE,
  invalidRequest: 'We couldn’t accept that. Check what you entered and try again.',
  lessonsNotOutlined: 'Some of these lessons have already been started.',
  mailUnavailable: 'We couldn’t send the e-mail. Please try again in a moment.',
  mediaUnavailable: SERVER_ERROR_MESSAGE,
  notFound: 'This is no longer here. It may have been deleted.',
  proRequired: 'You need Rehear Pro for this.',
  purchaseFailed: 'The purchase didn’t go through, and you weren’t charged.',
  purchaseInvalid: 'The store couldn’t confirm this purchase.',
  rangeNotSatisfiable: UNEXPECTED_ERROR_MESSAGE,
  rateLimited: 'That was too many requests.',
  requestTooLarge: 'This is too much to send at once. Try a shorter part.',
  signatureInvalid: 'This link has expired. Please try again.',
  storeUnavailable: 'We can’t reach the store right now. Please try again later.',
  subscriptionOwnedByAnotherAccount:
    'This subscription belongs to another Rehear account. Sign in with that address to use it.',
  textTooLong: `This text is too long. The limit is ${formatNumber(MAX_PASTE_LENGTH)} characters.`,
  textTooShort: `This text is too short. Paste at least ${MIN_PASTE_LENGTH} characters.`,
  unauthorized: 'Your session has ended. Sign in again to pick up where you left off.',
  uploadLimitReached: 'You’ve reached the daily limit for new courses.',
};

const DOCUMENT_FAILURE_MESSAGES: Record<NonNullable<SourceDocument['failureReason']>, string> = {
  noAnswerKey:
    'These questions come without answers, so there is nothing to teach from. Try a version with the answer key.',
  notPdf: 'This file isn’t a PDF. Export it as one, or paste its text.',
  nothingToTeach:
    'We found too little to teach in this material. Try notes or a chapter with full sentences.',
  pageUnreadable:
    'Could not read this page. It may be down or behind a paywall. You can paste its text instead.',
  pdfCorrupt: 'This PDF is damaged and can’t be opened. Try downloading or exporting it again.',
  pdfEncrypted: 'This PDF is protected by a password. Save a copy without one and try again.',
  pdfScanned: 'This PDF is a scan with no text in it. Try a version whose text you can select.',
  processingFailed: SERVER_ERROR_MESSAGE,
  tooComplex: 'This material is too complex to read in one go. Try a smaller part of it.',
  tooManyPages: `This PDF has too many pages. The limit is ${MAX_PDF_PAGE_COUNT}.`,
  unsupportedLanguage: 'Rehear can only teach material written in English for now.',
};

function formatRetryDelay(retryAfterSec: number): string {
  const minutes = Math.max(1, Math.ceil(retryAfterSec / 60));
  return minutes < 60 ? formatCount(minutes, 'minute') : formatCount(Math.ceil(minutes / 60), 'hour');
}

function getDetailsMessage({ retryAfterSec, remainingAttemptCount }: ErrorResponse['details']): string {
  if (retryAfterSec !== undefined) {
    return `Try again in ${formatRetryDelay(retryAfterSec)}.`;
  }
  if (remainingAttemptCount === undefined) {
    return '';
  }
  return remainingAttemptCount === 0
    ? 'Send yourself a new code.'
    : `You have ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`;
}

export function getErrorCodeMessage(code: ErrorCode): string {
  // A newer server can send a code that this build does not know.
  return ERROR_MESSAGES[code] ?? UNEXPECTED_ERROR_MESSAGE;
}

/** The learner's words for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return `${getErrorCodeMessage(error.code)} ${getDetailsMessage(error.details)}`.trim();
  }
  if (error instanceof BillingError) {
    return ERROR_MESSAGES[error.code];
  }
  return error instanceof NetworkError ? NETWORK_ERROR_MESSAGE : UNEXPECTED_ERROR_MESSAGE;
}

export function getDocumentFailureMessage({ failureReason, pageCount }: SourceDocument): string {
  if (failureReason === 'tooManyPages' && pageCount !== null) {
    return `This PDF has ${formatCount(pageCount, 'page')}. The limit is ${MAX_PDF_PAGE_COUNT}.`;
  }
  return (failureReason && DOCUMENT_FAILURE_MESSAGES[failureReason]) ?? UNEXPECTED_ERROR_MESSAGE;
}
