import type { Passage } from './buildPassages.ts';
import { isAttributeLabel } from './isAttributeLabel.ts';

const MIN_REPEAT_COUNT = 5;
const MAX_LINE_LENGTH = 120;
const TABLE_OF_CONTENTS_LINE = /^(?:Section|Part|Chapter) \d+:(?: (?:\p{Lu}\S*|and|of|for))+$/u;

/** Leaves out the lines of a template, which every section repeats word for word, and bare section titles. */
export function omitBoilerplate(passages: Passage[]): Passage[] {
  const lines = passages.map(readLine);
  const counts = new Map<string, number>();
  for (const line of lines) counts.set(line, (counts.get(line) ?? 0) + 1);
  return passages.filter((_, index) => {
    const line = lines[index] ?? '';
    // "Route: oral" says something new each time, since its subject is the heading.
    if (line === '' || isAttributeLabel(line.split(':')[0] ?? '')) return true;
    return (counts.get(line) ?? 0) < MIN_REPEAT_COUNT && !TABLE_OF_CONTENTS_LINE.test(line);
  });
}

function readLine(passage: Passage): string {
  const isLine = passage.kind === 'paragraph' && passage.children.length === 0;
  return isLine && passage.block.text.length <= MAX_LINE_LENGTH ? passage.block.text : '';
}
