import { HOST_NAMES } from '../../src/content/extractive/script/Dialogue.ts';
import type { DraftQuestion, ScriptTurn } from '../../src/content/types.ts';
import type { EvaluatedCourse, EvaluatedLesson } from './types.ts';

export function formatCourse({ outline, lessons }: EvaluatedCourse): string {
  const skippedPages = outline.skippedPages.map(({ pageNumber, reason }) => `${pageNumber} (${reason})`);
  return [
    `# ${outline.title}`,
    '',
    ...outline.lessons.map(({ title, estMinutes }, index) => `${index + 1}. ${title} (${estMinutes} min)`),
    '',
    `Skipped pages: ${skippedPages.join(', ') || 'none'}`,
    ...lessons.flatMap(formatLesson),
    '',
  ].join('\n');
}

export function formatTurn({ speaker, text, pauseAfterSec }: ScriptTurn): string {
  return `${HOST_NAMES[speaker]}: ${text}${pauseAfterSec > 0 ? ` [pause ${pauseAfterSec} s]` : ''}`;
}

export function formatQuestion(question: DraftQuestion): string {
  const { conceptName, prompt, correctOption, distractors, explanation } = question;
  const technique = 'technique' in question ? ` (${question.technique})` : '';
  const wrongOptions = distractors.map((distractor) => `  [ ] ${distractor}`);
  return [
    prompt,
    `  [x] ${correctOption}`,
    ...wrongOptions,
    `  Explanation: ${explanation}`,
    `  Concept: ${conceptName}${technique}`,
  ].join('\n');
}

function formatLesson({ request: { lesson, lessonIndex }, content }: EvaluatedLesson): string[] {
  return [
    '',
    `## ${lessonIndex + 1}. ${lesson.title}`,
    '',
    ...(lesson.firstPageNumber === null
      ? []
      : [`Pages: ${lesson.firstPageNumber} to ${lesson.lastPageNumber}`]),
    `Topics: ${lesson.topics.join(' | ')}`,
    ...lesson.examples.map((example) => `Example: ${example}`),
    ...lesson.takeaways.map((takeaway) => `Takeaway: ${takeaway}`),
    '',
    ...content.turns.map(formatTurn),
    '',
    ...content.questions.map(formatQuestion),
  ];
}
