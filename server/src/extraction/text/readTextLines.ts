import { stripVTControlCharacters } from 'node:util';
import { normalizeCharacters, UNREADABLE } from '../prose/characters.ts';
import { isPageNumber } from '../prose/isPageNumber.ts';
import { parseListMarker } from '../prose/markers.ts';
import { hasSentenceEnd } from '../prose/sentences.ts';
import { convertDialects } from './convertDialects.ts';

export interface TextLine {
  /** Trimmed and never empty. Any bullet is written as "- ". */
  text: string;
  indent: number;
  followsBlankLine: boolean;
  /** The line's tab-separated values. */
  cells: string[];
}

const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const YAML_FRONT_MATTER = /^---\n(?:[a-z_-]+:.*\n(?:[ -].*\n){0,20}){1,30}---\n/;
const YAML_TITLE = /^title: ["']?(.{1,200}?)["']?$/m;
const CODE_FENCE = /^(?:```+|~~~)[\w+#-]*$/;
const SEPARATOR = /^[-=~_*#•·][-=~_*#•· ]*$/;
const UNDERLINE = /^(?:={3,}|-{3,})$/;
const BLOCK_QUOTE_MARKER = /^ {0,3}(?:>(?! ?[=\d]) ?){1,10}(?:\[![A-Z]+\])?/;
const SIGNED_NUMBER = /^\+ \d/;
const TAB_WIDTH = 4;
/** Word's bullets as they paste, by list level. */
const WORD_BULLETS = [/^[\uF0B7\uF0D8\uF0FC\uF076]\s/, /^o(?:\t| {2})/, /^(?:\uF0A7\s|§(?:\t| {2}))/];

/** Splits pasted text into lines, without code listings, separators and page numbers. */
export function readTextLines(text: string): TextLine[] {
  const rawLines = convertDialects(unifyLineBreaks(text).replace(YAML_FRONT_MATTER, '')).split('\n');
  const lines: TextLine[] = [];
  let followsBlankLine = true;
  for (const rawLine of replaceCodeListings(rawLines)) {
    const line = parseLine(rawLine.replace(BLOCK_QUOTE_MARKER, ''), followsBlankLine);
    const previous = lines.at(-1);
    if (previous && isUnderline(line, previous)) {
      previous.text = `${line.text.startsWith('=') ? '#' : '##'} ${previous.text}`;
    }
    followsBlankLine = !line.text || SEPARATOR.test(line.text) || isPageLabel(line, previous);
    if (!followsBlankLine) lines.push(line);
  }
  return lines;
}

export function readFrontMatterTitle(text: string): string | null {
  const frontMatter = YAML_FRONT_MATTER.exec(unifyLineBreaks(text))?.[0] ?? '';
  return YAML_TITLE.exec(frontMatter)?.[1] ?? null;
}

function unifyLineBreaks(text: string): string {
  return stripVTControlCharacters(text).replace(LINE_BREAK, '\n').trim();
}

/** A fence that is never closed opens no listing. */
function replaceCodeListings(rawLines: string[]): string[] {
  const lines: string[] = [];
  let listingStartIndex: number | null = null;
  for (const line of rawLines) {
    if (!CODE_FENCE.test(line.trim())) {
      lines.push(line);
    } else if (listingStartIndex === null) {
      listingStartIndex = lines.length;
    } else {
      lines.splice(listingStartIndex, Infinity, '', UNREADABLE, '');
      listingStartIndex = null;
    }
  }
  return lines;
}

function parseLine(rawLine: string, followsBlankLine: boolean): TextLine {
  const content = rawLine.trimStart();
  const whitespace = rawLine
    .slice(0, rawLine.length - content.length)
    .replaceAll('\t', ' '.repeat(TAB_WIDTH));
  const wordLevel = WORD_BULLETS.findIndex((bullet) => bullet.test(content));
  const text = normalizeCharacters(wordLevel < 0 ? content : `-${content.slice(1)}`);
  const marker = SIGNED_NUMBER.test(text) ? null : parseListMarker(text);
  return {
    text: marker?.ordinal === null ? `- ${marker.content}` : text,
    indent: whitespace.length + Math.max(wordLevel, 0) * TAB_WIDTH,
    followsBlankLine,
    cells: marker ? [text] : content.trimEnd().split('\t').map(normalizeCharacters),
  };
}

function isUnderline(line: TextLine, previous: TextLine): boolean {
  const isTitle =
    previous.followsBlankLine && /^[\p{L}\d]/u.test(previous.text) && !hasSentenceEnd(previous.text);
  return !line.followsBlankLine && UNDERLINE.test(line.text) && isTitle;
}

/** A bare number can also be an answer, a value or the end of a wrapped sentence. */
function isPageLabel({ text, followsBlankLine }: TextLine, previous: TextLine | undefined): boolean {
  if (!isPageNumber(text)) return false;
  return (
    /^page|[-–]$/i.test(text) ||
    (/^\d+$/.test(text) && followsBlankLine && !/[?:]$/.test(previous?.text ?? ''))
  );
}
