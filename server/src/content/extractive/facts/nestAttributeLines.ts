import { groupConsecutive, type NonEmptyArray } from '../../../extraction/collections.ts';
import { hasSentenceEnd } from '../../../extraction/prose/sentences.ts';
import type { ListItemBlock, ParagraphBlock, SourceBlock } from '../../../extraction/types.ts';
import { isInstruction, isPassivePredicate, isPredicate, isSentence } from '../language/phraseShape.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { isPluralNoun } from '../language/vocabulary.ts';
import { isAttributeLabel } from './isAttributeLabel.ts';

/** A heading or line, with the lines directly under it. */
interface Parent {
  text: string;
  lines: Line[];
}

interface Line extends Parent {
  block: ParagraphBlock | ListItemBlock;
  /** In lower case; empty when the line has none. */
  label: string;
}

export const CONTINUATION_PREFIX = 'And ';

const LABEL = /^\p{L}[^\s:,.;]{0,30}(?: [^\s:,.;]{1,30}){0,4}?(?=: |:$| [-–—=] )/u;
const BARE_NAME = /^\p{L}[\p{L}\d'’-]*(?: [\p{L}\d'’-]+){0,2}(?: \([^()]{1,40}\))?$/u;
const PREPOSITION = / (?:in|with|for|to|by|on|at) /;
/** These recur without being attributes of the line above. */
const REMARK_LABEL = /^(?:note|nb|tip|hint|important|remember|myth|fact|true|false)$/;
/** A longer line with a repeated label says more about a term. */
const MAX_FIELD_LENGTH = 80;
/** In "Drug: heparin" the subject is the value, not the label. */
const NAME_LABEL = /\b(?:drug|medication|name|term)$/;
const FINAL_PERIOD = /\.$/;

/**
 * Nests a line such as "Signs: cramps" under the line above it when the heading may not be its subject.
 * Where that line is not certain to be the subject either, the attribute only continues it, as in the source.
 */
export function nestAttributeLines(blocks: SourceBlock[]): SourceBlock[] {
  const changedBlocks = findParents(blocks).map(omitOpeningList).flatMap(nestAmongSiblings);
  const changedBlockByIndex = new Map(changedBlocks.map((block) => [block.index, block]));
  return blocks.map((block) => changedBlockByIndex.get(block.index) ?? block);
}

function findParents(blocks: SourceBlock[]): Parent[] {
  let openParents: Parent[] = [{ text: '', lines: [] }];
  let listLevel = 0;
  const parents = [...openParents];
  for (const block of blocks) {
    if (block.kind !== 'listItem')
      listLevel = Number(block.kind === 'paragraph' && !hasSentenceEnd(block.text));
    if (block.kind === 'heading') {
      openParents = [{ text: block.text, lines: [] }];
      parents.push(...openParents);
    } else if (block.kind === 'paragraph' || block.kind === 'listItem') {
      const line: Line = { block, text: block.text, label: readLabel(block.text), lines: [] };
      const level = block.kind === 'listItem' ? listLevel + block.depth : 0;
      openParents[level]?.lines.push(line);
      openParents.splice(level + 1, Infinity, line);
      parents.push(line);
    } else {
      // No line can be nested across a table or a question.
      openParents = [{ text: openParents[0]?.text ?? '', lines: [] }];
      parents.push(...openParents);
    }
  }
  return parents.filter(({ lines }) => lines.length > 1);
}

/** A line that returns to the margin after a section's opening list belongs to the heading, not to the last item. */
function omitOpeningList({ text, lines }: Parent): Parent {
  const firstParagraphIndex = lines.findIndex(({ block }) => block.kind === 'paragraph');
  const returnsToHeading =
    text !== '' && !isPluralNoun(text) && isAttributeLabel(lines[firstParagraphIndex]?.label ?? '');
  return { text, lines: returnsToHeading ? lines.slice(firstParagraphIndex) : lines };
}

function nestAmongSiblings({ text, lines }: Parent): SourceBlock[] {
  const repeatedLabels = findRepeatedLabels(lines);
  const isRepeated = (line: Line): boolean => repeatedLabels.has(line.label);
  const groups = groupConsecutive(lines, (line, group) => isFieldOf(line, group, isRepeated(line)));
  const hasManySubjects = text === '' || isPluralNoun(text);
  let hasRivalSubject = false;
  return groups.flatMap(([owner, ...attributes], index) => {
    if (index === 0 && isAttributeLabel(owner.label)) return [];
    const isTerm = owner.label !== '' && !isAttributeLabel(owner.label);
    const isPhrase = attributes.length > 0 && !hasSentenceEnd(owner.text) && !owner.text.endsWith(':');
    // A name directly under a singular heading may only describe it: "Heparin", then "anticoagulant".
    const isName = isPhrase && (hasManySubjects || index > 0) && isBareName(owner.text);
    const hasRepeats = attributes.some(isRepeated);
    const mayBeSubject = hasManySubjects && (isPhrase ? !isAboutSubject(owner.text) : isBareName(owner.text));
    hasRivalSubject ||= isTerm || hasRepeats || isName || mayBeSubject;
    // An author who indents the lines of an item would have indented its attributes too.
    const hasOwnLines =
      owner.lines.length > 0 && (owner.block.kind === 'listItem' || owner.text.endsWith(':'));
    if (!hasRivalSubject || attributes.length === 0 || (hasOwnLines && !hasRepeats)) return [];
    const namesSubject = isName || (isTerm && !isRepeated(owner) && !NAME_LABEL.test(owner.label));
    return nestUnderOwner(owner, attributes, hasRepeats ? namesSubject : isName && hasManySubjects);
  });
}

/** An unknown label is a field only if it recurs. A label that `group` already has starts the next group. */
function isFieldOf(
  { block, label, text, lines }: Line,
  group: NonEmptyArray<Line>,
  isRepeated: boolean,
): boolean {
  if (block.kind === 'paragraph' && group[0].block.kind === 'listItem' && hasSentenceEnd(group[0].text))
    return false;
  if (lines.length > 0 && !(isAttributeLabel(label) && text.endsWith(':'))) return false;
  if (label !== group.at(-1)?.label && group.some((line) => line.label === label)) return false;
  return (
    isAttributeLabel(label) ||
    (isRepeated && text.length <= MAX_FIELD_LENGTH && !isAttributeLabel(group[0].label))
  );
}

function nestUnderOwner({ block: owner }: Line, attributes: Line[], isOwnerSubject: boolean): SourceBlock[] {
  const items = attributes.flatMap((line) => {
    const continuation = CONTINUATION_PREFIX + decapitalizeSentence(line.text);
    const text = isOwnerSubject && isAttributeLabel(line.label) ? line.text : continuation;
    return convertToItems({ ...line, text }, owner.kind === 'listItem' ? owner.depth + 1 : 0);
  });
  // A paragraph with a final period introduces no list.
  return owner.kind === 'paragraph'
    ? [{ ...owner, text: owner.text.replace(FINAL_PERIOD, '') }, ...items]
    : items;
}

function convertToItems({ block, text, lines }: Line, depth: number): ListItemBlock[] {
  const subitems = lines.flatMap((line) => convertToItems(line, depth + 1));
  return [
    { ...block, kind: 'listItem', text, depth, isOrdered: block.kind === 'listItem' && block.isOrdered },
    ...subitems,
  ];
}

/** A label on two adjacent lines, as in two examples of one term, does not count. */
function findRepeatedLabels(lines: Line[]): Set<string> {
  const labels = lines
    .filter(({ label }, index) => label !== '' && label !== lines[index - 1]?.label)
    .map(({ label }) => label)
    .sort();
  return new Set(labels.filter((label, index) => label === labels[index + 1]));
}

function readLabel(text: string): string {
  const label = LABEL.exec(text)?.[0].toLowerCase() ?? '';
  return REMARK_LABEL.test(label) ? '' : label;
}

/** "used for pain" and "take with food" say something about a subject, and cannot be one. */
function isAboutSubject(text: string): boolean {
  return isPredicate(text) || isPassivePredicate(text) || isInstruction(text);
}

function isBareName(text: string): boolean {
  return BARE_NAME.test(text) && !PREPOSITION.test(text) && !isAttributeLabel(text) && !isSentence(text);
}
