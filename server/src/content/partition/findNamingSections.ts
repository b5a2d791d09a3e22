import { difference, groupBy, partition, sum } from 'es-toolkit';
import { stemmer } from 'stemmer';
import { getComparisonKey } from '../../extraction/prose/sentences.ts';
import type { SourceBlock } from '../../extraction/types.ts';
import { sliceRange } from './blockRanges.ts';
import { findSections } from './findSections.ts';
import { removeTitleLabels } from './removeTitleLabels.ts';
import { isAspectTitle, shortenTitle } from './titleText.ts';
import type { Section } from './types.ts';

const MIN_RECURRING_COUNT = 4;
/** A section that holds more of the document than this is the document itself. */
const MAX_SECTION_SHARE = 0.9;

/** Returns the sections whose headings can be a lesson's title or topic. */
export function findNamingSections(blocks: SourceBlock[]): Section[] {
  return removeRecurringSections(findSections(blocks)).filter(
    ({ title }) => !isAspectTitle(title) && !shortenTitle(title).endsWith('…'),
  );
}

/** A heading that recurs through the document, such as "Rationale", is a field of its parent section. */
function removeRecurringSections(sections: Section[]): Section[] {
  const sectionsByName = groupBy(sections, ({ title }) => JSON.stringify(stemmer(title)));
  const recurring = Object.values(sectionsByName).filter((group) => group.length >= MIN_RECURRING_COUNT);
  return difference(sections, recurring.flat());
}

/** Among several lessons, none is named by the heading of the whole document. `titleSections` repeat its title. */
export function separateTitleSections(
  allSections: Section[],
  weights: number[],
  documentTitle: string,
): { sections: Section[]; titleSections: Section[] } {
  const maxWeight = MAX_SECTION_SHARE * sum(weights);
  const [titleSections, sections] = partition(
    allSections.filter((section) => sum(sliceRange(weights, section)) <= maxWeight),
    ({ title }) => getComparisonKey(removeTitleLabels(title)) === getComparisonKey(documentTitle),
  );
  return { sections, titleSections };
}
