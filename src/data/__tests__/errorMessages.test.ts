import { buildDocument } from '@test/builders';

import { getDocumentFailureMessage, getErrorMessage } from '../errorMessages';
import { parseApiError } from '../errors';

it.each([
  ['rateLimited', { retryAfterSec: 5 }, 'That was too many requests. Try again in 1 minute.'],
  [
    'uploadLimitReached',
    { retryAfterSec: 3_600 },
    'You’ve reached the daily limit for new courses. Try again in 1 hour.',
  ],
  ['codeInvalid', { remainingAttemptCount: 4 }, 'That code isn’t right. You have 4 tries left.'],
  ['codeInvalid', { remainingAttemptCount: 0 }, 'That code isn’t right. Send yourself a new code.'],
  ['codeOfANewerServer', {}, 'Something went wrong. Please try again.'],
])('words the error code %s with details %j', (code, details, expectedMessage) => {
  expect(getErrorMessage(parseApiError(400, { code, message: 'technical', details }))).toBe(expectedMessage);
});

it('hides the message of an unexpected error', () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).toBe(
    'Something went wrong. Please try again.',
  );
});

it.each([
  ['tooManyPages', 'This PDF has 417 pages. The limit is 300.'],
  ['pdfEncrypted', 'This PDF is protected by a password.'],
  ['pdfScanned', 'This PDF is a scan with no text in it.'],
  ['pdfCorrupt', 'This PDF is damaged'],
  ['pageUnreadable', 'Could not read this page'],
] as const)('words the failureReason %s', (failureReason, expectedText) => {
  expect(getDocumentFailureMessage(buildDocument({ failureReason, pageCount: 417 }))).toContain(expectedText);
});
