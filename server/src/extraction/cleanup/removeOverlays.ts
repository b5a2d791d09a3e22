import { sumBy } from 'es-toolkit';
import { groupConsecutive } from '../collections.ts';
import type { DraftBlock } from '../draftBlock.ts';
import { getComparisonKey } from '../prose/sentences.ts';

const MIN_REPEATED_TEXT_RATIO = 0.6;

/** Keeps each point once where consecutive pages build up one slide. */
export function removeOverlays(blocks: DraftBlock[]): DraftBlock[] {
  const pages = groupConsecutive(blocks, (block, [first]) => block.pageNumber === first.pageNumber);
  const slides = groupConsecutive(pages, (page, slide) => isOverlay(page, slide.at(-1) ?? []));
  return slides.flatMap((slide) => (slide.length > 1 ? mergeOverlays(slide) : slide[0]));
}

function getKeys(page: DraftBlock[]): string[] {
  return page.map((block) => getComparisonKey(block.text));
}

function isOverlay(page: DraftBlock[], previousPage: DraftBlock[]): boolean {
  const [keys, previousKeys] = [getKeys(page), getKeys(previousPage)];
  if (page[0]?.kind === 'heading' && previousPage[0]?.kind === 'heading') return keys[0] === previousKeys[0];
  const repeatedLength = sumBy(previousKeys, (key) => (keys.includes(key) ? key.length : 0));
  return repeatedLength > previousKeys.join('').length * MIN_REPEATED_TEXT_RATIO;
}

/** A later overlay can also complete a sentence, and then replaces its beginning. */
function mergeOverlays(pages: DraftBlock[][]): DraftBlock[] {
  const finalKeys = getKeys(pages.at(-1) ?? []);
  const seenKeys = new Set<string>();
  return pages.flatMap((page) => {
    const newBlocks = page.filter((block, index) => {
      const key = getComparisonKey(block.text);
      const isCompletedLater = finalKeys[index] !== key && finalKeys[index]?.startsWith(key);
      return key === '' || (!seenKeys.has(key) && !isCompletedLater);
    });
    for (const key of getKeys(newBlocks)) seenKeys.add(key);
    const isRepeatOnly = newBlocks.length < page.length && getKeys(newBlocks).join('') === '';
    return isRepeatOnly ? [] : newBlocks;
  });
}
