import { takeWhile } from 'es-toolkit';
import { startsInLowercase } from '../../../extraction/prose/sentences.ts';
import { isSentence } from '../language/phraseShape.ts';
import { splitSentences } from '../language/splitSentences.ts';
import type { TextNode } from './buildPassages.ts';
import { hasLabel } from './classifyNodes.ts';
import { dependsOnContext } from './dependsOnContext.ts';

const EXCEPTION_OPENING = /^(?:however|but|except|unless|otherwise|this does not)\b/i;

/**
 * Separates the part of an item that continues the list's lead-in from the sentences after it. A remark inside
 * a list of phrases would seem to govern the items that follow, so only an exception stays with a phrase.
 */
export function splitOffRemarks(node: TextNode): { item: TextNode; remark?: TextNode } {
  const [first = '', ...rest] = splitSentences(node.block.text);
  const isPhrase = startsInLowercase(first) || !isSentence(first);
  const attached = takeWhile(rest, (sentence) =>
    isPhrase ? EXCEPTION_OPENING.test(sentence) : dependsOnContext(sentence),
  );
  if (attached.length === rest.length || node.children.length > 0 || hasLabel(node)) return { item: node };
  const createNode = (parts: string[]): TextNode => ({
    ...node,
    block: { ...node.block, text: parts.join(' ') },
  });
  return { item: createNode([first, ...attached]), remark: createNode(rest.slice(attached.length)) };
}
