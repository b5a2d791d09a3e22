import { sumBy, takeWhile, uniq } from 'es-toolkit';
import { isNounPhrase, isSentence } from '../language/phraseShape.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import {
  capitalizeSentence,
  countWords,
  formatSentence,
  removeParentheticals,
  trimPunctuation,
} from '../language/words.ts';
import type { TextNode } from './buildPassages.ts';
import { announcesList, hasLabel, isDependent } from './classifyNodes.ts';
import { isTruncated } from './completeness.ts';
import { isSpeakable } from './findRejectionReason.ts';
import { isAttributeLabel } from './isAttributeLabel.ts';
import { joinListItems, trimConjunction, type ListItem } from './joinListItems.ts';
import { removeReferences } from './removeReferences.ts';
import type { FactScope, ListFact } from './types.ts';

const MAX_WHOLE_LIST_WORD_COUNT = 100;
const MAX_CHUNK_WORD_COUNT = 65;
const MAX_LEAD_PHRASE_WORD_COUNT = 15;
const DEMONSTRATIVE_OPENING = /^(?:this|these)\b/i;
const CATCH_ALL_OPENING = /^(?:any |all )?other /i;
const OPEN_LEAD_IN = /\bamong other|\bnot limited to\b/i;
const QUOTED_PERIOD = /\.(?=”$)/;
const PLURAL_ANNOUNCEMENT = /\b(?:of the following|the following \w+s)\b/i;
const STRONG_SEPARATOR = /[;.] /;
/** The label ends the lead-in's clause: "sold as tablets: 5 mg. 10 mg". */
const SOLE_LABEL = /^\p{L}+: [^:]+$/u;
const CONTINUING_LEAD_IN = /\b(?:includes?|including|as|are|is|to|by|of|for|in|with|must|should)$/i;

/** Returns undefined for an item that cannot be spoken, or is too long to be spoken as part of a list. */
export function readListItem(node: TextNode): ListItem | undefined {
  const { block, children } = node;
  const sentences = takeWhile(splitSentences(removeReferences(block.text)), isSpeakable);
  const ownText = trimPunctuation(sentences.join(' ')).replace(QUOTED_PERIOD, '');
  const subitems = readListItems(children);
  const text = subitems.length > 0 ? appendSubitems(ownText, subitems) : ownText;
  const lacksSubitems = subitems.length === 0 && block.text.endsWith(':');
  if (
    ownText === '' ||
    lacksSubitems ||
    isTruncated(trimConjunction(text)) ||
    countWords(text) > MAX_WHOLE_LIST_WORD_COUNT
  ) {
    return undefined;
  }
  return {
    text,
    blockIndexes: [block.index, ...subitems.flatMap((item) => item.blockIndexes)],
    isOrdered: block.kind === 'listItem' && block.isOrdered,
    isSentence: hasLabel(node) || (block.text.endsWith('.') && isSentence(sentences[0] ?? '')),
  };
}

/**
 * Speaks the items of `nodes` after `leadIn`. A long list becomes several facts that each repeat the lead-in.
 * A fact that lacks some of the items that a sentence introduces says so.
 */
export function createListFacts(leadIn: string, nodes: TextNode[], scope: FactScope): ListFact[] {
  const items = readListItems(nodes).filter(({ text }) => text !== leadIn);
  const isHeading = leadIn === scope.headingPath.at(-1);
  return splitIntoChunks(items).map((chunk) => {
    const isWhole =
      chunk.length === nodes.length && !(chunk.length === 1 && PLURAL_ANNOUNCEMENT.test(leadIn));
    const spokenItems = joinListItems(
      leadIn,
      isWhole ? chunk : chunk.map((item) => ({ ...item, isOrdered: false })),
      isHeading,
    );
    const soundsComplete = !isWhole && !isHeading && !OPEN_LEAD_IN.test(leadIn);
    return {
      kind: 'list',
      text: soundsComplete
        ? joinPartialList(leadIn, spokenItems)
        : joinLeadIn(addSubject(leadIn, scope), spokenItems),
      blockIndexes: uniq([...chunk.flatMap((item) => item.blockIndexes), ...scope.blockIndexes]),
      headingPath: scope.headingPath,
      leadIn,
      items: chunk.map((item) => trimConjunction(item.text)),
      spokenItems,
      isOrdered: isWhole && chunk.every((item) => item.isOrdered),
    };
  });
}

/** Sentences under a long item are remarks on it, which a colon would announce as its parts. */
function appendSubitems(text: string, subitems: ListItem[]): string {
  const spokenItems = joinListItems(text, subitems);
  const areRemarks =
    countWords(text) > MAX_LEAD_PHRASE_WORD_COUNT &&
    !announcesList(text) &&
    subitems.every((item) => isSentence(item.text));
  return areRemarks ? `${text}. ${capitalizeSentence(spokenItems)}` : `${text}: ${spokenItems}`;
}

/** Also leaves out an item that refers back to one that was left out. */
function readListItems(nodes: TextNode[]): ListItem[] {
  const items: (ListItem | undefined)[] = [];
  for (const node of nodes) {
    const lacksAntecedent =
      items.length === 0 ? DEMONSTRATIVE_OPENING.test(node.block.text) : !items.at(-1) && isDependent(node);
    items.push(lacksAntecedent ? undefined : readListItem(node));
  }
  return items.filter((item) => item !== undefined);
}

/** A line such as "Side effects:" is spoken with the heading or term that it belongs to. */
function addSubject(leadIn: string, { headingPath, blockIndexes }: FactScope): string {
  const subject = removeParentheticals(headingPath.at(-2) ?? '');
  const isAttributeLine =
    blockIndexes.length > 0 && leadIn === headingPath.at(-1) && isAttributeLabel(leadIn);
  return isAttributeLine && subject !== '' && isNounPhrase(subject)
    ? `${leadIn} for ${decapitalizeSentence(subject)}`
    : leadIn;
}

function joinLeadIn(leadIn: string, spokenItems: string): string {
  if (leadIn.endsWith('?')) return `${leadIn} ${formatSentence(spokenItems)}`;
  return formatSentence(`${leadIn}${isOneClause(leadIn, spokenItems) ? '' : ':'} ${spokenItems}`);
}

function joinPartialList(leadIn: string, spokenItems: string): string {
  return formatSentence(
    `${leadIn}, among other things${isOneClause(leadIn, spokenItems) ? ',' : ':'} ${spokenItems}`,
  );
}

function isOneClause(leadIn: string, spokenItems: string): boolean {
  return (
    CONTINUING_LEAD_IN.test(leadIn) && (!STRONG_SEPARATOR.test(spokenItems) || SOLE_LABEL.test(spokenItems))
  );
}

function splitIntoChunks(items: ListItem[]): ListItem[][] {
  const countItemWords = (chunk: ListItem[]): number => sumBy(chunk, (item) => countWords(item.text));
  const isShort = countItemWords(items) <= MAX_WHOLE_LIST_WORD_COUNT;
  const chunks: ListItem[][] = [];
  for (const item of items) {
    const chunk = chunks.at(-1);
    // Alone after the lead-in, "any other document" would say nothing.
    if (
      chunk &&
      (isShort ||
        CATCH_ALL_OPENING.test(item.text) ||
        countItemWords([...chunk, item]) <= MAX_CHUNK_WORD_COUNT)
    )
      chunk.push(item);
    else chunks.push([item]);
  }
  return chunks;
}
