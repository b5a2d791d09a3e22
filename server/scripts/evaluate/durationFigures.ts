import { FliteSpeechSynthesizer } from '../../src/speech/FliteSpeechSynthesizer.ts';
import { formatRate } from './formatRate.ts';
import type { EvaluatedLesson } from './types.ts';

const MAX_RELATIVE_ERROR = 0.15;

/** Synthesizes `lessons` with the built-in voices and compares each duration with the outline's estimate. */
export async function measureDurationFigures(lessons: EvaluatedLesson[]): Promise<string[]> {
  if (lessons.length === 0) return [];
  const synthesizer = new FliteSpeechSynthesizer();
  const errors: number[] = [];
  try {
    for (const { request, content } of lessons) {
      const { durationSec } = await synthesizer.synthesizeScript(content.turns, { priority: 'normal' });
      errors.push(Math.abs(request.lesson.estMinutes * 60 - durationSec) / durationSec);
    }
  } finally {
    await synthesizer.close();
  }
  return [
    formatRate(
      'estMinutes is within 15% of the real duration',
      errors.map((error) => error <= MAX_RELATIVE_ERROR),
    ),
    `Largest error of estMinutes: ${(100 * Math.max(...errors)).toFixed(1)}%`,
  ];
}
