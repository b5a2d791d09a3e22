import { encodeTurn, type TurnRecording } from '../audio/encodeTurn.ts';
import { normalizeForFlite } from '../normalization/normalizeForFlite.ts';
import { splitText } from '../splitText.ts';
import type { SpeechTurn } from '../types.ts';
import { runFlite } from './runFlite.ts';
import { FLITE_SAMPLE_RATE, FLITE_VOICES } from './voices.ts';

// Flite's memory grows by about 1 MB for each second of one utterance.
const MAX_UTTERANCE_LENGTH = 400;

export async function recordTurn(turn: SpeechTurn): Promise<TurnRecording> {
  const wavFiles: Uint8Array[] = [];
  for (const utterance of splitText(normalizeForFlite(turn.text), MAX_UTTERANCE_LENGTH)) {
    const { wavFile } = await runFlite(utterance, FLITE_VOICES[turn.speaker]);
    wavFiles.push(wavFile);
  }
  return { wavFiles, pauseAfterSec: turn.pauseAfterSec, outputSampleRate: FLITE_SAMPLE_RATE };
}

/** Runs on a worker thread. */
export async function synthesizeTurn(turn: SpeechTurn): Promise<Uint8Array> {
  return encodeTurn(await recordTurn(turn));
}
