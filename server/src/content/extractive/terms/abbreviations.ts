import type { SourceBlock } from '../../../extraction/types.ts';

/** The lookbehind comes last, so that it runs only where an abbreviation stands. */
const INTRODUCTION = /\(([A-Z]{2,6})s?[);](?<=((?:[\w-]+ ){2,8})\(\w+.)/g;
const WORD_REST = String.raw`\w+[ -](?:(?:of|for|and|in|on|the) )*`;
const ACRONYM = /^\p{Lu}[\p{Lu}\d]+s?$/u;

export function isAcronym(text: string): boolean {
  return ACRONYM.test(text);
}

/** Maps each abbreviation to the name with which the document first introduces it. */
export function indexFullNames(blocks: Pick<SourceBlock, 'text'>[]): Map<string, string> {
  return new Map(blocks.flatMap(({ text }) => findFullNames(text)).reverse());
}

/** Returns the abbreviations that `text` spells out, as in "Food and Drug Administration (FDA)". */
export function findFullNames(text: string): [abbreviation: string, fullName: string][] {
  return [...text.matchAll(INTRODUCTION)].flatMap(([, letters = '', wordsBefore = '']) => {
    const namePattern = new RegExp(String.raw`\b${[...letters].join(WORD_REST)}\S*(?: and \S+)?(?= $)`, 'i');
    const fullName = namePattern.exec(wordsBefore)?.[0];
    return fullName === undefined ? [] : [[letters, fullName]];
  });
}
