import { hasSentenceEnd } from '../../../extraction/prose/sentences.ts';
import { isMostlyNames, isSentence } from '../language/phraseShape.ts';
import { countWords } from '../language/words.ts';
import type { TextNode } from './buildPassages.ts';
import { hasLabel, isSelfContained } from './classifyNodes.ts';
import { isModifierLabel } from './labelShape.ts';
import { splitLabel } from './splitLabel.ts';

const MAX_VALUE_WORD_COUNT = 12;
const MAX_SHORT_SENTENCE_WORD_COUNT = 6;
const DIGIT = /\d/;

/** Each self-contained item is a run of its own, and consecutive other items share one. */
export function splitIntoRuns(nodes: TextNode[]): TextNode[][] {
  const isEntry = nodes.map(isModifierEntry);
  const isPhrase = nodes.map(
    (node, index) => !isSelfContained(node) || (isEntry[index] && (isEntry[index - 1] || isEntry[index + 1])),
  );
  const isMostlyPhrases = isPhrase.filter(Boolean).length > nodes.length / 2;
  const runs: TextNode[][] = [[]];
  for (const [index, node] of nodes.entries()) {
    const neighborCount = Number(isPhrase[index - 1] ?? false) + Number(isPhrase[index + 1] ?? false);
    if (isPhrase[index] || (isMostlyPhrases && blendsIn(node, neighborCount))) runs.at(-1)?.push(node);
    else runs.push([node], []);
  }
  return runs.filter((run) => run.length > 0);
}

/** A plain sentence among phrases is one more item of their list, and a step keeps its position. */
function blendsIn(node: TextNode, phraseNeighborCount: number): boolean {
  const { block, children } = node;
  if (children.length > 0 || hasLabel(node)) return false;
  if (block.kind === 'listItem' && block.isOrdered && !hasSentenceEnd(block.text)) return true;
  if (!isSentence(block.text)) return phraseNeighborCount > 0;
  const isShort = countWords(block.text) <= MAX_SHORT_SENTENCE_WORD_COUNT;
  return !hasSentenceEnd(block.text) && phraseNeighborCount >= (isShort ? 1 : 2);
}

/** True for a lone name among sentences, such as a credit or a lost heading, which says nothing of the heading. */
export function isStrayName(run: TextNode[], siblings: TextNode[]): boolean {
  return (
    run.length === 1 &&
    run[0] !== siblings[0] &&
    run.every(
      ({ block, children }) => children.length === 0 && isMostlyNames(block.text) && !DIGIT.test(block.text),
    )
  );
}

/** True for an item such as "Mild: no symptoms", which says what is mild only together with its heading. */
function isModifierEntry({ block, children }: TextNode): boolean {
  const { label, body } = splitLabel(block);
  return (
    label !== '' &&
    children.length === 0 &&
    countWords(body) <= MAX_VALUE_WORD_COUNT &&
    isModifierLabel(label)
  );
}
