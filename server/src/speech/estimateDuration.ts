import { sumBy } from 'es-toolkit';
import { normalizeForFlite } from './normalization/normalizeForFlite.ts';
import type { Speaker, SpeechTurn } from './types.ts';

interface VoiceTiming {
  secPerTurn: number;
  secPerLetter: number;
  secPerPause: number;
  /** In addition to secPerLetter. */
  secPerSpelledLetter: number;
}

// A least-squares fit to synthesized turns. secPerTurn includes the gap that encodeTurn appends.
const VOICE_TIMINGS: Record<Speaker, VoiceTiming> = {
  hostA: { secPerTurn: 0.618, secPerLetter: 0.0639, secPerPause: 0.292, secPerSpelledLetter: 0.147 },
  hostB: { secPerTurn: 0.642, secPerLetter: 0.0736, secPerPause: 0.25, secPerSpelledLetter: 0.177 },
};

// Text with no digit, symbol or acronym is spoken as written, and normalizing it would dominate the cost.
const NOTATION = /[^a-zA-Z .,;:!?'’"“”-]|[A-Z]{2}/;
const WORD = /[a-z]+/g;
const PAUSE = /[.,;:!?] /g;
const SPELLED_LETTER = /(?<!['’])\b(?:[b-z]|ay)\b/g;

/** Predicts the duration of the script in the built-in voices, pauses included. */
export function estimateDurationSec(turns: SpeechTurn[]): number {
  return sumBy(turns, estimateTurnDurationSec);
}

function estimateTurnDurationSec({ speaker, text, pauseAfterSec }: SpeechTurn): number {
  const spokenText = NOTATION.test(text) ? normalizeForFlite(text) : text.toLowerCase();
  const findAll = (pattern: RegExp): string[] => spokenText.match(pattern) ?? [];
  const timing = VOICE_TIMINGS[speaker];
  return (
    timing.secPerTurn +
    timing.secPerLetter * sumBy(findAll(WORD), (word) => word.length) +
    timing.secPerPause * findAll(PAUSE).length +
    timing.secPerSpelledLetter * findAll(SPELLED_LETTER).length +
    pauseAfterSec
  );
}
