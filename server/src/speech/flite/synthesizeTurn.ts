import { once } from 'es-toolkit/function';
import { encodeTurn, type TurnRecording } from '../audio/encodeTurn.ts';
import { normalizeForFlite } from '../normalization/normalizeForFlite.ts';
import { splitText } from '../splitText.ts';
import type { SpeechTurn } from '../types.ts';
import { FliteEngine } from './FliteEngine.ts';
import type { FliteProgram } from './fliteProgram.ts';
import { FLITE_SAMPLE_RATE, FLITE_VOICES } from './voices.ts';

export interface FliteTask {
  program: FliteProgram;
  turn: SpeechTurn;
}

// Flite's memory grows by about 1 MB for each second of one utterance.
const MAX_UTTERANCE_LENGTH = 300;

const getThreadEngine = once((program: FliteProgram) => new FliteEngine(program));

export function recordTurn(engine: FliteEngine, { speaker, text, pauseAfterSec }: SpeechTurn): TurnRecording {
  const utterances = splitText(normalizeForFlite(text), MAX_UTTERANCE_LENGTH);
  const wavFiles = utterances.map((utterance) => engine.speakText(utterance, FLITE_VOICES[speaker]).wavFile);
  return { wavFiles, pauseAfterSec, outputSampleRate: FLITE_SAMPLE_RATE };
}

/** Runs on a worker thread. */
export function synthesizeTurn({ program, turn }: FliteTask): Promise<Uint8Array> {
  return encodeTurn(recordTurn(getThreadEngine(program), turn));
}
