import formatMilliseconds from 'format-duration';
import prettyBytes from 'pretty-bytes';

const MINUTES_PER_HOUR = 60;
const MILLISECONDS_PER_SECOND = 1000;
const WHOLE_UNIT_THRESHOLD_BYTES = 10_000_000;
const LOCALE = 'en-US';

/** 200000 gives "200,000". */
export function formatNumber(value: number): string {
  return value.toLocaleString(LOCALE);
}

/** (1, "lesson") gives "1 lesson"; (2, "quiz", "quizzes") gives "2 quizzes". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** 250 gives "4:10". A negative durationSec gives "0:00". */
export function formatDuration(durationSec: number): string {
  return formatMilliseconds(Math.max(0, durationSec) * MILLISECONDS_PER_SECOND);
}

/** 6.4 gives "6 min" and 95 gives "1 h 35 min". Any positive value gives at least "1 min". */
export function formatMinutes(minutes: number): string {
  const roundedMinutes = minutes > 0 ? Math.max(1, Math.round(minutes)) : 0;
  const hours = Math.floor(roundedMinutes / MINUTES_PER_HOUR);
  const remainingMinutes = roundedMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return `${remainingMinutes} min`;
  }
  return remainingMinutes === 0 ? `${hours} h` : `${hours} h ${remainingMinutes} min`;
}

/** 2200000 gives "2.2 MB" and 48200000 gives "48 MB". */
export function formatBytes(byteCount: number): string {
  return prettyBytes(byteCount, {
    locale: LOCALE,
    maximumFractionDigits: byteCount < WHOLE_UNIT_THRESHOLD_BYTES ? 1 : 0,
  });
}

/** Joins the parts that are present with a middle dot: "6:05 · Quiz 4/4". */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
