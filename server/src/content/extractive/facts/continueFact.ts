import { decapitalizeSentence } from '../language/tagTokens.ts';
import { countWords, formatSentence, trimPunctuation } from '../language/words.ts';
import type { TextNode } from './buildPassages.ts';
import { readListItem } from './createListFacts.ts';
import { areAttributeCells, describeAttribute } from './describeRow.ts';
import { MAX_STATEMENT_WORD_COUNT } from './groupSentences.ts';
import { supplySubject } from './joinNotes.ts';
import { CONTINUATION_PREFIX } from './nestAttributeLines.ts';
import type { Fact } from './types.ts';

const SENTENCE_TAIL =
  /^(?:except|unless) [^.]+$|^(?:through|via|including|such as|so that|in order to|depending on|until|just \w+s (?:with|that|of)) [^,]+$/i;
const COMMENT = /^(?:very )?(?:applicable|helpful|useful|suitable|ideal) (?:to|for) /i;
const EXTRAPOSED_COMMENT = /^(?:important|necessary|best) to /i;
const ATTRIBUTE_LINE = new RegExp(`^${CONTINUATION_PREFIX}([^:]{1,40}): (.+)$`);

/** Slides break one sentence into bullets: "Software is rented", then "Through a browser". */
export function isSentenceTail({ block }: TextNode): boolean {
  return SENTENCE_TAIL.test(block.text);
}

/** True for "Useful for audits", which comments on the item before it. */
export function isComment({ block }: TextNode): boolean {
  return COMMENT.test(block.text);
}

/**
 * Appends the items of `nodes` to `fact`, with `subject` before each predicate. Returns undefined when there is no
 * fact, or the result would be too long.
 */
export function continueFact(fact: Fact | undefined, nodes: TextNode[], subject = ''): Fact | undefined {
  if (!fact) return undefined;
  const items = nodes.flatMap((node) => readListItem(node) ?? []);
  let { text } = fact;
  for (const item of items)
    text = appendItem(text, subject === '' ? item.text : supplySubject(subject, item.text));
  if (countWords(text) > MAX_STATEMENT_WORD_COUNT) return undefined;
  return {
    ...fact,
    text,
    blockIndexes: [...fact.blockIndexes, ...items.flatMap((item) => item.blockIndexes)],
  };
}

function appendItem(text: string, item: string): string {
  if (SENTENCE_TAIL.test(item))
    return formatSentence(`${trimPunctuation(text)}, ${decapitalizeSentence(item)}`);
  if (COMMENT.test(item)) return formatSentence(`${text} This is ${decapitalizeSentence(item)}`);
  if (EXTRAPOSED_COMMENT.test(item)) return formatSentence(`${text} It is ${decapitalizeSentence(item)}`);
  return `${text} ${formatSentence(wordAttributeLine(item))}`;
}

/** "And treatment: rest" becomes "The treatment is rest", which names no subject either. */
function wordAttributeLine(item: string): string {
  const [, header, value] = ATTRIBUTE_LINE.exec(item) ?? [];
  if (header === undefined || value === undefined) return item;
  const cell = { header, value };
  return areAttributeCells([cell]) ? describeAttribute(cell) : `${header}: ${decapitalizeSentence(value)}`;
}
