import type { SourceBlock } from '../../../extraction/types.ts';
import { splitSentences } from '../language/splitSentences.ts';
import { countWords } from '../language/words.ts';
import type { Fact } from './types.ts';

const MIN_WORD_COUNT = 5;
const DEPENDENT_OPENING = /^(?:it|this|these|those|they|that|such|however|also)\b/i;
const LABEL_SEPARATOR = /^[\s:.–—-]+/;

export function extractFacts(blocks: SourceBlock[]): Fact[] {
  let headings: { level: number; text: string }[] = [];
  return blocks.flatMap((block): Fact[] => {
    if (block.kind === 'heading') {
      headings = [...headings.filter((heading) => heading.level < block.level), block];
      return [];
    }
    const base = { text: block.text, blockIndexes: [block.index], headingPath: headings.map((h) => h.text) };
    if (block.kind === 'tableRow') return [{ ...base, kind: 'tableRow', cells: block.cells }];
    if (block.kind === 'question') {
      const { prompt, answer, distractors } = block;
      return [{ ...base, kind: 'keyedQuestion', prompt, answer, distractors }];
    }
    if (block.label !== undefined) {
      const definition = block.text.slice(block.label.length).replace(LABEL_SEPARATOR, '');
      return [{ ...base, kind: 'definition', term: block.label, definition }];
    }
    return splitSentences(block.text)
      .filter((text) => countWords(text) >= MIN_WORD_COUNT && !DEPENDENT_OPENING.test(text))
      .map((text) => ({ ...base, kind: 'statement', text }));
  });
}
