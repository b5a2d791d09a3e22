import MarkdownIt from 'markdown-it';
import { UNREADABLE } from '../prose/characters.ts';
import { convertTex } from '../prose/convertTex.ts';

const HTML_TAG_NAMES =
  'a|b|i|u|p|br|hr|em|strong|sub|sup|span|div|img|font|mark|kbd|code|center|small|blockquote|figure|figcaption|table|caption|colgroup|col|thead|tbody|tfoot|tr|th|td|ul|ol|li|h[1-6]';
const HTML_TAG_REST = String.raw`\/?(?:${HTML_TAG_NAMES})(?: [\w-]{1,20}=[^<>]{1,300})? ?\/?>|https?:`;
const CODE_SPAN = /(`[^`\n]{1,200}`)/;

/** Characters that Markdown would consume as syntax where notes mean them literally. */
const LITERAL_CHARACTERS = [
  new RegExp(`<(?!${HTML_TAG_REST})`, 'gi'),
  // Multiplication, as in 5*3*2.
  /(?<=[\p{L}\d)])\*(?=[\p{L}\d(])/gu,
  /(?<=\d\*?)\*(?=\*?\d)/g,
  // A sign at the start of a list item, as in "- + Babinski", or before a number, as in "+ 3 edema".
  /(?<=^ {0,32}(?:-|\d{1,3}[.)]) )[-+](?= )|^\+(?= \d)/gm,
  // A comparison at the start of a line or list item, as in "> 140".
  /(?<=^|[ \n])>(?= ?[=\d])/g,
];
const HTML_COMMENT = /<!--(?:(?!<!--).)*?-->/gs;
const DISPLAY_FORMULA = /\$\$[^$]{1,1000}\$\$/g;
// A price such as "$5 to $10" has a space before, or a digit after, its second dollar sign.
const INLINE_FORMULA = /(?<![\w$])\$(?! )([^$\n]{1,200})(?<! )\$(?![\d\w])/g;

export function renderMarkdown(markdown: string): string {
  const parts = markdown.replace(HTML_COMMENT, '').split(CODE_SPAN);
  const escaped = parts.map((part, index) => (index % 2 === 0 ? escapeLiterals(part) : part)).join('');
  const parser = new MarkdownIt({ html: true }).disable(['code', 'lheading']);
  // Markdown renumbers ordered items, but an answer key refers to the numbers as written.
  parser.renderer.rules.list_item_open = (tokens, index) => `<li value="${tokens[index]?.info}">`;
  return parser.render(escaped);
}

function escapeLiterals(markdown: string): string {
  let text = markdown
    .replace(DISPLAY_FORMULA, UNREADABLE)
    .replace(INLINE_FORMULA, (_, tex: string) => convertTex(tex));
  for (const pattern of LITERAL_CHARACTERS) {
    text = text.replace(pattern, (character, offset: number, source: string) =>
      source[offset - 1] === '\\' ? character : `&#${character.charCodeAt(0)};`,
    );
  }
  return text;
}
