import { isMostlyNames, isSentence } from '../language/phraseShape.ts';
import type { Passage } from './buildPassages.ts';
import { isAttributeLabel } from './isAttributeLabel.ts';

const MIN_REPEAT_COUNT = 5;
const LOOSE_WORDS = /^[^\s\d.:=]+(?: [^\s\d.:=–—-][^\s\d.:=]*){0,7}$(?<![!?])/;
const FIELD_NAME = /^(?!Note|Example)[\p{L} ]{3,40}(?=: | – )/u;
const QUOTATION = /^["“].*["”]$/;
const MAX_LINE_LENGTH = 120;
const TABLE_OF_CONTENTS_LINE = /^(?:Section|Part|Chapter) \d+:(?: (?:\p{Lu}\S*|and|of|for))+$/u;

/** Leaves out the lines of a template, which every section repeats word for word, epigraphs, captions and bare section titles. */
export function omitBoilerplate(passages: Passage[]): Passage[] {
  const lines = passages.map(readLine);
  const repeatedLines = new Set(findRepeats(lines));
  // A rare value of a template's field would be heard without the common ones that explain it.
  const fieldNames = new Set([...repeatedLines].flatMap((line) => FIELD_NAME.exec(line) ?? []));
  return passages.filter((passage, index) => {
    const line = lines[index] ?? '';
    if (isEpigraph(line, passages[index + 1]) || isEpigraph(lines[index - 1] ?? '', passage)) return false;
    // "Route: oral" says something new each time, since its subject is the heading.
    if (line === '' || isAttributeLabel(line.split(':')[0] ?? '')) return true;
    if (isLooseLine(line, passage)) return false;
    return (
      !repeatedLines.has(line) &&
      !fieldNames.has(FIELD_NAME.exec(line)?.[0] ?? '') &&
      !TABLE_OF_CONTENTS_LINE.test(line)
    );
  });
}

function findRepeats(texts: string[]): string[] {
  const counts = new Map<string, number>();
  for (const text of texts) counts.set(text, (counts.get(text) ?? 0) + 1);
  return [...counts].filter(([, count]) => count >= MIN_REPEAT_COUNT).map(([text]) => text);
}

/** True for a quotation whose author follows as a list item, since the line began with a dash. */
function isEpigraph(line: string, next: Passage | undefined): boolean {
  return (
    QUOTATION.test(line) &&
    next?.kind === 'list' &&
    next.children.length === 1 &&
    next.children.every(({ block }) => isMostlyNames(block.text))
  );
}

/** On a printed page, a few words with no period, main verb or figure are a caption or a piece of a diagram. */
function isLooseLine(line: string, passage: Passage): boolean {
  const isPrinted = passage.kind === 'paragraph' && passage.block.pageNumber !== null;
  return isPrinted && LOOSE_WORDS.test(line) && !isSentence(line);
}

function readLine(passage: Passage): string {
  const isLine = passage.kind === 'paragraph' && passage.children.length === 0;
  return isLine && passage.block.text.length <= MAX_LINE_LENGTH ? passage.block.text : '';
}
