import { normalizeCharacters, UNREADABLE } from '../prose/characters.ts';
import { formatSubscript, formatSuperscript } from '../prose/scripts.ts';
import { convertTex } from '../prose/convertTex.ts';

const IGNORED_TAGS = new Set(
  'script style noscript template svg iframe nav button select textarea figcaption caption pre del s strike rt'.split(
    ' ',
  ),
);
const INLINE_TAGS = new Set(
  'a abbr b bdi bdo big cite code data del dfn em font i img ins kbd label mark math q s samp small span strike strong sub sup time tt u var wbr'.split(
    ' ',
  ),
);

export function isElement(node: Node): node is Element {
  return node.nodeType === node.ELEMENT_NODE;
}

export function isIgnored(element: Element): boolean {
  return IGNORED_TAGS.has(element.localName);
}

export function isInline(node: Node): boolean {
  return (
    !isElement(node) || (INLINE_TAGS.has(node.localName) && !node.querySelector('p, div, li, h1, h2, h3'))
  );
}

/** Returns the readable text of `nodes` as one line. */
export function readInlineText(nodes: Iterable<Node>): string {
  return normalizeCharacters(Array.from(nodes, readNode).join(''));
}

function readNode(node: Node): string {
  if (!isElement(node)) return node.nodeType === node.TEXT_NODE ? (node.textContent ?? '') : '';
  if (isIgnored(node)) return '';
  if (node.localName === 'math') return convertTex(node.getAttribute('alttext') ?? UNREADABLE);
  const text = Array.from(node.childNodes, readNode).join('');
  if (node.localName === 'sup') {
    return node.querySelector('a') || node.closest('a[href^="#"]') ? '' : formatSuperscript(text);
  }
  if (node.localName === 'sub') return formatSubscript(text);
  if (node.localName === 'li' && node.nextElementSibling) return `${text.trim()}, `;
  return INLINE_TAGS.has(node.localName) ? text : ` ${text} `;
}
