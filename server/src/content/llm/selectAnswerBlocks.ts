import { sortBy, uniq } from 'es-toolkit';
import type { SourceBlock } from '../../extraction/types.ts';
import { sliceRange } from '../partition/blockRanges.ts';
import { findTakeawayCitations } from '../retrieval/citations.ts';
import { parseQuestion } from '../retrieval/parseQuestion.ts';
import type { PassageIndex } from '../retrieval/PassageIndex.ts';
import { sampleEvenly } from '../retrieval/sampleEvenly.ts';
import { searchPassages } from '../retrieval/searchPassages.ts';
import type { AnswerRequest, LessonOutline } from '../types.ts';

// About 3,000 words. A model that reads everything also finds answers that share no word with the question.
const MAX_WHOLE_DOCUMENT_TERM_COUNT = 2000;
const MAX_CHILD_COUNT = 10;
const MAX_SUMMARIZED_LESSON_COUNT = 12;

/** Chooses the blocks that a model reads to answer a question, in source order. */
export function selectAnswerBlocks(index: PassageIndex, request: AnswerRequest): SourceBlock[] {
  if (index.totalTermCount <= MAX_WHOLE_DOCUMENT_TERM_COUNT) return index.blocks;

  const { isOverview, lesson, searchText, subjectText } = parseQuestion(request);
  if (lesson) return sliceRange(index.blocks, lesson);

  const blocks = isOverview
    ? findTakeawayBlocks(index, request.lessons)
    : findMatchingBlocks(index, searchText, subjectText);
  return sortBy(uniq(blocks), ['index']);
}

function findTakeawayBlocks(index: PassageIndex, lessons: LessonOutline[]): SourceBlock[] {
  return sampleEvenly(lessons, MAX_SUMMARIZED_LESSON_COUNT)
    .flatMap((lesson) => findTakeawayCitations(index, lesson))
    .flatMap(({ blockIndex }) => index.blocks[blockIndex] ?? []);
}

function findMatchingBlocks(index: PassageIndex, searchText: string, subjectText: string): SourceBlock[] {
  return searchPassages(index, searchText, { subjectText })
    .flatMap(({ passage }) => [...passage.ancestors, passage, ...passage.children.slice(0, MAX_CHILD_COUNT)])
    .map((passage) => passage.block);
}
