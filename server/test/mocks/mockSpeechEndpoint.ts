import { range } from 'es-toolkit';
import type { SpeechCreateParams } from 'openai/resources/audio/speech';
import { WaveFile } from '../../src/speech/audio/WaveFile.ts';
import {
  replyWithError,
  startMockEndpoint,
  type MockEndpoint,
  type MockReply,
  type RequestHandler,
} from './startMockEndpoint.ts';

const MAX_INPUT_LENGTH = 4096;
const TONE_FREQUENCY_HZ = 440;
const MAX_INT16 = 32_767;

/** Refuses an empty or overlong input as the protocol does, and any format but WAV. */
export function startMockSpeechEndpoint(
  handleRequest: RequestHandler<SpeechCreateParams> = () => replyWithWav(),
): Promise<MockEndpoint<SpeechCreateParams>> {
  return startMockEndpoint<SpeechCreateParams>('audio/speech', (body, requestIndex) => {
    const isValid =
      body.input !== '' && body.input.length <= MAX_INPUT_LENGTH && body.response_format === 'wav';
    return isValid ? handleRequest(body, requestIndex) : replyWithError(400);
  });
}

export function replyWithWav(wavFile = createToneWav()): MockReply {
  return (response) => response.writeHead(200, { 'content-type': 'audio/wav' }).end(wavFile);
}

export function createToneWav({
  durationSec = 0.2,
  sampleRate = 24_000,
  amplitude = 0.5,
  channelCount = 1,
  bitDepth = '16',
} = {}): Buffer {
  const samples = range(Math.round(durationSec * sampleRate)).map((index) =>
    Math.round(amplitude * MAX_INT16 * Math.sin((2 * Math.PI * TONE_FREQUENCY_HZ * index) / sampleRate)),
  );
  const wav = new WaveFile();
  wav.fromScratch(
    channelCount,
    sampleRate,
    '16',
    range(channelCount).map(() => samples),
  );
  wav.toBitDepth(bitDepth);
  return Buffer.from(wav.toBuffer());
}
