import type {
  AnswerRequest,
  DraftQuestion,
  LessonContent,
  LessonOutline,
  LessonRequest,
  ScriptTurn,
} from '../../src/content/types.ts';
import type { SourceBlock } from '../../src/extraction/types.ts';

/** Two lessons about invented drugs: blocks 0 to 2 and blocks 3 to 4. */
export const SAMPLE_BLOCKS: SourceBlock[] = [
  { index: 0, pageNumber: 1, kind: 'heading', level: 1, text: 'Cardiol for adults over 65' },
  { index: 1, pageNumber: 1, kind: 'paragraph', text: 'The starting dose is 0.5 mg. Give it with food.' },
  { index: 2, pageNumber: 2, kind: 'paragraph', text: 'Hold the dose when the pulse is below 60 bpm.' },
  { index: 3, pageNumber: 3, kind: 'heading', level: 1, text: 'Renalix' },
  { index: 4, pageNumber: 3, kind: 'paragraph', text: 'Store each 5 mg vial in the refrigerator.' },
];

const FIRST_LESSON: LessonOutline = {
  title: 'Giving Cardiol',
  topics: ['dosing', 'monitoring'],
  examples: [],
  takeaways: ['The starting dose is 0.5 mg.'],
  estMinutes: 0.3,
  firstBlockIndex: 0,
  lastBlockIndex: 2,
  firstPageNumber: 1,
  lastPageNumber: 2,
};

const SECOND_LESSON: LessonOutline = {
  ...FIRST_LESSON,
  title: 'Storing Renalix',
  topics: ['storage'],
  takeaways: ['Store each 5 mg vial in the refrigerator.'],
  firstBlockIndex: 3,
  lastBlockIndex: 4,
  firstPageNumber: 3,
  lastPageNumber: 3,
};

export const SAMPLE_LESSON_REQUEST: LessonRequest = {
  blocks: SAMPLE_BLOCKS,
  courseTitle: 'Ward drugs',
  lesson: FIRST_LESSON,
  lessonIndex: 0,
  lessonCount: 2,
  examName: 'NCLEX-RN',
};

export function createAnswerRequest(question: string, overrides: Partial<AnswerRequest> = {}): AnswerRequest {
  const lessons = [FIRST_LESSON, SECOND_LESSON];
  return {
    documentId: 'sample',
    loadBlocks: async () => SAMPLE_BLOCKS,
    lessons,
    history: [],
    examName: null,
    question,
    ...overrides,
  };
}

/** Valid content for SAMPLE_LESSON_REQUEST. The overrides apply to turns[1] and questions[0]. */
export function createLessonContent(
  overrides: { turn?: Partial<ScriptTurn>; question?: Partial<DraftQuestion> } = {},
): LessonContent {
  const doseQuestion: DraftQuestion = {
    conceptName: 'Starting dose',
    prompt: 'What is the starting dose?',
    correctOption: '0.5 mg',
    distractors: ['5 mg', '50 mg', '0.5 g'],
    explanation: 'Cardiol starts at 0.5 mg.',
    blockIndexes: [1],
    turnIndex: 1,
  };
  const otherQuestions = ['First dose', 'Initial dose', 'Usual dose'].map((conceptName) => ({
    ...doseQuestion,
    conceptName,
  }));
  return {
    turns: [
      createQuestionTurn('What is the starting dose?'),
      { ...createAnswerTurn('The starting dose is 0.5 mg.', 1), ...overrides.turn },
      createQuestionTurn('When do you hold it?'),
      createAnswerTurn('When the pulse is below 60 bpm.', 2),
    ],
    questions: [{ ...doseQuestion, ...overrides.question }, ...otherQuestions],
  };
}

function createQuestionTurn(text: string): ScriptTurn {
  return { speaker: 'hostA', role: 'question', text, blockIndexes: [], pauseAfterSec: 3 };
}

function createAnswerTurn(text: string, blockIndex: number): ScriptTurn {
  return { speaker: 'hostB', role: 'answer', text, blockIndexes: [blockIndex], pauseAfterSec: 0 };
}
