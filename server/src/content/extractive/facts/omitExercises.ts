import type { Passage, TextNode } from './buildPassages.ts';
import { isExampleResult } from './findRejectionReason.ts';

const SUPPOSITION = /^(?:Suppose|Imagine|Say that|Consider the)\b/;
const INVENTED_DATA = /(?:^|\. )(?:Suppose|Imagine|Say) that /;
const QUESTION_ABOUT_DATA = /(?:^|[.?] )(?:(?:Is|Are|Do|Does|Would) |Based on )(?:this|these) [^.?]{1,200}\?/;
const FINAL_TASK = /\d.*\. (?:Estimate|Compute|Find) the [^.]+\.$/;
const SURVEY = /\b(?:survey|respondents|poll)\b/;
const CASE_TITLE = /^(?:\S+ ){1,4}(?:experiment|survey|data):$/;
/** A longer paragraph after an exercise has moved on from its solution. */
const MAX_SOLUTION_LENGTH = 300;
/** With this share of an example's results, the other items of a list are steps of the same example. */
const MIN_RESULT_SHARE = 0.4;

/** Leaves out exercises and their solutions, whose figures hold for one example only. */
export function omitExercises(passages: Passage[]): Passage[] {
  let introduction = '';
  const keptPassages = passages.filter((passage, index) => {
    if (passage.kind === 'tableRow') return !INVENTED_DATA.test(introduction);
    introduction =
      passage.kind === 'paragraph' && passages[index + 1]?.firstBlockIndex === passage.lastBlockIndex + 1
        ? passage.block.text
        : '';
    if (passage.kind === 'question') return true;
    if (passage.kind === 'list' && isWorkedExample(passage.children)) return false;
    const previous = passages[index - 1];
    if (isCaseTitle(passage) || (previous && isCaseTitle(previous) && !passage.opensSection)) return false;
    if (isSolution(passages[index + 1] ?? passage, passage)) return false;
    return !isExercise(passage) && !endsInTask(passage) && !isSolution(passage, previous);
  });
  const caseNames = passages.flatMap(findCaseName);
  return caseNames.length === 0
    ? keptPassages
    : keptPassages.map((passage) => ({
        ...passage,
        headingPath: passage.headingPath.filter(
          (heading) => !caseNames.some((name) => heading.startsWith(name)),
        ),
      }));
}

/** The heading above a survey and its task names that survey, and not the general statements that follow. */
function findCaseName(passage: Passage): string[] {
  if (passage.kind !== 'paragraph' || !passage.opensSection || !SURVEY.test(passage.block.text)) return [];
  return isExercise(passage) || endsInTask(passage) ? passage.headingPath.slice(-1) : [];
}

/** True for "Coin experiment:" above a figure. The passage after it discusses that figure. */
function isCaseTitle(passage: Passage): boolean {
  return passage.kind === 'paragraph' && passage.children.length === 0 && CASE_TITLE.test(passage.block.text);
}

function endsInTask(passage: Passage): boolean {
  return passage.kind === 'paragraph' && FINAL_TASK.test(passage.block.text);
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
