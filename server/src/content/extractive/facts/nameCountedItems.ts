import { takeWhile } from 'es-toolkit';
import { decapitalizeSentence } from '../language/tagTokens.ts';
import { formatSeries, trimPunctuation } from '../language/words.ts';
import type { TextNode } from './buildPassages.ts';
import { splitLabel } from './splitLabel.ts';

const COUNT_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six'];
const ANNOUNCED_COUNT =
  /\b(?:has|have|are) ([2-6]|two|three|four|five|six) (?:\p{L}+ ){0,2}\p{L}+s(?:,[^:.]*)?\.?$/u;

/** Completes "A loan has 2 costs" with the names of the items that follow it, when there are just that many. */
export function nameCountedItems(nodes: TextNode[]): TextNode[] {
  return nodes.map((node, index) => {
    const count = ANNOUNCED_COUNT.exec(node.block.text)?.[1];
    if (count === undefined || node.children.length > 0) return node;
    const names = takeWhile(nodes.slice(index + 1).map(readName), (name) => name !== '');
    if (![String(names.length), COUNT_WORDS[names.length]].includes(count)) return node;
    const text = `${trimPunctuation(node.block.text)}: ${formatSeries(names.map(decapitalizeSentence))}.`;
    return { ...node, block: { ...node.block, text } };
  });
}

function readName({ block }: TextNode): string {
  return block.text.endsWith(':') ? trimPunctuation(block.text) : splitLabel(block).label;
}
