import { Readability } from '@mozilla/readability';
import { sumBy } from 'es-toolkit';
import { parseHTML } from 'linkedom';
import type { DraftBlock, DraftDocument } from '../draftBlock.ts';
import { MaterialError } from '../MaterialError.ts';
import { countWords } from '../prose/sentences.ts';
import { readHtmlBlocks } from './readHtmlBlocks.ts';
import { readInlineText } from './readInlineText.ts';

const CLUTTER_SELECTOR = [
  '[role="navigation"], [role="doc-noteref"], [role="doc-endnotes"], [role="doc-toc"], #toc, .toc',
  '[data-type="footnotes"], [data-type="noteref"], .footnotes, .footnote, .references, .reflist',
  '.headerlink, .sr-only, .visually-hidden, .noprint, .caption, .wp-caption-text',
  '.mw-editsection, .infobox, .navbox, .sidebar, .hatnote, .thumb, .ambox',
].join(', ');
const FORMULA_SELECTOR = '.mwe-math-element, .katex, mjx-container';
const PAYWALL_METADATA = /"isAccessibleForFree"\s{0,5}:\s{0,5}"?false/i;
const ACCESS_PROMPT =
  /(?:subscribe|sign in|log in|register|account) (?:\w+ ){0,3}to (?:continue|keep|read|unlock)|already a (?:subscriber|member)|(?:subscribers|members)[ -]only|enable javascript|verify (?:that )?you are (?:a )?human/i;
const MIN_ARTICLE_WORD_COUNT = 40;
const MAX_PREVIEW_WORD_COUNT = 350;

export function parseHtml(html: string): DraftDocument {
  // linkedom does not supply the html and body elements that a page may omit.
  const { document } = parseHTML(
    /<body[\s>]/i.test(html) && /<html[\s>]/i.test(html)
      ? html
      : `<html><body>${html.replace(/<!doctype[^<>]*>/i, '')}</body></html>`,
  );
  const isRestricted = PAYWALL_METADATA.test(html) || ACCESS_PROMPT.test(readInlineText([document.body]));
  removeClutter(document);
  const headlines = Array.from(document.querySelectorAll('h1'), (headline) =>
    readInlineText(headline.childNodes),
  );

  const article = new Readability(document, { serializer: (node) => readHtmlBlocks(node) }).parse();
  const blocks = article?.content ?? [];
  assertFullArticle(blocks, isRestricted);
  return {
    title: chooseTitle(article?.title ?? '', headlines),
    pageCount: null,
    blocks,
    skipReasons: new Map(),
  };
}

function removeClutter(document: Document): void {
  for (const element of document.body.querySelectorAll(CLUTTER_SELECTOR)) {
    if (!element.querySelector('h1, main, article')) element.remove();
  }
  // These hold a formula twice, as hidden MathML and as a drawing, and Readability would keep only the drawing.
  for (const formula of document.querySelectorAll(FORMULA_SELECTOR)) {
    formula.replaceWith(readInlineText([formula.querySelector('math') ?? document.createElement('math')]));
  }
}

/** Pages with the full text also carry paywall metadata and prompts, so those count only on a short page. */
function assertFullArticle(blocks: DraftBlock[], isRestricted: boolean): void {
  const wordCount = sumBy(blocks, (block) => countWords(block.text));
  const minWordCount = isRestricted ? MAX_PREVIEW_WORD_COUNT : MIN_ARTICLE_WORD_COUNT;
  if (wordCount < minWordCount) {
    throw new MaterialError(
      'pageUnreadable',
      `article wordCount ${wordCount} is below ${minWordCount} (isRestricted: ${isRestricted})`,
    );
  }
}

/** A headline that the page title contains is that title without the site's name. */
function chooseTitle(pageTitle: string, headlines: string[]): string | null {
  return (
    headlines.find((headline) => headline && pageTitle.startsWith(headline)) ||
    pageTitle ||
    headlines[0] ||
    null
  );
}
