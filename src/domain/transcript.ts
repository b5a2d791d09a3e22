import type { Segment } from '@/data/types';

/** A player seeks to a frame boundary, which can lie just before the startSec that was requested. */
const SEEK_TOLERANCE_SEC = 0.1;

/** Exactly one segment is current at any position. */
export function isSegmentCurrent(transcript: Segment[], index: number, positionSec: number): boolean {
  const hasStarted = (segment: Segment | undefined): boolean =>
    segment !== undefined && segment.startSec <= positionSec + SEEK_TOLERANCE_SEC;
  return (index === 0 || hasStarted(transcript[index])) && !hasStarted(transcript[index + 1]);
}
