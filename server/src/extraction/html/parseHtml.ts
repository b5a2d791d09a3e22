import { Readability } from '@mozilla/readability';
import { sumBy } from 'es-toolkit';
import type { DraftBlock, DraftDocument } from '../draftBlock.ts';
import { MaterialError } from '../MaterialError.ts';
import { countWords } from '../prose/sentences.ts';
import { parseDocument } from './parseDocument.ts';
import { prepareDocument } from './prepareDocument.ts';
import { readHtmlBlocks } from './readHtmlBlocks.ts';
import { readInlineText } from './readInlineText.ts';

const PAYWALL_METADATA = /"isAccessibleForFree"\s{0,5}:\s{0,5}"?false/i;
const ACCESS_PROMPT =
  /(?:subscribe|sign in|log in|register|account) (?:\w+ ){0,3}to (?:continue|keep|read|unlock)|already a (?:subscriber|member)|(?:subscribers|members)[ -]only|enable javascript|verify (?:that )?you are (?:a )?human/i;
const MIN_HEADLINE_LENGTH_RATIO = 0.25;
const MIN_ARTICLE_WORD_COUNT = 40;
const MAX_PREVIEW_WORD_COUNT = 350;

export function parseHtml(html: string): DraftDocument {
  const document = parseDocument(html);
  const isRestricted = PAYWALL_METADATA.test(html) || ACCESS_PROMPT.test(readInlineText([document.body]));
  prepareDocument(document);
  const headlines = Array.from(document.querySelectorAll('h1'), (headline) =>
    readInlineText(headline.childNodes),
  );

  const article = new Readability(document, { serializer: (node) => readHtmlBlocks(node) }).parse();
  const blocks = article?.content ?? [];
  assertFullArticle(blocks, isRestricted);
  const title = chooseTitle(article?.title ?? '', headlines, blocks[0]);
  return { title, pageCount: null, blocks, skipReasons: new Map() };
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

/** A page title often adds the site's name to the headline, or is only that name. */
function chooseTitle(
  pageTitle: string,
  headlines: string[],
  firstBlock: DraftBlock | undefined,
): string | null {
  const headline = headlines.find(
    (text) => pageTitle.includes(text) && text.length >= pageTitle.length * MIN_HEADLINE_LENGTH_RATIO,
  );
  const openingHeadline = firstBlock?.kind === 'heading' && firstBlock.level === 1 ? firstBlock.text : null;
  return headline || openingHeadline || pageTitle || null;
}
