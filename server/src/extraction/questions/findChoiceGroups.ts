import { takeWhile } from 'es-toolkit';
import type { DraftBlock } from '../draftBlock.ts';
import { stripListMarker } from '../prose/markers.ts';

export interface Option {
  text: string;
  /** The source marks the option as correct, with a tick, an asterisk or "(correct)". */
  isMarked: boolean;
  isEmphasized: boolean;
}

/** A block and the lettered, numbered or checkbox items after it: a multiple-choice question, or just a list. */
export interface ChoiceGroup {
  stem: string;
  startIndex: number;
  /** The index of the block after the last option. */
  endIndex: number;
  options: Option[];
  isLettered: boolean;
}

const OPTION = /^([*✓✔✅] ?)?(?:\(?([a-h1-8])[.)]|\[([ x])\]) (.+)$/iu;
const CORRECT_SUFFIX = / ?(?:[*✓✔✅]|[([]correct(?: answer)?[)\]]|(?:<-+|←|[-–]) ?correct)$/iu;
const INLINE_OPTION_START = / (?=\(?[a-eA-E]\) |[A-E]\. )/;
const QUESTION_WORDING = /\?|___/;
const OPTION_REFERENCE = /\bwhich (?:one )?of (?:the following|the below|these)\b|\bselect all\b/i;
const BEST_OPTION_WORDING =
  /\b(?:which|what)\b[^.?]{0,150}\b(?:best|most (?:likely|appropriate)|first|priority)\b[^.?]{0,150}\?$/i;
const SINGLE_ANSWER_ENDING = /\b(?:(?:is|was)(?: called| known as| an?| the| to)?|except):?$/i;
const NUMBERED_UNFINISHED_CLAUSE =
  /^\d{1,3}[.)] .{0,300}\b(?:is|are|should|must|will|would|can)\b[^.]{0,150}$/;
const LIST_WORDING = /\b(?:includ\w+|following|follows|these|there are|all of|steps|if|when|unless)\b/i;
const SERIES_ENDING = /(?:[;,]| and| or)$/;
const COMPLETION_OPTION_COUNTS = [3, 4, 5];
const MIN_OPTION_COUNT = 2;
const MAX_OPTION_COUNT = 8;
const MIN_INLINE_OPTION_COUNT = 3;

export function findChoiceGroups(blocks: DraftBlock[]): ChoiceGroup[] {
  const groups: ChoiceGroup[] = [];
  let firstFreeIndex = 0;
  for (const [stemIndex, stem] of blocks.entries()) {
    if (stemIndex < firstFreeIndex) continue;
    const markedOptions = readOptions(blocks, stemIndex + 1);
    const options =
      markedOptions.length === 0 && OPTION_REFERENCE.test(stem.text)
        ? readBulletedOptions(blocks, stemIndex + 1)
        : markedOptions;
    if (options.length < MIN_OPTION_COUNT) continue;
    const isLettered = /^\W{0,3}a[.)]/i.test(blocks[stemIndex + 1]?.text ?? '');
    // A question can be followed by the start of a sentence that its options complete.
    const question = blocks[stemIndex - 1]?.text ?? '';
    const hasTwoParts =
      stemIndex > firstFreeIndex && OPTION_REFERENCE.test(question) && !/[.?]$/.test(stem.text);
    groups.push({
      stem: hasTwoParts ? `${question} ${stem.text}` : stem.text,
      startIndex: hasTwoParts ? stemIndex - 1 : stemIndex,
      endIndex: stemIndex + 1 + options.length,
      options,
      isLettered,
    });
    // The last item of a numbered list can be the stem of lettered options.
    firstFreeIndex = stemIndex + options.length + (isLettered ? 1 : 0);
  }
  return groups;
}

/** A numbered list under a question is usually its answer, so numbered options need an exam's wording. */
export function isMultipleChoice({ stem, options, isLettered }: ChoiceGroup): boolean {
  if (OPTION_REFERENCE.test(stem) || BEST_OPTION_WORDING.test(stem)) return true;
  const hasMarkedOption = options.some((option) => option.isMarked);
  return QUESTION_WORDING.test(stem)
    ? isLettered || hasMarkedOption
    : isLettered && (hasMarkedOption || isCompletionItem(stem, options));
}

/** "The antidote is:" takes one of its options, whereas "Signs include:" and items joined by "and" take all. */
function isCompletionItem(stem: string, options: Option[]): boolean {
  if (!COMPLETION_OPTION_COUNTS.includes(options.length)) return false;
  if (options.some(({ text }) => SERIES_ENDING.test(text))) return false;
  return (
    SINGLE_ANSWER_ENDING.test(stem) || (NUMBERED_UNFINISHED_CLAUSE.test(stem) && !LIST_WORDING.test(stem))
  );
}

/** Gives each option of "Which…? A) one B) two C) three" a block of its own. */
export function splitInlineOptions(block: DraftBlock): DraftBlock[] {
  if (block.kind !== 'paragraph' && block.kind !== 'listItem') return [block];
  const parts = block.text.split(INLINE_OPTION_START).map((text) => ({ ...block, text }));
  const firstOptionIndex = parts[0]?.text.endsWith('?') ? 1 : 0;
  return readOptions(parts, firstOptionIndex).length >= MIN_INLINE_OPTION_COUNT ? parts : [block];
}

/** Returns 0 for "A", "a" or "1". */
export function getOptionIndex(ordinal: string): number {
  return /\d/.test(ordinal) ? Number(ordinal) - 1 : 'abcdefgh'.indexOf(ordinal.toLowerCase());
}

function readOptions(blocks: DraftBlock[], startIndex: number): Option[] {
  const options: Option[] = [];
  const isNumbered = (block: DraftBlock | undefined): boolean => /^\W{0,3}\d/.test(block?.text ?? '');
  for (let block = blocks[startIndex]; block; block = blocks[startIndex + options.length]) {
    const [, tick, ordinal, checkbox, content] = OPTION.exec(block.text) ?? [];
    if (!content) break;
    if (
      ordinal &&
      (getOptionIndex(ordinal) !== options.length || isNumbered(block) !== isNumbered(blocks[startIndex]))
    ) {
      break;
    }
    options.push({
      text: content.replace(CORRECT_SUFFIX, ''),
      isMarked: tick !== undefined || checkbox?.toLowerCase() === 'x' || CORRECT_SUFFIX.test(content),
      isEmphasized:
        block.kind === 'heading' || ('label' in block && (block.label?.endsWith(content) ?? false)),
    });
  }
  return options;
}

function readBulletedOptions(blocks: DraftBlock[], startIndex: number): Option[] {
  const items = takeWhile(
    blocks.slice(startIndex, startIndex + MAX_OPTION_COUNT),
    (block) => block.kind === 'listItem' && !block.isOrdered && !block.text.endsWith('?'),
  );
  return readOptions(
    items.map((item, index) => ({ ...item, text: `${index + 1}. ${stripListMarker(item.text)}` })),
    0,
  );
}
