import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildDocument } from '../buildDocument.ts';
import { ThreadedDocumentExtractor } from '../ThreadedDocumentExtractor.ts';

const SEED = 20_270_108;
const MAX_PASTE_LENGTH = 200_000;
// JSON.stringify escapes NUL and lone surrogates, and those are the escapes that jsonb rejects.
const JSONB_INVALID_ESCAPE = /(?<!\\)(?:\\\\)*\\u(?:0000|d[89a-f])/;

const syntaxToken = fc.constantFrom(
  ...'aA1 \n\t*_[]()<>`$#|-.{}\\&²?:~\0\uD800\u0301'.split(''),
  ...[
    '\uDC00',
    '- ',
    '1. ',
    'A) ',
    '<b>',
    '<sup>',
    '<!--',
    '&#0;',
    '&#xD800;',
    '](',
    '```',
    '(see ',
    'http://',
    'Answer: ',
  ],
);
const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200 }),
  fc.string({ unit: syntaxToken, size: 'medium' }),
);

describe('buildDocument', () => {
  it('returns a document that jsonb can store for any pasted text', () => {
    const property = fc.property(anyText, (text) => {
      expect(JSON.stringify(buildDocument({ kind: 'text', text }))).not.toMatch(JSONB_INVALID_ESCAPE);
    });

    fc.assert(property, { seed: SEED, numRuns: 500 });
  });

  it('returns a document that jsonb can store for any text in an article', () => {
    const property = fc.property(anyText, (text) => {
      const html = `<article><p>${'The heart has four chambers. '.repeat(20)}</p><p>${text}</p></article>`;

      expect(JSON.stringify(buildDocument({ kind: 'html', html, url: 'https://example.com/' }))).not.toMatch(
        JSONB_INVALID_ESCAPE,
      );
    });

    fc.assert(property, { seed: SEED, numRuns: 100 });
  });

  // A quadratic parser needs minutes at this length, so the extractor would refuse the text as tooComplex.
  it('accepts the longest paste made of any repeated fragment', async () => {
    const extractor = new ThreadedDocumentExtractor({ timeoutMs: 30_000 });
    onTestFinished(() => extractor.close());
    const property = fc.asyncProperty(
      fc.string({ unit: syntaxToken, minLength: 1, maxLength: 4 }),
      async (fragment) => {
        const text = fragment.repeat(MAX_PASTE_LENGTH / fragment.length);

        await expect(extractor.extractDocument({ kind: 'text', text })).resolves.toMatchObject({
          pageCount: null,
        });
      },
    );

    await fc.assert(property, {
      seed: SEED,
      numRuns: 20,
      endOnFailure: true,
      examples: [['*a '], ['[a]('], ['> '], ['a-\n']],
    });
  });
});
