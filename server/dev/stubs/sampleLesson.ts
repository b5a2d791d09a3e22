import type { LessonContent, LessonOutline, ScriptTurn } from '../../src/content/types.ts';
import type { SourceBlock } from '../../src/extraction/types.ts';

const SAMPLE_CONCEPTS = [
  {
    conceptName: 'When to hold a beta blocker',
    prompt: 'Which finding means you should hold a beta blocker?',
    fact: 'Take the apical pulse for a full minute. If it is under 60, hold the dose and call the prescriber.',
    correctOption: 'Apical pulse of 54',
    distractors: ['Blood pressure of 148/92', 'Respiratory rate of 18', 'Potassium of 4.1 mEq/L'],
  },
  {
    conceptName: 'Beta blockers and the airways',
    prompt: 'Which condition makes a non-selective beta blocker unsafe?',
    fact: 'Non-selective beta blockers can narrow the airways, so they are avoided in asthma.',
    correctOption: 'Asthma',
    distractors: ['Migraine', 'Glaucoma', 'Essential tremor'],
  },
  {
    conceptName: 'Stopping a beta blocker',
    prompt: 'What can happen when a beta blocker is stopped suddenly?',
    fact: 'Stopping suddenly can cause rebound tachycardia and angina. The dose is tapered over one to two weeks.',
    correctOption: 'Rebound tachycardia',
    distractors: ['Severe bradycardia', 'Persistent dry cough', 'Low serum potassium'],
  },
  {
    conceptName: 'Beta blockers and diabetes',
    prompt: 'Which sign of hypoglycemia can a beta blocker mask?',
    fact: 'Beta blockers can mask the rapid pulse of hypoglycemia, so clients with diabetes check their glucose more often.',
    correctOption: 'A rapid pulse',
    distractors: ['Heavy sweating', 'Sudden hunger', 'Confusion'],
  },
];

export const SAMPLE_BLOCKS: SourceBlock[] = SAMPLE_CONCEPTS.map(({ fact }, index) => ({
  kind: 'paragraph',
  index,
  pageNumber: null,
  text: fact,
}));

export const SAMPLE_TEXT: string = SAMPLE_BLOCKS.map((block) => block.text).join('\n\n');

export const SAMPLE_LESSON_OUTLINE: LessonOutline = {
  title: 'Beta blockers',
  topics: ['Checks before a dose', 'Asthma', 'Tapering'],
  examples: ['A client whose apical pulse is 54 does not get the dose.'],
  takeaways: ['Hold the dose when the apical pulse is under 60.', 'Never stop a beta blocker suddenly.'],
  estMinutes: 6,
  firstBlockIndex: 0,
  lastBlockIndex: SAMPLE_BLOCKS.length - 1,
  firstPageNumber: null,
  lastPageNumber: null,
};

/** A question turn and a fact turn for each concept, with equal pauses that add up to `durationSec`. */
export function createSampleLessonContent(durationSec: number): LessonContent {
  const pauseAfterSec = durationSec / (2 * SAMPLE_CONCEPTS.length);
  return {
    turns: SAMPLE_CONCEPTS.flatMap(({ prompt, fact }, index): ScriptTurn[] => [
      { speaker: 'hostB', role: 'question', text: prompt, pauseAfterSec, blockIndexes: [] },
      { speaker: 'hostA', role: 'fact', text: fact, pauseAfterSec, blockIndexes: [index] },
    ]),
    questions: SAMPLE_CONCEPTS.map(({ fact, ...question }, index) => ({
      ...question,
      explanation: fact,
      blockIndexes: [index],
      turnIndex: 2 * index + 1,
    })),
  };
}
