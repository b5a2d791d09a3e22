import * as Sentry from '@sentry/react-native';

import { createSentryErrorReporter } from '../createSentryErrorReporter';
import { scrubBreadcrumb, scrubEvent } from '../scrubCrashReport';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

beforeEach(() => jest.mocked(Sentry.init).mockClear());

it.each([undefined, ''])('does not initialize Sentry with the DSN %p', (dsn) => {
  createSentryErrorReporter(dsn);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('initializes Sentry with both scrubbers', () => {
  createSentryErrorReporter('https://key@sentry.test/1');

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ beforeSend: scrubEvent, beforeBreadcrumb: scrubBreadcrumb }),
  );
});

it.each([
  ['load https://api.test/a.mp3?expires=1&signature=abc failed', 'load https://api.test/a.mp3 failed'],
  ['no route for rehear://sign-in?email=sam%40example.com&code=123456', 'no route for rehear://sign-in'],
  ['Authorization: Bearer abc.def', 'Authorization: Bearer [Filtered]'],
])('scrubs the exception %j', (value, expectedValue) => {
  const event = scrubEvent({ type: undefined, exception: { values: [{ value }] } });

  expect(event.exception).toEqual({ values: [{ value: expectedValue }] });
});

it('drops the serialized value of a thrown object', () => {
  const event = scrubEvent({ type: undefined, extra: { __serialized__: { text: 'Pasted notes' } } });

  expect(event.extra).toBeUndefined();
});

it.each(['console', 'touch', 'navigation'])('drops a %s breadcrumb', (category) => {
  expect(scrubBreadcrumb({ category, message: 'Pasted notes' })).toBeNull();
});

it('keeps a request breadcrumb without its query', () => {
  const data = { method: 'GET', url: 'https://api.test/a.mp3?signature=abc', 'http.query': 'signature=abc' };

  const event = scrubEvent({ type: undefined, breadcrumbs: [{ category: 'http', data }] });

  expect(event.breadcrumbs).toEqual([
    { category: 'http', data: { method: 'GET', url: 'https://api.test/a.mp3' } },
  ]);
});
