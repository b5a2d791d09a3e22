import { sumBy } from 'es-toolkit';
import { normalizeForFlite } from './normalization/normalizeForFlite.ts';
import type { Speaker, SpeechTurn } from './types.ts';

const TURN_OVERHEAD_SEC = 0.5;
const SEC_PER_CHARACTER: Record<Speaker, number> = { hostA: 0.058, hostB: 0.065 };

/** Predicts the duration of the script in the built-in voices, pauses included. */
export function estimateDurationSec(turns: SpeechTurn[]): number {
  return sumBy(
    turns,
    (turn) =>
      normalizeForFlite(turn.text).length * SEC_PER_CHARACTER[turn.speaker] +
      TURN_OVERHEAD_SEC +
      turn.pauseAfterSec,
  );
}
