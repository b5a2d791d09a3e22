import { describe, expect, it } from 'vitest';
import { createToneWav } from '../../../../test/mocks/mockSpeechEndpoint.ts';
import { decodeWav } from '../decodeWav.ts';

const RIFF_SIZE_OFFSET = 4;
const DATA_CHUNK_OFFSET = 36;
const DATA_SIZE_OFFSET = 40;

describe('decodeWav', () => {
  it('takes the sample rate from the header', () => {
    expect(decodeWav(createToneWav({ sampleRate: 22_050 })).sampleRate).toBe(22_050);
  });

  it.each(['16', '24', '32f'])('scales samples of bit depth %s to the range -1 to 1', (bitDepth) => {
    const { samples } = decodeWav(createToneWav({ amplitude: 0.5, bitDepth }));

    expect(Math.max(...samples)).toBeCloseTo(0.5);
  });

  it('reads one channel of a stereo file', () => {
    expect(decodeWav(createToneWav({ durationSec: 0.1, channelCount: 2 })).samples).toHaveLength(2400);
  });

  it.each([0, 0x7fff_ffff, 0xffff_ffff])('reads every sample when the size fields are %d', (size) => {
    const wavFile = createToneWav({ durationSec: 0.1 });
    wavFile.writeUInt32LE(size, RIFF_SIZE_OFFSET);
    wavFile.writeUInt32LE(size, DATA_SIZE_OFFSET);

    expect(decodeWav(wavFile).samples).toHaveLength(2400);
  });

  it('skips another chunk that holds the word "data"', () => {
    const tone = createToneWav({ durationSec: 0.1 });
    const noteChunk = Buffer.from('note\x08\0\0\0metadata');
    const wavFile = Buffer.concat([
      tone.subarray(0, DATA_CHUNK_OFFSET),
      noteChunk,
      tone.subarray(DATA_CHUNK_OFFSET),
    ]);

    expect(decodeWav(wavFile).samples).toHaveLength(2400);
  });

  it.each([
    [
      'a truncated file',
      createToneWav().subarray(0, 144),
      'WAV data chunk declares 9600 bytes but holds 100',
    ],
    ['another format', Buffer.from('<html>Bad gateway</html>'), 'No WAV data chunk in 24 bytes'],
    ['a file with no samples', createToneWav({ durationSec: 0 }), 'WAV file has no samples'],
  ])('rejects %s', (_name, wavFile, message) => {
    expect(() => decodeWav(wavFile)).toThrow(message);
  });
});
