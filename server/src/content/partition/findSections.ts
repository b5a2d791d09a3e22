import type { SourceBlock } from '../../extraction/types.ts';
import { cleanHeading } from './cleanHeading.ts';
import { createAcronymTest } from './createAcronymTest.ts';
import { isGenericTitle } from './titleText.ts';
import type { Section } from './types.ts';

/** Returns the sections whose heading names a subject, in document order. */
export function findSections(blocks: SourceBlock[]): Section[] {
  const isAcronym = createAcronymTest(blocks);
  const sections: Section[] = [];
  let openSections: { level: number; section: Section }[] = [];
  for (const block of blocks) {
    if (block.kind === 'heading') {
      openSections = openSections.filter(({ level }) => level < block.level);
      const title = cleanHeading(block.text, isAcronym);
      if (title !== '' && !isGenericTitle(title)) {
        const ancestors = openSections.map(({ section }) => section);
        const section = { title, ancestors, firstBlockIndex: block.index, lastBlockIndex: block.index };
        sections.push(section);
        openSections.push({ level: block.level, section });
      }
    }
    for (const { section } of openSections) section.lastBlockIndex = block.index;
  }
  return sections;
}
