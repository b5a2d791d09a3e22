import type { ExtractedDocument, SkippedPage, SourceBlock } from '../extraction/types.ts';
import type { SpeechTurn } from '../speech/types.ts';

export const QUIZ_QUESTION_COUNT = 4;

export interface LessonOutline {
  title: string;
  topics: string[];
  examples: string[];
  takeaways: string[];
  /** Rounded to one decimal. */
  estMinutes: number;
  /** The lesson owns the blocks from firstBlockIndex to lastBlockIndex, inclusive. */
  firstBlockIndex: number;
  lastBlockIndex: number;
  firstPageNumber: number | null;
  lastPageNumber: number | null;
}

export interface CourseOutline {
  title: string;
  lessons: LessonOutline[];
  /** Every page that no lesson teaches, including those that extraction skipped. */
  skippedPages: SkippedPage[];
}

export interface ScriptTurn extends SpeechTurn {
  /** 'fact', 'answer' and 'recap' turns state something from the source and must cite a block. */
  role: 'framing' | 'question' | 'fact' | 'answer' | 'recap';
  /** The blocks that the turn draws on, the main one first. */
  blockIndexes: number[];
}

/** A quiz question before its options are shuffled. */
export interface DraftQuestion {
  /** A short label for what the question tests, such as "When to hold a beta blocker". */
  conceptName: string;
  /** Makes sense without the options, since it becomes the front of a review card. */
  prompt: string;
  correctOption: string;
  distractors: string[];
  explanation: string;
  /** The blocks that the question draws on, the main one first. */
  blockIndexes: number[];
  /** The script turn that teaches the answer. */
  turnIndex: number;
}

export interface LessonContent {
  turns: ScriptTurn[];
  questions: DraftQuestion[];
}

export interface OutlineRequest {
  document: ExtractedDocument;
  /** The file name or host name, for a document that has no title of its own. */
  fallbackTitle: string | null;
  examName: string | null;
}

export interface LessonRequest {
  /** All blocks of the document. */
  blocks: SourceBlock[];
  courseTitle: string;
  lesson: LessonOutline;
  lessonIndex: number;
  lessonCount: number;
  examName: string | null;
}

export interface AnswerRequest {
  /** A document's blocks never change, so its id can key a cache of derived data. */
  documentId: string;
  loadBlocks(): Promise<SourceBlock[]>;
  lessons: LessonOutline[];
  /** The latest messages of the chat, oldest first. */
  history: { role: 'user' | 'assistant'; text: string }[];
  question: string;
  examName: string | null;
}

export interface Answer {
  text: string;
  /** Empty when the document does not hold the answer. */
  citations: { blockIndex: number; pageNumber: number | null; quote: string }[];
}

export interface ContentGenerator {
  /** Rejects with a MaterialError when the document has nothing to teach. */
  generateOutline(request: OutlineRequest): Promise<CourseOutline>;
  /** Resolves only with content that has passed validateLessonContent. */
  generateLesson(request: LessonRequest): Promise<LessonContent>;
  answerQuestion(request: AnswerRequest): Promise<Answer>;
  /** Loads in advance what the first call would otherwise wait for. */
  warmUp?(): Promise<void>;
  close(): Promise<void>;
}
