import { countWords } from '../../language/words.ts';
import { chooseIndefiniteArticle } from '../../terms/articles.ts';
import { findCategoryBlanks } from './lexiconBlanks.ts';
import { findQuantityBlanks } from './quantityBlanks.ts';
import { findSeriesBlanks } from './seriesBlanks.ts';
import type { Blank } from './types.ts';

const MAX_VALUE_WORD_COUNT = 7;
const INDEFINITE_ARTICLE = /^an? $/i;

/** Finds the blanks whose alternatives need no other text. */
export function findValueBlanks(text: string): Blank[] {
  return [...findQuantityBlanks(text), ...findSeriesBlanks(text), ...findCategoryBlanks(text)];
}

/** Returns wrong versions of a short answer or table cell: "About 20 hours" for "About 10 hours". */
export function varyValue(value: string): string[] {
  if (countWords(value) > MAX_VALUE_WORD_COUNT) return [];
  const [blank, otherBlank] = findValueBlanks(value);
  if (!blank || otherBlank) return [];
  const [before, after] = [value.slice(0, blank.start), value.slice(blank.end)];
  return blank
    .listAlternatives()
    .map((text) => before.replace(INDEFINITE_ARTICLE, `${chooseIndefiniteArticle(text)} `) + text + after);
}
