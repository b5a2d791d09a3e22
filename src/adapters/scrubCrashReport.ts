import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

/** A query string holds a media signature, or the address and code of a sign-in link. */
const QUERY_STRING = /\?[\w%-]+=[^\s"']*/g;
const BEARER_TOKEN = /Bearer \S+/g;

/** Other categories, such as console and touch, can quote the learner's material. */
const ALLOWED_BREADCRUMB_CATEGORIES = new Set([
  'app.lifecycle',
  'device.event',
  'fetch',
  'http',
  'network.event',
  'xhr',
]);
const ALLOWED_BREADCRUMB_FIELDS = new Set(['action', 'method', 'state', 'status_code', 'url']);

function scrubText(text: string): string {
  return text.replace(QUERY_STRING, '').replace(BEARER_TOKEN, 'Bearer [Filtered]');
}

export function scrubBreadcrumb({
  category,
  type,
  level,
  timestamp,
  data = {},
}: Breadcrumb): Breadcrumb | null {
  if (category === undefined || !ALLOWED_BREADCRUMB_CATEGORIES.has(category)) {
    return null;
  }
  const allowedEntries = Object.entries(data)
    .filter(([field]) => ALLOWED_BREADCRUMB_FIELDS.has(field))
    .map(([field, value]) => [field, typeof value === 'string' ? scrubText(value) : value]);
  return { category, type, level, timestamp, data: Object.fromEntries(allowedEntries) };
}

export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const exceptions = event.exception?.values?.map((exception) => ({
    ...exception,
    value: exception.value && scrubText(exception.value),
  }));
  return {
    ...event,
    message: event.message && scrubText(event.message),
    exception: exceptions && { values: exceptions },
    // The native SDKs add their own breadcrumbs to an event without calling beforeBreadcrumb.
    breadcrumbs: event.breadcrumbs?.flatMap((breadcrumb) => scrubBreadcrumb(breadcrumb) ?? []),
    extra: undefined,
    request: undefined,
  };
}
