import { deflateSync } from 'node:zlib';
import { PDFName } from 'pdf-lib';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import type { ExtractionLimits } from '../limits.ts';
import { MaterialError } from '../MaterialError.ts';
import { ThreadedDocumentExtractor } from '../ThreadedDocumentExtractor.ts';
import { createPdf } from './createPdf.ts';

const NOTES = { kind: 'text' as const, text: 'The heart has four chambers.' };
const HUGE_PAGE = { kind: 'html' as const, html: '<p>a</p>'.repeat(500_000), url: 'https://example.com/' };

function createExtractor(limits?: Partial<ExtractionLimits>) {
  const extractor = new ThreadedDocumentExtractor(limits);
  onTestFinished(() => extractor.close());
  return extractor;
}

/** Its one page decompresses to 512 MB. */
function createOversizedStreamPdf() {
  return createPdf([[]], (pdf) => {
    const stream = pdf.context.stream(deflateSync(Buffer.alloc(16 * 1024 * 1024, ' ')), {
      Filter: 'FlateDecode',
    });
    const streams = Array.from({ length: 32 }, () => pdf.context.register(stream));
    pdf.getPage(0).node.set(PDFName.of('Contents'), pdf.context.obj(streams));
  });
}

describe('ThreadedDocumentExtractor', () => {
  it('keeps the page order of a PDF that is read in parts', async () => {
    const organs = ['heart', 'liver', 'spleen', 'brain', 'skin'];
    const pages = organs.map((organ) => [{ text: `• The ${organ} is an organ of the body.` }]);
    const source = await createPdf(pages, ({ context }) =>
      context.register(context.stream(new Uint8Array(300_000))),
    );

    const { blocks } = await createExtractor().extractDocument(source);

    expect(blocks.map((block) => block.pageNumber)).toEqual([1, 2, 3, 4, 5]);
  });

  it("rejects with a MaterialError for a thread's refusal", async () => {
    const extraction = createExtractor().extractDocument({ kind: 'pdf', data: Buffer.from('plain text') });

    await expect(extraction).rejects.toStrictEqual(
      new MaterialError('notPdf', 'data has no %PDF- signature'),
    );
  });

  it('refuses a document that exceeds timeoutMs', async () => {
    const extraction = createExtractor({ timeoutMs: 1 }).extractDocument(NOTES);

    await expect(extraction).rejects.toMatchObject({
      code: 'tooComplex',
      message: 'extraction exceeded timeoutMs 1',
    });
  });

  it('refuses only the document that exceeds maxHeapMb', async () => {
    const extractor = createExtractor({ maxHeapMb: 64 });

    const results = await Promise.allSettled(
      [HUGE_PAGE, NOTES].map((source) => extractor.extractDocument(source)),
    );

    expect(results).toMatchObject([{ reason: { code: 'tooComplex' } }, { status: 'fulfilled' }]);
  });

  it('extracts the next document after a thread has been terminated', async () => {
    const extractor = createExtractor({ maxHeapMb: 64 });
    await Promise.allSettled([extractor.extractDocument(HUGE_PAGE)]);

    const { blocks } = await extractor.extractDocument(NOTES);

    expect(blocks).toMatchObject([{ text: 'The heart has four chambers.' }]);
  });

  it('does not count the loading of pdf.js toward maxMemoryGrowthMb', async () => {
    const source = await createPdf([[{ text: 'The heart has four chambers.' }]]);

    const { blocks } = await createExtractor({ maxMemoryGrowthMb: 100 }).extractDocument(source);

    expect(blocks).toMatchObject([{ text: 'The heart has four chambers.' }]);
  });

  it('refuses only the PDF that exceeds maxMemoryGrowthMb', async () => {
    const extractor = createExtractor({ maxMemoryGrowthMb: 100 });
    const sources = [await createOversizedStreamPdf(), await createPdf([[NOTES]])];

    const results = await Promise.allSettled(sources.map((source) => extractor.extractDocument(source)));

    expect(results).toMatchObject([
      { reason: { code: 'tooComplex', message: 'extraction exceeded maxMemoryGrowthMb 100' } },
      { status: 'fulfilled' },
    ]);
  });

  it('accepts a PDF during which other work makes the process grow', async () => {
    const source = await createPdf([[NOTES]]);
    const getResidentBytes = vi
      .spyOn(process.memoryUsage, 'rss')
      .mockReturnValueOnce(2e8)
      .mockReturnValue(9e8);
    onTestFinished(() => getResidentBytes.mockRestore());

    const { blocks } = await createExtractor().extractDocument(source);

    expect(blocks).toMatchObject([{ text: 'The heart has four chambers.' }]);
  });
});
