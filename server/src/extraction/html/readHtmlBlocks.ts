import { groupConsecutive } from '../collections.ts';
import { createDefinition, createGap, type DraftBlock } from '../draftBlock.ts';
import { readHtmlTable } from './readHtmlTable.ts';
import { isElement, isIgnored, isInline, readInlineText } from './readInlineText.ts';

const HEADING_TAG = /^h[1-6]$/;
const EMPHASIS_TAGS = new Set(['strong', 'b', 'em', 'i', 'dfn']);
/** A longer number would be read as a year and stay in the text. */
const MAX_MARKER_NUMBER = 999;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** Converts the children of `parent` to blocks. `listDepth` counts the lists around them. */
export function readHtmlBlocks(parent: Node, listDepth = 0): DraftBlock[] {
  const groups = groupConsecutive(
    [...parent.childNodes],
    (node, [first]) => isInline(node) && isInline(first),
  );
  return groups.flatMap((nodes) => {
    const [first] = nodes;
    return isElement(first) && !isInline(first) ? readElement(first, listDepth) : readParagraph(nodes);
  });
}

function readElement(element: Element, listDepth: number): DraftBlock[] {
  if (element.localName === 'pre') return [createGap(null)];
  if (isIgnored(element)) return [];
  if (HEADING_TAG.test(element.localName)) return [readHeading(element)];
  switch (element.localName) {
    case 'ul':
    case 'ol':
      return readList(element, listDepth);
    case 'dl':
      return readDefinitionList(element, listDepth);
    case 'table':
      return isLayoutTable(element) ? readHtmlBlocks(element, listDepth) : readHtmlTable(element);
    default:
      return readHtmlBlocks(element, listDepth);
  }
}

function readHeading(heading: Element): DraftBlock {
  const level = Number(heading.getAttribute('aria-level')) || Number(heading.localName.slice(1));
  return { kind: 'heading', pageNumber: null, text: readInlineText(heading.childNodes), level };
}

function readParagraph(nodes: Node[]): DraftBlock[] {
  const text = readInlineText(nodes);
  if (!text) return [];
  const firstNode = nodes.find((node) => node.textContent?.trim());
  const isEmphasized = firstNode && isElement(firstNode) && EMPHASIS_TAGS.has(firstNode.localName);
  return [
    {
      kind: 'paragraph',
      pageNumber: null,
      text,
      label: isEmphasized ? readInlineText([firstNode]) : undefined,
    },
  ];
}

function readList(list: Element, depth: number): DraftBlock[] {
  const isOrdered = list.localName === 'ol';
  return [...list.children].flatMap((item, index) => {
    if (item.localName !== 'li') return readElement(item, depth + 1);
    const blocks = readHtmlBlocks(item, depth + 1);
    const [first, ...rest] = blocks;
    if (first?.kind !== 'paragraph') return blocks;
    const text = isOrdered ? `${getOrdinal(list, item, index)}. ${first.text}` : first.text;
    return [{ ...first, kind: 'listItem', text, depth, isOrdered }, ...rest];
  });
}

function getOrdinal(list: Element, item: Element, index: number): string {
  if (list.getAttribute('type')?.toLowerCase() === 'a') return LETTERS.charAt(index % LETTERS.length);
  const firstNumber = Number(list.getAttribute('start')) || 1;
  return String(Math.min(Number(item.getAttribute('value')) || firstNumber + index, MAX_MARKER_NUMBER));
}

function readDefinitionList(list: Element, listDepth: number): DraftBlock[] {
  return [...list.children].flatMap((child) => {
    if (child.localName === 'dt') return [];
    if (child.localName === 'div') return readDefinitionList(child, listDepth);
    const blocks = readHtmlBlocks(child, listDepth);
    const [first, ...rest] = blocks;
    const sibling = child.previousElementSibling;
    const term = sibling?.localName === 'dt' ? readInlineText(sibling.childNodes) : '';
    if (!term) return blocks;
    return first?.kind === 'paragraph'
      ? [createDefinition(term, first.text, null), ...rest]
      : [createDefinition(term, '', null), ...blocks];
  });
}

function isLayoutTable(table: Element): boolean {
  return table.querySelector('table, h1, h2, h3') !== null || table.querySelectorAll('td').length === 1;
}
