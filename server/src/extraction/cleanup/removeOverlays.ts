import { sumBy } from 'es-toolkit';
import { getLast, groupConsecutive } from '../collections.ts';
import type { DraftBlock } from '../draftBlock.ts';
import { countWords, getComparisonKey } from '../prose/sentences.ts';

interface KeyedBlock {
  block: DraftBlock;
  key: string;
}

const MIN_REPEATED_TEXT_RATIO = 0.6;
const MAX_LABEL_WORD_COUNT = 7;

/** Keeps each point once where consecutive pages build up one slide. */
export function removeOverlays(blocks: DraftBlock[]): DraftBlock[] {
  const pages = groupConsecutive(blocks, (block, [first]) => block.pageNumber === first.pageNumber);
  const slides = groupConsecutive(pages, (page, slide) => isOverlay(page, getLast(slide)));
  return slides.flatMap((slide) => (slide.length > 1 ? mergeOverlays(slide.map(addKeys)) : slide[0]));
}

function addKeys(page: DraftBlock[]): KeyedBlock[] {
  return page.map((block) => ({ block, key: getComparisonKey(block.text) }));
}

function isOverlay(page: DraftBlock[], previousPage: DraftBlock[]): boolean {
  const [[first], [previousFirst]] = [page, previousPage];
  if (first?.kind === 'heading' && previousFirst?.kind === 'heading') {
    return getComparisonKey(first.text) === getComparisonKey(previousFirst.text);
  }
  const texts = new Set(page.map(({ text }) => text));
  const repeatedLength = sumBy(previousPage, ({ text }) => (texts.has(text) ? text.length : 0));
  return repeatedLength > sumBy(previousPage, ({ text }) => text.length) * MIN_REPEATED_TEXT_RATIO;
}

/** A later overlay can also complete a sentence, and then replaces its beginning. */
function mergeOverlays(pages: KeyedBlock[][]): DraftBlock[] {
  const finalPage = pages.at(-1) ?? [];
  const seenKeys = new Set<string>();
  return pages.flatMap((page) => {
    const repeatsBody = page.slice(1).some(({ key }) => key !== '' && seenKeys.has(key));
    const additions = page.filter(
      ({ key }) => key === '' || (!seenKeys.has(key) && !isCompletedLater(key, page, finalPage)),
    );
    for (const { key } of additions) seenKeys.add(key);
    const isRepeatOnly = additions.length < page.length && additions.every(({ key }) => key === '');
    if (isRepeatOnly) return [];
    const blocks = additions.map(({ block }) => block);
    return repeatsBody ? blocks.filter((block) => !isFigureLabel(block)) : blocks;
  });
}

/** A heading or a few loose words that appear within a slide belong to its figure or table. */
function isFigureLabel({ kind, text }: DraftBlock): boolean {
  const isLoose =
    countWords(text) <= MAX_LABEL_WORD_COUNT && /[\p{L}\p{N}]$/u.test(text) && !text.includes(':');
  return kind === 'heading' || (kind === 'paragraph' && isLoose);
}

function isCompletedLater(key: string, page: KeyedBlock[], finalPage: KeyedBlock[]): boolean {
  const isNew = (final: KeyedBlock): boolean => !page.some((other) => other.key === final.key);
  const isKept = finalPage.some((final) => final.key === key);
  return !isKept && finalPage.some((final) => final.key.startsWith(key) && isNew(final));
}
