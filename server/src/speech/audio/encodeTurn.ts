import { once } from 'es-toolkit/function';
import { createMp3Encoder } from 'wasm-media-encoders';
import { decodeWav } from './decodeWav.ts';
import { MP3_BITRATE_KBPS, type Mp3SampleRate } from './mp3.ts';
import { concatenateSamples, normalizeLoudness, trimSilence, type PcmAudio } from './pcm.ts';

export interface TurnRecording {
  /** The parts of one turn, in order, all at one sample rate. Empty when the turn has nothing to say. */
  wavFiles: Uint8Array[];
  pauseAfterSec: number;
  outputSampleRate: Mp3SampleRate;
}

const TURN_GAP_SEC = 0.35;

// One encoder serves a thread: encodeMp3 never yields between configure() and finalize().
const getEncoder = once(createMp3Encoder);

/** Returns the turn's speech at the standard loudness, followed by its gap and pause. */
export function assembleTurn({ wavFiles, pauseAfterSec, outputSampleRate }: TurnRecording): PcmAudio {
  const parts = wavFiles.map(decodeWav);
  const sampleRate = parts[0]?.sampleRate ?? outputSampleRate;
  const samples = concatenateSamples(parts.map((part) => part.samples));
  const speech = normalizeLoudness(trimSilence({ samples, sampleRate }));
  const silence = new Float32Array(Math.round((TURN_GAP_SEC + pauseAfterSec) * sampleRate));
  return { samples: concatenateSamples([speech.samples, silence]), sampleRate };
}

export async function encodeMp3(audio: PcmAudio, outputSampleRate: Mp3SampleRate): Promise<Uint8Array> {
  const encoder = await getEncoder();
  encoder.configure({
    channels: 1,
    sampleRate: audio.sampleRate,
    outputSampleRate,
    bitrate: MP3_BITRATE_KBPS,
  });
  // The encoder reuses its output buffer, so the frames are copied before finalize() overwrites them.
  const frames = encoder.encode([audio.samples]).slice();
  return Buffer.concat([frames, encoder.finalize()]);
}

/** Runs on a worker thread. */
export function encodeTurn(recording: TurnRecording): Promise<Uint8Array> {
  return encodeMp3(assembleTurn(recording), recording.outputSampleRate);
}
