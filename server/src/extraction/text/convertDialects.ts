import { formatSuperscript } from '../prose/scripts.ts';

/** Pandoc's "[text]{.mark}", which can nest. */
const ATTRIBUTED_SPAN = /\[((?:\\.|[^[\]\\\n]){0,1000})\]\{[.#][^{}\n]{1,100}\}/g;
const MAX_SPAN_DEPTH = 3;
/** Kramdown's "{: .note}", a heading's "{#id}" and an image's '{width="2in"}'. */
const ATTRIBUTE_LIST = /\{(?:: ?[.#a-z]|[.#][a-z]|[a-z]{1,20}=")[^{}]{0,2000}\}/g;
const CONTAINER_FENCE = /^ {0,8}(?::{3,9}|!!! )[^\n]{0,100}$/gm;
const EMBEDDED_NOTE = /!\[\[[^[\]\n]{1,200}\]\]/g;
const WIKI_LINK = /(?<![\w\]])\[\[(?:[^[\]|\n]{1,200}\|)?(\p{L}[^[\]|\n]{0,200})\]\](?!\()/gu;
const HIGHLIGHT = /(?<![\w=])==(?![ =])([^=\n]{1,500})(?<! )==(?![\w=])/g;
const EM_DASH = /(?<=\p{L})---(?=\p{L})/gu;
const SUPERSCRIPT = /\^(\d{1,3}|st|nd|rd|th)\^/g;
const DEFINITION_LIST_ENTRY = /^( {0,8}(?:[-*] )?)(\S[^\n]{0,80})\n{1,2} {0,8}:[ \t]{1,8}(?=\S)/gm;

const HTML_TABLE = /<table\b[^<>]{0,5000}>((?:(?!<table\b).)*?)<\/table>/gis;
const DETAILS_TAG = /<\/?details\b[^<>]{0,100}>/gi;
const ANSWER_SUMMARY =
  /<summary\b[^<>]{0,100}>\W{0,9}(?:<\w{1,6}>)?(?:(?:show|see|view|reveal) (?:the )?)?(?:correct )?(?:answers?|solution)\W{0,9}(?:\w{1,6}>)?<\/summary>\s{0,40}(?:(?:correct )?answers?: ?)?/gi;
const SUMMARY_TAG = /<\/?summary\b[^<>]{0,100}>/gi;

const STEPS = [removeAttributes, convertNoteSyntax, convertDefinitionLists, unwrapHtmlTables, expandDetails];

/** Rewrites the syntax of Pandoc, kramdown, Obsidian and embedded HTML, which would be read as text. */
export function convertDialects(text: string): string {
  let result = text;
  for (const applyStep of STEPS) result = applyStep(result);
  return result;
}

function removeAttributes(text: string): string {
  let result = text;
  for (let depth = 0; depth < MAX_SPAN_DEPTH; depth++) result = result.replace(ATTRIBUTED_SPAN, '$1');
  return result.replace(ATTRIBUTE_LIST, '').replace(CONTAINER_FENCE, '');
}

function convertNoteSyntax(text: string): string {
  return text
    .replace(EMBEDDED_NOTE, '')
    .replace(WIKI_LINK, '$1')
    .replace(HIGHLIGHT, '$1')
    .replace(EM_DASH, ' — ')
    .replace(SUPERSCRIPT, (_, script: string) => formatSuperscript(script));
}

function convertDefinitionLists(text: string): string {
  return text.replace(DEFINITION_LIST_ENTRY, '$1$2: ');
}

/** Lines are read one at a time, so a table must be on one. */
function unwrapHtmlTables(text: string): string {
  return text.replace(HTML_TABLE, (_, rows: string) => `\n\n<table>${rows.replace(/\s+/g, ' ')}</table>\n\n`);
}

/** Question banks fold each answer away under a summary such as "Show answer". */
function expandDetails(text: string): string {
  return text.replace(DETAILS_TAG, '\n').replace(ANSWER_SUMMARY, '\nAnswer: ').replace(SUMMARY_TAG, '\n');
}
