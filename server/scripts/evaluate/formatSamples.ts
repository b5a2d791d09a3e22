import { drawSample } from './drawSample.ts';
import { formatQuestion, formatTurn } from './formatCourse.ts';
import type { EvaluatedLesson } from './types.ts';

const TURN_SAMPLE_SIZE = 100;
const QUESTION_SAMPLE_SIZE = 60;

/** Shows each sampled turn between its neighbors, with the blocks that it cites. */
export function formatTurnSample(lessons: EvaluatedLesson[], seed: string): string {
  const turns = lessons.flatMap((lesson) =>
    lesson.content.turns.map((turn, index) => ({ ...lesson, turn, index })),
  );
  const entries = drawSample(turns, TURN_SAMPLE_SIZE, seed).map(({ turn, index, ...lesson }, position) => {
    const excerpt = lesson.content.turns.slice(Math.max(index - 1, 0), index + 2);
    return [
      `${position + 1}. ${describeLesson(lesson)}, ${turn.role}`,
      ...excerpt.map((other) => `${other === turn ? '>' : ' '} ${formatTurn(other)}`),
      ...formatSources(lesson, turn.blockIndexes),
    ];
  });
  return joinEntries(entries);
}

export function formatQuestionSample(lessons: EvaluatedLesson[], seed: string): string {
  const questions = lessons.flatMap((lesson) =>
    lesson.content.questions.map((question) => ({ ...lesson, question })),
  );
  const entries = drawSample(questions, QUESTION_SAMPLE_SIZE, seed).map(
    ({ question, ...lesson }, position) => [
      `${position + 1}. ${describeLesson(lesson)}`,
      formatQuestion(question),
      ...formatSources(lesson, question.blockIndexes),
    ],
  );
  return joinEntries(entries);
}

export function describeLesson({ fileName, request }: EvaluatedLesson): string {
  return `${fileName}, lesson ${request.lessonIndex + 1}`;
}

function formatSources({ request }: EvaluatedLesson, blockIndexes: number[]): string[] {
  return blockIndexes.map((index) => `  Source: ${request.blocks[index]?.text}`);
}

function joinEntries(entries: string[][]): string {
  return entries.map((lines) => `${lines.join('\n')}\n`).join('\n');
}
