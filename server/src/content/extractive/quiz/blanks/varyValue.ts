import { countWords } from '../../language/words.ts';
import { chooseIndefiniteArticle } from '../text/articles.ts';
import { isCoordinated } from '../text/positions.ts';
import { findCategoryBlanks } from './lexiconBlanks.ts';
import { findQuantityBlanks } from './quantityBlanks.ts';
import { findSeriesBlanks } from './seriesBlanks.ts';

const MAX_VALUE_WORD_COUNT = 12;
const INDEFINITE_ARTICLE = /^an? $/i;

/** Returns wrong versions of a short answer or table cell: "About 20 hours" for "About 10 hours". */
export function varyValue(value: string): string[] {
  if (countWords(value) > MAX_VALUE_WORD_COUNT) return [];
  const [blank, otherBlank] = [
    ...findQuantityBlanks(value),
    ...findSeriesBlanks(value),
    ...findCategoryBlanks(value),
  ];
  if (!blank || otherBlank) return [];
  // "IV or oral" must not become "IV or intravenous".
  if (blank.technique === 'category' && isCoordinated(value, blank)) return [];
  const [before, after] = [value.slice(0, blank.start), value.slice(blank.end)];
  return blank
    .listAlternatives()
    .map((text) => before.replace(INDEFINITE_ARTICLE, `${chooseIndefiniteArticle(text)} `) + text + after);
}
