import { mean, sumBy } from 'es-toolkit/math';

export interface PcmAudio {
  /** Mono, from -1 to 1. */
  samples: Float32Array;
  sampleRate: number;
}

const TARGET_SPEECH_RMS = 0.13;
const MAX_PEAK = 0.95;
const LOUDNESS_WINDOW_SEC = 0.05;
// Both thresholds are relative to the peak, so they hold at any recording level.
const SPEECH_WINDOW_THRESHOLD = 0.03;
const SILENCE_THRESHOLD = 0.006;
// Keeps the quiet start of a consonant such as "f".
const TRIM_MARGIN_SEC = 0.04;

export function concatenateSamples(parts: Float32Array[]): Float32Array {
  const samples = new Float32Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}

/** Removes leading and trailing silence, whose length differs from one engine and voice to the next. */
export function trimSilence({ samples, sampleRate }: PcmAudio): PcmAudio {
  const threshold = findPeak(samples) * SILENCE_THRESHOLD;
  const isAudible = (sample: number): boolean => Math.abs(sample) > threshold;
  const marginLength = Math.round(TRIM_MARGIN_SEC * sampleRate);
  const startIndex = Math.max(0, samples.findIndex(isAudible) - marginLength);
  const endIndex = samples.findLastIndex(isAudible) + 1 + marginLength;
  return { samples: samples.subarray(startIndex, endIndex), sampleRate };
}

/** Scales the speech to TARGET_SPEECH_RMS, or as near to it as MAX_PEAK allows. */
export function normalizeLoudness(audio: PcmAudio): PcmAudio {
  const peak = findPeak(audio.samples);
  const speechPowers = measureWindowPowers(audio).filter(
    (power) => Math.sqrt(power) > peak * SPEECH_WINDOW_THRESHOLD,
  );
  if (speechPowers.length === 0) return audio;

  const gain = Math.min(TARGET_SPEECH_RMS / Math.sqrt(mean(speechPowers)), MAX_PEAK / peak);
  return { ...audio, samples: audio.samples.map((sample) => sample * gain) };
}

function findPeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

function measureWindowPowers({ samples, sampleRate }: PcmAudio): number[] {
  const windowLength = Math.ceil(LOUDNESS_WINDOW_SEC * sampleRate);
  const powers: number[] = [];
  for (let startIndex = 0; startIndex < samples.length; startIndex += windowLength) {
    const window = samples.subarray(startIndex, startIndex + windowLength);
    powers.push(window.reduce((energy, sample) => energy + sample * sample, 0) / window.length);
  }
  return powers;
}
