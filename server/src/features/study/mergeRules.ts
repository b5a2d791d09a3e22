import { compact, minBy } from 'es-toolkit';
import type { PlaybackState } from './schemas.ts';

export function clampToNow(time: Date, now: Date): Date {
  return time > now ? now : time;
}

/** `incoming` wins a tie, because writes that are clamped in one request all have the same updatedAt. */
export function selectLatest<StudyRecord extends { updatedAt: Date }>(
  stored: StudyRecord | undefined,
  incoming: StudyRecord,
): StudyRecord {
  return stored && stored.updatedAt > incoming.updatedAt ? stored : incoming;
}

/** The earliest completedAt wins on its own, so replaying a lesson never undoes its completion. */
export function mergePlaybackStates(
  stored: PlaybackState | undefined,
  incoming: PlaybackState,
): PlaybackState {
  const completionTimes = compact([stored?.completedAt, incoming.completedAt]);
  return {
    ...selectLatest(stored, incoming),
    completedAt: minBy(completionTimes, (time) => time.getTime()) ?? null,
  };
}
