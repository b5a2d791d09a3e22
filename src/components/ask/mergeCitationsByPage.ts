import type { Citation, Passage } from '@/data/types';

/** Gives one passage for each pageNumber, so that an answer never shows two buttons with the same label. */
export function mergeCitationsByPage(citations: Citation[]): Passage[] {
  const passagesByPage = new Map<number | null, Passage>();
  for (const { blockIndex, pageNumber, quote } of citations) {
    const passage = passagesByPage.get(pageNumber);
    if (passage) {
      passage.text += `\n\n${quote}`;
    } else {
      passagesByPage.set(pageNumber, { blockIndex, pageNumber, text: quote });
    }
  }
  return [...passagesByPage.values()];
}
