import type { AnswerRequest, LessonOutline } from '../types.ts';
import { NUMBER_IN_WORDS, parseNumber } from '../validation/parseNumber.ts';
import { extractTerms, splitWords } from './extractTerms.ts';

interface ParsedQuestion {
  /** True for "summarize this" and "what is lesson 2 about", which name nothing to search for. */
  isOverview: boolean;
  /** The 1-based lesson that the question is limited to. It can exceed the number of lessons. */
  lessonNumber: number | null;
  lesson: LessonOutline | undefined;
  searchText: string;
  /** The earlier question that a follow-up such as "what is its antidote?" refers to, or ''. */
  subjectText: string;
}

const ORDINALS = [
  'first',
  'second',
  'third',
  'fourth',
  'fifth',
  'sixth',
  'seventh',
  'eighth',
  'ninth',
  'tenth',
];
const LESSON_REFERENCE = new RegExp(
  String.raw`\b(?:lesson ?(?:number )?(?<cardinal>\d+|${NUMBER_IN_WORDS})|(?<ordinal>${ORDINALS.join('|')}|last) lesson)\b`,
);
const DOCUMENT_REFERENCE =
  /\b(?:this|these|the|my) (?:whole |entire )?(?:document|doc|notes|text|article|pdf|course|material)\b/g;
const OVERVIEW_WORDS =
  /\b(?:summar(?:y|i[sz]e)|sum (?:\w+ )?up|overview|recap|gist|tl ?dr|about|cover(?:s|ed)?|teach|learn|(?:(?:main|key|most important) )?(?:points?|ideas?|topics?|takeaways?))\b/g;
const OVERVIEW_FILLER =
  /\b(?:give|provide|write|list|need|want|short|brief|briefly|quick|quickly|everything|talk)\b/g;
const STAND_FOR = /\bstands? for\b/;
const FOLLOW_UP = /^(?:and|what about|how about)\b|\b(?:it|its|they|them|their|that)\b/i;
const MAX_FOLLOW_UP_TERM_COUNT = 2;

export function parseQuestion({
  question,
  history,
  lessons,
}: Pick<AnswerRequest, 'question' | 'history' | 'lessons'>): ParsedQuestion {
  const text = splitWords(question).join(' ').replace(STAND_FOR, 'mean');
  const lessonNumber = findLessonNumber(text, lessons.length);
  const searchText = text.replace(LESSON_REFERENCE, '').replace(DOCUMENT_REFERENCE, '').trim();
  const subject = searchText.replace(OVERVIEW_WORDS, '');
  const asksForOverview = subject !== searchText || lessonNumber !== null;
  const isOverview = asksForOverview && extractTerms(subject.replace(OVERVIEW_FILLER, '')).length === 0;
  const lesson = lessonNumber === null ? undefined : lessons[lessonNumber - 1];
  return {
    isOverview,
    lessonNumber,
    lesson,
    searchText,
    subjectText: findFollowUpSubject(searchText, history),
  };
}

function findLessonNumber(text: string, lessonCount: number): number | null {
  const { cardinal, ordinal } = LESSON_REFERENCE.exec(text)?.groups ?? {};
  if (cardinal) return parseNumber(cardinal);
  if (ordinal === 'last') return lessonCount;
  return ordinal ? ORDINALS.indexOf(ordinal) + 1 : null;
}

function findFollowUpSubject(text: string, history: AnswerRequest['history']): string {
  if (!isFollowUp(text)) return '';
  const questions = history.filter((message) => message.role === 'user').map((message) => message.text);
  return questions.findLast((question) => !isFollowUp(question)) ?? '';
}

function isFollowUp(question: string): boolean {
  return FOLLOW_UP.test(question) && extractTerms(question).length <= MAX_FOLLOW_UP_TERM_COUNT;
}
