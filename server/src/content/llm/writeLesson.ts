import { z } from 'zod';
import { estimateDurationSec } from '../../speech/estimateDuration.ts';
import { removeInvisibleCharacters } from '../../speech/normalization/cleanText.ts';
import { SPEAKERS } from '../../speech/types.ts';
import { sliceRange } from '../partition/blockRanges.ts';
import { QUIZ_QUESTION_COUNT, type LessonContent, type LessonRequest, type ScriptTurn } from '../types.ts';
import { assertNoProblems } from '../validation/ContentValidationError.ts';
import { findQuantities } from '../validation/findQuantities.ts';
import { findQuantityProblems } from '../validation/findQuantityProblems.ts';
import { OPTION_COUNT, validateLessonContent } from '../validation/validateLessonContent.ts';
import type { ChatClient } from './ChatClient.ts';
import { createTextSchema } from './createTextSchema.ts';
import { LESSON_INSTRUCTIONS } from './prompts.ts';
import { toPromptBlocks } from './toPromptBlocks.ts';

const SPOKEN_WORDS_PER_MINUTE = 140;
const LISTENER_PAUSE_SEC = 3;
const MIN_LISTENER_QUESTION_COUNT = 2;
// Models count words poorly: a first draft is sent back to be resized, and a later one only if it is far off.
const FIRST_DRAFT_DURATION_TOLERANCE = 0.15;
const REVISION_DURATION_TOLERANCE = 0.5;

const blockIndexesSchema = z.array(z.int().nonnegative()).max(30);

// An option keeps its markup, which can be the answer itself, as in a question about HTML.
const optionSchema = z.string().overwrite(removeInvisibleCharacters).trim().min(1).max(300);

const turnSchema = z.object({
  speaker: z.enum(SPEAKERS),
  role: z.enum(['framing', 'question', 'fact', 'answer', 'recap']),
  text: createTextSchema(1500),
  blockIndexes: blockIndexesSchema,
  isListenerQuestion: z.boolean(),
});

const questionSchema = z.object({
  conceptName: createTextSchema(120),
  prompt: createTextSchema(500),
  correctOption: optionSchema,
  distractors: z.array(optionSchema).length(OPTION_COUNT - 1),
  explanation: createTextSchema(800),
  blockIndexes: blockIndexesSchema,
  turnIndex: z.int().nonnegative(),
});

const lessonSchema = z.object({
  turns: z.array(turnSchema).max(200),
  questions: z.array(questionSchema).length(QUIZ_QUESTION_COUNT),
});

/** Writes the script and the quiz in one request, so that the quiz tests what the script taught. */
export function writeLesson(client: ChatClient, request: LessonRequest): Promise<LessonContent> {
  const { blocks, lesson, lessonIndex, lessonCount, courseTitle, examName } = request;
  const { title, topics, examples, takeaways, estMinutes } = lesson;
  return client.completeTask({
    name: 'lesson',
    instructions: LESSON_INSTRUCTIONS,
    data: {
      examName,
      courseTitle,
      lessonCount,
      lesson: { number: lessonIndex + 1, title, topics, examples, takeaways },
      targetWordCount: Math.round(estMinutes * SPOKEN_WORDS_PER_MINUTE),
      blocks: toPromptBlocks(sliceRange(blocks, lesson)),
    },
    schema: lessonSchema,
    acceptReply: (reply, attemptIndex) => {
      const content = { turns: reply.turns.map(toScriptTurn), questions: reply.questions };
      const tolerance = attemptIndex === 0 ? FIRST_DRAFT_DURATION_TOLERANCE : REVISION_DURATION_TOLERANCE;
      validateLessonContent(content, request);
      assertNoProblems([
        ...findDialogueProblems(content.turns),
        ...findUncitedMeasurementProblems(content.turns, request),
        ...findDurationProblems(content.turns, estMinutes, tolerance),
      ]);
      return content;
    },
  });
}

function toScriptTurn({ isListenerQuestion, ...turn }: z.infer<typeof turnSchema>): ScriptTurn {
  return { ...turn, pauseAfterSec: isListenerQuestion ? LISTENER_PAUSE_SEC : 0 };
}

function findDialogueProblems(turns: ScriptTurn[]): string[] {
  const silentSpeakers = SPEAKERS.filter((speaker) => !turns.some((turn) => turn.speaker === speaker));
  const problems = silentSpeakers.map((speaker) => `turns: ${speaker} never speaks`);
  const questionCount = turns.filter((turn) => turn.pauseAfterSec > 0).length;
  if (questionCount < MIN_LISTENER_QUESTION_COUNT) {
    problems.push(
      `turns: expected at least ${MIN_LISTENER_QUESTION_COUNT} listener questions, received ${questionCount}`,
    );
  }
  return problems;
}

/** The model chooses each role, so a dose in a "framing" or "question" turn is checked against the whole lesson. */
function findUncitedMeasurementProblems(turns: ScriptTurn[], { blocks, lesson }: LessonRequest): string[] {
  const blockIndexes = sliceRange(blocks, lesson).map((block) => block.index);
  return turns.flatMap(({ role, text }, index) => {
    if (role !== 'framing' && role !== 'question') return [];
    const hasMeasurement = findQuantities(text).some(
      ({ unit, isSpelledOut }) => unit !== null && !isSpelledOut,
    );
    return hasMeasurement
      ? findQuantityProblems({ path: `turns[${index}]`, text, blockIndexes }, blocks)
      : [];
  });
}

function findDurationProblems(turns: ScriptTurn[], estMinutes: number, tolerance: number): string[] {
  const ratio = estimateDurationSec(turns) / (estMinutes * 60);
  if (Math.abs(ratio - 1) <= tolerance) return [];
  return [`turns: the script runs ${Math.round(ratio * 100)}% of the target duration`];
}
