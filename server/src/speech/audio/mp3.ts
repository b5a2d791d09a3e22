import type { SynthesizedAudio } from '../types.ts';

/** Constant, because Android seeks badly in variable-bitrate files. */
export const MP3_BITRATE_KBPS = 48;

/** At these rates a frame is a whole number of bytes, so a byte offset converts to an exact time. */
export type Mp3SampleRate = 16_000 | 24_000;

const BYTES_PER_SEC = (MP3_BITRATE_KBPS * 1000) / 8;
const CODEC_DELAY_SAMPLE_COUNT = 1105;

/**
 * Concatenates separately encoded turns. The result is one valid stream, because a clip has no header
 * and its first frame borrows no bits from an earlier frame.
 */
export function joinMp3Clips(clips: Uint8Array[], sampleRate: Mp3SampleRate): SynthesizedAudio {
  const turnStartSecs: number[] = [];
  let byteOffset = 0;
  for (const clip of clips) {
    turnStartSecs.push(byteOffset / BYTES_PER_SEC + CODEC_DELAY_SAMPLE_COUNT / sampleRate);
    byteOffset += clip.length;
  }
  return { mp3: Buffer.concat(clips), durationSec: byteOffset / BYTES_PER_SEC, turnStartSecs };
}
