import { MPEGDecoder } from 'mpg123-decoder';
import type { PcmAudio } from '../audio/pcm.ts';
import type { SpeechTurn } from '../types.ts';

const AUDIBLE_AMPLITUDE = 0.01;

/** The hosts alternate, starting with hostA. */
export function createTurns(...texts: string[]): SpeechTurn[] {
  return texts.map((text, index) => ({
    speaker: index % 2 === 0 ? 'hostA' : 'hostB',
    text,
    pauseAfterSec: 0,
  }));
}

export async function decodeMp3(mp3: Buffer) {
  const decoder = new MPEGDecoder();
  await decoder.ready;
  const { channelData, sampleRate, errors } = decoder.decode(mp3);
  decoder.free();
  return { samples: channelData[0] ?? new Float32Array(), sampleRate, errors };
}

export function findOnsetSec({ samples, sampleRate }: PcmAudio, fromSec: number): number {
  return (
    samples.findIndex(
      (sample, index) => index >= fromSec * sampleRate && Math.abs(sample) > AUDIBLE_AMPLITUDE,
    ) / sampleRate
  );
}

/** Returns the difference in level between the audible samples before and after `boundarySec`. */
export function measureLevelDifferenceDb({ samples, sampleRate }: PcmAudio, boundarySec = 0): number {
  const boundaryIndex = Math.round(boundarySec * sampleRate);
  const powerRatio =
    measurePower(samples.subarray(0, boundaryIndex)) / measurePower(samples.subarray(boundaryIndex));
  return Math.abs(10 * Math.log10(powerRatio));
}

function measurePower(samples: Float32Array): number {
  const audibleSamples = samples.filter((sample) => Math.abs(sample) > AUDIBLE_AMPLITUDE);
  return audibleSamples.reduce((energy, sample) => energy + sample ** 2, 0) / audibleSamples.length;
}
