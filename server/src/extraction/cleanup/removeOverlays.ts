import { sumBy } from 'es-toolkit';
import { getLast, groupConsecutive } from '../collections.ts';
import type { DraftBlock } from '../draftBlock.ts';
import { getComparisonKey } from '../prose/sentences.ts';

interface KeyedBlock {
  block: DraftBlock;
  key: string;
}

const MIN_REPEATED_TEXT_RATIO = 0.6;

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
    const additions = page.filter(({ key }, index) => {
      const finalKey = finalPage[index]?.key;
      const isCompletedLater = finalKey !== key && finalKey?.startsWith(key);
      return key === '' || (!seenKeys.has(key) && !isCompletedLater);
    });
    for (const { key } of additions) seenKeys.add(key);
    const isRepeatOnly = additions.length < page.length && additions.every(({ key }) => key === '');
    return isRepeatOnly ? [] : additions.map(({ block }) => block);
  });
}
