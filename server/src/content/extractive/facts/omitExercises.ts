import type { Passage, TextNode } from './buildPassages.ts';
import { isExampleResult } from './findRejectionReason.ts';

const SUPPOSITION = /^(?:Suppose|Imagine|Say that|Consider the)\b/;
const INVENTED_DATA = /(?:^|\. )(?:Suppose|Imagine|Say) that /;
const QUESTION_ABOUT_DATA = /(?:^|[.?] )(?:(?:Is|Are|Do|Does|Would) |Based on )(?:this|these) [^.?]{1,200}\?/;
/** A longer paragraph after an exercise has moved on from its solution. */
const MAX_SOLUTION_LENGTH = 300;
/** With this share of an example's results, the other items of a list are steps of the same example. */
const MIN_RESULT_SHARE = 0.4;

/** Leaves out exercises and their solutions, whose figures hold for one example only. */
export function omitExercises(passages: Passage[]): Passage[] {
  let introduction = '';
  return passages.filter((passage, index) => {
    if (passage.kind === 'tableRow') return !INVENTED_DATA.test(introduction);
    introduction =
      passage.kind === 'paragraph' && passages[index + 1]?.firstBlockIndex === passage.lastBlockIndex + 1
        ? passage.block.text
        : '';
    if (passage.kind === 'question') return true;
    if (passage.kind === 'list' && isWorkedExample(passage.children)) return false;
    return !isExercise(passage) && !isSolution(passage, passages[index - 1]);
  });
}

function isExercise(passage: Passage): boolean {
  if (passage.kind !== 'paragraph' || !passage.block.text.endsWith('?')) return false;
  return SUPPOSITION.test(passage.block.text) || QUESTION_ABOUT_DATA.test(passage.block.text);
}

function isSolution(passage: Passage, previous: Passage | undefined): boolean {
  if (previous?.kind !== 'paragraph' || previous.lastBlockIndex !== passage.firstBlockIndex - 1) return false;
  if (passage.kind === 'list') return SUPPOSITION.test(previous.block.text);
  return (
    passage.kind === 'paragraph' && passage.block.text.length <= MAX_SOLUTION_LENGTH && isExercise(previous)
  );
}

function isWorkedExample(nodes: TextNode[]): boolean {
  const results = nodes.filter(({ block }) => isExampleResult(block.text));
  return results.length > 1 && results.length >= MIN_RESULT_SHARE * nodes.length;
}
