import type { DraftBlock } from '../draftBlock.ts';
import { getComparisonKey } from '../prose/sentences.ts';
import { getOptionIndex, type Option } from './findChoiceGroups.ts';

export interface AnswerKey {
  /** The keyed option indexes by question number, one for each time that the number occurs. */
  optionIndexes: Map<string, number[]>;
  blocks: Set<DraftBlock>;
}

const ANSWER_LINE = /^(?:the )?(?:correct answers?|answers?|ans|key|correct)(?: is:?| ?[:.=–-]) ?(.+)$/i;
const LEADING_ORDINALS = /^\(?[a-h1-8](?:(?:,? and |, ?| & )[a-h1-8]){0,7}(?=$|[.):](?!\d)| [-–—(])/i;
const KEY_TITLE = /^(?:answer key|answers|key|solutions|answers and (?:rationales|explanations))\b:? ?/i;
const KEY_ENTRY = /(?<=^|[ ,;])(\d{1,3}) ?[.):–-] ?\(?([a-h])(?:[.),;]|$|(?= \d| [-–—(]))/gi;

/** Reads "Answer: B", "Answers: A, C" or "Answer: <the option's text>". Returns null for any other line. */
export function parseAnswerLine(text: string, options: Option[]): number[] | null {
  const answer = ANSWER_LINE.exec(text)?.[1];
  if (!answer) return null;
  const textIndex = options.findIndex((option) => getComparisonKey(option.text) === getComparisonKey(answer));
  const ordinalIndexes = LEADING_ORDINALS.exec(answer)?.[0]
    .match(/\b\w\b/g)
    ?.map(getOptionIndex);
  if (textIndex < 0) return ordinalIndexes ?? [];
  // "Answer: 2" is ambiguous when it is both the number of one option and the text of another.
  return !ordinalIndexes || ordinalIndexes[0] === textIndex ? [textIndex] : [];
}

/** Reads sections such as "Answer key: 1. B 2. D". */
export function readAnswerKey(blocks: DraftBlock[]): AnswerKey {
  const key: AnswerKey = { optionIndexes: new Map(), blocks: new Set() };
  let titleBlock: DraftBlock | null = null;
  for (const block of blocks) {
    const isTitle = KEY_TITLE.test(block.text);
    if (isTitle) titleBlock = block;
    else if (block.kind === 'heading') titleBlock = null;
    if (!titleBlock) continue;
    const entries = [...block.text.replace(KEY_TITLE, '').matchAll(KEY_ENTRY)];
    if (entries[0]?.index !== 0) continue;
    key.blocks.add(titleBlock).add(block);
    for (const [, number = '', ordinal = ''] of entries) {
      const indexes = key.optionIndexes.get(number) ?? [];
      indexes.push(getOptionIndex(ordinal));
      key.optionIndexes.set(number, indexes);
    }
  }
  return key;
}

/** Emphasis counts as a key only when it sets a single option apart. */
export function findMarkedOptions(options: Option[]): number[] {
  const findIndexes = (property: 'isMarked' | 'isEmphasized'): number[] =>
    options.flatMap((option, index) => (option[property] ? index : []));
  const [marked, emphasized] = [findIndexes('isMarked'), findIndexes('isEmphasized')];
  return marked.length === 0 && emphasized.length === 1 ? emphasized : marked;
}
