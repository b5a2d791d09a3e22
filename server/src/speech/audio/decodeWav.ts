import type { PcmAudio } from './pcm.ts';
import { WaveFile } from './WaveFile.ts';

const RIFF_HEADER_LENGTH = 12;
const CHUNK_ID_LENGTH = 4;
const CHUNK_HEADER_LENGTH = 8;
// A server that streams writes the header before it knows the size: 0, or a value near 2^31 or 2^32.
const MIN_PLACEHOLDER_SIZE = 0x7f00_0000;
const INT16_RANGE = 32_768;

/** Decodes the first channel of a WAV file. Throws when the file is not WAV, is cut short or has no samples. */
export function decodeWav(wavFile: Uint8Array): PcmAudio {
  const wav = new WaveFile(repairDataSize(wavFile));
  if (wav.bitDepth !== '16') wav.toBitDepth('16');

  const [firstChannel] = [wav.getSamples()].flat();
  const sampleRate = 'sampleRate' in wav.fmt ? Number(wav.fmt.sampleRate) : 0;
  if (!firstChannel?.length || sampleRate === 0) throw new Error('WAV file has no samples or no sample rate');
  return { samples: new Float32Array(firstChannel).map((sample) => sample / INT16_RANGE), sampleRate };
}

function repairDataSize(wavFile: Uint8Array): Buffer {
  const bytes = Buffer.from(wavFile);
  const chunkOffset = findDataChunkOffset(bytes);
  const declaredSize = bytes.readUInt32LE(chunkOffset + CHUNK_ID_LENGTH);
  const availableSize = bytes.length - chunkOffset - CHUNK_HEADER_LENGTH;
  if (declaredSize === 0 || declaredSize >= MIN_PLACEHOLDER_SIZE) {
    bytes.writeUInt32LE(availableSize, chunkOffset + CHUNK_ID_LENGTH);
  } else if (declaredSize > availableSize) {
    throw new Error(`WAV data chunk declares ${declaredSize} bytes but holds ${availableSize}`);
  }
  return bytes;
}

function findDataChunkOffset(bytes: Buffer): number {
  let offset = RIFF_HEADER_LENGTH;
  while (offset + CHUNK_HEADER_LENGTH <= bytes.length) {
    if (bytes.toString('latin1', offset, offset + CHUNK_ID_LENGTH) === 'data') return offset;
    const size = bytes.readUInt32LE(offset + CHUNK_ID_LENGTH);
    // A chunk of odd size is followed by a padding byte.
    offset += CHUNK_HEADER_LENGTH + size + (size % 2);
  }
  throw new Error(`No WAV data chunk in ${bytes.length} bytes`);
}
