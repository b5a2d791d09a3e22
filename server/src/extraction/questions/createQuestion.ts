import { getPageSpan, type DraftBlock } from '../draftBlock.ts';
import { stripListMarker } from '../prose/markers.ts';

export const QUESTION_PREFIX = /^(?:Q|Question|Front(?=:)) ?#?(\d{0,4}) ?[:.)–-] /i;

const ALL_OPTIONS = /^all (?:of )?(?:the above|these)\b/i;
const OTHER_OPTIONS =
  /^(?:all|none|both|neither) (?:of )?(?:the above|these)\b|^(?:[Bb]oth )?[A-E](?:,| and| &) [A-E]\b/i;
const MISSING_FIGURE =
  /\b(?:figure|exhibit|diagram|table) [A-Z]?-?\d|\bshown (?:above|below)|^\(?refer to\b/i;
const SELECTION_INSTRUCTION = / ?\((?:select|choose|pick) [\w ]{1,20}\.?\)/i;
const HIGHLIGHT_BRACES = /\{(?!\w{1,3}(?:, \w{1,3})+\})([^{}]{1,300})\}/g;

interface QuestionParts {
  prompt: string;
  answers: string[];
  distractors: string[];
}

/** Returns no block for a question that makes no sense without a figure or without its other options. */
export function createQuestion(parts: QuestionParts, sourceBlocks: DraftBlock[]): DraftBlock[] {
  const prompt = removeHighlights(
    stripListMarker(parts.prompt)
      .replace(QUESTION_PREFIX, '')
      .replace(SELECTION_INSTRUCTION, '')
      .replace(/\? ?[-–:]$/, '?'),
  );
  const keyedOptions = parts.answers.map(removeHighlights);
  const otherOptions = parts.distractors
    .map(removeHighlights)
    .filter((option) => !OTHER_OPTIONS.test(option));
  const isAllCorrect = keyedOptions.some((option) => ALL_OPTIONS.test(option));
  const answers = isAllCorrect ? otherOptions : keyedOptions;
  if (
    answers.length === 0 ||
    answers.some((option) => OTHER_OPTIONS.test(option)) ||
    MISSING_FIGURE.test(prompt)
  ) {
    return [];
  }

  const answer = answers.map((text) => (answers.length > 1 ? text.replace(/\.$/, '') : text)).join('; ');
  const distractors = isAllCorrect ? [] : otherOptions;
  return [
    {
      kind: 'question',
      ...getPageSpan(sourceBlocks),
      text: `${prompt} ${answer}`,
      prompt,
      answer,
      distractors,
    },
  ];
}

/** Question pools mark key words with braces. A short list in braces is a set, and stays. */
function removeHighlights(text: string): string {
  return text.replace(HIGHLIGHT_BRACES, '$1');
}
