import type { Passage, TextNode } from './buildPassages.ts';
import { isExampleResult } from './findRejectionReason.ts';

const SUPPOSITION = /^(?:Suppose|Imagine|Say that|Consider the)\b/;
const INVENTED_DATA = /(?:^|\. )(?:Suppose|Imagine|Say) that /;
const QUESTION_ABOUT_DATA = /(?:^|[.?] )(?:(?:Is|Are|Do|Does|Would) |Based on )(?:this|these) [^.?]{1,200}\?/;
const FINAL_TASK = /\. (?:Estimate|Compute|Find) the [^.]+\.$/;
const SURVEY = /\b(?:respondents|poll)\b/;
const EXPERIMENT_TITLE = /\bexperiment:$/;
const HYPOTHESES = /^(?:Possible|Competing) (?:explanations|hypotheses):$/;
/** A longer paragraph after an exercise has moved on from its solution. */
const MAX_SOLUTION_LENGTH = 300;
/** With this share of an example's results, the other items of a list are steps of the same example. */
const MIN_RESULT_SHARE = 0.4;

/** Leaves out exercises and their solutions, whose figures hold for one example only. */
export function omitExercises(passages: Passage[]): Passage[] {
  let introduction = '';
  const keptPassages = passages.filter((passage, index) => {
    const [previous, next] = [passages[index - 1], passages[index + 1]];
    if (passage.kind === 'tableRow') return !INVENTED_DATA.test(introduction);
    introduction = next?.firstBlockIndex === passage.lastBlockIndex + 1 ? readParagraph(passage) : '';
    if (passage.kind === 'question') return true;
    if (passage.kind === 'list' && isWorkedExample(passage.children)) return false;
    const introducesTasks =
      next?.kind === 'list' && INVENTED_DATA.test(introduction) && isSolution(next, passage);
    const explainsExperiment =
      HYPOTHESES.test(readParagraph(passage)) && EXPERIMENT_TITLE.test(readParagraph(previous));
    if (introducesTasks || explainsExperiment || isSurveyTask(passage)) return false;
    return !isExercise(passage) && !isSolution(passage, previous);
  });
  const surveyPassages = passages.filter((passage) => passage.opensSection && isSurveyTask(passage));
  const surveyTitles = surveyPassages.flatMap(({ headingPath }) => headingPath.slice(-1));
  return keptPassages.map((passage) => removeHeadings(passage, surveyTitles));
}

/** The heading above a survey names that survey, and not the general statements that follow it. */
function removeHeadings(passage: Passage, titles: string[]): Passage {
  const headingPath = passage.headingPath.filter(
    (heading) => !titles.some((title) => heading.startsWith(title)),
  );
  return { ...passage, headingPath };
}

function readParagraph(passage: Passage | undefined): string {
  return passage?.kind === 'paragraph' ? passage.block.text : '';
}

function isSurveyTask(passage: Passage): boolean {
  const text = readParagraph(passage);
  return SURVEY.test(text) && (FINAL_TASK.test(text) || isExercise(passage));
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
