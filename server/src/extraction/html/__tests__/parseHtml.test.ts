import { describe, expect, it } from 'vitest';
import { formatBlocks } from '../../__tests__/blocks.ts';
import { UNREADABLE } from '../../prose/characters.ts';
import { parseDocument } from '../parseDocument.ts';
import { parseHtml } from '../parseHtml.ts';
import { readHtmlBlocks } from '../readHtmlBlocks.ts';

const PROSE = 'The heart pumps blood to the lungs, and then to the body. '.repeat(10).trim();
const PAYWALL_METADATA = '<script type="application/ld+json">{"isAccessibleForFree": false}</script>';

function createPage(content: string, head = '') {
  return `<!doctype html><html><head>${head}</head><body><nav>Home</nav><article>${content}<p>${PROSE}</p></article></body></html>`;
}

describe('readHtmlBlocks', () => {
  it.each([
    ['<ul><li>Heart<ol><li>Atria</li></ol></li></ul>', ['- Heart', '  - 1. Atria']],
    ['<dl><dt>Apnea</dt><dd><p>No breathing</p></dd></dl>', ['Apnea: No breathing']],
    ['<p>One<br>Two</p>', ['One', 'Two']],
    ['<p>4<sup>2</sup> cells<sup><a href="#n1">1</a></sup></p>', ['4² cells']],
    ['<pre>run()</pre>', [UNREADABLE]],
    [
      '<table><tr><th>Drug</th><th>Peak</th></tr><tr><td>NPH</td><td>6 h</td></tr></table>',
      ['| Drug: NPH; Peak: 6 h'],
    ],
    ['<table><tr><td>NPH</td><td>2 h</td><td>6 h</td></tr></table>', []],
    ['<table><tr><th colspan="2">Time</th><th>Drug</th></tr><tr><td>2 h</td><td>6 h</td></tr></table>', []],
    ['<table><tr><td><p>A layout cell.</p></td></tr></table>', ['A layout cell.']],
  ])('%s gives %j', (html, expected) => {
    expect(formatBlocks(readHtmlBlocks(parseDocument(html).body))).toEqual(expected);
  });

  it('reads text under 10,000 nested elements', () => {
    const { body } = parseDocument(`${'<div>'.repeat(10_000)}Deep`);

    expect(formatBlocks(readHtmlBlocks(body))).toEqual(['Deep']);
  });
});

describe('prepareDocument', () => {
  it.each([
    ['<div class="mw-heading"><h2>Valves</h2><span class="mw-editsection">[edit]</span></div>', '## Valves'],
    ['<h3 class="section-header">Valves</h3>', '### Valves'],
    [
      '<p>Let <span class="mwe-math-element"><math alttext="x^{2}"></math><img></span> grow.</p>',
      'Let x² grow.',
    ],
    ['<p>Let <span class="katex"><span>a</span><span>b</span></span> grow.</p>', `Let ${UNREADABLE} grow.`],
  ])('%s gives %j', (content, expected) => {
    expect(formatBlocks(parseHtml(createPage(content)).blocks)).toEqual([expected, PROSE]);
  });
});

describe('parseHtml', () => {
  it.each(['Circulation | Study Site', 'Study Site'])(
    'prefers the headline to the page title %j',
    (pageTitle) => {
      expect(parseHtml(createPage('<h1>Circulation</h1>', `<title>${pageTitle}</title>`)).title).toBe(
        'Circulation',
      );
    },
  );

  it.each([
    ['an empty response', ''],
    ['a page that needs scripts', '<html><body><div id="root"></div></body></html>'],
    ['a preview with paywall metadata', createPage('', PAYWALL_METADATA)],
    ['a preview with a subscription prompt', createPage('<p>Subscribe to continue reading.</p>')],
  ])('refuses %s', (_, html) => {
    expect(() => parseHtml(html)).toThrow(expect.objectContaining({ code: 'pageUnreadable' }));
  });

  it('accepts a full article that has paywall metadata', () => {
    expect(parseHtml(createPage(`<p>${PROSE}</p>`.repeat(3), PAYWALL_METADATA)).blocks).toHaveLength(4);
  });
});
