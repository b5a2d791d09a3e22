import type { ExtractedDocument } from '../../extraction/types.ts';
import { capitalizeSentence } from '../extractive/language/words.ts';
import { cleanHeading } from './cleanHeading.ts';
import { createAcronymTest } from './createAcronymTest.ts';
import { findKeyPhrases } from './findKeyPhrases.ts';
import { joinTitles, shortenTitle } from './titleText.ts';

const MAX_COURSE_TITLE_LENGTH = 80;
const DEFAULT_TITLE = 'My notes';
const KEY_PHRASE_BLOCK_COUNT = 100;
const FILE_EXTENSION = /\.pdf$/i;
const FILE_NAME_SEPARATORS = /[_-]+/g;

export function chooseCourseTitle(document: ExtractedDocument, fallbackTitle: string | null): string {
  const title =
    cleanHeading(document.title ?? '', createAcronymTest(document.blocks)) ||
    formatFileName(fallbackTitle ?? '') ||
    nameByKeyPhrases(document) ||
    DEFAULT_TITLE;
  return shortenTitle(capitalizeSentence(title), MAX_COURSE_TITLE_LENGTH);
}

function formatFileName(fileName: string): string {
  const name = fileName.replace(FILE_EXTENSION, '');
  return (name.includes(' ') ? name : name.replace(FILE_NAME_SEPARATORS, ' ')).trim();
}

function nameByKeyPhrases({ blocks }: ExtractedDocument): string {
  return joinTitles(findKeyPhrases(blocks.slice(0, KEY_PHRASE_BLOCK_COUNT)).slice(0, 2));
}
