import { shuffleOptions } from '../../content/shuffleOptions.ts';
import type { LessonContent } from '../../content/types.ts';
import type { Passage, questions, Segment } from '../../db/schema/courses.ts';
import type { SourceBlock } from '../../extraction/types.ts';

export interface LessonRecords {
  segments: Segment[];
  passages: Passage[];
  questions: Omit<typeof questions.$inferInsert, 'lessonId'>[];
}

/** Converts generated content into what is stored: timed segments, shuffled questions and the cited passages. */
export function createLessonRecords(
  content: LessonContent,
  turnStartSecs: number[],
  blocks: SourceBlock[],
): LessonRecords {
  const segments = content.turns.map(({ speaker, text, blockIndexes }, turnIndex) => {
    const startSec = turnStartSecs[turnIndex];
    if (startSec === undefined) throw new Error(`turnStartSecs has no entry for turnIndex ${turnIndex}`);
    return { speaker, text, startSec, blockIndex: blockIndexes[0] ?? null };
  });

  const questionRecords = content.questions.map((question, index) => ({
    ...shuffleOptions(question),
    index,
    conceptName: question.conceptName,
    prompt: question.prompt,
    explanation: question.explanation,
    blockIndex: question.blockIndexes[0] ?? null,
    segmentIndex: question.turnIndex,
  }));

  const citedBlockIndexes = new Set([...segments, ...questionRecords].map((record) => record.blockIndex));
  const passages = blocks
    .filter((block) => citedBlockIndexes.has(block.index))
    .map(({ index, pageNumber, text }) => ({ blockIndex: index, pageNumber, text }));

  return { segments, passages, questions: questionRecords };
}
