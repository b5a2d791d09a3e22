import type { SourceBlock } from '../../extraction/types.ts';
import type { Answer, LessonOutline } from '../types.ts';
import type { PassageIndex } from './PassageIndex.ts';
import { searchPassages } from './searchPassages.ts';

type Citation = Answer['citations'][number];

export function createCitation(block: SourceBlock, quote: string): Citation {
  return { blockIndex: block.index, pageNumber: block.pageNumber, quote };
}

/** Finds the source sentence behind each takeaway of a lesson. */
export function findTakeawayCitations(index: PassageIndex, lesson: LessonOutline): Citation[] {
  return lesson.takeaways.flatMap((takeaway) => {
    const [match] = searchPassages(index, takeaway, { range: lesson });
    if (!match) return [];
    const { passage, sentenceScores } = match;
    const quote = passage.sentences[sentenceScores.indexOf(Math.max(...sentenceScores))];
    return quote ? [createCitation(passage.block, quote)] : [];
  });
}
