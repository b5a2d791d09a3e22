import type { Answer, LessonOutline } from '../types.ts';
import type { PassageIndex } from './PassageIndex.ts';
import { searchPassages } from './searchPassages.ts';

/** Finds the source sentence behind each takeaway of a lesson. */
export function findTakeawayCitations(index: PassageIndex, lesson: LessonOutline): Answer['citations'] {
  return lesson.takeaways.flatMap((takeaway) => {
    const [match] = searchPassages(index, takeaway, { range: lesson });
    if (!match) return [];
    const { passage, sentenceScores } = match;
    const quote = passage.sentences[sentenceScores.indexOf(Math.max(...sentenceScores))];
    return quote ? [{ blockIndex: passage.block.index, quote }] : [];
  });
}
