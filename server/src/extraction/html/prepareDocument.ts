import { readInlineText } from './readInlineText.ts';

const CLUTTER_SELECTOR = [
  '[role="navigation"], [role="doc-noteref"], [role="doc-endnotes"], [role="doc-toc"], #toc, .toc',
  '[data-type="footnotes"], [data-type="noteref"], .footnotes, .footnote, .references, .reflist, sup.reference',
  'figure:has(img):not(:has(table)), .headerlink, .sr-only, .visually-hidden, .noprint, .caption, .wp-caption-text',
  // MediaWiki
  '.mw-editsection, .infobox, .navbox, table.sidebar, .hatnote, .thumb, .ambox, ul.gallery, #coordinates',
].join(', ');
const FORMULA_SELECTOR = '.mwe-math-element, .katex, mjx-container';
const HEADING_SELECTOR = 'h1, h2, h3, h4, h5, h6';

/** Removes the clutter that Readability would keep, and protects the content that it would remove. */
export function prepareDocument(document: Document): void {
  removeClutter(document);
  replaceFormulas(document);
  protectHeadings(document);
}

function removeClutter(document: Document): void {
  for (const element of document.body.querySelectorAll(CLUTTER_SELECTOR)) {
    if (!element.querySelector('h1, main, article')) element.remove();
  }
}

/** A rendered formula holds both hidden MathML and a drawing, of which Readability keeps only the drawing. */
function replaceFormulas(document: Document): void {
  for (const formula of document.querySelectorAll(FORMULA_SELECTOR)) {
    formula.replaceWith(readInlineText([formula.querySelector('math') ?? document.createElement('math')]));
  }
}

/** Readability drops a heading for a class such as "header" or for a wrapper of its own, and turns h1 into h2. */
function protectHeadings(document: Document): void {
  for (const element of document.querySelectorAll(`${HEADING_SELECTOR}, dt`)) {
    element.removeAttribute('class');
    element.removeAttribute('id');
  }
  for (const heading of document.querySelectorAll(HEADING_SELECTOR)) {
    heading.textContent = readInlineText(heading.childNodes);
    heading.setAttribute('aria-level', heading.localName.slice(1));
    const wrapper = heading.parentElement;
    const isOnlyChild =
      wrapper?.localName === 'div' && !heading.previousElementSibling && !heading.nextElementSibling;
    if (isOnlyChild && wrapper.textContent?.trim() === heading.textContent) wrapper.replaceWith(heading);
  }
}
