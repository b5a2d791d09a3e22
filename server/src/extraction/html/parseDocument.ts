import { parseHTML } from 'linkedom';

/** Blocks are read recursively, so deeper nesting could overflow the stack. */
const MAX_ELEMENT_DEPTH = 100;
const DOCUMENT_TAGS = /<(?:!doctype|\/?html|\/?head|\/?body)(?:\s[^<>]*)?>/gi;

/** Parses a page or a fragment into a document that has a body. */
export function parseDocument(html: string): Document {
  // linkedom neither supplies omitted html and body elements nor moves stray content into the body.
  const { document } = parseHTML(`<html><head></head><body>${html.replace(DOCUMENT_TAGS, '')}</body></html>`);
  const title = document.querySelector('title');
  if (title && !title.closest('svg')) document.head.append(title);
  flattenDeepElements(document);
  return document;
}

function flattenDeepElements(document: Document): void {
  let elements: Element[] = [document.body];
  for (let depth = 0; depth < MAX_ELEMENT_DEPTH; depth++) {
    elements = elements.flatMap((element) => [...element.children]);
  }
  for (const element of elements) element.replaceWith(element.textContent ?? '');
}
