import type { PlaybackState } from '@/data/types';

interface TimestampedRecord {
  updatedAt: string;
}

/** Sorts the least recently updated record first. */
export function compareByUpdatedAt(first: TimestampedRecord, second: TimestampedRecord): number {
  return Date.parse(first.updatedAt) - Date.parse(second.updatedAt);
}

/** A write beats the record that it replaces even when the phone's clock is behind. */
export function getNextUpdatedAt(previousRecord: TimestampedRecord | undefined, now: Date): string {
  const earliestTimeMs = previousRecord ? Date.parse(previousRecord.updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTimeMs)).toISOString();
}

/** `localRecord` wins a tie, as it will when the server receives it. */
export function selectLatest<StudyRecord extends TimestampedRecord>(
  localRecord: StudyRecord,
  serverRecord: StudyRecord,
): StudyRecord {
  return compareByUpdatedAt(localRecord, serverRecord) < 0 ? serverRecord : localRecord;
}

function selectEarliestTime(firstTime: string | null, secondTime: string | null): string | null {
  if (firstTime === null || secondTime === null) {
    return firstTime ?? secondTime;
  }
  return Date.parse(firstTime) <= Date.parse(secondTime) ? firstTime : secondTime;
}

/** The latest position wins, and the earliest completedAt wins on its own. */
export function mergePlaybackStates(localState: PlaybackState, serverState: PlaybackState): PlaybackState {
  const completedAt = selectEarliestTime(localState.completedAt, serverState.completedAt);
  return { ...selectLatest(localState, serverState), completedAt };
}
