import type { ExtractedDocument } from '../../extraction/types.ts';
import { capitalizeSentence } from '../extractive/language/words.ts';
import { sampleEvenly } from '../retrieval/sampleEvenly.ts';
import { cleanHeading } from './cleanHeading.ts';
import { createAcronymTest } from './createAcronymTest.ts';
import { createMentionCounter, findKeyPhrases } from './findKeyPhrases.ts';
import { findKeyTerms } from './findKeyTerms.ts';
import { removeTitleLabels } from './removeTitleLabels.ts';
import { joinTitles, shortenTitle } from './titleText.ts';

const MAX_COURSE_TITLE_LENGTH = 80;
const DEFAULT_TITLE = 'My notes';
const KEY_PHRASE_BLOCK_COUNT = 100;
const MIN_THEME_BLOCK_SHARE = 1 / 3;
const FILE_EXTENSION = /\.pdf$/i;
const FILE_NAME_SEPARATORS = /[_-]+/g;

export function chooseCourseTitle(document: ExtractedDocument, fallbackTitle: string | null): string {
  const title =
    readOwnTitle(document) || formatFileName(fallbackTitle ?? '') || findTheme(document) || DEFAULT_TITLE;
  return shortenTitle(capitalizeSentence(title), MAX_COURSE_TITLE_LENGTH);
}

/** Returns the title that the document gives itself, or "". */
export function readOwnTitle({ title, blocks }: ExtractedDocument): string {
  return cleanHeading(removeTitleLabels(title ?? ''), createAcronymTest(blocks));
}

function formatFileName(fileName: string): string {
  const name = fileName.replace(FILE_EXTENSION, '');
  return (name.includes(' ') ? name : name.replace(FILE_NAME_SEPARATORS, ' ')).trim();
}

/** One phrase names the document if it runs through it. Otherwise it takes two. */
function findTheme({ blocks }: ExtractedDocument): string {
  const sample = sampleEvenly(blocks, KEY_PHRASE_BLOCK_COUNT);
  const terms = findKeyTerms(sample);
  const [first = '', ...others] = terms.length > 1 ? terms : findKeyPhrases(sample);
  const isPervasive =
    createMentionCounter(sample)(first) > Math.max(sample.length * MIN_THEME_BLOCK_SHARE, 1);
  return isPervasive ? first : joinTitles([first, ...others.slice(0, 1)]);
}
