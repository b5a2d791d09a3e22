import { parseHTML } from 'linkedom';
import { MaterialError } from '../MaterialError.ts';

/** Blocks are read recursively, so deeper nesting could overflow the stack. */
const MAX_ELEMENT_DEPTH = 500;
const DOCUMENT_TAGS = /<(?:!doctype|\/?html|\/?head|\/?body)(?:\s[^<>]*)?>/gi;

/** Parses a page or a fragment into a document that has a body. */
export function parseDocument(html: string): Document {
  // linkedom neither supplies omitted html and body elements nor moves stray content into the body.
  const { document } = parseHTML(`<html><head></head><body>${html.replace(DOCUMENT_TAGS, '')}</body></html>`);
  const title = document.querySelector('title');
  if (title && !title.closest('svg')) document.head.append(title);
  assertElementDepth(document);
  return document;
}

function assertElementDepth(document: Document): void {
  let elements: Element[] = [document.body];
  for (let depth = 0; elements.length > 0; depth++) {
    if (depth > MAX_ELEMENT_DEPTH)
      throw new MaterialError('tooComplex', `element depth exceeds MAX_ELEMENT_DEPTH ${MAX_ELEMENT_DEPTH}`);
    elements = elements.flatMap((element) => [...element.children]);
  }
}
