import { applyReplacements, type Replacement } from './replacements.ts';

const INVISIBLE_CHARACTERS: Replacement[] = [
  // Lone surrogates, private-use glyphs, soft hyphens, zero-width spaces, BOM and U+FFFD.
  [/[\p{Cs}\p{Co}\u00AD\u200B\u2060\uFEFF\uFFFD]/gu, ''],
  [/[\p{Cc}\s]+/gu, ' '],
];

const HTML_TAG =
  /<\/?(?:a|b|i|u|p|br|em|strong|span|div|code|li|ul|ol|speak|break)(?: [a-z-]+=[^<>]{0,200})? ?\/?>/g;
const MARKDOWN_LINK = /!?\[([^[\]]{0,200})\]\([^()\s]{0,500}\)/g;
const MARKDOWN_EMPHASIS =
  /(?<![\p{L}\p{N}*_])(\*{1,3}|_{1,2}|~~)([^\s*_~][^*~]{0,300}?)(?<![\s_])\1(?![\p{L}\p{N}_])/gu;
const MARKDOWN_LINE_PREFIX = /^ ?(?:#{1,6}|[-*•]) /;
const SPEAKER_LABEL = /(?<=^ ?|[.!?] )\[?(?:Maya|Theo|(?:Host|Speaker) ?[AB12])(?:\]:?|:) /gi;
const STAGE_DIRECTION = /[[(](?:pause|laughs?|chuckles?|sighs?|music|citation needed)[\])]/gi;
const CITATION_MARKER = /(?<=[.,;\]] ?)\[\d{1,3}\]/g;
const WEB_ADDRESS = /https?:\/\/(?:www\.)?([\w-]+(?:\.[\w-]+)*)(?:[/:?#]\S*[^\s.,;)]|\/)?/g;

const MARKUP: Replacement[] = [
  [HTML_TAG, ' '],
  [MARKDOWN_LINK, '$1'],
  [MARKDOWN_EMPHASIS, '$2'],
  [/`/g, ''],
  [MARKDOWN_LINE_PREFIX, ''],
  [SPEAKER_LABEL, ''],
  [STAGE_DIRECTION, ''],
  [CITATION_MARKER, ''],
  [WEB_ADDRESS, '$1'],
];

export function collapseSpaces(text: string): string {
  return text.replace(/ {2,}/g, ' ').trim();
}

export function removeInvisibleCharacters(text: string): string {
  return applyReplacements(text, INVISIBLE_CHARACTERS);
}

/** Removes what no voice should read, in any language: invisible characters, markup and speaker labels. */
export function cleanText(text: string): string {
  return collapseSpaces(applyReplacements(removeInvisibleCharacters(text), MARKUP));
}
