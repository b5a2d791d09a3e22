import { EventEmitter, once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  createToneWav,
  replyWithWav,
  startMockSpeechEndpoint,
} from '../../../test/mocks/mockSpeechEndpoint.ts';
import { replyWithError, replyWithJson } from '../../../test/mocks/startMockEndpoint.ts';
import { HttpSpeechSynthesizer } from '../HttpSpeechSynthesizer.ts';
import { createTurns, decodeMp3, findOnsetSec, measureLevelDifferenceDb } from './audioUtilities.ts';

async function createSynthesizer(handleRequest?: Parameters<typeof startMockSpeechEndpoint>[0]) {
  const { baseUrl, requests } = await startMockSpeechEndpoint(handleRequest);
  const synthesizer = new HttpSpeechSynthesizer({
    baseUrl,
    model: 'mock-tts',
    voiceA: 'alto',
    voiceB: 'bass',
    maxBackoffMs: 1,
  });
  onTestFinished(() => synthesizer.close());
  return {
    requests,
    getInputs: () => requests.map(({ body }) => body.input),
    synthesizeTexts: (...texts: string[]) =>
      synthesizer.synthesizeScript(createTurns(...texts), { priority: 'normal' }),
  };
}

describe('HttpSpeechSynthesizer', () => {
  it('requests each turn as WAV in its host’s voice', async () => {
    const { synthesizeTexts, requests } = await createSynthesizer();

    await synthesizeTexts('Ready?', 'Yes.');

    expect(new Set(requests.map(({ body }) => body))).toEqual(
      new Set([
        { model: 'mock-tts', voice: 'alto', input: 'Ready?', response_format: 'wav' },
        { model: 'mock-tts', voice: 'bass', input: 'Yes.', response_format: 'wav' },
      ]),
    );
  });

  it.each([
    ['expands English notation', '**Maya:** The dose is 5–10 µg.', 'The dose is 5 to 10 micrograms.'],
    ['keeps German notation', '**Maya:** Die Dosis ist nicht 5–10 µg.', 'Die Dosis ist nicht 5–10 µg.'],
  ])('%s and removes markup', async (_name, text, expected) => {
    const { synthesizeTexts, getInputs } = await createSynthesizer();

    await synthesizeTexts(text);

    expect(getInputs()).toEqual([expected]);
  });

  it('splits a turn of more than 4,096 characters between sentences', async () => {
    const { synthesizeTexts, getInputs } = await createSynthesizer();

    await synthesizeTexts('Check the pulse. '.repeat(242));

    expect(getInputs()).toEqual([
      'Check the pulse. '.repeat(240).trim(),
      'Check the pulse. Check the pulse.',
    ]);
  });

  it('requests 16 turns at once', async () => {
    const events = new EventEmitter();
    const lastRequest = once(events, 'request 15');
    const { synthesizeTexts } = await createSynthesizer(async (_body, requestIndex) => {
      events.emit(`request ${requestIndex}`);
      await lastRequest;
      return replyWithWav();
    });

    const { turnStartSecs } = await synthesizeTexts(...Array(16).fill('Hello.'));

    expect(turnStartSecs).toHaveLength(16);
  });

  it.each([
    ['a 500', replyWithError(500)],
    ['a body that is not WAV', replyWithJson({ status: 'loading' })],
    ['a truncated WAV', replyWithWav(createToneWav().subarray(0, 1000))],
  ])('retries only the turn that got %s', async (_name, failure) => {
    const failures = [failure];
    const { synthesizeTexts, getInputs } = await createSynthesizer(
      ({ input }) => (input === 'Two.' && failures.pop()) || replyWithWav(),
    );

    await synthesizeTexts('One.', 'Two.', 'Three.');

    expect(getInputs().sort()).toEqual(['One.', 'Three.', 'Two.', 'Two.']);
  });

  it('fails when a turn keeps failing', async () => {
    const { synthesizeTexts } = await createSynthesizer(() => replyWithError(503));

    await expect(synthesizeTexts('Hello.')).rejects.toThrow('POST audio/speech failed with status 503');
  });

  it('keeps start times exact when the voices have different sample rates', async () => {
    const { synthesizeTexts } = await createSynthesizer(({ voice }) =>
      replyWithWav(createToneWav({ sampleRate: voice === 'alto' ? 44_100 : 16_000 })),
    );

    const { mp3, turnStartSecs } = await synthesizeTexts('One.', 'Two.', 'Three.', 'Four.');

    const audio = await decodeMp3(mp3);
    const errorSecs = turnStartSecs.map((startSec) =>
      Math.abs(findOnsetSec(audio, startSec - 0.3) - startSec),
    );
    expect(Math.max(...errorSecs)).toBeLessThan(0.005);
  });

  it('matches a quiet voice to a loud one within 1 dB', async () => {
    const { synthesizeTexts } = await createSynthesizer(({ voice }) =>
      replyWithWav(createToneWav({ amplitude: voice === 'alto' ? 0.9 : 0.05 })),
    );

    const { mp3, turnStartSecs } = await synthesizeTexts('One.', 'Two.');

    expect(measureLevelDifferenceDb(await decodeMp3(mp3), turnStartSecs[1])).toBeLessThan(1);
  });
});
