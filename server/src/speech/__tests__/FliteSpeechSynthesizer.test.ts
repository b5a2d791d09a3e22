import { range, uniq } from 'es-toolkit';
import { afterAll, describe, expect, it } from 'vitest';
import { estimateDurationSec } from '../estimateDuration.ts';
import { FliteSpeechSynthesizer } from '../FliteSpeechSynthesizer.ts';
import type { SpeechTurn } from '../types.ts';
import { createTurns, decodeMp3, findOnsetSec, measureLevelDifferenceDb } from './audioUtilities.ts';

const DIALOGUE = createTurns('Are the pupils equal?', 'Always check both eyes.', 'Or ask for help.');

const synthesizer = new FliteSpeechSynthesizer();
const synthesizeScript = (turns: SpeechTurn[]) => synthesizer.synthesizeScript(turns, { priority: 'normal' });

afterAll(() => synthesizer.close());

describe('FliteSpeechSynthesizer', () => {
  it('produces an MP3 that decodes without errors', async () => {
    const { mp3 } = await synthesizeScript(DIALOGUE);

    const { errors } = await decodeMp3(mp3);
    expect(errors).toEqual([]);
  });

  it('starts a 48 kbit/s frame every 216 bytes', async () => {
    const { mp3 } = await synthesizeScript(DIALOGUE);

    const frameHeaders = range(0, mp3.length, 216).map((offset) => mp3.toString('hex', offset, offset + 3));
    expect(uniq(frameHeaders)).toEqual(['fff368']);
  });

  it('reports the decoded duration', async () => {
    const { mp3, durationSec } = await synthesizeScript(DIALOGUE);

    const { samples, sampleRate } = await decodeMp3(mp3);
    expect(durationSec).toBeCloseTo(samples.length / sampleRate, 3);
  });

  it('starts the speech of each turn within 0.1 s after its start time', async () => {
    const { mp3, turnStartSecs } = await synthesizeScript(DIALOGUE);

    const audio = await decodeMp3(mp3);
    const delaySecs = turnStartSecs.map((startSec) => findOnsetSec(audio, startSec - 0.3) - startSec);
    expect(delaySecs.map((delaySec) => delaySec >= 0 && delaySec < 0.1)).toEqual([true, true, true]);
  });

  it('adds pauseAfterSec of silence', async () => {
    const turn: SpeechTurn = { speaker: 'hostA', text: 'What comes first?', pauseAfterSec: 0 };

    const withoutPause = await synthesizeScript([turn]);
    const withPause = await synthesizeScript([{ ...turn, pauseAfterSec: 3 }]);

    expect(withPause.durationSec - withoutPause.durationSec).toBeCloseTo(3, 1);
  });

  it('gives the hosts different voices', async () => {
    const hostA = await synthesizeScript([{ speaker: 'hostA', text: 'Hello.', pauseAfterSec: 0 }]);
    const hostB = await synthesizeScript([{ speaker: 'hostB', text: 'Hello.', pauseAfterSec: 0 }]);

    expect(hostA.mp3.equals(hostB.mp3)).toBe(false);
  });

  it('matches the loudness of the voices within 1 dB', async () => {
    const text = 'Check the pulse for one full minute before you give the dose.';

    const { mp3, turnStartSecs } = await synthesizeScript(createTurns(text, text));

    expect(measureLevelDifferenceDb(await decodeMp3(mp3), turnStartSecs[1])).toBeLessThan(1);
  });

  it('gives a start time to a turn with nothing to say', async () => {
    const { turnStartSecs } = await synthesizeScript(createTurns('', '* * *', 'Hello.'));

    expect(uniq(turnStartSecs)).toHaveLength(3);
  });
});

describe('estimateDurationSec', () => {
  it.each([
    [
      'prose',
      [
        'What should the nurse do before moving a patient who has been lying down for several days?',
        'Raise the head of the bed slowly, let the patient sit at the edge, and ask about dizziness.',
        'Why does that matter so much for older adults?',
        'Their blood pressure recovers more slowly, so standing up quickly is a common cause of falls.',
      ],
    ],
    [
      'numbers and acronyms',
      [
        'Give 0.25 mg/kg IV q6h PRN, up to 1,750 mg, if the BP is ≥ 160/95 mmHg.',
        'The VPC uses 10.0.0.0/16, and the NACL allows TCP ports 1024–65535 over HTTPS.',
      ],
    ],
  ])('is within 5 percent of the spoken duration of %s', async (_name, texts) => {
    const turns = createTurns(...texts);
    const { durationSec } = await synthesizeScript(turns);

    const estimatedSec = estimateDurationSec(turns);

    expect(Math.abs(estimatedSec / durationSec - 1)).toBeLessThan(0.05);
  });
});
