import { describe, expect, it } from 'vitest';
import { createLessonContent, SAMPLE_LESSON_REQUEST } from '../../../../test/mocks/sampleLesson.ts';
import type { ScriptTurn } from '../../types.ts';
import { createGenerator, readRequestData } from './createGenerator.ts';

function createOutput(turn: Partial<ScriptTurn> = {}) {
  const { turns, questions } = createLessonContent({ turn });
  return {
    turns: turns.map(({ pauseAfterSec, ...fields }) => ({
      ...fields,
      isListenerQuestion: pauseAfterSec > 0,
    })),
    questions,
  };
}

function createRequest(estMinutes: number) {
  return { ...SAMPLE_LESSON_REQUEST, lesson: { ...SAMPLE_LESSON_REQUEST.lesson, estMinutes } };
}

describe('LlmContentGenerator.generateLesson', () => {
  it('returns the model’s script and quiz', async () => {
    const { generator } = await createGenerator(createOutput());

    expect(await generator.generateLesson(SAMPLE_LESSON_REQUEST)).toEqual(createLessonContent());
  });

  it('sends the exam name, the target length and only the lesson’s blocks as data', async () => {
    const { generator, requests } = await createGenerator(createOutput());

    await generator.generateLesson(SAMPLE_LESSON_REQUEST);

    expect(readRequestData(requests[0])).toMatchObject({
      examName: 'NCLEX-RN',
      targetWordCount: 42,
      blocks: [{ index: 0 }, { index: 1 }, { index: 2 }],
    });
  });

  it('keeps the learner’s text out of the system prompt', async () => {
    const { generator, requests } = await createGenerator(createOutput());

    await generator.generateLesson(SAMPLE_LESSON_REQUEST);

    expect(requests[0]?.body.messages[0]?.content).not.toMatch(/NCLEX|Cardiol|Ward drugs/);
  });

  it.each(['fact', 'framing'] as const)('rejects a %s turn that turns 0.5 mg into 5 mg', async (role) => {
    const { generator } = await createGenerator(createOutput({ role, text: 'The starting dose is 5 mg.' }));

    await expect(generator.generateLesson(SAMPLE_LESSON_REQUEST)).rejects.toThrow(
      'turns[1]: the quantity at index 0 does not occur',
    );
  });

  it('accepts the correction of an ungrounded draft', async () => {
    const { generator } = await createGenerator(
      createOutput({ text: 'The starting dose is 5 mg.' }),
      createOutput(),
    );

    const { turns } = await generator.generateLesson(SAMPLE_LESSON_REQUEST);

    expect(turns[1]?.text).toBe('The starting dose is 0.5 mg.');
  });

  it('removes a speaker label and markup from a turn', async () => {
    const { generator } = await createGenerator(
      createOutput({ text: 'Theo: The starting dose is **0.5 mg**.' }),
    );

    const { turns } = await generator.generateLesson(SAMPLE_LESSON_REQUEST);

    expect(turns[1]?.text).toBe('The starting dose is 0.5 mg.');
  });

  it('asks once for a script that is a quarter too short to be resized', async () => {
    const { generator, requests } = await createGenerator(createOutput());

    await generator.generateLesson(createRequest(0.4));

    expect(requests).toHaveLength(2);
  });

  it('rejects a script that stays far shorter than estMinutes', async () => {
    const { generator } = await createGenerator(createOutput());

    await expect(generator.generateLesson(createRequest(6))).rejects.toThrow(
      'the script runs 5% of the target duration',
    );
  });
});
